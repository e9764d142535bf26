import * as v from 'valibot';

import { isKind } from '@/lib/records/bodies';
import { RecordError } from '@/lib/records/errors';
import { asPlain, type Plain } from '@/lib/records/fields';
import { News } from '@/lib/records/news';
import { persisted } from '@/stores/app/persisted';
import { records } from '@/stores/projects/records';
import { offerUndo } from '@/stores/projects/undo';

import { requirePro } from './billing';

const MOST_KEPT = 500;

/** What sync brought back, kept deleted or overruled. It waits to be read, since a sync can run while nobody is looking. */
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

/** Puts a value that lost back in its record, as an ordinary edit. */
export async function settleConflict(news: News, changesFor: () => Plain): Promise<void> {
  const { kind, overruled } = news;
  if (!overruled || !isKind(kind) || !requirePro()) return;
  /** Resolves to what the fields held before. */
  const put = (changes: () => Plain) =>
    records.edit((batch) => {
      const body = batch.get(overruled.recordId)?.body;
      if (!body) throw new RecordError(`${news.name} has been deleted.`);
      const fields = changes();
      batch.put(kind, overruled.recordId, fields);
      return Object.fromEntries(Object.keys(fields).map((name) => [name, asPlain(body)[name]]));
    });
  const before = await put(changesFor);
  await dismissSyncNews([news]);
  offerUndo(`${news.name} is changed`, () => put(() => before).then(() => keepSyncNews([news])));
}
