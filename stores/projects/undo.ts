import { notify, type Notice } from '@/stores/app/notice';

import { records } from './records';

export function offerUndo(
  message: string,
  undo: () => unknown,
  testID?: string,
  tone?: Notice['tone'],
): void {
  const profile = records.profileId();
  // After a switch of accounts, undoing would put one user's work among another's.
  const run = () => (profile === null || records.profileId() === profile) && undo();
  notify({ message, testID, tone, action: { label: 'Undo', run } });
}
