import type { IconName } from '@/constants/icons';

import { goTo } from './navigation';

export type Confirmation = { title: string; message: string; action: string; destructive?: boolean };

export type TextQuestion = {
  title: string;
  label: string;
  action: string;
  initial?: string;
  multiline?: boolean;
  /** An error keeps the dialog open; a hint does not. */
  check?: (text: string) => { error?: string; hint?: string };
  /** Runs before the dialog closes. A rejection shows its message and keeps the text. */
  save?: (text: string) => Promise<unknown>;
  inputTestID?: string;
};

export type PickerOption<Value extends string = string> = {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  destructive?: boolean;
};
export type Picker<Value extends string = string> = {
  title: string;
  options: readonly PickerOption<Value>[];
  selected?: Value;
};

export type Prompt =
  ({ kind: 'confirm' } & Confirmation) | ({ kind: 'text' } & TextQuestion) | ({ kind: 'pick' } & Picker);

const open = new Map<string, { prompt: Prompt; resolve: (answer: string | null) => void }>();
let count = 0;

function show(prompt: Prompt): Promise<string | null> {
  // A second prompt while one is waiting can only be a double tap.
  if (open.size) return Promise.resolve(null);
  const id = String(++count);
  return new Promise((resolve) => {
    open.set(id, { prompt, resolve });
    goTo(`/prompt/${id}`);
  });
}

export const promptFor = (id: string): Prompt | undefined => open.get(id)?.prompt;

export function answerPrompt(id: string, answer: string | null): void {
  open.get(id)?.resolve(answer);
  open.delete(id);
}

export const confirm = async (question: Confirmation): Promise<boolean> =>
  (await show({ kind: 'confirm', ...question })) !== null;

/** Resolves to the text as typed, or null when cancelled. */
export const askText = (question: TextQuestion): Promise<string | null> =>
  show({ kind: 'text', ...question });

export async function pick<Value extends string>(picker: Picker<Value>): Promise<Value | null> {
  const answer = await show({ kind: 'pick', ...picker });
  return picker.options.find(({ value }) => value === answer)?.value ?? null;
}
