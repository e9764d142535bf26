import fc from 'fast-check';

import { exact } from '@/lib/measure/exact';

import { closingLength, withClosingSides, withSideToStart } from './closing';
import { closureFault, crossingFault } from './faults';
import { fitAngledSides, isClosed } from './fit';
import { readTurn } from './form';
import { areaOf, cornerName, cornersOf, outsideCorners } from './outline';
import { bayAngle, baySides, regularSides } from './shapes';
import { sketchOutline } from './sketch';

const TURN = { L: 'left', R: 'right', l: 'left45', r: 'right45', t: 'left120' };
/** Feet and a turn for each side: "24R 18R", with small letters for 45° and t for 120°. */
const walk = (text) =>
  text.split(' ').map((side) => ({ length: exact(side.slice(0, -1)).mul(12), turn: TURN[side.at(-1)] }));
const feet = (sides) => sides.map(({ length }) => length.valueOf() / 12);

const RULES = {
  closesWithin: 1 / 16,
  sideName: (at, count) => cornerName(at) + cornerName((at + 1) % count),
};
const L_SHAPE = '24R 18R 12R 6L 12R 12R';

it('puts four left turns at A, B, C and D', () => {
  expect(cornersOf(walk('4L 2L 4L 2L'))).toEqual([
    { x: 0, y: 0 },
    { x: 48, y: 0 },
    { x: 48, y: 24 },
    { x: 0, y: 24 },
  ]);
});

it('measures an L either way round, and finds its one outside corner', () => {
  for (const sides of [walk(L_SHAPE), walk(L_SHAPE.replace(/[LR]/g, (turn) => (turn === 'L' ? 'R' : 'L')))]) {
    expect(areaOf(sides).div(144).toString()).toBe(String(24 * 12 + 12 * 6));
    expect(outsideCorners(sides, true)).toEqual([3]);
    expect([crossingFault(sides, RULES), closureFault(sides, RULES)]).toEqual([null, null]);
  }
});

it('counts an outside corner at A, whatever the last side says', () => {
  expect(outsideCorners(walk('12R 12R 24R 18R 12R 6R'), true)).toEqual([5]);
});

it('offers the two sides that close an L, and the 45° side that closes a clipped corner', () => {
  expect(withClosingSides(walk('24R 18R 12R 6R'), RULES)).toEqual(walk(L_SHAPE));
  // 3' × √2 is 50.912".
  const clipped = withClosingSides(walk('9L 10L 12L 7l'), RULES);
  expect(clipped.slice(3).map(({ length, turn }) => [length.toFraction(true), turn])).toEqual([
    ['84', 'left45'],
    ['50 15/16', 'left45'],
  ]);
  expect(areaOf(clipped).valueOf() / 144).toBeCloseTo(12 * 10 - 4.5, 6);
  expect(withClosingSides(walk('24R 18R 12R'), RULES)).toBeNull();
});

it('gives a 45° side in the middle the length that closes the outline', () => {
  expect(closingLength(walk('12L 7l 1l 9L 10L'), 2, RULES).toFraction(true)).toBe('50 15/16');
  expect(closingLength(walk('12L 7l 1l 8L 10L'), 2, RULES)).toBeNull();
});

describe('angled sides that a plan has rounded', () => {
  const PLAN = { ...RULES, angledWithin: 1 / 2 };
  const fitted = (text) => fitAngledSides(walk(text), PLAN).map(({ length }) => +length.valueOf().toFixed(3));

  // 2' × √2 is 33.941".
  it('take the lengths that close the outline, wherever the walk starts', () => {
    expect(fitted('48L 28L 18r 17/6l 6l 17/6r 20L 28L')).toEqual([
      576, 336, 216, 33.941, 72, 33.941, 240, 336,
    ]);
    expect(fitted('17/6l 6l 17/6r 20L 28L 48L 28L 18r')).toEqual([
      33.941, 72, 33.941, 240, 336, 576, 336, 216,
    ]);
  });

  // 3' × √2 is 50.912".
  it('may each be 1/2" off, and hide no slip in a square side', () => {
    expect(closureFault(walk('9L 10L 12L 7l 257/60l'), PLAN)).toBeNull();
    expect(closureFault(walk('9L 10L 12L 7l 103/24l'), PLAN).message).toContain('9/16" along EA');
    expect(closureFault(walk('9L 10L 12.01L 7l 17/4l'), PLAN)).not.toBeNull();
    expect(closureFault(walk('40L 24L 39.99L 24L'), PLAN)).not.toBeNull();
  });

  it('are closed with no sliver of a side', () => {
    expect(feet(withClosingSides(walk('48L 28L 18r 17/6l 6l 17/6r 20L'), PLAN)).slice(7)).toEqual([28]);
    expect(withClosingSides(walk('40L 24L 39.95L'), PLAN)).toBeNull();
  });
});

it("closes a taped room with one wall, within the tape's 2 inches", () => {
  expect(feet(withClosingSides(walk('12L 10L 143/12L'), { closesWithin: 2 }))).toHaveLength(4);
});

it('closes a triangle by its last turn, or straight back to the start', () => {
  expect(withClosingSides(walk('10t 10t'), RULES)).toEqual(walk('10t 10t 10t'));
  expect(withSideToStart(walk('4L 3L'), RULES).map(({ length, turn }) => [length / 12, turn])).toEqual([
    [4, 'left'],
    [3, 'left126.869898'],
    [5, 'left143.130102'],
  ]);
});

it.each([
  ['left22.5', 'left22.5'],
  ['R 30', 'right30'],
  ['30° Right', 'right30'],
  ['left90', 'left'],
  ...['left0', 'left180', 'left1.2.3', '30left30', 'up'].map((text) => [text, undefined]),
])('reads the turn %s as %s', (text, turn) => expect(readTurn(text)?.value).toBe(turn));

it.each([
  [6, 'corners', 176, 88],
  [8, 'flats', 144, 144 * Math.tan(Math.PI / 8)],
  [3, 'flats', 120, 240 / Math.sqrt(3)],
  [5, 'corners', 100, 200 / (1 + Math.sqrt(5))],
  [7, 'side', 60, 60],
])('gives %i sides across %s', (count, by, size, side) => {
  const sides = regularSides(count, by, exact(size));
  expect(sides[0].length.valueOf()).toBeCloseTo(side, 6);
  expect(isClosed(sides, 1e-6)).toBe(true);
});

it('makes a bay from how far out it stands and its face', () => {
  const [turn, sides] = baySides('right', exact(24), exact(72), 30);
  expect([turn, ...sides.flatMap((side) => [side.length / 1, side.turn])].join(' ')).toBe(
    'right30 48 left30 72 left30 48 right30',
  );
  expect(bayAngle(exact(24), exact(72), exact(120))).toBe(45);
});

it('says by how much an outline fails to close, and along which sides', () => {
  expect(closureFault(walk('40L 24L 39L 24L'), RULES).message).toBe(
    "The outline doesn't close: it is off by 1' along AB and CD.",
  );
  expect(closureFault(walk('40L 24L 39L 23.5L'), RULES).message).toMatch(
    /1' along AB and CD, and by 6" along BC and DA/,
  );
  expect(closureFault(walk('12L 7l 4l 9L 10L'), RULES).message).toMatch(/off by 2 15\/16" along CD\./);
  expect(closureFault(walk('40L 24L 39.9L 24L'), { ...RULES, closesWithin: 2 })).toBeNull();
});

it('names a side that crosses or touches another', () => {
  expect(crossingFault(walk('10L 5L 5L 10R 5R 5R'), RULES)).toMatchObject({
    at: 3,
    message: expect.stringMatching(/^DE crosses AB/),
  });
  expect(crossingFault(walk('10L 5L 5L 5R 2R'), RULES).at).toBe(3);
});

// A staircase of columns on one base, whose area is the sum of the columns.
const anySkyline = fc
  .uniqueArray(fc.integer({ min: 2, max: 60 }), { minLength: 2, maxLength: 19 })
  .chain((heights) =>
    fc
      .array(fc.integer({ min: 1, max: 9 }), { minLength: heights.length, maxLength: heights.length })
      .map((widths) => {
        const steps = heights.map((height, at) => {
          const drop = height - (heights[at + 1] ?? 0);
          return drop > 0 ? `${widths[at]}L ${drop}R` : `${widths[at]}R ${-drop}L`;
        });
        const base = widths.reduce((a, b) => a + b);
        return {
          sides: walk(`${base}L ${heights[0]}L ${steps.join(' ')}`),
          area: heights.reduce((total, height, at) => total + height * widths[at], 0),
        };
      }),
  );

it('closes, measures and draws seeded outlines of up to 40 sides', () => {
  fc.assert(
    fc.property(anySkyline, ({ sides, area }) => {
      expect(isClosed(sides, 0) && !crossingFault(sides, RULES)).toBe(true);
      expect(areaOf(sides).valueOf()).toBe(area * 144);
      expect(outsideCorners(sides, true)).toHaveLength((sides.length - 4) / 2);
      expect(feet(withClosingSides(sides.slice(0, -2), RULES))).toEqual(feet(sides));

      const { scene, sideNear } = sketchOutline(sides, {
        width: 256,
        height: 230,
        closed: true,
        sideLabel: () => "10'",
      });
      const [from, to] = scene.shapes.find(({ kind }) => kind === 'line').points;
      const tapped = sideNear({ x: (from.x + to.x) / 2, y: from.y + 3 });
      expect(tapped).toEqual({ side: 0, along: expect.closeTo(sides[0].length.valueOf() / 2) });
    }),
    { seed: 16, numRuns: 60 },
  );
});

it("sets a wall's number apart from its length, and keeps short lengths level", () => {
  const sides = walk('24R 18R 12R 6L 12R 12R');
  const labelsAt = (height) =>
    sketchOutline(sides, {
      width: 256,
      height,
      closed: true,
      numbered: true,
      sideLabel: (at) => `${sides[at].length / 12}'`,
    }).scene.shapes.filter(({ kind }) => kind === 'label');
  expect(
    labelsAt(230)
      .map(({ text }) => text)
      .join(' '),
  ).toBe("24' 18' 12' 6' 12' 12' 1 2 3 4 5 6");
  expect(labelsAt(230).filter(({ turned }) => turned)).toEqual([]);
  expect(labelsAt(60)).toEqual([]);
});
