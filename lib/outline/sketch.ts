import { boundsOf, placeLabels, type WantedLabel } from '@/lib/drawing/labels';
import { arrow, viewOfSize, type Paint, type Point, type Scene, type Shape } from '@/lib/drawing/scene';

import { directionOf, headingsOf, segmentsOf, turned, windingOf, type Segment, type Side } from './outline';

const MARGIN = 30;
const LABEL = { size: 13, offset: 15, mostMoved: 9 };
const CORNER_RADIUS = 9;
const NEXT_ARROW = 26;

/** A stretch of a side, such as a door, in inches from where the side starts. */
export type SideMark = { side: number; from: number; to: number };

export type SketchOptions = {
  width: number;
  height: number;
  closed: boolean;
  /** The words beside a side. They are left out where they would not fit. */
  sideLabel: (at: number) => string;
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

const lengthOf = ({ from, to }: Segment) => Math.hypot(to.x - from.x, to.y - from.y);
const partWay = ({ from, to }: Segment, share: number): Point => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** The share of the way along a segment that is nearest to a point. */
function nearestShare(segment: Segment, { x, y }: Point): number {
  const { from, to } = segment;
  const share =
    ((x - from.x) * (to.x - from.x) + (y - from.y) * (to.y - from.y)) / (lengthOf(segment) ** 2 || 1);
  return Math.min(1, Math.max(0, share));
}

/** The outline from above and to scale, with its first side running left to right. */
export function sketchOutline(sides: readonly Side[], options: SketchOptions): OutlineSketch {
  const { width, height, closed, sideLabel, cornerLabel, selected, marks = [], words = '' } = options;
  const walked = segmentsOf(sides);
  const extent = boundsOf(
    [{ x: 0, y: 0 }, ...walked.map(({ to }) => to)].map((at) => ({ ...at, width: 0, height: 0 })),
  );
  const fit = (room: number, inches: number) => (room - 2 * MARGIN) / Math.max(inches, 1);
  const scale = Math.min(fit(width, extent.width), fit(height, extent.height));
  const drawn = ({ x, y }: Point): Point => ({
    x: width / 2 + (x - extent.x) * scale,
    y: height / 2 - (y - extent.y) * scale,
  });
  const segments = walked.map(({ from, to }) => ({ from: drawn(from), to: drawn(to) }));
  const start = drawn({ x: 0, y: 0 });
  const end = segments.at(-1)?.to ?? start;
  const headings = headingsOf(sides);

  const corners = [start, ...segments.slice(0, closed ? -1 : undefined).map(({ to }) => to)];
  const apart = (one: Point, other: Point) => lengthOf({ from: one, to: other }) > 2 * CORNER_RADIUS;
  const lettered = corners.flatMap((at, index) =>
    cornerLabel && corners.slice(0, index).every((earlier) => apart(at, earlier))
      ? { at, text: cornerLabel(index) }
      : [],
  );

  const outward = windingOf(sides) === 'left' ? 6 : 2;
  const wanted = segments.map((segment, at): WantedLabel & { spot: Point } => {
    const heading = headings[at] ?? 0;
    const [middle, way] = [partWay(segment, 0.5), directionOf((heading + outward) % 8)];
    const offset = LABEL.offset * (heading % 2 ? 2 : 1);
    const spot = { x: middle.x + way.x * offset, y: middle.y - way.y * offset };
    return {
      text: sideLabel(at),
      tone: at === selected ? 'accent' : 'soft',
      size: LABEL.size,
      turned: heading % 4 === 2,
      spot,
    };
  });
  const obstacles = [
    { x: width / 2, y: height / 2, width: 0, height: 0 },
    ...segments
      .filter((_, at) => (headings[at] ?? 0) % 2 === 0)
      .map((segment) => boundsOf([segment.from, segment.to].map((at) => ({ ...at, width: 2, height: 2 })))),
    ...lettered.map(({ at }) => ({ ...at, width: 2 * CORNER_RADIUS, height: 2 * CORNER_RADIUS })),
  ];
  const labels = wanted.flatMap((one) => {
    const [label] = placeLabels([one], obstacles, 2 * width);
    // A label pushed far from its side would pass for another's.
    if (!label || lengthOf({ from: label, to: one.spot }) > LABEL.mostMoved) return [];
    obstacles.push(label);
    return label;
  });

  const last = sides.at(-1);
  const next = directionOf(last ? turned(headings.at(-1) ?? 0, last.turn) : 0);
  const line = ({ from, to }: Segment, paint: Paint): Shape => ({
    kind: 'line',
    points: [from, to],
    ...paint,
  });
  const shapes: Shape[] = [
    ...(closed ? [{ kind: 'polygon', points: corners, fill: 'solid' } as const] : []),
    ...(closed || sides.length < 2
      ? []
      : [line({ from: end, to: start }, { stroke: 'guide', dash: [3, 5] })]),
    ...segments.map((segment, at) =>
      line(segment, {
        stroke: at === selected ? 'accent' : 'ink',
        weight: at === selected ? 6 : 3,
        roundEnds: true,
      }),
    ),
    ...marks.flatMap(({ side, from, to }) => {
      const [segment, length] = [segments[side], sides[side]?.length.valueOf()];
      if (!segment || !length) return [];
      const stretch = {
        from: partWay(segment, Math.max(0, from / length)),
        to: partWay(segment, Math.min(1, to / length)),
      };
      return [line(stretch, { stroke: 'faint', weight: 9 }), line(stretch, { stroke: 'hollow', weight: 6 })];
    }),
    ...(selected === sides.length
      ? arrow(end, { x: end.x + next.x * NEXT_ARROW, y: end.y - next.y * NEXT_ARROW }, 'accent')
      : []),
    ...labels.map(({ x, y, text, size, tone, turned: upright }): Shape => ({
      kind: 'label',
      at: { x, y },
      text,
      size,
      tone,
      turned: upright,
    })),
    ...(cornerLabel ? [] : [{ kind: 'circle', at: start, radius: 5, fill: 'accent' } as const]),
    ...lettered.flatMap(({ at, text }): Shape[] => [
      { kind: 'circle', at, radius: CORNER_RADIUS, fill: 'ink' },
      { kind: 'label', at, text, size: 12, tone: 'inverse' },
    ]),
  ];

  function sideNear(point: Point) {
    const [nearest] = segments
      .map((segment, side) => {
        const share = nearestShare(segment, point);
        return {
          side,
          along: (share * lengthOf(segment)) / scale,
          away: lengthOf({ from: point, to: partWay(segment, share) }),
        };
      })
      .sort((a, b) => a.away - b.away);
    return nearest ? { side: nearest.side, along: nearest.along } : null;
  }
  return { scene: { view: viewOfSize(width, height), shapes, words }, sideNear };
}
