import * as Clipboard from 'expo-clipboard';
import { useKeepAwake } from 'expo-keep-awake';
import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { useBilling } from '@/stores/account/billing';
import { openApp, tap, tapKeys } from '@/testing/screens';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

it('says which stake to move, then takes a second reading', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await openApp(`/calc/right-angle?a=16&b=12&measured=${encodeURIComponent(`19' 11"`)}`);
  expect(
    await screen.findByRole('img', { name: /A is near left, B near right, D far left/ }),
  ).toBeOnTheScreen();
  expect(useKeepAwake).not.toHaveBeenCalled();

  await tap('calculate');
  expect(await screen.findByTestId('instruction')).toHaveTextContent(
    `Move D by 1 1/4" toward A's end, parallel to AB.`,
  );
  expect(useKeepAwake).toHaveBeenCalled();
  const spoken = /Move D by 1 and 1 quarter inches toward A's end/;
  expect(announce).toHaveBeenCalledWith(expect.stringMatching(spoken));
  expect(screen.getByRole('img', { name: spoken })).toHaveProp('testID', 'layout-diagram');

  await tap('swap-held');
  expect(screen.getByTestId('instruction')).toHaveTextContent(
    /^Move B by 1 11\/16" toward A's end, parallel to AD/,
  );

  await tap('measure-again');
  await tapKeys(['2', '0', 'next']);
  expect(await screen.findByTestId('verdict')).toHaveTextContent('Square');
  expect(screen.getAllByTestId('reading')).toHaveLength(2);
  expect(useBilling.getState().freeUsed).toBe(2);

  await tap('copy');
  expect(Clipboard.setStringAsync.mock.calls[0][0]).toContain(
    `Reading 1: BD 19' 11". Out of square, BD 1" short\nReading 2: BD 20'. Square`,
  );
});
