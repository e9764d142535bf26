import type { Calculation } from '@/lib/calculation/calculation';
import type { Calculator } from '@/lib/calculation/definition';
import { findCalculator } from '@/lib/calculators/catalogue';
import type { Body } from '@/lib/records/bodies';
import type { SyncState } from '@/lib/records/record';

export type SavedCalculation = Omit<Body<'calculation'>, 'calculation'> & {
  id: string;
  updatedAt: number;
  syncState: SyncState;
  /** Null when a newer release saved it in a form that this one can't read. */
  calculation: Calculation | null;
};

export type Readable = SavedCalculation & { calculation: Calculation };

export type SentOrder = Body<'order'> & { id: string };
export type AgreedBid = Body<'bid'> & { id: string };
export type ChangeOrder = Body<'changeOrder'> & { id: string };
export type OwnCost = Body<'ownCost'> & { id: string };

export type Project = Body<'project'> & {
  id: string;
  /** A `newer` project was saved by a later release. `recovered` holds calculations whose project is gone. */
  standing: 'ordinary' | 'newer' | 'recovered';
  /** In the user's order, or else as they were saved. */
  calculations: SavedCalculation[];
  /** Those marked as ordered, oldest first, withdrawn ones included. */
  orders: SentOrder[];
  /** The same for what was agreed with its client. */
  bids: AgreedBid[];
  changeOrders: ChangeOrder[];
  ownCosts: OwnCost[];
  /** The latest edit of the project or of any of its calculations. */
  editedAt: number;
  /** The worst of the project's and its calculations'. */
  syncState: SyncState;
  /** A download that touched it has not reached its end. */
  incomplete?: boolean;
};

/** What one action changes in one room, and what it had there before. */
export type RoomEdit = {
  saved: SavedCalculation;
  changes: Partial<
    Pick<
      Body<'calculation'>,
      'calculation' | 'label' | 'beforePlan' | 'ownLengths' | 'floor' | 'excluded' | 'leftOutBy'
    >
  >;
};

export const RECOVERED_ID = 'recovered';

export const calculatorOf = ({ type }: Calculation): Calculator | undefined => findCalculator(type)?.load();

export const typeTitle = ({ calculation }: SavedCalculation): string =>
  findCalculator(calculation?.type ?? '')?.title ?? 'Calculation';

/** A label may be empty. */
export const titleOf = (saved: SavedCalculation): string => saved.label || typeTitle(saved);

export const isReadable = (saved: SavedCalculation): saved is Readable => saved.calculation !== null;

export const isInOrder = (saved: SavedCalculation): saved is Readable => isReadable(saved) && !saved.excluded;

/** Whether it is a room with walls to lay out. */
export const hasPlan = (saved: SavedCalculation): saved is Readable =>
  isReadable(saved) && !!calculatorOf(saved.calculation)?.planning?.appliesTo(saved.calculation.inputs);

/** Whether this release has the calculator that made it, at that version. */
export const canReopen = ({ calculation }: SavedCalculation): boolean =>
  !!calculation && calculation.inputVersion <= (calculatorOf(calculation)?.version ?? 0);

/** Whether there is anything to print. */
export const hasPaper = ({ calculations, extras, bids, orders }: Project): boolean =>
  [calculations, extras, bids, orders].some(({ length }) => length > 0);
