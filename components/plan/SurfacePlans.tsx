import { memo, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Chip, ChipChoice } from '@/components/ui/Chip';
import { ShowMore } from '@/components/ui/ShowMore';
import { gap, size } from '@/constants/tokens';
import type { SurfacePlan, Plan } from '@/lib/calculators/drywall/plan';
import { layerName, surfaceCaption, surfaceParts } from '@/lib/calculators/drywall/plan/scenes';
import { markText } from '@/lib/calculators/drywall/plan/wording';

import { PieceRow, useTicked } from './PieceRow';
import { SurfaceDrawing } from './SurfaceDrawing';

const LAYERS = [0, 1].map((value) => ({ value, label: layerName(value) }));

function PartPager({ at, count, onChange }: { at: number; count: number; onChange: (at: number) => void }) {
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label="Previous part"
        disabled={at === 0}
        onPress={() => onChange(at - 1)}
      />
      <AppText variant="strong" centred style={styles.words}>{`Part ${at + 1} of ${count}`}</AppText>
      <IconButton
        icon="chevron-forward"
        label="Next part"
        disabled={at === count - 1}
        onPress={() => onChange(at + 1)}
      />
    </View>
  );
}

function OneSurface({ surfacePlan, planId }: { surfacePlan: SurfacePlan; planId: string }) {
  const { surface } = surfacePlan;
  const [layer, setLayer] = useState(0);
  const [part, setPart] = useState(0);
  const ticked = useTicked(planId);
  const parts = useMemo(() => surfaceParts(surfacePlan, layer), [surfacePlan, layer]);
  const shown = parts[part];
  if (!shown) return null;
  const { pieces, marked } = shown;
  const narrow = pieces.filter((piece) => piece.narrow).map(({ letter }) => letter);

  return (
    <>
      {surface.layers > 1 && (
        <ChipChoice
          testID="plan-layer"
          label="Layer"
          options={LAYERS}
          value={layer}
          onChange={(chosen) => {
            setLayer(chosen);
            setPart(0);
          }}
        />
      )}
      {parts.length > 1 && <PartPager at={part} count={parts.length} onChange={setPart} />}
      <SurfaceDrawing part={shown} ticked={ticked} />
      <AppText variant="small">{surfaceCaption(surface)}</AppText>
      {narrow.length > 0 && (
        <Callout
          testID="plan-narrow"
          tone="warning"
          message={`Ripped under 6", and easy to break: ${narrow.join(', ')}.`}
        />
      )}
      {marked.map((mark) => (
        <Callout
          key={`${mark.x} ${mark.y0} ${mark.fault}`}
          testID="plan-mark"
          tone="warning"
          message={markText(mark, surfacePlan.pieces)}
        />
      ))}
      <View>
        <ShowMore key={`${layer} ${part}`} items={pieces} step={16} noun="pieces">
          {(piece) => (
            <PieceRow
              key={piece.letter}
              piece={piece}
              planId={planId}
              ticked={ticked.has(piece.letter)}
              by="surface"
            />
          )}
        </ShowMore>
      </View>
    </>
  );
}

/** One surface at a time, in hanging order: its drawing, and then its pieces. */
export const SurfacePlans = memo(function SurfacePlans({
  plan: { surfacePlans },
  planId,
}: {
  plan: Plan;
  planId: string;
}) {
  const [chosen, setChosen] = useState(0);
  const ticked = useTicked(planId);
  const shown = chosen < surfacePlans.length ? chosen : 0;
  const surfacePlan = surfacePlans[shown];
  // Wrapped, a house's worth of walls would push the drawing off the screen.
  const many = surfacePlans.length > 8;
  // On a phone, five or more go in two even rows, so that the last doesn't get a row to itself.
  const twoRows = useWindowDimensions().width < size.tablet && surfacePlans.length > 4;
  const evenWidth = twoRows ? (`${100 / (Math.ceil(surfacePlans.length / 2) + 1)}%` as const) : undefined;
  return (
    <>
      <ScrollView
        horizontal={many}
        scrollEnabled={many}
        role="radiogroup"
        aria-label="Surface"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={[styles.chips, !many && styles.wrapped]}
      >
        {surfacePlans.map(({ surface, pieces }, at) => {
          const done = pieces.every(({ letter }) => ticked.has(letter));
          return (
            <View key={at} style={!many && [styles.cell, { minWidth: evenWidth }]}>
              <Chip
                testID={`plan-surface-${at}`}
                role="radio"
                label={surface.name}
                spokenLabel={done ? `${surface.name}, all ticked` : undefined}
                icon={done ? 'checkmark' : undefined}
                selected={at === shown}
                onPress={() => setChosen(at)}
              />
            </View>
          );
        })}
      </ScrollView>
      {surfacePlan && <OneSurface key={`${planId} ${shown}`} surfacePlan={surfacePlan} planId={planId} />}
    </>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -gap.lg },
  chips: { flexGrow: 1, gap: gap.xs, paddingHorizontal: gap.sm },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, maxWidth: '100%' },
  pager: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  words: { flex: 1 },
});
