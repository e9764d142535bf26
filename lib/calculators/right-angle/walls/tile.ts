// Tile across one direction of a room. Positions are in inches, from the near wall toward the far one.

/** Where a wall stands at each of its two ends. */
type Wall = readonly [number, number];

export type TileRun = {
  /** A full tile starts here, near the middle of the room, and runs toward the far wall. */
  line: number;
  /** The border tile's width at each end of the near wall, and of the far one. Over `tile`, it takes two pieces. */
  cuts: readonly [near: Wall, far: Wall];
  tile: number;
};

const NOTHING = 1e-6;

/** The widest borders that whole tiles leave, with a joint at each wall too. Null when one tile spans the room. */
export function layTile(near: Wall, far: Wall, tile: number, joint: number): TileRun | null {
  const [start, end] = [Math.max(...near) + joint, Math.min(...far) - joint];
  if (end - start <= tile + joint) return null;
  // A wall that runs out widens its border toward one end, which should still be one tile. Past half, nothing helps.
  const widest = ([one, other]: Wall) => Math.max(tile / 2, tile - Math.abs(one - other));
  const [nearMost, farMost] = [widest(near), widest(far)];
  const pitch = tile + joint;
  const whole = Math.max(0, Math.ceil((end - start - joint - nearMost - farMost) / pitch - NOTHING));
  const borders = end - start - joint - whole * pitch;
  const nearCut = Math.min(nearMost, Math.max(borders - farMost, borders / 2));
  const [nearEdge, farEdge] = [start + nearCut, end - (borders - nearCut)];
  const each = ([one, other]: Wall, cut: (at: number) => number): Wall => [cut(one), cut(other)];
  return {
    line: nearEdge + joint + Math.floor(whole / 2) * pitch,
    cuts: [each(near, (at) => nearEdge - at - joint), each(far, (at) => at - joint - farEdge)],
    tile,
  };
}
