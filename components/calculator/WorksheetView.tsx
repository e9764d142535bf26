import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { warmUpKeypad } from '@/components/keypad/warm-up';
import { Button, IconButton } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Frame } from '@/components/ui/Frame';
import { useReveal } from '@/components/ui/reveal';
import type { ViewHandle } from '@/components/ui/Touch';
import { categoryColour, gap, size } from '@/constants/tokens';
import type { Calculation } from '@/lib/calculation/calculation';
import type { CatalogueItem } from '@/lib/calculators/catalogue';
import { isKeyed } from '@/lib/forms/fields';
import { fieldAt, fillForm, nextKeyFields, labelAt, textAt } from '@/lib/forms/form';
import { textScale } from '@/lib/device/text-scale';
import { freeUsesLeft, isPro, useBilling } from '@/stores/account/billing';
import type { Worksheet } from '@/stores/calculator/worksheet';
import { runWhenIdle } from '@/stores/app/idle';
import { openKeypad } from '@/stores/app/keypad';
import { notify } from '@/stores/app/notice';
import { useSettings } from '@/stores/app/settings';

import { viewsFor } from './deep-views';
import { FormActionsContext, FormStateContext, type FormActions } from '@/components/form/form-context';
import { InputForm } from './InputForm';
import { RecentList } from './RecentList';
import { ResultPanel } from './ResultPanel';

function CalculateButton({ free, onPress }: { free?: boolean; onPress: () => void }) {
  const caption = useBilling((billing) =>
    free || isPro(billing) ? undefined : `${freeUsesLeft(billing)} free left`,
  );
  return (
    <Button testID="calculate" look="filled" large label="Calculate" caption={caption} onPress={onPress} />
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

type Props = { item: CatalogueItem; worksheet: Worksheet };

export const WorksheetView = memo(function WorksheetView({ item, worksheet }: Props) {
  const { calculator, useDraft } = worksheet;
  const { fields } = calculator;
  const accent = categoryColour[item.category];
  const { form, shown, refused, savedId } = useDraft();
  const settings = useSettings();
  const sideBySide = useWindowDimensions().width >= size.tablet * textScale();
  const [refusals, setRefusals] = useState(0);
  // A saved calculation opens on its result.
  const [arrivals, setArrivals] = useState(shown && savedId ? 1 : 0);

  const calculate = useCallback(() => {
    const outcome = worksheet.calculate();
    if (outcome !== 'paywall') (outcome === 'shown' ? setArrivals : setRefusals)((count) => count + 1);
  }, [worksheet]);

  const restore = useCallback(
    (calculation: Calculation) => {
      void worksheet.restore(calculation);
      setArrivals((count) => count + 1);
    },
    [worksheet],
  );

  useEffect(() => runWhenIdle(warmUpKeypad()), []);

  function clear() {
    const before = useDraft.getState();
    void worksheet.start({});
    notify({ message: 'Cleared', action: { label: 'Undo', run: () => void useDraft.update(before) } });
  }

  const actions = useMemo<FormActions>(
    () => ({
      fields,
      views: viewsFor(item.type),
      edit: worksheet.edit,
      applyResultChoice: worksheet.applyResultChoice,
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
    [accent, calculate, item.type, fields, worksheet],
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

  const { Wide } = actions.views;
  const wide = shown && Wide && <Wide calculation={shown} stale={stale} />;

  return (
    <Frame
      title={item.title}
      accent={accent}
      action={<IconButton testID="clear" icon="trash-outline" label="Clear the inputs" onPress={clear} />}
      footer={<CalculateButton free={calculator.free} onPress={calculate} />}
    >
      <FormActionsContext value={actions}>
        <FormStateContext value={state}>
          <View style={[styles.stack, sideBySide && styles.columns]}>
            <InputColumn fresh={!shown} style={[styles.stack, sideBySide && styles.column]}>
              <InputForm presets={calculator.presets} />
            </InputColumn>
            <View style={[styles.stack, sideBySide && styles.column]}>
              {shown ? (
                <ResultPanel calculation={shown} stale={stale} arrivals={arrivals} />
              ) : (
                sideBySide && (
                  <EmptyView
                    icon={item.icon}
                    headline="The answer shows here"
                    hint="Enter the measurements and press Calculate."
                  />
                )
              )}
              {!sideBySide && wide}
              <RecentList type={item.type} onRestore={restore} />
            </View>
          </View>
          {sideBySide && wide}
        </FormStateContext>
      </FormActionsContext>
    </Frame>
  );
});

const styles = StyleSheet.create({
  stack: { gap: gap.md },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: gap.lg },
  column: { flex: 1 },
});
