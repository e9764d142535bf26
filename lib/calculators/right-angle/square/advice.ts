import { placesStakes } from './check';
import { LETTERING } from './target';
import { MAX_READINGS } from '../fields';
import type { Layout } from './layout';
import { isSloped } from './on-slope';
import { formatAngle } from './wording';

// Stakes set by eye land within a few degrees. More is usually a misread foot mark.
const LIKELY_SKEW_DEGREES = 5;

const DROPPED = {
  none: null,
  all: 'The sides changed, so the old reading was cleared. Measure again.',
  d1: 'The sides changed, so the old AC was cleared. Measure it again.',
  d2: 'The sides changed, so the old BD was cleared. Measure it again.',
  sides: 'DC and BC were left over from the last reading, so they were dropped.',
};

/** Why the other side should be fixed, or null when this one will do. */
function holdAdvice(layout: Layout): string | null {
  const { base, side, overA } = LETTERING[layout.held];
  if (layout.mode === 'side' || layout[side].lte(layout[base].mul(2))) return null;
  const { finest, write, roundFinest } = layout.ruler;
  const swing = write(roundFinest(finest.mul(layout.diagonal).div(layout[base])));
  return `${side} is over twice ${base}, so ${write(finest)} on the diagonal puts ${overA} ${swing} off. Keep side ${side} fixed instead if you can.`;
}

export function warningsOn(layout: Layout): string[] {
  const { mode, AD, diagonal, check } = layout;
  return [
    DROPPED[layout.choices.dropped],
    check &&
      Math.abs(check.angle - 90) > LIKELY_SKEW_DEGREES &&
      `This makes the corner at A ${formatAngle(check.angle)}, which is a long way out. Check the tape before you move a stake.`,
    holdAdvice(layout),
    mode === 'side' &&
      diagonal.gt(AD.mul(4)) &&
      'The diagonal is barely longer than AB, so a small misread changes AD a lot. Measure AD itself if you can.',
  ].filter((warning) => typeof warning === 'string');
}

export function notesOn(layout: Layout): string[] {
  const { mode, AB, AD, diagonal, tape, check, run, ruler } = layout;
  const opposite = check?.oppositeSides.map(({ line }) => line) ?? [];
  const assumed = [!opposite.includes('DC') && 'DC matches AB', !opposite.includes('BC') && 'BC matches AD'];
  return [
    mode === 'rectangle' &&
      opposite.length < 2 &&
      check &&
      placesStakes(check) &&
      `This assumes that ${assumed.filter(Boolean).join(' and ')}. A trapezoid has equal diagonals too, so add the opposite sides to be sure.`,
    opposite.length > 0 &&
      `The moves make a ${ruler.write(AB)} × ${ruler.write(AD)} rectangle, so set AB and AD to the plan first.`,
    isSloped(layout) &&
      'Between two rod readings, the tape is taken to lie along the slope. AB, AD, the 3-4-5 and the moves are level.',
    check?.batterMove && 'Keep the string crossing over A as it swings.',
    tape?.lt(diagonal) &&
      !check &&
      `The diagonal is longer than your ${ruler.write(tape)} tape, so pull the 3-4-5.`,
    run.length === MAX_READINGS && `A run keeps its first reading and the latest ${MAX_READINGS - 1}.`,
  ].filter((note) => typeof note === 'string');
}
