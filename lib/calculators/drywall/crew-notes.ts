import { groupBy, joinWithAnd, total } from '@/lib/lists';
import { fromFloat } from '@/lib/measure/exact';
import { formatCount, formatLength, formatMeasured } from '@/lib/measure/format';

import { beadFor } from './bead';
import { BOARD_TYPES, isFiveEighths, isOverlay } from './boards';
import { codeNotes } from './code-notes';
import { coveredSurfaces, edgesToWrap, type CoveredSurface, type Covering } from './coverings';
import type { RoomInput } from './fields';
import { HIGH_WORK, highestBoard } from './labor';
import type { HangingPlan } from './plan';
import { canPlan, surfacesIn } from './planning';
import { measureRoom } from './takeoff';

// What a hanger must know of a room, beyond its count of sheets.

const coveringText = ({ type, layers, spacing }: Covering) =>
  `${layers > 1 ? `${layers}-layer ` : ''}${BOARD_TYPES[type].label} on\u00a0${spacing}"`;

const surfacesWithBoard = (room: RoomInput): CoveredSurface[] =>
  room.mode === 'tally'
    ? []
    : coveredSurfaces(room).filter(({ area, patch, returns }) => area.gt(0) && !patch && !returns);

/** The usual board first, and then any other with the surfaces that take it. */
function boardOn(surfaces: readonly CoveredSurface[]): string[] {
  const groups = [...groupBy(surfaces, ({ covering }) => coveringText(covering))].sort(
    ([, a], [, b]) => b.length - a.length,
  );
  return groups.map(([board, own], at) =>
    at ? `${joinWithAnd(own.map(({ name }) => name))}: ${board}` : board,
  );
}

const isTub = (room: RoomInput, { extra = -1 }: CoveredSurface) => room.extras[extra]?.kind === 'tub';

export function wallsText(room: RoomInput): string[] {
  const walls = surfacesWithBoard(room).filter(({ kind }) => kind === 'wall');
  const tubs = walls.filter((surface) => isTub(room, surface));
  return [
    ...boardOn(walls.filter((surface) => !tubs.includes(surface))),
    ...new Set(tubs.map(({ covering }) => `Tub: ${BOARD_TYPES[covering.type].label}`)),
  ];
}

export function lidText(room: RoomInput): string[] {
  const lids = surfacesWithBoard(room).filter(({ kind }) => kind !== 'wall');
  return [...boardOn(lids), ...(lids.some(({ kind }) => kind === 'slope') ? ['Vaulted'] : [])];
}

export const standsSheetsUp = (room: RoomInput): boolean =>
  canPlan(room) && surfacesIn(room).some(({ standUp }) => standUp);

/** `plan` is needed only where sheets are stood up, for their blocking. */
export function crewNotes(room: RoomInput, plan?: HangingPlan): string[] {
  const blocks = total(plan?.surfacePlans ?? [], ({ blocking }) => blocking.length);
  const patches = room.patches.map(
    ({ count, width, height }) => `${count} at ${formatMeasured(width)} × ${formatMeasured(height)}`,
  );
  const top = highestBoard(room);
  const bead = beadFor(room);
  const wraps = room.mode !== 'tally' && edgesToWrap(room).length > 0;
  const bare = room.walls.flatMap(({ board, name }, at) =>
    board === 'none' ? name.trim() || `Wall ${at + 1}` : [],
  );
  return [
    ...codeNotes(room, measureRoom(room)).notes,
    bare.length > 0 && `No board on ${joinWithAnd(bare)}.`,
    room.cutHeight && `Board only up to the ${formatMeasured(room.cutHeight)} flood cut.`,
    patches.length > 0 && `Patches: ${patches.join(', ')}.`,
    standsSheetsUp(room) &&
      `Stand the wall sheets up${blocks ? `, on ${formatCount(blocks, 'block')} at the splices` : ''}.`,
    top >= HIGH_WORK && `High work: the board goes up to ${formatLength(fromFloat(top), 1)}.`,
    wraps && 'Wrap the uncased openings.',
    bead.sticks > 0 && `Bead: ${formatCount(bead.sticks, 'stick')} of ${bead.feet}'.`,
  ].filter((note) => typeof note === 'string');
}

/** For all of these rooms at once. The lengths are those that the order has. */
export function screwNote(rooms: readonly RoomInput[]): string {
  const coverings = rooms.flatMap((room) => measureRoom(room).parts.map(({ covering }) => covering));
  const gypsum = coverings.filter(({ type }) => type !== 'backer');
  const lengths = [
    gypsum.some((covering) => !isFiveEighths(covering.type) && !isOverlay(covering)) &&
      '1 1/4" for board up to 1/2"',
    gypsum.some(({ type }) => isFiveEighths(type)) && '1 5/8" for 5/8" board',
    gypsum.some(isOverlay) && '1 5/8" for 1/4" board over an old surface',
    gypsum.some(({ layers }) => layers > 1) && 'the next length up for a second layer',
    gypsum.length < coverings.length && 'backer screws every 8" for backer',
  ].filter(Boolean);
  const spacing =
    'Unless a room says otherwise, every 12" on lids and on 24" studs, and every 16" on 16" studs.';
  return lengths.length ? `Screws: ${lengths.join('; ')}. ${gypsum.length ? spacing : ''}`.trim() : '';
}
