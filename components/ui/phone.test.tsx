import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { StyleSheet, TextInput } from 'react-native';

import { openPaywall } from '@/stores/account/billing';
import { openApp, pass, tap, tapKeys } from '@/testing/screens';

describe('the system keyboard', () => {
  const blurred = () => [
    ...new Set(TextInput.prototype.blur.mock.contexts.map(({ props }) => props?.testID)),
  ];
  const typeIn = async (testID) => fireEvent(await screen.findByTestId(testID), 'focus');
  beforeEach(() => TextInput.prototype.blur.mockClear());

  it('goes away before the keypad opens, and the keypad keeps its own focus', async () => {
    await openApp('/settings');
    await typeIn('setting-companyName');
    await tap('field-paintCoverage');
    await typeIn('keypad-input');
    await tapKeys(['4', 'back']);
    expect(blurred()).toEqual(['setting-companyName']);
  });

  it('goes away before a sheet that no tap opened', async () => {
    await openApp('/settings');
    await typeIn('setting-companyName');
    await act(async () => openPaywall());
    await screen.findByTestId('paywall');
    expect(blurred()).toEqual(['setting-companyName']);
  });

  it('stays for a button inside the field, and goes away for any other', async () => {
    await openApp('/account');
    await typeIn('account-password');
    await fireEvent.press(screen.getByLabelText(/^Show/));
    expect(blurred()).toEqual([]);
    await tap('account-submit');
    expect(blurred()).toEqual(['account-password']);
  });
});

it('keeps the bar, Calculate and the keypad inside the safe area', async () => {
  await openApp('/calc/stairs');
  await screen.findByTestId('calculate');
  const nativeEvent = { insets: { top: 59, right: 47, bottom: 34, left: 48 } };
  for (const provider of screen.container.queryAll(({ type }) => type === 'RNCSafeAreaProvider'))
    await fireEvent(provider, 'insetsChange', { nativeEvent });

  function paddingAround(testID, side) {
    let sum = 0;
    for (let view = screen.getByTestId(testID).parent; view; view = view.parent)
      sum += StyleSheet.flatten(view.props.style)?.[`padding${side}`] ?? 0;
    return sum;
  }
  expect(paddingAround('back', 'Top')).toBeGreaterThanOrEqual(59);
  expect(paddingAround('back', 'Left')).toBeGreaterThanOrEqual(48);
  expect(paddingAround('calculate', 'Bottom')).toBeGreaterThanOrEqual(34);
  await tap('field-rise');
  await screen.findByTestId('key-done');
  expect(paddingAround('key-done', 'Bottom')).toBeGreaterThanOrEqual(34);
  expect(paddingAround('key-done', 'Right')).toBeGreaterThanOrEqual(47);
});

it('shields the spot of a tap on the sheet that it opens, for half a second', async () => {
  const tapAt = async (testID, pageX, pageY) =>
    fireEvent.press(await screen.findByTestId(testID), { nativeEvent: { pageX, pageY } });
  // Keys take raw touches.
  async function touchDone() {
    const touch = { identifier: 0, pageX: 104, pageY: 597 };
    const nativeEvent = { ...touch, changedTouches: [touch], touches: [touch] };
    for (const name of ['touchStart', 'touchEnd'])
      await fireEvent(screen.getByTestId('key-done'), name, { nativeEvent });
  }
  await openApp('/calc/stairs');
  await tapAt('field-rise', 100, 600);
  const sheet = screen.getByTestId('scrim', { includeHiddenElements: true }).parent.parent;
  const shield = () => within(sheet).queryByTestId('tap-shield', { includeHiddenElements: true });
  expect(shield()).toHaveStyle({ left: 72, top: 572, width: 56, height: 56 });
  // A view that only has a layout is otherwise flattened away, and would stop no touch.
  expect(shield()).toHaveProp('collapsable', false);

  await touchDone();
  expect(screen.getByTestId('keypad')).toBeOnTheScreen();
  await pass(600);
  expect(shield()).toBeNull();
  await touchDone();
  expect(screen.queryByTestId('keypad')).toBeNull();
});
