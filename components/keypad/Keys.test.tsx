import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform, View } from 'react-native';

import { splitAtLengths } from '@/lib/measure/typeset';
import { openApp, tap } from '@/testing/screens';

import { pressCap } from './fingers';

jest.mock('@/lib/measure/typeset', () => {
  const actual = jest.requireActual('@/lib/measure/typeset');
  return { ...actual, splitAtLengths: jest.fn(actual.splitAtLengths) };
});

// On a pad 356 wide, keys are 60 apart each way. These are their columns and rows, and the places above them.
const PLACES = { 1: [0, 3], 2: [1, 3], 8: [1, 1], next: [4, 3], readout: [2, -1], left: [1, -1] };
const TEST_IDS = { readout: 'keypad-expression', left: 'turn-left' };

/** Sends touches as each platform's own dispatcher does: on Android, every finger goes to the first one's view. */
function thumbs() {
  let down = [];
  let first;
  const send = (handler, touch) =>
    act(() => {
      const event = { nativeEvent: { ...touch, changedTouches: [touch], touches: down } };
      const testID = TEST_IDS[touch.target] ?? `key-${touch.target}`;
      for (let view = screen.getByTestId(testID); view; view = view.parent) view.props[handler]?.(event);
    });
  return {
    async press(key) {
      if (!down.length) first = key;
      const target = Platform.OS === 'android' ? first : key;
      const [x, y] = PLACES[key].map((place) => place * 60 + 20);
      const identifier = [0, 1].find((id) => !down.some((touch) => touch.identifier === id));
      const touch = { key, identifier, target, pageX: x + 6, pageY: y + 500 };
      down = [...down, touch];
      await send('onTouchStart', touch);
    },
    async lift(key, { cancelled = false, slid = 0 } = {}) {
      const touch = down.find((each) => each.key === key);
      down = down.filter((each) => each !== touch);
      await send(cancelled ? 'onTouchCancel' : 'onTouchEnd', { ...touch, pageY: touch.pageY - slid });
    },
  };
}

async function openKeys() {
  await openApp('/calc/concrete');
  await tap('field-length');
  await screen.findByTestId('keypad-keys');
  View.prototype.measure.mockImplementation((answer) => answer(0, 0, 356, 296, 6, 500));
}

it('takes overlapping thumbs in the order that they land, Next among them', async () => {
  await openKeys();
  const { press, lift } = thumbs();
  await press('1');
  expect(screen.getByTestId('keypad-preview')).toHaveTextContent("1'");
  await press('2');
  await lift('1');
  await press('next');
  await lift('2');
  await press('8');
  await lift('next');
  await lift('8');

  const field = (name) => screen.getByTestId(`field-${name}`, { includeHiddenElements: true });
  expect(field('length')).toHaveTextContent("12'");
  expect(field('width')).toHaveTextContent("8'");
  expect(screen.getByTestId('keypad-input')).toHaveProp('value', '');
});

it('takes a turn between two lengths, though the thumbs overlap it on both sides', async () => {
  await openApp('/calc/right-angle?mode=outline');
  await tap('add-side');
  await screen.findByTestId('turn-left');
  const boxes = { 'keypad-keys': [356, 296, 6, 500], 'turn-left': [56, 48, 66, 446] };
  View.prototype.measure.mockImplementation(function (answer) {
    answer(0, 0, ...(boxes[this.props.testID] ?? [0, 0, 0, 0]));
  });
  const { press, lift } = thumbs();
  await press('1');
  await press('left');
  await lift('1');
  await press('2');
  await lift('left');
  await lift('2');

  const first = screen.getByTestId('item-sides.0', { includeHiddenElements: true });
  expect(first).toHaveTextContent(/AB1', then left/);
  expect(screen.getByTestId('keypad-expression')).toHaveTextContent('2');
});

it('takes keys while another finger rests on the sheet', async () => {
  await openKeys();
  const { press, lift } = thumbs();
  await press('readout');
  for (const key of ['2', '8', 'next', '1']) {
    await press(key);
    await lift(key);
  }
  expect(screen.getByTestId('field-length', { includeHiddenElements: true })).toHaveTextContent("28'");
  expect(screen.getByTestId('keypad-preview')).toHaveTextContent("1'");
});

it('takes back a touch that is cancelled or slides away, and keeps what the other thumb keyed', async () => {
  await openKeys();
  const { press, lift } = thumbs();
  const typed = () => screen.getByTestId('keypad-expression');
  await press('8');
  await lift('8', { slid: 80 });
  expect(typed()).toHaveTextContent('Type feet');

  await press('1');
  await lift('1', { slid: 20 });
  await press('8');
  await press('2');
  await lift('2');
  await lift('8', { cancelled: true });
  expect(typed()).toHaveTextContent('12');

  await press('8');
  await press('1');
  await lift('8', { cancelled: true });
  await lift('1', { cancelled: true });
  await press('next');
  await lift('next', { cancelled: true });
  expect(typed()).toHaveTextContent('12');
});

it('draws three texts again for a key, however long the sum', async () => {
  await openKeys();
  const { press, lift } = thumbs();
  const tapKey = async (key) => {
    await press(key);
    await lift(key);
  };
  await fireEvent.changeText(screen.getByTestId('keypad-input'), `1' 6 1/2" + 2' 6 1/2" + 1`);
  jest.mocked(splitAtLengths).mockClear();
  await tapKey('2');
  // Every text on every screen passes through there.
  expect(jest.mocked(splitAtLengths).mock.calls.flat().sort()).toEqual([
    `1' 6 1/2" + 2' 6 1/2" + 12`,
    `16' 1"`,
    `16' 1"`,
  ]);
  expect(screen.getByTestId('keypad-preview').children.join('')).toBe(`16'\u00A01"`);
});

it('takes a double tap on Next as one, though the key has become Calculate', async () => {
  await openApp('/calc/right-angle?mode=side');
  await tap('field-a');
  // On a busy phone the second touch reaches the key before the key is drawn as shielded.
  await act(() => [0, 1].forEach(() => pressCap('next', { x: 266, y: 700 })));
  expect(screen.getByTestId('key-next')).toHaveTextContent('Calculate', { exact: false });
});

it("takes a screen reader's tap", async () => {
  await openKeys();
  await fireEvent(screen.getByTestId('key-7'), Platform.OS === 'ios' ? 'accessibilityTap' : 'click', {
    nativeEvent: {},
  });
  expect(screen.getByTestId('keypad-preview')).toHaveTextContent("7'");
});
