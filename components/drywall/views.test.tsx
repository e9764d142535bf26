import { screen, waitFor, within } from 'expo-router/testing-library';

import { useBilling } from '@/stores/account/billing';
import { useCutTicks } from '@/stores/calculator/cut-ticks';
import { openApp, tap, tapKeys } from '@/testing/screens';

it('measures a wall and its door, draws the plan, and keeps a tick', async () => {
  await openApp('/calc/drywall?mode=walls&sheet=4x12&doors=1');
  await tap('add-wall');
  await tapKeys(['1', '2', 'next', 'next']);

  // 96 less 21 sq ft, with 10%, is 1.7 sheets.
  expect(await screen.findByTestId('result-primary')).toHaveTextContent('2 sheets');
  await tap('place-openings');
  await tap('center-opening');
  await tap('calculate');
  await waitFor(() => expect(screen.queryByTestId('plan-unplaced')).toBeNull());

  const plan = within(screen.getByTestId('hanging-plan'));
  expect(plan.getByRole('img', { name: /Drawing of Wall 1/ })).toBeOnTheScreen();
  expect(
    plan.getByRole('checkbox', { name: /^A, 144 inches by 48 inches.*Door: 54 inches to 90 inches/ }),
  ).not.toBeChecked();
  await tap('surface-piece-A');
  await tap('cut-list');
  await waitFor(() => expect(screen.getByTestId('sheet-piece-A')).toBeChecked());
  expect(useCutTicks.getState().plans).toEqual([{ fingerprint: expect.any(String), letters: ['A'] }]);

  await tap('size-4x8');
  await waitFor(() => expect(screen.getByTestId('size-4x8')).toBeChecked());
  expect(screen.getByTestId('result-primary')).toHaveTextContent('3 sheets');
  expect(screen.getByTestId('surface-piece-A')).not.toBeChecked();
  expect(useBilling.getState().freeUsed).toBe(2);
});
