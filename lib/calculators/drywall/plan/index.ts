import { groupBy, total } from '@/lib/lists';
import { reportProgress, runToEnd, scaleProgress, type StepsWithProgress } from '@/lib/steps';

import { SHEETS } from '../boards';
import { assemble, placeInSheet, type CutPiece, type HungSurface, type HangingPlan } from './assemble';
import { hang } from './hang';
import { improve } from './improve';
import { withinLimits } from './limits';
import type { Opened } from './packing';
import { findJoints, jointsFromOffcuts } from './search';
import { around } from './shape';
import { supplyAll, supplyId, type Supplied } from './supply';
import { INCH, sheetsByArea, type Surface } from './surfaces';

export type { MarkedJoint, Piece, HangingPlan, Sheet, SurfacePlan } from './assemble';

// Offcuts pass between about a floor's worth of rooms, so the cost grows no faster than the job.
const BATCH_SHEETS = 200;

/** Whole rooms, in the order given, in batches of about the same size. */
function batchesOf(surfaces: readonly Surface[]): Surface[][] {
  const sheets = total(surfaces, sheetsByArea);
  const each = sheets / Math.ceil(sheets / BATCH_SHEETS);
  let before = 0;
  const rooms = [...groupBy(surfaces, ({ roomId }) => roomId).values()];
  const batches = groupBy(rooms, (room) => {
    const batch = Math.floor(before / each);
    before += total(room, sheetsByArea);
    return batch;
  });
  return [...batches.values()].map((batch) => batch.flat());
}

/** What is left of each sheet around the pieces that are kept. */
function openedBy(kept: readonly HungSurface[]) {
  const pieces = kept.flatMap(({ surface, cuts }) => cuts.map((cut) => ({ ...cut, surface })));
  return [...groupBy(pieces, ({ from }) => from)].map(([from, own], number) => {
    const { x0, x1, y0, y1 } = around(own.map(placeInSheet));
    const [length, height] = [SHEETS[from.board.size].length * INCH, SHEETS[from.board.size].width * INCH];
    const spaces = [
      { x: 0, y: 0, length: x0, height },
      { x: x1, y: 0, length: length - x1, height },
      { x: x0, y: 0, length: x1 - x0, height: y0 },
      { x: x0, y: y1, length: x1 - x0, height: height - y1 },
    ].filter((space) => space.length > 0 && space.height > 0);
    return { from, number, spaces, roomId: own[0].surface.roomId };
  });
}

function* hangGroup(
  group: [Supplied, ...Supplied[]],
  opened: readonly Opened[],
  kept: readonly CutPiece['from'][],
) {
  const [{ supply }] = group;
  const found = yield* reportProgress(0, findJoints(group.map(({ runs }) => runs)));
  const runs = group.flatMap((each) => each.runs);
  const isMixed = group.some(({ surface }) => surface.board.sizes.length > 1);
  const others = isMixed ? [] : yield* reportProgress(0, jointsFromOffcuts(runs, found, supply));
  return hang(group, yield* scaleProgress(improve(runs, [found, ...others], supply, opened), 0.5, 1), kept);
}

/** The same plan as `planSurfaces`, in short steps. The `kept` surfaces stay as they were hung. */
export function* planInSteps(
  all: readonly Surface[],
  kept: readonly HungSurface[] = [],
): StepsWithProgress<HangingPlan> {
  const { surfaces, tooLarge } = withinLimits(
    all.map((surface) => kept.find((each) => each.surface.id === surface.id)?.surface ?? surface),
  );
  const hung = new Map(kept.map((each) => [each.surface, each]));
  const opened = openedBy(kept);
  const keptSheets = opened.map(({ from }) => from);
  const unused = new Set(opened.filter(({ spaces }) => spaces.length));
  const work = surfaces.length - kept.length;
  let done = 0;

  for (const batch of batchesOf(surfaces)) {
    const rooms = new Set(batch.map(({ roomId }) => roomId));
    const ready: Supplied[] = [];
    for (const [id, own] of groupBy(batch, ({ roomId }) => roomId)) {
      const begun = kept.filter(({ surface }) => surface.roomId === id);
      ready.push(
        ...(yield* reportProgress(
          done / work,
          supplyAll(
            own.filter((each) => !hung.has(each)),
            begun,
          ),
        )),
      );
    }
    for (const group of groupBy(ready, supplyId).values()) {
      const { type, sizes } = group[0].surface.board;
      const own = [...unused].filter(
        ({ from: { board }, roomId }) =>
          rooms.has(roomId) && board.type === type && sizes.includes(board.size),
      );
      own.forEach((sheet) => unused.delete(sheet));
      const steps = scaleProgress(
        hangGroup(group, own, keptSheets),
        done / work,
        (done + group.length) / work,
      );
      for (const each of yield* steps) hung.set(each.surface, each);
      done += group.length;
    }
  }
  return assemble(
    surfaces.flatMap((surface) => hung.get(surface) ?? []),
    tooLarge,
  );
}

/** Plans the surfaces in the order given, closets last. Offcuts pass between all that take the same board, whatever their room. */
export const planSurfaces = (surfaces: readonly Surface[], kept: readonly HungSurface[] = []): HangingPlan =>
  runToEnd(planInSteps(surfaces, kept));
