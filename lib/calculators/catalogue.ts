import type { Calculator } from '@/lib/calculation/definition';

import { areaVolume } from './area-volume';
import { concrete } from './concrete';
import { drywall } from './drywall';
import { flooring } from './flooring';
import { fraction } from './fraction';
import { masonry } from './masonry';
import { paint } from './paint';
import { rafter } from './rafter';
import { rightAngle } from './right-angle';
import { stairs } from './stairs';
import { studs } from './studs';

export const CATEGORIES = ['Finishes', 'Layout and Math', 'Framing', 'Concrete and Masonry'] as const;
export type Category = (typeof CATEGORIES)[number];

type Listing = {
  type: string;
  title: string;
  blurb: string;
  category: Category;
  /** An Ionicons name. */
  icon: string;
  /** Words that people search for, besides the calculator's own modes and fields. */
  keywords: string;
  /** A function, so that a calculator's code first runs when it is opened. */
  load: () => Calculator;
};

// prettier-ignore
export const CATALOGUE = [
  { type: 'drywall', title: 'Drywall', blurb: 'Sheets, supplies and a hanging plan', category: 'Finishes', icon: 'browsers-outline', keywords: 'sheetrock gypsum plasterboard board wallboard gyp mud compound tape screws wall ceiling room hang takeoff', load: () => drywall },
  { type: 'paint', title: 'Paint', blurb: 'Gallons and quarts by coat', category: 'Finishes', icon: 'color-fill-outline', keywords: 'primer painter stain wall ceiling room coverage', load: () => paint },
  { type: 'flooring', title: 'Flooring and Tile', blurb: 'Tiles and boxes for a floor', category: 'Finishes', icon: 'grid-outline', keywords: 'laminate vinyl plank lvp hardwood ceramic porcelain carpet backsplash', load: () => flooring },
  { type: 'right-angle', title: 'Right Angle', blurb: '3-4-5 and diagonals, to square a layout', category: 'Layout and Math', icon: 'crop-outline', keywords: 'diagonal squaring 345 pythagoras hypotenuse pythagorean triangle 90 degree foundation slab batter board string line forms stakes corner deck outline', load: () => rightAngle },
  { type: 'area-volume', title: 'Area and Volume', blurb: 'Square feet and cubic yards', category: 'Layout and Math', icon: 'cube-outline', keywords: 'gravel mulch soil sand fill footage dirt topsoil stone yardage sqft sq ft', load: () => areaVolume },
  { type: 'fraction', title: 'Fractions', blurb: 'Add lengths and convert, always free', category: 'Layout and Math', icon: 'swap-horizontal-outline', keywords: 'converter conversion inches feet foot tape measure length addition subtraction multiply divide division sum total plus minus arithmetic scratch pad', load: () => fraction },
  { type: 'stairs', title: 'Stairs', blurb: 'Risers, treads and total run', category: 'Framing', icon: 'trending-up-outline', keywords: 'steps stringer staircase rise irc code stairway deck', load: () => stairs },
  { type: 'rafter', title: 'Rafters', blurb: 'Common, hip and valley lengths', category: 'Framing', icon: 'home-outline', keywords: 'roof pitch slope overhang ridge gable truss', load: () => rafter },
  { type: 'studs', title: 'Studs', blurb: 'Studs and plates for a wall', category: 'Framing', icon: 'barcode-outline', keywords: 'lumber 2x4 2x6 king jack corner framer 16 oc on center', load: () => studs },
  { type: 'concrete', title: 'Concrete', blurb: 'Yards and bags for a pour', category: 'Concrete and Masonry', icon: 'layers-outline', keywords: 'slab column footing footer foundation pier post cement ready-mix pre-mix pad patio driveway sidewalk sonotube yardage', load: () => concrete },
  { type: 'masonry', title: 'Block and Brick', blurb: 'Units and mortar for a wall', category: 'Concrete and Masonry', icon: 'apps-outline', keywords: 'cmu cinderblock cement mason foundation', load: () => masonry },
] as const satisfies readonly Listing[];

export type CalculatorType = (typeof CATALOGUE)[number]['type'];
export type CatalogueItem = Listing & { type: CalculatorType; icon: (typeof CATALOGUE)[number]['icon'] };

export const findCalculator = (type: string): CatalogueItem | undefined =>
  CATALOGUE.find((item) => item.type === type);

export const calculatorFor = (type: string): Calculator | undefined => findCalculator(type)?.load();

/** For a type that is named in the code, and so can't be missing. */
export const catalogueItem = (type: CalculatorType): CatalogueItem => findCalculator(type) as CatalogueItem;
