import { useNavigation } from 'expo-router';
import { startTransition, useRef, useState } from 'react';

import { causeOf } from '@/lib/failure';
import { feel } from '@/stores/feel';
import { goBack } from '@/stores/navigation';
import { complain } from '@/stores/projects-feedback';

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
      feel('done');
      // It may have been closed during the write, and then the screen behind must stay.
      if (navigation.isFocused()) goBack();
    } catch (cause) {
      feel('refused');
      if (navigation.isFocused()) setFailure(causeOf(cause));
      else complain(causeOf(cause));
      running.current = false;
      setBusy(false);
    }
  }

  return { submit, busy, failure };
}
