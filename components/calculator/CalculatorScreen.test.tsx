import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { useBilling } from '@/stores/account/billing';
import { openApp, tap, tapKeys } from '@/testing/screens';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

it('goes from Home to a gold sheet count on the keypad, with haptics, and copies it', async () => {
  await openApp();
  await tap('tile-drywall');
  await tap('field-length');
  expect(await screen.findByTestId('keypad-input')).toHaveProp('showSoftInputOnFocus', false);
  await tapKeys(['1', '2', 'next', '1', '0', 'next', 'next']);

  // 44' of wall, 8' high, is 352 sq ft; with 10% that is 12.1 sheets.
  expect(await screen.findByTestId('result-primary')).toHaveTextContent('13 sheets');
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(7);
  expect(useBilling.getState().freeUsed).toBe(1);

  await tap('copy');
  expect(Clipboard.setStringAsync.mock.calls[0][0]).toMatch(/^Drywall: 13 sheets\n[^]*Length: 12'/);
});

it('pre-fills from a link and reads lengths aloud as words', async () => {
  await openApp(`/calc/fraction?value=${encodeURIComponent(`3' 5 3/8"`)}`);
  expect(await screen.findByLabelText('Length or sum, 3 feet 5 and 3 eighths inches')).toBeOnTheScreen();
  expect(screen.queryByTestId('result-panel')).toBeNull();
  await tap('calculate');
  expect(await screen.findByTestId('result-primary')).toHaveTextContent('41.375 in');
});

it('closes the top sheet first on going back, and keeps what was keyed', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const pressBack = () =>
    act(async () => {
      if (Platform.OS === 'ios') router.back();
      else listen.mock.calls.findLast(([event]) => event === 'hardwareBackPress')[1]();
    });
  await openApp();
  await tap('tile-stairs');
  await tap('field-rise');
  await tapKeys(['9', 'ft']);

  await pressBack();
  await waitFor(() => expect(screen.queryByTestId('keypad')).toBeNull());
  expect(screen.getByTestId('field-rise')).toHaveTextContent("9'");
  await pressBack();
  await waitFor(() => expect(screen.queryByTestId('calculate')).toBeNull());
  expect(screen.getByTestId('credit-badge')).toBeOnTheScreen();
});
