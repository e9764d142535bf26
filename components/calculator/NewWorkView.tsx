import { useNavigation } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import { IconButton } from '@/components/ui/Button';
import type { CatalogueItem } from '@/lib/calculators/catalogue';
import { formFromLink, type LinkParams } from '@/lib/forms/link';
import { attempt } from '@/stores/app/failures';
import { newWorkFor } from '@/stores/calculator/new-work';

import { RecentList } from './RecentList';
import { WorksheetView } from './WorksheetView';

/** Shows the calculator once its draft has been read and any link has taken the draft's place. */
export function NewWorkView({ item, params }: { item: CatalogueItem; params: LinkParams }) {
  const work = newWorkFor(item);
  const navigation = useNavigation<{ setParams: (params: LinkParams) => void }>();
  const linked = useMemo(() => formFromLink(work.calculator.fields, params), [params, work]);
  const [ready, setReady] = useState(work.useDraft.isLoaded() && !linked);

  useEffect(() => {
    void attempt(async () => {
      await work.useDraft.load();
      if (!linked) return;
      work.openLink(linked);
      // Left in the address, the link would overwrite later edits on a reload.
      const used = Object.keys(params).filter((name) => name !== 'type');
      navigation.setParams(Object.fromEntries(used.map((name) => [name, undefined])));
    }).then(() => setReady(true));
  }, [linked, navigation, params, work]);

  const view = useMemo(
    () => (
      <WorksheetView
        editing={{ item }}
        title={item.title}
        action={
          <IconButton testID="clear" icon="trash-outline" label="Clear the inputs" onPress={work.clear} />
        }
        onPreset={work.applyPreset}
        Below={RecentList}
      />
    ),
    [item, work],
  );
  return ready ? view : null;
}
