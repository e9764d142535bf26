import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout, useAnnouncement } from '@/components/ui/Callout';
import type { Plain } from '@/lib/records/fields';
import type { News } from '@/lib/records/news';
import type { Conflict } from '@/lib/sync/conflicts';
import { dismissSyncNews, settleConflict } from '@/stores/account/news';

type Props = { news: News; conflict: Conflict; more: number };

/** One field that two devices changed: what stands, what lost, and the way to take that back. */
export function ConflictNotice({ news, conflict: { values, takeBack, keepBoth }, more }: Props) {
  const message = `Two devices changed ${news.name}.${more ? ` ${more} more to check after this.` : ''}`;
  useAnnouncement(message);
  const settle = (changes: () => Plain) => () => settleConflict(news, changes);
  return (
    <Callout testID="sync-conflict" tone="warning" message={message}>
      {values.map(({ label, here, there }, at) => (
        <AppText key={at} selectable>
          <AppText variant="strong">{label}</AppText>
          {`\nNow: ${here ?? 'one version'}\nOther: ${there ?? 'another'}`}
        </AppText>
      ))}
      <ButtonRow>
        {takeBack && (
          <Button testID="conflict-take-back" label="Use the other" grow onPress={settle(takeBack)} />
        )}
        {keepBoth && <Button testID="conflict-keep-both" label="Keep both" grow onPress={settle(keepBoth)} />}
        <Button testID="conflict-dismiss" label="OK" grow onPress={() => dismissSyncNews([news])} />
      </ButtonRow>
    </Callout>
  );
}
