import type { Drawing, Point, Scene, Shape } from '@/lib/drawing/scene';
import { formatMeasured } from '@/lib/measure/format';
import { windingOf, type Side } from '@/lib/outline/outline';
import { sketchOutline, type SideMark, type SketchOptions } from '@/lib/outline/sketch';

import { ceilingsOf, type Vault } from './ceilings';
import type { Room } from './room';
import { roomSurfaces } from './surfaces';
import { hasTurns, walkFault, walkOf, type Walk } from './walk';

const SIZE = { width: 300, height: 210 };
const LOCATOR = { width: 96, height: 76, words: '' };

/** Walking with the room on your left, you start each wall at the end that is on the right as you face it. */
export const alongWalk = (sides: readonly Side[], side: number, fromLeft: number): number =>
  windingOf(sides) === 'left' ? (sides[side]?.length.valueOf() ?? 0) - fromLeft : fromLeft;

/** `wall` counts from 0, and the rest is in inches. */
export function openingMark(sides: readonly Side[], wall: number, position: number, width: number): SideMark {
  const ends = [alongWalk(sides, wall, position), alongWalk(sides, wall, position + width)];
  return { side: wall, from: Math.min(...ends), to: Math.max(...ends) };
}

/** The room from above, with each vault tinted and its ridge dashed. */
export function floorScene(
  { sides, closed }: Walk,
  vaults: readonly Pick<Vault, 'corners'>[],
  options: Partial<SketchOptions> = {},
): Scene {
  const lengths = sides.map(({ length }) => formatMeasured(length));
  const words = `The floor from above: ${lengths.join(', ')}`;
  const { scene } = sketchOutline(sides, {
    ...SIZE,
    closed,
    words,
    numbered: true,
    sideLabel: (at) => lengths[at] ?? '',
    ...options,
  });
  const [floor, ...rest] = scene.shapes;
  const [start, next] = floor?.kind === 'polygon' ? floor.points : [];
  if (!floor || !start || !next || !sides[0]) return scene;

  const scale = (next.x - start.x) / sides[0].length.valueOf();
  const drawn = ({ x, y }: Point) => ({ x: start.x + x * scale, y: start.y - y * scale });
  const between = (a: Point, b: Point) => drawn({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
  const overhead = vaults.flatMap(({ corners }): Shape[] => {
    if (!corners) return [];
    const [a, b, c, d] = corners;
    return [
      { kind: 'polygon', points: corners.map(drawn), fill: 'accentTint' },
      { kind: 'line', points: [between(a, b), between(c, d)], stroke: 'accent', weight: 2, dash: [7, 5] },
    ];
  });
  return { ...scene, shapes: [floor, ...overhead, ...rest] };
}

/** Null for walls that are a plain list, since their order says nothing of the room's shape. */
function floorOf(room: Room): { walk: Walk; marks: SideMark[] } | null {
  const walk = walkOf(room);
  const { sides, closed } = walk;
  if (walkFault(room) || !(closed || hasTurns(sides))) return null;
  const marks = room.openings.flatMap(({ wall, position, width }) =>
    position ? openingMark(sides, wall - 1, position.valueOf(), width.valueOf()) : [],
  );
  return { walk, marks };
}

export function floorDrawings(room: Room): Drawing[] {
  const floor = floorOf(room);
  if (!floor) return [];
  const { vaults } = ceilingsOf(room);
  const notes = vaults.map(({ rise }) => `The vault rises ${formatMeasured(rise)} to its ridge.`);
  return [{ title: 'Floor', scene: floorScene(floor.walk, vaults, { marks: floor.marks }), notes }];
}

/** A small floor with one surface's wall or vault picked out. Null when the floor would not show where it is. */
export function locatorScene(room: Room, surfaceId: string): Scene | null {
  const floor = floorOf(room);
  const { wall, vault } = roomSurfaces(room).find(({ id }) => id === surfaceId) ?? {};
  const vaults = ceilingsOf(room).vaults.filter(({ corners }, at) => corners && at === vault);
  if (!floor || !(vaults.length || (wall !== undefined && wall < floor.walk.sides.length))) return null;
  return floorScene(floor.walk, vaults, { ...LOCATOR, marks: floor.marks, selected: wall });
}
