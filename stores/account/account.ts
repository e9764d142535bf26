import type { ResetConfirmRequest } from '@calc/contract';
import { create } from 'zustand';

import { type AccountState, createAccount } from '@/lib/account/account';
import { backend } from '@/lib/device/backend';
import { eraseLogo } from '@/lib/device/logo';
import { deviceStorage } from '@/lib/device/storage';
import { tokenVault } from '@/lib/device/token';
import { attempt } from '@/stores/app/failures';
import { notify } from '@/stores/app/notice';
import { records } from '@/stores/projects/records';

import { forgetRefusedReceipt, setAccountTerm, showSignedOut } from './billing';
import { watchProfile } from './profile';

export const useAccount = create<AccountState & { status: 'loading' | 'ready' | 'failed' }>(() => ({
  status: 'loading',
  session: null,
  last: null,
  expired: false,
}));

// Only a sign-in switches profiles, so this is always in place before one.
watchProfile();

let freshSignIn = false;

/** True once after each sign-in. */
export function takeFreshSignIn(): boolean {
  const fresh = freshSignIn;
  freshSignIn = false;
  return fresh;
}

export const account = createAccount({
  backend,
  records,
  storage: deviceStorage,
  vault: tokenVault,
  onChange(state) {
    const { last: before, session, status } = useAccount.getState();
    freshSignIn ||= status === 'ready' && !session && !!state.session;
    useAccount.setState({ ...state, status: 'ready' });
    if (!state.expired) void showSignedOut(false);
    if (before && !state.session) void forgetRefusedReceipt();
    if (before && state.last && before.email !== state.last.email) {
      notify({ message: "The last account's work is put away until it signs in again." });
    }
  },
  onExpired: () => void showSignedOut(true),
  onDeleted(after, logoHash) {
    void attempt(() => eraseLogo(logoHash));
    const projects =
      after === 'erase'
        ? 'Its projects are erased from this device.'
        : 'Your projects are still on this device.';
    notify({ message: `Account deleted. ${projects}`, testID: 'account-deleted' });
  },
  onEntitlement: (entitlement) => void setAccountTerm(entitlement),
});

/** Never rejects: a failure shows as the status, and calling again retries. */
export async function loadAccount(): Promise<void> {
  await account.load().catch(() => useAccount.setState({ status: 'failed' }));
}

export const askForResetCode = (email: string): Promise<unknown> => backend.askForResetCode(email);

/** Sets the new password and signs in with it. Resolves to whether the sign-in worked too. */
export async function resetPassword(request: ResetConfirmRequest): Promise<boolean> {
  await backend.resetPassword(request);
  // The code is spent by now, so a failed sign-in must not send the user back to it.
  return account.logIn({ email: request.email, password: request.password }).then(
    () => true,
    () => false,
  );
}
