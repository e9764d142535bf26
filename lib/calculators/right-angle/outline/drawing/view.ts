import { distance } from '@/lib/drawing/geometry';
import type { Point } from '@/lib/drawing/scene';

import type { Step } from '../order';
import type { StakePlan } from '../plan';
import type { Plot } from '../plot';
import type { Stake } from '../stakes';

/** A window on the plan: `scale` units to the inch, with the plan's `centre` in the middle. */
export type View = { width: number; height: number; scale: number; centre: Point };

const MARGIN = 34;
const LEAST_HEIGHT = 150;
/** In a close-up, the stakes nearest the middle stand this far apart. */
const ROOMY = 44;
const CROWDED = 10;

export const onView = ({ width, height, scale, centre }: View, { x, y }: Point): Point => ({
  x: width / 2 + (x - centre.x) * scale,
  y: height / 2 - (y - centre.y) * scale,
});

/** The whole plan to scale, with AB running left to right. It is no taller than it need be. */
export function wholeView({ stakes }: Pick<Plot, 'stakes'>, width: number, mostHeight: number): View {
  const span = (axis: 'x' | 'y') => {
    const all = stakes.map(({ at }) => at[axis]);
    return { middle: (Math.min(...all) + Math.max(...all)) / 2, size: Math.max(...all) - Math.min(...all) };
  };
  const [across, up] = [span('x'), span('y')];
  const scale = Math.min((width - 2 * MARGIN) / across.size, (mostHeight - 2 * MARGIN) / up.size);
  const height = Math.max(LEAST_HEIGHT, up.size * scale + 2 * MARGIN);
  return { width, height, scale, centre: { x: across.middle, y: up.middle } };
}

/** The stakes to keep in view for a step. The lot can be far larger than the outline, so it shows only while it is used. */
export function stakesAround(plan: StakePlan, focus: Step | 'proofs'): Stake[] {
  const { lot, steps, stakes, baseline } = plan;
  if (!lot || (focus !== 'proofs' && focus.baseline === lot.pins)) return stakes;
  return [...baseline, ...steps.flatMap((step) => (step.baseline === baseline ? step.stake : []))];
}

/** In inches, to the nearest other stake. */
export const elbowRoom = (stakes: Stake[], stake: Stake): number =>
  stakes.reduce(
    (least, other) => (other === stake ? least : Math.min(least, distance(other.at, stake.at) || least)),
    Infinity,
  );

/** Whether the whole plan leaves this stake without its name, or too near another to tell them apart. */
export const needsCloseView = ({ stakes }: Plot, whole: View, stake: Stake, unnamed: Stake[]): boolean =>
  unnamed.includes(stake) || elbowRoom(stakes, stake) * whole.scale < CROWDED;

export const closeView = ({ stakes }: Plot, whole: View, stake: Stake): View => ({
  ...whole,
  centre: stake.at,
  scale: Math.max(2.5 * whole.scale, ROOMY / Math.max(1, elbowRoom(stakes, stake))),
});
