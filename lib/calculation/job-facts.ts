import type Fraction from 'fraction.js';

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

/** What a project asks of a trade, beyond its material lines. */
export type JobFacts<Input> = {
  /** Null for any other goods. */
  sheetGoods: (materialId: string) => SheetGoods | null;
  poundsEach(input: Input, sheet: SheetGoods): Fraction;
  /** The names of the rates that are paid on its sheets. */
  labor(input: Input): string[];
  /** Words for the client's scope of work. */
  scope(input: Input): string[];
};
