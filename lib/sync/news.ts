import { formatCount } from '@/lib/measure/format';
import type { News } from '@/lib/records/merge';

/** One message for all that a sync brought back or kept deleted, and the item that it leads with. */
export function tellNews(news: readonly News[]): { message: string; lead: News } | null {
  const projects = news.filter(({ kind }) => kind === 'project');
  // A project speaks for its calculations.
  const rooms = news.filter(({ projectId }) => !projects.some((project) => project.projectId === projectId));
  const [lead, ...others] = [...projects, ...rooms];
  if (!lead) return null;
  const alike = others.filter(({ what }) => what === lead.what).length;
  const who = alike ? `${lead.name} and ${formatCount(alike, 'other')}` : lead.name;
  const message =
    lead.what === 'stays-deleted'
      ? `${who} from the backup had been deleted in this account, and ${alike ? 'stay' : 'stays'} deleted.`
      : `${who} came back${lead.kind === 'project' ? '' : ', left out of the order'}. One device edited what another had deleted.`;
  return { message, lead };
}
