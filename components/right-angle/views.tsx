import { useMemo } from 'react';

import type { DeepViews, ResultViewProps } from '@/components/calculator/views';
import { layoutOf } from '@/lib/calculators/right-angle';

import { Outcome } from './Outcome';
import { ReadingsCard } from './ReadingsCard';
import { Sketch } from './Sketch';
import { TripleCard } from './TripleCard';

function Details({ calculation, stale }: ResultViewProps) {
  const layout = useMemo(() => layoutOf(calculation), [calculation]);
  if (!layout) return null;
  return (
    <>
      {layout.run.length > 0 && <ReadingsCard layout={layout} stale={stale} />}
      <TripleCard layout={layout} stale={stale} />
    </>
  );
}

export const rightAngleViews: DeepViews = {
  AboveInputs: Sketch,
  UnderGold: Outcome,
  Details,
  drawsSections: true,
};
