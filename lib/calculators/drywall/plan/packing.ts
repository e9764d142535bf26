import type { CutPiece } from './assemble';
import type { Blank, Supply } from './runs';

/** A rectangle of board, and where it lies in its sheet. */
export type Space = { x: number; y: number; length: number; height: number };

/** A sheet of an earlier plan that is already cut into. `spaces` is what is left of it. */
export type Opened = { from: CutPiece['from']; spaces: readonly Space[] };

export type Placed = { blank: Blank; x: number; y: number };

/** One sheet with the pieces that come out of it. `length` is what it adds to the order: 0 when it was opened before. */
export type Packed = { length: number; placed: Placed[]; spare: number; opened: Opened | null };

const isAmong = (placed: readonly Placed[], blank: Blank) => placed.some((other) => other.blank === blank);

/**
 * Cuts the first of `blanks` that fits from a space, and so on with the two offcuts. Returns the area used.
 * Those before `from` are cut already, or did not fit the space that this one came from.
 */
function fill(
  x: number,
  y: number,
  length: number,
  height: number,
  blanks: readonly Blank[],
  placed: Placed[],
  from = 0,
): number {
  for (let at = from; at < blanks.length; at++) {
    const blank = blanks[at];
    if (!blank || blank.length > length || blank.height > height) continue;
    if (placed.length && isAmong(placed, blank)) continue;
    placed.push({ blank, x, y });
    const end = length - blank.length;
    const edge = height - blank.height;
    // Board is scored and snapped, so one cut runs right across: the one that leaves the larger offcut.
    const ripFirst = length * edge > end * height;
    return (
      blank.length * blank.height +
      (edge && fill(x, y + blank.height, ripFirst ? length : blank.length, edge, blanks, placed, at + 1)) +
      (end && fill(x + blank.length, y, end, ripFirst ? blank.height : height, blanks, placed, at + 1))
    );
  }
  return 0;
}

/** The length of sheet that wastes the least of itself on the first of `blanks` and what fits beside it. */
function bestSheet(blanks: readonly Blank[], { width, lengths }: Supply): Packed {
  const least = blanks[0]?.length ?? 0;
  let best: Packed | undefined;
  for (let at = 0; at < lengths.length && best?.spare !== 0; at++) {
    const length = lengths[at] ?? 0;
    if (length < least) continue;
    const placed: Placed[] = [];
    const spare = length * width - fill(0, 0, length, width, blanks, placed);
    if (!best || spare / length < best.spare / best.length) best = { length, placed, spare, opened: null };
  }
  // Without this, packing would open sheets for ever.
  if (!best?.placed.length) throw new Error('A piece of the plan fits no sheet');
  return best;
}

function cutInto(opened: Opened, blanks: readonly Blank[]): Packed {
  const placed: Placed[] = [];
  let spare = 0;
  for (const { x, y, length, height } of opened.spaces)
    spare += length * height - fill(x, y, length, height, blanks, placed);
  return { length: 0, placed, spare, opened };
}

/** Cuts the blanks, first to last, from the opened sheets and then from new ones. Null once that must take over `most`. */
export function pack(
  blanks: readonly Blank[],
  supply: Supply,
  opened: readonly Opened[],
  most = Infinity,
): Packed[] | null {
  const left = blanks.slice();
  const sheets: Packed[] = [];
  let area = left.reduce((sum, { length, height }) => sum + length * height, 0);
  while (sheets.length < opened.length || left.length) {
    const old = opened[sheets.length];
    if (!old && area > most * supply.width) return null;
    const sheet = old ? cutInto(old, left) : bestSheet(left, supply);
    sheets.push(sheet);
    most -= sheet.length;
    for (const { blank } of sheet.placed) {
      left.splice(left.indexOf(blank), 1);
      area -= blank.length * blank.height;
    }
  }
  return most < 0 ? null : sheets;
}
