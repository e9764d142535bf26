import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Heading } from '@/components/ui/Card';
import { Fold } from '@/components/ui/Fold';
import { ShowMore } from '@/components/ui/ShowMore';
import { colour, gap } from '@/constants/tokens';
import type { SheetGoods } from '@/lib/calculation/job-facts';
import { textScale } from '@/lib/device/text-scale';
import { groupBy } from '@/lib/lists';
import { formatCount } from '@/lib/measure/format';
import { floorTitle } from '@/lib/projects/floors';
import { sheetsIn } from '@/lib/projects/job/sheets';
import { boardsIn, stockingRows, type Stocking, type StockingRow } from '@/lib/projects/job/stocking';

const ROWS_AT_ONCE = 40;

type RowProps = {
  title: string;
  cells: string[];
  kind: StockingRow['kind'] | 'head';
  width: number;
  spoken?: string;
};

function Row({ title, cells, kind, width, spoken }: RowProps) {
  const variant = kind === 'head' ? 'small' : kind === 'room' ? 'body' : 'strong';
  return (
    <View
      testID={`stocking-${kind}`}
      accessible={spoken !== undefined}
      role={spoken === undefined ? undefined : 'group'}
      aria-label={spoken}
      style={[styles.row, kind === 'floor' && styles.band]}
    >
      <AppText variant={variant} style={[styles.title, { flexBasis: 96 * textScale() }]}>
        {title}
      </AppText>
      {cells.map((cell, at) => (
        <AppText
          key={at}
          variant={variant}
          tint={kind === 'total' ? colour.gold : undefined}
          centred
          style={{ width }}
        >
          {cell}
        </AppText>
      ))}
    </View>
  );
}

/** One type of board at a time, since a phone has room for only its lengths. */
function Table({ stocking, boards }: { stocking: Stocking; boards: [SheetGoods, ...SheetGoods[]] }) {
  const headings = boards.map(({ size }) => size);
  const width = (headings.some((heading) => heading.length > 3) ? 60 : 38) * textScale();
  const spoken = ({ title, cells }: StockingRow) =>
    [title, ...cells.flatMap((cell, at) => (cell ? `${cell} of ${headings[at]}` : []))].join(', ');
  const rows = stockingRows(stocking, boards);
  const drawRow = (row: StockingRow) => (
    <Row
      key={row.key}
      kind={row.kind}
      title={row.title}
      cells={row.cells.map((cell) => (cell ? String(cell) : ''))}
      width={width}
      spoken={spoken(row)}
    />
  );
  return (
    <View>
      <Heading>{boards[0].kind}</Heading>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.fill}>
        <View style={[styles.fill, { width: 96 * textScale() + boards.length * width + 2 * gap.xs }]}>
          <Row kind="head" title="Room" cells={headings} width={width} />
          <ShowMore items={rows.slice(0, -1)} step={ROWS_AT_ONCE} noun="rooms">
            {drawRow}
          </ShowMore>
          {rows.slice(-1).map(drawRow)}
        </View>
      </ScrollView>
    </View>
  );
}

export function StockingCard({ stocking }: { stocking: Stocking }) {
  const { boards, floors } = stocking;
  const rooms = floors.flatMap((floor) => floor.rooms);
  if (rooms.length < 2) return null;
  const byFloor = floors.map(
    ({ floor, sheets }) =>
      `${floorTitle(floor)}: ${formatCount(sheetsIn(boardsIn(boards, sheets)), 'sheet')}`,
  );
  return (
    <Fold
      testID="stocking-fold"
      title="Stocking list"
      summary={floors.length > 1 ? byFloor.join(' · ') : 'Which board goes in each room'}
    >
      {[...groupBy(boards, ({ kind }) => kind)].map(([kind, own]) => (
        <Table key={kind} stocking={stocking} boards={own} />
      ))}
    </Fold>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: gap.xs,
    borderBottomWidth: 1,
    borderBottomColor: colour.edge,
  },
  band: { backgroundColor: colour.well },
  title: { flexGrow: 1, flexShrink: 1 },
});
