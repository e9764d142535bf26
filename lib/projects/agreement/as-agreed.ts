import type { Calculation } from '@/lib/calculation/calculation';
import type { Form } from '@/lib/forms/fields';
import { keepFields } from '@/lib/forms/form';
import { readForm } from '@/lib/forms/read-form';
import { groupBy } from '@/lib/lists';
import { mapBetweenTaps } from '@/lib/pace';
import { sameData } from '@/lib/same-data';

import { squareFeetIn } from '../job/sheets';
import { laborOn } from '../labor';
import { calculatorOf, isInOrder, type Project, type Readable } from '../project';
import { agreementOf, type Agreement } from './agreement';
import { pendingChanges, type PendingChange, type RoomChange } from './pending';
import { compareWork, goodsIn, sheetsAmong, type RoomWork } from './room-work';

/** How a new room is bought: with no spares, and where it takes sheets, in what most of the agreed rooms have. */
function usualBuying(
  { settled }: Agreement,
  { calculation, beforePlan }: Readable,
  { buying }: RoomWork,
): Form {
  const calculator = calculatorOf(calculation);
  const rooms = [...settled.rooms.values()].filter(
    ({ type }) => calculator?.planning && type === calculation.type,
  );
  const choices = groupBy(
    rooms.flatMap((room) => Object.entries(room.buying)),
    (choice) => JSON.stringify(choice),
  );
  const commonestLast = [...choices.values()].sort((a, b) => a.length - b.length).map(([choice]) => choice);
  const all = Object.entries({ ...buying, ...beforePlan, ...Object.fromEntries(commonestLast) });
  return Object.fromEntries(all.filter(([name]) => !calculator?.job?.spares?.includes(name)));
}

/** Its goods when it is bought that way, with nothing hung yet and no sheets added since. */
async function goodsBoughtAs(calculation: Calculation, buying: Form) {
  const calculator = calculatorOf(calculation);
  if (!calculator) return goodsIn(calculation);
  const { type, settings, inputs, hung } = calculation;
  const { fields, job, planning } = calculator;
  const own = keepFields(fields, calculator.formOf(calculation), ({ oneResult }) => !oneResult);
  const bare = Object.fromEntries(Object.entries(own).filter(([name]) => !job?.spares?.includes(name)));
  const agreed = { ...bare, ...buying };
  // A plan takes long, and most often the room is stored just so.
  if (planning && !hung && sameData(readForm(fields, agreed, settings).stored, inputs))
    return goodsIn(calculation);
  // The agreed sheet may not be made in the room's new board.
  for (const form of [agreed, bare]) {
    const outcome = await calculator.work(type, form, settings, { saved: calculation });
    if (!('errors' in outcome)) return goodsIn(outcome);
  }
  return goodsIn(calculation);
}

/** A kind of board keeps its agreed sheets unless its area and its board both grow or both shrink. Plans have luck in them. */
function withAgreedSheets(before: RoomWork, after: RoomWork): RoomWork['goods'] {
  const sheetsUnder = (room: RoomWork, name: string) =>
    sheetsAmong(room).filter(({ board }) => board.id.startsWith(`${name}:`));
  const kept = Object.entries(before.measures).flatMap(([name, area]) => {
    const [then, now] = [sheetsUnder(before, name), sheetsUnder(after, name)];
    const grown = ((after.measures[name] ?? 0) - area) * (squareFeetIn(now) - squareFeetIn(then));
    return then.length && after.measures[name] && grown <= 0
      ? [...then, ...now].map(({ board }) => board.id)
      : [];
  });
  return [
    ...before.goods.filter(({ id }) => kept.includes(id)),
    ...after.goods.filter(({ id }) => !kept.includes(id)),
  ];
}

async function roomAsAgreed(saved: Readable, agreement: Agreement, change: RoomChange): Promise<RoomChange> {
  const { after } = change;
  const before = change.before ?? agreement.options.find(({ id }) => id === change.id);
  if (!after) return change;
  if (before && compareWork(before, after) === 'same')
    return {
      ...change,
      after: { ...after, buying: before.buying, goods: before.goods, labor: before.labor },
    };
  const buying = before?.buying ?? usualBuying(agreement, saved, after);
  const bought = { ...after, buying, goods: await goodsBoughtAs(saved.calculation, buying) };
  const goods = before ? withAgreedSheets(before, bought) : bought.goods;
  const labor = laborOn(saved.calculation, sheetsAmong({ type: after.type, goods }));
  return { ...change, after: { ...bought, goods, labor } };
}

/**
 * The pending changes with their rooms worked in the agreement's sheets, so that the yard's lengths, ticks and spares
 * don't move their price. Null once it is no longer `wanted`.
 */
export async function asAgreed(project: Project, wanted = () => true): Promise<PendingChange[] | null> {
  const agreement = agreementOf(project);
  const rooms = new Map(project.calculations.filter(isInOrder).map((saved) => [saved.id, saved]));
  const changes = await mapBetweenTaps(
    pendingChanges(project),
    async (change) => {
      const saved = rooms.get(change.id);
      return agreement && saved && change.of === 'room' ? roomAsAgreed(saved, agreement, change) : change;
    },
    wanted,
  );
  return wanted() ? changes : null;
}
