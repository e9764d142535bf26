import * as v from 'valibot';

import { News } from '@/lib/records/news';
import { persisted } from '@/stores/app/persisted';

const MOST_KEPT = 500;

/** What sync brought back or kept deleted. It waits to be read, since a sync can run while nobody is looking. */
export const useSyncNews = persisted(
  'sync-news',
  'sync notices',
  v.object({ items: v.optional(v.array(News), []) }),
);

export async function keepSyncNews(news: readonly News[]): Promise<void> {
  await useSyncNews.load();
  await useSyncNews.update({ items: [...useSyncNews.getState().items, ...news].slice(-MOST_KEPT) });
}

export const dismissSyncNews = (read: readonly News[]) =>
  useSyncNews.update({ items: useSyncNews.getState().items.filter((item) => !read.includes(item)) });
