import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow, IconButton } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Frame } from '@/components/ui/Frame';
import { ListRow } from '@/components/ui/ListRow';
import { useSubmit } from '@/components/ui/use-submit';
import { gap } from '@/constants/tokens';
import { FREE_USES, isUpgrade, type PlanId } from '@/lib/billing/entitlement';
import type { Plan } from '@/lib/billing/service';
import { formatDateOrTime } from '@/lib/dates';
import { causeOf, ExplainedError } from '@/lib/failure';
import { loadAccount, useAccount } from '@/stores/account/account';
import {
  billingService,
  buy,
  entitlement,
  freeUsesLeft,
  receiptIsAnothers,
  restorePurchase,
  isPro,
  runningPlan,
  useBilling,
} from '@/stores/account/billing';
import { goBack, goTo } from '@/stores/app/navigation';
import { notify } from '@/stores/app/notice';

import { PlanCard } from './PlanCard';

const BENEFITS = [
  { icon: 'infinite-outline', title: 'Unlimited calculations' },
  { icon: 'folder-outline', title: 'Projects, with one order list' },
  { icon: 'sync-outline', title: 'Sync between phone and tablet' },
  { icon: 'document-text-outline', title: 'PDFs with your name and logo' },
] as const;

const NO_STORE = 'The store could not be reached. Try again.';
const ANOTHERS = "This device's subscription belongs to another account.";
const THANKS = 'Pro is on. Thank you.';

function Standing() {
  const forProjects = useLocalSearchParams().for === 'projects';
  const standing = useBilling((billing) => {
    const { plan, expiresAt } = entitlement(billing);
    if (isPro(billing) && expiresAt)
      return `You have Pro on the ${plan} plan. Paid until: ${formatDateOrTime(expiresAt)}.`;
    const left = freeUsesLeft(billing);
    const uses = left
      ? `You have ${left} of ${FREE_USES} free calculations left.`
      : `You have used your ${FREE_USES} free calculations.`;
    return [
      receiptIsAnothers(billing) && `${ANOTHERS} This one needs its own.`,
      expiresAt && 'Your subscription has ended. Your projects can still be viewed and exported.',
      forProjects && 'Saving and editing projects needs Pro.',
      uses,
      'The fraction converter is always free.',
    ]
      .filter(Boolean)
      .join(' ');
  });
  return <AppText>{standing}</AppText>;
}

/** Someone whose Pro comes with their account must not be led to pay twice. */
function SignInOffer() {
  const { status, session, expired } = useAccount();
  const pro = useBilling(isPro);
  useEffect(() => void loadAccount(), []);
  if (status === 'loading' || session || pro) return null;
  const signIn = (
    <Button
      testID="paywall-sign-in"
      icon="person-outline"
      label={expired ? 'Sign in' : 'Already have Pro? Sign in'}
      onPress={() => router.replace('/account')}
    />
  );
  return expired ? (
    <Callout tone="warning" message="You were signed out. If your account has Pro, sign in to get it back.">
      {signIn}
    </Callout>
  ) : (
    signIn
  );
}

async function purchase(plan: PlanId): Promise<void> {
  const outcome = await buy(plan);
  if (outcome.status === 'cancelled')
    throw new ExplainedError('The purchase was cancelled. Nothing was charged.');
  if (outcome.status === 'failed')
    throw new ExplainedError(`The purchase failed. ${outcome.reason} Nothing was charged.`);
  notify({ message: THANKS });
}

async function restore(): Promise<void> {
  const found = await restorePurchase();
  if (found === 'ended')
    throw new ExplainedError('Your last subscription has ended, so there is nothing to restore.');
  if (found === 'none') throw new ExplainedError('No purchase was found to restore.');
  if (found === 'anothers') throw new ExplainedError(ANOTHERS);
  notify({ message: found === 'account' ? 'Pro is already on, through your account.' : THANKS });
}

export function PaywallScreen() {
  // Null when the store could not be asked for them.
  const [plans, setPlans] = useState<Plan[] | null>([]);
  // Read once, so that a purchase doesn't change the button as the screen closes.
  const [atOpening] = useState(() => runningPlan());
  // A plan can still end while the screen is open.
  const current = useBilling(runningPlan) && atOpening;
  const [chosen, setChosen] = useState<PlanId>(current ?? 'monthly');
  const keeps = current !== null && !isUpgrade(current, chosen);
  const { submit, busy, failure } = useSubmit({ closes: true, explain: (cause) => causeOf(cause, NO_STORE) });
  useEffect(() => {
    billingService()
      .getPlans()
      .then(setPlans, () => setPlans(null));
  }, []);

  const problem = plans ? failure : NO_STORE;
  const plan = plans?.find(({ id }) => id === chosen);
  return (
    <Frame
      title="Go Pro"
      testID="paywall"
      bar={
        <>
          <AppText variant="figure" role="heading" aria-level={1} style={styles.title}>
            Go Pro
          </AppText>
          <IconButton testID="paywall-close" icon="close" label="Close" onPress={goBack} />
        </>
      }
      footer={
        <>
          {problem && <Callout testID="paywall-message" tone="error" message={problem} />}
          <Button
            testID="paywall-buy"
            look="filled"
            large
            label={keeps ? 'Keep my plan' : current ? 'Switch to yearly' : 'Subscribe'}
            caption={keeps ? 'Nothing to pay' : plan && `${plan.price} ${plan.period}`}
            disabled={!plan}
            busy={busy}
            onPress={() => submit(() => keeps || purchase(chosen))}
          />
        </>
      }
    >
      <Standing />
      <SignInOffer />
      <View role="radiogroup" aria-label="Plan" style={styles.plans}>
        {plans?.map((offer) => (
          <PlanCard
            key={offer.id}
            plan={offer}
            selected={offer.id === chosen}
            current={offer.id === current}
            onPress={() => setChosen(offer.id)}
          />
        ))}
      </View>
      {current && chosen !== current && (
        <AppText>
          {keeps
            ? 'You can switch to monthly when your paid year ends.'
            : 'The year starts when your paid month ends.'}
        </AppText>
      )}
      <Callout tone="note" message="Purchases in this version are a sandbox and charge nothing." />
      <Card>
        {BENEFITS.map((benefit) => (
          <ListRow key={benefit.title} inset {...benefit} />
        ))}
      </Card>
      <ButtonRow>
        <Button
          testID="paywall-restore"
          icon="refresh-outline"
          label="Restore"
          grow
          disabled={busy}
          onPress={() => submit(restore)}
        />
        <Button
          testID="open-sandbox"
          icon="flask-outline"
          label="Sandbox"
          grow
          onPress={() => goTo('/sandbox')}
        />
      </ButtonRow>
    </Frame>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 }, plans: { gap: gap.sm } });
