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

/** Going to the screen that is already on top does nothing. */
export function goTo(href: Href): void {
  drawAhead([]);
  router.navigate(href);
}

/** For Home, where no other copy of the calculator is in the stack. It takes over the route that waits. */
export function goFromTile(type: CalculatorType): void {
  useDrawnAhead.setState((ahead) => ahead.filter((other) => other === type), true);
  router.navigate(`/calc/${type}`);
}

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
