import { StyleSheet, View } from 'react-native';

import { useFormActions } from '@/components/form/form-context';
import { useAccent } from '@/components/ui/accent';
import { AppText } from '@/components/ui/AppText';
import { Card, ValueRow } from '@/components/ui/Card';
import { ChipChoice } from '@/components/ui/Chip';
import { Fold } from '@/components/ui/Fold';
import { Labelled } from '@/components/ui/Labelled';
import { colour, gap } from '@/constants/tokens';
import { tripleRows } from '@/lib/calculators/right-angle/answer';
import { FIELDS } from '@/lib/calculators/right-angle/fields';
import type { Layout } from '@/lib/calculators/right-angle/layout';
import { marksOf, type Triples } from '@/lib/calculators/right-angle/triples';
import { amount, pullingSteps } from '@/lib/calculators/right-angle/wording';

function TableRow({ cells, heading }: { cells: string[]; heading?: boolean }) {
  return (
    <View role="row" style={[styles.row, !heading && styles.ruled]}>
      {cells.map((cell) => (
        <View key={cell} role={heading ? 'columnheader' : 'cell'} style={styles.fill}>
          <AppText variant={heading ? 'small' : 'strong'} centred>
            {cell}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function SmallerTable({ smaller, fourOn }: Triples) {
  return (
    <View role="table" aria-label="Smaller 3-4-5 triangles" testID="triple-table">
      <TableRow heading cells={['On AB', 'On AD', 'Apart']} />
      {smaller.map((triple) => {
        const { AB, AD, across } = marksOf(triple, fourOn);
        return <TableRow key={triple.times} cells={[AB, AD, across].map(amount)} />;
      })}
    </View>
  );
}

/** How to pull the largest 3-4-5 that the sides and the user's tape allow. */
export function TripleCard({ layout, stale }: { layout: Layout; stale: boolean }) {
  const { applyResultChoice } = useFormActions();
  const accent = useAccent();
  const { triples, choices } = layout;
  return (
    <Card title="Pull a 3-4-5">
      {tripleRows(layout).map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
      {!triples.largest && <AppText>These sides are too short for one. Use the diagonal.</AppText>}
      {pullingSteps(layout).map((step, at) => (
        <View key={step} testID="triple-step" style={styles.step}>
          <AppText variant="strong" tint={accent}>{`${at + 1}.`}</AppText>
          <AppText tint={colour.text} style={styles.fill}>
            {step}
          </AppText>
        </View>
      ))}
      <Labelled label="Your tape">
        <ChipChoice
          testID="field-tape"
          label="Your tape"
          options={FIELDS.tape.options}
          value={choices.tape}
          disabled={stale}
          onChange={(value) => applyResultChoice({ tape: value })}
        />
      </Labelled>
      {triples.smaller.length > 0 && (
        <Fold
          inset
          startOpen={!layout.check}
          title="Smaller ones"
          summary="For when something is in the way"
          testID="smaller-triples"
        >
          <SmallerTable {...triples} />
        </Fold>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'baseline', gap: gap.sm },
  row: { flexDirection: 'row', paddingVertical: gap.xs + 2 },
  ruled: { borderTopWidth: 1, borderTopColor: colour.edge },
  fill: { flex: 1 },
});
