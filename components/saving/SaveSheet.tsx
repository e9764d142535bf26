import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { findCalculator, type CatalogueItem } from '@/lib/calculators/catalogue';
import { worksheetFor } from '@/stores/calculator/worksheet';
import { loadRecords, useRecords } from '@/stores/projects/records';
import { useSettings } from '@/stores/app/settings';

import { RecordsGate } from '@/components/projects/RecordsGate';
import { SaveForm } from './SaveForm';

function SaveShown({ item }: { item: CatalogueItem }) {
  const worksheet = worksheetFor(item);
  // Read once: saving changes the draft while the sheet is still closing.
  const [draft] = useState(worksheet.useDraft.getState);
  const ready = useRecords((state) => state.status === 'ready');
  useEffect(() => void loadRecords(), []);

  if (!draft.shown || worksheet.isOutOfDate(draft, useSettings.getState()))
    return <Redirect href={`/calc/${item.type}`} />;
  return ready ? (
    <SaveForm item={item} calculation={draft.shown} savedId={draft.savedId} />
  ) : (
    <BottomSheet title="Save to project">
      <RecordsGate>{null}</RecordsGate>
    </BottomSheet>
  );
}

/** Saves the result that a calculator is showing. Opened by a link, it falls back to the calculator. */
export function SaveSheet() {
  const item = findCalculator(useLocalSearchParams<{ type: string }>().type);
  return item ? <SaveShown item={item} /> : <Redirect href="/" />;
}
