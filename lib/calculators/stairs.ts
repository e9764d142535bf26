import type Fraction from 'fraction.js';

import { defineCalculator } from '@/lib/calculation/calculator';
import { piecesToOrder } from '@/lib/calculation/materials';
import { exact, hypotenuse, roundUp } from '@/lib/measure/exact';
import {
  formatCount,
  formatDecimal,
  formatInches,
  formatLength,
  isOnATape,
  roundLength,
} from '@/lib/measure/format';

// The 2021 International Residential Code's limits, in inches.
const MAX_RISER = '7.75';
const MIN_TREAD = 10;
/** The code sets no least riser for a house. Under the commercial code's 4", it is a trip or a slip of the thumb. */
const LOW_RISER = 4;
const MAX_FLIGHT = 151;
const NOSING = { min: '0.75', max: '1.25', underTread: 11 };

/** To thousandths, or as many more places as it takes to differ from the limit. */
function decimalBeside(inches: Fraction, limit: Fraction): string {
  let places = 3;
  while (!inches.equals(limit) && formatDecimal(inches, places) === formatDecimal(limit, places)) places++;
  return `${formatDecimal(inches, places)}"`;
}

const INCHES = { kind: 'length', bare: 'in', inchesOnly: true, carry: true } as const;

export const stairs = defineCalculator({
  version: 1,
  fields: {
    rise: {
      kind: 'length',
      label: 'Total rise',
      brief: 'rise',
      hint: 'Finished floor to finished floor',
      bare: 'in',
      usual: [12, 30 * 12],
    },
    tread: {
      ...INCHES,
      label: 'Tread depth',
      brief: 'tread',
      initial: '10"',
      quick: ['10"', '10 1/2"', '11"'],
      usual: [3, 72],
    },
    nosing: { ...INCHES, label: 'Nosing', brief: 'nosing', initial: '3/4"', offset: true, usual: [0, 6] },
    risers: {
      kind: 'count',
      label: 'Risers',
      hint: 'Leave empty for the fewest that meet code',
      min: 1,
      optional: true,
    },
  },
  compute({ rise, tread, nosing, risers: chosen }, { fractionDenom }) {
    const fewest = roundUp(rise.div(exact(MAX_RISER)));
    const risers = chosen ?? fewest;
    const riser = rise.div(risers);
    const treads = risers - 1;
    const run = tread.mul(treads);
    /** A length that breaks a limit, which must not be rounded onto that limit. */
    const breaking = (inches: Fraction, limit: string | number) => {
      if (!roundLength(inches, fractionDenom).equals(limit)) return formatInches(inches, fractionDenom);
      return isOnATape(inches) ? formatInches(inches, 64) : decimalBeside(inches, exact(limit));
    };
    const tooSteep = risers < fewest;
    const riserText =
      tooSteep || riser.lt(LOW_RISER)
        ? breaking(riser, tooSteep ? MAX_RISER : LOW_RISER)
        : formatInches(riser, fractionDenom);
    const runText = formatLength(run, fractionDenom);

    const warnings: string[] = [];
    if (tooSteep)
      warnings.push(`At ${riserText}, the riser is over the 7 3/4" limit. Use at least ${fewest} risers.`);
    if (risers > fewest && riser.lt(LOW_RISER))
      warnings.push(
        `At ${riserText}, the riser is under 4" and easy to trip on. This rise needs only ${formatCount(fewest, 'riser')}.`,
      );
    const treadText = breaking(tread, tread.lt(MIN_TREAD) ? MIN_TREAD : NOSING.underTread);
    if (tread.lt(MIN_TREAD)) warnings.push(`At ${treadText}, the tread is under the 10" minimum.`);
    if (rise.gt(MAX_FLIGHT))
      warnings.push(
        `At ${breaking(rise, MAX_FLIGHT)}, the rise is over 151" (12' 7"), so the stair needs a landing.`,
      );
    if (tread.lt(NOSING.underTread) && (nosing.lt(NOSING.min) || nosing.gt(NOSING.max))) {
      const limit = nosing.lt(NOSING.min) ? NOSING.min : NOSING.max;
      warnings.push(
        `A tread under 11" needs a nosing of 3/4" to 1 1/4". This one is ${treadText}, with a nosing of ${breaking(nosing, limit)}.`,
      );
    }

    return {
      gold: { ...piecesToOrder(exact(risers), { one: 'riser', many: 'risers' }), label: 'Riser count' },
      sentence: `${formatCount(risers, 'riser')} at ${riserText}, ${formatCount(treads, 'tread')} and a total run of ${runText}.`,
      figures: [
        { label: 'Riser height', value: riserText },
        { label: 'Treads', value: String(treads) },
        { label: 'Total run', value: runText },
      ],
      sections: [
        {
          title: 'Layout',
          rows: [
            { label: 'Stringer length', value: formatLength(hypotenuse(rise, run), fractionDenom) },
            // Stepping off the rounded riser piles its error up in the last step.
            { label: 'Riser, unrounded', value: decimalBeside(riser, exact(MAX_RISER)) },
          ],
        },
      ],
      warnings,
      notes: [
        'The stringer length is the diagonal of the total rise and run. Limits are those of the 2021 International Residential Code.',
      ],
    };
  },
});
