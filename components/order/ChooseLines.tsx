import { Button } from '@/components/ui/Button';
import { formatCount } from '@/lib/measure/format';
import type { Job } from '@/lib/projects/job/job';
import type { SupplierOrder } from '@/lib/projects/orders/ordered';
import { linesOf } from '@/lib/projects/orders/wording';
import { supplierName } from '@/lib/projects/suppliers';
import { openSuppliers } from '@/stores/projects/sending';

/** Under the preview of an order that can still be changed, the way to change it. */
export function ChooseLines({ job, order }: { job: Job; order: SupplierOrder }) {
  const { content } = order;
  if (job.project.orders.some((sent) => sent === order)) return null;
  return (
    <Button
      testID="choose-lines"
      icon="checkbox-outline"
      label={supplierName(content.supplier)}
      caption={`${linesOf(content).length} of ${formatCount(job.order.lines.length, 'line')}`}
      onPress={() => openSuppliers(job, content.supplier)}
    />
  );
}
