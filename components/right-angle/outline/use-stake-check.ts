import { useFormActions } from '@/components/form/form-context';
import { withCheck } from '@/lib/calculators/right-angle/outline/checks';
import type { StakePlan } from '@/lib/calculators/right-angle/outline/plan';
import { slopeLength } from '@/lib/calculators/right-angle/outline/rods';
import { lineName, type Stake } from '@/lib/calculators/right-angle/outline/stakes';

import { useReadings } from '../use-readings';
import type { StakeOut } from './use-stake-out';

/** Shows a stake's tapes on the plan, and asks what each reads. */
export function useStakeCheck(plan: StakePlan, { pick }: StakeOut) {
  const { currentForm } = useFormActions();
  const askFor = useReadings();
  return (stake: Stake): void => {
    const step = plan.steps.find((one) => one.stake === stake);
    if (!step) return;
    pick(step);
    askFor(
      step.pulls.map(({ from }) => ({
        label: `Tape from ${lineName(from, stake)}${slopeLength(plan, from, stake) ? ', on the slope' : plan.rods.size ? ', level' : ''}`,
      })),
      (readings) => withCheck(currentForm(), plan, step, readings),
    );
  };
}
