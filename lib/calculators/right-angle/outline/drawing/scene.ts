import { arrow, line, viewOfSize, type Paint, type Scene, type Shape, type Tone } from '@/lib/drawing/scene';
import { formatCount } from '@/lib/measure/format';

import type { Plot } from '../plot';
import type { Stake } from '../stakes';
import { levelPullWords, stakeTitle } from '../wording';
import { labelPicture } from './labels';
import { isBaseline, pictureOf, RADIUS, type Drawable, type Focus, type Mark } from './picture';
import type { View } from './view';

/** `unnamed` are the stakes in view whose names or moves found no room. */
export type StakePlanScene = { scene: Scene; unnamed: Stake[]; hasArrows: boolean };

/** Corners are round, piers square and the rest hollow, so that they differ on paper too. */
function stakeShapes({ stake, at, radius, lettered, inHand }: Mark, fill: Tone): Shape[] {
  const ring: Shape[] = inHand
    ? [{ kind: 'circle', at, radius: radius - 1, fill: 'ground', stroke: 'accent', weight: 2 }]
    : [];
  if (lettered)
    return [
      ...ring,
      { kind: 'circle', at, radius: RADIUS.lettered, fill },
      { kind: 'label', at, text: stake.name, size: 14, tone: 'inverse' },
    ];
  if (stake.kind === 'pier') return [...ring, { kind: 'rect', bounds: { ...at, width: 8, height: 8 }, fill }];
  const paint: Paint = stake.kind === 'corner' ? { fill } : { fill: 'ground', stroke: fill, weight: 1.5 };
  return [...ring, { kind: 'circle', at, radius: RADIUS.dot - 1, ...paint }];
}

function wordsFor(plan: Plot, focus: Focus | null): string {
  const whole = `Plan of the outline, with ${formatCount(plan.corners.length, 'corner')}. A to B runs left to right.`;
  return focus && focus !== 'proofs'
    ? `${whole} ${stakeTitle(focus.stake, plan)}: ${focus.pulls.map((pull) => levelPullWords(plan, pull)).join(', ')}.`
    : whole;
}

/** The plan to scale, with the tapes for the step in hand. `done` stakes are drawn as set. */
export function drawPlan(
  plan: Drawable,
  view: View,
  focus: Focus | null,
  done?: ReadonlySet<Stake>,
): StakePlanScene {
  const picture = pictureOf(plan, view, focus);
  const { marks, sides, tapes, strings, lotLine, hatching, arrows } = picture;
  const { labels, leaders, unnamed } = labelPicture(plan, view, picture);
  const out = new Set(plan.checks?.flatMap(({ stake, verdict }) => (verdict === 'out' ? stake : [])));
  const toneOf = ({ stake, inHand }: Mark): Tone =>
    out.has(stake) ? 'warning' : done?.has(stake) ? 'good' : inHand ? 'accent' : 'ink';
  const shapes: Shape[] = [
    ...hatching.map((one) => line(one, { stroke: 'guide', weight: 1.25 })),
    ...strings.map((one) => line(one, { stroke: 'faint', weight: 1.25, dash: [6, 4] })),
    ...lotLine.map((one) => line(one, { stroke: 'soft', weight: 2, dash: [14, 4, 2, 4] })),
    ...sides.map((side) =>
      line(side, { stroke: 'soft', weight: isBaseline(side) ? 4.5 : 2, roundEnds: true }),
    ),
    ...tapes.map((tape): Shape => ({
      kind: 'group',
      testID: 'tape-line',
      shapes: [line(tape, { stroke: 'accent', weight: focus === 'proofs' ? 1 : 3 })],
    })),
    ...leaders.map((one) => line(one, { stroke: 'faint', weight: 0.75 })),
    ...marks.flatMap((mark) => stakeShapes(mark, toneOf(mark))),
    ...arrows.map(({ from, to }): Shape => ({
      kind: 'group',
      testID: 'move-arrow',
      shapes: arrow(from, to, 'warning'),
    })),
    ...labels,
  ];
  const scene = { view: viewOfSize(view.width, view.height), shapes, words: wordsFor(plan, focus) };
  return { scene, unnamed, hasArrows: arrows.length > 0 };
}
