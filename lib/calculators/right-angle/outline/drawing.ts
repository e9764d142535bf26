import { labelShape } from '@/lib/drawing/labels';
import {
  arrow,
  viewOfSize,
  type Paint,
  type Point,
  type Scene,
  type Segment,
  type Shape,
  type Tone,
} from '@/lib/drawing/scene';
import { formatCount } from '@/lib/measure/format';

import { distance, offLine, shifted } from '../geometry';
import type { StakeCheck } from './checks';
import { createLabeller, partInFrame, SMALL, spotsAround, spotsBeside } from './labels';
import type { Step } from './order';
import type { StakePlan } from './plan';
import { sidesOf, type Line } from './proofs';
import type { Stake } from './stakes';
import { elbowRoom, onView, wholeView, type View } from './view';
import { pullWords, stakeTitle } from './wording';

/** A step of the list, or the checks that end it. */
export type Focus = Step | 'proofs';

/** `unnamed` are the stakes in view whose names found no room. */
export type PlanPicture = { scene: Scene; unnamed: Stake[] };

const RADIUS = { lettered: 11, dot: 4.5 };
const ARROW_LENGTH = 30;
const ALONG_A_TAPE = [0.5, 0.62, 0.38, 0.72, 0.28, 0.82, 0.18];

const stroked = ({ from, to }: Segment, paint: Paint): Shape => ({
  kind: 'line',
  points: [from, to],
  ...paint,
});
const boxAround = (at: Point, radius: number) => ({ ...at, width: 2 * radius, height: 2 * radius });

function tapesFor({ proofs }: StakePlan, focus: Focus | null): Line[] {
  if (focus === 'proofs') return proofs.diagonals;
  return focus ? focus.pulls.map(({ from, length }) => ({ from, to: focus.stake, length })) : [];
}

/** An arrow that ends at the stake's place, and points the way that it must move. */
function arrowHome({ move }: StakeCheck, at: Point, radius: number): Segment | null {
  if (!move) return null;
  const behind = shifted(at, -move.along.valueOf(), move.across.valueOf());
  return { from: offLine(at, behind, radius + ARROW_LENGTH, 0), to: offLine(at, behind, radius + 1, 0) };
}

function moveText({ ruler }: StakePlan, { move }: StakeCheck): string {
  const parts = move
    ? ([
        [move.along, '→', '←'],
        [move.across, '↑', '↓'],
      ] as const)
    : [];
  return parts
    .flatMap(([by, more, less]) => (by.equals(0) ? [] : `${by.gt(0) ? more : less} ${ruler.write(by)}`))
    .join(' ');
}

/** Hatching behind AB. */
function houseLines({ sides: [wall], house, inward }: StakePlan, view: View): Segment[] {
  const seen =
    wall && house && partInFrame({ from: onView(view, wall.from), to: onView(view, wall.to) }, view);
  if (!seen) return [];
  return Array.from({ length: Math.floor((seen.to.x - seen.from.x) / 9) }, (_, at) => {
    const from = shifted(seen.from, 9 * (at + 1), 0);
    return { from, to: shifted(from, -8, 9 * inward) };
  });
}

function wordsFor(plan: StakePlan, focus: Focus | null): string {
  const whole = `Plan of the outline, with ${formatCount(plan.corners.length, 'corner')}. A to B runs left to right.`;
  return focus && focus !== 'proofs'
    ? `${whole} ${stakeTitle(focus.stake, plan)}: ${pullWords(plan, focus.pulls)}.`
    : whole;
}

/** The plan to scale, with the tapes for the step in hand. `done` stakes are drawn as set. */
export function drawPlan(
  plan: StakePlan,
  view: View,
  focus: Focus | null,
  done?: ReadonlySet<Stake>,
): PlanPicture {
  const { corners, offset, ruler, inward, house } = plan;
  const place = (stake: Stake) => onView(view, stake.at);
  const seen = (lines: Line[]) =>
    lines.flatMap((line) => {
      const part = partInFrame({ from: place(line.from), to: place(line.to) }, view);
      return part ? { ...part, line } : [];
    });
  const current = focus === 'proofs' ? undefined : focus?.stake;
  const stakes = plan.stakes.filter((stake) => {
    const { x, y } = place(stake);
    return Math.min(x, y, view.width - x, view.height - y) >= RADIUS.lettered;
  });
  const lettered = stakes.every(
    (stake) =>
      stake.kind !== 'corner' ||
      (stake.name.length === 1 && elbowRoom(stakes, stake) * view.scale >= 2 * RADIUS.lettered + 1),
  );
  const isLettered = ({ kind }: Stake) => lettered && kind === 'corner';
  const radiusOf = (stake: Stake) =>
    (isLettered(stake) ? RADIUS.lettered : RADIUS.dot) + (stake === current ? 4 : 0);

  const [sides, tapes] = [seen(sidesOf(corners)), seen(tapesFor(plan, focus))];
  const offsets = seen(sidesOf(offset?.stakes ?? []).slice(house ? 1 : 0));
  const [A] = corners;
  const strings = seen(
    A ? plan.stakes.filter(({ kind }) => kind === 'line').map((to) => ({ from: A, to, length: 0 })) : [],
  );
  const hatching = houseLines(plan, view);
  const moves = plan.checks.flatMap((check) => {
    const wanted =
      stakes.includes(check.stake) && (check.stake === current || (!current && check.verdict === 'out'));
    const line = wanted && arrowHome(check, place(check.stake), radiusOf(check.stake));
    return line ? { ...line, check } : [];
  });

  const { labels, place: label } = createLabeller(
    view,
    [
      ...stakes.map((stake) => boxAround(place(stake), radiusOf(stake))),
      ...moves.map(({ to }) => boxAround(to, 9)),
    ],
    [...sides, ...tapes, ...offsets, ...strings, ...hatching, ...moves],
  );
  const middle = onView(view, wholeView(plan, view.width, view.height).centre);
  function name(stake: Stake): boolean {
    const at = place(stake);
    const outward = stake.kind === 'pier' ? shifted(middle, -at.x, -at.y) : shifted(at, -middle.x, -middle.y);
    const tone = stake === current ? 'accent' : stake.kind === 'corner' ? 'ink' : 'soft';
    return (
      isLettered(stake) || label({ text: stake.name, tone }, spotsAround(at, radiusOf(stake) + 1, outward))
    );
  }

  const inHand = new Set([current, ...tapes.flatMap(({ line }) => [line.from, line.to])]);
  const unnamed = stakes
    .filter((stake) => inHand.has(stake))
    .sort((one) => (one === current ? -1 : 0))
    .filter((stake) => !name(stake));
  for (const { from, check } of moves)
    label(
      { text: moveText(plan, check), tone: 'warning', size: 15 },
      spotsAround(from, 5, shifted(from, -place(check.stake).x, -place(check.stake).y)),
    );
  const measure = (part: (typeof sides)[number], tone: Tone, shares: number[]) => {
    const text = ruler.read(part.line.length);
    const upright = Math.abs(part.to.x - part.from.x) < 1;
    const roomAlong = distance(part.from, part.to) > text.length * 6;
    const spots = spotsBeside(part, shares, [inward, -inward]);
    return roomAlong && label({ text, tone, turned: upright, size: tone === 'accent' ? 14 : SMALL }, spots);
  };
  for (const tape of tapes) measure(tape, 'accent', ALONG_A_TAPE);
  if (house && hatching.length) {
    const wall = sides.find(({ line }) => line.from === A);
    if (wall)
      label({ text: `House wall ${ruler.read(wall.line.length)}`, tone: 'soft' }, () => [
        { x: (wall.from.x + wall.to.x) / 2, y: wall.from.y + 20 * inward },
      ]);
  }
  // An offset stake is named by its corner, so it needs a label only while it is in hand.
  unnamed.push(...stakes.filter((stake) => !inHand.has(stake) && stake.kind !== 'offset' && !name(stake)));
  const isTaped = ({ from, to }: Line) =>
    tapes.some(({ line }) => [line.from, line.to].every((end) => end === from || end === to));
  for (const side of sides)
    if (!isTaped(side.line) && !(house && side.line.from === A)) measure(side, 'faint', [0.5]);

  function stakeShapes(stake: Stake): Shape[] {
    const at = place(stake);
    const out = plan.checks.some((check) => check.stake === stake && check.verdict === 'out');
    const fill: Tone = out ? 'warning' : done?.has(stake) ? 'good' : stake === current ? 'accent' : 'ink';
    const ring: Shape[] =
      stake === current
        ? [{ kind: 'circle', at, radius: radiusOf(stake) - 1, fill: 'ground', stroke: 'accent', weight: 2 }]
        : [];
    if (isLettered(stake))
      return [
        ...ring,
        { kind: 'circle', at, radius: RADIUS.lettered, fill },
        { kind: 'label', at, text: stake.name, size: 14, tone: 'inverse' },
      ];
    if (stake.kind === 'pier') return [...ring, { kind: 'rect', bounds: boxAround(at, 4), fill }];
    const paint: Paint = stake.kind === 'corner' ? { fill } : { fill: 'ground', stroke: fill, weight: 1.5 };
    return [...ring, { kind: 'circle', at, radius: RADIUS.dot - 1, ...paint }];
  }

  const shapes: Shape[] = [
    ...hatching.map((line) => stroked(line, { stroke: 'guide', weight: 1.25 })),
    ...[...offsets, ...strings].map((line) => stroked(line, { stroke: 'faint', weight: 1.25, dash: [6, 4] })),
    ...sides.map((side) =>
      stroked(side, { stroke: 'soft', weight: side.line.from === A ? 4.5 : 2, roundEnds: true }),
    ),
    ...tapes.map((tape): Shape => ({
      kind: 'group',
      testID: 'tape-line',
      shapes: [stroked(tape, { stroke: 'accent', weight: focus === 'proofs' ? 1.25 : 3 })],
    })),
    ...stakes.flatMap(stakeShapes),
    ...moves.map(({ from, to }): Shape => ({
      kind: 'group',
      testID: 'move-arrow',
      shapes: arrow(from, to, 'warning'),
    })),
    ...labels.map(labelShape),
  ];
  return {
    scene: { view: viewOfSize(view.width, view.height), shapes, words: wordsFor(plan, focus) },
    unnamed,
  };
}
