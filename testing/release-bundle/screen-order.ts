import type { View } from './views';

/** The screens in the native stack, bottom first. Those drawn ahead come last. */
export const screensIn = (view: View): View[] =>
  view.name === 'RNSScreenStack' ? view.children : view.children.flatMap(screensIn);

/** A screen's route, such as `(app)/calc/[type]`. */
export const routeOf = ({ props }: View): string => String(props.screenId).replace(/:[^:]*$/, '');

/**
 * Says so if two screens have changed places. iOS takes a screen that moves for one that is leaving,
 * and covers it with a snapshot that never goes (react-native-screens, issue 2575).
 */
export function changeOfPlaces(before: View[], after: View[]): Error | null {
  const kept = (screens: View[], others: View[]) =>
    screens.filter(({ tag }) => others.some((other) => other.tag === tag));
  const [was, now] = [kept(before, after), kept(after, before)];
  if (was.every(({ tag }, at) => tag === now[at]?.tag)) return null;
  const [from, to] = [before, after].map((screens) => screens.map(routeOf).join(' > '));
  return new Error(`A screen changed places: ${from} became ${to}`);
}
