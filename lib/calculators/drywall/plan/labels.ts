import { textWidth } from '@/lib/drawing/labels';
import { groupBy } from '@/lib/lists';
import { onceEach } from '@/lib/once-each';

import type { Piece } from './assemble';
import { ascending, heightOn, outlineOf, slicesOf } from './shape';
import { INCH, type Rectangle, type Surface } from './surfaces';
import { onTape, sizeOf } from './wording';

/** In points: the labels' type size and their line height. */
export const LABEL = { size: 12, line: 14 } as const;

/** Centred on a point of the surface. A turned label reads upward. */
export type PieceLabel = { x: number; y: number; lines: string[]; turned: boolean };

export const labelWidth = (lines: readonly string[]): number =>
  Math.max(...lines.map((line) => textWidth(line, LABEL.size)));

const areaOf = ({ x0, x1, y0, y1 }: Rectangle) => (x1 - x0) * (y1 - y0);

/** The first wording that fits some box, level if it can be and else turned. `scale` is points to a sixteenth. */
export function fitLabel(
  boxes: readonly Rectangle[],
  wordings: string[][],
  scale: number,
): PieceLabel | null {
  for (const turned of [false, true]) {
    for (const lines of wordings) {
      const [wide, high] = [labelWidth(lines) + 4, lines.length * LABEL.line];
      const box = boxes.find(
        ({ x0, x1, y0, y1 }) =>
          (x1 - x0) * scale >= (turned ? high : wide) && (y1 - y0) * scale >= (turned ? wide : high),
      );
      if (box) return { x: (box.x0 + box.x1) / 2, y: (box.y0 + box.y1) / 2, lines, turned };
    }
  }
  return null;
}

const slicesIn = onceEach((surface: Surface) => slicesOf(outlineOf(surface)));

/** Rectangles of a piece that lie inside its surface's outline. */
function boxesInside({ surface, x0, x1, y0, y1 }: Piece): Rectangle[] {
  if (!surface.outline && surface.peak === null && surface.left === surface.right)
    return [{ x0, x1, y0, y1 }];
  const slices = slicesIn(surface).filter((slice) => slice.x1 > x0 && slice.x0 < x1);
  const eighths = Array.from({ length: 9 }, (_, at) => x0 + ((x1 - x0) * at) / 8);
  const cuts = ascending([...eighths, ...slices.map((slice) => slice.x0).filter((x) => x > x0 && x < x1)]);
  const found: Rectangle[] = [];
  let growing: Rectangle[] = [];
  for (const [at, to] of cuts.slice(1).entries()) {
    const from = cuts[at] ?? to;
    growing = slices
      .filter((slice) => slice.x0 <= from && slice.x1 >= to)
      .flatMap(({ low, high }) =>
        [...growing, { x0: from, y0, y1 }].map((box) => ({
          x0: box.x0,
          x1: to,
          y0: Math.max(box.y0, heightOn(low, from), heightOn(low, to)),
          y1: Math.min(box.y1, heightOn(high, from), heightOn(high, to)),
        })),
      )
      .filter((box) => box.y1 > box.y0);
    found.push(...growing);
  }
  return found;
}

/** Rectangles of a piece that are left after its rakes and openings are cut, largest first. */
const clearBoxes = onceEach((piece: Piece): readonly Rectangle[] => {
  const largest = (boxes: Rectangle[]) =>
    boxes
      .filter((box) => box.x1 > box.x0 && box.y1 > box.y0)
      .sort((a, b) => areaOf(b) - areaOf(a))
      .slice(0, 8);
  return piece.surface.openings.reduce(
    (boxes, hole) =>
      largest(
        boxes.flatMap((box) =>
          hole.x0 >= box.x1 || hole.x1 <= box.x0 || hole.y0 >= box.y1 || hole.y1 <= box.y0
            ? box
            : [
                { ...box, x1: hole.x0 },
                { ...box, x0: hole.x1 },
                { ...box, y1: hole.y0 },
                { ...box, y0: hole.y1 },
              ],
        ),
      ),
    largest(boxesInside(piece)),
  );
});

/** As much of a piece's letter and size as fits on it. A strip too thin for that is labelled just outside. */
export function labelPiece(piece: Piece, scale: number): PieceLabel & { outside: boolean } {
  const { letter, x0, x1, y0, y1 } = piece;
  const [length, height] = [onTape(x1 - x0), onTape(y1 - y0)];
  const [inFull, inShort] = [`${letter} ${sizeOf(piece)}`, `${letter} ${length}`];
  const boxes = clearBoxes(piece);
  const inside =
    fitLabel(boxes, [[letter, sizeOf(piece)], [letter, length, `× ${height}`], [inFull]], scale) ??
    fitLabel(boxes, [[letter, length], [inShort]], scale) ??
    fitLabel(boxes, [[letter]], scale);
  if (inside) return { ...inside, outside: false };

  const margin = (LABEL.line / 2 + 2) / scale;
  const y = y0 <= 2 * INCH ? -margin : y1 + margin;
  const beside = fitLabel([{ x0, x1, y0: y - margin, y1: y + margin }], [[inFull], [inShort]], scale);
  return { ...(beside ?? { x: (x0 + x1) / 2, y, lines: [letter], turned: false }), outside: true };
}

// A phone can't hold a much larger picture in memory.
const PART = { length: 48 * 12 * INCH, height: 40 * 12 * INCH };

/** A large surface's pieces, split into parts that are drawn one at a time. */
export const partsOf = (pieces: readonly Piece[]): Piece[][] => [
  ...groupBy(
    pieces,
    ({ x0, y0 }) => `${Math.floor(x0 / PART.length)} ${Math.floor(y0 / PART.height)}`,
  ).values(),
];
