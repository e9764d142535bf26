import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import { NotFoundView } from '@/components/ui/NotFoundView';
import { findCalculator, type CatalogueItem } from '@/lib/calculators/catalogue';
import { formFromLink, type LinkParams } from '@/lib/forms/link';
import { worksheetFor } from '@/stores/calculator/worksheet';

import { WorksheetView } from './WorksheetView';

/** Shows the calculator once its draft has been read and any link has taken the draft's place. */
function OpenCalculator({ item, params }: { item: CatalogueItem; params: LinkParams }) {
  const worksheet = worksheetFor(item);
  const navigation = useNavigation<{ setParams: (params: LinkParams) => void }>();
  const linked = useMemo(() => formFromLink(worksheet.calculator.fields, params), [params, worksheet]);
  const [ready, setReady] = useState(worksheet.useDraft.isLoaded() && !linked);

  useEffect(() => {
    void worksheet.useDraft.load().then(() => {
      if (linked) {
        void worksheet.start(linked);
        // Left in the address, the link would overwrite later edits on a reload.
        const used = Object.keys(params).filter((name) => name !== 'type');
        navigation.setParams(Object.fromEntries(used.map((name) => [name, undefined])));
      }
      setReady(true);
    });
  }, [linked, navigation, params, worksheet]);

  return ready ? <WorksheetView item={item} worksheet={worksheet} /> : null;
}

export function CalculatorScreen() {
  const given = JSON.stringify(useLocalSearchParams());
  // The router hands out a new object on every render.
  const params = useMemo((): LinkParams => JSON.parse(given), [given]);
  const item = findCalculator(String(params.type));
  return item ? <OpenCalculator key={item.type} item={item} params={params} /> : <NotFoundView />;
}
