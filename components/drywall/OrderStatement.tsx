import { StyleSheet, View } from 'react-native';

import { Figures } from '@/components/calculator/Summary';
import type { ResultViewProps } from '@/components/calculator/views';
import { useFormActions } from '@/components/form/form-context';
import { PlanButton } from '@/components/plan/PlanButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Callout, useAnnouncement } from '@/components/ui/Callout';
import { colour, corner, gap } from '@/constants/tokens';
import type { Row } from '@/lib/calculation/calculation';
import { BOARD_SECTION } from '@/lib/calculators/drywall/answer';
import type { Cover } from '@/lib/calculators/drywall/cover';
import { boardBought, boardsOrdered, totalSheets } from '@/lib/calculators/drywall/order';
import { hasPlan } from '@/lib/calculators/drywall/room-plan';
import { textScale } from '@/lib/device/text-scale';
import { formatAmount, formatCount } from '@/lib/measure/format';

import { useRoomPlan } from './use-room-plan';

const spareText = (spare: number) =>
  `Covers the plan, with ${spare ? formatAmount(spare) : 'none'} to spare.`;

function Shortage({ cover: { shortage, shortages, topUp }, stale }: { cover: Cover; stale: boolean }) {
  const { applyResultChoice } = useFormActions();
  useAnnouncement(shortage);
  return (
    <Callout testID="plan-shortage" tone="warning" message={shortage}>
      <Button
        testID="add-sheets"
        label={`Add ${formatCount(totalSheets(shortages), 'sheet')}`}
        disabled={stale}
        onPress={() => applyResultChoice(topUp)}
      />
    </Callout>
  );
}

const Boards = ({ rows, stale }: { rows: Row[]; stale: boolean }) => (
  <View testID="board-list" style={styles.boards}>
    {rows.map(({ label, value }) => (
      <View key={label} style={styles.board}>
        <AppText variant="strong" style={[styles.name, { flexBasis: 130 * textScale() }]}>
          {label}
        </AppText>
        <AppText variant="title" tint={stale ? colour.muted : colour.gold}>
          {value}
        </AppText>
      </View>
    ))}
  </View>
);

/** Takes its test id only once it has its number. */
const PlanFigure = ({ label, value, testID }: { label: string; value?: number; testID: string }) => (
  <View style={[styles.figure, { flexBasis: 76 * textScale() }]}>
    <AppText testID={value === undefined ? undefined : testID} variant="input" centred>
      {value === undefined ? '…' : formatAmount(value)}
    </AppText>
    <AppText variant="small" centred>
      {label}
    </AppText>
  </View>
);

/** Under the gold number: how many of which board, and how that stands against the hanging plan. */
export function OrderStatement({ calculation, stale, editing }: ResultViewProps) {
  const { sentence, sections, figures, materials } = calculation.results;
  const roomPlan = useRoomPlan(calculation);
  const hanging = roomPlan?.calculation === calculation ? roomPlan.hanging : null;
  const ordered = boardsOrdered(materials);
  const boards = sections.find(({ title }) => title === BOARD_SECTION);
  return (
    <>
      <AppText tint={colour.text}>{sentence}</AppText>
      {boards && <Boards rows={boards.rows} stale={stale} />}
      {hasPlan(calculation) && roomPlan !== null ? (
        <>
          <View style={styles.figures}>
            <PlanFigure testID="plan-count" label={'Sheets the\nplan uses'} value={hanging?.cover.toHang} />
            <PlanFigure
              testID="butt-joints"
              label={'Butt joints\nto tape'}
              value={hanging?.plan.buttJoints}
            />
            <PlanFigure testID="board-bought" label={'Sq ft on\nthe order'} value={boardBought(ordered)} />
          </View>
          {hanging?.cover.shortage ? (
            <Shortage cover={hanging.cover} stale={stale} />
          ) : (
            <AppText testID="plan-cover" variant="small" centred>
              {hanging ? spareText(totalSheets(ordered) - hanging.cover.toHang) : 'Laying out the sheets…'}
            </AppText>
          )}
          <PlanButton editing={editing} />
        </>
      ) : (
        <Figures figures={figures} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  boards: { gap: gap.xs },
  board: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: gap.md },
  name: { flexGrow: 1, flexShrink: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.sm },
  figure: {
    flexGrow: 1,
    paddingVertical: gap.sm,
    paddingHorizontal: gap.xs / 2,
    borderRadius: corner.tile,
    backgroundColor: colour.well,
  },
});
