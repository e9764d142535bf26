import fc from 'fast-check';

import { calculate } from '@/testing/calculate';

import { layoutOf, rightAngle } from '../..';
import { collisions } from '../../testing/collisions';
import { footprints, letter } from '../../testing/site';
import { drawPlan } from './scene';
import { closeView, needsCloseView, wholeView } from './view';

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
  fc.assert(clear, { seed: 345, numRuns: 80 });
});

it('names every corner on paper, in close-ups where it must', () => {
  const named = fc.property(footprints, ({ fields, corners }) => {
    const drawings = rightAngle.drawingsOf(calculate('right-angle', fields), 'sketch');
    expect(drawings.flatMap(({ scene }) => collisions(scene))).toEqual([]);
    expect(drawings.flatMap(({ scene }) => texts(scene))).toEqual(
      expect.arrayContaining(corners.map((_, at) => letter(at))),
    );
  });
  fc.assert(named, { seed: 345, numRuns: 30 });
});
