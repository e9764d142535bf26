import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useReveal } from '@/components/ui/reveal';
import type { ViewHandle } from '@/components/ui/Touch';
import { gap } from '@/constants/tokens';
import type { RoomInput } from '@/lib/calculators/drywall/fields';
import type { SurfacePlan } from '@/lib/calculators/drywall/plan';
import { shapeOf } from '@/lib/calculators/drywall/plan/ticks';

import { OneSurface } from './OneSurface';
import type { Ticking } from './PieceRow';
import { SurfaceStrip } from './SurfaceStrip';

/** One surface at a time, in hanging order. It opens where the hanging has got to. */
export function SurfacePlans({
  surfacePlans,
  room,
  ...ticking
}: Ticking & { surfacePlans: readonly SurfacePlan[]; room?: RoomInput | null }) {
  const done = surfacePlans.map(({ pieces }) => pieces.every((piece) => ticking.ticked.has(piece)));
  const [chosen, setChosen] = useState(done.indexOf(false));
  const [led, setLed] = useState<{ to: number }>();
  const shown = surfacePlans[chosen] ? chosen : 0;
  const [surfacePlan, next] = [surfacePlans[shown], surfacePlans[shown + 1]];
  const reveal = useReveal();
  const top = useRef<ViewHandle>(null);

  function goOn() {
    setChosen(shown + 1);
    setLed({ to: shown + 1 });
    reveal(top.current, 'top');
  }

  return (
    <View ref={top} collapsable={false} style={styles.stack}>
      {surfacePlans.length > 1 && (
        <SurfaceStrip surfacePlans={surfacePlans} done={done} shown={shown} led={led} onChoose={setChosen} />
      )}
      {surfacePlan && (
        <Card>
          <OneSurface key={shapeOf(surfacePlan.surface)} surfacePlan={surfacePlan} room={room} {...ticking} />
          {next && (
            <Button
              testID="next-surface"
              icon="arrow-forward"
              look={done[shown] ? 'filled' : 'tinted'}
              label={`Next: ${next.surface.name}`}
              onPress={goOn}
            />
          )}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: gap.md } });
