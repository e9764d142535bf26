import { useNavigation } from 'expo-router';
import { startTransition, useRef, useState } from 'react';

import { causeOf } from '@/lib/failure';
import { reportUnexplained, showError } from '@/stores/app/failures';
import { goBack } from '@/stores/app/navigation';
import { vibrate } from '@/stores/app/vibrate';

type Options = {
  /** Closes the sheet or dialog once the action has succeeded. */
  closes?: boolean;
  /** Puts a failure into words. */
  explain?: (failure: unknown) => string;
};

/** Runs a screen's action once, however often it is asked while busy, and keeps its failure for the screen to show. */
export function useSubmit({ closes, explain = causeOf }: Options = {}) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const navigation = useNavigation();

  async function submit(action: () => unknown): Promise<void> {
    if (running.current) return;
    running.current = true;
    // Most actions are done before a spinner could be drawn, and must not wait for it.
    startTransition(() => setBusy(true));
    setFailure(undefined);
    try {
      await action();
      if (closes) {
        vibrate('success');
        // If the user closed it during the action, the screen behind must stay.
        if (navigation.isFocused()) goBack();
        return;
      }
    } catch (cause) {
      reportUnexplained(cause);
      setFailure(explain(cause));
      if (navigation.isFocused()) vibrate('error');
      else showError(explain(cause));
    }
    running.current = false;
    setBusy(false);
  }

  return { submit, busy, failure };
}
