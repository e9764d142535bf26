import { arrow, type Drawing, type Paint, type Scene, type Shape } from '@/lib/drawing/scene';

import { drawLayout } from './drawing';
import { LABEL_SIZE, STAKE_RADIUS, type Figure, type Stroke } from './figure';
import type { Layout } from './layout';
import { drawingWords, marksWords } from './wording';

export const STROKES: Record<Stroke, Paint> = {
  held: { stroke: 'ink', weight: 5 },
  side: { stroke: 'ink', weight: 2.5 },
  diagonal: { stroke: 'accent', weight: 1.5 },
  chalk: { stroke: 'accent', weight: 2.5 },
  asked: { stroke: 'accent', weight: 7 },
  square: { stroke: 'faint', weight: 1.5, dash: [6, 5] },
  marks: { stroke: 'good', weight: 2.5, dash: [0.5, 6], roundEnds: true },
  string: { stroke: 'faint', weight: 1.25 },
  board: { stroke: 'guide', weight: 6 },
};

export function figureScene(
  { view, lines, labels, marks, homes, arrows, stakes }: Figure,
  words: string,
): Scene {
  const shapes = [
    ...lines.map(({ from, to, stroke }): Shape => ({ kind: 'line', points: [from, to], ...STROKES[stroke] })),
    ...labels,
    ...marks.map(({ at, onStake }): Shape => ({
      kind: 'circle',
      at,
      radius: onStake ? STAKE_RADIUS + 3 : 5,
      fill: 'good',
    })),
    ...homes.map((at): Shape => ({ kind: 'circle', at, radius: 4, fill: 'faint' })),
    ...arrows.map(({ from, to }): Shape => ({
      kind: 'group',
      testID: 'move-arrow',
      shapes: arrow(from, to, 'warning'),
    })),
    ...stakes.flatMap(({ letter, at, moves }): Shape[] => [
      { kind: 'circle', at, radius: STAKE_RADIUS, fill: moves ? 'warning' : 'ink', stroke: 'ground' },
      { kind: 'label', at, text: letter, size: LABEL_SIZE, tone: 'inverse' },
    ]),
  ];
  return { view, shapes, words };
}

export function layoutDrawing(layout: Layout): Drawing {
  const figure = drawLayout(layout);
  const notes = [
    figure.arrows.length ? 'Not to scale. The dashed lines are square.' : 'Not to scale.',
    marksWords(layout),
  ];
  return {
    title: 'Layout',
    scene: figureScene(figure, drawingWords(layout)),
    notes: notes.filter((note) => note !== null),
  };
}
