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

it('calls a room square whose diagonals are true to the mark', () => {
  const diagonal = `46' 7 3/4"`;
  expect(solve({ a: 24, b: 40, dc: 24, bc: 40, ac: diagonal, bd: diagonal }).results.verdict).toBe('Square');
  expect(solve({ a: 24, b: 40, dc: 24, bc: 40, ac: 46.65, units: 'decimal' }).results.verdict).toBe('Square');
});

it("does not call a room square under readings that don't agree", () => {
  const { results } = solve({ a: 16, b: 12, dc: 16, bc: 12, ac: 20, bd: `20' 1"` });
  expect(results.sentence).toMatch(/^Readings don't agree/);
  expect(JSON.stringify(results)).not.toMatch(/is square|Square to AB/);
});

describe('tile', () => {
  const tiled = (corners, tile) => solve({ ...taped(corners), ...tile });
  const cuts = (calculation) => rowsOf(calculation, 'Border cuts').map(({ value }) => value);

  // 170" is 13 tiles and two of 7".
  it(`leaves no sliver in a 14' 2" room`, () => {
    const calculation = tiled(room(170, 120, [0, 0, 0, 0]), { tileLength: 12 });
    expect(cuts(calculation)).toEqual(['Full tile', '7"', 'Full tile', '7"']);
    expect(rowsOf(calculation, 'Chalk lines')[1].value).toMatch(/^Mark 6' 7" from A along AB/);
  });

  it('gives the cuts that a tiler finds from the lines, none under half a tile unless it says so', () => {
    const off = fc.integer({ min: -8, max: 8 }).map((at) => at / 8);
    const side = fc.integer({ min: 60, max: 300 });
    const [size, joints] = [fc.constantFrom(4.25, 6, 12, 18, 24), fc.constantFrom(0, 1 / 8, 1 / 4)];
    const reached = new Set();
    const fits = fc.property(side, side, off, off, size, joints, (a, b, cx, dx, tile, joint) => {
      const calculation = tiled(room(a, b, [cx, 0, dx, 0]), {
        tileLength: tile,
        tileWidth: 12,
        joint: `${joint}"`,
      });
      const line = inchesIn(/^Mark (.+?) from/.exec(rowsOf(calculation, 'Chalk lines')[1].value)[1]);
      const pitch = tile + joint;
      const found = (gaps) => {
        const whole = Math.ceil((Math.min(...gaps) - tile - 1 / 16) / pitch);
        return gaps.map((gap) => gap - whole * pitch);
      };
      const [, far, , near] = cuts(calculation).map((words) => {
        const ends = words
          .split(', ')
          .map((end) => (end.startsWith('Full') ? tile : inchesIn(end.split(' at ')[0])));
        return [ends[0], ends.at(-1)];
      });
      const real = [
        ...found([line - 2 * joint, line - dx - 2 * joint]),
        ...found([a - line - joint, a + cx - line - joint]),
      ];
      [...near, ...far].forEach((cut, at) => expect(Math.abs(cut - real[at])).toBeLessThanOrEqual(1 / 16));
      const hasSliver = Math.min(...near, ...far) < tile / 2 - 1 / 16;
      reached.add(hasSliver);
      if (!hasSliver) return;
      expect(calculation.warnings).toContainEqual(expect.stringContaining('No shift'));
      // No other place for the line would have done.
      for (let shift = 0; shift < pitch; shift += 1 / 16) {
        const moved = line + shift;
        const all = [
          ...found([moved - 2 * joint, moved - dx - 2 * joint]),
          ...found([a - moved - joint, a + cx - moved - joint]),
        ];
        expect(all.some((cut) => cut < tile / 2 + 1 / 16 || cut > tile)).toBe(true);
      }
    });
    fc.assert(fits, { seed: 28, numRuns: 150 });
    expect(reached).toEqual(new Set([true, false]));
  });

  it('refuses a tile that spans the room', () => {
    expect(tiled(room(120, 120, [0, 0, 0, 0]), { tileLength: "12'" }).errors[0].path).toBe('tileLength');
  });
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
