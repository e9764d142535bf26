import type { Scope } from '@/lib/calculation/job-facts';
import { sizeText } from '@/lib/calculation/scope';
import { formatArea } from '@/lib/calculation/wall-area';
import { groupBy, joinWithAnd } from '@/lib/lists';
import { fromFloat } from '@/lib/measure/exact';
import { formatCount, formatLength, formatMeasured } from '@/lib/measure/format';
import { floorAreaOf } from '@/lib/room/areas';

import { beadFor } from './bead';
import { BOARD_TYPES } from './boards';
import { coveredSurfaces, edgesToWrap, type CoveredSurface } from './coverings';
import type { RoomInput } from './fields';
import { highestBoard } from './labor';
import { patchCount } from './patches';
import { measureRoom } from './takeoff';

const FINISHES = {
  0: 'No taping (finish level\u00a00).',
  1: 'Fire tape only (finish level\u00a01).',
  2: 'Tape and coat to finish level\u00a02.',
  3: 'Tape and sand to finish level\u00a03.',
  4: 'Tape and sand to finish level\u00a04.',
  5: 'Tape, skim coat and sand to finish level\u00a05.',
};

const EXTRAS = { closet: 'closet', soffit: 'soffit', tub: 'tub surround', area: 'extra area' };

function placeOf(room: RoomInput, { kind, extra = -1, vault, patch }: CoveredSurface): string {
  const own = room.extras[extra];
  if (patch) return 'patches';
  if (own) return own.name.trim() || EXTRAS[own.kind];
  if (vault !== undefined) return 'vaulted ceiling';
  return kind === 'wall' ? 'walls' : 'ceiling';
}

/** 1/2" regular drywall on the walls and ceiling, for each kind of board. */
function boardWords(room: RoomInput): string[] {
  const nameOf = ({ covering: { type, layers } }: Pick<CoveredSurface, 'covering'>) =>
    `${layers > 1 ? 'two layers of ' : ''}${BOARD_TYPES[type].label}${/board|backer/.test(BOARD_TYPES[type].label) ? '' : ' drywall'}`;
  if (room.mode === 'tally') return [...new Set(measureRoom(room).parts.map(nameOf))];
  const isMainWall = ({ kind, extra, patch, vault }: CoveredSurface) =>
    Number(kind === 'wall' && extra === undefined && vault === undefined && !patch);
  const surfaces = coveredSurfaces(room)
    .filter(({ area, returns }) => area.gt(0) && !returns)
    .sort((a, b) => isMainWall(b) - isMainWall(a));
  const walls = surfaces.filter(isMainWall);
  const isAllWalls = (own: CoveredSurface[]) =>
    walls.every((wall) => own.includes(wall)) && room.walls.every(({ board }) => board !== 'none');
  return [...groupBy(surfaces, nameOf)].map(([board, own]) => {
    const count = own.filter(isMainWall).length;
    const cut = room.cutHeight ? ` up to a ${formatMeasured(room.cutHeight)} flood cut` : '';
    const worded: Partial<Record<string, string>> = {
      walls:
        (isAllWalls(own) && count > (room.mode === 'walls' ? 2 : 0)
          ? 'the walls'
          : formatCount(count, 'wall')) + cut,
      patches: patchCount(own.flatMap(({ patch }) => patch ?? [])),
    };
    const places = [...new Set(own.map((surface) => placeOf(room, surface)))];
    return `${board} on ${joinWithAnd(places.map((place) => worded[place] ?? `the ${place}`))}`;
  });
}

function sizeOf(room: RoomInput): string {
  const top = highestBoard(room);
  const height = formatLength(fromFloat(top), 1);
  const isTaller = room.mode !== 'tally' && room.mode !== 'area' && top > room.height.valueOf();
  if (room.mode === 'room') {
    if (room.use === 'stairwell')
      return `${sizeText([room.length, room.width])} stairwell, up to ${height} high`;
    return sizeText([room.length, room.width], room.height) + (isTaller ? `, vaulted to ${height}` : '');
  }
  const floor = room.mode === 'walls' && floorAreaOf(room);
  const area = floor
    ? `${formatArea(floor.round())} of floor`
    : `${formatArea(measureRoom(room).net.ceil())} to cover`;
  if (room.mode === 'tally' || room.mode === 'area') return area;
  return `${area}, ${isTaller ? `up to ${height}` : formatMeasured(room.height)} high`;
}

export function scopeOf(room: RoomInput): Scope {
  const wraps = room.mode !== 'tally' && edgesToWrap(room).length > 0;
  const bead = wraps
    ? 'Wrap and bead the uncased openings.'
    : beadFor(room).sticks > 0 && 'Bead the outside corners.';
  const isTiled = measureRoom(room).parts.every(({ covering }) => covering.type === 'backer');
  return {
    size: sizeOf(room),
    work: [`Supply and hang ${boardWords(room).join('; ')}.`, bead, !isTiled && FINISHES[room.finish]]
      .filter(Boolean)
      .join(' '),
  };
}
