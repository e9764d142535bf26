import { groupBy } from '@/lib/lists';
import type { Change, ChangeOrderContent } from '@/lib/records/agreement-content';
import type { Body } from '@/lib/records/bodies';
import { RecordError } from '@/lib/records/errors';

import { detailOf, type BidLine } from '../bid-lines';
import { gapsText } from '../gaps';
import { formatThousandths } from '../money';
import { listSome } from '../order-notes';
import type { Project } from '../project';
import { baseOf, MARKUP, minimumOf, rateOf } from '../rates';
import type { Agreement } from './agreement';
import { atAgreedPrice, boardIn, priceChanges, type Basis, type ChangePrice } from './change-price';
import { fitting, headingOf, pricesFor } from './offer';
import { packRooms } from './packing';
import type { PendingChange } from './pending';
import { changeRows, describeChange } from './scope';

/** Today's prices and rates count only for what nothing agreed has a price for. */
export function basisOf(project: Project, agreement: Agreement): Basis {
  const { bid, charged, settled, priceLists, total } = agreement;
  const { taxRate, discountRate, priceList } = bid.content;
  return {
    ...{ taxRate, discountRate },
    board: boardIn([...settled.rooms.values()]),
    lines: charged.lines,
    priceLists: [...priceLists, project],
    notCharged: project.notCharged,
    mostCredit: total - Math.min(minimumOf(priceList.rates), bid.content.paper.price, total),
  };
}

/** Each step to a change's price, in words that need no rate or price list to read later. */
export function workingOf(
  priced: ChangePrice,
  basis: Basis,
  typed: number | null,
): ChangeOrderContent['working'] {
  const rows = (lines: BidLine[]) =>
    lines.map((line) => ({ label: line.name, detail: detailOf(line), cents: line.cents }));
  const sum = (label: string, cents: number) => (cents ? [{ label, detail: '', cents }] : []);
  const percent = (rate: number) => `${formatThousandths(rate)}%`;
  return [
    ...rows(priced.goods),
    ...sum(`Tax, ${percent(basis.taxRate)}`, priced.tax),
    ...rows(priced.lines),
    ...sum(`Markup, ${percent(rateOf(basis.priceLists[0]?.rates ?? [], MARKUP))}`, priced.markup),
    ...sum(`Discount, ${percent(basis.discountRate)}`, -priced.discount),
    ...rows(priced.discountLines),
    ...sum(priced.price ? 'Held at the minimum charge' : 'Held at no charge', priced.held),
    ...sum('To your own price', (typed ?? priced.price) - priced.price),
  ];
}

const tooMany = ({ length }: readonly PendingChange[]) =>
  `${length} changes are too many at once. Uncheck some, and settle them next.`;

/** What an own cost stores, and a change order besides its price. `changes` come from `asAgreed`. */
export function settling({ bid, settledBy }: Agreement, changes: readonly PendingChange[]): Change {
  const earlier = groupBy(
    changes.filter(({ id }) => settledBy.has(id)),
    ({ id }) => settledBy.get(id) ?? '',
  );
  const content = {
    bidId: bid.id,
    rooms: packRooms(changes.flatMap((change) => (change.of === 'room' && change.after) || [])),
    lines: changes.flatMap((change) =>
      change.of === 'line' && change.after ? atAgreedPrice(change.before, change.after) : [],
    ),
    removed: changes.flatMap(({ id, after }) => (after ? [] : id)),
    follows: Object.fromEntries([...earlier].map(([by, own]) => [by, own.map(({ id }) => id)])),
    summary: listSome(changes.map((change) => describeChange(change).title)),
  };
  return fitting(content, tooMany(changes));
}

/** `typed` is the user's own price in cents, in place of the worked one. Throws if neither may go to a client. */
export function changeOrderFor(
  project: Project,
  agreement: Agreement,
  changes: readonly PendingChange[],
  branding: Body<'branding'>,
  typed: number | null = null,
): ChangeOrderContent {
  const basis = basisOf(project, agreement);
  const priced = priceChanges(changes, basis);
  if (typed === null && priced.gaps.length) throw new RecordError(gapsText(priced.gaps));
  const { paper } = agreement.bid.content;
  const rooms = changes.flatMap((change) => (change.of === 'room' && change.after) || []);
  const paidBy = priced.lines.flatMap(({ rate }) => (rate ? baseOf(rate).name : []));
  const content = {
    ...settling(agreement, changes),
    paper: {
      ...headingOf(project, branding),
      bid: paper.bid,
      price: typed ?? priced.price,
      discount: 0,
      scope: changeRows(changes),
      options: [],
      terms: { ...paper.terms, exclusions: '', payment: '' },
      before: agreement.total,
    },
    priceList: {
      prices: pricesFor(rooms, project),
      rates: project.rates.filter(({ name }) => paidBy.some((base) => name.startsWith(base))),
    },
    working: workingOf(priced, basis, typed),
  };
  return fitting(content, tooMany(changes));
}
