import type { Platform } from './bundles';
import type { EventLoop } from './event-loop';
import { SCREEN } from './views';

type Modules = Record<string, object>;
type Reply = (error: null, result?: unknown) => void;

/** What only Expo Go, a development build or an older architecture has. */
const ABSENT =
  /^(?:ExpoGo|EXDev|ExpoUpdates|ExpoObserve|ExpoAppMetrics|NativeUnimodule|PlatformLocal|RNC_|Timing)/;

/** `known`, with a method that does nothing under any other name. */
export const lenient = <T extends object>(known: T): T =>
  new Proxy(known, {
    get(own, name) {
      if (name in own || typeof name !== 'string' || !/^(?!then$)[a-z]/.test(name))
        return Reflect.get(own, name);
      if (name === 'getConstants') return () => own;
      if (name === 'addListener') return () => ({ remove() {} });
      return name.endsWith('Async') ? async () => null : () => {};
    },
  });

const byName = (known: Modules): Modules =>
  new Proxy(known, {
    get: (own, name: string) => (ABSENT.test(name) && !own[name] ? undefined : lenient(own[name] ?? {})),
  });

function asyncStorage(stored: Map<string, string>, { post }: EventLoop) {
  const answer = (reply: Reply, result?: unknown) => void post(() => reply(null, result));
  return {
    getAllKeys: (reply: Reply) => answer(reply, [...stored.keys()]),
    multiGet: (keys: string[], reply: Reply) =>
      answer(
        reply,
        keys.map((key) => [key, stored.get(key) ?? null]),
      ),
    multiSet: (pairs: [string, string][], reply: Reply) =>
      answer(
        reply,
        pairs.forEach((pair) => stored.set(...pair)),
      ),
    multiRemove: (keys: string[], reply: Reply) =>
      answer(
        reply,
        keys.forEach((key) => stored.delete(key)),
      ),
  };
}

/** A file or folder that takes any write and keeps none. */
class FileSystemEntry {
  exists = false;
  constructor(readonly uri: string) {}
  validatePath() {}
  create() {}
  write() {}
}

/** It has nothing to tell. */
class Emitter {
  addListener() {
    return { remove() {} };
  }
}

const randomUUID = () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => Math.floor(Math.random() * 16).toString(16));

export type Setup = {
  platform: Platform;
  /** The `expo` of app.json. */
  config: object;
  /** More native modules, or other answers, for an app that is not this one. */
  turbo?: Modules;
  expo?: Modules;
};

type Parts = { stored: Map<string, string>; loop: EventLoop; dom: object; noteFault: (why: unknown) => void };

/** React Native's and Expo's native modules, with no more in them than the app's screens ask for. */
export function nativeModules({ platform, config, ...more }: Setup, { stored, loop, dom, noteFault }: Parts) {
  const size = { ...SCREEN, scale: 3, fontScale: 1 };
  const turbo = byName({
    PlatformConstants: {
      Version: 35,
      osVersion: '18.0',
      reactNativeVersion: { major: 0, minor: 88, patch: 0 },
    },
    DeviceInfo: { Dimensions: { window: size, screen: size } },
    SourceCode: {
      scriptURL: platform === 'ios' ? 'file:///app/main.jsbundle' : 'assets://index.android.bundle',
    },
    AppState: { initialAppState: 'active' },
    I18nManager: { isRTL: false },
    Appearance: { getColorScheme: () => 'dark' },
    NativeDOMCxx: dom,
    NativeMicrotasksCxx: {
      queueMicrotask: (run: () => void) => void Promise.resolve().then(run).catch(noteFault),
    },
    NativeIdleCallbacksCxx: loop.idleCallbacks,
    NativePerformanceCxx: { now: loop.now, timeOrigin: () => 0, getSupportedPerformanceEntryTypes: () => [] },
    IntentAndroid: { getInitialURL: async () => null },
    LinkingManager: { getInitialURL: async () => null },
    RNCSafeAreaContext: { initialWindowMetrics: null },
    RNCNetInfo: { getCurrentState: async () => ({ type: 'none', isConnected: false, details: null }) },
    RNCAsyncStorage: asyncStorage(stored, loop),
    ReanimatedModule: { installTurboModule: () => true },
    RNGestureHandlerModule: { installUIRuntimeBindings: () => true },
    ...more.turbo,
  });
  const modules = byName({
    ExponentConstants: { manifest: config, executionEnvironment: 'bare' },
    ExpoCrypto: { randomUUID },
    ExpoCryptoAES: { EncryptionKey: Emitter, SealedData: Emitter },
    ExpoFetchModule: { NativeRequest: Emitter, NativeResponse: Emitter },
    ExpoAsset: { downloadAsync: async (uri: string) => uri },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoSecureStore: { getValueWithKeyAsync: async () => null },
    FileSystem: {
      FileSystemFile: class extends FileSystemEntry {},
      FileSystemDirectory: class extends FileSystemEntry {
        exists = true;
        listAsRecords() {
          return [];
        }
      },
      FileSystemUploadTask: Emitter,
      FileSystemDownloadTask: Emitter,
      documentDirectory: 'file:///documents/',
      cacheDirectory: 'file:///cache/',
    },
    ...more.expo,
  });
  return {
    nativeModuleProxy: turbo,
    expo: {
      modules,
      EventEmitter: Emitter,
      NativeModule: Emitter,
      SharedObject: Emitter,
      SharedRef: Emitter,
      uuidv4: randomUUID,
      getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
      installOnUIRuntime() {},
    },
    // Worklets are packed for the UI thread and never run.
    __workletsModuleProxy: new Proxy(
      {},
      { get: (_, name: string) => () => (name.startsWith('create') ? {} : undefined) },
    ),
    __reanimatedModuleProxy: lenient({ getSettledUpdates: () => [] }),
  };
}
