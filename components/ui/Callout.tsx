import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { colour, corner, gap, tintedEdge, tintedFill } from '@/constants/tokens';
import { speak } from '@/lib/measure/speak';

import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  error: { icon: 'alert-circle-outline', tint: colour.error },
  warning: { icon: 'warning-outline', tint: colour.warning },
  note: { icon: 'information-circle-outline', tint: colour.accent },
  done: { icon: 'checkmark-circle-outline', tint: colour.good },
} as const;

/** Has a phone's screen reader say `message` whenever it changes. A browser does so from the `alert` and `status` roles. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message && Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(speak(message));
  }, [message]);
}

type Props = { tone: keyof typeof TONES; message: string; children?: ReactNode; testID?: string };

/** A boxed message with its icon. Children, such as a button, go under it. */
export function Callout({ tone, message, children, testID }: Props) {
  const { icon, tint } = TONES[tone];
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <View
      testID={testID}
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.box, { backgroundColor: tintedFill(tint), borderColor: tintedEdge(tint) }]}
    >
      <View style={styles.line}>
        <Icon name={icon} size={20} tint={tint} />
        <AppText tint={colour.text} style={styles.words}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

export function FieldError({ message, testID = 'field-error' }: { message: string; testID?: string }) {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.line}>
      <Icon name="alert-circle-outline" size={18} tint={colour.error} />
      <AppText testID={testID} variant="small" tint={colour.error} style={styles.words}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: gap.sm, padding: gap.md, borderRadius: corner.tile, borderWidth: 1 },
  line: { flexDirection: 'row', gap: gap.sm },
  words: { flex: 1, minWidth: 0 },
});
