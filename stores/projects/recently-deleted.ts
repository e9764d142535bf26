import { formatDateOrTime } from '@/lib/dates';
import { deletedCalculations, deletedProjects, type Deleted } from '@/lib/projects/recently-deleted';
import { DAYS_TO_BRING_BACK } from '@/lib/records/deleted';
import { notify } from '@/stores/app/notice';
import { pick } from '@/stores/app/prompts';

import { operations } from './library';
import { records } from './records';

const MOST_LISTED = 100;

/** A project's calculations, or without `projectId` whole projects. */
const recentlyDeleted = (projectId?: string): Deleted[] =>
  projectId ? deletedCalculations(records, projectId, Date.now()) : deletedProjects(records, Date.now());

/** Resolves to whether something was brought back. */
export async function offerToBringBack(projectId?: string): Promise<boolean> {
  const deleted = recentlyDeleted(projectId).slice(0, MOST_LISTED);
  const options = deleted.map(({ id, title, deletedAt }) => ({
    value: id,
    label: title,
    detail: `Deleted: ${formatDateOrTime(deletedAt)}`,
    icon: 'arrow-undo-outline' as const,
  }));
  const id = await pick({ title: 'Bring back', options });
  const chosen = deleted.find((each) => each.id === id);
  if (!chosen) return false;
  await operations.undo(chosen.removed);
  notify({ message: `${chosen.title} is back` });
  return true;
}

/** For a menu. False when there is nothing to bring back. */
export const recentlyDeletedItem = (projectId?: string) =>
  recentlyDeleted(projectId).length > 0 && {
    value: 'deleted',
    label: 'Recently deleted',
    detail: `Kept on this device for ${DAYS_TO_BRING_BACK} days`,
    icon: 'arrow-undo-outline' as const,
    free: true,
    run: () => offerToBringBack(projectId),
  };
