import type { Row, Section } from '@/lib/calculation/calculation';
import { distance } from '@/lib/drawing/geometry';
import { groupBy, joinWithAnd } from '@/lib/lists';
import { formatCount } from '@/lib/measure/format';

import { levelLineSection, type ExplainedSection } from '../slope';
import type { PierRow } from './piers';
import type { StakePlan } from './plan';
import { diagonalsOf, lineKind, sidesOf, type Line } from './proofs';
import { lineName, sideName } from './stakes';
import { sideWords, slopeWords } from './wording';

// The parts of a result that the screen, Copy and paper all list.

const lineRows = (plan: StakePlan, lines: Line[], kind: (line: Line) => string): Row[] =>
  lines.map((line) => ({
    label: `${kind(line)} ${lineName(line.from, line.to)}`,
    value: plan.ruler.read(line.length) + slopeWords(plan, line.from, line.to),
  }));

export const proofRows = (plan: StakePlan): Row[] => [
  ...lineRows(plan, plan.proofs.diagonals, lineKind),
  ...lineRows(plan, plan.proofs.sides, () => 'Side'),
];

function rowWords({ ruler, rods }: StakePlan, { side, start, setback, spacing, marks }: PierRow): string {
  const hook = setback.equals(0)
    ? `Hook the tape on ${start}`
    : `Run a string ${ruler.write(setback)} in from ${side}. Hook the tape on it, even with ${start},`;
  return `${formatCount(marks.length, 'pier')}${spacing ? `, ${ruler.read(spacing)} on center` : ''}. ${hook} and read every mark from there${rods.size ? ', level' : ''}.`;
}

export const pierSections = (plan: StakePlan): ExplainedSection[] =>
  plan.rows.map((row) => ({
    title: row.setback.equals(0)
      ? `Piers along ${row.side}`
      : `Piers ${plan.ruler.write(row.setback)} in from ${row.side}`,
    words: rowWords(plan, row),
    rows: row.marks.map(({ stake, along }) => ({
      label: stake.kind === 'corner' ? `On corner ${stake.name}` : stake.name,
      value: plan.ruler.read(along),
    })),
  }));

export const offsetSections = (plan: StakePlan): Section[] =>
  plan.offsets.map(({ name, by, way, stakes }) => ({
    title: `${name || 'Offset lines'}, ${plan.ruler.write(by)} ${way}side`,
    rows: [
      ...lineRows(plan, sidesOf(stakes).slice(plan.house ? 1 : 0), () => 'Line'),
      ...lineRows(plan, diagonalsOf(stakes).slice(0, 1), lineKind),
    ],
  }));

export const lotSection = ({ lot, ruler }: StakePlan): Section | null =>
  lot && {
    title: 'From the lot line',
    rows: lot.distances.map(({ corner, inches }) => ({
      label: `Corner ${corner.name}`,
      value: ruler.read(inches),
    })),
  };

export const centerSection = ({ center, ruler, walk }: StakePlan): Section | null =>
  center && {
    title: `${walk.length} equal sides`,
    rows: [
      { label: 'Each side', value: ruler.read(2 * center.at.x) },
      { label: 'Center to each corner', value: ruler.read(distance(center.at, { x: 0, y: 0 })) },
      { label: 'Center to each side', value: ruler.read(center.at.y) },
    ],
  };

/** Pins and extra stakes are only pulled from, so they carry no line. */
export const heightSection = ({
  ruler,
  rods,
  levelLine,
  corners,
  stakes,
}: StakePlan): ExplainedSection | null =>
  levelLineSection(
    ruler,
    [...new Set([...corners, ...stakes])].flatMap((stake) => {
      const { name, kind } = stake;
      const rod = kind !== 'pin' && kind !== 'extra' && rods.get(stake);
      return rod ? { name, rod, isCorner: kind === 'corner' } : [];
    }),
    levelLine,
  );

export const sideSection = ({ walk, ruler }: StakePlan): Section => ({
  title: 'Sides',
  rows: walk.map(({ length, turn }, at) => {
    const written = ruler.write(ruler.roundFinest(length));
    // The turn entered for the last side shapes nothing, so it may be any.
    const value = at === walk.length - 1 ? `${written}, back to A` : sideWords(written, turn);
    return { label: `Side ${sideName(at, walk.length)}`, value };
  }),
});

/** The angled sides that are staked at another length than was entered, or null when the tape shows no change. */
export function refitNote({ walk, entered, ruler }: StakePlan): string | null {
  const changed = walk.flatMap(({ length }, at) => {
    const [now, was] = [length, entered[at]?.length ?? length].map((one) =>
      ruler.write(ruler.roundFinest(one)),
    );
    return now === was ? [] : { name: sideName(at, walk.length), words: `${now}, not ${was}` };
  });
  const parts = [...groupBy(changed, ({ words }) => words)].map(
    ([words, sides]) => `${joinWithAnd(sides.map(({ name }) => name))} at ${words}`,
  );
  return parts.length
    ? `Plans round their angled sides. This outline closes with ${parts.join('; ')}.`
    : null;
}
