import { Button } from '@/components/ui/Button';
import { goTo } from '@/stores/app/navigation';
import type { Editing } from '@/stores/calculator/editing';

export const openPlan = ({ savedId }: Editing): void =>
  goTo({ pathname: '/plan', params: savedId ? { saved: savedId } : {} });

export function PlanButton({ editing }: { editing: Editing }) {
  return (
    <Button
      testID="hanging-plan"
      icon="grid-outline"
      label="Hanging plan"
      onPress={() => openPlan(editing)}
    />
  );
}
