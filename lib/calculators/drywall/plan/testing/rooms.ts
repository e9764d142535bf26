import fc from 'fast-check';

import { ceilingLine } from './faces';

/** Any sixteenth, with plenty of values on or just off the framing and the seams, where the rules bite. */
const inches = (least, most) =>
  fc.oneof(
    fc.noBias(fc.integer({ min: least * 16, max: most * 16 })).map((sixteenths) => sixteenths / 16),
    fc
      .tuple(
        fc.noBias(fc.integer({ min: least, max: most })),
        fc.constantFrom(0, 0, 0, 1 / 16, 1.125, 1.5, 2, 4),
      )
      .map(([whole, over]) => Math.max(least, whole - (whole % 8) + over)),
  );

const covering = fc.record({
  size: fc.constantFrom('4x8', '4x8', '4x8', '4x9', '4x10', '4x12', '4x14', '4x16', '54x12'),
  type: fc.constantFrom('regular', 'typeX'),
  layers: fc.constantFrom(1, 1, 2),
  bay: fc.constantFrom(16, 24),
});

const holes = (length, count) =>
  fc.array(
    fc
      .tuple(inches(0, length), inches(6, 120), fc.oneof(fc.constant(0), inches(0, 90)), inches(6, 96))
      .map(([left, width, bottom, height]) => ({ left, right: left + width, bottom, top: bottom + height })),
    { maxLength: count, size: 'max' },
  );

/** Drops the openings that don't fit, or that overlap an earlier one. */
function withFittingHoles(wall) {
  const { length, height, peak, rightHeight = height } = wall;
  const face = { length, tops: [height, peak ?? (height + rightHeight) / 2, rightHeight] };
  const kept = [];
  for (const hole of wall.holes) {
    const fits =
      hole.right <= length && [hole.left, hole.right].every((x) => hole.top <= ceilingLine(face, x));
    const clear = kept.every(
      (other) =>
        other.right <= hole.left ||
        hole.right <= other.left ||
        other.top <= hole.bottom ||
        hole.top <= other.bottom,
    );
    if (fits && clear) kept.push(hole);
  }
  return { ...wall, holes: kept };
}

const wall = fc
  .tuple(
    fc.record({
      length: inches(4, 400),
      height: inches(20, 150),
      bothFaces: fc.boolean(),
      holes: holes(300, 12),
    }),
    fc.constantFrom('level', 'level', 'gable', 'raked'),
    inches(1, 120),
  )
  .map(([plain, shape, more]) =>
    withFittingHoles({
      ...plain,
      ...(shape === 'gable' && { peak: plain.height + more }),
      ...(shape === 'raked' && { rightHeight: more + 20 }),
    }),
  );

/** Level at the top, with its openings above the stairs. */
const stairWall = fc
  .tuple(wall, inches(8, 120), fc.boolean())
  .map(([{ length, height, bothFaces, holes }, lift, fromLeft]) => ({
    length,
    height: height + lift,
    bothFaces,
    lifts: fromLeft ? [0, lift] : [lift, 0],
    holes: holes
      .filter(({ top }) => top <= height)
      .map((hole) => ({ ...hole, bottom: hole.bottom + lift, top: hole.top + lift })),
  }));

export const anyRoom = fc.record({
  covering,
  walls: fc.array(wall, { minLength: 1, maxLength: 4 }),
  ceiling: fc.option(
    fc.record({
      length: inches(20, 400),
      width: inches(20, 300),
      rise: fc.oneof(fc.constant(0), inches(12, 96)),
      turned: fc.boolean(),
      covering,
    }),
  ),
});

const supply = fc.oneof(
  covering,
  fc
    .tuple(
      covering,
      fc.subarray(['4x8', '4x9', '4x10', '4x12', '4x14', '4x16', '54x12', '54x16'], { minLength: 2 }),
    )
    .map(([plain, sizes]) => ({ ...plain, sizes })),
  covering.map((plain) => ({ ...plain, type: 'backer', sizes: ['3x5'] })),
);

/** A rectangle whose corners are each left square, notched or cut at 45°, perhaps with a notch in its bottom side. */
const outline = fc
  .tuple(
    inches(60, 400),
    inches(60, 300),
    fc.array(fc.tuple(fc.constantFrom('square', 'notch', 'angle'), inches(2, 160), inches(2, 120)), {
      minLength: 5,
      maxLength: 5,
    }),
    fc.boolean(),
    fc.constantFrom(1, 1, 1.25),
  )
  .map(([length, width, cuts, backwards, stretch]) => {
    const corners = [
      [0, 0, 1, 1],
      [0, width, 1, -1],
      [length, width, -1, -1],
      [length, 0, -1, 1],
    ].flatMap(([x, y, right, up], at) => {
      const [kind, wide, high] = cuts[at];
      const [most, deepest] = [Math.floor(length / 2) - 12, Math.floor(width / 2) - 6];
      const [dx, dy] =
        kind === 'angle'
          ? Array(2).fill(Math.min(wide, most, deepest))
          : [Math.min(wide, most), Math.min(high, deepest)];
      if (kind === 'square') return [[x, y]];
      const cut = [
        [x + right * dx, y],
        ...(kind === 'notch' ? [[x + right * dx, y + up * dy]] : []),
        [x, y + up * dy],
      ];
      return at % 2 ? cut.reverse() : cut;
    });
    const [kind, , high] = cuts[4];
    const [middle, deep] = [Math.floor(length / 2), Math.min(high, Math.floor(width / 2))];
    if (kind === 'notch')
      corners.push([middle + 9, 0], [middle + 9, deep], [middle - 9, deep], [middle - 9, 0]);
    // A sloped ceiling is its floor stretched one way, so its corners are no longer cut at 45°.
    const sloped = (x) => Math.round(x * stretch * 16) / 16;
    const outline = corners.map(([x, y]) => [sloped(x), y]);
    return { length: sloped(length), width, rise: 0, outline: backwards ? outline.reverse() : outline };
  });

/** Mixed lengths and widths, stood-up and stairwell walls, and a ceiling that follows an outline. */
export const shapedRoom = fc.record({
  covering: supply,
  walls: fc.array(
    fc
      .tuple(fc.oneof({ arbitrary: wall, weight: 3 }, stairWall), fc.boolean())
      .map(([plain, standUp]) => ({ ...plain, standUp })),
    { minLength: 1, maxLength: 3 },
  ),
  ceiling: fc.tuple(outline, supply).map(([plain, own]) => ({ ...plain, covering: own })),
});

/** An 8' wall on 24" studs with narrow windows whose jambs crowd the studs: these often have no clean plan. */
export const crowdedWall = fc
  .tuple(
    inches(97, 190),
    fc.array(
      fc.tuple(
        fc.constantFrom(24, 48, 72, 96, 120, 144),
        fc.constantFrom(10, 24),
        fc.constantFrom(20, 30, 60),
      ),
      {
        minLength: 2,
        maxLength: 8,
      },
    ),
  )
  .map(([length, windows]) =>
    withFittingHoles({
      length,
      height: 96,
      holes: windows.map(([left, width, bottom]) => ({
        left,
        right: left + width,
        bottom,
        top: bottom + 22,
      })),
    }),
  );
