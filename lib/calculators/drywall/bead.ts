import { total } from '@/lib/lists';
import { outsideCornersOf } from '@/lib/room/walk';
import { wallsOf } from '@/lib/room/walls';

import { FLOOR_GAP } from './boards';
import { edgesToWrap } from './coverings';
import type { RoomInput } from './fields';

/** The sticks that these lengths are cut from, longest first. Only a length that is longer than a stick is spliced. */
function sticksToCut(lengths: readonly number[], stick: number): number {
  const offcuts: number[] = [];
  const pieces = lengths.map((length) => length % stick).filter(Boolean);
  for (const piece of pieces.sort((a, b) => b - a)) {
    const at = offcuts.findIndex((left) => left >= piece);
    if (at < 0) offcuts.push(stick - piece);
    else offcuts[at] = (offcuts[at] ?? 0) - piece;
  }
  return offcuts.length + total(lengths, (length) => Math.floor(length / stick));
}

/** Each outside corner and soffit takes sticks of its own. Wrapped openings and a flood cut's corners share them. */
export function beadFor(room: RoomInput): { feet: 8 | 10; sticks: number } {
  const ends = wallsOf(room).flatMap(({ left, right }) => [left.valueOf(), right.valueOf()]);
  const height = (ends.length ? Math.max(...ends) : room.height.valueOf()) - FLOOR_GAP;
  const cut = room.cutHeight?.lt(height) ? room.cutHeight.valueOf() : null;
  const feet = (cut ?? height) <= 96 ? 8 : 10;
  const corners = Array<number>(outsideCornersOf(room)).fill(cut ?? height);
  const soffits = room.extras.flatMap(({ kind, board, length }) =>
    kind === 'soffit' && board !== 'none' ? length.valueOf() : [],
  );
  const wraps = edgesToWrap(room).flatMap(({ length, corners: count }) =>
    Array<number>(count).fill(length.valueOf()),
  );
  const [own, shared] = cut ? [soffits, [...corners, ...wraps]] : [[...soffits, ...corners], wraps];
  return {
    feet,
    sticks:
      total(own, (length) => Math.max(1, Math.ceil(length / (feet * 12)))) + sticksToCut(shared, feet * 12),
  };
}
