import { useLocalSearchParams } from 'expo-router';

import { useRoomPlan } from '@/components/drywall/use-room-plan';
import { Frame } from '@/components/ui/Frame';
import type { Calculation } from '@/lib/calculation/calculation';
import { findCalculator } from '@/lib/calculators/catalogue';
import { worksheetFor, type Editing } from '@/stores/calculator/editing';

import { HangingPlan } from './HangingPlan';

function Planned({ calculation }: { calculation: Calculation }) {
  const plan = useRoomPlan(calculation)?.hanging?.plan;
  return plan && <HangingPlan plan={plan} />;
}

function Shown({ editing }: { editing: Editing }) {
  const { shown } = worksheetFor(editing).useDraft();
  return shown && <Planned calculation={shown} />;
}

export function PlanScreen() {
  const { saved } = useLocalSearchParams<{ saved?: string }>();
  const item = findCalculator('drywall');
  return <Frame title="Hanging plan">{item && <Shown editing={{ item, savedId: saved }} />}</Frame>;
}
