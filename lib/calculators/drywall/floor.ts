import type { Drawing, Point, Scene, Shape } from '@/lib/drawing/scene';
import { formatExactLength } from '@/lib/measure/format';
import { windingOf, type Side } from '@/lib/outline/outline';
import { sketchOutline, type SideMark } from '@/lib/outline/sketch';

import { ceilingsOf, type Vault } from './ceilings';
import type { RoomInput } from './fields';
import { walkFault, walkOf, type Walk } from './walk';

const SIZE = { width: 300, height: 210 };

/** Walking with the room on your left, you start each wall at the end that is on the right as you face it. */
export const alongWalk = (sides: readonly Side[], side: number, fromLeft: number): number =>
  windingOf(sides) === 'left' ? (sides[side]?.length.valueOf() ?? 0) - fromLeft : fromLeft;

/** `wall` counts from 0, and the rest is in inches. */
export function openingMark(sides: readonly Side[], wall: number, position: number, width: number): SideMark {
  const ends = [alongWalk(sides, wall, position), alongWalk(sides, wall, position + width)];
  return { side: wall, from: Math.min(...ends), to: Math.max(...ends) };
}

export const sideLabel = (sides: readonly Side[], at: number): string => {
  const side = sides[at];
  return side ? `${at + 1} · ${formatExactLength(side.length)}` : '';
};

/** The room from above, with each vault tinted and its ridge dashed. */
export function floorScene(
  { sides, closed }: Walk,
  vaults: readonly Pick<Vault, 'corners'>[],
  marks: readonly SideMark[] = [],
): Scene {
  const words = `The floor from above: ${sides.map(({ length }) => formatExactLength(length)).join(', ')}`;
  const { scene } = sketchOutline(sides, {
    ...SIZE,
    closed,
    marks,
    words,
    sideLabel: (at) => sideLabel(sides, at),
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

/** Nothing for walls that are a plain list, since their order says nothing of the room's shape. */
export function floorDrawings(room: RoomInput): Drawing[] {
  const walk = walkOf(room);
  const { sides, closed } = walk;
  if (walkFault(room) || !(closed || sides.slice(0, -1).some(({ turn }) => turn !== 'left'))) return [];
  const marks = room.openings.flatMap(({ wall, position, width }) =>
    position ? openingMark(sides, wall - 1, position.valueOf(), width.valueOf()) : [],
  );
  const { vaults } = ceilingsOf(room);
  const notes = vaults.map(({ rise }) => `The vault rises ${formatExactLength(rise)} to its ridge.`);
  return [{ title: 'Floor', scene: floorScene(walk, vaults, marks), notes }];
}
