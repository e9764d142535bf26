import { DeleteAccountRequest } from '@calc/contract';
import { Redirect } from 'expo-router';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Dialog } from '@/components/ui/Dialog';
import type { Session } from '@/lib/account/account';
import { account, useAccount } from '@/stores/account/account';
import { goBack } from '@/stores/app/navigation';
import { notify } from '@/stores/app/notice';

import { PasswordField } from './fields';
import { useForm } from './use-form';

function Confirmation({ session }: { session: Session }) {
  const form = useForm(DeleteAccountRequest, { password: '' }, async ({ password }) => {
    await account.erase(session, password);
    goBack();
    notify({ message: 'Account deleted. Your projects are still on this device.' });
  });
  const close = () => form.busy || goBack();
  const buttons = (
    <>
      <Button label="Cancel" look="plain" grow disabled={form.busy} onPress={goBack} />
      <Button
        label="Delete account"
        look="danger"
        grow
        busy={form.busy}
        onPress={form.submit}
        testID="account-submit"
      />
    </>
  );
  return (
    <Dialog
      title="Delete your account?"
      buttons={buttons}
      tapOutsideCloses={false}
      onClose={close}
      testID="delete-account"
    >
      <AppText>
        This erases your account and everything synced to it, and can’t be undone. Projects on this device
        stay. It does not cancel your subscription.
      </AppText>
      <PasswordField {...form.field('password')} autoFocus />
      {form.failure && <Callout tone="error" message={form.failure} testID="account-failure" />}
    </Dialog>
  );
}

export function DeleteAccountDialog() {
  // Kept from the opening, since deleting ends the session before the dialog closes.
  const [session] = useState(() => useAccount.getState().session);
  return session ? <Confirmation session={session} /> : <Redirect href="/account" />;
}
