import type Fraction from 'fraction.js';

import type { Section } from '@/lib/calculation/calculation';
import { hypotenuse, squareRoot, ZERO } from '@/lib/measure/exact';

import type { Ruler } from './ruler';

// Plans are level, and a tape lies along the slope. Of two rod readings, the larger is the lower stake.

/** Null unless both ends have a rod reading. */
export const fallBetween = (one?: Fraction | null, other?: Fraction | null): Fraction | null =>
  one && other ? one.sub(other).abs() : null;

export const alongSlope = (level: Fraction, fall: Fraction | null): Fraction =>
  fall?.gt(0) ? hypotenuse(level, fall) : level;

/** 0 for a reading that is shorter than the fall. */
export function levelOf(reading: Fraction, fall: Fraction | null): Fraction {
  if (!fall?.gt(0)) return reading;
  return reading.gt(fall) ? squareRoot(reading.mul(reading).sub(fall.mul(fall))) : ZERO;
}

export type RodReading = { name: string; rod: Fraction; isCorner: boolean };

/** A section whose `words` stand above its rows. */
export type ExplainedSection = Section & { words: string };

/**
 * The height from each stake to one level line, `rise` above the highest corner.
 * Only corners set the line, so that shooting a batter board later doesn't move it.
 */
export function levelLineSection(
  ruler: Ruler,
  readings: RodReading[],
  rise: Fraction | null,
): ExplainedSection | null {
  const corners = readings.filter(({ isCorner }) => isCorner);
  const [highest] = [...(corners.length ? corners : readings)].sort((one, other) =>
    one.rod.compare(other.rod),
  );
  if (!highest) return null;
  const place = rise?.gt(0) ? `${ruler.write(rise)} above` : 'even with';
  return {
    title: 'Heights to one level line',
    words: `The line is ${place} ${highest.name}, the highest ${highest.isCorner ? 'corner' : 'stake'}. Measure from where the rod stood.`,
    rows: readings.map(({ name, rod }) => {
      const height = ruler.round(rod.sub(highest.rod).add(rise ?? ZERO));
      const way = height.equals(0) ? 'on the line' : `${ruler.write(height)} ${height.gt(0) ? 'up' : 'down'}`;
      return { label: `${name}, rod ${ruler.write(rod)}`, value: way };
    }),
  };
}

/** For Copy and paper, where a section has only rows. */
export const withWordsAsRow = (label: string, { title, words, rows }: ExplainedSection): Section => ({
  title,
  rows: [{ label, value: words }, ...rows],
});
