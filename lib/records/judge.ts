import { sameData } from '@/lib/same-data';

import { isAutomatic, stampOf } from './field-stamps';
import { asPlain, STAMPS, type Plain } from './fields';
import type { Overruled } from './overruled';

/** A path whose values differ. It may be `inside` a calculation or a line, and with `coarse` the stamps are that one's. */
export type Weighed = {
  own: number;
  other: number;
  inside: boolean;
  coarse: boolean;
  later: boolean;
  ownAround: number;
};

export type Versions = {
  mine: unknown;
  theirs: unknown;
  /** For a field that the two hold differently under one stamp, as earlier releases leave it. */
  tiesToMine?: boolean;
  /** From `unseenBy`: what this device changed, with the values that it replaced. */
  replaced?: Plain;
  /** In its place, for an edit that an earlier release made. */
  mayConflict?: (weighed: Weighed) => boolean;
};

type Loss = Omit<Overruled, 'id' | 'at'>;

/** Decides between the two sides one path at a time, and gathers the stamps and the values that lost. */
export function createJudge({ mine, theirs, tiesToMine = false, replaced = {}, mayConflict }: Versions) {
  const stamps: Plain = {};
  for (const path of Object.keys({ ...asPlain(asPlain(theirs)[STAMPS]), ...asPlain(asPlain(mine)[STAMPS]) }))
    stamps[path] = Math.max(stampOf(mine, path), stampOf(theirs, path));

  return {
    stamps,
    losses: [] as Loss[],
    replaced,
    stampsAt: (path: string): [number, number] => [stampOf(mine, path), stampOf(theirs, path)],

    /**
     * For a path whose two values differ. It is a `conflict` when users on both sides changed it.
     * Where its stamps tie, that of the calculation or line that it is `within` decides, as release 2 stamped only that.
     */
    weigh(path: string, theirValue?: unknown, within = path): { mineWins: boolean; conflict: boolean } {
      const tie = stampOf(mine, path) === stampOf(theirs, path);
      const [own, other] = this.stampsAt(tie ? within : path);
      const later = own === other ? tiesToMine : own > other;
      const both =
        mayConflict?.({
          own,
          other,
          later,
          inside: within !== path,
          coarse: tie && within !== path,
          ownAround: stampOf(mine, within),
        }) ??
        (path in replaced && !(later && sameData(replaced[path], theirValue ?? null)));
      const [byAppHere, byAppThere] = this.stampsAt(path).map(isAutomatic);
      if (both && byAppHere !== byAppThere) return { mineWins: !byAppHere, conflict: false };
      return { mineWins: later, conflict: both && !byAppHere };
    },

    /** Stamps the outcome, so that merging either side into it again changes nothing. */
    settle(path: string, isTheirs: boolean): void {
      const [own, other] = this.stampsAt(path);
      stamps[path] = (isTheirs ? other : own > other ? own : Math.floor(other) + 1) || undefined;
    },
  };
}

export type Judge = ReturnType<typeof createJudge>;
