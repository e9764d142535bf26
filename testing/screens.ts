import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { checked } from '@/lib/billing/entitlement';
import { useBilling, useSandbox } from '@/stores/account/billing';

/** Renders the whole app at a link. Stores and storage last for the whole test file. */
export async function openApp(link = '/') {
  await renderRouter('./app', { initialUrl: link });
}

export const tap = async (testID) => fireEvent.press(await screen.findByTestId(testID));

export async function tapKeys(keys) {
  for (const key of keys) await tap(`key-${key}`);
}

/** Lets time go by, on the router's fake clock. */
export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Call it before `openApp`. */
export async function becomePro(expiresAt = Date.now() + 20 * 86_400_000) {
  const receipt = { id: 'receipt-1', plan: 'monthly', expiresAt };
  await useSandbox.update({ receipt });
  await useBilling.update({ receipt, fromStore: checked(receipt, Date.now()) });
}
