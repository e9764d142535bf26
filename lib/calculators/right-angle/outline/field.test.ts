import fc from 'fast-check';

import { calculate } from '@/testing/calculate';

import {
  distance,
  flaggedIn,
  followList,
  footprints,
  inchesIn,
  letter,
  outline,
  rowsOf,
} from '../testing/site';

const solve = (fields) => calculate('right-angle', fields);
const toSixteenth = (inches) => `${Math.round(inches * 16) / 16}"`;

it.each([
  { tape: 'any', units: 'feet' },
  { tape: '100', units: 'feet' },
  { tape: '100', units: 'decimal' },
])('lands every corner within 1/4" by following the list, with %j', (choices) => {
  const lands = fc.property(footprints, ({ fields, corners }) => {
    const calculation = solve({ ...fields, ...choices });
    const stakes = followList(calculation);
    corners.forEach((corner, at) => expect(distance(stakes[letter(at)], corner)).toBeLessThanOrEqual(1 / 4));
  });
  fc.assert(lands, { seed: 345, numRuns: 100 });
});

it.each(['any', '50', '35'])('lands piers and offset stakes too, or warns, with %s tape', (tape) => {
  let followed = 0;
  const lands = fc.property(footprints, ({ fields, corners }) => {
    const piers = { 'rows.0.side': '1', 'rows.0.count': '3', 'rows.0.setback': '2"', 'rows.0.inset': '3"' };
    const calculation = solve({ ...fields, ...piers, offset: '2"', tape });
    const [stakes, flagged] = [followList(calculation), flaggedIn(calculation)];
    function expectNear(name, miss) {
      if (flagged.includes(name)) return;
      followed++;
      expect(miss).toBeLessThanOrEqual(1 / 4);
    }
    const turning = corners.reduce(
      (sum, p, at) => sum + p.x * (corners[(at + 1) % corners.length].y - corners.at(at - 1).y),
      0,
    );
    [3, corners[1].x / 2, corners[1].x - 3].forEach((x, at) =>
      expectNear(`P${at + 1}`, distance(stakes[`P${at + 1}`], { x, y: 2 * Math.sign(turning) })),
    );
    corners.forEach((corner, at) => {
      expectNear(letter(at), distance(stakes[letter(at)], corner));
      // An offset stake stands 2" ÷ cos(half the turn) from its corner.
      const misses = [Math.PI / 4, Math.PI / 8].map((half) =>
        Math.abs(distance(stakes[`${letter(at)} out`], corner) - 2 / Math.cos(half)),
      );
      expectNear(`${letter(at)} out`, Math.min(...misses));
    });
  });
  fc.assert(lands, { seed: 345, numRuns: 30 });
  expect(followed).toBeGreaterThan(200);
});

it.each([
  [60, 40, '35'],
  [40, 60, '35'],
  [100, 60, '35'],
  [40, 60, '50'],
  [20, 80, '50'],
  [100, 100, '50'],
])("stakes %d' × %d' with a %s' tape, from extra stakes", (width, depth, tape) => {
  const calculation = solve(outline(`${width} left ${depth} left ${width} left ${depth} left`, { tape }));
  expect(calculation.warnings.join()).not.toMatch(/can't reach|poor angle|far off|up to (?!5\/16|3\/8)/);
  const { C, D } = followList(calculation);
  expect(distance(C, { x: width * 12, y: depth * 12 })).toBeLessThanOrEqual(1 / 8);
  expect(distance(D, { x: 0, y: depth * 12 })).toBeLessThanOrEqual(1 / 8);
});

it('never asks for a pull past the tape without saying so', () => {
  const honest = fc.property(footprints, ({ fields }) => {
    const calculation = solve({ ...fields, tape: '35' });
    const pulls = rowsOf(calculation, 'Stake-out')
      .map(({ value }) => value.split(/\. /)[0].split(', '))
      .filter((both) => both.length === 2);
    const tooLong = pulls.flat().some((pull) => inchesIn(pull.split(' from ')[0]) > 35 * 12);
    expect(calculation.warnings.some((warning) => warning.includes("35' tape can't reach"))).toBe(tooLong);
  });
  fc.assert(honest, { seed: 345, numRuns: 40 });
});

function followMove(words, { x, y }) {
  const [, parts] = /Move \w+ by (.*)\.$/.exec(words) ?? [];
  const [, along = '0"', end] = /^(.+) toward ([AB])'s end/.exec(parts) ?? [];
  const [, across = '0"', way] =
    /(?:^|, and )([^,]+) (away from AB|toward AB|to your left|to your right)/.exec(parts) ?? [];
  const left = { 'away from AB': Math.sign(y), 'toward AB': -Math.sign(y), 'to your left': 1 }[way] ?? -1;
  return { x: x + inchesIn(along) * (end === 'B' ? 1 : -1), y: y + inchesIn(across) * left };
}

it('brings a disturbed stake home by its own words', () => {
  const knock = fc.integer({ min: -200, max: 200 }).map((at) => at / 100);
  const comesHome = fc.property(footprints, fc.nat(), knock, knock, ({ fields, corners }, pick, dx, dy) => {
    const at = 2 + (pick % (corners.length - 2));
    const [name, home] = [letter(at), corners[at]];
    const now = { x: home.x + dx, y: home.y + dy };
    const list = solve(fields);
    const stakes = {
      ...followList(list),
      ...Object.fromEntries(corners.map((corner, index) => [letter(index), corner])),
    };
    const { value } = rowsOf(list, 'Stake-out').find(({ label }) => label.endsWith(`Corner ${name}`));
    const [first, second] = [...value.matchAll(/from (\w+)/g)].map(([, from]) =>
      toSixteenth(distance(stakes[from], now)),
    );

    const checked = solve({
      ...fields,
      'checks.0.stake': name,
      'checks.0.first': first,
      'checks.0.second': second,
    });
    const after = followMove(rowsOf(checked, 'Check').at(-1).value, now);
    expect(distance(after, home)).toBeLessThanOrEqual(3 / 16);
    if (distance(now, home) > 0.45) expect(checked.results.verdict).toMatch(/^Out of square/);
  });
  fc.assert(comesHome, { seed: 345, numRuns: 80 });
});
