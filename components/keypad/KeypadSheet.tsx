import { Redirect } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHEET_WIDTH, SheetHead, SheetStage, sheetSurface, useSheetDrag } from '@/components/ui/sheet-parts';
import type { ViewHandle } from '@/components/ui/Touch';
import { gap } from '@/constants/tokens';
import { measureOf } from '@/lib/forms/entry';
import { leaveKeypad, useKeypad, type KeypadStop } from '@/stores/app/keypad';
import { goBack } from '@/stores/app/navigation';

import { ActionKeys } from './ActionKeys';
import { useFit } from './fit';
import { useStageEvents } from './key-events';
import { Keys } from './Keys';
import { LastResults } from './LastResults';
import { Readout } from './Readout';

function Sheet({ stop, accent, nextLabel }: { stop: KeypadStop; accent: string; nextLabel: string }) {
  const { keysBeside, widthTaken } = useFit();
  const foot = { paddingBottom: useSafeAreaInsets().bottom + gap.sm };
  const { drag, dropped } = useSheetDrag(goBack);
  const measure = measureOf(stop.field);
  const pad = measure === 'area' ? 'length' : stop.field.kind;
  const padView = useRef<ViewHandle>(null);
  const stageEvents = useStageEvents(pad, padView);
  const noteSize = ({ nativeEvent }: LayoutChangeEvent) =>
    useKeypad.getState().sequence && useKeypad.setState({ height: nativeEvent.layout.height, widthTaken });
  const keys = <Keys ref={padView} pad={pad} nextLabel={nextLabel} />;

  return (
    <SheetStage clear title={`Keypad for ${stop.label}`} accent={accent} onClose={goBack} {...stageEvents}>
      <Animated.View testID="keypad" style={[styles.sheet, !keysBeside && styles.upright, dropped]}>
        <View onLayout={noteSize} style={[sheetSurface, styles.card, foot, !!keysBeside && styles.joined]}>
          <SheetHead drag={drag} style={styles.margins}>
            <Readout stop={stop} />
          </SheetHead>
          <View style={styles.margins}>
            {measure === 'any' && <LastResults field={stop.field} />}
            {stop.actions && <ActionKeys actions={stop.actions} />}
            {!keysBeside && keys}
          </View>
        </View>
        {!!keysBeside && (
          <View style={[sheetSurface, styles.margins, styles.beside, foot, { width: keysBeside }]}>
            {keys}
          </View>
        )}
      </Animated.View>
    </SheetStage>
  );
}

export function KeypadSheet() {
  const live = useKeypad((keypad) => keypad.sequence);
  const at = useKeypad((keypad) => keypad.at);
  // The last sequence is held on to, so that the sheet does not go blank while it closes.
  const [sequence, setSequence] = useState(live);
  if (live && live !== sequence) setSequence(live);
  useEffect(() => (sequence ? () => leaveKeypad(sequence) : undefined), [sequence]);

  const stop = sequence?.stops[at];
  // A reload in a browser lands here with no field to edit.
  if (!sequence || !stop) return <Redirect href="/" />;
  const last = at === sequence.stops.length - 1 && !stop.next;
  const nextLabel = last && sequence.finish ? sequence.finish.label : (stop.next?.label ?? 'Next');
  return <Sheet stop={stop} accent={sequence.accent} nextLabel={nextLabel} />;
}

const styles = StyleSheet.create({
  sheet: { width: '100%', flexDirection: 'row', alignItems: 'flex-end', pointerEvents: 'box-none' },
  upright: { maxWidth: SHEET_WIDTH },
  card: { flex: 1 },
  joined: { borderTopRightRadius: 0 },
  beside: { paddingTop: gap.sm },
  margins: { paddingHorizontal: gap.sm },
});
