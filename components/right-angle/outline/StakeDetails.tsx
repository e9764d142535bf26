import type { ResultViewProps } from '@/components/calculator/views';
import { AppText } from '@/components/ui/AppText';
import { Card, ValueRow } from '@/components/ui/Card';
import type { Section } from '@/lib/calculation/calculation';
import { offWords, VERDICT_WORDS } from '@/lib/calculators/right-angle/judging';
import { offsetSection, pierSections } from '@/lib/calculators/right-angle/outline/answer';
import { withoutCheck } from '@/lib/calculators/right-angle/outline/checks';
import type { StakePlan } from '@/lib/calculators/right-angle/outline/plan';
import { lineName } from '@/lib/calculators/right-angle/outline/stakes';

import { ToleranceChoice } from '../Choices';
import { ReadingRow } from '../ReadingRow';
import { useRemoval } from '../use-removal';
import { StakeList } from './StakeList';
import { useStakeOut } from './use-stake-out';

function SectionCard({ title, words, rows, testID }: Section & { words?: string; testID: string }) {
  return (
    <Card title={title} testID={testID}>
      {words !== undefined && <AppText>{words}</AppText>}
      {rows.map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
    </Card>
  );
}

function ChecksCard({ plan, stale }: { plan: StakePlan; stale: boolean }) {
  const remove = useRemoval();
  const { checks, ruler, choices, tolerance } = plan;
  return (
    <Card title="Readings">
      {checks.map(({ stake, verdict, readings }) => (
        <ReadingRow
          key={stake.name}
          name={`Stake ${stake.name}`}
          verdict={verdict}
          taped={readings.map(({ from, reading }) => `${lineName(from, stake)} ${ruler.write(reading)}`)}
          outcome={
            verdict === 'square'
              ? VERDICT_WORDS.square
              : `${VERDICT_WORDS[verdict]}, ${readings.map(({ off }) => offWords(ruler, off)).join(' and ')}`
          }
          stale={stale}
          onRemove={() =>
            remove(`Removed the readings for ${stake.name}`, (form) => withoutCheck(form, stake))
          }
        />
      ))}
      <ToleranceChoice
        value={choices.tolerance}
        stale={stale}
        ruler={ruler}
        hint={`A stake may stand ${ruler.write(tolerance)} from its place.`}
      />
    </Card>
  );
}

export function StakeDetails({ plan, stale, editing }: ResultViewProps & { plan: StakePlan }) {
  const work = useStakeOut(plan, editing);
  const offset = offsetSection(plan);
  return (
    <>
      {plan.checks.length > 0 && <ChecksCard plan={plan} stale={stale} />}
      <StakeList plan={plan} work={work} stale={stale} />
      {pierSections(plan).map((section, at) => (
        <SectionCard key={at} testID="running-marks" {...section} />
      ))}
      {offset && <SectionCard testID="offset-lines" {...offset} />}
    </>
  );
}
