import { between, shifted } from '@/lib/drawing/geometry';
import { createLabelPlacer } from '@/lib/drawing/label-placer';
import { crosses, labelBox } from '@/lib/drawing/labels';
import type { Bounds, Point, Segment, Size } from '@/lib/drawing/scene';

import { directionOf, headingsOf, windingOf, type Side } from './outline';

export const BADGE_RADIUS = 9;
const SIZE = 13;
const GAP = 5;
/** How far a label keeps from the other sides, so that it can't pass for theirs. */
const CLEAR = { words: 8, number: 15 };
/** A longer label is turned to read upward, since it would take too much of the sketch's width. */
const WIDEST_LEVEL = 56;
/** Where along its side a label may stand, best first. */
const PLACES = [0.5, 0.35, 0.65, 0.2, 0.8];

/** The room that level labels need to the left and right of an outline. Turned on its side, a 6 passes for a 9. */
export function sideMargin(sides: readonly Side[], texts: readonly string[]): number {
  const headings = headingsOf(sides);
  const widths = texts.flatMap((text, at) => ((headings[at] ?? 0) % 180 ? labelBox(text, SIZE).width : []));
  return Math.max(0, ...widths.filter((width) => width <= WIDEST_LEVEL).map((width) => width + GAP + 1));
}

type Options = { frame: Size; corners: readonly Point[]; numbered?: boolean; selected?: number | null };

/** Each side's words outside it, and its number inside. One that has no clear place beside its side is left out. */
export function labelSides(
  sides: readonly Side[],
  segments: readonly Segment[],
  texts: readonly string[],
  { frame, corners, numbered, selected }: Options,
) {
  const headings = headingsOf(sides);
  const outward = windingOf(sides) === 'left' ? -90 : 90;
  const badge = { width: 2 * BADGE_RADIUS, height: 2 * BADGE_RADIUS };
  const { labels, place, claim } = createLabelPlacer(
    corners.map((at) => ({ ...at, ...badge })),
    [],
    frame,
  );

  /** Spots along a side, `gap` from it toward `turn`. */
  const beside =
    ({ from, to }: Segment, side: number, turn: number, gap: number) =>
    ({ width, height }: Size) => {
      const way = directionOf((headings[side] ?? 0) + turn);
      const away = gap + (Math.abs(way.x) * width + Math.abs(way.y) * height) / 2;
      return PLACES.map((share) => shifted(between(from, to, share), way.x * away, -way.y * away));
    };
  const clearOfOthers = (own: Segment, by: number) => (box: Bounds) => {
    const wider = { ...box, width: box.width + 2 * by, height: box.height + 2 * by };
    return segments.every((other) => other === own || !crosses(other, wider));
  };

  segments.forEach((segment, side) => {
    const [text, tone] = [texts[side], side === selected ? 'accent' : 'ink'] as const;
    const [spots, suits] = [beside(segment, side, outward, GAP), clearOfOthers(segment, CLEAR.words)];
    if (text && !place({ text, tone, size: SIZE }, spots, suits) && (headings[side] ?? 0) % 180 === 90)
      place({ text, tone, size: SIZE, turned: true }, spots, suits);
  });
  const numbers = (numbered && texts.length ? segments : []).flatMap((segment, side) => {
    const inside = (gap: number, clear: number) =>
      claim(beside(segment, side, -outward, gap)(badge), badge, clearOfOthers(segment, clear));
    // In a narrow place it overlaps its own line.
    const at = inside(GAP, CLEAR.number) ?? inside(0.5 - GAP, 1);
    return at ? { at, side } : [];
  });
  return { lengths: labels, numbers };
}
