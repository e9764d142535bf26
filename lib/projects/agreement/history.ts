import { formatDate } from '@/lib/dates';
import type { ChangeOrderContent, ClientPaper } from '@/lib/records/agreement-content';

import { formatMoney } from '../money';
import { stands, type Numbered } from '../numbered';
import type { Project } from '../project';
import { agreementOf } from './agreement';
import { bidNumber } from './offer';

/** One stored bid, change order or own cost, as the screen, the file's copy and the spreadsheet list it. */
export type Entry = Numbered & {
  kind: 'bid' | 'changeOrder' | 'ownCost';
  title: string;
  summary: string;
  /** In cents. An own cost has no price, and no paper. */
  price: number | null;
  paper?: ClientPaper;
  working?: ChangeOrderContent['working'];
  /** Why it is no part of the total. Empty when it is. */
  uncounted: string;
};

/** Bids, then change orders, then own costs, each oldest first. */
export function historyOf(project: Project): Entry[] {
  const agreement = agreementOf(project);
  const counted = new Set<Numbered>(
    agreement ? [agreement.bid, ...agreement.changeOrders, ...agreement.ownCosts] : [],
  );
  function uncounted(record: Numbered, bidId?: string): string {
    if (record.withdrawnAt !== undefined) return `Withdrawn on ${formatDate(record.withdrawnAt)}`;
    if (counted.has(record)) return '';
    if (!bidId) return 'Not counted: another bid was accepted first';
    return project.bids.some((bid) => bid.id === bidId && stands(bid))
      ? 'Not counted: another change covers the same work, or one that it builds on is withdrawn'
      : 'Not counted: its bid is withdrawn';
  }
  return [
    ...project.bids.map((bid): Entry => {
      const { paper } = bid.content;
      // Two devices can each accept the same paper.
      const isTwin = project.bids.some((other) => other !== bid && other.content.paper.bid === paper.bid);
      const title = `Bid ${isTwin ? bidNumber(project, bid.number) : paper.bid}`;
      return {
        ...bid,
        kind: 'bid',
        title,
        summary: 'Accepted',
        price: paper.price,
        paper,
        uncounted: uncounted(bid),
      };
    }),
    ...project.changeOrders.map((change): Entry => {
      const { paper, summary, working, bidId } = change.content;
      const title = `Change order ${change.number}`;
      return {
        ...change,
        kind: 'changeOrder',
        title,
        summary,
        price: paper.price,
        paper,
        working,
        uncounted: uncounted(change, bidId),
      };
    }),
    ...project.ownCosts.map((cost): Entry => {
      const { summary, bidId } = cost.content;
      return {
        ...cost,
        kind: 'ownCost',
        title: `Own cost ${cost.number}`,
        summary,
        price: null,
        uncounted: uncounted(cost, bidId),
      };
    }),
  ];
}

/** "Jan 5, 2027 · Basement", and why it is not counted if it isn't. */
export const entryDetail = ({ date, summary, uncounted }: Entry): string =>
  [formatDate(date), summary, uncounted].filter(Boolean).join(' · ');

/** For the file's copy and the spreadsheet. Only what counts has an amount, so that the amounts add up to the last row. */
export function agreedRows(project: Project): { title: string; detail: string; cents: number | null }[] {
  const agreement = agreementOf(project);
  const rows = historyOf(project).map((entry) => {
    const { title, price, uncounted } = entry;
    const was = uncounted && price !== null ? ` · It was for ${formatMoney(price)}` : '';
    return { title, detail: entryDetail(entry) + was, cents: uncounted ? null : price };
  });
  return agreement ? [...rows, { title: 'Total agreed', detail: '', cents: agreement.total }] : rows;
}
