import { formatCount } from '@/lib/measure/format';
import type { News } from '@/lib/records/news';

/** Words for the first project that has news, and the items that they cover. */
export function tellNews(news: readonly News[]): { message: string; lead: News; covers: News[] } | null {
  const [first] = news;
  if (!first) return null;
  const covers = news.filter(({ projectId, what }) => projectId === first.projectId && what === first.what);
  // A project speaks for its calculations.
  const lead = covers.find(({ kind }) => kind === 'project') ?? first;
  const isProject = lead.kind === 'project';
  const others = isProject ? 0 : covers.length - 1;
  const who = others ? `${lead.name} and ${formatCount(others, 'other')}` : lead.name;
  const message =
    lead.what === 'stays-deleted'
      ? `${who} from the backup had been deleted in this account, and ${others ? 'stay' : 'stays'} deleted.`
      : `${who} came back${isProject ? '' : ', left out of the order'}. One device edited what another had deleted.`;
  return { message, lead, covers };
}
