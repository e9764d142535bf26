import { fromFloat } from '@/lib/measure/exact';
import { TAPE_SLACK } from '@/lib/measure/tape';
import { onceEach } from '@/lib/once-each';
import { crossingFault, closureFault, type OutlineFault, type OutlineRules } from '@/lib/outline/faults';
import { isClosed } from '@/lib/outline/fit';
import { directionOf, headingsOf, outsideCorners, segmentsOf, type Side } from '@/lib/outline/outline';

import type { Room } from './room';

export const wallName = (name: string, at: number): string => name.trim() || `Wall ${at + 1}`;

export const wallRules = (names: readonly string[]): OutlineRules => ({
  closesWithin: TAPE_SLACK,
  sideName: (at) => wallName(names[at] ?? '', at),
});

/** The walls that go round the room. Any that come after it has closed are partitions. */
export type Walk = { sides: Side[]; closed: boolean };

export function walkAlong(walls: readonly Side[]): Walk {
  const last = segmentsOf(walls).findIndex(
    ({ to }, at) => Math.hypot(to.x, to.y) < 2 * TAPE_SLACK && isClosed(walls.slice(0, at + 1), TAPE_SLACK),
  );
  return { sides: walls.slice(0, last < 0 ? undefined : last + 1), closed: last >= 0 };
}

export const walkOf = onceEach((room: Room): Walk => {
  if (room.mode !== 'room') return walkAlong(room.walls);
  const lengths = [room.length, room.width, room.length, room.width];
  return { sides: lengths.map((length) => ({ length, turn: 'left' })), closed: true };
});

/** Walls with nothing but the default turn may be a plain list, in no order. */
export const hasTurns = (walls: readonly Side[]): boolean =>
  walls.slice(0, -1).some(({ turn }) => turn !== 'left');

export const walkFault = onceEach((room: Room): OutlineFault | null => {
  const underCeiling = room.ceilingShape === 'outline';
  if (!underCeiling && !hasTurns(room.walls)) return null;
  const { sides } = walkOf(room);
  const rules = wallRules(room.walls.map(({ name }) => name));
  return crossingFault(sides, rules) ?? (underCeiling ? closureFault(sides, rules) : null);
});

export function outsideCornersOf(room: Room): number {
  if (!hasTurns(room.walls)) return room.corners;
  const { sides, closed } = walkOf(room);
  return room.corners + outsideCorners(sides, closed).length;
}

/** The sides with the tape's slack taken up in two of them, lengthened where that will do, so that they meet exactly. */
export function closedExactly(sides: readonly Side[]): readonly Side[] {
  const gap = segmentsOf(sides).at(-1)?.to;
  if (!gap || Math.hypot(gap.x, gap.y) < 1e-6) return sides;
  const ways = headingsOf(sides).map(directionOf);
  const cost = (change: number, at: number) =>
    (change < 0 ? -10 * change : change) * (1 + 1 / (sides[at]?.length.valueOf() ?? 1));
  let best = { cost: Infinity, changes: new Map<number, number>() };
  for (const [first, one] of ways.entries()) {
    for (const [second, other] of ways.slice(0, first).entries()) {
      const across = one.x * other.y - one.y * other.x;
      if (Math.abs(across) < 0.5) continue;
      const [a, b] = [(gap.y * other.x - gap.x * other.y) / across, (gap.x * one.y - gap.y * one.x) / across];
      const total = cost(a, first) + cost(b, second);
      if (total < best.cost)
        best = { cost: total, changes: new Map<number, number>().set(first, a).set(second, b) };
    }
  }
  return sides.map(({ length, turn }, at) => ({
    length: length.add(fromFloat(best.changes.get(at) ?? 0)),
    turn,
  }));
}
