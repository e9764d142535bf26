import { constants, createContext, runInContext, type Script } from 'node:vm';

import type { Platform } from './bundles';
import { createEventLoop } from './event-loop';
import { lenient, nativeModules } from './native-modules';
import { changeOfPlaces, routeOf, screensIn } from './screen-order';
import { createViews, textOf, within, type View } from './views';

type App = {
  RN$AppRegistry: { runApplication(name: string, surface: object): void };
};
type DeviceEvents = { emit(name: string, event: object): void };

const ERROR_LEVEL = 3;
const LONGEST_WAIT_MS = 30_000;
/** Longer than the shield against a double tap. */
const PAUSE_MS = 1000;

/** A bare JavaScript engine, with no DOM and no network, and the native side that a release bundle expects. */
export function createPhone(platform: Platform, config: object) {
  const stored = new Map<string, string>();
  const faults: unknown[] = [];
  const fail = (why: unknown) => faults.push(why) > 0;
  const loop = createEventLoop();
  const routesShown = new Set<string>();
  let stack: View[] = [];
  const screens = () => stack.filter(({ props }) => props.activityState !== 0);
  const { root, manager, dom, send } = createViews(loop, (committed) => {
    const before = stack;
    stack = screensIn(committed);
    const change = changeOfPlaces(before, stack);
    if (change) fail(change);
    for (const screen of screens()) routesShown.add(routeOf(screen));
  });
  const callable: Record<string, () => unknown> = {};

  const engine = Object.assign(createContext(constants.DONT_CONTEXTIFY), {
    ...loop.globals,
    ...nativeModules({ platform, config, stored, loop, dom }),
    nativeFabricUIManager: lenient(manager),
    nativeLoggingHook: (message: string, level: number) => level >= ERROR_LEVEL && fail(new Error(message)),
    RN$Bridgeless: true,
    RN$handleException: fail,
    RN$registerCallableModule: (name: string, load: () => unknown) => (callable[name] = load),
    __nativeComponentRegistry__hasComponent: () => true,
    HermesInternal: { hasPromise: () => true },
    TextEncoder,
    TextDecoder,
    atob,
    btoa,
  });
  (runInContext('Date', engine) as DateConstructor).now = () => Math.round(Date.now() + loop.skipped());

  /** The last one, which is on the screen in front. */
  const find = (wanted: string | ((view: View) => unknown)) =>
    within(root).findLast(typeof wanted === 'string' ? ({ props }) => props.testID === wanted : wanted);

  const screenText = () => textOf(screens().at(-1) ?? root);

  async function run(done: () => unknown, ms: number) {
    const finished = await loop.runUntil(() => faults.length || done(), ms);
    if (faults.length) throw faults.splice(0)[0];
    return finished;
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

  async function settle() {
    await run(() => false, PAUSE_MS);
    // The app catches what a screen throws, and shows it there.
    const crash = find('crash');
    if (crash) throw new Error(`The app shows: ${textOf(crash)}`);
  }

  return {
    stored,
    routesShown,
    find,
    screens,
    screenText,
    settle,
    async tap(view: View) {
      touch(view, 'topTouchStart');
      await run(() => false, 80);
      touch(view, 'topTouchEnd');
      await settle();
    },
    async swipeBack() {
      send(screens().at(-1) ?? root, 'topDismissed', { dismissCount: 1 });
      await settle();
    },
    launch(bundle: Script) {
      bundle.runInContext(engine);
      (engine as unknown as App).RN$AppRegistry.runApplication('main', {
        rootTag: 1,
        initialProps: {},
        fabric: true,
      });
    },
    // Expo's structuredClone can load only through its global.
    runModules: (ids: number[]) => runInContext(`structuredClone; [${ids}].forEach((id) => __r(id))`, engine),
    wait: (ms: number) => run(() => false, ms),
    async waitFor(wanted: Parameters<typeof find>[0]): Promise<View> {
      await run(() => find(wanted), LONGEST_WAIT_MS);
      const view = find(wanted);
      if (!view) throw new Error(`Nothing showed for ${wanted}. The screen says: ${screenText()}`);
      return view;
    },
    type: (view: View, text: string) => send(view, 'topChange', { text, eventCount: Date.now() }),
    openLink: (url: string) => (callable.RCTDeviceEventEmitter?.() as DeviceEvents).emit('url', { url }),
  };
}

export type Phone = ReturnType<typeof createPhone>;
