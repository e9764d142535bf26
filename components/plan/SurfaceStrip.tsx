import { memo, useCallback, useDeferredValue, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { gap } from '@/constants/tokens';
import type { SurfacePlan } from '@/lib/calculators/drywall/plan';

const LEAST_WIDTH = 72;

type ChipProps = {
  at: number;
  name: string;
  done?: boolean;
  selected: boolean;
  onChoose: (at: number) => void;
  onPlaced: (at: number, x: number, selected: boolean) => void;
};

const SurfaceChip = memo(function SurfaceChip({ at, name, done, selected, onChoose, onPlaced }: ChipProps) {
  return (
    <View style={styles.cell} onLayout={({ nativeEvent }) => onPlaced(at, nativeEvent.layout.x, selected)}>
      <Chip
        testID={`plan-surface-${at}`}
        role="radio"
        label={name}
        spokenLabel={done ? `${name}, all hung` : undefined}
        icon={done ? 'checkmark' : undefined}
        selected={selected}
        onPress={() => onChoose(at)}
      />
    </View>
  );
});

type Props = Pick<ChipProps, 'onChoose'> & {
  surfacePlans: readonly SurfacePlan[];
  done: boolean[];
  shown: number;
  /** Where Next led last, which the strip follows. A chip that is tapped stays under the finger. */
  led?: { to: number };
};

/** A chip for each surface. It opens on the one that is shown. */
export function SurfaceStrip({ surfacePlans, done, shown, led, onChoose }: Props) {
  const strip = useRef<React.ComponentRef<typeof ScrollView>>(null);
  const chipsAt = useRef<number[]>([]);
  // Those past the screen's edge are drawn just after the rest.
  const drawn = useDeferredValue(Infinity, shown + Math.ceil(useWindowDimensions().width / LEAST_WIDTH));

  // The chips on either side stay in sight.
  const scrollTo = useCallback(
    (at: number) =>
      strip.current?.scrollTo({ x: Math.max(0, (chipsAt.current[at] ?? 0) - 3 * gap.xl), animated: false }),
    [],
  );
  const onPlaced = useCallback(
    (at: number, x: number, selected: boolean) => {
      const isFirst = chipsAt.current[at] === undefined;
      chipsAt.current[at] = x;
      if (isFirst && selected) scrollTo(at);
    },
    [scrollTo],
  );
  useEffect(() => void (led && scrollTo(led.to)), [led, scrollTo]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label="Surface"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {surfacePlans.slice(0, drawn).map(({ surface: { id, name } }, at) => (
        <SurfaceChip
          key={id}
          at={at}
          name={name}
          done={done[at]}
          selected={at === shown}
          onChoose={onChoose}
          onPlaced={onPlaced}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -gap.lg },
  chips: { flexGrow: 1, gap: gap.sm, paddingHorizontal: gap.lg },
  cell: { flexGrow: 1, minWidth: LEAST_WIDTH },
});
