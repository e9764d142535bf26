import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fold } from '@/components/ui/Fold';
import { formatDateOrTime } from '@/lib/dates';
import { total } from '@/lib/lists';
import { formatCount } from '@/lib/measure/format';
import { stands } from '@/lib/projects/numbered';
import { dayText, deliveryDetails, linesOf, orderTitle, placesOf } from '@/lib/projects/orders/wording';
import type { Project, SentOrder } from '@/lib/projects/project';
import { supplierName } from '@/lib/projects/suppliers';
import { goTo } from '@/stores/app/navigation';
import { sendAsText, withdrawOrder } from '@/stores/projects/sending';

import { QuantityRows } from './QuantityRows';

function summaryOf({ date, content }: SentOrder): string {
  const lines = linesOf(content);
  const sheets = total(lines, ({ board, quantity }) => (board ? quantity.valueOf() : 0));
  return [
    formatDateOrTime(date),
    content.whole ? 'Whole job' : placesOf(content),
    sheets ? formatCount(sheets, 'sheet') : formatCount(lines.length, 'line'),
    content.deliverOn && `Deliver ${dayText(content.deliverOn)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function Contents({ order }: { order: SentOrder }) {
  const { id, projectId, content } = order;
  const details = [...deliveryDetails(content), content.note && `Note: ${content.note}`].filter(Boolean);
  const params = { id: projectId, for: 'supplier', order: id };
  return (
    <>
      {details.length > 0 && <AppText variant="small">{details.join('\n')}</AppText>}
      <QuantityRows lines={linesOf(content)} />
      <ButtonRow>
        <Button testID="sent-order-text" label="Send again" grow onPress={() => sendAsText(order)} />
        <Button
          testID="sent-order-pdf"
          label="PDF"
          grow
          onPress={() => goTo({ pathname: '/projects/[id]/pdf', params })}
        />
        {stands(order) && (
          <Button
            testID="withdraw-order"
            look="danger"
            label="Withdraw"
            grow
            onPress={() => withdrawOrder(order)}
          />
        )}
      </ButtonRow>
    </>
  );
}

export function SentOrders({ project: { orders } }: { project: Project }) {
  if (!orders.length) return null;
  return (
    <Card title="Ordered" testID="sent-orders">
      {orders.map((order) => (
        <Fold
          key={order.id}
          inset
          testID="sent-order"
          title={[orderTitle(order), supplierName(order.content.supplier), !stands(order) && 'Withdrawn']
            .filter(Boolean)
            .join(' · ')}
          summary={summaryOf(order)}
        >
          <Contents order={order} />
        </Fold>
      ))}
    </Card>
  );
}
