import type { GenericSchema } from 'valibot';
import { create } from 'zustand';

import { deviceStorage } from '@/lib/device/storage';
import { DEVICE_WIDE } from '@/lib/records/profiles';
import { savedValue, type Trouble } from '@/lib/storage/saved-value';

import { notify } from './notice';
import { onProfileSwitch, profileStorage } from './profile-storage';

const MESSAGES: Record<Trouble, (what: string) => string> = {
  unreadable: (what) => `Your ${what} could not be read from this device. Nothing stored was changed.`,
  damaged: (what) => `Your stored ${what} could not be understood and were set aside.`,
  newer: (what) => `Your ${what} were stored by a newer version. Update the app to use them.`,
  unsaved: (what) => `Your ${what} could not be saved. The device's storage may be full.`,
};

/**
 * A zustand hook over one stored object. `schema` must accept `{}`.
 * `what` is its plural name in messages, or null for what can be worked out again, whose loss needs no word.
 */
export function persisted<T extends object>(
  key: string,
  what: string | null,
  schema: GenericSchema<unknown, T>,
) {
  const deviceWide = DEVICE_WIDE.includes(key);
  function open() {
    const opened = savedValue<T>({
      storage: deviceWide ? deviceStorage : profileStorage(),
      key: `calc:${key}`,
      schema,
      onChange: (value): void => void (opened === saved && store.setState(value, true)),
      onTrouble: (trouble) => what && notify({ tone: 'problem', message: MESSAGES[trouble](what) }),
    });
    return opened;
  }
  let saved = open();
  const store = create<T>(() => saved.installed);

  if (!deviceWide) {
    onProfileSwitch(() => {
      const wasInUse = saved.isLoaded();
      saved = open();
      store.setState(saved.installed, true);
      if (wasInUse) void saved.load();
    });
  }
  return Object.assign(store, {
    isLoaded: () => saved.isLoaded(),
    load: () => saved.load(),
    update: (changes: Partial<T>) => saved.update(changes),
  });
}
