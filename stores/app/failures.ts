import { causeOf } from '@/lib/failure';

import { vibrate } from './vibrate';
import { notify } from './notice';
import { records } from '@/stores/projects/records';

export function showError(message: string): void {
  vibrate('error');
  notify({ tone: 'problem', message });
}

/** Runs an action from a menu or a button, where a failure has no field to stand beside. */
export async function attempt(action: () => unknown, otherwise?: string): Promise<void> {
  try {
    await action();
  } catch (failure) {
    showError(causeOf(failure, otherwise));
  }
}

export function offerUndo(message: string, undo: () => Promise<unknown>, testID?: string): void {
  const profile = records.profileId();
  // After a switch of accounts, undoing would put one user's work among another's.
  const run = () => void (records.profileId() === profile && attempt(undo));
  notify({ message, testID, action: { label: 'Undo', run } });
}
