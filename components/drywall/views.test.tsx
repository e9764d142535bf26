import { screen, waitFor } from 'expo-router/testing-library';

import { useBilling } from '@/stores/account/billing';
import { openApp, tap, tapKeys } from '@/testing/screens';

it('measures a wall and its door, and changes the sheet at no cost', async () => {
  await openApp('/calc/drywall?mode=walls&sheet=4x12&doors=1');
  await tap('add-wall');
  await tapKeys(['1', '2', 'done']);
  await tap('calculate');

  // 96 less 21 sq ft, with 10%, is 1.7 sheets.
  expect(await screen.findByTestId('result-primary')).toHaveTextContent('2 sheets');
  await tap('place-openings');
  await tap('center-opening');
  await tap('calculate');
  await waitFor(() => expect(screen.queryByTestId('plan-unplaced')).toBeNull());

  await tap('size-4x8');
  await waitFor(() => expect(screen.getByTestId('size-4x8')).toBeChecked());
  expect(screen.getByTestId('result-primary')).toHaveTextContent('3 sheets');
  expect(useBilling.getState().freeUsed).toBe(2);
});
