import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Chip';
import { Fold } from '@/components/ui/Fold';
import { formatCount } from '@/lib/measure/format';
import type { Job } from '@/lib/projects/job/job';
import { formatMoney, formatThousandths } from '@/lib/projects/money';
import { missingFromOrder, orderNotes } from '@/lib/projects/order-notes';
import { editExtraLine, editPrices, sendToSupplier, shareCsv, TAX_STOP } from '@/stores/projects/order';

import { MoneyRow, TotalRow } from './MoneyRows';
import { OrderLineRow } from './OrderLineRow';

function Lines({ job }: { job: Job }) {
  const { project, order } = job;
  const { lines, cost, unreadable } = order;
  const editable = project.standing === 'ordinary';
  const priceFrom = (stop?: string) => () => editable && editPrices(job, stop);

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
              onEdit={() => editExtraLine(project.id, { line: line.id })}
            />
          ))}
          {cost && (
            <>
              <MoneyRow
                testID="order-tax"
                label={`Tax, ${formatThousandths(cost.taxRate)}%`}
                detail={`On a subtotal of ${formatMoney(cost.subtotal)}`}
                cents={cost.tax}
                onPress={priceFrom(TAX_STOP)}
              />
              <TotalRow testID="order-total" label="Total" cents={cost.total} unpriced={cost.unpriced} />
            </>
          )}
        </View>
      ) : (
        <AppText>Nothing to order yet. Materials from saved calculations add up here.</AppText>
      )}
      {orderNotes(project, order).map((note) => (
        <AppText key={note} testID="order-note" variant="small">
          {note}
        </AppText>
      ))}
      <ButtonRow>
        {lines.length > 0 && (
          <>
            <Button
              testID="share-order"
              icon="paper-plane-outline"
              label="Send to supplier"
              grow
              onPress={() => sendToSupplier(job)}
            />
            <Button testID="share-csv" icon="grid-outline" label="CSV" grow onPress={() => shareCsv(job)} />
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
export function OrderCard({ job }: { job: Job }) {
  const { lines, cost } = job.order;
  const summary = [formatCount(lines.length, 'line'), cost && formatMoney(cost.total)];
  return (
    <View testID="order-list">
      <Fold testID="order-fold" title="Order list" summary={summary.filter(Boolean).join(', ')} startOpen>
        <Lines job={job} />
      </Fold>
    </View>
  );
}
