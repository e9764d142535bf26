import { DeleteAccountRequest } from '@calc/contract';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Heading } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { colour, gap } from '@/constants/tokens';
import type { AfterDelete, Session } from '@/lib/account/account';
import { account, useAccount } from '@/stores/account/account';
import { goBack } from '@/stores/app/navigation';

import { PasswordField } from './fields';
import { useForm } from './use-form';

const CHOICES = [
  { value: 'keep', title: 'Keep them for me', detail: 'Only an account with this address can take them.' },
  {
    value: 'hand-on',
    title: 'Keep them for the next account',
    detail: 'Whoever signs in here can take them.',
  },
  { value: 'erase', title: 'Erase them too', detail: 'With their drafts and your company details.' },
] as const;

function Confirmation({ session }: { session: Session }) {
  const [after, setAfter] = useState<AfterDelete>('keep');
  const form = useForm(DeleteAccountRequest, { password: '' }, async ({ password }) => {
    await account.erase(session, password, after);
    goBack();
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
        This erases your account and everything synced to it, and can’t be undone. It does not cancel your
        subscription.
      </AppText>
      <View role="radiogroup" aria-label="Projects on this device">
        <Heading>Projects on this device</Heading>
        {CHOICES.map(({ value, title, detail }) => (
          <Touch
            key={value}
            testID={`after-delete-${value}`}
            role="radio"
            aria-checked={value === after}
            label={`${title}. ${detail}`}
            onPress={() => setAfter(value)}
            style={styles.choice}
          >
            <Icon
              name={value === after ? 'radio-button-on' : 'radio-button-off'}
              tint={value === after ? colour.accent : colour.muted}
            />
            <View style={styles.words}>
              <AppText tint={colour.text}>{title}</AppText>
              <AppText variant="small">{detail}</AppText>
            </View>
          </Touch>
        ))}
      </View>
      <PasswordField {...form.field('password')} />
      {form.failure && <Callout tone="error" message={form.failure} testID="account-failure" />}
    </Dialog>
  );
}

export function DeleteAccountDialog() {
  // Kept from the opening, since deleting ends the session before the dialog closes.
  const [session] = useState(() => useAccount.getState().session);
  return session ? <Confirmation session={session} /> : <Redirect href="/account" />;
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: gap.md, paddingVertical: gap.xs },
  words: { flex: 1 },
});
