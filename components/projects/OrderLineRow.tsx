import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ValueRow } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { colour, corner, gap } from '@/constants/tokens';
import { exact } from '@/lib/measure/exact';
import { formatMoney } from '@/lib/projects/money';
import { quantityText, shareText, type OrderLine } from '@/lib/projects/order';
import { openSaved } from '@/stores/calculator/editing';

const SOURCES_AT_ONCE = 40;

function Sources({ line, onPrice }: { line: OrderLine; onPrice?: () => void }) {
  const [count, setCount] = useState(SOURCES_AT_ONCE);
  const { sources, kind, needed, poolingSaves, quantity, cents } = line;
  const explanation =
    kind === 'bulk'
      ? `${shareText(line, needed)} in all, rounded up once.`
      : poolingSaves
        ? `Each is rounded up on its own. If offcuts carry from one to the next, ${shareText(line, quantity.sub(poolingSaves))} would do.`
        : 'Added up as saved.';
  return (
    <View style={styles.sources}>
      {sources.slice(0, count).map(({ saved, title, amount }, at) => (
        <Touch
          key={at}
          testID="order-source"
          label={`Open ${title}, ${shareText(line, amount)}`}
          onPress={() => openSaved(saved)}
          style={styles.source}
        >
          <ValueRow label={title} value={shareText(line, amount)} />
        </Touch>
      ))}
      {sources.length > count && (
        <Button
          look="plain"
          label={`Show more (${sources.length - count})`}
          onPress={() => setCount(2 * count)}
        />
      )}
      <AppText variant="small" style={styles.explanation}>
        {explanation}
      </AppText>
      {onPrice && (
        <Button
          testID="order-price"
          icon="pricetag-outline"
          label={cents === null ? 'Set a price' : 'Change the price'}
          onPress={onPrice}
        />
      )}
    </View>
  );
}

type Props = {
  line: OrderLine;
  /** Absent where the project can't be edited. */
  onPrice?: () => void;
  onEdit?: () => void;
};

/** A material opens to the calculations behind it; a typed line opens its editor. */
export function OrderLineRow({ line, onPrice, onEdit }: Props) {
  const [open, setOpen] = useState(false);
  const { name, kind, cents, totalCents, poolingSaves } = line;
  const extra = kind === 'extra';
  const notes = [
    poolingSaves > 0 && `Pooling would save ${shareText(line, exact(poolingSaves))}`,
    cents !== null && totalCents !== null && `${formatMoney(totalCents)} at ${formatMoney(cents)} each`,
  ].filter((note) => note !== false);
  return (
    <View testID="order-line" style={styles.line}>
      <Touch
        label={[name, ...notes, quantityText(line)].join(', ')}
        aria-expanded={extra ? undefined : open}
        onPress={extra ? onEdit : () => setOpen(!open)}
        style={styles.head}
      >
        <View style={styles.words}>
          <View style={styles.name}>
            <AppText variant="strong">{name}</AppText>
            {notes.map((note) => (
              <AppText key={note} variant="small">
                {note}
              </AppText>
            ))}
          </View>
          <AppText testID="order-quantity" variant="title" tint={colour.gold} style={styles.quantity}>
            {quantityText(line)}
          </AppText>
        </View>
        <Icon
          name={extra ? 'create-outline' : open ? 'chevron-up' : 'chevron-down'}
          size={18}
          tint={colour.muted}
        />
      </Touch>
      {open && <Sources line={line} onPrice={onPrice} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { borderTopWidth: 1, borderTopColor: colour.edge },
  head: { flexDirection: 'row', alignItems: 'center', gap: gap.sm, paddingVertical: gap.sm },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: gap.md },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  quantity: { flexShrink: 1 },
  sources: {
    marginBottom: gap.md,
    padding: gap.md,
    paddingTop: gap.xs,
    borderRadius: corner.tile,
    backgroundColor: colour.well,
  },
  source: { justifyContent: 'center' },
  explanation: { paddingBottom: gap.sm },
});
