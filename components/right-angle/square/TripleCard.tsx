import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, ValueRow } from '@/components/ui/Card';
import { Fold } from '@/components/ui/Fold';
import { colour, gap } from '@/constants/tokens';
import { tripleRows } from '@/lib/calculators/right-angle/square/answer';
import type { Layout } from '@/lib/calculators/right-angle/square/layout';
import { marksOf } from '@/lib/calculators/right-angle/square/triples';
import { pullingSteps } from '@/lib/calculators/right-angle/square/wording';

import { TapeChoice } from '../Choices';
import { Steps } from '../Steps';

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

function SmallerTable({ triples: { smaller, fourOn }, ruler }: Pick<Layout, 'triples' | 'ruler'>) {
  return (
    <View role="table" aria-label="Smaller 3-4-5 triangles" testID="triple-table">
      <TableRow heading cells={['On AB', 'On AD', 'Apart']} />
      {smaller.map((triple) => {
        const { AB, AD, across } = marksOf(triple, fourOn);
        return <TableRow key={triple.times} cells={[AB, AD, across].map(ruler.write)} />;
      })}
    </View>
  );
}

/** How to pull the largest 3-4-5 that the sides and the user's tape allow. */
export function TripleCard({ layout, stale }: { layout: Layout; stale: boolean }) {
  const { triples, choices } = layout;
  return (
    <Card title="Pull a 3-4-5">
      {tripleRows(layout).map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
      {!triples.largest && <AppText>These sides are too short for one. Use the diagonal.</AppText>}
      <Steps steps={pullingSteps(layout)} testID="triple-step" />
      <TapeChoice value={choices.tape} stale={stale} />
      {triples.smaller.length > 0 && (
        <Fold
          inset
          startOpen={!layout.check}
          title="Smaller ones"
          summary="For when something is in the way"
          testID="smaller-triples"
        >
          <SmallerTable triples={triples} ruler={layout.ruler} />
        </Fold>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: gap.xs + 2 },
  ruled: { borderTopWidth: 1, borderTopColor: colour.edge },
  fill: { flex: 1 },
});
