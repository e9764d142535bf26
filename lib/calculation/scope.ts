import type Fraction from 'fraction.js';

import { formatMeasured } from '@/lib/measure/format';

// Words that the trades share in a client's scope of work.

/** 12' × 10', 8' high. */
export const sizeText = (sides: readonly Fraction[], height?: Fraction): string =>
  sides.map(formatMeasured).join(' × ') + (height ? `, ${formatMeasured(height)} high` : '');

/** A product's name, to follow a word. Empty when it has none. */
export const inBrackets = (product: string): string => (product ? ` (${product})` : '');
