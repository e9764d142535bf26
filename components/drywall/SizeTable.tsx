import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormActions } from '@/components/form/form-context';
import { useAccent } from '@/components/ui/accent';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touch } from '@/components/ui/Touch';
import { colour, corner, gap, tintedFill } from '@/constants/tokens';
import { SHEETS } from '@/lib/calculators/drywall/boards';
import type { RoomInput } from '@/lib/calculators/drywall/fields';
import type { SizeOption } from '@/lib/calculators/drywall/sizes';
import { wideBoardSavesSeam } from '@/lib/calculators/drywall/wide-board';
import { textScale } from '@/lib/device/text-scale';
import { formatAmount, formatCount } from '@/lib/measure/format';

type Props = { room: RoomInput; sizes: SizeOption[]; disabled: boolean };

const HEADINGS = ['Size', 'Sheets', 'Left over\nsq ft', 'Joints\nft'];

export const SizeTable = memo(function SizeTable({ room, sizes, disabled }: Props) {
  const { applyResultChoice } = useFormActions();
  const accent = useAccent();
  const savesSeam = wideBoardSavesSeam(room);
  // Large text folds the four columns into two.
  const folded = textScale() > 1.3;
  const cell = (column: number) => [
    styles.cell,
    folded && styles.half,
    (folded ? column % 2 : column) > 0 && styles.number,
  ];

  return (
    <Card title="In each sheet size" testID="sheet-sizes">
      <View role="radiogroup" aria-label="Sheet size" style={styles.rows}>
        <View aria-hidden style={[styles.row, styles.head]}>
          {HEADINGS.map((heading, column) => (
            <AppText key={heading} variant="small" style={cell(column)}>
              {heading}
            </AppText>
          ))}
        </View>
        {sizes.map(({ size, sheets, leftOver, jointFeet }) => {
          const chosen = size === room.sheet;
          const { label } = SHEETS[size];
          const [over, joints] = [formatAmount(leftOver, 0), formatAmount(jointFeet)];
          const tip = savesSeam && size === '54x12' ? 'Saves a seam on these walls' : '';
          return (
            <Touch
              key={size}
              testID={`size-${size}`}
              role="radio"
              aria-checked={chosen}
              label={`${label} ${formatAmount(sheets)} ${over} ${joints} ${tip}: ${formatCount(sheets, 'sheet')}, ${over} sq ft left over, ${joints} feet of joint`}
              disabled={disabled}
              onPress={() => applyResultChoice({ sheet: size })}
              style={[
                styles.row,
                styles.option,
                chosen && { borderColor: accent, backgroundColor: tintedFill(accent) },
              ]}
            >
              <AppText variant="strong" style={cell(0)}>
                {label}
              </AppText>
              <AppText variant="title" tint={chosen && !disabled ? colour.gold : undefined} style={cell(1)}>
                {formatAmount(sheets)}
              </AppText>
              <AppText style={cell(2)}>{over}</AppText>
              <AppText style={cell(3)}>{joints}</AppText>
              {tip ? (
                <AppText variant="small" tint={accent} style={styles.tip}>
                  {tip}
                </AppText>
              ) : null}
            </Touch>
          );
        })}
      </View>
      <AppText variant="small">
        Tap a size to order it. Joints are the flat seams to tape, hung in the longest pieces.
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  rows: { gap: gap.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: gap.sm },
  head: { alignItems: 'flex-end' },
  option: {
    alignItems: 'center',
    alignContent: 'center',
    paddingVertical: gap.xs,
    borderRadius: corner.button,
    borderWidth: 1,
    borderColor: colour.edge,
    backgroundColor: colour.bar,
  },
  cell: { width: '25%' },
  half: { width: '50%' },
  number: { textAlign: 'right' },
  tip: { width: '100%' },
});
