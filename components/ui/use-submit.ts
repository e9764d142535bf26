import { useNavigation } from 'expo-router';
import { startTransition, useRef, useState } from 'react';

import { causeOf } from '@/lib/failure';
import { vibrate } from '@/stores/app/vibrate';
import { goBack } from '@/stores/app/navigation';
import { showError } from '@/stores/app/failures';

/** Runs a sheet's write once however fast it is tapped. The sheet closes on success, and stays to show a failure. */
export function useSubmit() {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const navigation = useNavigation();

  async function submit(write: () => unknown): Promise<void> {
    if (running.current) return;
    running.current = true;
    // Most writes are done before a spinner could be drawn, and must not wait for it.
    startTransition(() => setBusy(true));
    setFailure(undefined);
    try {
      await write();
      vibrate('success');
      // It may have been closed during the write, and then the screen behind must stay.
      if (navigation.isFocused()) goBack();
    } catch (cause) {
      vibrate('error');
      if (navigation.isFocused()) setFailure(causeOf(cause));
      else showError(causeOf(cause));
      running.current = false;
      setBusy(false);
    }
  }

  return { submit, busy, failure };
}
