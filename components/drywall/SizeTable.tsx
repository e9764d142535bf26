import { memo, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormActions } from '@/components/form/form-context';
import { useAccent } from '@/components/ui/accent';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touch } from '@/components/ui/Touch';
import { useNearSight } from '@/components/ui/use-near-sight';
import { useWorkedOut } from '@/components/ui/use-worked-out';
import { colour, corner, gap, tintedFill } from '@/constants/tokens';
import { SHEETS } from '@/lib/calculators/drywall/boards';
import { withUnusedChoices } from '@/lib/calculators/drywall/edits';
import type { RoomInput } from '@/lib/calculators/drywall/fields';
import { canPlan } from '@/lib/calculators/drywall/planning';
import { compareSizes, sheetsToCompare, type SizeOption } from '@/lib/calculators/drywall/sizes';
import { sizesText, stockedSizes } from '@/lib/calculators/drywall/stock';
import { wideBoardSavesSeam } from '@/lib/calculators/drywall/wide-board';
import { textScale } from '@/lib/device/text-scale';
import { formatAmount } from '@/lib/measure/format';

type Column = { heading: string; spoken: string; of: (option: SizeOption) => number | undefined };

const ORDER: Column = { heading: 'Order', spoken: 'to order', of: ({ sheets }) => sheets };
const TO_HANG: Column = {
  heading: 'Plan\nuses',
  spoken: 'in the plan',
  of: ({ hanging }) => hanging?.sheets,
};
const JOINTS: Column = {
  heading: 'Butt\njoints',
  spoken: 'butt joints',
  of: ({ hanging }) => hanging?.buttJoints,
};
const BOUGHT: Column = { heading: 'Sq ft', spoken: 'sq ft to buy', of: ({ bought }) => bought };

export const SizeTable = memo(function SizeTable({ room, disabled }: { room: RoomInput; disabled: boolean }) {
  const { applyResultChoice, currentForm } = useFormActions();
  const accent = useAccent();
  const compared = useMemo(() => withUnusedChoices(room, currentForm()), [currentForm, room]);
  // It plans the room in every size, which is several times the work of the result above it.
  const { isNear, place } = useNearSight();
  const compare = useCallback((wanted: () => boolean) => compareSizes(compared, wanted), [compared]);
  const options = useWorkedOut(isNear ? compare : null, { keepLast: true });
  const columns = canPlan(room) ? [ORDER, TO_HANG, JOINTS, BOUGHT] : [ORDER, BOUGHT];
  const stocked = sizesText(stockedSizes(compared.stock, compared.board));
  const tips: Partial<Record<RoomInput['sheet'], string>> = {
    mixed: `From the yard's ${stocked}`,
    '54x12': wideBoardSavesSeam(room) ? 'Saves a seam on these walls' : '',
  };
  // Large text puts each size's name on a line above its figures, and those two to a line.
  const folded = textScale() > 1.3;
  const [name, cell] = folded ? [styles.whole, styles.half] : [styles.name, styles.cell];

  return (
    <Card {...place} title="In each sheet size" testID="sheet-sizes">
      <View role="radiogroup" aria-label="Sheet size" style={styles.rows}>
        <View aria-hidden style={[styles.row, styles.head]}>
          <AppText variant="small" style={name}>
            Size
          </AppText>
          {columns.map(({ heading }) => (
            <AppText key={heading} variant="small" style={cell}>
              {heading}
            </AppText>
          ))}
        </View>
        {sheetsToCompare(compared).map((sheet) => {
          const option = options?.find((one) => one.sheet === sheet);
          const chosen = sheet === room.sheet;
          const label = sheet === 'mixed' ? 'Mixed' : SHEETS[sheet].label;
          const figures = columns
            .map(({ of }) => option && of(option))
            .map((value) => (value === undefined ? '…' : formatAmount(value)));
          const tip = tips[sheet] ?? '';
          const spoken = columns.map((column, at) => `${figures[at]} ${column.spoken}`).join(', ');
          return (
            <Touch
              key={sheet}
              testID={`size-${sheet}`}
              role="radio"
              aria-checked={chosen}
              label={`${label} ${figures.join(' ')} ${tip}: ${spoken}`}
              disabled={disabled}
              onPress={() => applyResultChoice({ sheet })}
              style={[
                styles.row,
                styles.option,
                chosen && { borderColor: accent, backgroundColor: tintedFill(accent) },
              ]}
            >
              <AppText variant="strong" style={name}>
                {label}
              </AppText>
              {isNear &&
                figures.map((figure, at) => (
                  <AppText
                    key={at}
                    variant={at ? 'body' : 'title'}
                    tint={!at && chosen && !disabled ? colour.gold : undefined}
                    style={cell}
                  >
                    {figure}
                  </AppText>
                ))}
              {tip ? (
                <AppText variant="small" tint={accent} style={styles.whole}>
                  {tip}
                </AppText>
              ) : null}
            </Touch>
          );
        })}
      </View>
      <AppText variant="small">
        {canPlan(room)
          ? 'Tap a size to order it. Sq ft is of the order or the plan, whichever takes more.'
          : 'Tap a size to order it.'}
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
  name: { width: '24%' },
  cell: { width: '18.5%', flexGrow: 1, textAlign: 'right' },
  half: { width: '50%', textAlign: 'right' },
  whole: { width: '100%' },
});
