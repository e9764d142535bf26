import { setStringAsync } from 'expo-clipboard';
import { memo, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SaveToProjectButton } from '@/components/saving/SaveToProjectButton';
import { useAccent } from '@/components/ui/accent';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card, Heading, ValueRow } from '@/components/ui/Card';
import { useReveal } from '@/components/ui/reveal';
import type { ViewHandle } from '@/components/ui/Touch';
import { colour, gap, tintedEdge } from '@/constants/tokens';
import type { Calculation } from '@/lib/calculation/calculation';
import type { Calculator } from '@/lib/calculation/definition';
import { copyText } from '@/lib/calculators/describe';
import { notify } from '@/stores/app/notice';

import { GoldQuantity } from './GoldQuantity';
import { LostTicks } from './LostTicks';
import { Summary } from './Summary';
import { TodaysSettings } from './TodaysSettings';
import type { DeepViews, ResultViewProps } from './views';

async function copy(calculator: Calculator, shown: Calculation): Promise<void> {
  const calculation = await calculator.withPlan(shown);
  const shortage = calculator.planning?.shortage(calculation.results.materials);
  const text = copyText({
    ...calculation,
    results: calculator.resultsOf(calculation),
    warnings: [...(shortage ? [shortage] : []), ...calculation.warnings],
  });
  const copied = await setStringAsync(text).catch(() => false);
  notify(
    copied ? { message: 'Copied' } : { tone: 'problem', message: 'The clipboard could not be written to.' },
  );
}

const Breakdown = memo(function Breakdown({
  calculation,
  calculator,
  views: { drawsSections, sectionUnderGold },
}: {
  calculation: Calculation;
  calculator: Calculator;
  views: DeepViews;
}) {
  const { sections, notes } = calculator.resultsOf(calculation);
  return (
    <>
      {sections
        .filter(({ title }) => !drawsSections && title !== sectionUnderGold)
        .map(({ title, rows }) => (
          <View key={title} style={styles.section}>
            <Heading>{title}</Heading>
            {rows.map((row, at) => (
              <ValueRow key={at} {...row} />
            ))}
          </View>
        ))}
      {notes.map((note) => (
        <Callout key={note} tone="note" message={note} />
      ))}
    </>
  );
});

/** `arrivals` counts the times that the panel should be scrolled to. */
export const ResultPanel = memo(function ResultPanel({
  calculation,
  stale,
  arrivals,
  editing,
  views,
}: ResultViewProps & { arrivals: number; views: DeepViews }) {
  const { UnderGold = Summary, Details } = views;
  const calculator = editing.item.load();
  const accent = useAccent();
  const reveal = useReveal();
  const panel = useRef<ViewHandle>(null);
  // The gold quantity is drawn first. What lies below it follows, and gives the page the length to scroll.
  const settled = useDeferredValue<Calculation | null>(calculation, null);
  const settledArrivals = useDeferredValue(arrivals, 0);
  useEffect(() => {
    if (arrivals) reveal(panel.current, 'top');
  }, [arrivals, settledArrivals, reveal]);
  const details = useMemo(
    () => settled && Details && <Details calculation={settled} stale={stale} editing={editing} />,
    [Details, editing, settled, stale],
  );
  const { warnings } = calculation;

  return (
    <View ref={panel} collapsable={false} testID="result-panel" style={styles.panel}>
      <Card style={!stale && { borderColor: tintedEdge(accent) }}>
        {stale && (
          <Callout
            testID="result-stale"
            tone="warning"
            message="Out of date: the inputs have changed. Press Calculate."
          />
        )}
        <GoldQuantity calculation={calculation} stale={stale} />
        {calculator.ticking && settled && <LostTicks editing={editing} calculation={calculation} />}
        <UnderGold calculation={calculation} stale={stale} editing={editing} />
        {editing.savedId && <TodaysSettings editing={editing} />}
        {warnings.map((warning) => (
          <Callout key={warning} testID="result-warning" tone="warning" message={warning} />
        ))}
        <ButtonRow>
          <SaveToProjectButton editing={editing} disabled={stale} />
          <Button
            testID="copy"
            icon="copy-outline"
            label="Copy"
            grow
            disabled={stale}
            onPress={() => copy(calculator, calculation)}
          />
        </ButtonRow>
        {settled && <Breakdown calculation={settled} calculator={calculator} views={views} />}
      </Card>
      {details}
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { gap: gap.md },
  section: { gap: gap.sm, paddingTop: gap.md, borderTopWidth: 1, borderTopColor: colour.edge },
});
