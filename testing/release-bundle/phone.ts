import { createEventLoop } from './event-loop';
import { fail, host } from './host';
import { lenient, nativeModules, type Setup } from './native-modules';
import { changeOfPlaces, routeOf, screensIn } from './screen-order';
import { createViews, lastShown, textOf, within, type View } from './views';

type App = {
  RN$AppRegistry: { runApplication(name: string, surface: object): void };
  __r(id: number): unknown;
  structuredClone: unknown;
};
type DeviceEvents = { emit(name: string, event: object): void };

/** A test ID, or a test of a view. */
export type Wanted = string | ((view: View) => unknown);

const ERROR_LEVEL = 3;
const LONGEST_WAIT_MS = 60_000;
/** How long a finger stays down. */
const PRESS_MS = 80;
/** Longer than the shield against a double tap. */
const PAUSE_MS = 1000;

/** Gives this engine, which has no DOM and no network, the native side that a release bundle expects. */
export function createPhone(setup: Setup, stored = new Map<string, string>()) {
  const app = globalThis as unknown as App;
  const faults: unknown[] = [];
  const noteFault = (why: unknown) => faults.push(why) > 0;
  const loop = createEventLoop();
  const routesShown = new Set<string>();
  let stack: View[] = [];
  const screens = () => stack.filter(({ props }) => props.activityState !== 0);
  const { root, manager, dom, send, created } = createViews(loop, (committed) => {
    const before = stack;
    stack = screensIn(committed);
    const change = changeOfPlaces(before, stack);
    if (change) noteFault(change);
    for (const screen of screens()) routesShown.add(routeOf(screen));
  });
  const callable: Record<string, () => unknown> = {};

  Object.assign(globalThis, {
    ...loop.globals,
    ...nativeModules(setup, { stored, loop, dom, noteFault }),
    nativeFabricUIManager: lenient(manager),
    nativeLoggingHook: (message: string, level: number) =>
      level >= ERROR_LEVEL && noteFault(new Error(message)),
    RN$Bridgeless: true,
    RN$handleException: noteFault,
    RN$registerCallableModule: (name: string, load: () => unknown) => (callable[name] = load),
    __nativeComponentRegistry__hasComponent: () => true,
  });
  const launchedAt = Date.now();
  Date.now = () => Math.round(launchedAt + loop.now());

  const find = (wanted: Wanted) =>
    lastShown(root, typeof wanted === 'string' ? ({ props }) => props.testID === wanted : wanted);

  const screenText = () => textOf(screens().at(-1) ?? root);

  async function run(done: () => unknown, ms: number) {
    const finished = await loop.runUntil(() => faults.length || done(), ms);
    if (faults.length) throw faults.splice(0)[0];
    return finished;
  }

  async function waitUntil<Found>(
    look: () => Found | false | undefined,
    what: unknown = look,
  ): Promise<Found> {
    await run(look, LONGEST_WAIT_MS);
    return look() || fail(`Nothing showed for ${what}. The screen says: ${screenText()}`);
  }

  function touch(view: View, type: 'topTouchStart' | 'topTouchEnd') {
    const finger = {
      identifier: 0,
      target: view.tag,
      timestamp: loop.now(),
      pageX: 9,
      pageY: 9,
      locationX: 9,
      locationY: 9,
    };
    send(view, type, {
      ...finger,
      changedTouches: [finger],
      touches: type === 'topTouchEnd' ? [] : [finger],
    });
  }

  /** Puts a finger on the view, or on the control within it, and lifts it a moment later. */
  function press(view: View) {
    const control = within(view).find(({ props }) => props.accessible) ?? view;
    loop.postFirst(() => touch(control, 'topTouchStart'));
    loop.post(() => touch(control, 'topTouchEnd'), PRESS_MS);
  }

  /** Lets a second pass, and then any long work end. */
  async function settle() {
    for (let before = -Infinity; loop.worked() - before > PAUSE_MS / 10; await run(() => false, PAUSE_MS))
      before = loop.worked();
    // The app catches what a screen throws, and shows it there.
    const crash = find('crash');
    if (crash) fail(`The app shows: ${textOf(crash)}`);
  }

  return {
    stored,
    routesShown,
    find,
    screens,
    screenText,
    settle,
    /** For a walk that does nothing wrong. */
    expectNoProblem() {
      const problem = find(({ props }) => props.testID === 'notice' && props.role === 'alert');
      if (problem) fail(`The app shows: ${textOf(problem)}`);
    },
    press,
    /** The ms that the thread has worked, and the views that it has made, since the launch. */
    spent: () => ({ ms: loop.worked(), views: created() }),
    async tap(view: View) {
      press(view);
      await settle();
    },
    async swipeBack() {
      loop.postFirst(() => send(screens().at(-1) ?? root, 'topDismissed', { dismissCount: 1 }));
      await settle();
    },
    launch() {
      // A bundle's first line asks the time. Reading its file is left out, since a phone only maps it.
      function nativePerformanceNow() {
        loop.restartTask();
        return Object.assign(globalThis, { nativePerformanceNow: loop.now }).nativePerformanceNow();
      }
      Object.assign(globalThis, { nativePerformanceNow });
      loop.postFirst(() => {
        host.runApp();
        app.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
      });
    },
    // Expo's structuredClone can load only through its global.
    runModules: (ids: number[]) => loop.postFirst(() => [app.structuredClone, ids.map((id) => app.__r(id))]),
    waitUntil,
    waitFor: (wanted: Wanted) => waitUntil(() => find(wanted), wanted),
    type: (view: View, text: string) =>
      void loop.postFirst(() => send(view, 'topChange', { text, eventCount: Date.now() })),
    openLink: (url: string) =>
      void loop.postFirst(() => (callable.RCTDeviceEventEmitter?.() as DeviceEvents).emit('url', { url })),
  };
}

export type Phone = ReturnType<typeof createPhone>;

export const linkQuery = (fields: object): string =>
  Object.entries(fields)
    .map((pair) => pair.map((text) => encodeURIComponent(String(text))).join('='))
    .join('&');
