import { summaryOf } from '@/lib/calculators/describe';
import { roomOf } from '@/lib/calculators/drywall/room-plan';
import { isHung } from '@/lib/projects/job/progress';
import { isReadable, type Project, type Readable } from '@/lib/projects/project';
import { ticksOf } from '@/stores/calculator/stored-ticks';

export const drywallRooms = ({ calculations }: Project): Readable[] =>
  calculations.filter(isReadable).filter(({ calculation }) => roomOf(calculation));

/** An alternative, or a room whose board is already up, is changed only when it is checked on purpose. */
export const startsChecked = (saved: Readable): boolean =>
  !saved.excluded && !isHung(saved, ticksOf(saved.id));

/** With its own board, so that a bath or a garage is not given the house's by oversight. */
export const roomDetail = (saved: Readable, ownBoard: string): string =>
  [summaryOf(saved.calculation), isHung(saved, ticksOf(saved.id)) && 'Hung', ownBoard]
    .filter(Boolean)
    .join(' · ');
