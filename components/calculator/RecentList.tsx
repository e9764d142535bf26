import { memo, useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AfterPaint } from '@/components/ui/AfterPaint';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { colour, gap } from '@/constants/tokens';
import { goldQuantity } from '@/lib/calculation/calculation';
import type { CatalogueItem } from '@/lib/calculators/catalogue';
import { summaryOf, verdictOf } from '@/lib/calculators/describe';
import { formatDateOrTime } from '@/lib/dates';
import { markThousands } from '@/lib/measure/format';
import type { Recent } from '@/lib/records/recent';
import { goToCalculator } from '@/stores/app/navigation';
import { newWorkFor } from '@/stores/calculator/new-work';
import { useRecent } from '@/stores/calculator/recent';
import { savedEditsFor } from '@/stores/calculator/saved-edits';

const FIRST_FEW = 3;

type Props = { item: CatalogueItem; showResult: () => void };

const RESTORES = <Icon name="refresh-outline" tint={colour.muted} />;

/** Typed work that is neither on the form nor in a project: replaced inputs, and unsaved changes to saved calculations. */
function Unfinished({ item }: Pick<Props, 'item'>) {
  const { useDraft, calculator, bringBack } = newWorkFor(item);
  const { useEdits } = savedEditsFor(item);
  useEffect(() => void useEdits.load(), [useEdits]);
  const putAside = useDraft((work) => work.putAside);
  const edits = Object.entries(useEdits(({ byId }) => byId));
  if (!putAside.length && !edits.length) return null;
  return (
    <View style={styles.list}>
      <Heading>Unfinished</Heading>
      {edits.map(([id, { title }]) => (
        <ListRow
          key={id}
          testID="unsaved-edit-row"
          title={title}
          detail="Has unsaved changes"
          mark={<Icon name="chevron-forward" tint={colour.muted} />}
          onPress={() => goToCalculator(item.type, id)}
        />
      ))}
      {putAside.map(({ at, form }, index) => (
        <ListRow
          key={index}
          testID="put-aside-row"
          title={calculator.summarise(form) || 'Earlier inputs'}
          detail={`Not calculated · ${formatDateOrTime(at)}`}
          mark={RESTORES}
          onPress={() => bringBack(form)}
        />
      ))}
    </View>
  );
}

const Results = memo(function Results({ recent, item, showResult }: Props & { recent: Recent[] }) {
  const [all, setAll] = useState(false);
  if (!recent.length) return null;
  return (
    <View style={styles.list}>
      <Heading>Recent</Heading>
      {recent.slice(0, all ? undefined : FIRST_FEW).map(({ id, createdAt, calculation, owner }) => (
        <ListRow
          key={id}
          testID="recent-row"
          title={summaryOf(calculation)}
          quantity={markThousands(goldQuantity(calculation))}
          detail={[verdictOf(calculation), formatDateOrTime(createdAt)].filter(Boolean).join(' · ')}
          mark={RESTORES}
          onPress={() => {
            newWorkFor(item).restore({ calculation, owner });
            showResult();
          }}
        />
      ))}
      {!all && recent.length > FIRST_FEW && (
        <Button look="plain" label={`Show all ${recent.length}`} onPress={() => setAll(true)} />
      )}
    </View>
  );
});

function DeferredResults(props: Props) {
  return <Results {...props} recent={useDeferredValue(useRecent(props.item.type))} />;
}

/** Drawn last, so that it never delays the form or a result. */
export const RecentList = memo(function RecentList(props: Props) {
  return (
    <AfterPaint>
      <Unfinished item={props.item} />
      <DeferredResults {...props} />
    </AfterPaint>
  );
});

const styles = StyleSheet.create({ list: { gap: gap.sm, marginTop: gap.md } });
