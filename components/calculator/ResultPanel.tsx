import { setStringAsync } from 'expo-clipboard';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SaveToProjectButton } from '@/components/projects/SaveToProjectButton';
import { useAccent } from '@/components/ui/accent';
import { AppText, textStyles } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout, useAnnouncement } from '@/components/ui/Callout';
import { Card, Heading, ValueRow } from '@/components/ui/Card';
import { useReveal } from '@/components/ui/reveal';
import type { ViewHandle } from '@/components/ui/Touch';
import { colour, gap, outline, typeSize } from '@/constants/tokens';
import { goldQuantity, type Calculation } from '@/lib/calculators/calculation';
import { copyText } from '@/lib/calculators/describe';
import { speak } from '@/lib/measure/speak';
import { notify } from '@/stores/notice';

import type { ResultViewProps } from './deep-views';
import { useFormActions } from './form-context';
import { Summary } from './Summary';

async function copy(calculation: Calculation): Promise<void> {
  const copied = await setStringAsync(copyText(calculation)).catch(() => false);
  notify(
    copied ? { message: 'Copied' } : { tone: 'problem', message: 'The clipboard could not be written to.' },
  );
}

function GoldQuantity({ calculation, stale }: ResultViewProps) {
  const { results, primaryUnit } = calculation;
  const tint = stale ? colour.muted : colour.gold;
  useAnnouncement(stale ? null : `${results.goldLabel}: ${goldQuantity(calculation)}`);
  return (
    <View role="status">
      <Heading>{results.goldLabel}</Heading>
      <AppText
        testID="result-primary"
        variant="gold"
        aria-label={speak(goldQuantity(calculation))}
        tint={tint}
        maxFontSizeMultiplier={1}
        style={results.goldText.length > 9 ? styles.longGold : styles.gold}
      >
        {results.goldText}
        {primaryUnit ? (
          <AppText variant="figure" tint={tint} style={styles.unit}>
            {` ${primaryUnit}`}
          </AppText>
        ) : null}
      </AppText>
    </View>
  );
}

/** `arrivals` counts the times that the panel should be scrolled to. */
export const ResultPanel = memo(function ResultPanel({
  calculation,
  stale,
  arrivals,
}: ResultViewProps & { arrivals: number }) {
  const { UnderGold = Summary, Details, listsSection } = useFormActions().views;
  const accent = useAccent();
  const reveal = useReveal();
  const panel = useRef<ViewHandle>(null);
  useEffect(() => {
    if (arrivals) reveal(panel.current, 'top');
  }, [arrivals, reveal]);
  const { type, results, warnings } = calculation;

  return (
    <View ref={panel} collapsable={false} testID="result-panel" style={styles.panel}>
      <Card style={!stale && { borderColor: outline(accent) }}>
        {stale && (
          <Callout
            testID="result-stale"
            tone="warning"
            message="Out of date: the inputs have changed. Press Calculate."
          />
        )}
        <GoldQuantity calculation={calculation} stale={stale} />
        <UnderGold calculation={calculation} stale={stale} />
        {warnings.map((warning) => (
          <Callout key={warning} testID="result-warning" tone="warning" message={warning} />
        ))}
        <ButtonRow>
          <SaveToProjectButton type={type} disabled={stale} />
          <Button
            testID="copy"
            icon="copy-outline"
            label="Copy"
            grow
            disabled={stale}
            onPress={() => copy(calculation)}
          />
        </ButtonRow>
        {results.sections
          .filter(({ title }) => listsSection?.(title) ?? true)
          .map(({ title, rows }) => (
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
      </Card>
      {Details && <Details calculation={calculation} stale={stale} />}
    </View>
  );
});

// The gold quantity is as large as a phone's width allows, so it does not follow the text size.
const goldSize = (points: number) => ({ fontSize: points, lineHeight: Math.round(points * 1.15) });

const styles = StyleSheet.create({
  panel: { gap: gap.md },
  gold: goldSize(typeSize.gold),
  longGold: goldSize(typeSize.longGold),
  unit: {
    letterSpacing: 0,
    lineHeight: undefined,
    fontSize: Math.min(textStyles.figure.fontSize, typeSize.longGold),
  },
  section: { gap: gap.sm, paddingTop: gap.md, borderTopWidth: 1, borderTopColor: colour.edge },
});
