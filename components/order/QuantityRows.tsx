import type Fraction from 'fraction.js';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colour, gap } from '@/constants/tokens';
import { textScale } from '@/lib/device/text-scale';
import type { OrderLine } from '@/lib/projects/order';
import { amountText } from '@/lib/projects/orders/wording';

type Line = Pick<OrderLine, 'id' | 'name' | 'units'> & { quantity: Fraction };

/** Ruled, so that a name that wraps can't be read against the next one's quantity. */
export const QuantityRows = ({ lines }: { lines: readonly Line[] }) => (
  <View>
    {lines.map(({ id, name, quantity, units }) => (
      <View key={id} style={styles.row}>
        <AppText style={styles.name}>{name}</AppText>
        <AppText variant="strong" style={styles.quantity}>
          {amountText(quantity, units)}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: gap.md,
    paddingVertical: gap.xs,
    borderTopWidth: 1,
    borderTopColor: colour.edge,
  },
  // With large text, the quantity goes under the name.
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 120 * textScale(), minWidth: 0 },
  quantity: { textAlign: 'right' },
});
