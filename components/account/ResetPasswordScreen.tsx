import { RESET_CODE_DIGITS, RESET_CODE_MINUTES, ResetConfirmRequest, ResetRequest } from '@calc/contract';
import { router } from 'expo-router';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Frame } from '@/components/ui/Frame';
import { TextField } from '@/components/ui/TextField';
import { askForResetCode, resetPassword } from '@/stores/account/account';
import { notify } from '@/stores/app/notice';

import { EmailField, forgetTypedEmail, knownEmail, PasswordField } from './fields';
import { FormCard } from './FormCard';
import { useForm } from './use-form';

function AskForCode({ onNext }: { onNext: () => void }) {
  const form = useForm(ResetRequest, { email: knownEmail() }, ({ email }) =>
    askForResetCode(email).then(onNext),
  );
  return (
    <FormCard
      icon="key-outline"
      headline="Forgot your password?"
      hint="We'll email you a code to choose a new one."
      action="Send the code"
      form={form}
      alternatives={<Button look="plain" label="I already have a code" onPress={onNext} />}
    >
      <EmailField {...form.field('email')} enterKeyHint="send" />
    </FormCard>
  );
}

function EnterCode({ onBack }: { onBack: () => void }) {
  const form = useForm(
    ResetConfirmRequest,
    { email: knownEmail(), code: '', password: '' },
    async (request) => {
      const signedIn = await resetPassword(request);
      forgetTypedEmail();
      router.dismissTo('/account');
      notify({ message: signedIn ? 'Password changed.' : 'Password changed. Sign in with the new one.' });
    },
  );
  return (
    <FormCard
      icon="mail-open-outline"
      headline="Check your email"
      hint={`If this address has an account, its code is on the way and works for ${RESET_CODE_MINUTES} minutes.`}
      action="Set the password"
      form={form}
      alternatives={
        <>
          <AppText variant="small" centred>
            No code? Check your spam folder and the spelling of the address, then send a new one. If none
            comes, back up your projects, create a new account and restore them there.
          </AppText>
          <Button look="plain" label="Send a new code" onPress={onBack} />
        </>
      }
    >
      <EmailField {...form.field('email')} />
      <TextField
        {...form.field('code')}
        label={`${RESET_CODE_DIGITS}-digit code`}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField {...form.field('password')} isNew label="New password" />
    </FormCard>
  );
}

export function ResetPasswordScreen() {
  const [hasCode, setHasCode] = useState(false);
  return (
    <Frame key={String(hasCode)} title="Reset password" testID="reset-password">
      {hasCode ? (
        <EnterCode onBack={() => setHasCode(false)} />
      ) : (
        <AskForCode onNext={() => setHasCode(true)} />
      )}
    </Frame>
  );
}
