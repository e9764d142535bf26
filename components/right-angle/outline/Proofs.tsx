import { memo } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ValueRow } from '@/components/ui/Card';
import type { StakePlan } from '@/lib/calculators/right-angle/outline/plan';
import { proofRows } from '@/lib/calculators/right-angle/outline/sections';
import { proofWords } from '@/lib/calculators/right-angle/outline/wording';

/** The lines to tape once every corner is set. */
export const Proofs = memo(function Proofs({ plan }: { plan: StakePlan }) {
  return (
    <>
      <AppText>{proofWords(plan)}</AppText>
      {proofRows(plan).map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
    </>
  );
});
