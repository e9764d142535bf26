import { INCH, type Surface } from './surfaces';

/** A piece under this, either way, is flagged as easy to break. */
export const NARROW = 6 * INCH;
/** How far a joint keeps from the corner of an opening. */
export const CORNER_CLEARANCE = 4 * INCH;
/** How far apart the butt joints of neighbouring courses are kept, where that is free. */
export const STAGGER = 48 * INCH;
/** A gap this wide is left bare: the next wall's board or the casing hides it. */
export const HIDDEN_GAP = INCH / 2;

/** The thinnest strip that can be hung. */
export const leastCourse = ({ kind }: Surface): number => (kind === 'wall' ? 3 * INCH : NARROW);
