import { memo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colour, corner, gap } from '@/constants/tokens';

import { AppText } from './AppText';
import type { ViewHandle } from './Touch';

/** An uppercase heading over a group. */
export function Heading({ children, tint }: { children: string; tint?: string }) {
  return (
    <AppText variant="label" role="heading" aria-level={2} tint={tint}>
      {children}
    </AppText>
  );
}

type Props = ViewProps & { title?: string; children?: ReactNode; ref?: Ref<ViewHandle> };

export function Card({ title, style, children, ...rest }: Props) {
  return (
    <View {...rest} style={[styles.card, style]}>
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </View>
  );
}

/** A label and its value on one line, or two when they don't fit. */
export const ValueRow = memo(function ValueRow({ label, value }: { label: string; value: string }) {
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <AppText variant="strong" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: gap.md,
    padding: gap.lg,
    borderRadius: corner.panel,
    borderWidth: 1,
    borderColor: colour.edge,
    backgroundColor: colour.card,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: gap.md,
  },
  label: { flexShrink: 1, minWidth: 0 },
  value: { flexShrink: 1, flexGrow: 1, textAlign: 'right' },
});
