import { causeOf, ExplainedError } from '@/lib/failure';

import { reportError } from './diagnostics';
import { notify } from './notice';
import { vibrate } from './vibrate';

export function showError(message: string): void {
  vibrate('error');
  notify({ tone: 'problem', message });
}

/** A failure with no words for the user is a fault in the app, so it goes to diagnostics. */
export function reportUnexplained(failure: unknown): void {
  if (!(failure instanceof ExplainedError)) void reportError(failure);
}

/** Runs a handler or a background step at once. Whatever it throws is shown and reported, so this never rejects. */
export async function attempt(action: () => unknown, otherwise?: string): Promise<void> {
  try {
    await action();
  } catch (failure) {
    showError(causeOf(failure, otherwise));
    reportUnexplained(failure);
  }
}
