type Size = { length: number; height: number };
type Offcut = Size & { sheet: number; x: number; y: number; worth: number };

/** A sheet's size, the least that any piece needs, and how much of its area an offcut is worth. */
export type Stock = Size & { least: Size; keep: number; shortLoss: number; narrowLoss: number };

/** The offcuts at hand, and how many sheets have been opened. */
export type Pile = { offcuts: Offcut[]; sheets: number };

function worthOf(stock: Stock, length: number, height: number): number {
  if (length < stock.least.length || height < stock.least.height) return 0;
  const short = 1 - stock.shortLoss * (1 - length / stock.length);
  const narrow = 1 - stock.narrowLoss * (1 - height / stock.height);
  return (stock.keep * short * narrow * length * height) / (stock.length * stock.height);
}

const afterRip = (stock: Stock, from: Size, { length, height }: Size) =>
  worthOf(stock, from.length, from.height - height) + worthOf(stock, from.length - length, height);
const afterCrosscut = (stock: Stock, from: Size, { length, height }: Size) =>
  worthOf(stock, from.length - length, from.height) + worthOf(stock, length, from.height - height);

/** Where a piece comes from at the least loss, in sheets. */
export function sourceOf(stock: Stock, pile: Pile, piece: Size): { from: Offcut; loss: number } {
  const fresh = { sheet: pile.sheets, x: 0, y: 0, length: stock.length, height: stock.height, worth: 1 };
  let best = { from: fresh, loss: Infinity };
  for (const from of [fresh, ...pile.offcuts]) {
    if (from.length < piece.length || from.height < piece.height) continue;
    const loss = from.worth - Math.max(afterRip(stock, from, piece), afterCrosscut(stock, from, piece));
    if (loss < best.loss) best = { from, loss };
  }
  return best;
}

export function afterCut(stock: Stock, pile: Pile, from: Offcut, piece: Size): Pile {
  const { sheet, x, y, length, height } = from;
  const ripFirst = afterRip(stock, from, piece) > afterCrosscut(stock, from, piece);
  const [end, edge] = [length - piece.length, height - piece.height];
  const [high, long] = ripFirst ? [piece.height, length] : [height, piece.length];
  const offcuts = [
    ...pile.offcuts,
    { sheet, x: x + piece.length, y, length: end, height: high, worth: worthOf(stock, end, high) },
    { sheet, x, y: y + piece.height, length: long, height: edge, worth: worthOf(stock, long, edge) },
  ].filter((offcut) => offcut !== from && offcut.worth);
  if (offcuts.length > 32) offcuts.sort((a, b) => b.worth - a.worth).length = 32;
  return { offcuts, sheets: Math.max(pile.sheets, sheet + 1) };
}
