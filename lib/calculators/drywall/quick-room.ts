import type { Calculation } from '@/lib/calculation/calculation';
import type { Form } from '@/lib/forms/fields';
import { fieldAt, initialText, keepFields } from '@/lib/forms/form';
import { showField } from '@/lib/forms/read-field';
import type { CalculationSettings } from '@/lib/settings';

import { drywall } from '.';
import { FLOOR_BOARD } from './floor-board';
import { houseChoices, PRESETS } from './presets';

/** `label` names the room, and `title` its button where that differs. */
export type RoomKind = { label: string; title?: string; use?: string };

const kinds = (...labels: string[]) => labels.map((label) => ({ label }));

/** It has no name of its own. */
export const OTHER_ROOM: RoomKind = { label: 'Room', title: 'Other' };

export const ROOM_KINDS: readonly RoomKind[] = [
  ...kinds('Bedroom', 'Bath', 'Closet', 'Kitchen', 'Living', 'Dining', 'Hall', 'Office', 'Laundry'),
  ...kinds('Stairwell', 'Garage'),
  OTHER_ROOM,
  { label: 'Garage', title: 'Garage under rooms', use: 'garageUnder' },
];

/** The habits that a job's last room passes on. `ownSheets` are those that it had before its job was planned. */
export function houseForm(last: Calculation | null | undefined, ownSheets: Form = {}): Form {
  if (!last || last.inputVersion > drywall.version) return {};
  const form = { ...drywall.formOf(last), ...ownSheets };
  // A room with no height of its own, such as a tally, has nothing to pass on there.
  const { height = '' } = drywall.carryOver?.(form) ?? {};
  return houseChoices({
    ...keepFields(drywall.fields, form, (field) => field.carry),
    ...(height && { height }),
  });
}

/** Those habits that are not the usual ones, in words. The height has its own control. */
export const habitsText = ({ height: _height, ...habits }: Form, settings: CalculationSettings): string =>
  Object.entries(habits)
    .flatMap(([name, text]) => {
      const field = fieldAt(drywall.fields, name);
      if (!field || field.kind === 'list' || typeof text !== 'string') return [];
      const value = showField(field, text);
      if (value === showField(field, initialText(field, settings))) return [];
      return field.kind === 'toggle' ? field.label : `${field.label}: ${value}`;
    })
    .join(' · ');

/** A room of this kind on that floor, with its ceiling. One that has a preset takes its doors and windows, but not its size. */
export function quickRoomForm({ label, use }: RoomKind, house: Form, floor: Form): Form {
  const preset = PRESETS.find((each) => each.label === label)?.form(house) ?? { ...house, ceiling: 'yes' };
  const room = { ...preset, ...(use && { use }), length: '', width: '' };
  return { ...room, ...FLOOR_BOARD.start(room, floor) };
}
