import { useEffect } from 'react';

import { Card } from '@/components/ui/Card';
import { fingerprint, type Plan } from '@/lib/calculators/drywall/plan';
import { useCutTicks } from '@/stores/calculator/cut-ticks';

import { CutList } from './CutList';
import { SurfacePlans } from './SurfacePlans';

export function HangingPlan({ plan }: { plan: Plan }) {
  useEffect(() => void useCutTicks.load(), []);
  const planId = fingerprint(plan);
  return (
    <>
      <Card>
        <SurfacePlans plan={plan} planId={planId} />
      </Card>
      <CutList plan={plan} planId={planId} />
    </>
  );
}
