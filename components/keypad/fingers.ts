import { create } from 'zustand';

import type { ViewHandle } from '@/components/ui/Touch';
import type { Point } from '@/lib/drawing/scene';
import { backspace, CLEARED, pressKey, pressOperator, type KeyedText } from '@/lib/forms/keyed-text';
import { OPERATORS, type Operator } from '@/lib/measure/sums';
import { attempt } from '@/stores/app/failures';
import {
  activeStop,
  changeKeyed,
  commitThen,
  confirmKeyed,
  totalKeyed,
  useKeypad,
  type KeypadAction,
} from '@/stores/app/keypad';
import { acceptTap } from '@/stores/app/tap-shield';

import type { Cap } from './pads';

// Keys take raw touches. A Pressable holds React Native's one responder, and so loses a second thumb's tap.
// A key acts as it goes down, and is taken back if the touch is cancelled or slides away.

/** A key of the pad, or one of the field's own buttons above it. */
export type Key = Cap | KeypadAction;

/** Next, Done, = and a field's buttons can't be taken back, so their finger is `waiting` until it lifts. */
type Finger = { id: number; cap: Key; at: Point; waiting: boolean };

/** Each finger that is down. */
export const useFingers = create<{ down: Finger[] }>(() => ({ down: [] }));

const SLID_OFF = 48;

export const isOperator = (cap: Cap): cap is Operator => cap in OPERATORS;

const confirms = (cap: Key) => cap === 'next' || cap === 'done';

/** A field's buttons share one shield, since a tap can change which button is where. */
export const ACTION_ROW = 'actions';

export const nameOf = ({ label, spokenLabel = label }: KeypadAction): string => spokenLabel;

/** The buttons on show, for finding the one under a finger that was sent to another view. */
export const actionViews = new Map<KeypadAction, ViewHandle>();

/** Another finger may have moved the keypad on, so the button is taken from the field that is now being keyed. */
function runAction(pressed: KeypadAction): void {
  const action = activeStop(useKeypad.getState())?.actions?.find((each) => nameOf(each) === nameOf(pressed));
  if (action) commitThen(action.run);
}

/** The keys that led to `now`, each with the spot of its touch and what stood before it. */
let edits: { cap: Cap; at: Point | null; before: KeyedText }[] = [];
let now: KeyedText | undefined;

function act(cap: Key, at: Point | null): void {
  if (typeof cap === 'object') return runAction(cap);
  if (confirms(cap)) return confirmKeyed(cap);
  if (cap === 'equals') return totalKeyed();
  const before = useKeypad.getState().keyed;
  if (cap === 'back') changeKeyed(backspace);
  else if (cap === 'clear') changeKeyed(() => CLEARED);
  else if (isOperator(cap)) changeKeyed((keyed, old) => pressOperator(keyed, cap, old));
  else changeKeyed((keyed) => pressKey(keyed, cap));
  edits = [...(before === now ? edits : []), { cap, at, before }];
  now = useKeypad.getState().keyed;
}

/** Undoes one finger's key, and presses again those that other fingers have pressed since. */
function takeBack(finger: Finger): void {
  const place = edits.findIndex(({ at }) => at === finger.at);
  const [undone, ...later] = place < 0 || now !== useKeypad.getState().keyed ? [] : edits.splice(place);
  if (!undone) return;
  now = undone.before;
  changeKeyed(() => undone.before);
  for (const { cap, at } of later) act(cap, at);
}

/** `at` is null for a keyboard or a screen reader. */
export function pressCap(cap: Key, at: Point | null): void {
  const shielded = typeof cap === 'object' ? ACTION_ROW : confirms(cap) && cap;
  // A key on a sheet that is closing would only lower the shield.
  if (!useKeypad.getState().sequence || !acceptTap(at, shielded ? { key: shielded } : 'nothing')) return;
  void attempt(() => act(cap, at));
}

export function fingerDown(id: number, cap: Key, at: Point): void {
  const others = useFingers.getState().down.filter((finger) => finger.id !== id);
  const waiting = confirms(cap) || cap === 'equals' || typeof cap === 'object';
  useFingers.setState({
    down: [...others.map((finger) => ({ ...finger, waiting: false })), { id, cap, at, waiting }],
  });
  // Keys act in the order that they went down, so a digit that overlaps Next goes to the next field.
  for (const finger of others) if (finger.waiting) pressCap(finger.cap, finger.at);
  if (!waiting) pressCap(cap, at);
}

/** `at` is null for a touch that was cancelled. */
export function fingerUp(id: number, at: Point | null): void {
  const { down } = useFingers.getState();
  const lifted = down.find((finger) => finger.id === id);
  if (!lifted) return;
  useFingers.setState({ down: down.filter((finger) => finger !== lifted) });
  if (!at || Math.hypot(at.x - lifted.at.x, at.y - lifted.at.y) >= SLID_OFF) takeBack(lifted);
  else if (lifted.waiting) pressCap(lifted.cap, lifted.at);
}

/** A key that is taken away under a finger never hears it lift. */
export const forgetFingers = (): void => useFingers.setState({ down: [] });
