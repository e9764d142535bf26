import { LoginRequest, RegisterRequest } from '@calc/contract';
import { useFocusEffect } from 'expo-router';
import { type ComponentProps, useCallback, useRef } from 'react';

import type { TextInputHandle } from '@/components/ui/TextField';
import { account } from '@/stores/account/account';

import { EmailField, forgetTypedEmail, knownEmail, PasswordField } from './fields';
import { FormCard } from './FormCard';
import { useForm } from './use-form';

type Props = Omit<ComponentProps<typeof FormCard>, 'form' | 'children'> & {
  isNew?: boolean;
  onDone?: () => void;
};

/** Signs in, or with `isNew` makes the account first. */
export function CredentialsForm({ isNew, onDone, ...card }: Props) {
  const password = useRef<TextInputHandle>(null);
  const form = useForm(
    isNew ? RegisterRequest : LoginRequest,
    { email: knownEmail(), password: '' },
    async (credentials) => {
      await (isNew ? account.register(credentials) : account.logIn(credentials));
      forgetTypedEmail();
      onDone?.();
    },
  );
  // This form stays open under the others, where the address may have been typed or corrected.
  const { fill } = form;
  useFocusEffect(useCallback(() => fill((typed) => ({ ...typed, email: knownEmail() })), [fill]));
  return (
    <FormCard {...card} form={form}>
      <EmailField
        {...form.field('email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current?.focus()}
      />
      <PasswordField {...form.field('password')} ref={password} isNew={isNew} />
    </FormCard>
  );
}
