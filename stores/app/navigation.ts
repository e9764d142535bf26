import { router, type Href } from 'expo-router';
import { create } from 'zustand';

import type { CalculatorType } from '@/lib/calculators/catalogue';

/** The calculators that wait out of sight while Home is in front, so that their tiles only have to show them. */
export const useDrawnAhead = create<CalculatorType[]>(() => []);

export function drawAhead(types: CalculatorType[]): void {
  // If a tap overtook a transition, the router would repeat every move made since.
  if (types[0]) router.prefetch(`/calc/${types[0]}`, { inTransition: false });
  useDrawnAhead.setState(types, true);
}

// A screen is only ever added to the stack or taken off it. One that changed places would freeze on iOS.

/** Going to the screen that is already on top does nothing. */
export const goTo = (href: Href): void => router.navigate(href);

/** Opens a calculator on its new work, or on a saved calculation. */
export const goToCalculator = (type: CalculatorType, saved?: string): void =>
  goTo({ pathname: '/calc/[type]', params: saved ? { type, saved } : { type } });

/** A screen opened by a link has nothing behind it, so back falls to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
