import { titleOf, type SavedCalculation } from '@/lib/projects/project';
import { readText, TEXT_RULES } from '@/lib/projects/text';
import { showMenu } from '@/stores/app/menu';
import { notify } from '@/stores/app/notice';
import { askText } from '@/stores/app/prompts';

import { askForProject, openProject } from './destination';
import { library, operations } from './library';
import { offerUndo } from './undo';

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
