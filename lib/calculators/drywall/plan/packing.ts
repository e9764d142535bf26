import type { Blank, Supply } from './runs';

/** A rectangle of board, and where it lies in its sheet. */
export type Space = { x: number; y: number; length: number; height: number };

/** A sheet of an earlier plan that is already cut into. `spaces` is what is left of it. */
export type Opened = { number: number; spaces: readonly Space[] };

export type Placed = { blank: Blank; x: number; y: number };

/** One sheet with the pieces that come out of it. `length` is what it adds to the order: 0 when it was opened before. */
export type Packed = { length: number; placed: Placed[]; spare: number; opened: Opened | null };

/** Cuts the first of `blanks` that fits from a space, and so on with the two offcuts. Returns the area used. */
function fill(
  x: number,
  y: number,
  length: number,
  height: number,
  blanks: readonly Blank[],
  placed: Placed[],
): number {
  if (length <= 0 || height <= 0) return 0;
  for (let at = 0; at < blanks.length; at++) {
    const blank = blanks[at];
    if (!blank || blank.length > length || blank.height > height) continue;
    if (placed.length && placed.some((other) => other.blank === blank)) continue;
    placed.push({ blank, x, y });
    const end = length - blank.length;
    const edge = height - blank.height;
    // Board is scored and snapped, so one cut runs right across: the one that leaves the larger offcut.
    const ripFirst = length * edge > end * height;
    return (
      blank.length * blank.height +
      fill(x, y + blank.height, ripFirst ? length : blank.length, edge, blanks, placed) +
      fill(x + blank.length, y, end, ripFirst ? blank.height : height, blanks, placed)
    );
  }
  return 0;
}

/** The length of sheet that wastes the least of itself on the first of `blanks` and what fits beside it. */
function bestSheet(blanks: readonly Blank[], { width, lengths }: Supply): Packed {
  let best: Packed = { length: 1, placed: [], spare: Infinity, opened: null };
  for (const length of lengths) {
    if (length < (blanks[0]?.length ?? 0)) continue;
    const placed: Placed[] = [];
    const spare = length * width - fill(0, 0, length, width, blanks, placed);
    if (spare / length < best.spare / best.length) best = { length, placed, spare, opened: null };
  }
  // Without this, packing would open sheets for ever.
  if (!best.placed.length) throw new Error('A piece of the plan fits no sheet');
  return best;
}

/** Cuts the blanks, first to last, from the opened sheets and then from new ones. Null once that takes over `most`. */
export function pack(
  blanks: readonly Blank[],
  supply: Supply,
  opened: readonly Opened[],
  most = Infinity,
): Packed[] | null {
  const left = [...blanks];
  const sheets: Packed[] = [];
  function take(sheet: Packed) {
    sheets.push(sheet);
    for (const { blank } of sheet.placed) left.splice(left.indexOf(blank), 1);
    most -= sheet.length;
  }
  for (const sheet of opened) {
    const placed: Placed[] = [];
    let spare = 0;
    for (const { x, y, length, height } of sheet.spaces)
      spare += length * height - fill(x, y, length, height, left, placed);
    take({ length: 0, placed, spare, opened: sheet });
  }
  while (left.length && most > 0) take(bestSheet(left, supply));
  return left.length || most < 0 ? null : sheets;
}
