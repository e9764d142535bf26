import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, Heading } from '@/components/ui/Card';
import { colour, gap } from '@/constants/tokens';
import { total } from '@/lib/lists';
import { formatCount } from '@/lib/measure/format';
import type { Job } from '@/lib/projects/job/job';
import { overOrdered, stillToOrder } from '@/lib/projects/orders/due';
import { suppliersOf, unsentLines } from '@/lib/projects/suppliers';

import { QuantityRows } from './QuantityRows';
import { YardWarning } from './YardWarning';

export function StillToOrder({ job }: { job: Job }) {
  const due = stillToOrder(job);
  const over = overOrdered(job);
  const unsent = unsentLines(suppliersOf(job.project, job.order), job.order);
  const sheets = total(due, ({ line, quantity }) => (line.board ? quantity.valueOf() : 0));
  const headline = sheets ? formatCount(sheets, 'sheet') : formatCount(due.length, 'line');
  return (
    <Card>
      <View testID="still-to-order" style={styles.list}>
        <Heading>Still to order</Heading>
        <AppText testID="still-to-order-total" variant="figure" tint={due.length ? colour.gold : undefined}>
          {due.length ? headline : 'Nothing'}
        </AppText>
        <QuantityRows lines={due.map(({ line, quantity }) => ({ ...line, quantity }))} />
      </View>
      {unsent.length > 0 && (
        <AppText variant="small">{`Leaves out ${formatCount(unsent.length, 'line')} with no supplier.`}</AppText>
      )}
      <YardWarning project={job.project} lines={due.map(({ line }) => line)} />
      {over.length > 0 && (
        <View testID="over-ordered" style={styles.list}>
          <Heading>Over: ordered, and no longer needed</Heading>
          <QuantityRows lines={over} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ list: { gap: gap.xs } });
