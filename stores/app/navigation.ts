import { router } from 'expo-router';

/**
 * Going to the screen that is already on top does nothing, so a double tap opens it once.
 * A calculator has one draft, so a copy of it further down the stack is dropped.
 */
export const goTo = (href: string): void =>
  router.navigate(href, href.startsWith('/calc/') ? { dangerouslySingular: true } : undefined);

/** A screen opened by a link has nothing behind it, so back falls to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
