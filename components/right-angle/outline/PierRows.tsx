import { useMemo } from 'react';

import { FieldGrid } from '@/components/form/FieldGrid';
import { useFieldMarks, useFormActions } from '@/components/form/form-context';
import { ItemFields, ItemList, useItemList } from '@/components/form/ItemList';
import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Labelled';
import { rowDetail, sideNames, sideOf } from '@/lib/calculators/right-angle/outline/item-text';
import type { Form } from '@/lib/forms/fields';

import { Preview } from './Preview';

function SideChoice({ row, at, names }: { row: Form; at: number; names: string[] }) {
  const { edit } = useFormActions();
  const path = `rows.${at}.side`;
  const marks = useFieldMarks(path);
  return (
    <Labelled label="Along side" {...marks}>
      <ChipChoice
        label={`Row ${at + 1}: Along side`}
        options={names.map((label, index) => ({ value: index + 1, label }))}
        value={sideOf(row) + 1}
        onChange={(side) => edit({ [path]: String(side) })}
        testID={`field-${path}`}
      />
    </Labelled>
  );
}

export function PierRows() {
  const list = useItemList('rows');
  const { form, items, full } = list;
  const names = useMemo(() => sideNames(form), [form]);
  // The first row is most often the beam opposite the baseline, and the next is a copy of it, further in.
  const newRow = items.at(-1) ?? { side: String(Math.min(3, names.length)) };
  return (
    <ItemList
      list={list}
      describe={(row, at) => ({
        title: `Row ${at + 1}, along ${names[sideOf(row)] ?? 'no side'}`,
        detail: rowDetail(form, row),
      })}
      editor={(row, at) => (
        <>
          <SideChoice row={row} at={at} names={names} />
          <FieldGrid>
            <ItemFields list="rows" at={at} names={['by', 'count', 'spacing']} />
          </FieldGrid>
          <FieldGrid>
            <ItemFields list="rows" at={at} names={['setback', 'inset']} />
          </FieldGrid>
          <Preview testID="pier-preview" />
          <Button
            testID="remove-row"
            icon="trash-outline"
            look="danger"
            label="Remove"
            onPress={() => list.remove(at, `Removed row ${at + 1}`)}
          />
        </>
      )}
    >
      <Button
        testID="add-row"
        icon="add"
        label={names.length ? 'Add a row' : 'Walk the outline first'}
        disabled={full || !names.length}
        onPress={() => list.append({ rows: [...items, newRow] })}
      />
    </ItemList>
  );
}
