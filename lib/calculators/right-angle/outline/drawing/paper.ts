import type { Drawing } from '@/lib/drawing/scene';
import { joinWithAnd } from '@/lib/lists';

import { drawPlan } from './scene';
import type { StakePlan } from '../plan';
import { closeView, wholeView } from './view';

const PAGE = { width: 620, height: 380, detail: { width: 300, height: 180 }, mostDetails: 12 };

/** For paper: the whole plan, then a close-up of each place where the names did not fit. */
export function stakePlanDrawings(plan: StakePlan): Drawing[] {
  const whole = wholeView(plan, PAGE.width, PAGE.height);
  const withDiagonals = drawPlan(plan, whole, 'proofs');
  // The names matter more than the diagonals, which are listed too.
  const crowded = withDiagonals.unnamed.length > 0;
  const { scene, unnamed } = crowded ? drawPlan(plan, whole, null) : withDiagonals;
  const key = [
    'To scale.',
    !crowded && plan.proofs.diagonals.length && 'The thin lines are the ones to check.',
    plan.rows.length && 'Squares are piers.',
    plan.offsets.length &&
      `The dashed lines are offsets, with stake ${joinWithAnd(plan.offsets.map(({ stakes }) => `“${stakes[0]?.name}”`))} beside A, and so on.`,
    plan.checks.some(({ verdict, move }) => verdict === 'out' && move) && 'Arrows are not to scale.',
  ];
  const drawings = [{ title: 'Stake-out', scene, notes: [key.filter(Boolean).join(' ')] }];
  let [next, ...rest] = unnamed;
  while (next && drawings.length <= PAGE.mostDetails) {
    const detail = drawPlan(plan, closeView(plan, { ...whole, ...PAGE.detail }, next), null).scene;
    const title = `Close-up at ${next.name}`;
    drawings.push({ title, scene: detail, notes: [title] });
    const shown = new Set(detail.shapes.flatMap((shape) => (shape.kind === 'label' ? shape.text : [])));
    [next, ...rest] = rest.filter(({ name }) => !shown.has(name));
  }
  return drawings;
}
