import type { Calculation } from '@/lib/calculation/calculation';
import { sourceIn } from '@/lib/calculation/source';
import type { CatalogueItem } from '@/lib/calculators/catalogue';
import { ExplainedError } from '@/lib/failure';
import { keepFields } from '@/lib/forms/form';
import { joinWithAnd } from '@/lib/lists';
import { formatCount } from '@/lib/measure/format';
import { latestFirst } from '@/lib/projects/floors';
import {
  calculatorOf,
  titleOf,
  typeTitle,
  type Project,
  type SavedCalculation,
  type RoomEdit,
} from '@/lib/projects/project';
import { asSource, ownChoices, tradesOf, withSource, workFrom } from '@/lib/projects/trades';
import { goToCalculator } from '@/stores/app/navigation';
import { pick } from '@/stores/app/prompts';
import { useSettings } from '@/stores/app/settings';
import { openSaved } from '@/stores/calculator/editing';
import { newWorkFor } from '@/stores/calculator/new-work';

import { startVisit } from './destination';
import { library, operations } from './library';
import { offerUndo } from './undo';

/** Opens a trade's calculator on a saved room or layout, with the choices last made for that trade in the project. */
export async function startTrade(saved: SavedCalculation, item: CatalogueItem): Promise<void> {
  const [work, source] = [newWorkFor(item), asSource(saved)];
  if (!source) return;
  // A second paint for one room would be ordered too, where a layout does take several pours.
  const has = source.of === 'room' && tradeOf(library.project(saved.projectId), saved, item.type);
  if (has) return openSaved(has);
  const { calculator } = work;
  const last = latestFirst(library.project(saved.projectId), item.type)[0]?.calculation;
  const choices = keepFields(
    calculator.fields,
    last ? ownChoices(calculator, calculator.formOf(last)) : {},
    (field) => field.carry,
  );
  await work.useDraft.load();
  work.openLink(
    withSource(calculator, choices, source, useSettings.getState()),
    `${titleOf(saved)} replaced your inputs`,
  );
  startVisit(saved.projectId);
  goToCalculator(item.type);
}

/** The ids that an action on a room is for, its own first. Asks when it has trades. Null when that is cancelled. */
export async function askWhichTrades(verb: string, saved: SavedCalculation): Promise<string[] | null> {
  const trades = tradesOf(library.project(saved.projectId), saved.id);
  if (!trades.length) return [saved.id];
  const names = joinWithAnd([...new Set(trades.map(typeTitle))]).toLowerCase();
  const answer = await pick({
    title: `${verb} ${titleOf(saved)}`,
    options: [
      { value: 'all', label: `With its ${names}`, icon: 'albums-outline' },
      { value: 'alone', label: `Only the ${typeTitle(saved).toLowerCase()}`, icon: 'remove-circle-outline' },
    ],
  });
  return answer && [saved, ...(answer === 'all' ? trades : [])].map(({ id }) => id);
}

export const tradeOf = (
  project: Project | null,
  room: SavedCalculation,
  type: string,
): SavedCalculation | undefined =>
  tradesOf(project, room.id).find(({ calculation }) => calculation?.type === type);

/** Gives each room the choices of this result, in place of any that it had for the trade. Resolves to the result as it was saved, if its own room was one. */
export async function addToRooms(project: Project, rooms: readonly SavedCalculation[], like: Calculation) {
  const calculator = calculatorOf(like);
  const form = calculator?.formOf(like) ?? {};
  const [added, edits] = [[] as { source: SavedCalculation; calculation: Calculation }[], [] as RoomEdit[]];
  for (const room of rooms) {
    const source = asSource(room);
    // What was typed over a size holds for its own room alone.
    const isOwn = like.inputs.source === JSON.stringify(source);
    const calculation = isOwn ? like : workFrom(source, like, calculator && ownChoices(calculator, form));
    if ('errors' in calculation)
      throw new ExplainedError(`${titleOf(room)}: ${calculation.errors[0]?.message}. Uncheck it to go on.`);
    const saved = tradeOf(project, room, like.type);
    if (saved) edits.push({ saved, changes: { calculation } });
    else added.push({ source: room, calculation });
  }
  const ids = await operations.addTrades(added, edits);
  offerUndo(
    `Added to ${formatCount(rooms.length, 'room')}`,
    () => operations.undoRoomEdits(edits, undefined, ids),
    'rooms-changed',
  );
  const room = rooms.find(({ id }) => id === sourceIn(like.inputs)?.id);
  return room && tradeOf(library.project(project.id), room, like.type);
}
