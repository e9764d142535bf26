import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { useAccent } from '@/components/ui/accent';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DrawingLabel } from '@/components/drawing/DrawingLabel';
import { Fold } from '@/components/ui/Fold';
import { colour, gap } from '@/constants/tokens';
import { boardName, SHEETS } from '@/lib/calculators/drywall/boards';
import type { Plan, Sheet } from '@/lib/calculators/drywall/plan';
import { fitLabel } from '@/lib/calculators/drywall/plan/labels';
import { INCH } from '@/lib/calculators/drywall/plan/surfaces';
import { formatAmount, formatCount } from '@/lib/measure/format';
import { changeTicks } from '@/stores/calculator/cut-ticks';
import { notify } from '@/stores/app/notice';

import { PieceRow, useTicked } from './PieceRow';
import { projection } from './shapes';
import { ShowMore } from '@/components/ui/ShowMore';

const SCALE = 1.2 / INCH;

/** Where each piece lies in its sheet; what stays dark is scrap. */
function SheetDrawing({ sheet: { board, pieces }, ticked }: { sheet: Sheet; ticked: ReadonlySet<string> }) {
  const accent = useAccent();
  const whole = { x0: 0, x1: SHEETS[board.size].length * INCH, y0: 0, y1: SHEETS[board.size].width * INCH };
  if (pieces.some(({ x0, x1, y0, y1 }) => x1 - x0 === whole.x1 && y1 - y0 === whole.y1)) {
    return <AppText variant="small">Whole sheet</AppText>;
  }
  const to = projection(whole, SCALE, { x: 1, y: 1 });
  return (
    <View aria-hidden>
      <Svg width={to.x(whole.x1) + 1} height={to.y(0) + 1}>
        <Rect {...to.rect(whole)} fill={colour.page} stroke={colour.inputEdge} strokeDasharray="3 3" />
        {pieces.map(({ letter, x0, x1, y0, y1, cutAt: { x, y } }) => {
          const box = { x0: x, x1: x + x1 - x0, y0: y, y1: y + y1 - y0 };
          const label = fitLabel([box], [[letter]], SCALE);
          const done = ticked.has(letter);
          return (
            <G key={letter}>
              <Rect
                {...to.rect(box)}
                fill={done ? accent : colour.card}
                stroke={done ? colour.ink : accent}
              />
              {label && (
                <DrawingLabel
                  x={to.x(label.x)}
                  y={to.y(label.y)}
                  text={letter}
                  tint={done ? colour.ink : colour.text}
                  turn={label.turned ? -90 : 0}
                />
              )}
            </G>
          );
        })}
      </Svg>
    </View>
  );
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
