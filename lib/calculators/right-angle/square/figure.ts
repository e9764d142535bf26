import { between, shifted } from '@/lib/drawing/geometry';
import { createLabelPlacer, type Words } from '@/lib/drawing/label-placer';
import { boundsOf } from '@/lib/drawing/labels';
import type { Bounds, Label, Point, Segment } from '@/lib/drawing/scene';

import { LETTERING, type LineName, type Letter } from './target';
import type { Held, SquareMode } from '../fields';

export const STAKE_RADIUS = 12;
// Any wider, and text would shrink below 12 px on a 320 px phone.
const MAX_WIDTH = 340;
const MARGIN = 4;
const RIGHT_ANGLE_MARK = 24;
export const LABEL_SIZE = 15;
const SEARCH_STEP = 4;

/** `spot` is the best place for its centre, which may depend on its width. */
export type WantedLabel = Words & { spot: Point | ((width: number) => Point) };

export type Stroke =
  'held' | 'side' | 'diagonal' | 'square' | 'marks' | 'string' | 'board' | 'asked' | 'chalk';

/** A drawing as plain shapes, in units of about a pixel on a phone, with y running down. */
export type Figure = {
  view: Bounds;
  lines: (Segment & { stroke: Stroke })[];
  stakes: { letter: Letter; at: Point; moves: boolean }[];
  /** Where the stakes that move should end up. */
  homes: Point[];
  /** The 3-4-5 marks. */
  marks: { at: Point; onStake: boolean }[];
  arrows: Segment[];
  labels: Label[];
};

export type Corners = { A: Point; end: Point; overA: Point; overEnd: Point };

/** The held side is always at the bottom. Holding AD turns the picture a quarter, which puts A on the right. */
export const awayFromA = (held: Held): 1 | -1 => (held === 'a' ? 1 : -1);

export function squareCorners(held: Held, width: number, height: number): Corners {
  const x = awayFromA(held) * width;
  return { A: { x: 0, y: 0 }, end: { x, y: 0 }, overA: { x: 0, y: -height }, overEnd: { x, y: -height } };
}

/** The lines and stakes of a corner or a rectangle. */
export function sidesAndStakes(
  mode: SquareMode,
  held: Held,
  { A, end, overA, overEnd }: Corners,
  moving: Letter[] = [],
) {
  const letters = LETTERING[held];
  const lines: Figure['lines'] = [
    { from: end, to: overA, stroke: 'diagonal' },
    { from: A, to: overA, stroke: 'side' },
    { from: A, to: end, stroke: mode === 'side' ? 'side' : 'held' },
  ];
  const stakes: [Letter, Point][] = [
    ['A', A],
    [letters.end, end],
    [letters.overA, overA],
  ];
  if (mode === 'rectangle') {
    lines.push(
      { from: A, to: overEnd, stroke: 'diagonal' },
      { from: end, to: overEnd, stroke: 'side' },
      { from: overA, to: overEnd, stroke: 'side' },
    );
    stakes.push(['C', overEnd]);
  }
  return { lines, stakes: stakes.map(([letter, at]) => ({ letter, at, moves: moving.includes(letter) })) };
}

export function rightAngleMark(held: Held): Figure['lines'] {
  const { end, overA, overEnd } = squareCorners(held, RIGHT_ANGLE_MARK, RIGHT_ANGLE_MARK);
  return [end, overA].map((from) => ({ from, to: overEnd, stroke: 'string' }));
}

const around = (at: Point, radius: number): Bounds => ({ ...at, width: 2 * radius, height: 2 * radius });

/** Places the labels clear of each other and of every line, stake, mark and arrow, then frames the whole. */
export function finishFigure(
  shapes: Omit<Figure, 'view' | 'labels'>,
  wanted: WantedLabel[],
  minWidth: number,
): Figure {
  const obstacles = [
    ...shapes.stakes.map(({ at }) => around(at, STAKE_RADIUS + 2)),
    ...[...shapes.homes, ...shapes.marks.map(({ at }) => at)].map((at) => around(at, 5)),
    ...shapes.arrows.map(({ from, to }) => boundsOf([around(from, 7), around(to, 7)])),
  ];
  const { labels, taken, place } = createLabelPlacer(obstacles, shapes.lines);
  const middle = boundsOf(obstacles).x;
  for (const { spot, ...words } of wanted)
    place({ size: LABEL_SIZE, ...words }, function* ({ width }) {
      const best = typeof spot === 'function' ? spot(width) : spot;
      const play = (MAX_WIDTH - width) / 2 - MARGIN;
      const moved = (dx: number, dy: number) => ({
        x: Math.min(middle + play, Math.max(middle - play, best.x + dx)),
        y: best.y + dy,
      });
      // Up and down come first, since a drawing can grow taller but has little width to spare.
      for (let by = 0; ; by += SEARCH_STEP)
        yield* [moved(0, -by), moved(0, by), moved(-by / 2, 0), moved(by / 2, 0)];
    });
  const ends = shapes.lines.flatMap(({ from, to }) => [around(from, 0), around(to, 0)]);
  const { x, y, width, height } = boundsOf([...taken, ...ends]);
  const view = { x, y, width: Math.max(minWidth, width + 2 * MARGIN), height: height + 2 * MARGIN };
  return { ...shapes, labels, view };
}

/** The letters alone, for beside the inputs, with the line that is being asked for picked out. */
export function sketch(mode: SquareMode, held: Held, asked?: LineName): Figure {
  const corners = squareCorners(held, 200, 80);
  const { A, end, overA, overEnd } = corners;
  const { lines, stakes } = sidesAndStakes(mode, held, corners);
  const named = (text: string, at: Point): WantedLabel => ({ text, tone: 'accent', size: 14, spot: at });
  const names =
    mode === 'rectangle'
      ? [
          named('AC', shifted(between(A, overEnd, 0.41), 0, 16)),
          named('BD', shifted(between(end, overA, 0.41), 0, 16)),
        ]
      : [named('BD', shifted(between(end, overA), awayFromA(held) * 16, -18))];
  const [from, to] = stakes.filter(({ letter }) => asked?.includes(letter)).map(({ at }) => at);
  if (from && to) lines.push({ from, to, stroke: 'asked' });
  const corner = mode === 'rectangle' ? [] : rightAngleMark(held);
  return finishFigure({ lines: [...corner, ...lines], stakes, homes: [], marks: [], arrows: [] }, names, 0);
}
