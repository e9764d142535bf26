import { agreementOf } from '@/lib/projects/agreement/agreement';
import { historyOf } from '@/lib/projects/agreement/history';
import { offerOf } from '@/lib/projects/agreement/offer';
import type { Job } from '@/lib/projects/job/job';
import type { Body } from '@/lib/records/bodies';

import type { ClientCopy } from './for-the-client';

/** The stored paper with this id, or else the bid that stands, or else the bid as it is today. */
export function clientCopy(job: Job, branding: Body<'branding'>, id?: string): ClientCopy {
  const papers = historyOf(job.project).filter(({ paper }) => paper);
  const withId = (wanted?: string) => papers.find((entry) => entry.id === wanted);
  const entry = withId(id) ?? withId(agreementOf(job.project)?.bid.id);
  if (!entry?.paper) return { paper: offerOf(job, branding), notice: job.bid.unread };
  const { paper, date, kind, number, uncounted } = entry;
  return { paper, date, changeOrder: kind === 'changeOrder' ? number : undefined, notice: uncounted };
}
