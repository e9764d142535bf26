import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { backend } from '@/lib/device/backend';
import { openApp, pass, tap } from '@/testing/screens';

jest.mock('@/lib/device/backend', () => {
  const entitlement = { plan: 'yearly', expiresAt: Date.now() + 86_400_000 };
  return {
    backend: {
      logIn: async ({ email }) => ({ token: 'the-token', uid: 'ana', email, entitlement }),
      sendReceipt: async () => ({ entitlement }),
      pull: jest.fn(async () => ({ records: [], cursor: 'a.0', more: false, entitlement, logoHash: null })),
    },
  };
});
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null, setItemAsync: async () => {} }));

async function emit(listeners, event) {
  await act(async () => listeners.forEach((listener) => listener(event)));
  await pass(100);
}

const setAppState = (state) =>
  emit(
    AppState.addEventListener.mock.calls.flatMap(([name, listener]) => (name === 'change' ? [listener] : [])),
    state,
  );

function setConnected(isConnected) {
  NetInfo.fetch.mockResolvedValue({ isConnected });
  return emit(NetInfo.addEventListener.mock.calls.flat(), { isConnected });
}

it('syncs on returning to the foreground and on reconnecting, but not with no signal', async () => {
  await openApp('/account');
  await fireEvent.changeText(await screen.findByTestId('account-email'), 'ana@example.com');
  await fireEvent.changeText(screen.getByTestId('account-password'), 'plumb and level');
  await tap('account-submit');
  await screen.findByText('Everything is synced');
  await pass(2000);
  backend.pull.mockClear();

  await setAppState('background');
  expect(backend.pull).toHaveBeenCalledTimes(0);
  await setAppState('active');
  expect(backend.pull).toHaveBeenCalledTimes(1);

  await setConnected(false);
  await setAppState('active');
  expect(backend.pull).toHaveBeenCalledTimes(1);
  await setConnected(true);
  expect(backend.pull).toHaveBeenCalledTimes(2);
  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});
