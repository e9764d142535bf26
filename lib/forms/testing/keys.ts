import { OPERATORS } from '@/lib/measure/sums';

import { backspace, CLEARED, pressKey, pressOperator, UNTOUCHED } from '../keyed-text';
import { pressEquals } from '../read-keyed-text';

export const length = (bare = 'ft') => ({ kind: 'length', label: 'Length', bare });

export function press(entry, key, old, field) {
  if (key === 'equals') return pressEquals(field, entry, {});
  if (key === 'back') return backspace(entry, old);
  if (key === 'clear') return CLEARED;
  return key in OPERATORS ? pressOperator(entry, key, old) : pressKey(entry, key);
}

/** What a run of key ids types, in a field that held `old`. */
export const keyed = (keys, old, field) =>
  keys.reduce((entry, key) => press(entry, key, old, field), UNTOUCHED);
