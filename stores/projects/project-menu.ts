import { CATALOGUE, findCalculator } from '@/lib/calculators/catalogue';
import { formatCount } from '@/lib/measure/format';
import { titleOf, type Project, type SavedCalculation } from '@/lib/projects/project';
import { nameInUse } from '@/lib/projects/search';
import { readText, TEXT_RULES } from '@/lib/projects/text';

import { backUpProject } from './backup';
import { requirePro } from '@/stores/account/billing';
import { goTo } from '@/stores/app/navigation';
import { notify } from '@/stores/app/notice';
import { library, operations } from './library';
import { attempt, offerUndo } from '@/stores/app/failures';
import { addCalculationTo, askForProject, chooseForSaving, openProject } from '@/stores/calculator/saving';
import { askText, confirm, pick, type PickerOption } from '@/stores/app/prompts';

/** A lapsed subscriber can do only what is marked `free`. */
type MenuItem = PickerOption & { run: () => unknown; free?: boolean };

async function showMenu(title: string, items: readonly (MenuItem | false)[]): Promise<void> {
  const options = items.filter((item) => item !== false);
  const value = await pick({ title, options });
  const item = options.find((option) => option.value === value);
  if (item && (item.free || requirePro())) await attempt(item.run);
}

export function checkProjectName(typed: string, exceptId?: string): { error?: string; hint?: string } {
  const { value, error } = readText(TEXT_RULES.name, typed);
  const repeated = value !== undefined && nameInUse(library.projects(), value, exceptId);
  return { error, hint: repeated ? 'Another project has this name. You can still use it.' : undefined };
}

/** Resolves to the new project's id, or null if none was made. */
export async function askForNewProject(): Promise<string | null> {
  if (!requirePro()) return null;
  let id: string | null = null;
  await askText({
    title: 'New project',
    label: 'Project name',
    action: 'Create',
    inputTestID: 'new-project-name',
    check: checkProjectName,
    save: async (name) => (id = await operations.createProject({ name })),
  });
  return id;
}

export async function createProject(): Promise<void> {
  const id = await askForNewProject();
  if (!id) return;
  chooseForSaving(id);
  notify({ message: 'Project created', action: { label: 'Open', run: () => openProject(id) } });
}

export async function addCalculation(projectId: string): Promise<void> {
  if (!requirePro()) return;
  const options = CATALOGUE.map(({ type, title, icon }) => ({ value: type, label: title, icon }));
  const item = findCalculator((await pick({ title: 'Add a calculation', options })) ?? '');
  if (item) await addCalculationTo(projectId, item);
}

export const editDetails = (id: string): void => void (requirePro() && goTo(`/project-details?id=${id}`));

async function deleteProject({ id, name, calculations }: Project, onDeleted?: () => void) {
  const contents = calculations.length ? ` and its ${formatCount(calculations.length, 'calculation')}` : '';
  const message = `“${name}”${contents} will be deleted from this device and from any that it syncs with.`;
  if (!(await confirm({ title: 'Delete this project?', message, action: 'Delete', destructive: true })))
    return;
  const removed = await operations.deleteProject(id);
  onDeleted?.();
  offerUndo(`Deleted ${name}`, () => operations.undo(removed));
}

export function showProjectMenu(project: Project, onDeleted?: () => void): Promise<void> {
  const { id, name, archived } = project;
  const editable = project.standing === 'ordinary';
  return showMenu(name, [
    editable && {
      value: 'rename',
      label: 'Rename',
      icon: 'create-outline',
      run: () =>
        askText({
          title: 'Rename the project',
          label: 'Project name',
          action: 'Rename',
          initial: name,
          check: (typed) => checkProjectName(typed, id),
          save: (typed) => operations.editProject(id, { name: typed }),
        }),
    },
    editable && {
      value: 'details',
      label: 'Client, address and notes',
      icon: 'person-outline',
      run: () => editDetails(id),
    },
    editable && {
      value: 'duplicate',
      label: 'Duplicate',
      icon: 'copy-outline',
      async run() {
        const copy = await operations.duplicateProject(id);
        notify({ message: `Duplicated ${name}`, action: { label: 'Open', run: () => openProject(copy) } });
      },
    },
    editable && {
      value: 'archive',
      label: archived ? 'Take out of the archive' : 'Archive',
      icon: 'archive-outline',
      async run() {
        await operations.setArchived(id, !archived);
        offerUndo(`${name} is ${archived ? 'active again' : 'archived'}`, () =>
          operations.setArchived(id, archived),
        );
      },
    },
    {
      value: 'backup',
      label: 'Back up this project',
      icon: 'download-outline',
      free: true,
      run: () => backUpProject(project),
    },
    {
      value: 'delete',
      label: 'Delete',
      icon: 'trash-outline',
      destructive: true,
      free: true,
      run: () => deleteProject(project, onDeleted),
    },
  ]);
}

function sendTo(verb: 'Move' | 'Copy', saved: SavedCalculation) {
  const send = verb === 'Move' ? operations.moveCalculation : operations.copyCalculation;
  askForProject({
    title: `${verb} to`,
    exceptId: saved.projectId,
    async choose(projectId) {
      await send(saved.id, { projectId });
      notify({
        message: `${verb === 'Move' ? 'Moved' : 'Copied'} ${titleOf(saved)} to ${library.project(projectId)?.name}`,
        action: { label: 'Open', run: () => openProject(projectId) },
      });
    },
  });
}

export function showCalculationMenu(saved: SavedCalculation): Promise<void> {
  const { id, projectId, excluded, calculation } = saved;
  const editable = calculation !== null;
  const edit = (field: 'label' | 'note', title: string) => () =>
    askText({
      title,
      label: TEXT_RULES[field].label,
      action: 'Save',
      initial: saved[field],
      multiline: field === 'note',
      check: (typed) => ({ error: readText(TEXT_RULES[field], typed).error }),
      save: (typed) => operations.editCalculation(id, { [field]: typed }),
    });
  const noteTitle = saved.note ? 'Edit the note' : 'Add a note';

  return showMenu(titleOf(saved), [
    editable && { value: 'rename', label: 'Rename', icon: 'create-outline', run: edit('label', 'Rename') },
    editable && { value: 'note', label: noteTitle, icon: 'chatbox-outline', run: edit('note', noteTitle) },
    editable &&
      library.project(projectId)?.standing === 'ordinary' && {
        value: 'duplicate',
        label: 'Duplicate',
        icon: 'copy-outline',
        async run() {
          await operations.copyCalculation(id, { projectId });
          notify({ message: `Duplicated ${titleOf(saved)}` });
        },
      },
    editable &&
      (excluded || calculation.results.materials.length > 0) && {
        value: 'exclude',
        label: excluded ? 'Put back in the order' : 'Leave out of the order',
        detail: excluded ? undefined : 'Keep it as an alternative',
        icon: excluded ? 'add-circle-outline' : 'remove-circle-outline',
        run: () => operations.editCalculation(id, { excluded: !excluded }),
      },
    editable && {
      value: 'move',
      label: 'Move to another project',
      icon: 'arrow-redo-outline',
      run: () => sendTo('Move', saved),
    },
    editable && {
      value: 'copy',
      label: 'Copy to another project',
      icon: 'albums-outline',
      run: () => sendTo('Copy', saved),
    },
    {
      value: 'delete',
      label: 'Delete',
      icon: 'trash-outline',
      destructive: true,
      free: true,
      async run() {
        const removed = await operations.deleteCalculation(id);
        offerUndo(`Deleted ${titleOf(saved)}`, () => operations.undo(removed));
      },
    },
  ]);
}
