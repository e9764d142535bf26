import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { findCalculator, type CatalogueEntry } from '@/lib/calculators/catalogue';
import { worksheetFor } from '@/stores/calculator';
import { loadRecords, useRecords } from '@/stores/records';
import { useSettings } from '@/stores/settings';

import { RecordsGate } from './RecordsGate';
import { SaveForm } from './SaveForm';

function SaveShown({ entry }: { entry: CatalogueEntry }) {
  const worksheet = worksheetFor(entry);
  // Read once: saving changes the draft while the sheet is still closing.
  const [draft] = useState(worksheet.useDraft.getState);
  const ready = useRecords((state) => state.status === 'ready');
  useEffect(() => void loadRecords(), []);

  if (!draft.shown || worksheet.isOutOfDate(draft, useSettings.getState()))
    return <Redirect href={`/calc/${entry.type}`} />;
  return ready ? (
    <SaveForm entry={entry} calculation={draft.shown} savedId={draft.savedId} />
  ) : (
    <Sheet title="Save to project">
      <RecordsGate>{null}</RecordsGate>
    </Sheet>
  );
}

/** Saves the result that a calculator is showing. Opened by a link, it falls back to the calculator. */
export function SaveSheet() {
  const entry = findCalculator(useLocalSearchParams<{ type: string }>().type);
  return entry ? <SaveShown entry={entry} /> : <Redirect href="/" />;
}
