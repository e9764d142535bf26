import { memo } from 'react';

import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { categoryColour, colour } from '@/constants/tokens';
import { goldQuantity } from '@/lib/calculation/calculation';
import { findCalculator } from '@/lib/calculators/catalogue';
import { summaryOf, verdictOf } from '@/lib/calculators/describe';
import { formatCount } from '@/lib/measure/format';
import { canReopen, titleOf, typeTitle, type SavedCalculation } from '@/lib/projects/project';
import { clip } from '@/lib/projects/text';
import { NEEDS_UPDATE } from '@/lib/records/errors';
import { openSaved } from '@/stores/calculator/editing';
import { useHasUnsavedChanges } from '@/stores/calculator/saved-edits';
import { showCalculationMenu } from '@/stores/projects/calculation-menu';

const NOTE_SHOWN = 120;

const LEFT_OUT_BY: Partial<Record<string, string>> = {
  backup: 'Restored · Left out of the order',
  sync: 'Back after a delete · Left out of the order',
};

function noteLine(note: string): string {
  const start = clip(note, NOTE_SHOWN);
  return note && `“${start.replace(/\s+/g, ' ')}${start === note ? '' : '…'}”`;
}

export const CalculationRow = memo(function CalculationRow({ saved }: { saved: SavedCalculation }) {
  const { calculation, excluded, note } = saved;
  const item = findCalculator(calculation?.type ?? '');
  const unsaved = useHasUnsavedChanges(item, saved.id);
  const warnings = calculation?.warnings.length ?? 0;
  const lines = [
    [
      typeTitle(saved),
      calculation && canReopen(saved) && summaryOf(calculation),
      warnings && formatCount(warnings, 'warning'),
    ]
      .filter(Boolean)
      .join(' · '),
    calculation && verdictOf(calculation),
    unsaved && 'Has unsaved changes',
    excluded && (LEFT_OUT_BY[saved.leftOutBy ?? ''] ?? 'Left out of the order'),
    !canReopen(saved) && NEEDS_UPDATE,
    noteLine(note),
  ];
  return (
    <ListRow
      testID="calculation-row"
      icon={excluded ? 'remove-circle-outline' : (item?.icon ?? 'help-outline')}
      tint={item && !excluded ? categoryColour[item.category] : colour.muted}
      title={titleOf(saved)}
      quantity={calculation ? goldQuantity(calculation) : undefined}
      detail={lines.filter(Boolean).join('\n')}
      mark={warnings > 0 && <Icon name="warning-outline" size={20} tint={colour.warning} />}
      onPress={() => openSaved(saved)}
      trailing={
        <IconButton
          testID="calculation-menu"
          look="plain"
          icon="ellipsis-vertical"
          label={`Actions for ${titleOf(saved)}`}
          onPress={() => showCalculationMenu(saved)}
        />
      }
    />
  );
});
