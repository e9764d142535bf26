import { SyncNews } from '@/components/sync/SyncNews';
import { SyncStatus } from '@/components/sync/SyncStatus';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Frame } from '@/components/ui/Frame';
import { ListRow } from '@/components/ui/ListRow';
import { colour } from '@/constants/tokens';
import { explainFailure } from '@/lib/account/server-error';
import { formatDateOrTime } from '@/lib/dates';
import { account, loadAccount, useAccount } from '@/stores/account/account';
import { entitlement, isPro, useBilling } from '@/stores/account/billing';
import { goTo } from '@/stores/app/navigation';
import { notify } from '@/stores/app/notice';

import { CredentialsForm } from './CredentialsForm';
import { UnclaimedWork } from './UnclaimedWork';

const logOut = () =>
  account.logOut().catch((error: unknown) => notify({ tone: 'problem', message: explainFailure(error) }));

function SignedIn({ email }: { email: string }) {
  const pro = useBilling(isPro);
  const { plan, expiresAt } = useBilling(entitlement);
  return (
    <>
      <Card>
        <ListRow inset icon="person-outline" title={email} detail="Signed in" testID="account-name" />
        <ListRow
          inset
          icon="ribbon-outline"
          title={pro ? `Pro, ${plan}` : 'Free plan'}
          detail={
            expiresAt === null
              ? undefined
              : `${pro ? 'Paid until' : 'Pro ended'}: ${formatDateOrTime(expiresAt)}`
          }
          testID="account-plan"
        />
      </Card>
      <SyncStatus />
      <SyncNews />
      <UnclaimedWork email={email} />
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        detail="Your projects stay on this device."
        onPress={logOut}
        testID="sign-out"
      />
      <ListRow
        icon="trash-outline"
        tint={colour.error}
        title="Delete account"
        detail="Erases your account and its synced copies."
        onPress={() => goTo('/delete-account')}
        testID="open-delete-account"
      />
    </>
  );
}

function SignIn() {
  const expired = useAccount((state) => state.expired);
  return (
    <CredentialsForm
      icon="cloud-outline"
      headline="Sign in to sync"
      hint={
        expired
          ? 'You were signed out. Your projects are safe on this device.'
          : 'Keep projects on your phone and tablet. Calculators work without an account.'
      }
      action="Sign in"
      alternatives={
        <>
          <Button
            icon="person-add-outline"
            label="Create an account"
            onPress={() => goTo('/register')}
            testID="open-register"
          />
          <Button
            look="plain"
            label="Forgot your password?"
            onPress={() => goTo('/reset-password')}
            testID="open-reset"
          />
        </>
      }
    />
  );
}

export function AccountScreen() {
  const { status, session, last } = useAccount();
  return (
    // Keyed, so that signing in or out starts from the top of the page.
    <Frame key={session?.uid} title="Account" testID="account">
      {status === 'failed' && (
        <Callout tone="error" message="Your sign-in couldn't be read from this device.">
          <Button label="Try again" onPress={loadAccount} />
        </Callout>
      )}
      {status === 'ready' && (session && last ? <SignedIn email={last.email} /> : <SignIn />)}
    </Frame>
  );
}
