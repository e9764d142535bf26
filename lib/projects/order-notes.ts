import { catalogueItem } from '@/lib/calculators/catalogue';
import { formatDate } from '@/lib/dates';
import { joinWithAnd, total } from '@/lib/lists';
import { formatCount } from '@/lib/measure/format';

import { formatMoney } from './money';
import type { Order, OrderLine } from './order';
import { titleOf, type Project, type SavedCalculation } from './project';

// What an order has to say beside its quantities.

const NAMES_SHOWN = 6;

export const INCOMPLETE = 'Incomplete: this job has not finished downloading. Sync before ordering.';

/** Empty when the order is whole. */
export const missingFromOrder = ({
  unreadable,
  incomplete,
}: Pick<Order, 'unreadable' | 'incomplete'>): string =>
  [
    incomplete && INCOMPLETE,
    unreadable &&
      `Not counted: ${formatCount(unreadable, 'calculation')} saved by a newer version. Update the app before ordering.`,
  ]
    .filter(Boolean)
    .join(' ');

/** "Den, Hall and 3 more". */
export const listSome = (names: readonly string[]): string =>
  joinWithAnd(
    names.length > NAMES_SHOWN
      ? [...names.slice(0, NAMES_SHOWN), `${names.length - NAMES_SHOWN} more`]
      : names,
  );

export const nameSome = (calculations: readonly SavedCalculation[]): string =>
  listSome(calculations.map(titleOf));

export const perThousandText = (amount: string): string => `${amount} for each 1,000 sq ft of board`;

/** "$1,380.00 at $15.00 each, the price on Jan 5, 2027". Empty when it has no price. */
export function priceNote({ cents, totalCents, byArea, carriedFrom }: OrderLine): string {
  if (cents === null || totalCents === null) return '';
  const since = carriedFrom === undefined ? '' : `, the price on ${formatDate(carriedFrom)}`;
  return `${formatMoney(totalCents)} at ${formatMoney(cents)} ${byArea ? 'by area' : 'each'}${since}`;
}

/** "Includes 4 added to cover the plans". Empty when the line is just its calculations' own figures. */
export function additionsText({ sources, spares, perThousand }: OrderLine): string {
  if (perThousand) return perThousandText(perThousand);
  const added = total(sources, (source) => source.added);
  const parts = [added && `${added} added to cover the plans`, spares && formatCount(spares, 'spare')];
  return added || spares ? `Includes ${parts.filter(Boolean).join(' and ')}` : '';
}

const hasNoAllowance = ({ calculation }: SavedCalculation) =>
  calculation?.type === 'concrete' && catalogueItem('concrete').load().formOf(calculation).waste === '0';

/** What a reader might take to be in the order, and is not. */
export function orderNotes({ calculations }: Project, { leftOut }: Order): string[] {
  const counted = calculations.filter(({ excluded }) => !excluded);
  const silent = counted.filter(({ calculation }) => calculation?.results.materials.length === 0);
  const neat = counted.filter(hasNoAllowance);
  return [
    silent.length > 0 && `${nameSome(silent)} ${silent.length > 1 ? 'add' : 'adds'} nothing to the order.`,
    neat.length > 0 && `The concrete for ${nameSome(neat)} has no allowance for spillage or grade.`,
    leftOut > 0 && `${formatCount(leftOut, 'calculation')} left out of the order.`,
  ].filter((note) => note !== false);
}
