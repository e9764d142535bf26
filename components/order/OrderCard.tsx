import { View } from 'react-native';

import { MoneyRow, TotalRow } from '@/components/projects/MoneyRows';
import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import type { Job } from '@/lib/projects/job/job';
import { formatMoney, formatThousandths } from '@/lib/projects/money';
import { missingFromOrder, orderNotes } from '@/lib/projects/order-notes';
import { shareCsv } from '@/stores/projects/order';
import { editExtraLine, editPrices, TAX_STOP } from '@/stores/projects/prices';

import { OrderLineRow } from './OrderLineRow';

export function OrderCard({ job }: { job: Job }) {
  const { project, order } = job;
  const { lines, cost, unreadable } = order;
  const editable = project.standing === 'ordinary';
  const priceFrom = (stop?: string) => () => editable && editPrices(job, stop);

  return (
    <Card testID="order-list" title="Order list">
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
        {lines.length > 0 && (
          <Chip testID="share-csv" icon="grid-outline" label="CSV" grow onPress={() => shareCsv(job)} />
        )}
      </ButtonRow>
    </Card>
  );
}
