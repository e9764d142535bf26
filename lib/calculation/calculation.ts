import * as v from 'valibot';

import { Ratio, StoredInputs } from '@/lib/forms/stored';
import { CalculationSettings } from '@/lib/settings';

import { Layout } from './ticks';

const Row = v.object({ label: v.string(), value: v.string() });
export type Row = v.InferOutput<typeof Row>;

const Section = v.object({ title: v.string(), rows: v.array(Row) });
export type Section = v.InferOutput<typeof Section>;

/** One thing to buy. Lines with the same id merge in a project's order list, so the id names the exact product. */
const MaterialLine = v.object({
  id: v.string(),
  name: v.string(),
  /** The buying unit. */
  unit: v.object({ one: v.string(), many: v.string() }),
  /** In buying units, with waste, not rounded. */
  amount: Ratio,
  /** The whole pieces that the calculation's own plan takes, which can be more than `amount`. Set when it is saved. */
  planned: v.optional(v.pipe(v.number(), v.safeInteger(), v.minValue(0))),
  /** Counted pieces are rounded up in each calculation; bulk goods are pooled, then rounded up once. */
  pooling: v.picklist(['counted', 'bulk']),
  /** The smallest part of a unit that is sold, when that is not 1. */
  step: v.optional(Ratio),
  /** What one buying unit holds: 4.5 gal in a pail. */
  holds: v.optional(v.object({ amount: Ratio, unit: v.string() })),
});
export type MaterialLine = v.InferOutput<typeof MaterialLine>;

const Results = v.object({
  goldLabel: v.string(),
  /** The gold quantity as shown, without its unit. */
  goldText: v.string(),
  sentence: v.string(),
  /** For a result that judges something, how it came out: "Square after 3 readings". */
  verdict: v.optional(v.string()),
  /** Up to three small figures under the gold quantity. */
  figures: v.array(Row),
  sections: v.array(Section),
  notes: v.array(v.string()),
  materials: v.array(MaterialLine),
});
export type Results = v.InferOutput<typeof Results>;

/** The outcome of one press of Calculate: enough to show, print and order from without calculating again. */
export const Calculation = v.object({
  type: v.string(),
  inputVersion: v.number(),
  inputs: StoredInputs,
  settings: CalculationSettings,
  results: Results,
  primaryQty: v.number(),
  /** Empty for a length, whose text carries its own marks and whose quantity is in inches. */
  primaryUnit: v.string(),
  warnings: v.array(v.string()),
  /** The surfaces, already hung, that its plan is worked around. */
  hung: v.optional(v.array(Layout)),
  /** Which planner gave its lines their `planned` counts, and that plan's joints. */
  plan: v.optional(v.object({ planner: v.number(), buttJoints: v.number() })),
});
export type Calculation = v.InferOutput<typeof Calculation>;

export const goldQuantity = ({ results, primaryUnit }: Calculation): string =>
  primaryUnit ? `${results.goldText} ${primaryUnit}` : results.goldText;
