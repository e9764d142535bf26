import { useLocalSearchParams, router } from 'expo-router';
import { View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { ChipChoice } from '@/components/ui/Chip';
import { Frame } from '@/components/ui/Frame';
import { Spinner } from '@/components/ui/Spinner';
import { formatCount } from '@/lib/measure/format';
import type { Job } from '@/lib/projects/job/job';
import { quantityText, type OrderLine } from '@/lib/projects/order';
import type { Project } from '@/lib/projects/project';
import { chosenSupplier, suppliersOf, unsentLines } from '@/lib/projects/suppliers';
import { requirePro } from '@/stores/account/billing';
import { operations } from '@/stores/projects/library';
import { sendLines } from '@/stores/projects/order';

import { ProjectGate } from '@/components/job/ProjectGate';
import { TickRow } from '@/components/job/TickRow';
import { useJob } from '@/components/job/use-job';

const TITLE = 'Send to supplier';

function Suppliers({ job }: { job: Job }) {
  const { project, order } = job;
  const suppliers = suppliersOf(project, order);
  const chosen = chosenSupplier(suppliers, useLocalSearchParams<{ supplier?: string }>().supplier);
  const unsent = unsentLines(suppliers, order);
  const elsewhere = (line: OrderLine) =>
    suppliers.find((supplier) => supplier !== chosen && supplier.lines.includes(line))?.name;
  const params = { id: project.id, for: 'supplier', supplier: chosen.id };
  const footer = (
    <ButtonRow>
      <Button
        testID="supplier-pdf"
        icon="document-text-outline"
        label="PDF"
        grow
        disabled={!chosen.lines.length}
        onPress={() => router.dismissTo({ pathname: '/projects/[id]/pdf', params })}
      />
      <Button
        testID="supplier-text"
        look="filled"
        icon="paper-plane-outline"
        label="Send as text"
        grow
        disabled={!chosen.lines.length}
        onPress={() => sendLines(job, chosen.lines)}
      />
    </ButtonRow>
  );
  return (
    <Frame title={TITLE} footer={footer}>
      {suppliers.length > 1 && (
        <ChipChoice
          testID="supplier"
          label="Supplier"
          options={suppliers.map(({ id, name }) => ({ value: id, label: name }))}
          value={chosen.id}
          onChange={(supplier) => router.setParams({ supplier })}
        />
      )}
      {unsent.length > 0 && (
        <Callout
          testID="unsent-lines"
          tone="note"
          message={`${formatCount(unsent.length, 'line goes', 'lines go')} to no supplier.`}
        />
      )}
      <Card title={`For: ${chosen.name}`}>
        <View>
          {order.lines.map((line) => {
            const ticked = chosen.lines.includes(line);
            return (
              <TickRow
                key={line.id}
                testID="supplier-line"
                title={line.name}
                detail={[quantityText(line), elsewhere(line)].filter(Boolean).join(' · ')}
                ticked={ticked}
                onPress={() =>
                  requirePro() && operations.sendLineTo(project.id, line.id, ticked ? '' : chosen.id)
                }
              />
            );
          })}
        </View>
      </Card>
    </Frame>
  );
}

function AddedUp({ project }: { project: Project }) {
  const job = useJob(project);
  if (job) return <Suppliers job={job} />;
  return (
    <Frame title={TITLE}>
      <Spinner label="Adding up the order" />
    </Frame>
  );
}

export const SuppliersScreen = () => (
  <ProjectGate title={TITLE}>{(project) => <AddedUp project={project} />}</ProjectGate>
);
