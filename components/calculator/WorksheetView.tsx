import { useCallback, useEffect, useMemo, useRef, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { FormActionsContext, FormStateContext, type FormActions } from '@/components/form/form-context';
import { warmUpKeypad } from '@/components/keypad/warm-up';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Frame } from '@/components/ui/Frame';
import { useReveal } from '@/components/ui/reveal';
import type { ViewHandle } from '@/components/ui/Touch';
import { categoryColour, gap, size } from '@/constants/tokens';
import type { Preset } from '@/lib/calculation/definition';
import type { CatalogueItem } from '@/lib/calculators/catalogue';
import { textScale } from '@/lib/device/text-scale';
import { isKeyed } from '@/lib/forms/fields';
import { fieldAt, fillForm, nextKeyFields, labelAt, textAt } from '@/lib/forms/form';
import { freeUsesLeft, isPro, useBilling } from '@/stores/account/billing';
import { attempt } from '@/stores/app/failures';
import { runWhenIdle } from '@/stores/app/idle';
import { openKeypad } from '@/stores/app/keypad';
import { useSettings } from '@/stores/app/settings';
import { worksheetFor, type Editing } from '@/stores/calculator/editing';
import type { Pressed } from '@/stores/calculator/worksheet';

import { viewsFor } from './deep-views';
import { InputForm } from './InputForm';
import { ResultPanel } from './ResultPanel';

function CalculateButton({ free, busy, onPress }: { free?: boolean; busy: boolean; onPress: () => void }) {
  const caption = useBilling((billing) =>
    free || isPro(billing) ? undefined : `${freeUsesLeft(billing)} free left`,
  );
  return (
    <Button
      testID="calculate"
      look="filled"
      large
      busy={busy}
      label={busy ? 'Laying out the sheets' : 'Calculate'}
      caption={busy ? undefined : caption}
      onPress={onPress}
    />
  );
}

/** Comes back into view when the result is cleared, as by "Save and next room". */
function InputColumn({ fresh, ...rest }: ViewProps & { fresh: boolean }) {
  const column = useRef<ViewHandle>(null);
  const reveal = useReveal();
  const wasFresh = useRef(fresh);
  useEffect(() => {
    if (fresh && !wasFresh.current) reveal(column.current, 'top');
    wasFresh.current = fresh;
  }, [fresh, reveal]);
  return <View {...rest} ref={column} collapsable={false} />;
}

type Props = {
  editing: Editing;
  title: string;
  action: ReactNode;
  above?: ReactNode;
  /** Without it, no presets are offered. */
  onPreset?: (preset: Preset) => void;
  /** Under the result. It calls `showResult` to have the result scrolled to. */
  Below?: ComponentType<{ item: CatalogueItem; showResult: () => void }>;
};

export function WorksheetView({ editing, title, action, above, onPreset, Below }: Props) {
  const { item } = editing;
  const worksheet = worksheetFor(editing);
  const { calculator } = worksheet;
  const { fields } = calculator;
  const accent = categoryColour[item.category];
  const views = viewsFor(item.type);
  const { form, shown, refused } = worksheet.useDraft();
  const settings = useSettings();
  const sideBySide = useWindowDimensions().width >= size.tablet * textScale();
  const [refusals, setRefusals] = useState(0);
  // A saved calculation opens on its result.
  const [arrivals, setArrivals] = useState(editing.savedId ? 1 : 0);

  const [underWay, setUnderWay] = useState(0);

  const follow = useCallback((pressed: Pressed | Promise<Pressed>, then?: (outcome: Pressed) => void) => {
    if (typeof pressed === 'string') return then?.(pressed);
    setUnderWay((count) => count + 1);
    void attempt(() => pressed.then(then)).then(() => setUnderWay((count) => count - 1));
  }, []);

  const calculate = useCallback(
    () =>
      follow(worksheet.calculate(), (outcome) => {
        if (outcome === 'shown') setArrivals((count) => count + 1);
        if (outcome === 'refused') setRefusals((count) => count + 1);
      }),
    [follow, worksheet],
  );

  const showResult = useCallback(() => setArrivals((count) => count + 1), []);

  useEffect(() => runWhenIdle(warmUpKeypad()), []);

  const actions = useMemo<FormActions>(
    () => ({
      fields,
      calculate,
      currentForm: worksheet.filled,
      edit: worksheet.edit,
      applyResultChoice: (changes) => follow(worksheet.applyResultChoice(changes)),
      openField(path, run = nextKeyFields(fields, worksheet.filled(), path)) {
        const filled = worksheet.filled();
        const stops = run.flatMap((id) => {
          const field = fieldAt(fields, id);
          if (!field || !isKeyed(field)) return [];
          return {
            id,
            field,
            label: labelAt(fields, id),
            text: textAt(filled, id),
            commit: (text: string) => worksheet.edit({ [id]: text }),
          };
        });
        openKeypad({ accent, stops, finish: { label: 'Calculate', run: calculate } }, run.indexOf(path));
      },
    }),
    [accent, calculate, fields, follow, worksheet],
  );
  const state = useMemo(
    () => ({
      form: fillForm(fields, form, settings),
      errors: worksheet.errorsIn(form, refused, settings),
      refusals,
    }),
    [fields, form, refusals, refused, settings, worksheet],
  );
  const stale = useMemo(
    () => worksheet.isOutOfDate({ form, shown }, settings),
    [form, settings, shown, worksheet],
  );

  return (
    <Frame
      title={title}
      accent={accent}
      action={action}
      footer={<CalculateButton free={calculator.free} busy={underWay > 0} onPress={calculate} />}
    >
      {above}
      <FormActionsContext value={actions}>
        <FormStateContext value={state}>
          <View style={[styles.stack, sideBySide && styles.columns]}>
            <InputColumn fresh={!shown} style={[styles.stack, sideBySide && styles.column]}>
              <InputForm views={views} presets={calculator.presets} onPreset={onPreset} />
            </InputColumn>
            <View style={[styles.stack, sideBySide && styles.column]}>
              {shown ? (
                <ResultPanel
                  calculation={shown}
                  stale={stale}
                  arrivals={arrivals}
                  editing={editing}
                  views={views}
                />
              ) : (
                sideBySide && (
                  <EmptyView
                    icon={item.icon}
                    headline="The answer shows here"
                    hint="Enter the measurements and press Calculate."
                  />
                )
              )}
              {Below && <Below item={item} showResult={showResult} />}
            </View>
          </View>
        </FormStateContext>
      </FormActionsContext>
    </Frame>
  );
}

const styles = StyleSheet.create({
  stack: { gap: gap.md },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: gap.lg },
  column: { flex: 1 },
});
