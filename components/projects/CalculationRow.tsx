import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoomProgress } from '@/components/job/RoomProgress';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { categoryColour, colour, corner, gap } from '@/constants/tokens';
import { goldQuantity } from '@/lib/calculation/calculation';
import { findCalculator } from '@/lib/calculators/catalogue';
import { summaryOf, verdictOf } from '@/lib/calculators/describe';
import { formatCount } from '@/lib/measure/format';
import { departureText } from '@/lib/projects/floor-choices';
import { roomWords } from '@/lib/projects/job/sheets';
import { canReopen, titleOf, typeTitle, type SavedCalculation } from '@/lib/projects/project';
import { clip } from '@/lib/projects/text';
import { MEASURED_ONLY, NO_SIZE } from '@/lib/projects/trades';
import { NEEDS_UPDATE } from '@/lib/records/errors';
import { openSaved } from '@/stores/calculator/editing';
import { useHasUnsavedChanges } from '@/stores/calculator/saved-edits';
import { showCalculationMenu } from '@/stores/projects/calculation-menu';
import { library, useLibrary } from '@/stores/projects/library';

const NOTE_SHOWN = 120;

const LEFT_OUT_BY: Partial<Record<string, string>> = {
  backup: 'Restored · Left out of the order',
  sync: 'Back after a delete · Left out of the order',
  [MEASURED_ONLY]: 'Measured for other trades · Orders nothing itself',
  [NO_SIZE]: 'Left out of the order: its room no longer gives this size',
};

function noteLine(note: string): string {
  const start = clip(note, NOTE_SHOWN);
  return note && `“${start.replace(/\s+/g, ' ')}${start === note ? '' : '…'}”`;
}

/** A trade that stands `underRoom` goes by its own name, since the room's is just above. */
type Props = { saved: SavedCalculation; withProgress?: boolean; underRoom?: boolean };

export const CalculationRow = memo(function CalculationRow({ saved, withProgress, underRoom }: Props) {
  const { calculation, excluded, note } = saved;
  const item = findCalculator(calculation?.type ?? '');
  const unsaved = useHasUnsavedChanges(item, saved.id);
  const departure = useLibrary(() => departureText(library.project(saved.projectId), saved));
  const warnings = calculation?.warnings.length ?? 0;
  const title = underRoom ? typeTitle(saved) : titleOf(saved);
  const where = underRoom ? `in ${titleOf(saved)}` : '';
  const {
    quantity = calculation && saved.leftOutBy !== MEASURED_ONLY ? goldQuantity(calculation) : '',
    board,
  } = roomWords(saved.leftOutBy === MEASURED_ONLY ? null : calculation);
  const detail = [
    [
      !underRoom && typeTitle(saved),
      calculation && canReopen(saved) && summaryOf(calculation),
      warnings && formatCount(warnings, 'warning'),
    ]
      .filter(Boolean)
      .join(' · '),
    board,
    departure,
    calculation && verdictOf(calculation),
    unsaved && 'Has unsaved changes',
    excluded && (LEFT_OUT_BY[saved.leftOutBy ?? ''] ?? 'Left out of the order'),
    !canReopen(saved) && NEEDS_UPDATE,
    noteLine(note),
  ]
    .filter(Boolean)
    .join('\n');
  const tint = item && !excluded ? categoryColour[item.category] : colour.muted;
  return (
    <View
      testID="calculation-row"
      style={[styles.card, underRoom && styles.underRoom, { borderLeftColor: tint }]}
    >
      <Touch
        label={[title, quantity, detail, where].filter(Boolean).join(', ')}
        onPress={() => openSaved(saved)}
        style={styles.main}
      >
        <View style={styles.head}>
          <AppText variant="strong" style={styles.title}>
            {title}
          </AppText>
          {warnings > 0 && <Icon name="warning-outline" size={18} tint={colour.warning} />}
          {quantity && (
            <AppText variant="strong" tint={excluded ? colour.muted : colour.gold} style={styles.quantity}>
              {quantity}
            </AppText>
          )}
        </View>
        <AppText variant="small">{detail}</AppText>
      </Touch>
      <IconButton
        testID="calculation-menu"
        look="plain"
        icon="ellipsis-vertical"
        label={`Actions for ${title} ${where}`.trim()}
        onPress={() => showCalculationMenu(saved)}
      />
      {withProgress && <RoomProgress saved={saved} style={styles.progress} />}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    borderRadius: corner.button,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colour.edge,
    backgroundColor: colour.card,
  },
  underRoom: { marginLeft: gap.xl },
  main: { flex: 1, justifyContent: 'center', paddingVertical: gap.sm, paddingLeft: gap.md },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: gap.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  quantity: { flexShrink: 1 },
  progress: { width: '100%', paddingHorizontal: gap.md, paddingBottom: gap.sm },
});
