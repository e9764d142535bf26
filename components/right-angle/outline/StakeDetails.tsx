import type { ResultViewProps } from '@/components/calculator/views';
import { Card } from '@/components/ui/Card';
import { offWords, VERDICT_WORDS } from '@/lib/calculators/right-angle/judging';
import { withoutCheck } from '@/lib/calculators/right-angle/outline/checks';
import type { StakePlan } from '@/lib/calculators/right-angle/outline/plan';
import {
  centerSection,
  heightSection,
  lotSection,
  offsetSections,
  pierSections,
} from '@/lib/calculators/right-angle/outline/sections';
import { lineName } from '@/lib/calculators/right-angle/outline/stakes';

import { ReadingRow } from '../ReadingRow';
import { SectionCard } from '../SectionCard';
import { useRemoval } from '../use-removal';
import { StakeList, StakeTolerance } from './StakeList';
import { useStakeOut } from './use-stake-out';

function ChecksCard({ plan, stale }: { plan: StakePlan; stale: boolean }) {
  const remove = useRemoval();
  const { checks, ruler } = plan;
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
      <StakeTolerance plan={plan} stale={stale} />
    </Card>
  );
}

export function StakeDetails({ plan, stale, editing }: ResultViewProps & { plan: StakePlan }) {
  const work = useStakeOut(plan, editing);
  const [lot, center, heights] = [lotSection(plan), centerSection(plan), heightSection(plan)];
  return (
    <>
      {plan.checks.length > 0 && <ChecksCard plan={plan} stale={stale} />}
      <StakeList plan={plan} work={work} stale={stale} />
      {heights && <SectionCard testID="level-line" {...heights} />}
      {lot && <SectionCard testID="lot-line" {...lot} />}
      {center && <SectionCard testID="equal-sides" {...center} />}
      {pierSections(plan).map((section, at) => (
        <SectionCard key={at} testID="running-marks" {...section} />
      ))}
      {offsetSections(plan).map((section, at) => (
        <SectionCard key={at} testID="offset-lines" {...section} />
      ))}
    </>
  );
}
