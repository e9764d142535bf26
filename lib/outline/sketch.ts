import { between, distance, nearestOn, offLine } from '@/lib/drawing/geometry';
import { boundsOf } from '@/lib/drawing/labels';
import {
  arrow,
  line,
  viewOfSize,
  wordsLast,
  type Point,
  type Scene,
  type Shape,
  type Tone,
} from '@/lib/drawing/scene';

import { directionOf, headingsOf, segmentsOf, turned, type Side } from './outline';
import { BADGE_RADIUS, labelSides, sideMargin } from './side-labels';

const ROOMY = { margin: 30, nextArrow: 26 };
const BARE = { margin: 10, nextArrow: 16 };
/** A lower sketch than this has no room for words, and gives all of its height to the shape. */
export const LEAST_LABELLED = 120;

/** A stretch of a side, such as a door, in inches from where the side starts. */
export type SideMark = { side: number; from: number; to: number };

export type SketchOptions = {
  width: number;
  height: number;
  closed: boolean;
  /** The words beside a side. They are left out where they would not fit. */
  sideLabel: (at: number) => string;
  /** Puts each side's number beside it, inside the outline. */
  numbered?: boolean;
  /** Letters the corners. Without it, a dot marks the start. */
  cornerLabel?: (at: number) => string;
  /** One past the last side draws an arrow where the next side will go. */
  selected?: number | null;
  marks?: readonly SideMark[];
  words?: string;
};

export type OutlineSketch = {
  scene: Scene;
  /** The side nearest to a point of the scene, and how far along it that is, in inches. */
  sideNear: (point: Point) => { side: number; along: number } | null;
};

const badge = (at: Point, text: string, fill: Tone): Shape[] => [
  { kind: 'circle', at, radius: BADGE_RADIUS, fill },
  { kind: 'label', at, text, size: 12, tone: 'inverse' },
];

/** The outline from above and to scale, with its first side running left to right. */
export function sketchOutline(sides: readonly Side[], options: SketchOptions): OutlineSketch {
  const { width, height, closed, sideLabel, numbered, selected, marks = [], words = '' } = options;
  const labelled = height >= LEAST_LABELLED;
  const cornerLabel = labelled ? options.cornerLabel : undefined;
  const { margin, nextArrow } = labelled ? ROOMY : BARE;
  const texts = labelled ? sides.map((_, at) => sideLabel(at)) : [];
  const walked = segmentsOf(sides);
  const extent = boundsOf(
    [{ x: 0, y: 0 }, ...walked.map(({ to }) => to)].map((at) => ({ ...at, width: 0, height: 0 })),
  );
  const fit = (room: number, inches: number) => room / Math.max(inches, 1);
  const scale = Math.min(
    fit(width - 2 * Math.max(margin, sideMargin(sides, texts)), extent.width),
    fit(height - 2 * margin, extent.height),
  );
  const drawn = ({ x, y }: Point): Point => ({
    x: width / 2 + (x - extent.x) * scale,
    y: height / 2 - (y - extent.y) * scale,
  });
  const segments = walked.map(({ from, to }) => ({ from: drawn(from), to: drawn(to) }));
  const start = drawn({ x: 0, y: 0 });
  const end = segments.at(-1)?.to ?? start;
  const headings = headingsOf(sides);

  const corners = [start, ...segments.slice(0, closed ? -1 : undefined).map(({ to }) => to)];
  const lettered: { at: Point; text: string }[] = [];
  const inTheWay = (spot: Point) => lettered.find(({ at }) => distance(at, spot) <= 2 * BADGE_RADIUS)?.at;
  for (const [index, corner] of corners.entries()) {
    if (!cornerLabel) break;
    // Past a short jog, the letter moves over to stand beside the one before.
    const near = inTheWay(corner);
    const at = near && distance(near, corner) > 0 ? offLine(near, corner, 2 * BADGE_RADIUS + 0.5, 0) : corner;
    if (!inTheWay(at) && (!near || corners.every((other) => distance(other, at) >= distance(corner, at))))
      lettered.push({ at, text: cornerLabel(index) });
  }

  const { lengths, numbers } = labelSides(sides, segments, texts, {
    frame: { width, height },
    corners: lettered.map(({ at }) => at),
    numbered,
    selected,
  });

  const last = sides.at(-1);
  const next = directionOf(last ? turned(headings.at(-1) ?? 0, last.turn) : 0);
  const shapes: Shape[] = [
    ...(closed ? [{ kind: 'polygon', points: corners, fill: 'solid' } as const] : []),
    ...(closed || sides.length < 2
      ? []
      : [line({ from: end, to: start }, { stroke: 'guide', dash: [3, 5] })]),
    ...segments.map((segment, at) =>
      line(segment, {
        stroke: at === selected ? 'accent' : 'ink',
        weight: at === selected ? 6 : labelled ? 3 : 2,
        roundEnds: true,
      }),
    ),
    ...marks.flatMap(({ side, from, to }) => {
      const [segment, length] = [segments[side], sides[side]?.length.valueOf()];
      if (!segment || !length) return [];
      const stretch = {
        from: between(segment.from, segment.to, Math.max(0, from / length)),
        to: between(segment.from, segment.to, Math.min(1, to / length)),
      };
      const weight = labelled ? 9 : 6;
      return [
        line(stretch, { stroke: 'faint', weight }),
        line(stretch, { stroke: 'hollow', weight: weight - 3 }),
      ];
    }),
    ...(selected === sides.length
      ? arrow(end, { x: end.x + next.x * nextArrow, y: end.y - next.y * nextArrow }, 'accent')
      : []),
    ...lengths,
    ...wordsLast(
      numbers.flatMap(({ at, side }) => badge(at, String(side + 1), side === selected ? 'accent' : 'soft')),
    ),
    ...(cornerLabel
      ? []
      : [{ kind: 'circle', at: start, radius: labelled ? 5 : 3.5, fill: 'accent' } as const]),
    ...wordsLast(lettered.flatMap(({ at, text }) => badge(at, text, 'ink'))),
  ];

  function sideNear(point: Point) {
    const [nearest] = segments
      .map((segment, side) => {
        const on = nearestOn(segment, point);
        return { side, along: distance(segment.from, on) / scale, away: distance(point, on) };
      })
      .sort((a, b) => a.away - b.away);
    return nearest ? { side: nearest.side, along: nearest.along } : null;
  }
  return { scene: { view: viewOfSize(width, height), shapes, words }, sideNear };
}
