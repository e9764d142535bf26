import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';

import { backend } from '@/lib/device/backend';
import { isPro } from '@/stores/account/billing';
import { reportError } from '@/stores/app/diagnostics';
import { useSettings } from '@/stores/app/settings';
import { openApp, tap } from '@/testing/screens';

// axios gets no replies under these presets; lib/sync/engine.test.ts runs it against the server.
jest.mock('@/lib/device/backend', () => {
  const entitlement = { plan: 'yearly', expiresAt: Date.now() + 86_400_000 };
  return {
    backend: {
      logIn: jest.fn(async ({ email }) => ({ token: 'the-token', uid: 'ana', email, entitlement })),
      logOut: jest.fn(async () => ''),
      sendReceipt: async () => ({ entitlement }),
      pull: async () => ({ records: [], cursor: 'a.0', more: false, entitlement, logoHash: null }),
      sendDiagnostic: jest.fn(() => Promise.reject(new Error('offline'))),
    },
  };
});
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

test('signing in keeps the token in the secure store alone and brings Pro; signing out ends both', async () => {
  await openApp('/account');
  await tap('account-submit');
  expect(screen.getAllByTestId('field-error')).toHaveLength(2);

  await fireEvent.changeText(screen.getByTestId('account-email'), ' Ana@Example.com');
  await fireEvent.changeText(screen.getByTestId('account-password'), 'plumb and level');
  await tap('account-submit');
  await screen.findByText('Everything is synced');
  expect(backend.logIn.mock.calls).toEqual([[{ email: 'ana@example.com', password: 'plumb and level' }]]);
  expect(await getItemAsync('session')).toContain('the-token');
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'the-token',
  );
  expect(isPro()).toBe(true);

  await tap('sign-out');
  await screen.findByText('Sign in to sync');
  expect([await getItemAsync('session'), isPro()]).toEqual([null, false]);
});

test('an error is reported without its message, a failure is dropped, and nothing goes after an opt-out', async () => {
  await reportError(new RangeError('Okafor kitchen is 12\' 6"'));
  expect(backend.sendDiagnostic.mock.calls).toEqual([
    [
      {
        appVersion: expect.any(String),
        platform: Platform.OS,
        error: 'RangeError',
        frames: expect.any(Array),
      },
    ],
  ]);
  await act(() => useSettings.update({ diagnostics: false }));
  await reportError(new Error('again'));
  expect(backend.sendDiagnostic).toHaveBeenCalledTimes(1);
});
