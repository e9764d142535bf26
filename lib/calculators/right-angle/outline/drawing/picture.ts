import { offLine, partInFrame, shifted } from '@/lib/drawing/geometry';
import type { Point, Segment } from '@/lib/drawing/scene';

import type { Shift } from '../../judging';
import type { Step } from '../order';
import type { StakePlan } from '../plan';
import type { Plot } from '../plot';
import { sidesOf, type Line } from '../proofs';
import type { Stake } from '../stakes';
import { elbowRoom, onView, type View } from './view';

/** A plot, with as much of the work on it as has been planned. */
export type Drawable = Plot & Partial<Pick<StakePlan, 'steps' | 'proofs' | 'checks' | 'rods'>>;

/** A step of the list, or the checks that end it. */
export type Focus = Step | 'proofs';

/** A `lettered` stake is drawn large, with its name on it. `radius` is the room that it takes. */
export type Mark = { stake: Stake; at: Point; radius: number; lettered: boolean; inHand: boolean };

/** The part of a line that is in view. */
export type Stretch = Segment & { line: Line };

/** What a view of the plan shows, in the view's own units, before it is labelled. */
export type Picture = {
  marks: Mark[];
  sides: Stretch[];
  tapes: Stretch[];
  /** Offset lines, and the baseline's string where it runs on to an extra stake. */
  strings: Stretch[];
  lotLine: Stretch[];
  /** Behind a house wall. */
  hatching: Segment[];
  /** Each ends at a stake's place, and points the way that it must move. */
  arrows: (Segment & { stake: Stake; move: Shift })[];
};

export const RADIUS = { lettered: 11, dot: 4.5 };
const RING = 4;
const ARROW_LENGTH = 30;
const HATCH = 9;

function marksIn(plan: Plot, view: View, inHand: Stake | undefined): Mark[] {
  const stakes = plan.stakes.filter((stake) => {
    const { x, y } = onView(view, stake.at);
    return Math.min(x, y, view.width - x, view.height - y) >= RADIUS.lettered;
  });
  // All or none, so that the corners look alike.
  const roomy = stakes.every(
    (stake) =>
      stake.kind !== 'corner' ||
      (stake.name.length === 1 && elbowRoom(stakes, stake) * view.scale > 2 * RADIUS.lettered),
  );
  return stakes.map((stake) => {
    const lettered = roomy && stake.kind === 'corner';
    const radius = (lettered ? RADIUS.lettered : RADIUS.dot) + (stake === inHand ? RING : 0);
    return { stake, at: onView(view, stake.at), radius, lettered, inHand: stake === inHand };
  });
}

function tapesFor({ proofs }: Drawable, focus: Focus | null): Line[] {
  if (focus === 'proofs') return proofs?.diagonals ?? [];
  return focus ? focus.pulls.map(({ from, length }) => ({ from, to: focus.stake, length })) : [];
}

/** It stops short of both ends, where the names of A and B go. */
const hatchingBehind = ({ from, to }: Segment, inward: number): Segment[] =>
  Array.from({ length: Math.floor((to.x - from.x) / HATCH) - 2 }, (_, at) => {
    const start = shifted(from, HATCH * (at + 2), 0);
    return { from: start, to: shifted(start, -HATCH, HATCH * inward) };
  });

export const isBaseline = ({ line }: Stretch): boolean => line.from.name === 'A' && line.to.name === 'B';

export function pictureOf(plan: Drawable, view: View, focus: Focus | null): Picture {
  const { corners, offsets, lot, house, inward, checks = [], steps = [] } = plan;
  const inView = (lines: Line[]): Stretch[] =>
    lines.flatMap((line) => {
      const part = partInFrame({ from: onView(view, line.from.at), to: onView(view, line.to.at) }, view);
      return part ? { ...part, line } : [];
    });
  const inHand = focus === 'proofs' ? undefined : focus?.stake;
  const marks = marksIn(plan, view, inHand);
  const sides = inView(sidesOf(corners));
  const wall = house && sides.find(isBaseline);
  const runOn = steps.flatMap((step) =>
    step.stake.kind === 'extra' && step.pulls.length === 1 ? tapesFor(plan, step) : [],
  );
  return {
    marks,
    sides,
    tapes: inView(tapesFor(plan, focus)),
    strings: inView([...offsets.flatMap(({ stakes }) => sidesOf(stakes).slice(house ? 1 : 0)), ...runOn]),
    lotLine: inView(sidesOf([...(lot?.pins ?? [])]).slice(0, 1)),
    hatching: wall ? hatchingBehind(wall, inward) : [],
    arrows: checks.flatMap(({ stake, move, verdict }) => {
      const mark = marks.find((one) => one.stake === stake);
      if (!mark || !move || (inHand ? stake !== inHand : verdict !== 'out')) return [];
      const { at, radius } = mark;
      const behind = shifted(at, -move.along.valueOf(), move.across.valueOf());
      return {
        from: offLine(at, behind, radius + ARROW_LENGTH, 0),
        to: offLine(at, behind, radius + 1, 0),
        stake,
        move,
      };
    }),
  };
}
