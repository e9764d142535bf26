import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ValueRow } from '@/components/ui/Card';
import { formatMoney } from '@/lib/projects/money';
import type { ChangeOrderContent } from '@/lib/records/agreement-content';

/** How a change order's price was worked. */
export const WorkingRows = ({ rows }: { rows: ChangeOrderContent['working'] }) =>
  rows.map(({ label, detail, cents }, at) => (
    <View key={at} testID="change-line">
      <ValueRow label={label} value={cents === null ? 'No price' : formatMoney(cents)} />
      {!!detail && <AppText variant="small">{detail}</AppText>}
    </View>
  ));
