import { formatAmount, formatInches, formatLength } from '@/lib/measure/format';

import { MAX_PLAN_SHEETS, MAX_SURFACE_SHEETS, type MarkedJoint, type Piece, type Plan } from '.';
import { toInches, topAt, type Rectangle, type Surface } from './surfaces';

/** Always to the sixteenth: rounding each piece to an eighth would walk its joints off the framing. */
export const onTape = (sixteenths: number): string => formatInches(toInches(sixteenths), 16);

export const sizeOf = ({ x0, x1, y0, y1 }: Rectangle): string => `${onTape(x1 - x0)} × ${onTape(y1 - y0)}`;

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
      return `${hole.label}: ${across},\n${upright}`;
    });
  return [...rakeNotes, ...openingNotes];
}

const inFeet = (sixteenths: number) => formatLength(toInches(sixteenths), 16);

/** A surface's size, and which way its drawing faces. */
export function surfaceText({ kind, length, left, right, peak, bay, reversed }: Surface): string {
  const top = peak !== null ? `, ${inFeet(peak)} at the peak` : left !== right ? ` to ${inFeet(right)}` : '';
  const { view, framing } = {
    wall: { view: 'from the room', framing: 'Studs' },
    ceiling: { view: 'from below', framing: 'Joists' },
    slope: { view: 'from below, ridge at the top', framing: 'Rafters' },
  }[kind];
  return `${inFeet(length)} × ${inFeet(left)}${top}, seen ${view}. ${framing} (dashed) are ${onTape(bay)} on center from the ${reversed ? 'right' : 'left'} end.`;
}

export function markText({ layer, x, y0, y1, fault }: MarkedJoint, pieces: readonly Piece[]): string {
  const sides = pieces.filter(
    (piece) => piece.layer === layer && (piece.x1 === x || piece.x0 === x) && piece.y0 < y1 && piece.y1 > y0,
  );
  const joint = `The joint between ${sides.map(({ letter }) => letter).join(' and ')}`;
  return fault === 'corner'
    ? `${joint} is within 4" of an opening's corner, as no stud in reach is clear of one. Watch it for cracks.`
    : `${joint} shares its framing with the joint next to it or under it, as no layout was found that staggers both.`;
}

export function tooLargeText(tooLarge: Plan['tooLarge']): string[] {
  const names = (limit: string) =>
    tooLarge.flatMap((left) => (left.limit === limit ? left.surface.name : [])).join('; ');
  return [
    names('surface') &&
      `${names('surface')}: not drawn, as a surface of over ${MAX_SURFACE_SHEETS} sheets is too large to plan. The order still counts it.`,
    names('plan') &&
      `${names('plan')}: not drawn, as one plan stops at about ${formatAmount(MAX_PLAN_SHEETS)} sheets. The order still counts them.`,
  ].filter(Boolean);
}
