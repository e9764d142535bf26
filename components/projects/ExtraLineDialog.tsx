import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ChipChoice } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Labelled';
import { useSubmit } from '@/components/ui/use-submit';
import { likelyKind, LINE_KINDS, type LineKind } from '@/lib/projects/line-kinds';
import { plainDollars, readPrice, readQuantity } from '@/lib/projects/money';
import { TEXT_RULES } from '@/lib/projects/text';
import type { TypedLine } from '@/lib/records/bodies';
import { library, operations } from '@/stores/projects/library';
import { stamper } from '@/stores/projects/records';
import { offerUndo } from '@/stores/projects/undo';

import { FormDialog, textField } from './FormDialog';

function DeleteLine({ projectId, extra }: { projectId: string; extra: TypedLine }) {
  const { submit, busy, failure } = useSubmit({ closes: true });
  async function remove() {
    await operations.removeExtra(projectId, extra.id);
    offerUndo(`Deleted ${extra.name}`, () => operations.putExtra(projectId, extra));
  }
  return (
    <>
      <Button
        testID="delete-line"
        look="danger"
        icon="trash-outline"
        label="Delete this line"
        busy={busy}
        onPress={() => submit(remove)}
      />
      {failure && <Callout tone="error" message={failure} />}
    </>
  );
}

const KIND_HINTS: Partial<Record<string, string>> = {
  material: 'In the order, and taxed.',
  labor: 'In the bid. It is not taxed, and no supplier sees it.',
  other: 'In the bid. It is not taxed, and no supplier sees it.',
};

/** Something that no calculator counts: delivery, a box of blades, a day's demolition. */
export function ExtraLineDialog() {
  const params = useLocalSearchParams<{ project: string; line?: string; kind?: string }>();
  const [project] = useState(() => library.project(params.project));
  const [picked, setPicked] = useState<LineKind>();
  if (!project) return <Redirect href="/projects" />;
  const extra = project.extras.find(({ id }) => id === params.line);
  const cents = extra?.cents ?? null;
  // A line from release 1 keeps having no kind, and so its total, until one is picked.
  const kindOf = (name: string) => picked ?? (extra ? extra.kind : (params.kind ?? likelyKind(name)));
  return (
    <FormDialog<Pick<TypedLine, 'name' | 'quantity' | 'unit' | 'cents'>>
      title={extra ? 'Edit the line' : 'Add a line'}
      fields={{
        name: { ...textField(TEXT_RULES.item, extra?.name ?? ''), autoFocus: !extra },
        quantity: {
          label: 'Quantity',
          inputMode: 'decimal',
          initial: extra?.quantity ?? '1',
          read: readQuantity,
        },
        unit: {
          ...textField(TEXT_RULES.unit, extra?.unit ?? ''),
          placeholder: 'Optional',
          autoCapitalize: 'none',
        },
        cents: {
          label: 'Price each, $',
          placeholder: 'Optional',
          inputMode: 'decimal',
          initial: cents === null ? '' : plainDollars(cents),
          read: readPrice,
        },
      }}
      save={(line, changed) =>
        operations.putExtra(
          project.id,
          { id: extra?.id ?? stamper.newId(), ...line, kind: kindOf(line.name) },
          { ...changed, ...(picked && { kind: picked }) },
        )
      }
    >
      {(typed) => (
        <>
          <Labelled
            label="Kind"
            hint={KIND_HINTS[kindOf(typed.name ?? '') ?? ''] ?? 'Taxed, and sent to no supplier.'}
          >
            <ChipChoice
              testID="line-kind"
              label="Kind"
              options={LINE_KINDS}
              value={LINE_KINDS.find(({ value }) => value === kindOf(typed.name ?? ''))?.value ?? null}
              onChange={setPicked}
            />
          </Labelled>
          {extra && <DeleteLine projectId={project.id} extra={extra} />}
        </>
      )}
    </FormDialog>
  );
}
