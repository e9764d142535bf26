import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ProjectGate } from '@/components/job/ProjectGate';
import { useJob } from '@/components/job/use-job';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ChipChoice } from '@/components/ui/Chip';
import { Frame } from '@/components/ui/Frame';
import { Spinner } from '@/components/ui/Spinner';
import { useIsCramped } from '@/components/ui/use-cramped';
import { useSubmit } from '@/components/ui/use-submit';
import { floorsFor } from '@/lib/projects/orders/draft';
import { earlierOrders } from '@/lib/projects/orders/due';
import { linesOf } from '@/lib/projects/orders/wording';
import type { Project } from '@/lib/projects/project';
import { suppliersOf } from '@/lib/projects/suppliers';
import { readText, TEXT_RULES } from '@/lib/projects/text';
import { requirePro } from '@/stores/account/billing';
import { goTo } from '@/stores/app/navigation';
import { choose, markOrdered, sendAsText } from '@/stores/projects/sending';

import { Delivery } from './Delivery';
import { SupplierLines } from './SupplierLines';
import { useNextOrder } from './use-next-order';

const TITLE = 'Send to supplier';

function Suppliers({ project }: { project: Project }) {
  const job = useJob(project);
  /** The one that it opened on stays, even when nothing more is due from it. */
  const [first, setFirst] = useState<string>();
  const next = useNextOrder(job, useLocalSearchParams<{ supplier?: string }>().supplier ?? first);
  if (next && !first) setFirst(next.supplier.id);
  const { submit, busy, failure } = useSubmit({ closes: true });
  const cramped = useIsCramped();
  if (!job || !next)
    return (
      <Frame title={TITLE}>
        <Spinner label="Adding up the order" />
      </Frame>
    );

  const { supplier, choices, order } = next;
  const suppliers = suppliersOf(project, job.order);
  const disabled = !linesOf(order.content).length || !!readText(TEXT_RULES.note, choices.note).error;
  const params = { id: project.id, for: 'supplier', supplier: supplier.id };
  const pdf = (
    <Button
      testID="supplier-pdf"
      icon="document-text-outline"
      label="PDF"
      grow={!cramped}
      disabled={disabled}
      onPress={() => goTo({ pathname: '/projects/[id]/pdf', params })}
    />
  );
  const mark = (
    <>
      {failure ? <Callout tone="error" message={failure} /> : null}
      {project.standing === 'ordinary' && (
        <Button
          testID="mark-ordered"
          icon="checkmark-circle-outline"
          label="Mark as ordered"
          busy={busy}
          disabled={disabled}
          onPress={() => requirePro() && submit(() => markOrdered(job, supplier, order))}
        />
      )}
    </>
  );
  const footer = (
    <>
      <ButtonRow>
        {!cramped && pdf}
        <Button
          testID="supplier-text"
          look="filled"
          icon="paper-plane-outline"
          label="Send as text"
          grow
          disabled={disabled}
          onPress={() => sendAsText(order)}
        />
      </ButtonRow>
      {!cramped && mark}
    </>
  );
  return (
    <Frame title={TITLE} footer={footer}>
      {suppliers.length > 1 && (
        <ChipChoice
          testID="supplier"
          label="Supplier"
          options={suppliers.map(({ id, name }) => ({ value: id, label: name }))}
          value={supplier.id}
          onChange={(id) => router.setParams({ supplier: id })}
        />
      )}
      <Delivery
        project={project}
        floors={floorsFor(job, supplier)}
        begun={earlierOrders(job, supplier).length > 0}
        choices={choices}
        onChange={(changes) => choose(job, supplier, changes)}
      />
      <SupplierLines key={supplier.id} job={job} supplier={supplier} order={order} />
      {cramped && pdf}
      {cramped && mark}
    </Frame>
  );
}

export const SuppliersScreen = () => (
  <ProjectGate title={TITLE}>{(project) => <Suppliers project={project} />}</ProjectGate>
);
