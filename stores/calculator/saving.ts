import { router } from 'expo-router';
import { create } from 'zustand';

import type { Calculation } from '@/lib/calculation/calculation';
import type { CatalogueItem } from '@/lib/calculators/catalogue';
import type { Destination } from '@/lib/projects/operations';
import { titleOf, type SavedCalculation } from '@/lib/projects/project';
import { NEEDS_UPDATE } from '@/lib/records/errors';

import { reopen, worksheetFor } from './worksheet';
import { goTo } from '@/stores/app/navigation';
import { notify } from '@/stores/app/notice';
import { library, operations } from '@/stores/projects/library';
import { showError, offerUndo } from '@/stores/app/failures';

type Saving = {
  /** The project last saved to, created or added to. */
  projectId: string | null;
  /** Set while a calculator is open on top of a project's screen. */
  visit: { projectId: string; reopenedId?: string } | null;
  /** What was typed in the sheet, kept until it is saved in case the sheet is brushed away. */
  newName: string;
  labels: Partial<Record<string, string>>;
};

export const useSaving = create<Saving>(() => ({ projectId: null, visit: null, newName: '', labels: {} }));

export const chooseForSaving = (projectId: string): void => useSaving.setState({ projectId, newName: '' });

export const typeLabel = (type: string, label: string | undefined): void =>
  useSaving.setState(({ labels }) => ({ labels: { ...labels, [type]: label } }));

export const endVisit = (): void => useSaving.setState({ visit: null });

export const openProject = (id: string): void => goTo(`/projects/${id}`);

export async function reopenSaved({ id, projectId, calculation }: SavedCalculation): Promise<void> {
  if (!calculation || !(await reopen(calculation, id))) return showError(`${NEEDS_UPDATE} this calculation.`);
  typeLabel(calculation.type, undefined);
  useSaving.setState({ projectId, newName: '', visit: { projectId, reopenedId: id } });
}

/** Opens a calculator whose result will be saved to this project. Unsaved inputs are left as they are. */
export async function addCalculationTo(projectId: string, item: CatalogueItem): Promise<void> {
  const { useDraft, nextRoom } = worksheetFor(item);
  await useDraft.load();
  if (useDraft.getState().savedId) void nextRoom();
  useSaving.setState({ projectId, newName: '', visit: { projectId } });
  goTo(`/calc/${item.type}`);
}

/** Resolves, once it is stored, to its id. */
export async function saveAsNew(to: Destination, label: string, calculation: Calculation): Promise<string> {
  const { id, projectId } = await operations.save(to, label, calculation);
  chooseForSaving(projectId);
  typeLabel(calculation.type, undefined);
  const run = () =>
    useSaving.getState().visit?.projectId === projectId
      ? router.dismissTo(`/projects/${projectId}`)
      : openProject(projectId);
  const saved = library.calculation(id);
  const name = library.project(projectId)?.name;
  notify({
    testID: 'save-done',
    message: `Saved ${saved ? titleOf(saved) : ''} to ${name}`,
    action: { label: 'Open', run },
  });
  return id;
}

export async function saveOver(
  before: SavedCalculation,
  label: string,
  calculation: Calculation,
): Promise<string> {
  await operations.editCalculation(before.id, { label, calculation });
  typeLabel(calculation.type, undefined);
  const undo = () =>
    operations.editCalculation(before.id, {
      label: before.label,
      calculation: before.calculation ?? calculation,
    });
  offerUndo(`Updated ${titleOf(library.calculation(before.id) ?? before)}`, undo, 'save-done');
  return before.id;
}

/** What the project chooser is open for. It closes once `choose` has resolved. */
export type ProjectChoice = { title: string; exceptId?: string; choose: (projectId: string) => unknown };

export const useProjectChoice = create<{ choice: ProjectChoice | null }>(() => ({ choice: null }));

export function askForProject(choice: ProjectChoice): void {
  useProjectChoice.setState({ choice });
  goTo('/choose-project');
}
