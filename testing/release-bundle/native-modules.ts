import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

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
    get: (own, name: string) => (ABSENT.test(name) ? undefined : lenient(own[name] ?? {})),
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

class Emitter {
  #events = new EventEmitter();
  addListener(name: string, listener: () => void) {
    this.#events.on(name, listener);
    return { remove: () => this.#events.off(name, listener) };
  }
}

type Setup = {
  platform: Platform;
  config: object;
  stored: Map<string, string>;
  loop: EventLoop;
  dom: object;
};

/** React Native's and Expo's native modules, with no more in them than the app's screens ask for. */
export function nativeModules({ platform, config, stored, loop, dom }: Setup) {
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
    NativeMicrotasksCxx: { queueMicrotask },
    NativeIdleCallbacksCxx: loop.idleCallbacks,
    NativePerformanceCxx: { now: loop.now, timeOrigin: () => 0, getSupportedPerformanceEntryTypes: () => [] },
    IntentAndroid: { getInitialURL: async () => null },
    LinkingManager: { getInitialURL: async () => null },
    RNCSafeAreaContext: { initialWindowMetrics: null },
    RNCNetInfo: { getCurrentState: async () => ({ type: 'none', isConnected: false, details: null }) },
    RNCAsyncStorage: asyncStorage(stored, loop),
    ReanimatedModule: { installTurboModule: () => true },
    RNGestureHandlerModule: { installUIRuntimeBindings: () => true },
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
      FileSystemDirectory: class extends FileSystemEntry {},
      FileSystemUploadTask: Emitter,
      FileSystemDownloadTask: Emitter,
      documentDirectory: 'file:///documents/',
      cacheDirectory: 'file:///cache/',
    },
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
