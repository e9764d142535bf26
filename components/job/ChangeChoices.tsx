import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { RoomChanges } from '@/lib/calculators/drywall/change-room';
import { DRYWALL_FIELDS } from '@/lib/calculators/drywall/fields';
import { textScale } from '@/lib/device/text-scale';
import type { Option } from '@/lib/forms/fields';
import { pick } from '@/stores/app/prompts';

import { HeightChips } from './HeightChips';

const UNCHANGED = { value: 'unchanged', label: 'As they are' };
const { board, sheet, finish } = DRYWALL_FIELDS;

/** Backer and its small sheet are for a surround, never a whole room. */
const forRooms = (options: readonly Option[]) =>
  options.filter(({ value }) => value !== 'backer' && value !== '3x5');

const CHOICES = [
  { name: 'board', title: 'Board', options: forRooms(board.options) },
  { name: 'sheet', title: 'Sheet', options: forRooms(sheet.options) },
  {
    name: 'waste',
    title: 'Waste',
    options: ['0', '5', '8', '10', '12', '15', '20', '25', '30'].map((value) => ({
      value,
      label: `${value}%`,
    })),
  },
  {
    name: 'finish',
    title: 'Finish level',
    options: finish.options.map(({ value }) => ({ value, label: `Level ${value}` })),
  },
] as const;

type Props = { changes: RoomChanges; onChange: (change: (before: RoomChanges) => RoomChanges) => void };

export function ChangeChoices({ changes, onChange }: Props) {
  async function choose({ name, title, options }: (typeof CHOICES)[number]) {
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
    </Card>
  );
}
