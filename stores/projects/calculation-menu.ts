import { changesToMatchFloor } from '@/lib/projects/floor-choices';
import { canReopen, hasPlan, titleOf, type SavedCalculation } from '@/lib/projects/project';
import { readText, TEXT_RULES } from '@/lib/projects/text';
import { followsSource, MEASURED_ONLY, tradesFrom, tradesOf } from '@/lib/projects/trades';
import { showMenu } from '@/stores/app/menu';
import { goTo } from '@/stores/app/navigation';
import { notify } from '@/stores/app/notice';
import { askText } from '@/stores/app/prompts';

import { askForProject, openProject } from './destination';
import { matchFloor } from './job';
import { library, operations } from './library';
import { askWhichTrades, startTrade } from './trades';
import { offerUndo } from './undo';

async function sendTo(verb: 'Move' | 'Copy', saved: SavedCalculation) {
  const [id, ...trades] = (await askWhichTrades(verb, saved)) ?? [];
  if (!id) return;
  askForProject({
    title: `${verb} to`,
    exceptId: saved.projectId,
    async choose(projectId) {
      const before = [id, ...trades].flatMap((each) => library.calculation(each) ?? []);
      await (verb === 'Move' ? operations.moveCalculation : operations.copyCalculation)(
        id,
        { projectId },
        trades,
      );
      const where = `${titleOf(saved)} to ${library.project(projectId)?.name}`;
      if (verb === 'Move') offerUndo(`Moved ${where}`, () => operations.putBack(...before));
      else
        notify({ message: `Copied ${where}`, action: { label: 'Open', run: () => openProject(projectId) } });
    },
  });
}

/** A room that is left out without its trades is no alternative: it only measures them. */
async function toggleLeftOut(saved: SavedCalculation) {
  const trades = tradesOf(library.project(saved.projectId), saved.id).filter(
    ({ excluded }) => excluded === saved.excluded,
  );
  const ids = trades.length
    ? await askWhichTrades(saved.excluded ? 'Put back' : 'Leave out', saved)
    : [saved.id];
  const measuredOnly = !saved.excluded && trades.length > 0 && ids?.length === 1;
  if (ids) await operations.setLeftOut(ids, !saved.excluded, measuredOnly ? MEASURED_ONLY : undefined);
}

const editText = (saved: SavedCalculation, field: 'label' | 'note', title: string) =>
  askText({
    title,
    label: TEXT_RULES[field].label,
    action: 'Save',
    initial: saved[field],
    multiline: field === 'note',
    check: (typed) => ({ error: readText(TEXT_RULES[field], typed).error }),
    save: (typed) => operations.editCalculation(saved.id, { [field]: typed }),
  });

export const renameCalculation = (saved: SavedCalculation) => editText(saved, 'label', 'Rename');

export function showCalculationMenu(saved: SavedCalculation): Promise<void> {
  const { id, projectId, excluded, calculation } = saved;
  const editable = calculation !== null;
  const project = library.project(projectId);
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
    ...(project?.standing === 'ordinary' && !followsSource(project, saved) ? tradesFrom(saved) : []).map(
      (item) => ({
        value: item.type,
        label: item.load().takes?.label ?? item.title,
        detail: 'From these measurements',
        icon: item.icon,
        run: () => startTrade(saved, item),
      }),
    ),
    editable && {
      value: 'rename',
      label: 'Rename',
      icon: 'create-outline',
      run: () => renameCalculation(saved),
    },
    editable && {
      value: 'note',
      label: noteTitle,
      icon: 'chatbox-outline',
      run: () => editText(saved, 'note', noteTitle),
    },
    editable &&
      project?.standing === 'ordinary' && {
        value: 'duplicate',
        label: 'Duplicate',
        icon: 'copy-outline',
        async run() {
          const ids = await askWhichTrades('Duplicate', saved);
          if (!ids) return;
          await operations.copyCalculation(id, { projectId }, ids.slice(1));
          notify({ message: `Duplicated ${titleOf(saved)}` });
        },
      },
    editable &&
      (excluded || calculation.results.materials.length > 0) && {
        value: 'exclude',
        label: excluded ? 'Put back in the order' : 'Leave out of the order',
        detail: excluded ? undefined : 'Keep it as an alternative',
        icon: excluded ? 'add-circle-outline' : 'remove-circle-outline',
        run: () => toggleLeftOut(saved),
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
        const ids = await askWhichTrades('Delete', saved);
        if (!ids) return;
        const removed = await operations.deleteCalculation(...ids);
        offerUndo(`Deleted ${titleOf(saved)}`, () => operations.undo(removed));
      },
    },
  ]);
}
