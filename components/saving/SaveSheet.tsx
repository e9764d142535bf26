import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { RecordsGate } from '@/components/projects/RecordsGate';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { findCalculator } from '@/lib/calculators/catalogue';
import { startSaving, type Editing } from '@/stores/calculator/editing';
import { loadRecords, useRecords } from '@/stores/projects/records';

import { SaveForm } from './SaveForm';

function SaveShown({ item, savedId }: Editing) {
  const [saving] = useState(() => startSaving({ item, savedId }));
  if (saving) return <SaveForm saving={saving} />;
  return (
    <Redirect
      href={{ pathname: '/calc/[type]', params: { type: item.type, ...(savedId && { saved: savedId }) } }}
    />
  );
}

/** Saves the result that a calculator is showing. Opened by a link, it falls back to the calculator. */
export function SaveSheet() {
  const { type, saved } = useLocalSearchParams<{ type: string; saved?: string }>();
  const item = findCalculator(type);
  const ready = useRecords((state) => state.status === 'ready');
  useEffect(() => void loadRecords(), []);

  if (!item) return <Redirect href="/" />;
  return ready ? (
    <SaveShown item={item} savedId={saved} />
  ) : (
    <BottomSheet title="Save to project">
      <RecordsGate>{null}</RecordsGate>
    </BottomSheet>
  );
}
