// Release 1 stored ticks as letters under a fingerprint of the whole plan, so only its own search can say which pieces
// they were. This folder is that search. Any change to what it works out loses those ticks.

import { sheetArea } from '@/lib/calculators/drywall/boards';
import type { CutPiece, HungSurface, MarkedJoint } from '@/lib/calculators/drywall/plan/assemble';
import type { Surface } from '@/lib/calculators/drywall/plan/surfaces';
import { groupBy, total } from '@/lib/lists';

import { releasedHash } from '../release-2-plan';
import type { Joints } from './joints';
import { heightOf, sheetOf, type Run } from './runs';
import { layOut } from './search';

export type LetteredTicks = { fingerprint: string; letters: readonly string[] };

const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const letterAt = (at: number): string =>
  (at < 24 ? '' : letterAt(Math.floor(at / 24) - 1)) + LETTERS[at % 24];

const boardIdOf = (surface: Surface) => `board:${surface.board.type}:${sheetOf(surface).size}`;

function drawn(surfaces: readonly Surface[]): Surface[] {
  let room = 2000;
  return surfaces.filter((surface) => {
    const { size, length, height } = sheetOf(surface);
    const sheets = (surface.area.valueOf() * surface.layers) / sheetArea(size);
    const takes = Math.max(
      sheets,
      Math.max(surface.length / length, heightOf(surface) / height) * surface.layers,
    );
    if (sheets > 400 || takes > room) return false;
    room -= takes;
    return true;
  });
}

const marksOn = (run: Run, joints: Joints): MarkedJoint[] =>
  (joints.get(run) ?? []).flatMap((x) => {
    const { layer, y0, y1, beside, tight } = run;
    const linedUp = beside.some(
      (other) => (layer - other.layer || other.y0 - y0) > 0 && joints.get(other)?.includes(x),
    );
    return (['stagger', 'corner'] as const)
      .filter((fault) => (fault === 'corner' ? tight.includes(x) : linedUp))
      .map((fault) => ({ x0: x, x1: x, y0, y1, layer, fault }));
  });

function hang(surfaces: [Surface, ...Surface[]]): HungSurface[] {
  const { runs, joints, placed, sheets } = layOut(surfaces);
  const board = { type: surfaces[0].board.type, size: sheetOf(surfaces[0]).size };
  const opened = Array.from({ length: sheets }, () => ({ board }));
  placed.sort((a, b) => a.run.layer - b.run.layer || b.run.y0 - a.run.y0 || a.x0 - b.x0);
  return surfaces.map((surface) => {
    const own = runs.filter((run) => run.surface === surface);
    const cuts = placed
      .filter(({ run }) => run.surface === surface)
      .map(({ run: { layer }, from: { sheet, x, y }, ...box }) => ({
        ...box,
        layer,
        from: opened[sheet] ?? { board },
        cutAt: { x, y },
      }));
    const buttJoints = total(
      own,
      (run) => (run.layer === surface.layers - 1 && joints.get(run)?.length) || 0,
    );
    return { surface, cuts, buttJoints, marked: own.flatMap((run) => marksOn(run, joints)) };
  });
}

function fingerprintOf(hung: readonly HungSurface[]): string {
  const sheets = [...new Set(hung.flatMap(({ cuts }) => cuts.map(({ from }) => from)))];
  const texts = hung.map(({ surface, cuts }) => {
    const pieces = cuts.map(({ x0, x1, y0, y1, from }) => [x0, x1, y0, y1, sheets.indexOf(from) + 1]);
    return [surface.name, boardIdOf(surface), ...pieces].join();
  });
  return releasedHash(texts.join(''));
}

/** A release 1 room's surfaces as that release hung them, and which of their pieces were ticked. Null when none was. */
export function release1Ticks(
  all: readonly Surface[],
  stored: readonly LetteredTicks[],
): { hung: HungSurface[]; ticked: Set<CutPiece> } | null {
  const hung = [...groupBy(drawn(all), boardIdOf).values()]
    .flatMap(hang)
    .sort((a, b) => all.indexOf(a.surface) - all.indexOf(b.surface));
  const own = fingerprintOf(hung);
  const letters = new Set(stored.find(({ fingerprint }) => fingerprint === own)?.letters);
  const ticked = new Set(hung.flatMap(({ cuts }) => cuts).filter((_, at) => letters.has(letterAt(at))));
  return ticked.size ? { hung, ticked } : null;
}
