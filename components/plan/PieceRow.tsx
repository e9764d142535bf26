import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/components/ui/accent';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { colour, corner, gap, tintedEdge } from '@/constants/tokens';
import type { Piece } from '@/lib/calculators/drywall/plan';
import { cutNotes, sizeOf } from '@/lib/calculators/drywall/plan/wording';

export type Ticking = { ticked: ReadonlySet<Piece>; onToggle: (piece: Piece) => void };

type Props = Pick<Ticking, 'onToggle'> & {
  piece: Piece;
  ticked: boolean;
  by: 'surface' | 'sheet';
  /** Listed by surface, a piece names its sheet; listed by sheet, its surface. */
  place: string;
};

export const PieceRow = memo(function PieceRow({ piece, ticked, onToggle, by, place }: Props) {
  const accent = useAccent();
  const { letter } = piece;
  const notes = [...(piece.narrow ? ['Narrow piece'] : []), ...cutNotes(piece)];

  return (
    <Touch
      testID={`${by}-piece-${letter}`}
      role="checkbox"
      aria-checked={ticked}
      label={[letter, sizeOf(piece), place, ...notes].join(', ')}
      onPress={() => onToggle(piece)}
      style={styles.row}
    >
      <View style={[styles.badge, { borderColor: tintedEdge(accent) }]}>
        <AppText variant="strong">{letter}</AppText>
      </View>
      <View style={styles.words}>
        <View style={styles.line}>
          <AppText
            variant="title"
            tint={ticked ? colour.muted : undefined}
            style={[styles.shrink, ticked && styles.struck]}
          >
            {sizeOf(piece)}
          </AppText>
          <AppText variant="small" style={styles.shrink}>
            {place}
          </AppText>
        </View>
        {notes.map((note, at) => (
          <AppText key={at} variant="small" tint={colour.second}>
            {note}
          </AppText>
        ))}
      </View>
      <Icon name={ticked ? 'checkbox' : 'square-outline'} size={28} tint={ticked ? accent : colour.muted} />
    </Touch>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    paddingVertical: gap.sm,
    borderTopWidth: 1,
    borderTopColor: colour.edge,
  },
  badge: {
    minWidth: 34,
    alignItems: 'center',
    padding: gap.xs,
    borderRadius: corner.small,
    borderWidth: 1,
    backgroundColor: colour.well,
  },
  words: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: gap.sm,
  },
  shrink: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
