import { memo, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { gap } from '@/constants/tokens';
import type { Focus } from '@/lib/calculators/right-angle/outline/drawing/picture';
import { drawPlan } from '@/lib/calculators/right-angle/outline/drawing/scene';
import {
  closeView,
  needsCloseView,
  stakesAround,
  wholeView,
} from '@/lib/calculators/right-angle/outline/drawing/view';
import type { StakePlan } from '@/lib/calculators/right-angle/outline/plan';
import type { Stake } from '@/lib/calculators/right-angle/outline/stakes';

import { DrawingWell, NotToScale } from '../DrawingWell';

const MOST = { width: 480, height: 290, shareOfWindow: 0.4 };

type Props = { plan: StakePlan; focus: Focus; done: ReadonlySet<Stake> };

/** The plan with the tapes of the step in hand. It closes in by itself on a stake that is crowded. */
export const PlanDrawing = memo(function PlanDrawing({ plan, focus, done }: Props) {
  const window = useWindowDimensions();
  const [room, setRoom] = useState(window.width - 2 * gap.lg - 2);
  const [chosen, setChosen] = useState<{ focus: Focus; close: boolean } | null>(null);
  const [width, height] = [
    Math.min(room, MOST.width),
    Math.min(MOST.height, window.height * MOST.shareOfWindow),
  ];
  const stake = focus === 'proofs' ? null : focus.stake;

  const whole = useMemo(() => {
    const view = wholeView({ stakes: stakesAround(plan, focus) }, width, height);
    return { view, ...drawPlan(plan, view, focus, done) };
  }, [done, focus, height, plan, width]);
  const crowded = stake !== null && needsCloseView(plan, whole.view, stake, whole.unnamed);
  // The work opens on the whole plan, since a close-up of B alone would not say where anything is.
  const isOverview = focus === plan.steps[0] && !whole.hasArrows;
  const close = stake && (chosen?.focus === focus ? chosen.close : crowded && !isOverview);
  const { scene, hasArrows } = useMemo(
    () => (close ? drawPlan(plan, closeView(plan, whole.view, stake), focus, done) : whole),
    [close, done, focus, plan, stake, whole],
  );

  return (
    <DrawingWell
      scene={scene}
      scale={1}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setRoom(nativeEvent.layout.width)}
    >
      {hasArrows && <NotToScale text="Arrow not to scale" />}
      {stake && (crowded || whole.unnamed.length > 0) && (
        <Button
          testID="zoom-plan"
          look="plain"
          icon={close ? 'contract-outline' : 'search-outline'}
          label={close ? 'Whole plan' : `Zoom in on ${stake.name}`}
          onPress={() => setChosen({ focus, close: !close })}
        />
      )}
    </DrawingWell>
  );
});
