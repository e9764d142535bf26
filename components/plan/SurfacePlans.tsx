import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { useReveal } from '@/components/ui/reveal';
import type { ViewHandle } from '@/components/ui/Touch';
import { gap } from '@/constants/tokens';
import type { RoomInput } from '@/lib/calculators/drywall/fields';
import type { SurfacePlan } from '@/lib/calculators/drywall/plan';
import { groupOf } from '@/lib/calculators/drywall/plan/ticks';

import { OneSurface } from './OneSurface';
import type { Ticking } from './PieceRow';

/** One surface at a time, in hanging order. It opens where the hanging has got to. */
export function SurfacePlans({
  surfacePlans,
  room,
  ...ticking
}: Ticking & { surfacePlans: readonly SurfacePlan[]; room?: RoomInput | null }) {
  const isDone = ({ pieces }: SurfacePlan) => pieces.every((piece) => ticking.ticked.has(piece));
  const [chosen, setChosen] = useState(() => surfacePlans.findIndex((each) => !isDone(each)));
  const shown = surfacePlans[chosen] ? chosen : 0;
  const [surfacePlan, next] = [surfacePlans[shown], surfacePlans[shown + 1]];
  const reveal = useReveal();
  const top = useRef<ViewHandle>(null);
  const strip = useRef<React.ComponentRef<typeof ScrollView>>(null);
  const chipsAt = useRef<number[]>([]);

  // The chips on either side stay in sight.
  const scrollTo = (at: number) =>
    strip.current?.scrollTo({ x: Math.max(0, (chipsAt.current[at] ?? 0) - 3 * gap.xl), animated: false });
  function goOn() {
    setChosen(shown + 1);
    scrollTo(shown + 1);
    reveal(top.current, 'top');
  }

  return (
    <View ref={top} collapsable={false} style={styles.stack}>
      {surfacePlans.length > 1 && (
        <ScrollView
          ref={strip}
          horizontal
          role="radiogroup"
          aria-label="Surface"
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.chips}
        >
          {surfacePlans.map((each, at) => (
            <View
              key={each.surface.id}
              style={styles.cell}
              onLayout={({ nativeEvent }) => {
                const isFirst = chipsAt.current[at] === undefined;
                chipsAt.current[at] = nativeEvent.layout.x;
                if (isFirst && at === shown) scrollTo(at);
              }}
            >
              <Chip
                testID={`plan-surface-${at}`}
                role="radio"
                label={each.surface.name}
                spokenLabel={isDone(each) ? `${each.surface.name}, all hung` : undefined}
                icon={isDone(each) ? 'checkmark' : undefined}
                selected={at === shown}
                onPress={() => setChosen(at)}
              />
            </View>
          ))}
        </ScrollView>
      )}
      {surfacePlan && (
        <Card>
          <OneSurface key={groupOf(surfacePlan.surface)} surfacePlan={surfacePlan} room={room} {...ticking} />
          {next && (
            <Button
              testID="next-surface"
              icon="arrow-forward"
              look={isDone(surfacePlan) ? 'filled' : 'tinted'}
              label={`Next: ${next.surface.name}`}
              onPress={goOn}
            />
          )}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: gap.md },
  strip: { flexGrow: 0, marginHorizontal: -gap.lg },
  chips: { flexGrow: 1, gap: gap.sm, paddingHorizontal: gap.lg },
  cell: { flexGrow: 1, minWidth: 72 },
});
