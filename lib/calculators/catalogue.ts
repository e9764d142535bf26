import type { Calculator } from './definition';
import { drywall } from './drywall';
import { fraction } from './fraction';
import { rightAngle } from './right-angle';

export const CATEGORIES = ['Finishes', 'Layout and Math', 'Framing', 'Concrete and Masonry'] as const;
export type Category = (typeof CATEGORIES)[number];

type Entry = {
  type: string;
  title: string;
  blurb: string;
  category: Category;
  /** An Ionicons name. */
  icon: string;
  /** Other words that people search for. */
  keywords: string;
  /** A function, so that a calculator's code first runs when it is opened. */
  load: () => Calculator;
};

// prettier-ignore
export const CATALOGUE = [
  { type: 'drywall', title: 'Drywall', blurb: 'Sheets, supplies and a hanging plan', category: 'Finishes', icon: 'browsers-outline', keywords: 'sheetrock gypsum plasterboard board mud tape screws wall ceiling', load: () => drywall },
  { type: 'right-angle', title: 'Right Angle', blurb: 'Square a layout with 3-4-5', category: 'Layout and Math', icon: 'crop-outline', keywords: 'diagonal squaring 345 pythagoras hypotenuse forms stakes corner deck', load: () => rightAngle },
  { type: 'fraction', title: 'Fractions', blurb: 'To decimals and back, always free', category: 'Layout and Math', icon: 'swap-horizontal-outline', keywords: 'converter conversion inches feet', load: () => fraction },
] as const satisfies readonly Entry[];

export type CalculatorType = (typeof CATALOGUE)[number]['type'];
export type CatalogueEntry = Entry & { type: CalculatorType; icon: (typeof CATALOGUE)[number]['icon'] };

export const findCalculator = (type: string): CatalogueEntry | undefined =>
  CATALOGUE.find((entry) => entry.type === type);

export function searchCalculators(query: string): CatalogueEntry[] {
  const words = query.toLowerCase().split(/\s+/);
  return CATALOGUE.filter(({ title, blurb, category, keywords }) => {
    const text = `${title} ${blurb} ${category} ${keywords}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
}
