import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SceneView } from '@/components/drawing/SceneView';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Fold } from '@/components/ui/Fold';
import { ShowMore } from '@/components/ui/ShowMore';
import { gap } from '@/constants/tokens';
import { boardName } from '@/lib/calculators/drywall/boards';
import type { Plan, Sheet } from '@/lib/calculators/drywall/plan';
import { sheetScene } from '@/lib/calculators/drywall/plan/scenes';
import { formatAmount, formatCount } from '@/lib/measure/format';
import { notify } from '@/stores/app/notice';
import { changeTicks } from '@/stores/calculator/cut-ticks';

import { PieceRow, useTicked } from './PieceRow';

function SheetDrawing({ sheet, ticked }: { sheet: Sheet; ticked: ReadonlySet<string> }) {
  const scene = sheetScene(sheet, ticked);
  return scene ? <SceneView scene={scene} /> : <AppText variant="small">Whole sheet</AppText>;
}

export const CutList = memo(function CutList({ plan: { sheets }, planId }: { plan: Plan; planId: string }) {
  const ticked = useTicked(planId);
  const pieces = sheets.reduce((count, sheet) => count + sheet.pieces.length, 0);
  const progress = `${formatAmount(ticked.size)} of ${formatCount(pieces, 'piece')} checked off`;

  function clear() {
    void changeTicks(planId, () => []);
    notify({
      message: 'Check marks cleared',
      action: { label: 'Undo', run: () => void changeTicks(planId, () => [...ticked]) },
    });
  }
  return (
    <Fold
      testID="cut-list"
      title="Cut list by sheet"
      summary={`${formatCount(sheets.length, 'sheet')} · ${progress}`}
    >
      <AppText variant="small">{`${progress}. Pencil the letters on each offcut that you keep.`}</AppText>
      {ticked.size > 0 && (
        <Button testID="clear-ticks" icon="refresh-outline" label="Clear the check marks" onPress={clear} />
      )}
      <ShowMore key={planId} items={sheets} step={16} noun="sheets">
        {(sheet) => (
          <View key={sheet.number} testID="cut-sheet">
            <View style={styles.head}>
              <View style={styles.words}>
                <AppText variant="title">{`Sheet ${sheet.number}`}</AppText>
                <AppText variant="small">{boardName(sheet.board)}</AppText>
              </View>
              <SheetDrawing sheet={sheet} ticked={ticked} />
            </View>
            {sheet.pieces.map((piece) => (
              <PieceRow
                key={piece.letter}
                piece={piece}
                planId={planId}
                ticked={ticked.has(piece.letter)}
                by="sheet"
              />
            ))}
          </View>
        )}
      </ShowMore>
    </Fold>
  );
});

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
