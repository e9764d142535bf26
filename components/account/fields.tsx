import { SHORTEST_PASSWORD } from '@calc/contract';
import { type ComponentProps, useState } from 'react';

import { IconButton } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useAccount } from '@/stores/account/account';

type Props = Omit<ComponentProps<typeof TextField>, 'label'>;

let typedEmail: string | null = null;

/** What an account form opens with, so that an address is typed once across all of them. */
export const knownEmail = (): string => typedEmail ?? useAccount.getState().last?.email ?? '';

export const forgetTypedEmail = (): void => void (typedEmail = null);

function rememberEmail(text: string): void {
  typedEmail = text;
}

export function EmailField({ onChangeText, ...rest }: Props) {
  return (
    <TextField
      label="Email"
      icon="mail-outline"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      onChangeText={(text) => {
        rememberEmail(text);
        onChangeText?.(text);
      }}
      {...rest}
    />
  );
}

export function PasswordField({
  isNew,
  label = 'Password',
  ...rest
}: Props & { isNew?: boolean; label?: string }) {
  const [shown, setShown] = useState(false);
  const reveal = (
    <IconButton
      look="plain"
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      label={shown ? 'Hide the password' : 'Show the password'}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <TextField
      label={label}
      icon="lock-closed-outline"
      hint={isNew ? `At least ${SHORTEST_PASSWORD} characters.` : undefined}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={reveal}
      {...rest}
    />
  );
}
