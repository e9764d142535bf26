import type Fraction from 'fraction.js';

import { ZERO } from '@/lib/measure/exact';

/** One kind and size of goods that come in sheets. */
export type SheetGoods = {
  /** Its material line's id. */
  id: string;
  /** `1/2" regular`. */
  kind: string;
  /** Its heading under that kind: `12'`. */
  size: string;
  name: string;
  squareFeet: number;
  /** Its place in a list of sheets. */
  rank: number;
};

export type Stage = 'hung' | 'finished';

/** A kind of work that is paid by its own unit. */
export type LaborRate = {
  /** The rate is stored under it, so it never changes. */
  name: string;
  label: string;
  /** What the rate is for one of, and its plural where that differs. */
  unit: string;
  units?: string;
  /** The rate that stands in until it has its own, and the share of that. */
  estimate?: { from: LaborRate; percent: number };
  /** It is paid on top of other rates, so a price is whole without it. */
  premium?: true;
  /** It is earned once the room has reached this stage. */
  stage?: Stage;
};

/** With `sheets`, it can be paid by the sheet instead. */
export type Labor = { rate: LaborRate; quantity: Fraction; sheets?: number };

/** What a client reads: how large it is, and whole sentences on what is done. It has no count of pieces. */
export type Scope = { size: string; work: string };

/** What a project asks of a trade, beyond its material lines. A calculator that has none is in no bid. */
export type JobFacts<Input> = {
  /** Null for any other goods. */
  sheetGoods: (materialId: string) => SheetGoods | null;
  poundsEach(input: Input, sheet: SheetGoods): Fraction;
  /** `sheets` are those that it orders. */
  labor(input: Input, sheets: readonly { board: SheetGoods; sheets: number }[]): Labor[];
  scope(input: Input): Scope;
  /**
   * How much work it is, however that is bought; more is larger. An agreement stores these to tell what has
   * changed, so their names and arithmetic must hold from release to release. One that is named as the start of a
   * material's id is the area that those sheets cover. The default is its labor, and which goods it takes.
   */
  measures?(input: Input): Record<string, number>;
  /** The fields that say how it is bought, which are no part of an agreement, and those of them that add spares. */
  buying: readonly string[];
  spares?: readonly string[];
  /** The materials that don't keep, so that what one order leaves over is no use to the next. */
  spoils?: readonly string[];
};

/** For a trade with no sheet goods, whose waste is all that it chooses in buying. */
export const PLAIN_TRADE = { sheetGoods: () => null, poundsEach: () => ZERO, buying: ['waste'] };
