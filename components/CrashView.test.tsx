import { screen } from 'expo-router/testing-library';

import { openApp, tap, tapKeys } from '@/testing/screens';

jest.mock('@/components/calculator/Summary', () => ({
  Summary() {
    throw new Error('A view broke');
  },
}));

it('offers a way home from a screen that threw, with the inputs kept', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await openApp();
  await tap('tile-fraction');
  await tap('field-value');
  await tapKeys(['7', '1/2', 'next']);
  await tap('crash-home');
  expect(screen.queryByTestId('crash')).toBeNull();

  await tap('tile-fraction');
  expect(await screen.findByTestId('field-value')).toHaveTextContent('7 1/2"');
});
