import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ChipChoice } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Labelled';
import { Toggle } from '@/components/ui/Toggle';
import { useSubmit } from '@/components/ui/use-submit';
import { formatDecimal } from '@/lib/measure/format';
import { plainDollars, readQuantity, readSignedPrice } from '@/lib/projects/money';
import { TEXT_RULES } from '@/lib/projects/text';
import {
  boardInRooms,
  LINE_KINDS,
  priceEach,
  quantityFor,
  storedPrice,
  type LineKind,
} from '@/lib/projects/typed-lines';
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
  labor: "Not taxed. It is named in the client's scope, and no supplier sees it.",
  other: "Not taxed. It is in the price, but the client's bid does not name it.",
  discount: 'It comes off the price, after the markup.',
};

type Typed = Pick<TypedLine, 'name' | 'quantity' | 'unit' | 'cents'>;

/** Something that no calculator counts: delivery, glue, a day's demolition. The button that opened it gives its kind. */
export function ExtraLineDialog() {
  const params = useLocalSearchParams<{ project: string; line?: string; kind?: string }>();
  const [project] = useState(() => library.project(params.project));
  const extra = project?.extras.find(({ id }) => id === params.line);
  const [picked, setPicked] = useState<LineKind>();
  const [byBoard, setByBoard] = useState(!!extra?.perThousand);
  const [remembered, setRemembered] = useState(!!extra?.remembered);
  if (!project) return <Redirect href="/projects" />;
  const board = boardInRooms(project);
  const cents = extra ? priceEach(extra) : null;
  // A line from release 1 keeps having no kind, and so its total, until one is picked.
  const chosen = picked ?? (extra ? extra.kind : (params.kind ?? 'material'));
  const kindAt = (price?: number | null) => ((price ?? 0) < 0 ? 'discount' : chosen);

  const save = ({ quantity, cents: price, ...words }: Typed) => {
    const kind = kindAt(price);
    const line = {
      id: extra?.id ?? stamper.newId(),
      ...{ ...words, quantity, kind },
      ...storedPrice(kind, price && Math.abs(price)),
      perThousand: byBoard ? quantity : undefined,
      remembered: remembered || undefined,
    };
    line.quantity = formatDecimal(quantityFor(line, board), 3);
    // Only what differs, so that whatever has synced in meanwhile stays.
    const differing = Object.entries(line).filter(([name, value]) => extra?.[name] !== value);
    return operations.putExtra(project.id, line, Object.fromEntries(differing));
  };

  return (
    <FormDialog<Typed>
      title={extra ? 'Edit the line' : 'Add a line'}
      fields={{
        name: {
          ...textField(TEXT_RULES.item, extra?.name ?? (params.kind === 'discount' ? 'Discount' : '')),
          autoFocus: !extra,
        },
        quantity: {
          label: byBoard ? 'Quantity for each 1,000 sq ft of board' : 'Quantity',
          inputMode: 'decimal',
          initial: extra?.perThousand ?? extra?.quantity ?? '1',
          read: readQuantity,
        },
        unit: {
          ...textField(TEXT_RULES.unit, extra?.unit ?? ''),
          placeholder: 'Optional',
          autoCapitalize: 'none',
        },
        cents: {
          label: chosen === 'discount' ? 'Amount off, $' : 'Price each, $',
          placeholder: 'Optional',
          inputMode: 'decimal',
          initial: cents === null ? '' : plainDollars(Math.abs(cents)),
          read: readSignedPrice,
        },
      }}
      save={save}
    >
      {(typed) => {
        const kind = kindAt(readSignedPrice(typed.cents ?? '').value);
        return (
          <>
            <Labelled label="Kind" hint={KIND_HINTS[kind ?? ''] ?? 'Taxed, and sent to no supplier.'}>
              <ChipChoice
                testID="line-kind"
                label="Kind"
                options={LINE_KINDS}
                value={LINE_KINDS.find(({ value }) => value === kind)?.value ?? null}
                onChange={setPicked}
              />
            </Labelled>
            {board > 0 && (
              <Toggle
                testID="line-by-board"
                label="By the 1,000 sq ft of board"
                value={byBoard}
                onChange={setByBoard}
              />
            )}
            <Toggle
              testID="line-remembered"
              label="Add it to new jobs"
              value={remembered}
              onChange={setRemembered}
            />
            {extra && <DeleteLine projectId={project.id} extra={extra} />}
          </>
        );
      }}
    </FormDialog>
  );
}
