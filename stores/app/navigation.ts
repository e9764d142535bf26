import { router, type Href } from 'expo-router';

import type { CalculatorType } from '@/lib/calculators/catalogue';

/** Going to the screen that is already on top does nothing. */
export const goTo = (href: Href): void => router.navigate(href);

/** Opens a calculator on its new work, or on a saved calculation. A copy of it further down the stack is dropped. */
export const goToCalculator = (type: CalculatorType, saved?: string): void =>
  router.navigate(
    { pathname: '/calc/[type]', params: saved ? { type, saved } : { type } },
    { dangerouslySingular: true },
  );

/** A screen opened by a link has nothing behind it, so back falls to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
