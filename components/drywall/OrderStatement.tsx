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
import { sameCalculation } from '@/lib/calculation/compare';
import { drywall } from '@/lib/calculators/drywall';
import { BOARD_SECTION } from '@/lib/calculators/drywall/answer';
import type { Cover } from '@/lib/calculators/drywall/cover';
import { boardBought, boardsOrdered, totalSheets } from '@/lib/calculators/drywall/order';
import { canPlan } from '@/lib/calculators/drywall/planning';
import type { Hanging } from '@/lib/calculators/drywall/room-plan';
import { textScale } from '@/lib/device/text-scale';
import { formatAmount, formatCount } from '@/lib/measure/format';
import { addedByPlan, boardFor, roomWords, squareFeetIn } from '@/lib/projects/job/sheets';
import { worksheetFor } from '@/stores/calculator/editing';
import { useProject, useSavedCalculation } from '@/stores/projects/library';
import { useRecords } from '@/stores/projects/records';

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

type PlanFacts = { sheets?: number; buttJoints?: number; bought?: number };

const PlanFigures = ({ sheets, buttJoints, bought }: PlanFacts) => (
  <View style={styles.figures}>
    <PlanFigure testID="plan-count" label={'Sheets the\nplan uses'} value={sheets} />
    <PlanFigure testID="butt-joints" label={'Butt joints\nto tape'} value={buttJoints} />
    <PlanFigure testID="board-bought" label={'Sq ft on\nthe order'} value={bought} />
  </View>
);

const Covered = ({ text = 'Laying out the sheets…' }: { text?: string }) => (
  <AppText testID="plan-cover" variant="small" centred>
    {text}
  </AppText>
);

type Standing = ResultViewProps & { hanging?: Hanging | null };

/** A project adds what a plan lacks by itself, so a room `inProject` is offered no more sheets. */
function OnItsOwn({ calculation, stale, hanging, inProject }: Standing & { inProject?: boolean }) {
  const ordered = boardsOrdered(calculation.results.materials);
  const cover = hanging?.cover;
  return (
    <>
      <PlanFigures
        sheets={cover?.toHang}
        buttJoints={hanging?.plan.buttJoints}
        bought={boardBought(ordered)}
      />
      {!cover?.shortage ? (
        <Covered text={cover && spareText(totalSheets(ordered) - cover.toHang)} />
      ) : inProject ? (
        <Covered
          text={`A project adds ${formatCount(totalSheets(cover.shortages), 'sheet')} to this, to cover the plan.`}
        />
      ) : (
        <Shortage cover={cover} stale={stale} />
      )}
    </>
  );
}

function OnceSaved({ savedId, ...standing }: Standing & { savedId: string }) {
  const { calculation, editing, hanging } = standing;
  const saved = useSavedCalculation(savedId);
  const project = useProject(saved?.projectId);
  const loading = useRecords(({ status }) => status === 'loading');
  const stored =
    saved?.calculation && sameCalculation(drywall, calculation, saved.calculation) && saved.calculation;
  if (!stored || !project || saved.excluded || !stored.results.materials.some(addedByPlan))
    return <OnItsOwn {...standing} inProject={!!stored || loading || editing.savedId !== undefined} />;
  const { quantity, board } = roomWords(stored);
  return (
    <>
      <PlanFigures
        sheets={hanging?.cover.toHang}
        buttJoints={hanging?.plan.buttJoints}
        bought={squareFeetIn(boardFor(stored))}
      />
      <Callout
        testID="room-ordered"
        tone="done"
        message={`${project.name} orders ${quantity} for this room, in place of the count above.\n${board}`}
      />
    </>
  );
}

/** Under the gold number: how many of which board, and how that stands against the hanging plan. */
export function OrderStatement(props: ResultViewProps) {
  const { calculation, stale, editing } = props;
  const { sentence, sections, figures } = calculation.results;
  const { savedId } = worksheetFor(editing).useDraft();
  const roomPlan = useRoomPlan(calculation);
  const standing = { ...props, hanging: roomPlan?.calculation === calculation ? roomPlan.hanging : null };
  const boards = sections.find(({ title }) => title === BOARD_SECTION);
  return (
    <>
      <AppText tint={colour.text}>{sentence}</AppText>
      {boards && <Boards rows={boards.rows} stale={stale} />}
      {canPlan(calculation.inputs) && roomPlan !== null ? (
        <>
          {savedId ? <OnceSaved savedId={savedId} {...standing} /> : <OnItsOwn {...standing} />}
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
