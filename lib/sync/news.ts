import { formatCount } from '@/lib/measure/format';
import type { News } from '@/lib/records/news';

/** Words for the first project in which something came back or stays deleted, and the items that they cover. */
export function tellNews(news: readonly News[]): { message: string; lead: News; covers: News[] } | null {
  const first = news.find(({ what }) => what !== 'overruled');
  if (!first) return null;
  const covers = news.filter(({ projectId, what }) => projectId === first.projectId && what === first.what);
  // A project speaks for its calculations.
  const lead = covers.find(({ kind }) => kind === 'project') ?? first;
  const isProject = lead.kind === 'project';
  const others = isProject ? 0 : covers.length - 1;
  const who = others ? `${lead.name} and ${formatCount(others, 'other')}` : lead.name;
  const stays = `${others ? 'stay' : 'stays'} deleted`;
  const message =
    lead.what === 'returned'
      ? `${who} came back${lead.kind === 'calculation' ? ', left out of the order' : ''}. One device edited what another had deleted.`
      : lead.what === 'deleted'
        ? `${who} changed here, but another device deleted ${others ? 'them, and they' : 'it, and it'} ${stays}.`
        : `${who} from the backup had been deleted in this account, and ${stays}.`;
  return { message, lead, covers };
}
