import type { Phone } from './phone';
import { routeOf } from './screen-order';
import { within, type View } from './views';

/** These wait for the second round, so that the first finds every screen with its work still there. */
const TAKES_AWAY = /delete|remove|archive|clear|discard|expire|cancel|fail|undo|withdraw/i;
/** A list that grows with each tap must not go on for ever. */
const MOST_TAPS = 3000;

type Control = { view: View; name: string };

/** Controls that differ only by a number, such as digits and a list's rows, count as one. */
const controlsOn = (screen: View): Control[] =>
  within(screen)
    .filter(({ props }) => props.accessible && props.focusable)
    .filter(({ props }) => !(props.accessibilityState as { disabled?: boolean } | undefined)?.disabled)
    .map((view) => ({
      view,
      name: String(view.props.testID ?? view.props.accessibilityLabel).replace(/\d+/g, '#'),
    }));

/**
 * Taps every control of every screen that it can reach from the open ones, and swipes back when it has done a screen.
 * One that opens or closes a screen is tapped again over each other screen that it is found on.
 * It knows no screen by name, so a new one is walked as soon as a control leads to it.
 */
export async function explore(phone: Phone, step: (move: string) => void): Promise<void> {
  const tapped = new Set<string>();
  const leadsNowhere = new Set<string>();
  const openedBy = new Map<number, string>();
  let taps = 0;

  // From the foot up, so that a result is used before its inputs change, and Back comes last.
  function untried(screens: View[], spared: (name: string) => boolean) {
    const [screen, below] = [screens.at(-1), screens.at(-2)];
    if (!screen) return undefined;
    return controlsOn(screen)
      .map(({ view, name }) => {
        const control = `${name} on ${routeOf(screen)}`;
        return { view, name, control, way: below ? `${control} over ${routeOf(below)}` : control };
      })
      .findLast(({ name, control, way }) => !spared(name) && !leadsNowhere.has(control) && !tapped.has(way));
  }

  async function round(spared: (name: string) => boolean) {
    while (taps < MOST_TAPS) {
      const before = phone.screens();
      const next = untried(before, spared);
      if (!next && before.length === 1) return;
      step(next ? `tap ${next.way}` : 'swipe back');
      taps++;
      await (next ? phone.tap(next.view) : phone.swipeBack());
      if (!next) continue;

      tapped.add(next.way);
      const after = phone.screens();
      const isIn = (screens: View[], { tag }: View) => screens.some((screen) => screen.tag === tag);
      const opened = after.filter((screen) => !isIn(before, screen));
      const closed = before.filter((screen) => !isIn(after, screen));
      if (!opened.length && !closed.length) leadsNowhere.add(next.control);
      for (const { tag } of opened) openedBy.set(tag, next.way);
      // A screen that closed with controls left, as a menu does, is opened again.
      for (const screen of closed.reverse())
        if (untried(before.slice(0, before.indexOf(screen) + 1), spared))
          tapped.delete(openedBy.get(screen.tag) ?? '');
    }
  }

  await round((name) => TAKES_AWAY.test(name));
  tapped.clear();
  await round(() => false);
}
