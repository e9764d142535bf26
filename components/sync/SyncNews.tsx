import { useEffect, useMemo } from 'react';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout, useAnnouncement } from '@/components/ui/Callout';
import type { News } from '@/lib/records/news';
import { conflictOf } from '@/lib/sync/conflicts';
import { tellNews } from '@/lib/sync/news';
import { dismissSyncNews, useSyncNews } from '@/stores/account/news';
import { offerToBringBack, recentlyDeletedItem } from '@/stores/projects/recently-deleted';
import { records, useRecords } from '@/stores/projects/records';

import { ConflictNotice } from './ConflictNotice';

/** What came back or stays deleted, a project at a time. */
function Deletions({ news }: { news: readonly News[] }) {
  const ready = useRecords(({ status }) => status === 'ready');
  const told = tellNews(news);
  useAnnouncement(told?.message);
  if (!told) return null;

  const { message, lead, covers } = told;
  const deletedFrom = lead.kind === 'project' ? undefined : lead.projectId;
  // A notice can outlast what it tells of.
  const canBringBack = ready && lead.what !== 'returned' && recentlyDeletedItem(deletedFrom);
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

/** One at a time. Each is read against the records as they are now, so it goes once another device has settled it. */
function Conflicts({ news }: { news: readonly News[] }) {
  useRecords(({ revision }) => revision);
  const [first, ...others] = news.flatMap((each) => {
    const conflict = conflictOf(records, each);
    return conflict ? { news: each, conflict } : [];
  });
  return first ? <ConflictNotice {...first} more={others.length} /> : null;
}

/** What sync did that the user must know. With `projectId`, only to that project. */
export function SyncNews({ projectId }: { projectId?: string }) {
  const items = useSyncNews((news) => news.items);
  useEffect(() => void useSyncNews.load(), []);
  const news = useMemo(
    () => items.filter((item) => !projectId || item.projectId === projectId),
    [items, projectId],
  );
  return (
    news.length > 0 && (
      <>
        <Deletions news={news} />
        <Conflicts news={news} />
      </>
    )
  );
}
