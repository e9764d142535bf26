import { createContext, type RefObject } from 'react';

type Field = RefObject<{ blur(): void } | null>;

let typedIn: Field | undefined;

/** Only a field for words counts. The keypad's own input shows no keyboard, and must keep its focus. */
export function noteTyping(field: Field): void {
  typedIn = field;
}

/** The field that last brought up the system keyboard. Blurring it puts the keyboard away, if it still has it. */
export const fieldTypedIn = () => typedIn?.current;

/** True for the buttons inside a field, such as "Show password", after which the user types on. */
export const KeepsKeyboard = createContext(false);
