import { useFormActions } from '@/components/form/form-context';
import { ExplainedError } from '@/lib/failure';
import type { Form } from '@/lib/forms/fields';
import type { Changes } from '@/lib/forms/form';
import { sameData } from '@/lib/same-data';
import { offerUndo } from '@/stores/projects/undo';

/** Takes readings out of a result, at no cost, and offers Undo. */
export function useRemoval() {
  const { applyResultChoice, currentForm } = useFormActions();
  return (message: string, changesFor: (form: Form) => Changes): void => {
    const before = currentForm();
    const changes = changesFor(before);
    applyResultChoice(changes);
    const after = currentForm();
    offerUndo(message, () => {
      // Putting the old readings back would overwrite newer ones, or join another layout.
      if (!sameData(after, currentForm()))
        throw new ExplainedError("The layout has changed since, so it can't be put back.");
      applyResultChoice(Object.fromEntries(Object.keys(changes).map((name) => [name, before[name] ?? ''])));
    });
  };
}
