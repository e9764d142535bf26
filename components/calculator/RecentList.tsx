import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { colour, gap } from '@/constants/tokens';
import { goldQuantity, type Calculation } from '@/lib/calculation/calculation';
import { briefInputs } from '@/lib/calculators/describe';
import type { Recent } from '@/lib/records/recent';
import { formatDateOrTime } from '@/lib/dates';
import { useRecent } from '@/stores/projects/records';

const FIRST_FEW = 3;
const NONE: Recent[] = [];

type Props = { type: string; onRestore: (calculation: Calculation) => void };

export function RecentList({ type, onRestore }: Props) {
  // Drawn last, so that it never delays the form or a result.
  return <Rows recent={useDeferredValue(useRecent(type), NONE)} onRestore={onRestore} />;
}

const Rows = memo(function Rows({ recent, onRestore }: { recent: Recent[] } & Pick<Props, 'onRestore'>) {
  const [all, setAll] = useState(false);
  if (!recent.length) return null;
  return (
    <View style={styles.list}>
      <Heading>Recent</Heading>
      {recent.slice(0, all ? undefined : FIRST_FEW).map(({ id, createdAt, calculation }) => (
        <ListRow
          key={id}
          testID="recent-row"
          title={briefInputs(calculation)}
          quantity={goldQuantity(calculation)}
          detail={formatDateOrTime(createdAt)}
          mark={<Icon name="refresh-outline" tint={colour.muted} />}
          onPress={() => onRestore(calculation)}
        />
      ))}
      {!all && recent.length > FIRST_FEW && (
        <Button look="plain" label={`Show all ${recent.length}`} onPress={() => setAll(true)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ list: { gap: gap.sm, marginTop: gap.md } });
