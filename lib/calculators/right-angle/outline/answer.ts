import type { Section } from '@/lib/calculation/calculation';
import type { Answer } from '@/lib/calculation/definition';
import { joinWithAnd } from '@/lib/lists';
import { formatCount } from '@/lib/measure/format';

import { footprintAlong, sizeRows } from '../footprint';
import { withWordsAsRow } from '../slope';
import { layoutVerdict, moveCaution, moveWords, readingWords } from './check-words';
import type { Step } from './order';
import type { StakePlan } from './plan';
import { lineKind } from './proofs';
import {
  centerSection,
  heightSection,
  lotSection,
  offsetSections,
  pierSections,
  proofRows,
  refitNote,
  sideSection,
} from './sections';
import { lineName, SAME_SPOT } from './stakes';
import {
  cautionsAt,
  fewOf,
  passedOverParts,
  pullWords,
  stakeTitle,
  stepWarnings,
  unusualPlace,
} from './wording';

// A string through two stakes, run out to this many times their distance, points only roughly.
const FAR_PAST_BASELINE = 3;

function stepRow(plan: StakePlan, step: Step, at: number) {
  const remarks = [
    unusualPlace(plan, step),
    ...cautionsAt(plan, step).map(({ brief }) => brief),
    ...passedOverParts(plan, step),
  ];
  return {
    label: `${at + 1}. ${stakeTitle(step.stake, plan)}`,
    value: [pullWords(plan, step), remarks.filter(Boolean).join(' ')].filter(Boolean).join('. '),
  };
}

function sectionsOf(plan: StakePlan): Section[] {
  const { checks, steps, ruler, tolerance } = plan;
  const [verdict, heights] = [layoutVerdict(plan), heightSection(plan)];
  const checkRows = verdict && [
    { label: 'Verdict', value: verdict.title },
    { label: 'Tolerance', value: ruler.write(tolerance) },
    ...checks.map((check) => ({
      label: check.stake.name,
      value: [readingWords(plan, check), moveCaution(plan, check), moveWords(plan, check)]
        .filter(Boolean)
        .join(' '),
    })),
  ];
  return [
    { title: 'Stake-out', rows: steps.map((step, at) => stepRow(plan, step, at)) },
    lotSection(plan),
    centerSection(plan),
    ...pierSections(plan).map((section) => withWordsAsRow('Running marks', section)),
    ...offsetSections(plan),
    heights && withWordsAsRow('Level line', heights),
    { title: 'Prove it square', rows: proofRows(plan) },
    checkRows && { title: 'Check', rows: checkRows },
    sideSection(plan),
  ].filter((section) => section !== null);
}

function warningsOn(plan: StakePlan): string[] {
  const { steps, baseline, lot, ruler } = plan;
  const AB = baseline[1].at.x;
  const runsFar = steps.some(
    ({ stake: { kind, at }, baseline: [, end] }) =>
      end.name === 'B' &&
      kind === 'extra' &&
      at.y === 0 &&
      Math.max(at.x, AB - at.x) > FAR_PAST_BASELINE * AB,
  );
  const nearer = lot?.distances.filter(({ inches }) => inches < lot.setback - SAME_SPOT) ?? [];
  return [
    ...stepWarnings(plan),
    runsFar &&
      'AB is short for this layout. It will come out square, but may sit turned on the lot. Start from a longer side if you can.',
    nearer.length > 0 &&
      `Inside the setback: ${fewOf(nearer.map(({ corner }) => corner.name))}, as near as ${ruler.read(Math.min(...nearer.map(({ inches }) => inches)))} to the lot line.`,
  ].filter((warning) => typeof warning === 'string');
}

export function outlineAnswer(plan: StakePlan): Answer {
  const { longest, ruler, corners, rows, offsets, outdated, inward, rods, walk } = plan;
  const verdict = layoutVerdict(plan);
  const piers = new Set(rows.flatMap(({ marks }) => marks.map(({ stake }) => stake))).size;
  const counts = [
    formatCount(corners.length, 'corner'),
    piers && formatCount(piers, 'pier'),
    offsets.length && 'offset lines',
  ];
  const kind = corners.length === 3 ? 'side' : lineKind(longest) === 'Diagonal' ? 'diagonal' : 'line';
  return {
    gold: {
      label: `Longest ${kind}, ${lineName(longest.from, longest.to)}`,
      text: ruler.read(longest.length),
      quantity: longest.length,
    },
    sentence: [
      verdict && `${verdict.title}. ${verdict.detail}`,
      `The outline lies on your ${inward > 0 ? 'left' : 'right'} facing from A to B, with ${joinWithAnd(counts.filter((count) => typeof count === 'string'))}.`,
    ]
      .filter(Boolean)
      .join(' '),
    verdict: verdict ? `${verdict.title}, ${verdict.count}` : undefined,
    figures: sizeRows(ruler, footprintAlong(walk)),
    sections: sectionsOf(plan),
    warnings: warningsOn(plan),
    notes: [
      refitNote(plan),
      rods.size > 0 && 'Hold the tape level, unless you pull a length that is given for the slope.',
      outdated.length > 0 &&
        `The old readings for ${fewOf(outdated)} no longer count: the plan or the slope has changed, or a stake that they were pulled from has moved.`,
    ].filter((note) => typeof note === 'string'),
  };
}
