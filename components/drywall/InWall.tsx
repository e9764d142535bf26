import { ChoiceGrid, inRowsOf } from '@/components/form/ChoiceGrid';
import { useFieldMarks, useFormActions, useFormState } from '@/components/form/form-context';
import { Labelled } from '@/components/ui/Labelled';
import { wallLabel } from '@/lib/calculators/drywall/item-text';
import { labelAt, textAt, type Path } from '@/lib/forms/form';
import { wallForms } from '@/lib/room/room-form';

/** Chooses the wall that an opening, a vault or a tub belongs to. */
export function InWall({ path, label }: { path: Path; label: string }) {
  const { fields, edit } = useFormActions();
  const { form } = useFormState();
  const walls = wallForms(form).map((wall, at) => ({ value: String(at + 1), label: wallLabel(wall, at) }));
  return (
    <Labelled {...useFieldMarks(path)} label={label} hint={walls.length ? undefined : 'Add a wall first.'}>
      <ChoiceGrid
        label={labelAt(fields, path)}
        rows={inRowsOf(2, walls)}
        isChosen={(wall) => wall === textAt(form, path)}
        onPress={(wall) => edit({ [path]: wall })}
        cellWidth={105}
        testID={`field-${path}`}
      />
    </Labelled>
  );
}
