import { useFocusEffect } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/components/ui/Callout';
import { Icon } from '@/components/ui/Icon';
import { colour, corner, gap, size } from '@/constants/tokens';
import { textScale } from '@/lib/device/text-scale';
import { summariseSync } from '@/lib/sync/summary';
import { useAccount } from '@/stores/account/account';
import { openPaywall } from '@/stores/account/billing';
import { retrySync, syncNow, useSync } from '@/stores/account/sync';
import { goTo } from '@/stores/app/navigation';
import { records, useRecords } from '@/stores/projects/records';

const MARKS = {
  local: { name: 'phone-portrait-outline', tint: colour.muted },
  synced: { name: 'cloud-done-outline', tint: colour.good },
  pending: { name: 'cloud-upload-outline', tint: colour.muted },
  error: { name: 'alert-circle-outline', tint: colour.error },
} as const;

const OFFERS = {
  'sign-in': { label: 'Sign in', onPress: () => goTo('/account') },
  plans: { label: 'See plans', onPress: openPaywall },
  retry: { label: 'Retry', onPress: retrySync },
};

function readUnsynced() {
  const { pending, error } = records.counts();
  return {
    pending,
    refused: error,
    incomplete: records.incomplete().size > 0,
    refusal: records.refused()[0]?.syncError,
  };
}

/** Where sync stands, with the way forward. Opening a screen that shows it starts a sync. `slim` is one line while all is well. */
export function SyncStatus({ slim = false }) {
  const { status, session, expired } = useAccount();
  const unsynced = useRecords(useShallow(readUnsynced));
  const { state, title, detail, offer } = summariseSync({
    ...useSync(),
    ...unsynced,
    signedIn: session !== null,
    expired,
  });
  useFocusEffect(syncNow);
  useAnnouncement(state === 'error' ? title : null);
  if (status === 'loading') return <View style={styles.bar} />;

  return (
    <View testID="sync-status" style={[styles.bar, slim && !offer && styles.slim]}>
      <View role="status" style={styles.summary}>
        <Icon {...MARKS[state]} />
        <View style={styles.words}>
          <AppText variant={slim ? 'small' : undefined} tint={colour.text}>
            {title}
          </AppText>
          {detail !== undefined && (offer || !slim) && <AppText variant="small">{detail}</AppText>}
        </View>
      </View>
      {offer && <Button {...OFFERS[offer]} testID={`sync-${offer}`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: gap.sm,
    // As tall without a button as with one, so that the list below never jumps under a thumb.
    minHeight: size.target + 2 * (gap.sm + 1),
    padding: gap.sm,
    paddingLeft: gap.md,
    borderRadius: corner.tile,
    borderWidth: 1,
    borderColor: colour.edge,
    backgroundColor: colour.bar,
  },
  slim: { minHeight: 0, padding: 0, borderWidth: 0, backgroundColor: 'transparent' },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150 * textScale(),
  },
  words: { flex: 1 },
});
