import type { Rate } from '@/lib/records/bodies';

import { formatMoney, formatThousandths, MARKUP_FIELD, RATE_FIELD } from './money';

/** What a bid is worked from, in the order that the keypad asks for them. */
export const RATES = {
  hanging: { label: 'Hanging', field: RATE_FIELD },
  finishing: { label: 'Finishing', field: RATE_FIELD },
  'high work': { label: 'High work', field: RATE_FIELD },
  markup: { label: 'Markup', field: MARKUP_FIELD },
} as const;
export type RateName = keyof typeof RATES;
export const RATE_NAMES = Object.keys(RATES) as RateName[];

export const rateOf = (rates: readonly Rate[], wanted: RateName): number =>
  rates.find(({ name }) => name === wanted)?.thousandths ?? 0;

/** "$0.55", "$0.525" or "20%". */
export function rateText({ name, thousandths }: Pick<Rate, 'name' | 'thousandths'>): string {
  if (name === 'markup') return `${formatThousandths(thousandths)}%`;
  return formatMoney(Math.floor(thousandths / 10)) + (thousandths % 10 || '');
}
