import { changesToMatchFloor } from '@/lib/projects/floor-choices';
import { canReopen, hasPlan, titleOf, type SavedCalculation } from '@/lib/projects/project';
import { readText, TEXT_RULES } from '@/lib/projects/text';
import { showMenu } from '@/stores/app/menu';
import { goTo } from '@/stores/app/navigation';
import { notify } from '@/stores/app/notice';
import { askText } from '@/stores/app/prompts';

import { askForProject, openProject } from './destination';
import { matchFloor } from './job';
import { library, operations } from './library';
import { offerUndo } from './undo';

function sendTo(verb: 'Move' | 'Copy', { id, projectId: from }: SavedCalculation) {
  askForProject({
    title: `${verb} to`,
    exceptId: from,
    async choose(projectId) {
      const saved = library.calculation(id);
      await (verb === 'Move' ? operations.moveCalculation : operations.copyCalculation)(id, { projectId });
      if (!saved) return;
      const where = `${titleOf(saved)} to ${library.project(projectId)?.name}`;
      if (verb === 'Move') offerUndo(`Moved ${where}`, () => operations.putBack(saved));
      else
        notify({ message: `Copied ${where}`, action: { label: 'Open', run: () => openProject(projectId) } });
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
    hasPlan(saved) &&
      canReopen(saved) && {
        value: 'plan',
        label: 'Hanging plan',
        icon: 'grid-outline',
        free: true,
        run: () => goTo({ pathname: '/plan', params: { saved: id } }),
      },
    changesToMatchFloor(library.project(projectId), saved) !== null && {
      value: 'match-floor',
      label: `Use the ${saved.floor ? 'floor' : 'job'}'s board`,
      icon: 'layers-outline',
      run: () => matchFloor(id),
    },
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
