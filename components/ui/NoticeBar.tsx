import { useIsFocused, useRoute } from 'expo-router';
import { useEffect, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { colour, corner, gap, size } from '@/constants/tokens';
import { textScale } from '@/lib/device/text-scale';
import { dismissNotice, settleNotice, showNoticeOn, useNotice, type Notice } from '@/stores/app/notice';

import { AppText } from './AppText';
import { Button, IconButton } from './Button';
import { useAnnouncement } from './Callout';
import { Icon } from './Icon';

// A notice's time runs from its first showing, so that changing screens does not restart it.
const shownUntil = new WeakMap<Notice, number>();

/** A screen that its own action closes is gone by then. A tap settles the notice sooner. */
const SETTLING_MS = 500;

function Bar({ notice }: { notice: Notice }) {
  const { message, tone, action, testID = 'notice' } = notice;
  const problem = tone === 'problem';
  const screen = useRoute().key;
  useAnnouncement(message);
  useLayoutEffect(() => {
    showNoticeOn(screen);
    const timer = setTimeout(settleNotice, SETTLING_MS);
    return () => clearTimeout(timer);
  }, [notice, screen]);
  useEffect(() => {
    if (notice.tone === 'problem') return;
    const until = shownUntil.get(notice) ?? Date.now() + (notice.action ? 10_000 : 4000);
    shownUntil.set(notice, until);
    const timer = setTimeout(dismissNotice, until - Date.now());
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <View testID={testID} role={problem ? 'alert' : 'status'} style={styles.bar}>
      <Icon
        name={problem ? 'alert-circle-outline' : 'checkmark-circle-outline'}
        tint={problem ? colour.error : colour.good}
      />
      <AppText
        variant="strong"
        numberOfLines={problem ? undefined : 3}
        style={[styles.message, { flexBasis: action ? 100 * textScale() : 0 }]}
      >
        {message}
      </AppText>
      {action && (
        <Button
          label={action.label}
          testID="notice-action"
          onPress={() => {
            dismissNotice();
            return action.run();
          }}
        />
      )}
      <IconButton look="plain" icon="close" label="Dismiss" onPress={dismissNotice} />
    </View>
  );
}

/** The latest notice, on whichever screen is in front. */
export function NoticeBar() {
  const notice = useNotice((state) => state.notice);
  return useIsFocused() && notice ? <Bar notice={notice} /> : null;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    alignSelf: 'center',
    gap: gap.sm,
    width: '94%',
    maxWidth: size.content - gap.xxl,
    marginVertical: gap.sm,
    padding: gap.xs,
    paddingLeft: gap.md,
    borderRadius: corner.tile,
    borderWidth: 1,
    borderColor: colour.inputEdge,
    backgroundColor: colour.card,
  },
  message: { flexGrow: 1, flexShrink: 1, minWidth: 0, paddingVertical: gap.xs },
});
