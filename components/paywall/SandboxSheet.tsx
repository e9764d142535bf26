import { useEffect } from 'react';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Labelled';
import { expireNow, isPro, useBilling, useSandbox } from '@/stores/account/billing';

const OUTCOMES = [
  { value: 'succeed', label: 'Succeed' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'fail', label: 'Fail' },
] as const;

export function SandboxSheet() {
  const outcome = useSandbox((sandbox) => sandbox.outcome);
  const pro = useBilling(isPro);
  const running = useBilling(({ receipt }) => receipt !== null && receipt.expiresAt > Date.now());
  useEffect(() => void useSandbox.load(), []);

  return (
    <BottomSheet title="Billing sandbox" testID="sandbox">
      <AppText>
        This version talks to no store and charges nothing. Use these controls to try each case.
      </AppText>
      <Labelled label="The next purchase will">
        <ChipChoice
          testID="sandbox"
          label="The next purchase will"
          options={OUTCOMES}
          value={outcome}
          onChange={(next) => void useSandbox.update({ outcome: next })}
        />
      </Labelled>
      <Labelled
        label={pro ? 'You are Pro' : 'You are on the free plan'}
        hint="Ends a subscription bought on this device. Offline, it is trusted for 7 more days."
      >
        <Button
          testID="sandbox-expire"
          look="danger"
          icon="hourglass-outline"
          label="Expire now"
          disabled={!running}
          onPress={expireNow}
        />
      </Labelled>
    </BottomSheet>
  );
}
