import fc from 'fast-check';

import { labelBox } from '@/lib/drawing/labels';
import { calculate } from '@/testing/calculate';

import { layoutOf } from '..';
import { drawLayout } from './drawing';
import { sketch, STAKE_RADIUS } from './figure';
import { figureScene } from './scene';
import { collisions } from '../testing/collisions';

const draw = (fields) => drawLayout(layoutOf(calculate('right-angle', fields)));
const texts = ({ labels }) => labels.map(({ text }) => text);
const stakeAt = ({ stakes }, name) => stakes.find(({ letter }) => letter === name).at;

const edges = ({ x, y, width, height }) => [x - width / 2, x + width / 2, y - height / 2, y + height / 2];

function faults({ labels, stakes, arrows, view }) {
  const things = [
    ...labels.map((label) => [
      label.text,
      edges({ ...label.at, ...labelBox(label.text, label.size, label.turned) }),
    ]),
    ...stakes.map(({ letter, at }) => [
      letter,
      edges({ ...at, width: 2 * STAKE_RADIUS, height: 2 * STAKE_RADIUS }),
    ]),
  ];
  const shafts = arrows.map(({ from, to }) => [
    'an arrow',
    [Math.min(from.x, to.x), Math.max(from.x, to.x), Math.min(from.y, to.y), Math.max(from.y, to.y)],
  ]);
  const [left, right, top, bottom] = edges(view);
  return things.flatMap(([name, [l, r, t, b]], at) => [
    ...(l >= left && r <= right && t >= top && b <= bottom ? [] : [`${name} is cut off`]),
    ...[...things.slice(at + 1), ...(at < labels.length ? shafts : [])]
      .filter(([, [l2, r2, t2, b2]]) => l < r2 && l2 < r && t < b2 && t2 < b)
      .map(([other]) => `${name} hits ${other}`),
  ]);
}

describe('labels', () => {
  const sixteenths = (inches) => Math.round(inches * 16) / 16;
  const side = fc.oneof(
    fc.constantFrom(12, 1200, 11_999 + 15 / 16),
    fc.integer({ min: 0, max: 1e6 }).map((at) => sixteenths(12 * 100 ** (at / 1e6))),
  );
  const slip = fc.oneof(fc.constant(0), fc.integer({ min: -100, max: 100 }));
  const KINDS = ['layout', 'corner', 'batter', 'diagonals', 'sides', 'missing'];
  const site = fc.record({
    kind: fc.constantFrom(...KINDS),
    held: fc.constantFrom('a', 'b'),
    a: side,
    b: side,
    slips: fc.tuple(slip, slip, slip, slip),
  });

  function fieldsFor({ kind, held, a, b, slips }) {
    const [cx, cy, dx, dy] = slips.map((slip) => (slip * Math.min(a, b)) / 1000);
    const tape = (x, y) => `${sixteenths(Math.hypot(x, y))}"`;
    const sides = { held, a: `${a}"`, b: `${b}"` };
    const corner = { ...sides, measured: tape(a - dx, b) };
    const rectangle = { ...sides, mode: 'rectangle', d1: tape(a + dx, b), d2: corner.measured };
    return {
      layout: sides,
      corner,
      batter: { ...corner, batter: `3' 11 15/16"` },
      diagonals: rectangle,
      sides: {
        ...rectangle,
        b: tape(dx, b + dy),
        d1: tape(a + cx, b + cy),
        d2: tape(a - dx, b + dy),
        a2: tape(a + cx - dx, cy - dy),
        b2: tape(cx, b + cy),
      },
      missing: { mode: 'side', a: sides.a, diagonal: tape(a, b) },
    }[kind];
  }

  it("never collide or leave the frame, from 1' × 100' to a square", () => {
    const reached = new Set();
    const clear = fc.property(site, (one) => {
      const calculation = calculate('right-angle', fieldsFor(one));
      fc.pre(!calculation.errors);
      reached.add(one.kind);
      const drawing = drawLayout(layoutOf(calculation));
      expect([...faults(drawing), ...collisions(figureScene(drawing, ''))]).toEqual([]);
      // A wider frame would shrink the text on a small phone.
      expect(drawing.view.width).toBeLessThanOrEqual(340.001);
    });
    fc.assert(clear, { seed: 345, numRuns: 1000 });
    expect(reached).toEqual(new Set(KINDS));
  });

  it.each(['corner', 'rectangle', 'side'])('are clear in the %s sketch', (mode) => {
    for (const figure of [sketch(mode, 'a'), sketch(mode, 'b')])
      expect([...faults(figure), ...collisions(figureScene(figure, ''))]).toEqual([]);
  });

  it('give every dimension', () => {
    expect(texts(draw({ a: 40, b: 24 })).sort()).toEqual([`40' fixed`, `24'`, `BD 46' 7 3/4"`].sort());
    expect(texts(draw({ mode: 'side', a: 12, diagonal: 20 }))).toEqual(
      expect.arrayContaining([`12'`, `16'`, `BD 20'`, '53.13°', '36.87°']),
    );
  });
});

describe('a check', () => {
  const long = { a: 16, b: 12, measured: `20' 0 1/2"` };

  it('draws an open corner leaning away from B, with an arrow back toward it', () => {
    const drawing = draw(long);
    const [A, B, D] = [...'ABD'].map((name) => stakeAt(drawing, name));
    expect(D.x).toBeLessThan(A.x);
    expect(A.x).toBeLessThan(B.x);
    expect(drawing.arrows).toHaveLength(1);
    expect(drawing.arrows[0].to).toEqual({ x: A.x, y: D.y });
    expect(texts(drawing)).toContain('5/8"');
  });

  it('turns the picture, without mirroring it, when AD is held', () => {
    const drawing = draw({ ...long, held: 'b' });
    const [A, B, D] = [...'ABD'].map((name) => stakeAt(drawing, name));
    expect(D).toEqual({ x: expect.any(Number), y: A.y });
    expect(D.x).toBeLessThan(A.x);
    expect(B.x).toBeGreaterThan(A.x);
    expect(drawing.arrows[0].to).toEqual({ x: A.x, y: B.y });
  });

  it('gives a stake that is too far out an arrow toward the held side', () => {
    // C stands 2" beyond its place in a 40' × 30' layout.
    const drawing = draw({
      mode: 'rectangle',
      a: 40,
      b: 30,
      d1: `601.202"`,
      d2: 50,
      a2: `480.004"`,
      b2: `30' 2"`,
    });
    const [{ from, to }, ...others] = drawing.arrows;
    expect(others).toEqual([]);
    expect(to).toEqual({ x: stakeAt(drawing, 'B').x, y: stakeAt(drawing, 'D').y });
    expect(from.y).toBeLessThan(to.y);
  });
});
