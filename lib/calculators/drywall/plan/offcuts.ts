/** A rectangle of board, and where it lies in its sheet. Board is never turned: its strength runs its length. */
export type Offcut = { sheet: number; x: number; y: number; length: number; height: number; worth: number };

/** One way to value offcuts. No one way suits every room, so the planner tries several. */
export type OffcutValuation = {
  /** The share of its area that the best offcut is worth. */
  keep: number;
  /** How much of that a short offcut loses, and how much a narrow one. */
  shortLoss: number;
  narrowLoss: number;
};

/** What one kind of board comes in, and the least that any piece of it needs. */
export type Stock = OffcutValuation & {
  length: number;
  height: number;
  leastLength: number;
  leastHeight: number;
};

/** The offcuts at hand, and how many sheets have been opened. */
export type Pile = { offcuts: readonly Offcut[]; sheets: number };
export const EMPTY_PILE: Pile = { offcuts: [], sheets: 0 };

// Keeps the cost of a large job in step with its size.
const MAX_OFFCUTS = 32;

function worthOf(stock: Stock, length: number, height: number): number {
  if (length < stock.leastLength || height < stock.leastHeight) return 0;
  const short = 1 - stock.shortLoss * (1 - length / stock.length);
  const narrow = 1 - stock.narrowLoss * (1 - height / stock.height);
  return (stock.keep * short * narrow * length * height) / (stock.length * stock.height);
}

type Size = Pick<Offcut, 'length' | 'height'>;

// Board is scored and snapped, so each cut runs right across: either the rip comes first or the crosscut.
const afterRip = (stock: Stock, from: Size, length: number, height: number) =>
  worthOf(stock, from.length, from.height - height) + worthOf(stock, from.length - length, height);
const afterCrosscut = (stock: Stock, from: Size, length: number, height: number) =>
  worthOf(stock, from.length - length, from.height) + worthOf(stock, length, from.height - height);

const worthLeft = (stock: Stock, from: Size, length: number, height: number) =>
  from.height === height
    ? worthOf(stock, from.length - length, height)
    : Math.max(afterRip(stock, from, length, height), afterCrosscut(stock, from, length, height));

/** `from` is null for a new sheet. `loss` is in sheets. */
export type PieceSource = { from: Offcut | null; loss: number };

export function cheapestCut(stock: Stock, { offcuts }: Pile, length: number, height: number): PieceSource {
  let from = null;
  let loss = 1 - worthLeft(stock, stock, length, height);
  for (let at = 0; at < offcuts.length; at++) {
    const offcut = offcuts[at];
    if (!offcut || offcut.length < length || offcut.height < height) continue;
    const its = offcut.worth - worthLeft(stock, offcut, length, height);
    if (its < loss) {
      from = offcut;
      loss = its;
    }
  }
  return { from, loss };
}

/** Null when it is too small to use. */
function offcutAt(
  stock: Stock,
  from: Omit<Offcut, 'worth'>,
  x: number,
  y: number,
  length: number,
  height: number,
) {
  const worth = worthOf(stock, length, height);
  return worth ? { sheet: from.sheet, x: from.x + x, y: from.y + y, length, height, worth } : null;
}

export function takeCut(stock: Stock, pile: Pile, cut: PieceSource, length: number, height: number): Pile {
  const from = cut.from ?? { sheet: pile.sheets, x: 0, y: 0, length: stock.length, height: stock.height };
  const ripFirst = afterRip(stock, from, length, height) > afterCrosscut(stock, from, length, height);
  const offcuts = pile.offcuts.filter((offcut) => offcut !== cut.from);
  const end = offcutAt(stock, from, length, 0, from.length - length, ripFirst ? height : from.height);
  const edge = offcutAt(stock, from, 0, height, ripFirst ? from.length : length, from.height - height);
  if (end) offcuts.push(end);
  if (edge) offcuts.push(edge);
  if (offcuts.length > MAX_OFFCUTS) offcuts.sort((a, b) => b.worth - a.worth).length = MAX_OFFCUTS;
  return { offcuts, sheets: pile.sheets + (cut.from ? 0 : 1) };
}
