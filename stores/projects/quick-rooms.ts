import { colour } from '@/constants/tokens';
import { goldQuantity } from '@/lib/calculation/calculation';
import { drywall } from '@/lib/calculators/drywall';
import { DRYWALL_FIELDS } from '@/lib/calculators/drywall/fields';
import { quickRoomForm, type RoomKind } from '@/lib/calculators/drywall/quick-room';
import type { Form } from '@/lib/forms/fields';
import { choicesOn } from '@/lib/projects/floor-choices';
import { roomWords } from '@/lib/projects/job/sheets';
import { freeLabel } from '@/lib/projects/labels';
import { requirePro } from '@/stores/account/billing';
import { attempt } from '@/stores/app/failures';
import { openKeypad, useKeypad } from '@/stores/app/keypad';
import { notify } from '@/stores/app/notice';
import { useSettings } from '@/stores/app/settings';
import { vibrate } from '@/stores/app/vibrate';
import { ownCoverage } from '@/stores/calculator/coverage';

import { bringUpToDate } from './catch-up';
import { library, operations } from './library';
import { offerUndo } from './undo';

/** `name` is empty for a room that goes by its kind. */
type NextRoom = {
  projectId: string;
  kind: RoomKind;
  name: string;
  floor: string;
  house: Form;
  onSaved: () => void;
};

type Size = { length: string; width: string; stairRise: string };

const NO_SIZE: Size = { length: '', width: '', stairRise: DRYWALL_FIELDS.stairRise.initial };

const nameOf = ({ name, kind }: NextRoom) => name || kind.label;

const formOf = ({ projectId, kind, floor, house }: NextRoom) =>
  quickRoomForm(kind, house, choicesOn(library.project(projectId), floor, 'drywall'));

async function saveRoom(room: NextRoom, size: Size): Promise<void> {
  const { projectId, floor } = room;
  const form = { ...(await ownCoverage()), ...formOf(room), ...size };
  const outcome = await drywall.work('drywall', form, useSettings.getState());
  if ('errors' in outcome) {
    vibrate('error');
    const cause = outcome.errors[0]?.message ?? '';
    const action = { label: 'Fix', run: () => keyInRoom(room, size) };
    return notify({
      tone: 'problem',
      testID: 'room-refused',
      message: `${nameOf(room)} was not saved. ${cause}.`,
      action,
    });
  }
  const label = freeLabel(library.project(projectId), 'drywall', nameOf(room));
  const { id } = await operations.save({ projectId }, label, outcome, floor);
  room.onSaved();
  const inJob = (await bringUpToDate(projectId))?.calculations.find((each) => each.id === id)?.calculation;
  // No result is on show here, so a likely unit slip has to be said in the notice.
  const [warning] = outcome.warnings;
  if (warning) vibrate('error');
  const saved = `Saved ${label}: ${roomWords(inJob ?? outcome).quantity ?? goldQuantity(outcome)}`;
  const undo = () => operations.deleteCalculation(id);
  offerUndo(warning ? `${saved}. ${warning}` : saved, undo, 'save-done', warning ? 'problem' : undefined);
}

/** Asks for a room's length and width, and saves it however the keypad closes. `keyed` is an earlier try to go on from. */
export function keyInRoom(room: NextRoom, keyed = NO_SIZE): void {
  if (!requirePro()) return;
  const size = { ...keyed };
  const stop = (name: keyof Size) => ({
    id: `next-room-${name}`,
    label: name === 'stairRise' ? 'Stair rise, floor to floor' : `${nameOf(room)} ${name}`,
    field: DRYWALL_FIELDS[name],
    text: size[name],
    commit: (text: string) => void (size[name] = text),
  });
  const run = {
    accent: colour.accent,
    stops: [stop('length'), stop('width'), ...(formOf(room).use === 'stairwell' ? [stop('stairRise')] : [])],
    finish: { label: 'Save', run: () => undefined },
  };
  openKeypad(run, size.length && !size.width ? 1 : 0);
  const stopWatching = useKeypad.subscribe((keypad) => {
    if (keypad.sequence === run) return;
    stopWatching();
    if (size.length || size.width) void attempt(() => saveRoom(room, size));
  });
}
