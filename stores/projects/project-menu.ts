import { CATALOGUE, findCalculator } from '@/lib/calculators/catalogue';
import { formatCount } from '@/lib/measure/format';
import type { Project } from '@/lib/projects/project';
import { nameInUse } from '@/lib/projects/search';
import { readText, TEXT_RULES } from '@/lib/projects/text';
import { requirePro } from '@/stores/account/billing';
import { showMenu } from '@/stores/app/menu';
import { goTo } from '@/stores/app/navigation';
import { notify } from '@/stores/app/notice';
import { askText, confirm, pick } from '@/stores/app/prompts';
import { addCalculationTo } from '@/stores/calculator/editing';

import { backUpProject } from './backup';
import { chooseForSaving, openProject, useDestination } from './destination';
import { library, operations } from './library';
import { recentlyDeletedItem } from './recently-deleted';
import { offerUndo } from './undo';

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
  openProject(id);
}

export async function addCalculation(projectId: string): Promise<void> {
  if (!requirePro()) return;
  const options = [
    {
      value: 'rooms',
      label: 'Drywall, room after room',
      detail: 'Just a length and a width for each',
      icon: 'albums-outline',
    } as const,
    ...CATALOGUE.map(({ type, title, icon }) => ({ value: type, label: title, icon })),
    {
      value: 'measure',
      label: 'A room with no drywall',
      detail: 'Any shape, for paint, flooring or studs',
      icon: 'grid-outline',
    } as const,
  ];
  const picked = await pick({ title: 'Add a calculation', options });
  const item = findCalculator(picked === 'measure' ? 'drywall' : (picked ?? ''));
  if (item) await addCalculationTo(projectId, item);
  else if (picked) goTo(`/projects/${projectId}/rooms`);
  useDestination.setState({ measureOnly: picked === 'measure' });
}

export async function setArchived({ id, name }: Project, archived: boolean): Promise<void> {
  if (!requirePro()) return;
  await operations.setArchived(id, archived);
  offerUndo(`${name} is ${archived ? 'archived' : 'active again'}`, () =>
    operations.setArchived(id, !archived),
  );
}

export const editDetails = (id: string): void =>
  void (requirePro() && goTo({ pathname: '/project-details', params: { id } }));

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
      run: () => setArchived(project, !archived),
    },
    recentlyDeletedItem(id),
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
