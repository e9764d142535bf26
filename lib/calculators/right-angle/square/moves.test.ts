import fc from 'fast-check';

import { calculate } from '@/testing/calculate';

import { distance, inchesIn } from '../testing/site';

// Stakes are placed by coordinates, and the moves are read back out of the app's own sentence.

const exactly = (inches) => `${inches.toFixed(10)}"`;
const toSixteenth = (inches) => `${Math.round(inches * 16) / 16}"`;

const unit = (from, to) => ({
  x: (to.x - from.x) / distance(from, to),
  y: (to.y - from.y) / distance(from, to),
});

function follow(sentence, stakes) {
  const moved = { ...stakes };
  const push = (names, way, inches) => {
    for (const name of names)
      moved[name] = { x: moved[name].x + way.x * inches, y: moved[name].y + way.y * inches };
  };
  for (const [, first, second, words] of sentence.matchAll(/Move ([A-D])(?: and ([A-D]))? by ([^.]+)\./g)) {
    const names = second ? [first, second] : [first];
    for (const part of words.split(', and ')) {
      const along = /^(.+) toward ([A-D])'s end, parallel to ([A-D]{2})$/.exec(part);
      if (along) {
        const [, size, end, line] = along;
        push(names, unit(stakes[line.replace(end, '')], stakes[end]), inchesIn(size));
        continue;
      }
      const [, size, way, line] = /^(.+) (away from|toward) ([A-D]{2})$/.exec(part);
      const { x, y } = unit(stakes[line[0]], stakes[line[1]]);
      const stake = stakes[first];
      const outward = Math.sign(x * (stake.y - stakes.A.y) - y * (stake.x - stakes.A.x));
      push(names, { x: -y * outward, y: x * outward }, inchesIn(size) * (way === 'toward' ? -1 : 1));
    }
  }
  return moved;
}

const rectangle = (a, b) => ({ A: { x: 0, y: 0 }, B: { x: a, y: 0 }, C: { x: a, y: b }, D: { x: 0, y: b } });

/** Swings the free side about the held one, which keeps every side's length. */
function racked(a, b, held, [by]) {
  const square = rectangle(a, b);
  if (held === 'a') {
    const y = Math.sqrt(b ** 2 - by ** 2);
    return { ...square, D: { x: by, y }, C: { x: a + by, y } };
  }
  const x = Math.sqrt(a ** 2 - by ** 2);
  return { ...square, B: { x, y: by }, C: { x, y: b + by } };
}

function scattered(a, b, held, [cx, cy, x, y]) {
  const square = rectangle(a, b);
  const free = held === 'a' ? 'D' : 'B';
  return { ...square, C: { x: a + cx, y: b + cy }, [free]: { x: square[free].x + x, y: square[free].y + y } };
}

const LINES = { a: 'AB', b: 'AD', measured: 'BD', d1: 'AC', d2: 'BD', a2: 'DC', b2: 'BC' };
const MODES = [
  { name: 'a corner', mode: 'corner', disturb: racked, taped: ['measured'], stakes: 'ABD' },
  { name: 'two diagonals', mode: 'rectangle', disturb: racked, taped: ['d1', 'd2'], stakes: 'ABCD' },
  {
    name: 'four sides',
    mode: 'rectangle',
    disturb: scattered,
    taped: ['d1', 'd2', 'a2', 'b2'],
    stakes: 'ABCD',
  },
];

// As many small sides as large ones, so that long thin layouts come up often.
const side = fc.integer({ min: 0, max: 1e6 }).map((at) => Math.round(24 * 100 ** (at / 1e6) * 16) / 16);
const share = fc.integer({ min: -1e6, max: 1e6 }).map((at) => at / 1e6);
const site = fc.record({
  a: side,
  b: side,
  held: fc.constantFrom('a', 'b'),
  shares: fc.tuple(share, share, share, share),
});

describe.each(MODES)('$name', ({ mode, disturb, taped, stakes }) => {
  function squareUp({ a, b, held, shares }, read) {
    const before = disturb(
      a,
      b,
      held,
      shares.map((part) => (part * Math.min(a, b)) / 100),
    );
    const length = (name) => distance(before[LINES[name][0]], before[LINES[name][1]]);
    const fields = Object.fromEntries(['a', 'b', ...taped].map((name) => [name, read(length(name))]));
    const { sentence } = calculate('right-angle', { mode, held, tolerance: '1/8', ...fields }).results;
    expect(sentence).not.toContain("don't agree");
    // The target is AB × AD as they were entered.
    return { after: follow(sentence, before), home: rectangle(parseFloat(fields.a), parseFloat(fields.b)) };
  }
  const holds = (check) => fc.assert(fc.property(site, check), { seed: 345, numRuns: 1000 });

  it('puts every stake within 1/16" of its place in one step, from exact readings', () => {
    holds((layout) => {
      const { after, home } = squareUp(layout, exactly);
      for (const name of stakes) expect(distance(after[name], home[name])).toBeLessThanOrEqual(1 / 16);
    });
  });

  it('leaves each diagonal within 1/8" of true, from readings rounded to 1/16"', () => {
    holds((layout) => {
      const { after, home } = squareUp(layout, toSixteenth);
      for (const [from, to] of mode === 'corner' ? ['BD'] : ['AC', 'BD']) {
        expect(Math.abs(distance(after[from], after[to]) - distance(home.B, home.D))).toBeLessThanOrEqual(
          1 / 8,
        );
      }
    });
  });
});
