import { groupBy } from '@/lib/lists';

import { SHEETS } from '../boards';
import { assemble, placeInSheet, type HungSurface, type HangingPlan } from './assemble';
import { hang } from './hang';
import { improve } from './improve';
import { withinLimits } from './limits';
import type { Opened } from './packing';
import { findJoints, jointsFromOffcuts } from './search';
import { around } from './shape';
import type { Steps } from './steps';
import { supplyAll, supplyId, type Supplied } from './supply';
import { INCH, type Surface } from './surfaces';

export type { MarkedJoint, Piece, HangingPlan, Sheet, SurfacePlan } from './assemble';

/** What is left of each sheet around the pieces that are kept. */
function openedBy(kept: readonly HungSurface[]): Opened[] {
  const pieces = kept.flatMap(({ surface, cuts }) => cuts.map((cut) => ({ ...cut, surface })));
  return [...groupBy(pieces, ({ from }) => from)].map(([from, own]) => {
    const { x0, x1, y0, y1 } = around(own.map(placeInSheet));
    const [length, height] = [SHEETS[from.board.size].length * INCH, SHEETS[from.board.size].width * INCH];
    const spaces = [
      { x: 0, y: 0, length: x0, height },
      { x: x1, y: 0, length: length - x1, height },
      { x: x0, y: 0, length: x1 - x0, height: y0 },
      { x: x0, y: y1, length: x1 - x0, height: height - y1 },
    ].filter((space) => space.length > 0 && space.height > 0);
    return { from, spaces };
  });
}

/** Hangs surfaces that share one board, from the `opened` sheets first. */
function* hangGroup(group: [Supplied, ...Supplied[]], opened: readonly Opened[]): Steps<HungSurface[]> {
  const [{ supply }] = group;
  const runs = group.flatMap((each) => each.runs);
  const fewest = yield* findJoints(group.map((each) => each.runs));
  const others = yield* jointsFromOffcuts(runs, fewest, supply);
  return hang(group, yield* improve(runs, [fewest, ...others], supply, opened));
}

/** The same plan as `planSurfaces`, in short steps. */
export function* planInSteps(all: readonly Surface[], kept: readonly HungSurface[] = []): Steps<HangingPlan> {
  const { surfaces, tooLarge } = withinLimits(
    all.map((surface) => kept.find((each) => each.surface.id === surface.id)?.surface ?? surface),
  );
  const hung = new Map(kept.map((each) => [each.surface, each]));
  const supplied = yield* supplyAll(
    surfaces.filter((surface) => !hung.has(surface)),
    kept,
  );
  let unused = openedBy(kept).filter(({ spaces }) => spaces.length);
  for (const group of groupBy(supplied, supplyId).values()) {
    const [{ surface, supply }] = group;
    const own = unused.filter(
      ({ from: { board } }) =>
        board.type === surface.board.type && SHEETS[board.size].width * INCH === supply.width,
    );
    unused = unused.filter((sheet) => !own.includes(sheet));
    for (const each of yield* hangGroup(group, own)) hung.set(each.surface, each);
  }
  return assemble(
    surfaces.flatMap((surface) => hung.get(surface) ?? []),
    tooLarge,
  );
}

/** Plans one room's surfaces, in the order given. The `kept` ones stay as they were hung. */
export function planSurfaces(surfaces: readonly Surface[], kept: readonly HungSurface[] = []): HangingPlan {
  const steps = planInSteps(surfaces, kept);
  for (let step = steps.next(); ; step = steps.next()) if (step.done) return step.value;
}
