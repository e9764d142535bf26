import { groupBy, joinWithAnd } from '@/lib/lists';
import { formatAmount, formatCount, formatInches, formatLength } from '@/lib/measure/format';

import { BOARD_TYPES, boardName, SHEETS } from '../boards';
import type { HangingPlan, MarkedJoint, Piece } from './assemble';
import type { Block } from './blocking';
import { MAX_ROOM_SHEETS, MAX_SURFACE_SHEETS } from './limits';
import { sidesOf, type Side } from './shape';
import { largestBoard, toInches, topAt, type Corner, type Rectangle, type Surface } from './surfaces';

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

/** The part of a side that crosses a piece, measured from the piece's lower left corner. */
function across([from, to]: Side, { x0, x1, y0, y1 }: Rectangle): Side | null {
  let [enters, leaves] = [0, 1];
  for (const [start, end, low, high] of [
    [from.x, to.x, x0, x1],
    [from.y, to.y, y0, y1],
  ] as const) {
    if (start === end && (start <= low || start >= high)) return null;
    if (start === end) continue;
    const [a, b] = [(low - start) / (end - start), (high - start) / (end - start)];
    [enters, leaves] = [Math.max(enters, Math.min(a, b)), Math.min(leaves, Math.max(a, b))];
  }
  const at = (share: number) => ({
    x: Math.round(from.x + (to.x - from.x) * share - x0),
    y: Math.round(from.y + (to.y - from.y) * share - y0),
  });
  const [first, last] = [at(enters), at(leaves)];
  return enters < leaves && Math.abs(last.x - first.x) + Math.abs(last.y - first.y) > 2
    ? [first, last]
    : null;
}

function spotOn({ x0, x1, y0, y1 }: Rectangle, { x, y }: Corner): string {
  // A piece is rounded out to whole sixteenths, so a cut to its corner can fall one short of it.
  const end = x <= 1 ? 'left' : x >= x1 - x0 - 1 ? 'right' : null;
  const edge = y <= 1 ? 'bottom' : y >= y1 - y0 - 1 ? 'top' : null;
  if (end)
    return edge
      ? `the ${edge === 'top' ? 'upper' : 'lower'} ${end} corner`
      : `${onTape(y)} up the ${end} end`;
  return edge ? `${onTape(x)} along the ${edge} edge` : `${onTape(x)} along and ${onTape(y)} up`;
}

/** Each line along which a surface's outline cuts into a piece. */
function outlineNotes(piece: Piece): string[] {
  const sides = sidesOf(piece.surface.outline ?? []).flatMap((side) => {
    const part = across(side, piece);
    return part ? [part] : [];
  });
  const isSame = (a: Corner, b: Corner) => a.x === b.x && a.y === b.y;
  return sides
    .filter(([from]) => !sides.some(([, to]) => isSame(from, to)))
    .map(([from, to]) => {
      const line = [from];
      for (let next: Corner | undefined = to; next && line.length <= sides.length;) {
        const end: Corner = next;
        line.push(end);
        next = sides.find(([start]) => isSame(start, end))?.[1];
      }
      return `${line.length > 2 ? 'Notch' : 'Cut'}: from ${line.map((spot) => spotOn(piece, spot)).join(', to ')}`;
    });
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
      const along = `${onTape(Math.max(hole.x0, x0) - x0)} to ${onTape(Math.min(hole.x1, x1) - x0)} from the left`;
      const [low, high] = [Math.max(hole.y0, y0), Math.min(hole.y1, y1)];
      // A raked piece has no top edge left to hook a tape on.
      const upright = rakes.length
        ? `${onTape(low - y0)} to ${onTape(high - y0)} from the bottom`
        : `${onTape(y1 - high)} to ${onTape(y1 - low)} from the top`;
      return `${hole.label}: ${along},\n${upright}`;
    });
  return [...rakeNotes, ...outlineNotes(piece), ...openingNotes];
}

const inFeet = (sixteenths: number) => formatLength(toInches(sixteenths), 16);

export function surfaceSize({ kind, length, left, right, peak, outline }: Surface): string {
  if (outline && kind === 'wall') {
    const heightAt = (end: number) => {
      const ys = outline.filter(({ x }) => x === end).map(({ y }) => y);
      return inFeet(Math.max(...ys) - Math.min(...ys));
    };
    return `${inFeet(length)} × ${heightAt(0)} to ${heightAt(length)}, sloped at the bottom`;
  }
  if (peak !== null && !left) return `${inFeet(length)} wide, ${inFeet(peak)} at the peak`;
  const top = peak !== null ? `, ${inFeet(peak)} at the peak` : left !== right ? ` to ${inFeet(right)}` : '';
  return `${inFeet(length)} × ${inFeet(left)}${outline ? ' overall' : top}`;
}

/** Which way a surface's drawing faces, and where its framing starts. */
export function framingText({ kind, bay, reversed }: Surface): string {
  const { view, framing } = {
    wall: { view: 'from the room', framing: 'Studs' },
    ceiling: { view: 'from below', framing: 'Joists' },
    slope: { view: 'from below, ridge at the top', framing: 'Rafters' },
  }[kind];
  return `Seen ${view}. ${framing} (dashed) are ${onTape(bay)} on center from the ${reversed ? 'right' : 'left'} end.`;
}

/** What a piece is cut from. */
export const sheetText = ({ sheet, board, fromOffcut }: Piece): string =>
  fromOffcut ? `Offcut of sheet ${sheet}` : `Sheet ${sheet} · ${SHEETS[board.size].label}`;

export const placeText = ({ surface: { name, layers }, layer }: Piece): string =>
  layers > 1 ? `${name}, ${layer ? 'face' : 'base'} layer` : name;

export function boardText(surface: Surface): string {
  const { type, sizes } = surface.board;
  const name = sizes.length > 1 ? BOARD_TYPES[type].label : boardName(largestBoard(surface));
  return surface.standUp ? `${name}, stood up` : name;
}

/** The pieces on either side of a joint. */
export const piecesAt = ({ layer, x0, x1, y0, y1 }: MarkedJoint, pieces: readonly Piece[]): Piece[] =>
  pieces.filter(
    (piece) =>
      piece.layer === layer &&
      (x0 === x1
        ? (piece.x0 === x0 || piece.x1 === x0) && piece.y0 < y1 && piece.y1 > y0
        : (piece.y0 === y0 || piece.y1 === y0) && piece.x0 < x1 && piece.x1 > x0),
  );

export function markText(mark: MarkedJoint, pieces: readonly Piece[]): string {
  const joint = `The joint between ${piecesAt(mark, pieces)
    .map(({ letter }) => letter)
    .join(' and ')}`;
  return mark.fault === 'corner'
    ? `${joint} is within 4" of a corner, as no framing in reach is clear of one. Watch it for cracks.`
    : `${joint} lines up with the joint next to it or under it, as no layout was found that staggers both.`;
}

/** One line for each height, as the wall is faced. */
export const blockingText = (blocks: readonly Block[], { outline }: Surface): string[] =>
  [...groupBy(blocks, ({ y }) => y)].map(([y, row]) => {
    const [starts, ends] = [
      row.filter(({ x0 }, at) => row[at - 1]?.x1 !== x0),
      row.filter(({ x1 }, at) => row[at + 1]?.x0 !== x1),
    ];
    const stretches = starts.map(({ x0 }, at) => `${onTape(x0)} to ${onTape(ends[at]?.x1 ?? x0)}`);
    const height = `${onTape(y)} above the ${outline ? 'foot of the slope' : 'floor'}`;
    return `Blocking: ${formatCount(row.length, 'block')} centered ${height}, ${joinWithAnd(stretches)} from the left.`;
  });

export function tooLargeText(tooLarge: HangingPlan['tooLarge']): string[] {
  const names = (limit: string) =>
    tooLarge.flatMap((left) => (left.limit === limit ? left.surface.name : [])).join('; ');
  return [
    names('surface') &&
      `${names('surface')}: not drawn, as a surface of over ${MAX_SURFACE_SHEETS} sheets is too large to plan. The order still counts it.`,
    names('plan') &&
      `${names('plan')}: not drawn, as a plan stops at about ${formatAmount(MAX_ROOM_SHEETS)} sheets in a room. The order still counts them.`,
  ].filter(Boolean);
}
