import type { Calculation } from '@/lib/calculation/calculation';
import type { Refusal } from '@/lib/calculation/definition';
import type { Ticks } from '@/lib/calculation/ticks';
import { formatAmount } from '@/lib/measure/format';
import { mapBetweenTaps } from '@/lib/pace';

import { agreementOf } from '../agreement/agreement';
import { gapsText } from '../gaps';
import { formatMoney, formatMoneyChange } from '../money';
import { calculatorOf, isReadable, type Project, type Readable, type RoomEdit } from '../project';
import { followSources } from '../trades';
import { userEdit, withEdits, type TicksOf } from './catch-up';
import { jobOf, type Job } from './job';

type RoomMessage = { saved: Readable; message: string };

/** A change to many rooms, worked out and not yet stored. */
export type Revision = {
  edits: RoomEdit[];
  refused: RoomMessage[];
  /** What the change brings that may not be meant, such as a height keyed in the wrong unit, or lost ticks. */
  warned: RoomMessage[];
  before: Job;
  after: Job;
};

/** `change` resolves to null for a room that already has the change. Null once it is no longer `wanted`. */
export async function reviseRooms(
  project: Project,
  ids: ReadonlySet<string>,
  change: (calculation: Calculation, ticks: Ticks) => Promise<Calculation | Refusal | null>,
  ticksOf: TicksOf,
  wanted = () => true,
): Promise<Revision | null> {
  const found: Pick<Revision, 'edits' | 'refused' | 'warned'> = { edits: [], refused: [], warned: [] };
  async function revise(saved: Readable) {
    const ticks = ticksOf(saved.id);
    const now = await change(saved.calculation, ticks);
    if (!now) return;
    if ('errors' in now) return found.refused.push({ saved, message: now.errors[0]?.message ?? '' });
    const warningsOf = (calculation: Calculation) => [
      ...calculation.warnings,
      calculatorOf(calculation)?.lostTicks(calculation, ticks)?.message,
    ];
    const earlier = warningsOf(saved.calculation);
    const message = warningsOf(now).find((each) => each && !earlier.includes(each));
    if (message) found.warned.push({ saved, message });
    return found.edits.push(userEdit(project, saved, now));
  }
  const rooms = project.calculations.filter(isReadable).filter(({ id }) => ids.has(id));
  await mapBetweenTaps(rooms, revise, wanted);
  const changed = withEdits(project, found.edits);
  return wanted()
    ? { ...found, before: jobOf(project), after: jobOf(withEdits(changed, followSources(changed))) }
    : null;
}

const signed = (count: number) => (count < 0 ? '−' : '+') + formatAmount(Math.abs(count));

export type FigureChange = { label: string; change: string; from: string; to: string };

/** Why it shows no price. Empty when it does, or when the job has none yet. */
export function whyNoPrice({ before, after }: Revision): string {
  if (agreementOf(before.project))
    return 'The agreed price stays. The change will be listed in Bid, to make a change order of.';
  if (before.bid.price === null) return '';
  if (before.bid.isTyped) return 'The price that you typed stays.';
  const gaps = gapsText(after.bid.gaps) || gapsText(before.bid.gaps);
  return gaps && `The difference has no price yet. ${gaps}`;
}

export function differencesOf(revision: Revision): FigureChange[] {
  const { before, after } = revision;
  const count = (label: string, from: number, to: number) => ({
    label,
    change: signed(to - from),
    from: formatAmount(from),
    to: formatAmount(to),
  });
  const [from, to] = [before.bid.price, after.bid.price];
  return [
    count('Sheets', before.board.sheets, after.board.sheets),
    count('Board sq ft', before.board.squareFeet, after.board.squareFeet),
    ...(from === null || to === null || whyNoPrice(revision)
      ? []
      : [
          {
            label: 'Price',
            change: formatMoneyChange(to - from),
            from: formatMoney(from),
            to: formatMoney(to),
          },
        ]),
  ];
}
