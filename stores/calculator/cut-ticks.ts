import * as v from 'valibot';

import { persisted } from '@/stores/app/persisted';

const KEPT_PLANS = 100;

const CutTicks = v.object({
  /** The most recently ticked first. */
  plans: v.optional(v.array(v.object({ fingerprint: v.string(), letters: v.array(v.string()) })), []),
});

/** The pieces ticked off each hanging plan. They stay on this device. */
export const useCutTicks = persisted('cut-ticks', 'cut list ticks', CutTicks);

const NONE: string[] = [];

export const ticksOn = ({ plans }: v.InferOutput<typeof CutTicks>, plan: string): string[] =>
  plans.find(({ fingerprint }) => fingerprint === plan)?.letters ?? NONE;

export async function changeTicks(plan: string, change: (letters: string[]) => string[]): Promise<void> {
  await useCutTicks.load();
  const ticks = useCutTicks.getState();
  const others = ticks.plans.filter(({ fingerprint }) => fingerprint !== plan);
  const changed = { fingerprint: plan, letters: change(ticksOn(ticks, plan)) };
  await useCutTicks.update({ plans: [changed, ...others].slice(0, KEPT_PLANS) });
}
