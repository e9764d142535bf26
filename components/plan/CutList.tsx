import { StyleSheet, View } from 'react-native';

import { SceneView } from '@/components/drawing/SceneView';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Fold } from '@/components/ui/Fold';
import { ShowMore } from '@/components/ui/ShowMore';
import { gap } from '@/constants/tokens';
import { boardName } from '@/lib/calculators/drywall/boards';
import type { Sheet } from '@/lib/calculators/drywall/plan';
import { sheetScene } from '@/lib/calculators/drywall/plan/scenes';
import { placeText } from '@/lib/calculators/drywall/plan/wording';
import { formatCount } from '@/lib/measure/format';

import { PieceRow, type Ticking } from './PieceRow';

function SheetDrawing({ sheet, ticked }: { sheet: Sheet; ticked: Ticking['ticked'] }) {
  const scene = sheetScene(sheet, ticked);
  return scene ? <SceneView scene={scene} /> : <AppText variant="small">Whole sheet</AppText>;
}

type Props = Ticking & { sheets: readonly Sheet[]; onClear: () => void };

export function CutList({ sheets, ticked, onToggle, onClear }: Props) {
  return (
    <Fold testID="cut-list" title="Cut list by sheet" summary={formatCount(sheets.length, 'sheet')}>
      <AppText variant="small">Pencil the letters on each offcut that you keep.</AppText>
      {ticked.size > 0 && (
        <Button testID="clear-ticks" icon="refresh-outline" label="Clear the check marks" onPress={onClear} />
      )}
      <ShowMore items={sheets} step={16} noun="sheets">
        {(sheet) => (
          <View key={sheet.number} testID="cut-sheet">
            <View style={styles.head}>
              <View style={styles.words}>
                <AppText variant="title">{`Sheet ${sheet.number}`}</AppText>
                <AppText variant="small">{boardName(sheet.board)}</AppText>
              </View>
              <SheetDrawing sheet={sheet} ticked={ticked} />
            </View>
            {sheet.pieces.map((piece, at) => (
              <PieceRow
                key={at}
                piece={piece}
                ticked={ticked.has(piece)}
                onToggle={onToggle}
                by="sheet"
                place={placeText(piece)}
              />
            ))}
          </View>
        )}
      </ShowMore>
    </Fold>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: gap.sm,
    paddingVertical: gap.sm,
  },
  words: { flexShrink: 1 },
});
