import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ValueRow } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { colour, corner, gap } from '@/constants/tokens';
import { exact } from '@/lib/measure/exact';
import { quantityText, shareText, type OrderLine, type Source } from '@/lib/projects/order';
import { additionsText, priceNote } from '@/lib/projects/order-notes';
import { openSaved } from '@/stores/calculator/editing';

const SOURCES_AT_ONCE = 40;

function Sources({ line, onPrice }: { line: OrderLine; onPrice?: () => void }) {
  const [count, setCount] = useState(SOURCES_AT_ONCE);
  const { sources, kind, needed, spares, cents } = line;
  const shareOf = ({ amount, added }: Source) =>
    shareText(line, amount) + (added ? `, with ${added} for its plan` : '');
  return (
    <View style={styles.sources}>
      {sources.slice(0, count).map((source, at) => (
        <Touch
          key={at}
          testID="order-source"
          label={`Open ${source.title}, ${shareOf(source)}`}
          onPress={() => openSaved(source.saved)}
          style={styles.source}
        >
          <ValueRow label={source.title} value={shareOf(source)} />
        </Touch>
      ))}
      {sources.length > count && (
        <Button
          look="plain"
          label={`Show more (${sources.length - count})`}
          onPress={() => setCount(2 * count)}
        />
      )}
      <View style={styles.explanation}>
        {spares > 0 && <ValueRow label="Spares" value={shareText(line, exact(spares))} />}
        {kind === 'bulk' && (
          <AppText variant="small">{`${shareText(line, needed)} in all, rounded up once.`}</AppText>
        )}
      </View>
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
  const { name, kind } = line;
  const extra = kind === 'extra';
  const notes = [additionsText(line), priceNote(line)].filter(Boolean);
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
