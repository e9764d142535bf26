import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { isPro, showSignedOut, useBilling } from '@/stores/account/billing';
import { goTo } from '@/stores/app/navigation';

/** Says that the server ended the sign-in, until the user signs in again or dismisses it. */
export function SignedOutNotice() {
  const signedOut = useBilling((billing) => billing.signedOut);
  const pro = useBilling(isPro);
  if (!signedOut) return null;
  return (
    <Callout
      testID="signed-out"
      tone="warning"
      message={`You were signed out. Sign in again to sync${pro ? '' : ', and to use your account’s plan'}.`}
    >
      <ButtonRow>
        <Button testID="signed-out-sign-in" label="Sign in" grow onPress={() => goTo('/account')} />
        <Button testID="signed-out-dismiss" label="Not now" grow onPress={() => showSignedOut(false)} />
      </ButtonRow>
    </Callout>
  );
}
