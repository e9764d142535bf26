import { CATALOGUE } from '@/lib/calculators/catalogue';
import { worksheetFor } from '@/stores/calculator';
import { useSettings } from '@/stores/settings';

import { CalculatorScreen } from './CalculatorScreen';
import { viewsFor } from './deep-views';

/** Steps for Home's quiet moments, which leave a tap on a tile nothing to do but draw. */
export const warmUpCalculators = (): (() => unknown)[] => [
  // A module runs when it is first named.
  () => CalculatorScreen,
  ...CATALOGUE.map((entry) => async () => {
    const { useDraft, errorsIn } = worksheetFor(entry);
    viewsFor(entry.type);
    await useDraft.load();
    errorsIn(useDraft.getState().form, false, useSettings.getState());
  }),
];
