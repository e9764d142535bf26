import type { Agreement } from '@/lib/projects/agreement/agreement';
import { changeOrderFor, settling } from '@/lib/projects/agreement/change-order';
import type { Entry } from '@/lib/projects/agreement/history';
import { acceptedBid } from '@/lib/projects/agreement/offer';
import type { PendingChange } from '@/lib/projects/agreement/pending';
import type { Gap } from '@/lib/projects/gaps';
import type { Job } from '@/lib/projects/job/job';
import { formatMoney } from '@/lib/projects/money';
import { stands } from '@/lib/projects/numbered';
import type { Project } from '@/lib/projects/project';
import { requirePro } from '@/stores/account/billing';
import { attempt } from '@/stores/app/failures';
import { goTo } from '@/stores/app/navigation';
import { pick } from '@/stores/app/prompts';

import { currentBranding } from './branding';
import { operations } from './library';
import { askToWithdraw } from './numbered';
import { offerUndo } from './undo';

/** Without `paper`, it is the bid that stands, or else the bid as it is today. */
export const openClientPaper = (id: string, paper?: string): void =>
  goTo({ pathname: '/projects/[id]/pdf', params: { id, for: 'client', ...(paper && { paper }) } });

export async function acceptBid(job: Job): Promise<void> {
  const { project } = job;
  const content = acceptedBid(job, currentBranding());
  const id = await operations.addNumbered('bid', project.id, content, operations.nextNumber('bid', project));
  offerUndo(`Agreed at ${formatMoney(content.paper.price)}`, () => operations.setWithdrawn('bid', id, true));
}

/** Opens its paper, since the client signs it next. */
export async function makeChangeOrder(
  project: Project,
  agreement: Agreement,
  changes: readonly PendingChange[],
  typed: number | null,
): Promise<void> {
  const content = changeOrderFor(project, agreement, changes, currentBranding(), typed);
  const number = operations.nextNumber('changeOrder', project);
  openClientPaper(project.id, await operations.addNumbered('changeOrder', project.id, content, number));
}

export async function takeAsOwnCost(
  project: Project,
  agreement: Agreement,
  changes: readonly PendingChange[],
) {
  const content = settling(agreement, changes);
  const id = await operations.addNumbered(
    'ownCost',
    project.id,
    content,
    operations.nextNumber('ownCost', project),
  );
  offerUndo(`At your own cost: ${content.summary}`, () => operations.setWithdrawn('ownCost', id, true));
}

const WITHOUT_IT = {
  bid: 'Its price and its change orders no longer count.',
  changeOrder: 'Its price comes off the total, and its changes are listed again.',
  ownCost: 'Its changes are listed again.',
};

/** Withdraws it, or has a withdrawn one count again. */
export function withdrawOrRestore(entry: Entry): unknown {
  const { kind, id, title } = entry;
  if (stands(entry)) return askToWithdraw(kind, id, title, WITHOUT_IT[kind]);
  return requirePro() && attempt(() => operations.setWithdrawn(kind, id, false));
}

const ALL = 'all';

async function pickParts<Part extends Pick<Gap, 'id' | 'name'>>(title: string, parts: readonly Part[]) {
  const options = parts.map(({ id, name }) => ({ value: id, label: name }));
  const all = parts.length > 1 ? [{ value: ALL, label: 'All of these' }] : [];
  const picked = requirePro() && (await pick({ title, options: [...options, ...all] }));
  return parts.filter(({ id }) => picked === id || picked === ALL);
}

export async function askNotCharged({ id }: Project, gaps: readonly Gap[]): Promise<void> {
  const parts = await pickParts('Not charged, or in another line', gaps);
  if (parts.length) await attempt(() => operations.setCharged(id, parts, false));
}

export async function askChargedAgain({ id, notCharged }: Project): Promise<void> {
  const parts = await pickParts('Charge for it after all', notCharged);
  if (parts.length) await attempt(() => operations.setCharged(id, parts, true));
}
