import { widthInEms } from '@/lib/measure/typeset';

import { shifted } from './geometry';
import type { Bounds, Point, Segment, Size } from './scene';

const PADDING = 3;
/** In ems. A wider space keeps 1 1/16" from passing for 11/16". */
export const WORD_SPACING = 0.12;

/** An estimate that errs wide, since nothing can measure SVG text before it is drawn. */
export const textWidth = (text: string, size: number): number =>
  size * (widthInEms(text) + WORD_SPACING * (text.split(' ').length - 1));

const overlap = (one: Bounds, other: Bounds) =>
  Math.abs(one.x - other.x) < (one.width + other.width) / 2 &&
  Math.abs(one.y - other.y) < (one.height + other.height) / 2;

/** Whether any part of a line lies in the box. */
export function crosses({ from, to }: Segment, { x, y, width, height }: Bounds): boolean {
  const dx = to.x - from.x;
  const offX = x - from.x - dx / 2;
  if (Math.abs(offX) >= (width + Math.abs(dx)) / 2) return false;
  const dy = to.y - from.y;
  const offY = y - from.y - dy / 2;
  return (
    Math.abs(offY) < (height + Math.abs(dy)) / 2 &&
    Math.abs(offX * dy - offY * dx) < (width * Math.abs(dy) + height * Math.abs(dx)) / 2
  );
}

export const isClear = (box: Bounds, obstacles: readonly Bounds[], lines: readonly Segment[]): boolean =>
  !obstacles.some((other) => overlap(box, other)) && !lines.some((line) => crosses(line, box));

/** The room that a label takes, with its margin. */
export function labelBox(text: string, size: number, turned = false): Size {
  const [length, depth] = [textWidth(text, size) + 2 * PADDING, size + 2 * PADDING];
  return turned ? { width: depth, height: length } : { width: length, height: depth };
}

export function boundsOf(boxes: Bounds[]): Bounds {
  const span = (centre: 'x' | 'y', extent: 'width' | 'height') => {
    const edges = boxes.flatMap((box) => [box[centre] - box[extent] / 2, box[centre] + box[extent] / 2]);
    const [low, high] = [Math.min(...edges), Math.max(...edges)];
    return [(low + high) / 2, high - low] as const;
  };
  const [[x, width], [y, height]] = [span('x', 'width'), span('y', 'height')];
  return { x, y, width, height };
}

const AROUND = [-1, 0, 1].flatMap((x) => [-1, 0, 1].flatMap((y) => (x || y ? { x, y } : [])));

/** Spots at each reach from a point, starting from the way that faces `toward`. Those on a slant stand farther off, so they come last. */
export const spotsAround =
  (at: Point, reaches: number[], toward: Point) =>
  (box: Size): Point[] => {
    const facing = ({ x, y }: Point) => x * toward.x + y * toward.y;
    const slants = ({ x, y }: Point) => Math.abs(x * y);
    const ways = [...AROUND].sort((one, other) => slants(one) - slants(other) || facing(other) - facing(one));
    return reaches.flatMap((reach) =>
      ways.map(({ x, y }) => shifted(at, x * (reach + box.width / 2), y * (reach + box.height / 2))),
    );
  };
