import { CATALOGUE } from '@/lib/calculators/catalogue';
import { useSettings } from '@/stores/app/settings';
import { newWorkFor } from '@/stores/calculator/new-work';

import { CalculatorScreen } from './CalculatorScreen';
import { viewsFor } from './deep-views';

/** Loads the calculators while Home is idle, so that a tap on a tile only has to draw. */
export const warmUpCalculators = (): (() => unknown)[] => [
  // With inline requires, naming an import loads it.
  () => CalculatorScreen,
  ...CATALOGUE.map((item) => async () => {
    const { useDraft, errorsIn } = newWorkFor(item);
    viewsFor(item.type);
    await useDraft.load();
    errorsIn(useDraft.getState().form, false, useSettings.getState());
  }),
];
