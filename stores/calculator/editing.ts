import { create } from 'zustand';

import { goldQuantity, type Calculation } from '@/lib/calculation/calculation';
import { sameCalculation } from '@/lib/calculation/compare';
import { sourceIn } from '@/lib/calculation/source';
import { findCalculator, type CatalogueItem } from '@/lib/calculators/catalogue';
import { ExplainedError } from '@/lib/failure';
import type { Form } from '@/lib/forms/fields';
import { choicesOn, floorEdit, roomForm } from '@/lib/projects/floor-choices';
import { lastFloor } from '@/lib/projects/floors';
import { userEdit } from '@/lib/projects/job/catch-up';
import { roomWords } from '@/lib/projects/job/sheets';
import { suggestLabel } from '@/lib/projects/labels';
import {
  canReopen,
  isReadable,
  titleOf,
  type Project,
  type SavedCalculation,
  type RoomEdit,
} from '@/lib/projects/project';
import { openProjects } from '@/lib/projects/search';
import { readText, TEXT_RULES } from '@/lib/projects/text';
import { MEASURED_ONLY, tradesOf } from '@/lib/projects/trades';
import { isEmpty, waysOntoFloor, type WayOntoFloor } from '@/lib/projects/ways-onto-floor';
import { NEEDS_UPDATE } from '@/lib/records/errors';
import { sameData } from '@/lib/same-data';
import { attempt } from '@/stores/app/failures';
import { goToCalculator } from '@/stores/app/navigation';
import { notify } from '@/stores/app/notice';
import { bringUpToDate } from '@/stores/projects/catch-up';
import { chooseForSaving, openProject, startVisit, useDestination } from '@/stores/projects/destination';
import { library, operations } from '@/stores/projects/library';
import { offerUndo } from '@/stores/projects/undo';

import { newWorkFor } from './new-work';
import { savedEditsFor } from './saved-edits';
import { saveTicks, ticksOf } from './stored-ticks';
import type { Worksheet } from './worksheet';

// What is being edited, and how it is saved.

/** A calculator's new work, or with `savedId` an edit of that saved calculation. */
export type Editing = { item: CatalogueItem; savedId?: string };

export const worksheetFor = ({ item, savedId }: Editing): Worksheet =>
  savedId ? savedEditsFor(item).worksheetFor(savedId) : newWorkFor(item);

/** Labels typed in the save sheet, kept until they are saved in case it is closed by accident. */
export const useTypedLabels = create<Partial<Record<string, string>>>(() => ({}));

const labelKey = ({ item, savedId }: Editing) => savedId ?? item.type;

export const typeLabel = (editing: Editing, label: string | undefined): void =>
  useTypedLabels.setState({ [labelKey(editing)]: label });

export async function openSaved(saved: SavedCalculation): Promise<void> {
  const item = findCalculator(saved.calculation?.type ?? '');
  if (!item || !canReopen(saved)) throw new ExplainedError(`${NEEDS_UPDATE} this calculation.`);
  const edits = savedEditsFor(item);
  await edits.useEdits.load();
  edits.worksheetFor(saved.id).dropIfUnchanged();
  typeLabel({ item, savedId: saved.id }, undefined);
  startVisit(saved.projectId);
  goToCalculator(item.type, saved.id);
}

/** Opens a calculator whose result will be saved to this project. */
export async function addCalculationTo(projectId: string, item: CatalogueItem): Promise<void> {
  const work = newWorkFor(item);
  await work.useDraft.load();
  work.startFor(projectId);
  startVisit(projectId);
  goToCalculator(item.type);
}

/** Whether the saved calculation holds exactly the result on show. */
export function isSavedAs(worksheet: Worksheet, saved: SavedCalculation | null): boolean {
  const { shown } = worksheet.draft();
  return (
    !!shown &&
    !!saved?.calculation &&
    !worksheet.isOutOfDate() &&
    sameCalculation(worksheet.calculator, shown, saved.calculation)
  );
}

/** What the save sheet opens on. It is read once, so that nothing shifts under a thumb when a sync arrives. */
export function startSaving(editing: Editing) {
  const worksheet = worksheetFor(editing);
  const { shown, savedId, base } = worksheet.draft();
  if (!shown || worksheet.isOutOfDate()) return null;
  const found = library.calculation(savedId ?? '');
  const source = library.calculation(sourceIn(shown.inputs)?.id ?? '');
  const original = found && canReopen(found) ? found : null;
  return {
    editing,
    calculation: shown,
    original,
    /** It has changed in a way that this form has not taken in. */
    overtaken:
      !!base && !!original?.calculation && !sameData(base, worksheet.calculator.formOf(original.calculation)),
    alreadySaved: isSavedAs(worksheet, original),
    /** It is still the room that was saved and ticked, or the same trade for the same room, whatever has been edited. */
    isOriginal:
      (worksheet.owner() === savedId && ticksOf(savedId).marks.length > 0) ||
      (!!source &&
        original?.sourceId === source.id &&
        original.calculation?.inputs.mode === shown.inputs.mode),
    /** The room or layout that its sizes are from. */
    source,
    projects: openProjects(library.projects()),
    floorChoices:
      editing.savedId && original
        ? choicesOn(library.project(original.projectId), original.floor, editing.item.type)
        : newWorkFor(editing.item).useDraft.getState().floorChoices,
  };
}
export type Saving = NonNullable<ReturnType<typeof startSaving>>;

export type SaveMode = 'update' | 'new';

/** What the sheet's main button will do. A null `project` is a new one. */
export type SaveChoice = {
  label: string;
  replaces: SavedCalculation | null;
  project: Project | null;
  newName: string;
  floor: string;
  /** The ways that a new room can go onto that floor, and the one that it will. */
  ways: WayOntoFloor[];
  way?: WayOntoFloor;
};

function waysFor({ editing, calculation, floorChoices }: Saving, project: Project | null, floor: string) {
  const worksheet = worksheetFor(editing);
  const rules = worksheet.calculator.floor;
  const to = choicesOn(project, floor, editing.item.type);
  // Board that is already on the wall follows no floor.
  const from =
    ticksOf(worksheet.owner()).marks.length && !library.calculation(worksheet.owner()) ? to : floorChoices;
  return rules ? waysOntoFloor(rules, { room: roomForm(calculation), from, to, floorName: floor }) : [];
}

/** What the user has picked in the sheet, if anything: Update or Save as new, and the way onto the floor. */
export type Picked = { mode?: SaveMode; way?: WayOntoFloor['value'] };

export function saveChoice(
  saving: Saving,
  picked: Picked = {},
  typed = useTypedLabels.getState(),
  { projectId, newName, cameFrom, floor } = useDestination.getState(),
): SaveChoice {
  const { editing, original, alreadySaved, isOriginal, source, projects } = saving;
  const typedLabel = typed[labelKey(editing)];
  // Another label means another room. So do new numbers in new work, which are most often the next room's.
  const relabelled = typedLabel !== undefined && typedLabel.trim() !== original?.label;
  const mode =
    picked.mode ?? ((editing.savedId || alreadySaved || isOriginal) && !relabelled ? 'update' : 'new');
  const replaces = mode === 'update' ? original : null;

  const last = library.project(projectId ?? original?.projectId ?? '');
  // An archived project is offered only to someone who came from its own screen.
  const offered =
    last?.standing === 'ordinary' && (!last.archived || cameFrom === last.id) ? last : projects[0];
  const project = newName.trim() ? null : (offered ?? null);
  const onFloor =
    floor ?? (editing.savedId ? (original?.floor ?? '') : lastFloor(project, editing.item.type));
  const ways = replaces ? [] : waysFor(saving, project, onFloor);
  return {
    replaces,
    project,
    newName,
    floor: onFloor,
    ways,
    way: ways.find(({ value }) => value === picked.way) ?? ways[0],
    label: typedLabel ?? replaces?.label ?? source?.label ?? suggestLabel(project, editing.item.type),
  };
}

const describe = (id: string) => {
  const saved = library.calculation(id);
  return {
    title: saved ? titleOf(saved) : '',
    projectName: library.project(saved?.projectId ?? '')?.name ?? 'Recovered',
  };
};

function quantityOf(id: string): string {
  const calculation = library.calculation(id)?.calculation ?? null;
  return roomWords(calculation).quantity ?? (calculation ? goldQuantity(calculation) : '');
}

/** The result as it is saved: with its plan, and worked again if it takes anything from its floor. */
async function toSave(worksheet: Worksheet, shown: Calculation, changes: Form): Promise<Calculation> {
  if (isEmpty(changes)) return worksheet.calculator.withPlan(shown);
  const changed = await worksheet.calculator.change(shown, changes, ticksOf(worksheet.owner()));
  if (!('errors' in changed)) return changed;
  throw new ExplainedError(
    `It can't take the floor's board. ${changed.errors[0]?.message}. Change that, or save it as calculated.`,
  );
}

/** Makes these the choices of a saved room's floor. Resolves to all that the floor then has. */
async function giveToFloor(id: string, changes: Form): Promise<Form> {
  const { projectId = '', floor = '', calculation } = library.calculation(id) ?? {};
  const project = library.project(projectId);
  if (!project || !calculation) throw new ExplainedError('That calculation has been deleted.');
  await operations.editRooms([], floorEdit(project, [floor], calculation.type, changes));
  return choicesOn(library.project(projectId), floor, calculation.type);
}

/** Resolves, once it is stored, to the saved calculation's id. */
export async function save(
  { editing, calculation: shown, alreadySaved, overtaken }: Saving,
  { replaces, project, newName, label, floor, way, ways }: SaveChoice,
  then?: 'next',
): Promise<string> {
  const worksheet = worksheetFor(editing);
  const [{ form }, owner] = [worksheet.draft(), worksheet.owner()];
  const to = project ? { projectId: project.id } : { newName };
  if (replaces && overtaken && !alreadySaved) {
    throw new ExplainedError(
      `${titleOf(replaces)} has changed since these inputs were saved. Open it from its project to update it, or save this as new.`,
    );
  }

  const { changes = {}, shared = {} } = way ?? {};
  const calculation = await toSave(worksheet, shown, changes);

  // Only what the user changed is written, so that a name that has just arrived stays.
  const edits: RoomEdit[] = [];
  if (replaces && isReadable(replaces) && !alreadySaved)
    edits.push(userEdit(library.project(replaces.projectId), replaces, calculation));
  const name = readText(TEXT_RULES.label, label).value ?? label;
  if (replaces && name !== replaces.label) edits.push({ saved: replaces, changes: { label: name } });
  if (replaces) await operations.editRooms(edits);
  const workId = owner === editing.item.type ? undefined : owner;
  const { id, projectId } = replaces ?? (await operations.save(to, label, calculation, floor, workId));
  if (!replaces && useDestination.getState().measureOnly)
    await operations.setLeftOut([id], true, MEASURED_ONLY);
  await attempt(() => saveTicks(owner, id));
  if (!isEmpty(shared)) await attempt(() => giveToFloor(id, shared));
  useDestination.setState({ floor: null });
  typeLabel(editing, undefined);
  // The sheet can be closed during the write, and what was keyed since is not saved.
  const untouched = worksheet.draft().form === form;
  if (untouched && !isEmpty(changes)) await worksheet.applyResultChoice(changes);
  const markUnsaved = untouched ? worksheet.markSaved(id, projectId) : undefined;
  if (untouched && then === 'next') newWorkFor(editing.item).startNext();

  if (library.project(projectId)?.lengths || tradesOf(library.project(projectId), id).length)
    await bringUpToDate(projectId);

  const { title, projectName } = describe(id);
  if (edits.length) {
    const undo = () => operations.undoRoomEdits(edits).then(markUnsaved);
    offerUndo(`Updated ${title}`, undo, 'save-done');
  } else {
    chooseForSaving(projectId);
    const took = isEmpty(changes) ? '' : `: ${quantityOf(id)} in ${floor || 'the job'}'s board`;
    const message = replaces
      ? `Already saved as ${title} in ${projectName}`
      : `Saved ${title} to ${projectName}${took}`;
    // A choice that was meant for the rooms to come must not be dropped unseen.
    const dropped =
      then === 'next' &&
      way?.value !== 'take' &&
      isEmpty(shared) &&
      ways.find(({ value }) => value === 'share');
    if (dropped) {
      const run = () => giveToFloor(id, dropped.shared).then(newWorkFor(editing.item).followFloor);
      notify({
        testID: 'save-done',
        message: `Saved ${title} to ${projectName}. The next won't have its ${dropped.own}`,
        action: { label: 'Keep it', run },
      });
    } else {
      notify({ testID: 'save-done', message, action: { label: 'Open', run: () => openProject(projectId) } });
    }
  }
  return id;
}
