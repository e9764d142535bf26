import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { NotFoundView } from '@/components/ui/NotFoundView';
import { findCalculator } from '@/lib/calculators/catalogue';
import type { LinkParams } from '@/lib/forms/link';

import { NewWorkView } from './NewWorkView';
import { SavedEditView } from './SavedEditView';

/** `/calc/<type>` is the calculator's new work, and `?saved=<id>` an edit of a saved calculation. */
export function CalculatorScreen() {
  const given = JSON.stringify(useLocalSearchParams());
  // The router hands out a new object on every render.
  const params = useMemo((): LinkParams => JSON.parse(given), [given]);
  const item = findCalculator(String(params.type));
  if (!item) return <NotFoundView />;
  return typeof params.saved === 'string' ? (
    <SavedEditView key={params.saved} item={item} savedId={params.saved} />
  ) : (
    <NewWorkView key={item.type} item={item} params={params} />
  );
}
