import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ShowMore } from '@/components/ui/ShowMore';
import { Toggle } from '@/components/ui/Toggle';
import { colour, gap } from '@/constants/tokens';
import type { SheetGoods } from '@/lib/calculation/job-facts';
import { textScale } from '@/lib/device/text-scale';
import { groupBy } from '@/lib/lists';
import { isWorthListing, stockingRows, type Stocking, type StockingRow } from '@/lib/projects/job/stocking';

const ROWS_AT_ONCE = 40;

/** At the usual text size: the least room for a name, one digit, and the inside of a card on the smallest phone. */
const [NAME_WIDTH, DIGIT_WIDTH, NARROWEST] = [84, 9, 254];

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
      <AppText variant={variant} style={styles.title}>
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

type TableProps = { stocking: Stocking; boards: SheetGoods[]; width: number; byRoom: boolean };

function Table({ stocking, boards, width, byRoom }: TableProps) {
  const spoken = ({ title, cells }: StockingRow) =>
    [title, ...cells.flatMap((cell, at) => (cell ? `${cell} of ${boards[at]?.size}` : []))].join(', ');
  const rows = stockingRows(stocking, boards).filter(({ kind }) => byRoom || kind !== 'room');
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
      <Row
        kind="head"
        title="Length"
        cells={boards.map(({ size }) => size.replace('×', '\n×'))}
        width={width}
      />
      <ShowMore items={rows.slice(0, -1)} step={ROWS_AT_ONCE} noun="rooms">
        {drawRow}
      </ShowMore>
      {rows.slice(-1).map(drawRow)}
    </View>
  );
}

/** As even as can be, with at most `most` in each. */
function inGroups<Item>(items: readonly Item[], most: number): Item[][] {
  const size = Math.ceil(items.length / Math.ceil(items.length / most));
  return [...groupBy(items, (item) => Math.floor(items.indexOf(item) / size)).values()];
}

/** One table for each kind of board. Lengths that don't fit across go on in another, so that none is off the screen. */
export function BoardTables({ stocking }: { stocking: Stocking }) {
  const [byRoom, setByRoom] = useState(false);
  const [across, setAcross] = useState(NARROWEST);
  if (!isWorthListing(stocking)) return null;
  const digits = Math.max(3, String(Math.max(...stocking.sheets.values())).length);
  const narrowest = (digits * DIGIT_WIDTH + 5) * textScale();
  const room = across - gap.xs - NAME_WIDTH * textScale();
  const columns = Math.max(1, Math.floor(room / narrowest));
  const kinds = groupBy(stocking.boards, ({ kind }) => kind);
  const most = Math.min(columns, Math.max(...[...kinds.values()].map(({ length }) => length)));
  // Counts that stand close together read as one number, so columns spread where they can.
  const width = Math.max(narrowest, Math.min(room / most, 1.6 * narrowest));
  return (
    <Card title="Board" testID="board-tables">
      <View
        style={styles.tables}
        onLayout={({ nativeEvent: { layout } }) => layout.width && setAcross(layout.width)}
      >
        {[...kinds].map(([kind, own]) => (
          <View key={kind}>
            <AppText variant="strong" role="heading" aria-level={3}>
              {kind}
            </AppText>
            {inGroups(own, columns).map((boards, at) => (
              <Table key={at} stocking={stocking} boards={boards} width={width} byRoom={byRoom} />
            ))}
          </View>
        ))}
      </View>
      <Toggle testID="stocking-fold" label="Show each room" value={byRoom} onChange={setByRoom} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tables: { gap: gap.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: gap.xs,
    paddingLeft: gap.xs,
    borderBottomWidth: 1,
    borderBottomColor: colour.edge,
  },
  band: { backgroundColor: colour.well },
  title: { flex: 1, minWidth: 0 },
});
