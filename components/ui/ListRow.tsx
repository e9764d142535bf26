import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colour, corner, gap } from '@/constants/tokens';
import { textScale } from '@/lib/device/text-scale';

import { useAccent } from './accent';
import { AppText } from './AppText';
import { IconSquare, type IconName } from './Icon';
import { Touch } from './Touch';

type Props = {
  title: string;
  detail?: string;
  icon?: IconName;
  tint?: string;
  /** An order quantity, in gold under the title. */
  quantity?: string;
  /** Inside the pressable part, at its right: a chevron or a status icon. */
  mark?: ReactNode;
  /** Controls of their own, beside the pressable part. */
  trailing?: ReactNode;
  /** A row inside a card rather than a card of its own. */
  inset?: boolean;
  spokenLabel?: string;
  onPress?: () => void;
  testID?: string;
};

export function ListRow({
  title,
  detail,
  icon,
  tint,
  quantity,
  mark,
  trailing,
  inset,
  spokenLabel,
  onPress,
  testID,
}: Props) {
  const accent = useAccent();
  // With large text on a narrow screen, the words need the icon's room.
  const roomForIcon = useWindowDimensions().width >= 240 * textScale();
  const main = [styles.main, !inset && styles.padded];
  const content = (
    <>
      {icon && roomForIcon && <IconSquare name={icon} tint={tint ?? accent} size={40} />}
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        {quantity !== undefined && (
          <AppText variant="title" tint={colour.gold}>
            {quantity}
          </AppText>
        )}
        {detail ? <AppText variant="small">{detail}</AppText> : null}
      </View>
      {mark}
    </>
  );
  return (
    <View
      testID={testID}
      style={[styles.row, !inset && styles.card, !inset && Boolean(trailing) && styles.trailed]}
    >
      {onPress ? (
        <Touch
          label={spokenLabel ?? [title, quantity, detail].filter(Boolean).join(', ')}
          onPress={onPress}
          style={main}
        >
          {content}
        </Touch>
      ) : (
        <View style={main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.xs },
  card: { borderRadius: corner.tile, borderWidth: 1, borderColor: colour.edge, backgroundColor: colour.card },
  trailed: { paddingRight: gap.xs },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: gap.md },
  padded: { padding: gap.md },
  words: { flex: 1 },
});
