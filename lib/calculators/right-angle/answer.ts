import type { Row, Section } from '@/lib/calculation/calculation';
import type { Answer } from '@/lib/calculation/definition';
import { formatLength } from '@/lib/measure/format';

import { notesOn, warningsOn } from './advice';
import { LETTERING, type Check } from './check';
import type { Layout } from './layout';
import { tripleName } from './triples';
import {
  amount,
  anglesOf,
  finding,
  formatAngle,
  instructions,
  offWords,
  outcomeWords,
  pullingSteps,
  readingWords,
  VERDICT_WORDS,
  verdictAfter,
} from './wording';

export function tripleRows({ triples: { largest, nearest } }: Layout): Row[] {
  const rows = largest ? [{ label: 'Largest 3-4-5', value: tripleName(largest) }] : [];
  const same = rows[0]?.value === tripleName(nearest);
  return same ? rows : [...rows, { label: 'Nearest 3-4-5', value: tripleName(nearest) }];
}

function checkFigures({ mode }: Layout, { verdict, diagonals, difference, angle }: Check): Row[] {
  const errors = diagonals.map((taped) => ({ label: `${taped.line} reads`, value: offWords(taped) }));
  const angles = verdict === 'conflict' ? [] : [{ label: 'Angle at A', value: formatAngle(angle) }];
  return [...(mode === 'corner' ? errors : [{ label: 'Difference', value: amount(difference) }]), ...angles];
}

function figuresOf(layout: Layout): Row[] {
  if (layout.check) return checkFigures(layout, layout.check);
  if (layout.mode !== 'side') return tripleRows(layout);
  return Object.entries(anglesOf(layout)).map(([stake, value]) => ({ label: `Angle at ${stake}`, value }));
}

function sectionsOf(layout: Layout): Section[] {
  const { check, run, held, tolerance, triples, mode } = layout;
  const verdictRows = check && [
    { label: 'Verdict', value: VERDICT_WORDS[check.verdict] },
    { label: 'Tolerance', value: amount(tolerance) },
    { label: 'Held side', value: LETTERING[held].base },
  ];
  const readings = run.map((one, at) => ({
    label: `Reading ${at + 1}`,
    value: `${readingWords(one)}. ${outcomeWords(one)}`,
  }));
  const smaller = triples.smaller.map(tripleName).join(', ');
  // Once there is a reading, the record is about the check, and how to pull a 3-4-5 would only pad it.
  const howTo = [
    ...pullingSteps(layout).map((value, at) => ({ label: `Step ${at + 1}`, value })),
    ...(smaller ? [{ label: 'Smaller', value: smaller }] : []),
  ];
  return [
    { title: 'Check', rows: verdictRows ?? [] },
    { title: 'Readings', rows: readings },
    {
      title: '3-4-5',
      rows: [...(check || mode === 'side' ? tripleRows(layout) : []), ...(check ? [] : howTo)],
    },
  ].filter(({ rows }) => rows.length);
}

function sentenceOf(layout: Layout, gold: string): string {
  const { mode, AB, AD, diagonal, check } = layout;
  if (check) {
    return [`${VERDICT_WORDS[check.verdict]}.`, finding(layout, check), ...instructions(layout, check)].join(
      ' ',
    );
  }
  return mode === 'side'
    ? `With AB at ${amount(AB)} and a diagonal of ${amount(diagonal)}, a square corner makes AD ${gold}.`
    : `The ${amount(AB)} × ${amount(AD)} corner is square when B to D reads ${gold}.`;
}

/** The layout in words, as it is stored, copied and printed. */
export function answerFor(layout: Layout): Answer {
  const [label, length] =
    layout.mode === 'side' ? ['Side AD', layout.AD] : ['True diagonal', layout.diagonal];
  const text = formatLength(length, layout.precision);
  return {
    gold: { label, text, quantity: length.valueOf() },
    sentence: sentenceOf(layout, text),
    verdict: layout.check ? verdictAfter(VERDICT_WORDS[layout.check.verdict], layout.run.length) : undefined,
    figures: figuresOf(layout),
    sections: sectionsOf(layout),
    warnings: warningsOn(layout),
    notes: notesOn(layout),
  };
}
