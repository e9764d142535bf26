import { formatDateOrTime } from '@/lib/dates';
import { deletedCalculations, deletedProjects, type Deleted } from '@/lib/projects/recently-deleted';
import { DAYS_TO_BRING_BACK } from '@/lib/records/deleted';
import type { News } from '@/lib/records/merge';
import { tellNews } from '@/lib/sync/news';
import { notify } from '@/stores/app/notice';
import { pick } from '@/stores/app/prompts';

import { openProject } from './destination';
import { operations } from './library';
import { records } from './records';

const MOST_LISTED = 100;

/** A project's calculations, or without `projectId` whole projects. */
const recentlyDeleted = (projectId?: string): Deleted[] =>
  projectId ? deletedCalculations(records, projectId, Date.now()) : deletedProjects(records, Date.now());

async function offerToBringBack(projectId?: string): Promise<void> {
  const deleted = recentlyDeleted(projectId).slice(0, MOST_LISTED);
  const options = deleted.map(({ id, title, deletedAt }) => ({
    value: id,
    label: title,
    detail: `Deleted: ${formatDateOrTime(deletedAt)}`,
    icon: 'arrow-undo-outline',
  }));
  const id = await pick({ title: 'Bring back', options });
  const chosen = deleted.find((each) => each.id === id);
  if (!chosen) return;
  await operations.undo(chosen.removed);
  notify({ message: `${chosen.title} is back` });
}

/** For a menu. False when there is nothing to bring back. */
export const recentlyDeletedItem = (projectId?: string) =>
  recentlyDeleted(projectId).length > 0 && {
    value: 'deleted',
    label: 'Recently deleted',
    detail: `Kept on this device for ${DAYS_TO_BRING_BACK} days`,
    icon: 'arrow-undo-outline',
    free: true,
    run: () => offerToBringBack(projectId),
  };

/** It stays until it is dismissed, since a sync can run while nobody is looking. */
export function showSyncNews(news: readonly News[]): void {
  const told = tellNews(news);
  if (!told) return;
  const { what, kind, projectId } = told.lead;
  const action =
    what === 'returned'
      ? { label: 'Open', run: () => openProject(projectId) }
      : { label: 'Bring back', run: () => offerToBringBack(kind === 'project' ? undefined : projectId) };
  notify({ tone: 'problem', message: told.message, action, testID: 'sync-news' });
}
