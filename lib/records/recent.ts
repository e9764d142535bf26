import * as v from 'valibot';

import { Calculation } from '@/lib/calculation/calculation';
import { sameData } from '@/lib/same-data';
import type { Slots } from '@/lib/storage/key-value';
import { createQueue } from '@/lib/storage/queue';

import { Time } from './bodies';
import { parseJson } from './record';
import type { Stamper } from './write-batch';

const MAX_RECENT = 10;

const Recent = v.object({
  id: v.string(),
  createdAt: Time,
  calculation: Calculation,
  /** The id of the room or layout that it is a result of. */
  owner: v.optional(v.string()),
});
export type Recent = v.InferOutput<typeof Recent>;

const StoredList = v.object({ items: v.array(v.unknown()) });

/** Each calculator's last few results, newest first. They belong to no project and never leave the device. */
export function createRecentLists({ storage, now, newId }: Stamper & { storage: Slots }) {
  const inTurn = createQueue();
  const keyOf = (type: string) => `recent/${type}`;

  async function read(type: string): Promise<Recent[]> {
    const list = v.safeParse(StoredList, parseJson((await storage.getItem(keyOf(type))) ?? ''));
    return (list.success ? list.output.items : []).flatMap((item) => {
      const recent = v.safeParse(Recent, item);
      return recent.success ? [recent.output] : [];
    });
  }

  return {
    read: (type: string): Promise<Recent[]> => inTurn(() => read(type)),

    /**
     * `replaces` is the result that this one was made from by a choice, such as another sheet size. Another room of the
     * same size keeps its row if it `hasTicks`, since that row may be the only way back to them.
     */
    add: (
      calculation: Calculation,
      {
        replaces,
        owner,
        hasTicks,
      }: { replaces?: Calculation; owner?: string; hasTicks?: (owner: string) => boolean } = {},
    ): Promise<Recent[]> =>
      inTurn(async () => {
        const others = (await read(calculation.type)).filter(
          (recent) =>
            (recent.owner && recent.owner !== owner && hasTicks?.(recent.owner)) ||
            ![calculation, replaces].some((one) => sameData(one?.inputs, recent.calculation.inputs)),
        );
        const items = [{ id: newId(), createdAt: now(), calculation, owner }, ...others].slice(0, MAX_RECENT);
        await storage.setItem(keyOf(calculation.type), JSON.stringify({ v: 1, items }));
        return items;
      }),
  };
}
