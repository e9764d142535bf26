import { useEffect } from 'react';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout, useAnnouncement } from '@/components/ui/Callout';
import { tellNews } from '@/lib/sync/news';
import { dismissSyncNews, useSyncNews } from '@/stores/account/news';
import { offerToBringBack, recentlyDeletedItem } from '@/stores/projects/recently-deleted';
import { useRecords } from '@/stores/projects/records';

/** What sync brought back or kept deleted, a project at a time. With `projectId`, only of that one. */
export function SyncNews({ projectId }: { projectId?: string }) {
  const items = useSyncNews((news) => news.items);
  const ready = useRecords(({ status }) => status === 'ready');
  useEffect(() => void useSyncNews.load(), []);
  const told = tellNews(items.filter((item) => !projectId || item.projectId === projectId));
  useAnnouncement(told?.message);
  if (!told) return null;

  const { message, lead, covers } = told;
  const deletedFrom = lead.kind === 'project' ? undefined : lead.projectId;
  // A notice can outlast what it tells of.
  const canBringBack = ready && lead.what === 'stays-deleted' && recentlyDeletedItem(deletedFrom);
  async function bringBack() {
    if (await offerToBringBack(deletedFrom)) await dismissSyncNews(covers);
  }
  return (
    <Callout testID="sync-news" tone="warning" message={message}>
      <ButtonRow>
        {canBringBack && <Button label="Bring back" grow onPress={bringBack} />}
        <Button testID="sync-news-dismiss" label="OK" grow onPress={() => dismissSyncNews(covers)} />
      </ButtonRow>
    </Callout>
  );
}
