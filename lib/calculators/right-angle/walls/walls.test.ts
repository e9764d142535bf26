import fc from 'fast-check';

import { calculate } from '@/testing/calculate';

import { rightAngle } from '..';
import { collisions } from '../testing/collisions';
import { distance, inchesIn, rowsOf } from '../testing/site';

const solve = (fields) => calculate('right-angle', { mode: 'walls', ...fields });

function taped({ A, B, C, D }, read = (inches) => `${inches.toFixed(8)}"`) {
  const tape = (p, q) => read(distance(p, q));
  return { a: tape(A, B), b: tape(A, D), dc: tape(D, C), bc: tape(B, C), ac: tape(A, C) };
}
const room = (a, b, [cx, cy, dx, dy]) => ({
  A: { x: 0, y: 0 },
  B: { x: a, y: 0 },
  C: { x: a + cx, y: b + cy },
  D: { x: dx, y: b + dy },
});

it('says how far each wall runs out, and moves no stake', () => {
  const calculation = solve(taped(room(144, 120, [0.75, 0.5, 0.25, 0])));
  expect(calculation.results.sentence).toBe(
    `Working from wall AB, AD runs 1/4" in at D, BC runs 3/4" out at C and DC runs 1/2" out at C.`,
  );
  expect(JSON.stringify(calculation.results)).not.toMatch(/move|stake/i);
  expect(solve({ a: 16, b: 12, dc: 16, bc: 12, ac: 20 }).results.sentence).toBe('The room is square.');
});

it('gives marks whose two lines are square', () => {
  const off = fc.integer({ min: -300, max: 300 }).map((at) => at / 100);
  const side = fc.integer({ min: 60, max: 480 });
  const square = fc.property(side, side, fc.tuple(off, off, off, off), (a, b, offs) => {
    const corners = room(a, b, offs);
    const calculation = solve(taped(corners));
    const [one, two] = rowsOf(calculation, 'Chalk lines').map(({ value }) =>
      [...value.matchAll(/(?:Mark|and) ([^,]+?) from (\w) along \w(\w)/g)].map(([, length, from, to]) => {
        const [p, q] = [corners[from], corners[to]];
        const share = inchesIn(length) / distance(p, q);
        return { x: p.x + (q.x - p.x) * share, y: p.y + (q.y - p.y) * share };
      }),
    );
    expect(Math.abs(one[0].y - one[1].y)).toBeLessThanOrEqual(1 / 16);
    expect(Math.abs(two[0].x - two[1].x)).toBeLessThanOrEqual(1 / 16);
    expect(collisions(rightAngle.drawingsOf(calculation, 'sketch')[0].scene)).toEqual([]);
  });
  fc.assert(square, { seed: 345, numRuns: 200 });
});

it('proves the lines with the largest 3-4-5 that fits where they cross', () => {
  expect(rowsOf(solve({ a: 12, b: 16, dc: 12, bc: 16, ac: 20 }), 'Chalk lines')[2].value).toMatch(
    /6' along line 1 and 8' along line 2.* 10' apart/,
  );
});

it('doubts a second diagonal that does not fit, and refuses a first that is wild', () => {
  const sides = { a: 16, b: 12, dc: 16, bc: 12 };
  expect(solve({ ...sides, ac: 20, bd: `20' 1"` }).warnings).toEqual([
    expect.stringContaining("make BD 20'"),
  ]);
  expect(solve({ ...sides, ac: 27 }).errors[0].message).toContain("should be near 20'");
  expect(solve({ ...sides, ac: 30 }).errors[0].message).toContain("must be shorter than 28'");
});
