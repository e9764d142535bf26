import { INCH } from './surfaces';

/** A piece under this, either way, is flagged as easy to break. */
export const NARROW = 6 * INCH;
/** How far a joint keeps from the corner of an opening. */
export const CORNER_CLEARANCE = 4 * INCH;
/** How far apart the butt joints of neighbouring courses are kept, where that is free. */
export const STAGGER = 48 * INCH;

/** What is too small or too patchy to hang. Sizes are in sixteenths. */
export type Rules = {
  /** A gap this wide is left bare: the next wall's board or the casing hides it. */
  hiddenGap: number;
  leastWallCourse: number;
  leastCeilingCourse: number;
  /** The least that a ceiling piece spans beside a butt joint. */
  leastCeilingBays: number;
  /** The least that any piece spans between two butt joints. */
  leastMiddleBays: number;
  /** The most butt joints that a run takes to save board, beyond those that its length needs. */
  spareJoints: number;
};

export const RULES: Rules = {
  hiddenGap: INCH / 2,
  leastWallCourse: 3 * INCH,
  leastCeilingCourse: NARROW,
  leastCeilingBays: 2,
  leastMiddleBays: 2,
  spareJoints: 1,
};
