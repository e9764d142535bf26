import type { Row, Section } from '@/lib/calculation/calculation';
import type { Answer } from '@/lib/calculation/definition';
import { joinWithAnd } from '@/lib/lists';

import { rectangleFootprint, sizeRows } from '../footprint';
import { offWords } from '../judging';
import { withWordsAsRow, type ExplainedSection } from '../slope';
import { notesOn, warningsOn } from './advice';
import { placesStakes, type Check } from './check';
import type { Layout } from './layout';
import { fallAlong, heightSection, slopeSection, trueOnSlope } from './on-slope';
import { LETTERING } from './target';
import { inchesToTheUnit, tripleName } from './triples';
import {
  anglesOf,
  finding,
  formatAngle,
  instructions,
  outcomeWords,
  pullingSteps,
  readingWords,
  verdictWords,
  verdictAfter,
} from './wording';

export function tripleRows({ triples: { largest, nearest }, ruler }: Layout): Row[] {
  const rows = largest ? [{ label: 'Largest 3-4-5', value: tripleName(largest, ruler) }] : [];
  const value = tripleName(nearest, ruler);
  if (rows[0]?.value === value) return rows;
  const fits = largest && inchesToTheUnit(nearest) <= inchesToTheUnit(largest);
  return [...rows, { label: fits ? 'Nearest 3-4-5' : "Nearest 3-4-5 (doesn't fit)", value }];
}

function checkFigures({ mode, ruler }: Layout, check: Check): Row[] {
  const { diagonals, difference, angle } = check;
  const errors = diagonals.map(({ line, off }) => ({ label: `${line} reads`, value: offWords(ruler, off) }));
  const angles = placesStakes(check) ? [{ label: 'Angle at A', value: formatAngle(angle) }] : [];
  return [
    ...(mode === 'corner' ? errors : [{ label: 'Difference', value: ruler.write(difference) }]),
    ...angles,
  ];
}

function figuresOf(layout: Layout): Row[] {
  if (layout.check) return checkFigures(layout, layout.check);
  if (layout.mode !== 'side') return tripleRows(layout);
  return Object.entries(anglesOf(layout)).map(([stake, value]) => ({ label: `Angle at ${stake}`, value }));
}

/** The slope, the heights and the size, where the layout has them. */
export const groundSections = (layout: Layout): (Section | ExplainedSection)[] =>
  [
    slopeSection(layout),
    heightSection(layout),
    layout.mode === 'rectangle'
      ? { title: 'Size', rows: sizeRows(layout.ruler, rectangleFootprint(layout.AB, layout.AD)) }
      : null,
  ].filter((section) => section !== null);

function sectionsOf(layout: Layout): Section[] {
  const { check, run, held, tolerance, triples, mode, ruler } = layout;
  const verdictRows = check && [
    { label: 'Verdict', value: verdictWords(check) },
    { label: 'Tolerance', value: ruler.write(tolerance) },
    { label: 'Fixed side', value: LETTERING[held].base },
  ];
  const readings = run.map((one, at) => ({
    label: `Reading ${at + 1}`,
    value: `${readingWords(layout, one)}. ${outcomeWords(layout, one)}`,
  }));
  const smaller = triples.smaller.map((triple) => tripleName(triple, ruler)).join(', ');
  // Once there is a reading, the record is about the check, and how to pull a 3-4-5 would only pad it.
  const howTo = [
    ...pullingSteps(layout).map((value, at) => ({ label: `Step ${at + 1}`, value })),
    ...(smaller ? [{ label: 'Smaller', value: smaller }] : []),
  ];
  return [
    { title: 'Check', rows: verdictRows ?? [] },
    { title: 'Readings', rows: readings },
    ...groundSections(layout).map((section) =>
      'words' in section ? withWordsAsRow('Level line', section) : section,
    ),
    {
      title: '3-4-5',
      rows: [...(check || mode === 'side' ? tripleRows(layout) : []), ...(check ? [] : howTo)],
    },
  ].filter(({ rows }) => rows.length);
}

function sentenceOf(layout: Layout, gold: string): string {
  const { mode, AB, AD, diagonal, check, ruler } = layout;
  if (check) {
    return [`${verdictWords(check)}.`, finding(layout, check), ...instructions(layout, check)].join(' ');
  }
  const sloped = (mode === 'rectangle' ? (['AC', 'BD'] as const) : (['BD'] as const)).flatMap((line) =>
    fallAlong(layout, line)?.gt(0) ? `${line} reads ${ruler.read(trueOnSlope(layout, line))}` : [],
  );
  const ending = sloped.length ? `${gold} level. Along the slope, ${joinWithAnd(sloped)}.` : `${gold}.`;
  if (mode === 'rectangle')
    return `The ${ruler.write(AB)} × ${ruler.write(AD)} rectangle is square when AC and BD both read ${ending}`;
  return mode === 'side'
    ? `With AB at ${ruler.write(AB)} and a diagonal of ${ruler.write(diagonal)}, a square corner makes AD ${gold}.`
    : `The ${ruler.write(AB)} × ${ruler.write(AD)} corner is square when B to D reads ${ending}`;
}

/** The layout in words, as it is stored, copied and printed. */
export function answerFor(layout: Layout): Answer {
  const [label, length] =
    layout.mode === 'side' ? ['Side AD', layout.AD] : ['True diagonal', layout.diagonal];
  const text = layout.ruler.read(length);
  return {
    gold: { label, text, quantity: length.valueOf() },
    sentence: sentenceOf(layout, text),
    verdict: layout.check ? verdictAfter(verdictWords(layout.check), layout.run.length) : undefined,
    figures: figuresOf(layout),
    sections: sectionsOf(layout),
    warnings: warningsOn(layout),
    notes: notesOn(layout),
  };
}
