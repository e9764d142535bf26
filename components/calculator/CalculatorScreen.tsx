import { useLocalSearchParams, useRoute } from 'expo-router';
import { Activity, memo, useMemo } from 'react';

import { NotFoundView } from '@/components/ui/NotFoundView';
import { findCalculator } from '@/lib/calculators/catalogue';
import type { LinkParams } from '@/lib/forms/link';
import { useDrawnAhead } from '@/stores/app/navigation';

import { NewWorkView } from './NewWorkView';
import { SavedEditView } from './SavedEditView';
import { useIsCoveredCopy } from './use-covered-copy';

/** The params come as JSON, since the router hands out a new object on every render. */
const Calculator = memo(function Calculator({ given }: { given: string }) {
  const params = useMemo((): LinkParams => JSON.parse(given), [given]);
  const item = findCalculator(String(params.type));
  if (useIsCoveredCopy(String(params.type))) return null;
  if (!item) return <NotFoundView />;
  return typeof params.saved === 'string' ? (
    <SavedEditView key={params.saved} item={item} savedId={params.saved} />
  ) : (
    <NewWorkView item={item} params={params} />
  );
});

/**
 * `/calc/<type>` is the calculator's new work, and `?saved=<id>` an edit of a saved calculation.
 * While the route waits behind Home, it holds the calculators drawn ahead. Hidden, they run no effects.
 */
export function CalculatorScreen() {
  const params = useLocalSearchParams();
  const waiting = 'isPreloaded' in useRoute();
  const ahead = useDrawnAhead((types) => (waiting ? types : null));
  return (ahead?.map((type) => ({ type })) ?? [params]).map((given) => (
    <Activity key={String(given.type)} mode={waiting ? 'hidden' : 'visible'}>
      <Calculator given={JSON.stringify(given)} />
    </Activity>
  ));
}
