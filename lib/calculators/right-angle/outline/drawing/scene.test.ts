import fc from 'fast-check';

import { INSTALLED_SETTINGS } from '@/lib/settings';
import { calculate } from '@/testing/calculate';

import { layoutOf, rightAngle } from '../..';
import { previewScene } from './preview';
import { drawPlan } from './scene';
import { closeView, needsCloseView, wholeView } from './view';
import { collisions } from '../../testing/collisions';
import { footprints, letter, outline } from '../../testing/site';

const texts = ({ shapes }) => shapes.flatMap((shape) => (shape.kind === 'label' ? shape.text : []));

it('names the stake in hand, with no label on another or on a line, on a 320 px phone', () => {
  const clear = fc.property(footprints, fc.nat(), ({ fields }, pick) => {
    const plan = layoutOf(calculate('right-angle', fields));
    const step = plan.steps[pick % plan.steps.length];
    const view = wholeView(plan, 286, 227);
    const whole = drawPlan(plan, view, step);
    const close = drawPlan(plan, closeView(plan, view, step.stake), step);
    expect([...collisions(whole.scene), ...collisions(close.scene)]).toEqual([]);
    expect(texts((needsCloseView(plan, view, step.stake, whole.unnamed) ? close : whole).scene)).toContain(
      step.stake.name,
    );
  });
  fc.assert(clear, { seed: 345, numRuns: 80, endOnFailure: true });
});

const HOUSE = '48 left 20 right 4 left 22 left 24 left 12 right 28 left 30 left';
const PHONE = [356, 290];

it('keeps every letter of a house that has offset lines', () => {
  const calculation = calculate('right-angle', outline(HOUSE, { offset: 4 }));
  const plan = layoutOf(calculation);
  expect(texts(drawPlan(plan, wholeView(plan, ...PHONE), plan.steps[0]).scene)).toEqual(
    expect.arrayContaining([...'ABCDEFGH']),
  );
  expect(rightAngle.drawingsOf(calculation, 'sketch')).toHaveLength(1);
});

it('keeps every letter of a house whose corners are crowded by piers, on a 320 px phone', () => {
  const rows = [0, 1, 2, 3].flatMap((row) =>
    Object.entries({ side: row + 1, count: 4, setback: '6"', inset: '6"' }).map(([name, value]) => [
      `rows.${row}.${name}`,
      value,
    ]),
  );
  const plan = layoutOf(calculate('right-angle', outline(HOUSE, { ...Object.fromEntries(rows), offset: 1 })));
  for (const focus of [...plan.steps, 'proofs']) {
    const { scene } = drawPlan(plan, wholeView(plan, 286, 227), focus);
    expect(texts(scene)).toEqual(expect.arrayContaining([...'ABCDEFGH']));
    expect(collisions(scene)).toEqual([]);
  }
});

it.each(['left', 'right'])('names both ends of a house wall that offset lines end on, walking %s', (turn) => {
  const plan = layoutOf(
    calculate(
      'right-angle',
      outline(`30 ${turn} 23 ${turn} 30 ${turn} 23 ${turn}`, { house: 'yes', offset: 2 }),
    ),
  );
  for (const step of plan.steps)
    expect(texts(drawPlan(plan, wholeView(plan, ...PHONE), step).scene)).toEqual(
      expect.arrayContaining(['A', 'B']),
    );
});

it('writes both pulls on their tapes, at every corner of a house', () => {
  const plan = layoutOf(calculate('right-angle', outline(HOUSE)));
  for (const step of plan.steps)
    expect(texts(drawPlan(plan, wholeView(plan, ...PHONE), step).scene)).toEqual(
      expect.arrayContaining(step.pulls.map(({ length }) => plan.ruler.read(length))),
    );
});

it("writes a stake's move beside its arrow, in a close-up where it must", () => {
  const written = fc.property(footprints, fc.nat(), ({ fields }, pick) => {
    const { steps } = layoutOf(calculate('right-angle', fields));
    const corners = steps.filter(({ pulls }) => pulls.length === 2);
    const { stake, pulls } = corners[pick % corners.length];
    const [first, second] = pulls.map(({ length }, at) => `${Math.round(length) + 1 + at}"`);
    const check = { 'checks.0.stake': stake.name, 'checks.0.first': first, 'checks.0.second': second };
    const plan = layoutOf(calculate('right-angle', { ...fields, ...check }));
    const step = plan.steps.find((one) => one.stake.name === stake.name);
    const view = wholeView(plan, 286, 227);
    const whole = drawPlan(plan, view, step);
    const { scene } = needsCloseView(plan, view, step.stake, whole.unnamed)
      ? drawPlan(plan, closeView(plan, view, step.stake), step)
      : whole;
    expect(collisions(scene)).toEqual([]);
    expect(scene.shapes.some(({ kind, tone }) => kind === 'label' && tone === 'warning')).toBe(true);
  });
  fc.assert(written, { seed: 345, numRuns: 60, endOnFailure: true });
});

it('previews the rows of piers that fit, once the outline closes', () => {
  const sides = ['20', '12', '20', '12'].map((length) => ({ length, turn: 'left' }));
  const rows = [{ side: '3', setback: '2', inset: '1' }, { side: '3', setback: '13' }, { by: 'spacing' }];
  const preview = (form) => previewScene({ mode: 'outline', rows, ...form }, INSTALLED_SETTINGS);
  expect(texts(preview({ sides })).filter((text) => text.startsWith('P'))).toEqual(['P1', 'P2', 'P3']);
  expect(preview({ sides: sides.slice(1) })).toBeNull();
});

it('names every corner on paper, in close-ups where it must', () => {
  const named = fc.property(footprints, ({ fields, corners }) => {
    const drawings = rightAngle.drawingsOf(calculate('right-angle', fields), 'sketch');
    expect(drawings.flatMap(({ scene }) => collisions(scene))).toEqual([]);
    expect(drawings.flatMap(({ scene }) => texts(scene))).toEqual(
      expect.arrayContaining(corners.map((_, at) => letter(at))),
    );
  });
  fc.assert(named, { seed: 345, numRuns: 30, endOnFailure: true });
});
