import { router } from 'expo-router';

/** Going to the screen that is already on top does nothing, so a double tap opens it once. */
export const goTo = (href: string): void => router.navigate(href);

/** A screen opened by a link has nothing behind it, so back falls to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
