import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ValueRow } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Fold } from '@/components/ui/Fold';
import { Touch } from '@/components/ui/Touch';
import { colour, gap } from '@/constants/tokens';
import { formatCount } from '@/lib/measure/format';
import { formatMoney, formatTaxRate } from '@/lib/projects/money';
import { orderFor, type Order } from '@/lib/projects/order';
import { missingFromOrder } from '@/lib/projects/order-export';
import type { Project } from '@/lib/projects/project';
import { editExtraLine, editPrices, shareOrder, TAX_STOP } from '@/stores/projects/order';

import { OrderLineRow } from './OrderLineRow';

function Cost({ cost, onTax }: { cost: NonNullable<Order['cost']>; onTax: () => void }) {
  const tax = `Tax, ${formatTaxRate(cost.taxRate)}%`;
  return (
    <View style={styles.cost}>
      <Touch
        testID="order-tax"
        label={`Subtotal ${formatMoney(cost.subtotal)}. ${tax}, ${formatMoney(cost.tax)}. Change the tax`}
        onPress={onTax}
      >
        <ValueRow label="Subtotal" value={formatMoney(cost.subtotal)} />
        <ValueRow label={tax} value={formatMoney(cost.tax)} />
      </Touch>
      <View style={styles.total}>
        <AppText variant="title">Total</AppText>
        <AppText testID="order-total" variant="figure">
          {formatMoney(cost.total)}
        </AppText>
      </View>
      {cost.unpriced > 0 && (
        <AppText variant="small">{`Leaves out ${formatCount(cost.unpriced, 'line')} with no price.`}</AppText>
      )}
    </View>
  );
}

function Lines({ project, order }: { project: Project; order: Order }) {
  const { lines, cost, leftOut, unreadable } = order;
  const editable = project.standing === 'ordinary';
  const priceFrom = (stop?: string) => () => editable && editPrices(project, order, stop);

  return (
    <>
      {unreadable > 0 && (
        <Callout tone="warning" message={missingFromOrder({ unreadable, incomplete: false })} />
      )}
      {lines.length ? (
        <View>
          {lines.map((line) => (
            <OrderLineRow
              key={line.id}
              line={line}
              onPrice={editable ? priceFrom(line.id) : undefined}
              onEdit={() => editExtraLine(project.id, line.id)}
            />
          ))}
          {cost && <Cost cost={cost} onTax={priceFrom(TAX_STOP)} />}
        </View>
      ) : (
        <AppText>Nothing to order yet. Materials from saved calculations add up here.</AppText>
      )}
      {leftOut > 0 && (
        <AppText variant="small">{`${formatCount(leftOut, 'calculation')} left out of the order.`}</AppText>
      )}
      <ButtonRow>
        {lines.length > 0 && (
          <>
            <Button
              testID="share-order"
              icon="paper-plane-outline"
              label="Send to supplier"
              grow
              onPress={() => shareOrder(project, order, 'text')}
            />
            <Button
              testID="share-csv"
              icon="grid-outline"
              label="CSV"
              grow
              onPress={() => shareOrder(project, order, 'csv')}
            />
          </>
        )}
        {editable && lines.length > 0 && (
          <Chip testID="edit-prices" icon="pricetag-outline" label="Prices" grow onPress={priceFrom()} />
        )}
        {editable && (
          <Chip
            testID="add-line"
            icon="add"
            label="Add a line"
            grow
            onPress={() => editExtraLine(project.id)}
          />
        )}
      </ButtonRow>
    </>
  );
}

/** It folds away, so that a long order needn't be scrolled past to reach the calculations. */
export const OrderCard = memo(function OrderCard({ project }: { project: Project }) {
  const order = useMemo(() => orderFor(project), [project]);
  const summary = [formatCount(order.lines.length, 'line'), order.cost && formatMoney(order.cost.total)];
  return (
    <View testID="order-list">
      <Fold testID="order-fold" title="Order list" summary={summary.filter(Boolean).join(', ')} startOpen>
        <Lines project={project} order={order} />
      </Fold>
    </View>
  );
});

const styles = StyleSheet.create({
  cost: { paddingTop: gap.sm, borderTopWidth: 1, borderTopColor: colour.edge },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: gap.md,
  },
});
