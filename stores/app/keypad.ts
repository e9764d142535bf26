import { create } from 'zustand';

import type { IconName } from '@/constants/icons';
import { measureOf, showEntry, textForEntry, type Display } from '@/lib/forms/entry';
import type { KeyedField } from '@/lib/forms/fields';
import { UNTOUCHED, type KeyedText, type OldValue } from '@/lib/forms/keyed-text';
import { readKeyed } from '@/lib/forms/read-field';
import { pressEquals, readKeyedText, type KeyedValue } from '@/lib/forms/read-keyed-text';

import { attempt } from './failures';
import { keepResult } from './last-results';
import { goBack, goTo } from './navigation';
import { useSettings } from './settings';
import { shieldUnderKey } from './tap-shield';
import { vibrate } from './vibrate';

/** Something to do once the keyed value is in its field, with the sheet still open. */
export type KeypadAction = {
  label: string;
  spokenLabel?: string;
  icon?: IconName;
  testID?: string;
  run: () => void;
};

/** One of the fields that Next goes through. `commit` gets text that the field's own rules accept, or '' when it was cleared. */
export type KeypadStop = {
  id: string;
  label: string;
  field: KeyedField;
  text: string;
  commit: (text: string) => void;
  /** Previews lengths as 46.65'. Left out, the preview follows the field on the screen behind. */
  decimalFeet?: boolean;
  /** A row of buttons above the keys, such as the turns of an outline. */
  actions?: readonly KeypadAction[];
  /** In place of going on to the following field. */
  next?: KeypadAction;
};

export type KeypadSequence = {
  stops: KeypadStop[];
  accent: string;
  /** What the Next key does on the last field. */
  finish?: { label: string; run: () => void };
};

type Keypad = {
  sequence: KeypadSequence | null;
  at: number;
  fieldText: string;
  keyed: KeyedText;
  /** What `keyed` means, read once for the sheet and the field behind it. */
  reading: KeyedValue;
  /** How much of the screen's foot the sheet covers, where the fields are. */
  height: number;
  /** The same for its right side, on a phone that is turned. */
  widthTaken: number;
  /** How the field on the screen behind shows its lengths. */
  display: Display;
};

const NOTHING_KEYED = { keyed: UNTOUCHED, reading: { kind: 'untouched' } } as const;
const CLOSED = { ...NOTHING_KEYED, sequence: null, height: 0, widthTaken: 0, display: {} };

export const useKeypad = create<Keypad>(() => ({ ...CLOSED, at: 0, fieldText: '' }));

export const activeStop = ({ sequence, at }: Keypad): KeypadStop | undefined => sequence?.stops[at];

export const displayOf = (keypad: Keypad): Display => ({
  precision: keypad.display.precision ?? useSettings.getState().fractionDenom,
  decimalFeet: activeStop(keypad)?.decimalFeet ?? keypad.display.decimalFeet,
});

/** For a sheet that is open already. */
export const goToStop = (sequence: KeypadSequence, at: number) =>
  useKeypad.setState({ ...NOTHING_KEYED, sequence, at, fieldText: sequence.stops[at]?.text ?? '' });

export function openKeypad(sequence: KeypadSequence, at = 0): void {
  goToStop(sequence, at);
  goTo('/keypad');
}

function oldValue(keypad: Keypad, field: KeyedField): OldValue {
  const { value, style } = readKeyed(field, keypad.fieldText);
  return value
    ? { text: showEntry(field, { value, style }, displayOf(keypad)), exact: { value, style } }
    : { text: keypad.fieldText };
}

/** `old` is given until something has been keyed, for the keys that mend a value or continue from it. */
export function changeKeyed(change: (keyed: KeyedText, old?: OldValue) => KeyedText): void {
  const keypad = useKeypad.getState();
  const field = activeStop(keypad)?.field;
  if (!field) return;
  vibrate('key');
  const keyed = change(keypad.keyed, keypad.keyed.length ? undefined : oldValue(keypad, field));
  useKeypad.setState({ keyed, reading: readKeyedText(field, keyed) });
}

function keepScratchResult(): void {
  const keypad = useKeypad.getState();
  const field = activeStop(keypad)?.field;
  if (field && measureOf(field) === 'any' && keypad.reading.kind === 'value' && keypad.reading.summed)
    void keepResult(textForEntry(field, keypad.reading));
}

/** The = key. */
export function totalKeyed(): void {
  const keypad = useKeypad.getState();
  const field = activeStop(keypad)?.field;
  if (!field) return;
  changeKeyed((keyed) => pressEquals(field, keyed, displayOf(keypad)));
  keepScratchResult();
}

/** Gives the field what the preview shows. False when what was keyed is invalid or ambiguous. */
function commitKeyed(): boolean {
  const keypad = useKeypad.getState();
  const { reading } = keypad;
  const stop = activeStop(keypad);
  if (!stop || reading.kind === 'error' || reading.kind === 'ask') return false;
  if (reading.kind === 'untouched') return true;
  const fieldText = reading.kind === 'value' ? textForEntry(stop.field, reading) : '';
  keepScratchResult();
  stop.commit(fieldText);
  useKeypad.setState({ ...NOTHING_KEYED, fieldText });
  return true;
}

/** However the sheet goes away, a valid value is kept, and an invalid one leaves the field as it was. */
export function leaveKeypad(sequence: KeypadSequence): void {
  if (useKeypad.getState().sequence !== sequence) return;
  void attempt(commitKeyed);
  useKeypad.setState(CLOSED);
}

/** Drops whatever has been keyed and not yet given to its field. */
export function closeKeypad(): void {
  useKeypad.setState(CLOSED);
  shieldUnderKey();
  goBack();
}

/** The sheet stays as it is on an invalid value, so that a user who is not looking can't carry on with the old one. */
export function commitThen(action: () => void): void {
  if (!commitKeyed()) return vibrate('error');
  vibrate('key');
  action();
}

export function confirmKeyed(key: 'done' | 'next'): void {
  const { sequence, at } = useKeypad.getState();
  if (!sequence) return;
  commitThen(() => {
    const own = sequence.stops[at]?.next;
    if (key === 'done') return closeKeypad();
    if (own) return own.run();
    if (at + 1 < sequence.stops.length) return goToStop(sequence, at + 1);
    closeKeypad();
    sequence.finish?.run();
  });
}
