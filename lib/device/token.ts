import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { Vault } from '@/lib/account/account';

const KEY = 'session';

export const tokenVault: Vault = {
  read: () => getItemAsync(KEY),
  // Readable if the phone locks during a sync, and never carried to another phone by a backup.
  write: (secret) => setItemAsync(KEY, secret, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  clear: () => deleteItemAsync(KEY),
};
