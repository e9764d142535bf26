import { colour } from '@/constants/tokens';
import { goldQuantity } from '@/lib/calculation/calculation';
import { workRoom } from '@/lib/calculators/drywall/change-room';
import { DRYWALL_FIELDS } from '@/lib/calculators/drywall/fields';
import { ExplainedError } from '@/lib/failure';
import type { Form } from '@/lib/forms/fields';
import { quickRoomForm } from '@/lib/projects/job/quick-room';
import { freeLabel } from '@/lib/projects/labels';
import { requirePro } from '@/stores/account/billing';
import { attempt } from '@/stores/app/failures';
import { openKeypad } from '@/stores/app/keypad';
import { useSettings } from '@/stores/app/settings';
import { ownCoverage } from '@/stores/calculator/coverage';
import { runSteps } from '@/stores/calculator/run-steps';

import { library, operations } from './library';
import { offerUndo } from './undo';

type NextRoom = { projectId: string; kind: string; floor: string; house: Form };

async function saveRoom({ projectId, kind, floor, house }: NextRoom, size: Form): Promise<void> {
  const form = { ...(await ownCoverage()), ...quickRoomForm(kind, house), ...size };
  const outcome = await runSteps(workRoom(form, useSettings.getState()));
  if ('errors' in outcome) throw new ExplainedError(`${kind} was not saved. ${outcome.errors[0]?.message}.`);
  const label = freeLabel(library.project(projectId), 'drywall', kind);
  const { id } = await operations.save({ projectId }, label, outcome, floor);
  offerUndo(`Saved ${label}: ${goldQuantity(outcome)}`, () => operations.deleteCalculation(id), 'save-done');
}

/** Asks for a room's length and width. The room is saved as soon as it has its width, however the keypad closes. */
export function keyInRoom(room: NextRoom): void {
  if (!requirePro()) return;
  let length = '';
  const stop = (name: 'length' | 'width', commit: (text: string) => void) => ({
    id: `next-room-${name}`,
    label: `${room.kind} ${name}`,
    field: DRYWALL_FIELDS[name],
    text: '',
    commit,
  });
  openKeypad({
    accent: colour.accent,
    stops: [
      stop('length', (text) => (length = text)),
      stop('width', (width) => void attempt(() => saveRoom(room, { length, width }))),
    ],
    finish: { label: 'Save', run: () => undefined },
  });
}
