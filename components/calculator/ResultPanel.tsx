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
import { type Calculation } from '@/lib/calculation/calculation';
import { copyText } from '@/lib/calculators/describe';
import { notify } from '@/stores/app/notice';

import { GoldQuantity } from './GoldQuantity';
import { Summary } from './Summary';
import type { DeepViews, ResultViewProps } from './views';

async function copy(calculation: Calculation): Promise<void> {
  const copied = await setStringAsync(copyText(calculation)).catch(() => false);
  notify(
    copied ? { message: 'Copied' } : { tone: 'problem', message: 'The clipboard could not be written to.' },
  );
}

const Breakdown = memo(function Breakdown({
  results,
  drawnAbove,
}: Pick<Calculation, 'results'> & { drawnAbove?: boolean }) {
  return (
    <>
      {!drawnAbove &&
        results.sections.map(({ title, rows }) => (
          <View key={title} style={styles.section}>
            <Heading>{title}</Heading>
            {rows.map((row, at) => (
              <ValueRow key={at} {...row} />
            ))}
          </View>
        ))}
      {results.notes.map((note) => (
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
  const { UnderGold = Summary, Details, drawsSections } = views;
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
        <UnderGold calculation={calculation} stale={stale} editing={editing} />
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
            onPress={() => copy(calculation)}
          />
        </ButtonRow>
        {settled && <Breakdown results={settled.results} drawnAbove={drawsSections} />}
      </Card>
      {details}
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { gap: gap.md },
  section: { gap: gap.sm, paddingTop: gap.md, borderTopWidth: 1, borderTopColor: colour.edge },
});
