import { formatInches } from '@/lib/measure/format';

import type { Piece } from '.';
import { OPENING_KINDS } from '../fields';
import { toInches, topAt, type Box } from './surfaces';

/** Always to the sixteenth: rounding each piece to an eighth would walk its joints off the framing. */
export const onTape = (sixteenths: number): string => formatInches(toInches(sixteenths), 16);

export const sizeOf = ({ x0, x1, y0, y1 }: Box): string => `${onTape(x1 - x0)} × ${onTape(y1 - y0)}`;

/** Where the top of the wall leaves a piece's end, and where it crosses the piece's top edge. */
export type RakeCut = { end: 'left' | 'right'; up: number; along: number };

export function rakeCuts({ surface, x0, x1, y0, y1 }: Piece): RakeCut[] {
  const { length, left, right, peak } = surface;
  const span = peak === null ? length : length / 2;
  const cuts: RakeCut[] = [];
  for (const end of ['left', 'right'] as const) {
    const [x, low, high] = end === 'left' ? [x0, left, peak ?? right] : [x1, right, peak ?? left];
    const fromEnd = end === 'left' ? x : length - x;
    if (high <= low || fromEnd >= span || y1 - topAt(surface, x) < 1) continue;
    const crossing = (span * (y1 - low)) / (high - low);
    const along = (end === 'left' ? crossing : length - crossing) - x0;
    cuts.push({
      end,
      up: Math.max(0, Math.round(topAt(surface, x) - y0)),
      along: Math.min(Math.max(Math.round(along), 0), x1 - x0),
    });
  }
  return cuts;
}

/** What to mark on a piece once it is cut to size, as seen from the room. */
export function cutNotes(piece: Piece): string[] {
  const { surface, x0, x1, y0, y1 } = piece;
  const rakes = rakeCuts(piece);
  const rakeNotes = rakes.map(({ end, up, along }) => {
    const from = up ? `${onTape(up)} up the ${end} end` : `the lower ${end} corner`;
    const corner = along === 0 ? 'left' : along === x1 - x0 ? 'right' : null;
    const to = corner ? `the upper ${corner} corner` : `the top edge, ${onTape(along)} from the left`;
    return `Rake: from ${from} to ${to}`;
  });
  const openingNotes = surface.openings
    .filter((hole) => hole.x0 < x1 && hole.x1 > x0 && hole.y0 < y1 && hole.y1 > y0)
    .map((hole) => {
      const across = `${onTape(Math.max(hole.x0, x0) - x0)} to ${onTape(Math.min(hole.x1, x1) - x0)} from the left`;
      const [low, high] = [Math.max(hole.y0, y0), Math.min(hole.y1, y1)];
      // A raked piece has no top edge left to hook a tape on.
      const upright = rakes.length
        ? `${onTape(low - y0)} to ${onTape(high - y0)} from the bottom`
        : `${onTape(y1 - high)} to ${onTape(y1 - low)} from the top`;
      return `${OPENING_KINDS[hole.kind].label}: ${across}, ${upright}`;
    });
  return [...rakeNotes, ...openingNotes];
}
