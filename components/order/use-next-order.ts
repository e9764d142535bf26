import { useEffect, useMemo } from 'react';

import type { Job } from '@/lib/projects/job/job';
import { dueLines, earlierOrders, isDue } from '@/lib/projects/orders/due';
import type { SupplierOrder } from '@/lib/projects/orders/ordered';
import { linesOf } from '@/lib/projects/orders/wording';
import { suppliersOf, type Supplier } from '@/lib/projects/suppliers';
import { useBranding } from '@/stores/projects/branding';
import { choicesFor, nextOrder, useOrderChoices } from '@/stores/projects/sending';

/** The one that was asked for, or else the first that anything is due from. */
function supplierFor(job: Job, id?: string): Supplier {
  const suppliers = suppliersOf(job.project, job.order);
  return (
    suppliers.find((supplier) => supplier.id === id) ??
    suppliers.find((supplier) => dueLines(job, supplier).some(isDue)) ??
    suppliers[0]
  );
}

/** A supplier's next order, as the user has set it up so far. */
export function useNextOrder(job: Job | undefined, supplierId?: string) {
  useEffect(() => void useOrderChoices.load(), []);
  const stored = useOrderChoices();
  const branding = useBranding();
  return useMemo(() => {
    if (!job) return undefined;
    const supplier = supplierFor(job, supplierId);
    const choices = choicesFor(job, supplier, stored);
    return { supplier, choices, order: nextOrder(job, supplier, choices, branding) };
  }, [job, supplierId, stored, branding]);
}

/** The order with this id, or else the supplier's next. Where nothing is due, it is the last that they were sent. */
export function useOrderToPrint(
  job: Job | undefined,
  wanted: { supplier?: string; order?: string },
): SupplierOrder | undefined {
  const sent = job?.project.orders.find(({ id }) => id === wanted.order);
  const next = useNextOrder(sent ? undefined : job, wanted.supplier);
  if (!job || !next) return sent;
  return linesOf(next.order.content).length
    ? next.order
    : (earlierOrders(job, next.supplier).at(-1) ?? next.order);
}
