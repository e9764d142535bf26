import type { GenericSchema } from 'valibot';
import { create } from 'zustand';

import { deviceStorage } from '@/lib/device/storage';
import { savedValue, type Trouble } from '@/lib/storage/saved-value';

import { notify } from './notice';

const MESSAGES: Record<Trouble, (what: string) => string> = {
  unreadable: (what) => `Your ${what} could not be read from this device. Nothing stored was changed.`,
  damaged: (what) => `Your stored ${what} could not be understood and were set aside.`,
  newer: (what) => `Your ${what} were stored by a newer version. Update the app to use them.`,
  unsaved: (what) => `Your ${what} could not be saved. The device's storage may be full.`,
};

/** A zustand hook over one stored object. `what` is its plural name in messages; `schema` must accept `{}`. */
export function persisted<T extends object>(key: string, what: string, schema: GenericSchema<unknown, T>) {
  const saved = savedValue<T>({
    storage: deviceStorage,
    key: `calc:${key}`,
    schema,
    onChange: (value) => store.setState(value, true),
    onTrouble: (trouble) => notify({ tone: 'problem', message: MESSAGES[trouble](what) }),
  });
  const store = create<T>(() => saved.installed);
  return Object.assign(store, { isLoaded: saved.isLoaded, load: saved.load, update: saved.update });
}
