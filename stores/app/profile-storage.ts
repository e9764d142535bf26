import { deviceStorage } from '@/lib/device/storage';
import { readKeyPrefix } from '@/lib/records/profiles';
import type { Slots } from '@/lib/storage/key-value';

const listeners = new Set<() => void>();

/** It keeps to the profile that it first read, so that a write under way can't land in the next one's keys. */
function forProfileInUse(): Slots {
  let prefix: Promise<string> | null = null;
  async function scoped(key: string): Promise<string> {
    try {
      return (await (prefix ??= readKeyPrefix(deviceStorage))) + key;
    } catch (failure) {
      prefix = null;
      throw failure;
    }
  }
  return {
    getItem: async (key) => deviceStorage.getItem(await scoped(key)),
    setItem: async (key, text) => deviceStorage.setItem(await scoped(key), text),
    removeItem: async (key) => deviceStorage.removeItem(await scoped(key)),
  };
}

let current = forProfileInUse();

/** Keys that belong to the profile in use. Reading them does not wait for its records. */
export const profileStorage = (): Slots => current;

export const onProfileSwitch = (listener: () => void): void => void listeners.add(listener);

export function switchProfileStorage(): void {
  current = forProfileInUse();
  listeners.forEach((listener) => listener());
}
