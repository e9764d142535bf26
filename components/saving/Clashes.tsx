import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout, useAnnouncement } from '@/components/ui/Callout';
import type { CatalogueItem } from '@/lib/calculators/catalogue';
import { describeContent } from '@/lib/forms/describe';
import { labelAt } from '@/lib/forms/form';
import type { Clash } from '@/lib/forms/merge';
import { savedEditsFor } from '@/stores/calculator/saved-edits';

const MESSAGE = 'The saved copy has changed since you began, and so has yours. Which is right?';

type Props = { item: CatalogueItem; savedId: string; clashes: Clash[] };

/** Stands in for the save button until it is answered. */
export function Clashes({ item, savedId, clashes }: Props) {
  const { calculator, settle } = savedEditsFor(item).worksheetFor(savedId);
  const { fields } = calculator;
  useAnnouncement(MESSAGE);
  return (
    <View style={{ width: '100%' }}>
      <Callout testID="clashes" tone="warning" message={MESSAGE}>
        {clashes.map(({ path, mine, theirs }) => (
          <AppText key={path} variant="strong">
            {`${labelAt(fields, path)}: yours ${describeContent(fields, path, mine)}, saved ${describeContent(fields, path, theirs)}`}
          </AppText>
        ))}
        <ButtonRow>
          <Button testID="keep-mine" label="Keep yours" grow onPress={() => settle('mine')} />
          <Button testID="take-saved" label="Take the saved" grow onPress={() => settle('theirs')} />
        </ButtonRow>
      </Callout>
    </View>
  );
}
