import { useState } from 'react';
import { View } from 'react-native';

import { TickRow } from '@/components/job/TickRow';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { formatCount } from '@/lib/measure/format';
import type { Job } from '@/lib/projects/job/job';
import type { SupplierOrder } from '@/lib/projects/orders/ordered';
import { amountText, linesOf, orderTitle } from '@/lib/projects/orders/wording';
import { suppliersOf, unsentLines, type Supplier } from '@/lib/projects/suppliers';
import { requirePro } from '@/stores/account/billing';
import { operations } from '@/stores/projects/library';

import { YardWarning } from './YardWarning';

/** What this order holds, and the lines that could be moved into it. */
export function SupplierLines({
  job,
  supplier,
  order,
}: {
  job: Job;
  supplier: Supplier;
  order: SupplierOrder;
}) {
  /** A line that has just been checked stays in the list, even with none of it due. */
  const [tapped, setTapped] = useState<string[]>([]);
  /** The supplier's own lines come first, and none moves under the finger. */
  const [own] = useState(() => supplier.lines.map(({ id }) => id));
  const lines = [...job.order.lines].sort((a, b) => Number(own.includes(b.id)) - Number(own.includes(a.id)));
  const suppliers = suppliersOf(job.project, job.order);
  const unsent = unsentLines(suppliers, job.order);
  const due = linesOf(order.content);

  function toggle(id: string, ticked: boolean) {
    setTapped([...tapped, id]);
    return requirePro() && operations.sendLineTo(job.project.id, id, ticked ? '' : supplier.id);
  }

  return (
    <Card title={`${orderTitle(order)}: ${supplier.name}`}>
      {!due.length && <AppText testID="nothing-due">Nothing here is left to order.</AppText>}
      <YardWarning project={job.project} lines={due} />
      <View>
        {lines.map((line) => {
          const { id, name, units } = line;
          const quantity = due.find((each) => each.id === id)?.quantity;
          const goesTo = suppliers.find((each) => each.lines.includes(line));
          const ticked = goesTo?.id === supplier.id;
          if (ticked && !quantity && !tapped.includes(id)) return null;
          const otherwise = ticked ? 'None needed' : (goesTo?.name ?? 'No supplier');
          return (
            <TickRow
              key={id}
              testID="supplier-line"
              title={name}
              detail={quantity ? amountText(quantity, units) : otherwise}
              ticked={ticked}
              onPress={() => toggle(id, ticked)}
            />
          );
        })}
      </View>
      {unsent.length > 0 && (
        <Callout
          testID="unsent-lines"
          tone="note"
          message={`${formatCount(unsent.length, 'line goes', 'lines go')} to no supplier.`}
        />
      )}
    </Card>
  );
}
