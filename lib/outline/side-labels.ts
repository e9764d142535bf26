import { crosses, isClear, labelBox, type Label } from '@/lib/drawing/labels';
import type { Bounds, Point } from '@/lib/drawing/scene';

import { directionOf, headingsOf, windingOf, type Segment, type Side } from './outline';

export const BADGE_RADIUS = 9;
const SIZE = 13;
const GAP = 5;
/** How far a label keeps from the other sides, so that it can't pass for theirs. */
const CLEAR = { words: 8, number: 15 };
/** A longer label is turned to read upward, since it would take too much of the sketch's width. */
const WIDEST_LEVEL = 56;
/** Where along its side a label may stand, best first. */
const PLACES = [0.5, 0.35, 0.65, 0.2, 0.8];

export const partWay = ({ from, to }: Segment, share: number): Point => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** The room that level labels need to the left and right of an outline. Turned on its side, a 6 passes for a 9. */
export function sideMargin(sides: readonly Side[], texts: readonly string[]): number {
  const headings = headingsOf(sides);
  const widths = texts.flatMap((text, at) => ((headings[at] ?? 0) % 4 ? labelBox(text, SIZE).width : []));
  return Math.max(0, ...widths.filter((width) => width <= WIDEST_LEVEL).map((width) => width + GAP + 1));
}

type Options = { frame: Bounds; corners: readonly Point[]; numbered?: boolean; selected?: number | null };

/** Each side's words outside it, and its number inside. One that has no clear place beside its side is left out. */
export function labelSides(
  sides: readonly Side[],
  segments: readonly Segment[],
  texts: readonly string[],
  { frame, corners, numbered, selected }: Options,
) {
  const headings = headingsOf(sides);
  const outward = windingOf(sides) === 'left' ? 6 : 2;
  const badge = { width: 2 * BADGE_RADIUS, height: 2 * BADGE_RADIUS };
  const taken: Bounds[] = corners.map((at) => ({ ...at, ...badge }));
  const isInFrame = ({ x, y, width, height }: Bounds) =>
    Math.abs(x - frame.x) <= (frame.width - width) / 2 &&
    Math.abs(y - frame.y) <= (frame.height - height) / 2;

  // Among many short sides, what blocks one place mostly blocks the next, so it is tried first.
  let lastInTheWay: Segment | undefined;

  /** The first place along a side, `gap` from it toward `turn`, that is `clear` of the other sides. */
  function place(side: number, turn: number, { width, height }: typeof badge, gap: number, clear: number) {
    const [segment, way] = [segments[side], directionOf(((headings[side] ?? 0) + turn) % 8)];
    if (!segment) return undefined;
    const away = gap + (Math.abs(way.x) * width + Math.abs(way.y) * height) / 2;
    for (const share of PLACES) {
      const { x, y } = partWay(segment, share);
      const box = { x: x + way.x * away, y: y - way.y * away, width, height };
      const wider = { x: box.x, y: box.y, width: width + 2 * clear, height: height + 2 * clear };
      const isInTheWay = (other?: Segment) => other && other !== segment && crosses(other, wider);
      if (!isInFrame(box) || isInTheWay(lastInTheWay) || !isClear(box, taken, [])) continue;
      lastInTheWay = segments.find(isInTheWay);
      if (lastInTheWay) continue;
      taken.push(box);
      return box;
    }
    return undefined;
  }

  const lengths = texts.flatMap((text, side): Label | [] => {
    const level = place(side, outward, labelBox(text, SIZE), GAP, CLEAR.words);
    const isUpright = (headings[side] ?? 0) % 4 === 2;
    const box = level ?? (isUpright && place(side, outward, labelBox(text, SIZE, true), GAP, CLEAR.words));
    return box
      ? { ...box, text, size: SIZE, tone: side === selected ? 'accent' : 'ink', turned: !level }
      : [];
  });
  const numbers = (numbered ? texts : []).flatMap((_, side) => {
    // In a narrow place it overlaps its own line.
    const box =
      place(side, 8 - outward, badge, GAP, CLEAR.number) ?? place(side, 8 - outward, badge, 0.5 - GAP, 1);
    return box ? { ...box, side } : [];
  });
  return { lengths, numbers };
}
