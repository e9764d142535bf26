import { exact } from '@/lib/measure/exact';

import { planSurfaces } from '..';
import { areaOf, facesOf } from './faces';

/** What the planner is given for a room in plain inches. */
export const surfacesFor = (room) =>
  facesOf(room).map((face, at) => {
    const [left, middle, right] = face.tops.map((top) => top * 16);
    return {
      id: `face:${at}`,
      name: face.name ?? `Face ${at + 1}`,
      kind: face.kind,
      board: { type: face.type, sizes: face.sizes },
      layers: face.layers,
      standUp: Boolean(face.standUp),
      length: face.length * 16,
      left,
      right,
      peak: middle > Math.max(left, right) ? middle : null,
      outline: face.outline?.map(([x, y]) => ({ x: x * 16, y: y * 16 })),
      bay: face.bay * 16,
      reversed: face.fromRight,
      openings: face.holes.map(({ left: x0, right: x1, bottom, top, label = 'Door' }) => ({
        label,
        x0: x0 * 16,
        x1: x1 * 16,
        y0: bottom * 16,
        y1: top * 16,
      })),
      area: exact(Math.round(areaOf(face.corners)), 144),
    };
  });

export const planOf = (room) => planSurfaces(surfacesFor(room));

export const BOARD = { size: '4x8', type: 'regular', layers: 1, bay: 16 };
export const YARD = ['4x8', '4x10', '4x12', '4x14', '4x16'];

export const oneWall = (wall, covering = {}) => ({
  walls: [{ holes: [], ...wall }],
  covering: { ...BOARD, ...covering },
});

export const oneCeiling = (ceiling, covering = {}) => ({
  walls: [],
  ceiling: { rise: 0, ...ceiling, covering: { ...BOARD, ...covering } },
});

/** Four walls and a flat ceiling. */
export const boxRoom = (length, width, height, covering = {}, wall = {}) => ({
  ...oneCeiling({ length, width }, covering),
  walls: [length, width, length, width].map((side) => ({ length: side, height, holes: [], ...wall })),
  covering: { ...BOARD, ...covering },
});
