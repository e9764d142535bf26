import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldGrid } from '@/components/form/FieldGrid';
import { FieldInput } from '@/components/form/FieldInput';
import { useFormState } from '@/components/form/form-context';
import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { gap } from '@/constants/tokens';
import { FIELDS } from '@/lib/calculators/right-angle/fields';
import { previewPlot } from '@/lib/calculators/right-angle/outline/drawing/preview';
import { lengthText } from '@/lib/calculators/right-angle/outline/item-text';
import type { Plot } from '@/lib/calculators/right-angle/outline/plot';
import { rodText } from '@/lib/calculators/right-angle/outline/rods';
import type { Form } from '@/lib/forms/fields';
import { itemsAt } from '@/lib/forms/form';
import { formatCount } from '@/lib/measure/format';
import { useSettings } from '@/stores/app/settings';

import { useRods } from './use-rods';

const GROUPS = [
  { label: 'Rods at corners', kinds: ['corner', 'center'] },
  { label: 'At lot pins', kinds: ['pin'] },
  { label: 'At offsets', kinds: ['offset'] },
  { label: 'At piers', kinds: ['pier'] },
];

const readingsIn = (form: Form, { corners, stakes }: Plot): string[] =>
  stakes.flatMap((stake) => {
    const text = lengthText(form, rodText(form, corners, stake));
    return text ? `${stake.name}\u00A0${text}` : [];
  });

/** An outline's readings are no fields of the fold, and they change every pull. */
export function slopeNote(form: Form): string {
  const hasAny = itemsAt(form, 'rods').length > 0 || itemsAt(form, 'sides').some(({ rod }) => rod);
  const plot = hasAny && FIELDS.rods.when(form, form) && previewPlot(form, useSettings.getState());
  const count = plot ? readingsIn(form, plot).length : 0;
  return count ? formatCount(count, 'rod reading') : '';
}

function RodButtons() {
  const { form } = useFormState();
  const askFor = useRods();
  const plot = useMemo(() => previewPlot(form, useSettings.getState()), [form]);
  if (!plot) return <AppText>Finish the outline first, and then add a rod reading at any stake.</AppText>;
  const { corners, stakes } = plot;
  return (
    <>
      <AppText testID="rod-readings">
        {readingsIn(form, plot).join(' · ') ||
          'Shoot each stake from one setup of the level. The larger reading is the lower stake.'}
      </AppText>
      <ButtonRow>
        {GROUPS.map(({ label, kinds }) => {
          const own = stakes.filter(({ kind }) => kinds.includes(kind));
          return (
            own.length > 0 && (
              <Button
                key={label}
                testID={`rods-${kinds[0]}`}
                label={label}
                grow
                onPress={() => askFor(corners, own)}
              />
            )
          );
        })}
      </ButtonRow>
    </>
  );
}

/** The level line's height, after the way to an outline's rod readings. Other modes have a field for each rod. */
export function SlopeFields() {
  const { form } = useFormState();
  return (
    <View style={styles.stack}>
      {FIELDS.rods.when(form, form) && <RodButtons />}
      <FieldGrid>
        <FieldInput path="levelLine" />
      </FieldGrid>
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: gap.md } });
