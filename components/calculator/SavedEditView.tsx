import { useEffect, useMemo, useState } from 'react';

import { RecordsGate } from '@/components/projects/RecordsGate';
import { IconButton } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { EmptyView } from '@/components/ui/EmptyView';
import { Frame } from '@/components/ui/Frame';
import type { CatalogueItem } from '@/lib/calculators/catalogue';
import { canReopen, titleOf } from '@/lib/projects/project';
import { goToCalculator } from '@/stores/app/navigation';
import { savedEditsFor } from '@/stores/calculator/saved-edits';
import { useSavedCalculation } from '@/stores/projects/library';
import { useRecords } from '@/stores/projects/records';

import { WorksheetView } from './WorksheetView';

/** A saved calculation under its own name. Changes wait here, through restarts, until they are saved or discarded. */
export function SavedEditView({ item, savedId }: { item: CatalogueItem; savedId: string }) {
  const { useEdits, worksheetFor } = savedEditsFor(item);
  const [editsRead, setEditsRead] = useState(useEdits.isLoaded());
  useEffect(() => void useEdits.load().then(() => setEditsRead(true)), [useEdits]);
  const recordsRead = useRecords(({ status }) => status === 'ready');
  const found = useSavedCalculation(savedId);
  const saved = found?.calculation?.type === item.type && canReopen(found) ? found : null;
  const editTitle = useEdits(({ byId }) => byId[savedId]?.title);
  const editing = useMemo(() => ({ item, savedId }), [item, savedId]);

  if (!editsRead) return null;
  const title = saved ? titleOf(saved) : editTitle;
  if (!recordsRead || title === undefined) {
    return (
      <Frame title={item.title}>
        <RecordsGate>
          <EmptyView
            icon={item.icon}
            headline="This calculation isn't here"
            hint="It was deleted, or it is on another device or account."
            action={{ label: 'Start a new one', onPress: () => goToCalculator(item.type) }}
          />
        </RecordsGate>
      </Frame>
    );
  }
  return (
    <WorksheetView
      editing={editing}
      title={title}
      action={
        <IconButton
          testID="discard-changes"
          icon="arrow-undo-outline"
          label="Discard the changes"
          disabled={editTitle === undefined}
          onPress={worksheetFor(savedId).clear}
        />
      }
      above={
        !saved && (
          <Callout
            tone="warning"
            message={`${title} has been deleted. Your changes are still here, and can be saved as new.`}
          />
        )
      }
    />
  );
}
