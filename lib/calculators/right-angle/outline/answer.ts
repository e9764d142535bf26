import type { Row, Section } from '@/lib/calculation/calculation';
import type { Answer } from '@/lib/calculation/definition';
import { joinWithAnd } from '@/lib/lists';
import { formatCount } from '@/lib/measure/format';

import type { Step } from './order';
import type { StakePlan } from './plan';
import { diagonalsOf, sidesOf, type Line } from './proofs';
import { lineName, sideName } from './stakes';
import {
  fewOf,
  flawWarnings,
  layoutVerdict,
  moveCaution,
  moveWords,
  passedOverParts,
  placeWords,
  pullWords,
  readingWords,
  rowTitle,
  rowWords,
  sideWords,
  stakeTitle,
} from './wording';

// A string through two stakes, run out to this many times their distance, points only roughly.
const FAR_PAST_BASELINE = 3;

const lineRows = ({ ruler }: StakePlan, kind: string, lines: Line[]): Row[] =>
  lines.map(({ from, to, length }) => ({
    label: `${kind} ${lineName(from, to)}`,
    value: ruler.read(length),
  }));

export const proofRows = (plan: StakePlan): Row[] => [
  ...lineRows(plan, 'Diagonal', plan.proofs.diagonals),
  ...lineRows(plan, 'Side', plan.proofs.sides),
];

export const pierSections = (plan: StakePlan): (Section & { words: string })[] =>
  plan.rows.map((row) => ({
    title: rowTitle(plan, row),
    words: rowWords(plan, row),
    rows: row.marks.map(({ stake, along }) => ({
      label: stake.kind === 'corner' ? `On corner ${stake.name}` : stake.name,
      value: plan.ruler.read(along),
    })),
  }));

export function offsetSection(plan: StakePlan): Section | null {
  const { offset, ruler, house } = plan;
  return (
    offset && {
      title: `Offset lines, ${ruler.write(offset.by)} ${offset.way}side`,
      rows: [
        ...lineRows(plan, 'Line', sidesOf(offset.stakes).slice(house ? 1 : 0)),
        ...lineRows(plan, 'Diagonal', diagonalsOf(offset.stakes).slice(0, 1)),
      ],
    }
  );
}

/** Where the stake lies. Empty for one that is pulled from A and B toward the inside, as most are. */
export const unusualPlace = (plan: StakePlan, step: Step): string =>
  !step.passedOver && step.stake.kind !== 'extra' && step.stake.at.y * plan.inward > 1
    ? ''
    : placeWords(plan, step);

function stepRow(plan: StakePlan, step: Step, at: number): Row {
  const remarks = [unusualPlace(plan, step), ...passedOverParts(plan, step)].join(' ').trim();
  return {
    label: `${at + 1}. ${stakeTitle(step.stake, plan)}`,
    value: pullWords(plan, step.pulls) + (remarks && `. ${remarks}`),
  };
}

function sectionsOf(plan: StakePlan): Section[] {
  const { checks, steps, ruler, tolerance, walk } = plan;
  const verdict = layoutVerdict(plan);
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
    ...pierSections(plan).map(({ title, words, rows }) => ({
      title,
      rows: [{ label: 'Running marks', value: words }, ...rows],
    })),
    offsetSection(plan),
    { title: 'Prove it square', rows: proofRows(plan) },
    checkRows && { title: 'Check', rows: checkRows },
    {
      title: 'Sides',
      rows: walk.map(({ length, turn }, at) => {
        const written = ruler.write(ruler.roundFinest(length));
        // The turn entered for the last side shapes nothing, so it may be any.
        const value = at === walk.length - 1 ? `${written}, back to A` : sideWords(written, turn);
        return { label: `Side ${sideName(at, walk.length)}`, value };
      }),
    },
  ].filter((section) => section !== null);
}

export function outlineAnswer(plan: StakePlan): Answer {
  const { longest, ruler, corners, rows, offset, outdated, stakes, sides, inward } = plan;
  const text = ruler.read(longest.length);
  const verdict = layoutVerdict(plan);
  const piers = new Set(rows.flatMap(({ marks }) => marks.map(({ stake }) => stake))).size;
  const counts = [
    formatCount(corners.length, 'corner'),
    piers && formatCount(piers, 'pier'),
    offset && 'offset lines',
  ];
  const baseline = sides[0]?.to.x ?? 0;
  const runsFar = stakes.some(
    ({ kind, at }) =>
      kind === 'extra' && at.y === 0 && Math.max(at.x, baseline - at.x) > FAR_PAST_BASELINE * baseline,
  );
  return {
    gold: {
      label: `Longest diagonal, ${lineName(longest.from, longest.to)}`,
      text,
      quantity: longest.length,
    },
    sentence: [
      verdict && `${verdict.title}. ${verdict.detail}`,
      `The outline lies on your ${inward > 0 ? 'left' : 'right'} facing from A to B, with ${joinWithAnd(counts.filter((count) => typeof count === 'string'))}.`,
    ]
      .filter(Boolean)
      .join(' '),
    verdict: verdict ? `${verdict.title}, ${verdict.count}` : undefined,
    sections: sectionsOf(plan),
    warnings: [
      ...flawWarnings(plan),
      ...(runsFar
        ? [
            'AB is short for this layout. It will come out square, but may sit turned on the lot. Start from a longer side if you can.',
          ]
        : []),
    ],
    notes: outdated.length
      ? [
          `The old readings for ${fewOf(outdated)} no longer count: the plan has changed, or a stake that they were pulled from has moved.`,
        ]
      : [],
  };
}
