import type { Vault } from '@/lib/account/account';

import { deviceStorage } from './storage';

const KEY = 'session';

/** A browser has no secure store. */
export const tokenVault: Vault = {
  read: () => deviceStorage.getItem(KEY),
  write: (secret) => deviceStorage.setItem(KEY, secret),
  clear: () => deviceStorage.removeItem(KEY),
};
