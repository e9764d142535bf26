// The bid as it would go to the client today, and as it is stored once it is accepted.

import { onceEach } from '@/lib/once-each';
import type { BidContent, ClientPaper, PriceList } from '@/lib/records/agreement-content';
import type { Body, Terms } from '@/lib/records/bodies';
import { RecordError } from '@/lib/records/errors';
import { fitsRecord } from '@/lib/records/record';
import { hashOf } from '@/lib/same-data';

import { clientPrice, missingFromBid } from '../bid';
import { centsIn } from '../bid-lines';
import type { Job } from '../job/job';
import { taxRateOf } from '../money';
import { priceOf, priceOfKind } from '../prices';
import { isInOrder, isReadable, type Project } from '../project';
import { boardInRooms, countedLines, typedLinesOf } from '../typed-lines';
import { stateOf } from './agreement';
import { priceChanges, type Basis, type ChangePrice } from './change-price';
import { packRooms } from './packing';
import { workOf, type RoomWork } from './room-work';
import { scopeRows, typedRow, withTheirTrades } from './scope';

type Branding = Body<'branding'>;

/** Its price is null while that may not go to a client. */
export type DraftPaper = Omit<ClientPaper, 'price'> & { price: number | null };

const USUAL_TERMS: Terms = { exclusions: '', payment: '', days: 30 };

export const termsOf = (project: Project, branding: Branding): Terms =>
  project.terms ?? branding.terms ?? USUAL_TERMS;

/** Five digits that are the project's on every device, so that its bid has a number before anything is stored. */
export const bidNumber = ({ id }: Project, count: number | string): string =>
  `${10_000 + (Number.parseInt(hashOf(id), 36) % 90_000)}-${count}`;

export const headingOf = (project: Project, branding: Branding) => ({
  name: project.name,
  client: project.client,
  address: project.address,
  from: {
    name: branding.companyName,
    phone: branding.companyPhone,
    logoHash: branding.logoHash,
    license: branding.license,
  },
});

const roomsOf = ({ calculations }: Project): RoomWork[] =>
  calculations.filter(isInOrder).flatMap((saved) => workOf(saved) ?? []);

/** The alternatives that the user left out, each at what its change order would be. */
export const optionsOf = onceEach(
  (project: Project): (ChangePrice & { rooms: [RoomWork, ...RoomWork[]] })[] => {
    const basis: Basis = {
      ...project,
      board: boardInRooms(project),
      lines: stateOf([], countedLines(project)).lines,
      priceLists: [project],
      taxRate: taxRateOf(project),
      mostCredit: 0,
    };
    const leftOut = project.calculations
      .filter(isReadable)
      .flatMap((saved) => (saved.excluded && !saved.leftOutBy && workOf(saved)) || []);
    return withTheirTrades(leftOut).map((rooms) => {
      const added = rooms.map((room) => ({ id: room.id, of: 'room' as const, before: null, after: room }));
      return { rooms, ...priceChanges(added, basis) };
    });
  },
);

export const offerOf = ({ project, bid }: Job, branding: Branding): DraftPaper => ({
  ...headingOf(project, branding),
  bid: bidNumber(project, project.bids.length + 1),
  price: clientPrice(bid),
  discount: bid.isTyped || !bid.worked ? 0 : bid.discount - centsIn(bid.discountLines),
  scope: [
    ...scopeRows(roomsOf(project)),
    ...typedLinesOf(project).flatMap(({ kind, name }) => (kind === 'labor' ? typedRow(name) : [])),
  ],
  options: optionsOf(project).flatMap(({ rooms, price, gaps }) =>
    scopeRows(rooms).map((row) => ({ ...row, price: gaps.length ? null : price })),
  ),
  terms: termsOf(project, branding),
});

/** The prices behind these rooms' goods, with those that their other lengths would follow. */
export function pricesFor(rooms: readonly RoomWork[], { prices }: PriceList): PriceList['prices'] {
  const used = new Map(rooms.flatMap(({ type, goods }) => goods.map(({ id }) => [id, type])));
  const wanted = new Set(
    [...used].flatMap(([id, trade]) =>
      priceOf(prices, { id, trade }) ? [id, priceOfKind(prices, { id, trade })?.board.id] : [],
    ),
  );
  return prices.filter(({ material }) => wanted.has(material));
}

/** Room in a record for its number, its date and the stamps that sync adds. */
const BESIDES_CONTENT = ' '.repeat(1024);

/** Throws that message if it would not fit a record. */
export function fitting<Content>(content: Content, tooLarge: string): Content {
  if (!fitsRecord([content, BESIDES_CONTENT])) throw new RecordError(`Not saved: ${tooLarge}`);
  return content;
}

/** Throws while the price may not go to a client. */
export function acceptedBid(job: Job, branding: Branding): BidContent {
  const { project, bid } = job;
  const { price, ...paper } = offerOf(job, branding);
  if (price === null) throw new RecordError(missingFromBid(bid));
  const options = optionsOf(project).flatMap(({ rooms }) => rooms);
  const rooms = [...roomsOf(project), ...options];
  const content = {
    paper: { ...paper, price },
    rooms: packRooms(rooms),
    options: options.map(({ id }) => id),
    lines: countedLines(project),
    priceList: { prices: pricesFor(rooms, project), rates: project.rates },
    taxRate: taxRateOf(project),
    discountRate: project.discountRate,
  };
  return fitting(
    content,
    `${rooms.length} rooms and trades are more than one agreed bid can hold. Bid them as two projects.`,
  );
}
