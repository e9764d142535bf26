import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { colour, gap } from '@/constants/tokens';
import { textScale } from '@/lib/device/text-scale';
import { formatAmount } from '@/lib/measure/format';
import type { Job } from '@/lib/projects/job/job';
import { formatMoney } from '@/lib/projects/money';

import { JobPlan } from './JobPlan';

type FigureProps = { label: string; value: string; tint?: string; testID: string };

const Figure = ({ label, value, tint, testID }: FigureProps) => (
  <View style={[styles.figure, { flexBasis: 110 * textScale() }]}>
    <AppText variant="label">{label}</AppText>
    <AppText testID={testID} variant="figure" tint={tint}>
      {value}
    </AppText>
  </View>
);

/** The job in four figures. A project with no board has only its order list. */
export function JobHead({ job }: { job: Job }) {
  const { sheets, squareFeet, pounds } = job.board;
  const { price, unpriced } = job.bid;
  if (!sheets) return null;
  return (
    <Card testID="job-head">
      <View style={styles.figures}>
        <Figure testID="job-sheets" label="Sheets" value={formatAmount(sheets)} tint={colour.gold} />
        <Figure testID="job-area" label="Board" value={`${formatAmount(squareFeet)} sq ft`} />
        <Figure testID="job-weight" label="Weight" value={`${formatAmount(pounds)} lb`} />
        <Figure
          testID="job-price"
          label={price !== null && unpriced ? 'Price so far' : 'Price'}
          value={price === null ? 'Not set' : formatMoney(price)}
          tint={price === null ? colour.muted : undefined}
        />
      </View>
      {job.project.standing === 'ordinary' && <JobPlan job={job} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.md },
  figure: { flexGrow: 1, minWidth: '45%' },
});
