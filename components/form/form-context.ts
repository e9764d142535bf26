import { createContext, use } from 'react';

import type { Fields, Form } from '@/lib/forms/fields';
import type { Changes, Path } from '@/lib/forms/form';
import type { FieldError } from '@/lib/forms/read-form';

/** These never change while the screen is open, so using them causes no render. */
export type FormActions = {
  fields: Fields;
  /** The filled form as it is now, for a handler that may run long after it was made, such as an Undo. */
  currentForm: () => Form;
  /** Changes inputs, which puts the result out of date. */
  edit: (changes: Changes) => void;
  /** Changes a choice that is no measurement and works the result again, at no cost. */
  applyResultChoice: (changes: Changes) => void;
  /** As a press of Calculate. */
  calculate: () => void;
  /** Opens the keypad on a field. Next then goes through `run`, or else the field's neighbours. */
  openField: (path: Path, run?: Path[]) => void;
};

export type FormState = {
  /** With every untouched field's initial text filled in. */
  form: Form;
  errors: FieldError[];
  /** Counts refused presses of Calculate, each of which brings the first error into view. */
  refusals: number;
};

export const FormActionsContext = createContext<FormActions | null>(null);
export const FormStateContext = createContext<FormState>({ form: {}, errors: [], refusals: 0 });

export function useFormActions(): FormActions {
  const actions = use(FormActionsContext);
  if (!actions) throw new Error('This component belongs inside a form');
  return actions;
}

export const useFormState = (): FormState => use(FormStateContext);

/** A field's error, and whether to bring it into view, as `Labelled` takes them. */
export function useFieldMarks(path: Path): { error?: string; attention: number | false } {
  const { errors, refusals } = useFormState();
  const error = errors.find((candidate) => candidate.path === path);
  return { error: error?.message, attention: error !== undefined && error === errors[0] && refusals };
}
