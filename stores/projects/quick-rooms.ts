import { colour } from '@/constants/tokens';
import { goldQuantity } from '@/lib/calculation/calculation';
import { drywall } from '@/lib/calculators/drywall';
import { DRYWALL_FIELDS } from '@/lib/calculators/drywall/fields';
import { quickRoomForm } from '@/lib/calculators/drywall/quick-room';
import type { Form } from '@/lib/forms/fields';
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

type NextRoom = { projectId: string; kind: string; floor: string; house: Form };

type Size = { length: string; width: string };

async function saveRoom(room: NextRoom, size: Size): Promise<void> {
  const { projectId, kind, floor, house } = room;
  const form = { ...(await ownCoverage()), ...quickRoomForm(kind, house), ...size };
  const outcome = await drywall.work('drywall', form, useSettings.getState());
  if ('errors' in outcome) {
    vibrate('error');
    const cause = outcome.errors[0]?.message ?? '';
    const action = { label: 'Fix', run: () => keyInRoom(room, size) };
    return notify({
      tone: 'problem',
      testID: 'room-refused',
      message: `${kind} was not saved. ${cause}.`,
      action,
    });
  }
  const label = freeLabel(library.project(projectId), 'drywall', kind);
  const { id } = await operations.save({ projectId }, label, outcome, floor);
  const inJob = (await bringUpToDate(projectId))?.calculations.find((each) => each.id === id)?.calculation;
  // No result is on show here, so a likely unit slip has to be said in the notice.
  const [warning] = outcome.warnings;
  if (warning) vibrate('error');
  const saved = `Saved ${label}: ${roomWords(inJob ?? outcome).quantity ?? goldQuantity(outcome)}`;
  const undo = () => operations.deleteCalculation(id);
  offerUndo(warning ? `${saved}. ${warning}` : saved, undo, 'save-done', warning ? 'problem' : undefined);
}

/** Asks for a room's length and width, and saves it however the keypad closes. `keyed` is an earlier try to go on from. */
export function keyInRoom(room: NextRoom, keyed: Size = { length: '', width: '' }): void {
  if (!requirePro()) return;
  const size = { ...keyed };
  const stop = (name: keyof Size) => ({
    id: `next-room-${name}`,
    label: `${room.kind} ${name}`,
    field: DRYWALL_FIELDS[name],
    text: size[name],
    commit: (text: string) => void (size[name] = text),
  });
  const run = {
    accent: colour.accent,
    stops: [stop('length'), stop('width')],
    finish: { label: 'Save', run: () => undefined },
  };
  openKeypad(run, size.length && !size.width ? 1 : 0);
  const stopWatching = useKeypad.subscribe((keypad) => {
    if (keypad.sequence === run) return;
    stopWatching();
    if (size.length || size.width) void attempt(() => saveRoom(room, size));
  });
}
