import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { Card, ValueRow } from '@/components/ui/Card';
import { Fold } from '@/components/ui/Fold';
import { differencesOf, whyNoPrice, type Revision } from '@/lib/projects/job/revision';
import { compareJobs, BID_PRICE } from '@/lib/projects/order-changes';

export function ChangeSummary({ revision }: { revision: Revision }) {
  const { before, after } = revision;
  return (
    <Card testID="difference" title="The difference">
      {differencesOf(revision).map(({ label, change, from, to }) => (
        <View key={label}>
          <ValueRow label={label} value={change} />
          <AppText variant="small">{`From ${from} to ${to}`}</AppText>
        </View>
      ))}
      {!!whyNoPrice(revision) && <Callout tone="note" message={whyNoPrice(revision)} />}
      <Fold inset testID="difference-lines" title="Line by line">
        {compareJobs(before, after)
          .filter(({ name }) => name !== BID_PRICE)
          .map((line) => (
            <ValueRow key={line.name} label={line.name} value={`${line.before} to ${line.after}`} />
          ))}
      </Fold>
    </Card>
  );
}

export function shortDifference(revision: Revision): string {
  const [sheets, , price] = differencesOf(revision);
  return [`${sheets?.change} sheets`, price?.change].filter(Boolean).join(', ');
}
