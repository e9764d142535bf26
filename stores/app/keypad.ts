import { create } from 'zustand';

import type { KeyedField } from '@/lib/forms/fields';
import { readKeyedText, UNTOUCHED, type KeyedText } from '@/lib/forms/keyed-text';
import { textForValue } from '@/lib/forms/read-field';

import { attempt } from './failures';
import { goBack, goTo } from './navigation';
import { vibrate } from './vibrate';

/** Something to do once the keyed value is in its field, with the sheet still open. `icon` is an Ionicons name. */
export type KeypadAction = {
  label: string;
  spokenLabel?: string;
  icon?: string;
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
  run: KeypadSequence | null;
  at: number;
  keyed: KeyedText;
  height: number;
  decimalFeet: boolean;
};

export const useKeypad = create<Keypad>(() => ({
  run: null,
  at: 0,
  keyed: UNTOUCHED,
  height: 0,
  decimalFeet: false,
}));

export const activeStop = ({ run, at }: Keypad): KeypadStop | undefined => run?.stops[at];

export function openKeypad(run: KeypadSequence, at = 0): void {
  useKeypad.setState({ run, at, keyed: UNTOUCHED });
  goTo('/keypad');
}

export function changeKeyed(change: (keyed: KeyedText) => KeyedText): void {
  vibrate('key');
  useKeypad.setState(({ keyed }) => ({ keyed: change(keyed) }));
}

/** Gives the field what the preview shows. False when what was keyed is invalid or ambiguous. */
function commitKeyed(): boolean {
  const keypad = useKeypad.getState();
  const stop = activeStop(keypad);
  if (!stop) return false;
  const reading = readKeyedText(stop.field, keypad.keyed);
  if (reading.kind === 'value') stop.commit(textForValue(stop.field, reading.value));
  if (reading.kind === 'empty') stop.commit('');
  return reading.kind !== 'error' && reading.kind !== 'ask';
}

/** However the sheet goes away, a valid value is kept, and an invalid one leaves the field as it was. */
export function leaveKeypad(run: KeypadSequence): void {
  if (useKeypad.getState().run !== run) return;
  void attempt(commitKeyed);
  useKeypad.setState({ run: null, keyed: UNTOUCHED, height: 0 });
}

export function closeKeypad(): void {
  useKeypad.setState({ run: null, keyed: UNTOUCHED, height: 0 });
  goBack();
}

/** The sheet stays as it is on an invalid value, so that a user who is not looking can't carry on with the old one. */
export function commitThen(action: () => void): void {
  if (!commitKeyed()) return vibrate('error');
  vibrate('key');
  useKeypad.setState({ keyed: UNTOUCHED });
  action();
}

export function confirmKeyed(key: 'done' | 'next'): void {
  const { run, at } = useKeypad.getState();
  if (!run) return;
  commitThen(() => {
    const own = run.stops[at]?.next;
    if (key === 'done') return closeKeypad();
    if (own) return own.run();
    if (at + 1 < run.stops.length) return useKeypad.setState({ at: at + 1 });
    closeKeypad();
    run.finish?.run();
  });
}
