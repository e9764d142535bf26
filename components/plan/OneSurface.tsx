import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SceneView } from '@/components/drawing/SceneView';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ChipChoice } from '@/components/ui/Chip';
import { ShowMore } from '@/components/ui/ShowMore';
import { gap, size } from '@/constants/tokens';
import type { RoomInput } from '@/lib/calculators/drywall/fields';
import type { SurfacePlan } from '@/lib/calculators/drywall/plan';
import { layerName, surfaceParts, type SurfacePart } from '@/lib/calculators/drywall/plan/scenes';
import {
  blockingText,
  boardText,
  framingText,
  markText,
  sheetText,
  surfaceSize,
} from '@/lib/calculators/drywall/plan/wording';
import { textScale } from '@/lib/device/text-scale';
import { locatorScene } from '@/lib/room/floor-sketch';

import { PieceRow, type Ticking } from './PieceRow';
import { SurfaceDrawing } from './SurfaceDrawing';

const LAYERS = [0, 1].map((value) => ({ value, label: layerName(value) }));

/** The rows that can show under a drawing are drawn with it, and the rest just after. */
const FIRST_ROWS = 3;
const DRAWING_SHARE = 0.6;

function PieceRows({ pieces, ticked, onToggle }: Ticking & Pick<SurfacePart, 'pieces'>) {
  const drawn = useDeferredValue(Infinity, FIRST_ROWS);
  return (
    <ShowMore items={pieces.slice(0, drawn)} step={16} noun="pieces">
      {(piece) => (
        <PieceRow
          key={piece.letter}
          piece={piece}
          onToggle={onToggle}
          ticked={ticked.has(piece)}
          by="surface"
          place={sheetText(piece)}
        />
      )}
    </ShowMore>
  );
}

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

type Props = Ticking & { surfacePlan: SurfacePlan; room?: RoomInput | null };

/** A surface's drawing, and then its pieces. */
export function OneSurface({ surfacePlan, room, ticked, onToggle }: Props) {
  const { surface } = surfacePlan;
  const [layer, setLayer] = useState(0);
  const [part, setPart] = useState(0);
  const [enlarged, setEnlarged] = useState(false);
  const parts = useMemo(() => surfaceParts(surfacePlan, layer), [surfacePlan, layer]);
  const locator = useMemo(() => room && locatorScene(room, surface.id), [room, surface]);
  const screenWidth = useWindowDimensions().width;
  const cardWidth = Math.min(screenWidth, size.content) - 2 * (gap.lg + 1);
  // On a tablet the pieces stand beside the drawing, so that both are in sight.
  const beside = !enlarged && screenWidth >= size.tablet * textScale();
  const width = beside ? Math.round(cardWidth * DRAWING_SHARE) : cardWidth;
  const shown = parts[part];
  if (!shown) return null;
  const { pieces, marked, blocking } = shown;
  const narrow = pieces.filter((piece) => piece.narrow).map(({ letter }) => letter);

  return (
    <>
      <View style={styles.pager}>
        <View style={styles.words}>
          <AppText variant="title" role="heading" aria-level={2}>
            {surface.name}
          </AppText>
          <AppText variant="small">{surfaceSize(surface)}</AppText>
          <AppText variant="small">{boardText(surface)}</AppText>
        </View>
        <IconButton
          testID="plan-zoom"
          icon={enlarged ? 'contract-outline' : 'expand-outline'}
          label={enlarged ? 'Fit the drawing' : 'Enlarge the drawing'}
          onPress={() => setEnlarged(!enlarged)}
        />
      </View>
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
      <View style={beside ? styles.columns : styles.stack}>
        <View style={[styles.stack, beside && { width: width - 2 * gap.lg }]}>
          <SurfaceDrawing key={width} part={shown} ticked={ticked} enlarged={enlarged} expected={width} />
          <View style={styles.caption}>
            {locator && <SceneView scene={locator} testID="plan-locator" />}
            <AppText variant="small" style={[styles.framing, { flexBasis: 130 * textScale() }]}>
              {framingText(surface)}
            </AppText>
          </View>
          {blocking.length > 0 && (
            <Callout
              testID="plan-blocking"
              tone="warning"
              message={[
                'The bars are blocking. Put it in before you hang.',
                ...blockingText(blocking, surface),
              ].join('\n')}
            />
          )}
          {narrow.length > 0 && (
            <Callout
              testID="plan-narrow"
              tone="warning"
              message={`Under 6" wide, and easy to break: ${narrow.join(', ')}.`}
            />
          )}
          {marked.map((mark) => (
            <Callout
              key={`${mark.x0} ${mark.y0} ${mark.fault}`}
              testID="plan-mark"
              tone="warning"
              message={markText(mark, surfacePlan.pieces)}
            />
          ))}
        </View>
        <View style={beside && styles.words}>
          <PieceRows key={`${layer} ${part}`} pieces={pieces} ticked={ticked} onToggle={onToggle} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  words: { flex: 1 },
  stack: { gap: gap.md },
  columns: { flexDirection: 'row', gap: gap.xl },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: gap.sm },
  framing: { flexGrow: 1, flexShrink: 1 },
});
