import type { ReactNode } from 'react';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { RoomChanges } from '@/lib/calculators/drywall/change-room';
import { DRYWALL_FIELDS } from '@/lib/calculators/drywall/fields';
import { choiceLabel, FLOOR_FIELDS, floorOptions } from '@/lib/calculators/drywall/floor-board';
import { textScale } from '@/lib/device/text-scale';
import type { Option } from '@/lib/forms/fields';
import { pick } from '@/stores/app/prompts';

import { HeightChips } from './HeightChips';

const UNCHANGED = { value: 'unchanged', label: 'As they are' };

type Choice = { name: keyof RoomChanges; title: string; options: readonly Option[] };

const CHOICES: readonly Choice[] = [
  ...FLOOR_FIELDS.map((name) => ({ name, title: choiceLabel(name), options: floorOptions(name) })),
  // The small sheet is for a surround, never a whole room.
  {
    name: 'sheet',
    title: 'Sheet',
    options: DRYWALL_FIELDS.sheet.options.filter(({ value }) => value !== '3x5'),
  },
  {
    name: 'waste',
    title: 'Waste',
    options: ['0', '5', '8', '10', '12', '15', '20', '25', '30'].map((value) => ({
      value,
      label: `${value}%`,
    })),
  },
];

type Props = {
  changes: RoomChanges;
  onChange: (change: (before: RoomChanges) => RoomChanges) => void;
  children: ReactNode;
};

export function ChangeChoices({ changes, onChange, children }: Props) {
  async function choose({ name, title, options }: Choice) {
    const value = await pick({
      title,
      options: [UNCHANGED, ...options],
      selected: changes[name] ?? UNCHANGED.value,
    });
    if (value) onChange((before) => ({ ...before, [name]: value === UNCHANGED.value ? undefined : value }));
  }
  // Tapping the chosen height again leaves the heights as they are.
  const setHeight = (height: string) =>
    onChange((before) => ({ ...before, height: height && height !== before.height ? height : undefined }));
  return (
    <Card>
      <HeightChips height={changes.height ?? ''} onChange={setHeight} />
      <ButtonRow>
        {CHOICES.map((choice) => {
          const chosen = choice.options.find(({ value }) => value === changes[choice.name]);
          return (
            <Button
              key={choice.name}
              testID={`change-${choice.name}`}
              look={chosen ? 'filled' : 'tinted'}
              label={choice.title}
              caption={chosen?.label}
              style={{ flexGrow: 1, flexBasis: 120 * textScale() }}
              onPress={() => choose(choice)}
            />
          );
        })}
      </ButtonRow>
      {children}
    </Card>
  );
}
