import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card, ValueRow } from '@/components/ui/Card';
import { Fold } from '@/components/ui/Fold';
import { changesText, type RoomChanges } from '@/lib/calculators/drywall/change-room';
import { formatCount } from '@/lib/measure/format';
import { changeOrderText, differencesOf, type Revision } from '@/lib/projects/job/revision';
import { formatMoneyChange } from '@/lib/projects/money';
import { compareJobs } from '@/lib/projects/order-changes';
import { signature } from '@/stores/projects/branding';
import { shareMessage } from '@/stores/projects/order';

export function ChangeSummary({ revision, changes }: { revision: Revision; changes: RoomChanges }) {
  const { before, after } = revision;
  return (
    <Card testID="difference" title="The difference">
      {differencesOf(revision).map(({ label, change, from, to }) => (
        <View key={label}>
          <ValueRow label={label} value={change} />
          <AppText variant="small">{`From ${from} to ${to}`}</AppText>
        </View>
      ))}
      {after.bid.price !== null && after.bid.unpriced > 0 && (
        <Callout
          tone="warning"
          message={`The new price leaves out ${formatCount(after.bid.unpriced, 'line')} with no price.`}
        />
      )}
      <Fold inset testID="difference-lines" title="Line by line">
        {compareJobs(before, after).map((line) => (
          <ValueRow key={line.name} label={line.name} value={`${line.before} to ${line.after}`} />
        ))}
      </Fold>
      <Button
        testID="share-change"
        icon="share-outline"
        label="Share as a change order"
        onPress={() =>
          shareMessage(
            changeOrderText(revision, changesText(changes), signature()),
            'The change order is copied.',
          )
        }
      />
    </Card>
  );
}

export function shortDifference({ before, after, ...revision }: Revision): string {
  const [sheets] = differencesOf({ before, after, ...revision });
  const [from, to] = [before.bid.price, after.bid.price];
  return [`${sheets?.change} sheets`, from !== null && to !== null && formatMoneyChange(to - from)]
    .filter(Boolean)
    .join(', ');
}
