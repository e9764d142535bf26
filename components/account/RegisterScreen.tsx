import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Frame } from '@/components/ui/Frame';

import { CredentialsForm } from './CredentialsForm';

const toAccount = () => router.dismissTo('/account');

export function RegisterScreen() {
  return (
    <Frame title="New account" testID="register">
      <CredentialsForm
        isNew
        icon="person-add-outline"
        headline="Create an account"
        hint="With Pro, it keeps your projects and logo on all your devices."
        action="Create account"
        onDone={toAccount}
        alternatives={<Button look="plain" label="I already have an account" onPress={toAccount} />}
      />
    </Frame>
  );
}
