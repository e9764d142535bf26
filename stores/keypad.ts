import { create } from 'zustand';

import type { KeyedField } from '@/lib/calculators/fields';
import { readEntry, UNTOUCHED, type Entry } from '@/lib/calculators/keypad-entry';
import { entryText } from '@/lib/calculators/read-field';

import { feel } from './feel';
import { goBack, goTo } from './navigation';

/** One field on the keypad's run. `commit` gets text that the field's own rules accept, or '' when it was cleared. */
export type KeypadStop = {
  id: string;
  label: string;
  field: KeyedField;
  text: string;
  commit: (text: string) => void;
};

export type KeypadRun = {
  stops: KeypadStop[];
  accent: string;
  /** What the Next key does on the last field. */
  finish?: { label: string; run: () => void };
};

type Keypad = { run: KeypadRun | null; at: number; entry: Entry; height: number };

export const useKeypad = create<Keypad>(() => ({ run: null, at: 0, entry: UNTOUCHED, height: 0 }));

export const activeStop = ({ run, at }: Keypad): KeypadStop | undefined => run?.stops[at];

export function openKeypad(run: KeypadRun, at = 0): void {
  useKeypad.setState({ run, at, entry: UNTOUCHED });
  goTo('/keypad');
}

export function changeEntry(change: (entry: Entry) => Entry): void {
  feel('key');
  useKeypad.setState(({ entry }) => ({ entry: change(entry) }));
}

/** Gives the field what the preview shows. False when there is nothing sound to give. */
function commitEntry(): boolean {
  const keypad = useKeypad.getState();
  const stop = activeStop(keypad);
  if (!stop) return false;
  const reading = readEntry(stop.field, keypad.entry);
  if (reading.kind === 'value') stop.commit(entryText(stop.field, reading.value));
  if (reading.kind === 'empty') stop.commit('');
  return reading.kind !== 'error' && reading.kind !== 'ask';
}

/** However the sheet goes away, a sound entry is kept and any other leaves the field as it was. */
export function leaveKeypad(run: KeypadRun): void {
  if (useKeypad.getState().run !== run) return;
  commitEntry();
  useKeypad.setState({ run: null, entry: UNTOUCHED, height: 0 });
}

/** Done or Next. The sheet stays on an entry that it can't take, so that a glance away costs no wrong number. */
export function confirmEntry(key: 'done' | 'next'): void {
  const { run, at } = useKeypad.getState();
  if (!run) return;
  if (!commitEntry()) return feel('refused');
  feel('key');
  if (key === 'next' && at + 1 < run.stops.length)
    return useKeypad.setState({ at: at + 1, entry: UNTOUCHED });
  useKeypad.setState({ run: null, entry: UNTOUCHED, height: 0 });
  goBack();
  if (key === 'next') run.finish?.run();
}
