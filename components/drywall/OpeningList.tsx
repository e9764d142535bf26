import { FieldGrid } from '@/components/form/FieldGrid';
import { useFormActions, useFormState } from '@/components/form/form-context';
import { ItemFields, ItemList, useItemList } from '@/components/form/ItemList';
import { Button, ButtonRow } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Labelled';
import { centredPosition, OPENING_PRESETS, wallForms, wallOf } from '@/lib/calculators/drywall/edits';
import { describeOpening, wallLabel } from '@/lib/calculators/drywall/item-text';
import type { Form } from '@/lib/forms/fields';
import { pick } from '@/stores/app/prompts';

import { toOpening } from './jumps';
import { WallSketch } from './WallSketch';

const ICONS: Record<string, string> = { door: 'exit-outline', window: 'grid-outline', garage: 'car-outline' };

const pickSize = () =>
  pick({
    title: 'Add an opening',
    options: [
      {
        value: 'other',
        label: 'Another size',
        detail: 'Key in the width and height',
        icon: 'resize-outline',
      },
      ...OPENING_PRESETS.map(({ label, opening: { kind, width, height, sill } }) => ({
        value: label,
        label,
        detail: kind === 'window' ? `Sill at ${sill}` : `Opening of ${width} × ${height}`,
        icon: ICONS[kind],
      })),
    ],
  });

function WallChoice({ opening, at }: { opening: Form; at: number }) {
  const { edit } = useFormActions();
  const { form, errors, refusals } = useFormState();
  const path = `openings.${at}.wall`;
  const error = errors.find((candidate) => candidate.path === path);
  const options = wallForms(form).map((wall, index) => ({
    value: index + 1,
    label: wallLabel(wall, index),
  }));
  return (
    <Labelled
      label="In which wall"
      hint={options.length ? undefined : 'Add a wall first.'}
      error={error?.message}
      attention={error !== undefined && error === errors[0] && refusals}
    >
      <ChipChoice
        label={`Opening ${at + 1}: Wall`}
        options={options}
        value={wallOf(opening) + 1}
        onChange={(wall) => edit({ [path]: String(wall) })}
        testID={`field-${path}`}
      />
    </Labelled>
  );
}

export function OpeningList() {
  const { edit } = useFormActions();
  const list = useItemList('openings');
  const { form, items, full } = list;
  const onWalls = form.mode === 'room' || form.mode === 'walls';
  toOpening.useArrival(list.setOpen);

  async function add() {
    const size = await pickSize();
    if (!size) return;
    const preset = OPENING_PRESETS.find(({ label }) => label === size)?.opening;
    list.append({ openings: [...items, { ...preset, wall: items.at(-1)?.wall ?? '1' }] });
  }

  function editor(opening: Form, at: number) {
    const centred = onWalls ? centredPosition(form, opening) : null;
    return (
      <>
        {onWalls && <WallChoice opening={opening} at={at} />}
        {onWalls && <WallSketch form={form} wall={wallOf(opening)} editing={opening} />}
        <FieldGrid>
          <ItemFields list="openings" at={at} names={['width', 'height', 'position', 'sill', 'kind']} />
        </FieldGrid>
        <ButtonRow>
          {onWalls && (
            <Button
              testID="center-opening"
              icon="contract-outline"
              label="Center it"
              grow
              disabled={centred === null}
              onPress={() => edit({ [`openings.${at}.position`]: centred ?? '' })}
            />
          )}
          <Button
            testID="remove-opening"
            icon="trash-outline"
            look="danger"
            label="Remove"
            grow
            onPress={() => list.remove(at, `Removed opening ${at + 1}`)}
          />
        </ButtonRow>
      </>
    );
  }

  return (
    <ItemList list={list} describe={(opening, at) => describeOpening(form, opening, at)} editor={editor}>
      <Button testID="add-opening" icon="add" label="Add a measured opening" disabled={full} onPress={add} />
    </ItemList>
  );
}
