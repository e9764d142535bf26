import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { gap } from '@/constants/tokens';

type Props = { label: string; value: string; tint?: string; testID?: string };

export const Figure = ({ label, value, tint, testID }: Props) => (
  <View style={styles.figure}>
    <AppText variant="label">{label}</AppText>
    <AppText testID={testID} variant="figure" tint={tint}>
      {value}
    </AppText>
  </View>
);

/** The totals that a section of a project opens on. */
export const Figures = ({ children }: { children: ReactNode }) => (
  <View style={styles.figures}>{children}</View>
);

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.md },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
