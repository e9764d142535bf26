import type { Bounds, Point, Segment, Shape, Tone } from './scene';

/** `turned` text reads upward, and its box is turned with it. */
export type Label = Bounds & { text: string; size: number; tone: Tone; turned: boolean };

export type WantedLabel = {
  text: string;
  tone: Tone;
  size?: number;
  turned?: boolean;
  /** The best place for its centre, which may depend on its width. */
  spot: Point | ((width: number) => Point);
};

export const LABEL_SIZE = 15;
const PADDING = 3;
const SEARCH_STEP = 4;
// Up and down come first, since a drawing can grow taller but has little width to spare.
// prettier-ignore
const SEARCH_WAYS = [[0, -1], [0, 1], [-0.5, 0], [0.5, 0]] as const;

const NARROW = " '.l/°";
const WIDE = '←↑→↓';

/** From Space Grotesk Bold's advances, erring wide. Nothing can measure SVG text before it is drawn. */
function textWidth(text: string, size: number): number {
  const ems = (mark: string) => (NARROW.includes(mark) ? 0.36 : WIDE.includes(mark) ? 0.8 : 0.65);
  return size * [...text].reduce((total, mark) => total + ems(mark), 0);
}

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
export function labelBox(text: string, size: number, turned = false): { width: number; height: number } {
  const [length, depth] = [textWidth(text, size) + 2 * PADDING, size + 2 * PADDING];
  return turned ? { width: depth, height: length } : { width: length, height: depth };
}

export const labelShape = ({ x, y, text, size, tone, turned }: Label): Shape => ({
  kind: 'label',
  at: { x, y },
  text,
  size,
  tone,
  turned,
});

export function boundsOf(boxes: Bounds[]): Bounds {
  const span = (centre: 'x' | 'y', extent: 'width' | 'height') => {
    const edges = boxes.flatMap((box) => [box[centre] - box[extent] / 2, box[centre] + box[extent] / 2]);
    const [low, high] = [Math.min(...edges), Math.max(...edges)];
    return [(low + high) / 2, high - low] as const;
  };
  const [[x, width], [y, height]] = [span('x', 'width'), span('y', 'height')];
  return { x, y, width, height };
}

/** Gives each label in turn its best spot, or else the nearest free place, all within `maxWidth`. */
export function placeLabels(
  wanted: WantedLabel[],
  obstacles: Bounds[],
  maxWidth: number,
  lines: readonly Segment[] = [],
): Label[] {
  const taken = [...obstacles];
  const middle = boundsOf(obstacles).x;
  return wanted.map(({ text, tone, size = LABEL_SIZE, turned = false, spot }) => {
    const { width, height } = labelBox(text, size, turned);
    const best = typeof spot === 'function' ? spot(width) : spot;
    const play = (maxWidth - width) / 2;
    for (let reach = 0; ; reach += SEARCH_STEP) {
      const free = SEARCH_WAYS.map(([dx, dy]) => ({
        x: Math.min(middle + play, Math.max(middle - play, best.x + dx * reach)),
        y: best.y + dy * reach,
        width,
        height,
      })).find((box) => isClear(box, taken, lines));
      if (!free) continue;
      taken.push(free);
      return { ...free, text, size, tone, turned };
    }
  });
}
