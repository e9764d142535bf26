import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, Heading, ValueRow } from '@/components/ui/Card';
import { colour } from '@/constants/tokens';
import { total } from '@/lib/lists';
import { formatCount } from '@/lib/measure/format';
import type { Job } from '@/lib/projects/job/job';
import { overOrdered, stillToOrder } from '@/lib/projects/orders/due';
import { amountText } from '@/lib/projects/orders/wording';
import { suppliersOf, unsentLines } from '@/lib/projects/suppliers';

import { YardWarning } from './YardWarning';

export function StillToOrder({ job }: { job: Job }) {
  const due = stillToOrder(job);
  const over = overOrdered(job);
  const unsent = unsentLines(suppliersOf(job.project, job.order), job.order);
  const sheets = total(due, ({ line, quantity }) => (line.board ? quantity.valueOf() : 0));
  const headline = sheets ? formatCount(sheets, 'sheet') : formatCount(due.length, 'line');
  return (
    <Card>
      <View testID="still-to-order">
        <Heading>Still to order</Heading>
        <AppText testID="still-to-order-total" variant="figure" tint={due.length ? colour.gold : undefined}>
          {due.length ? headline : 'Nothing'}
        </AppText>
        {due.map(({ line, quantity }) => (
          <ValueRow key={line.id} label={line.name} value={amountText(quantity, line.units)} />
        ))}
      </View>
      {unsent.length > 0 && (
        <AppText variant="small">{`Leaves out ${formatCount(unsent.length, 'line')} with no supplier.`}</AppText>
      )}
      <YardWarning project={job.project} lines={due.map(({ line }) => line)} />
      {over.length > 0 && (
        <View testID="over-ordered">
          <Heading>Over: ordered, and no longer needed</Heading>
          {over.map(({ id, name, quantity, units }) => (
            <ValueRow key={id} label={name} value={amountText(quantity, units)} />
          ))}
        </View>
      )}
    </Card>
  );
}
