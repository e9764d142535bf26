import { View } from 'react-native';

import { Figure } from '@/components/projects/Figures';
import { MoneyRow, TotalRow } from '@/components/projects/MoneyRows';
import { ButtonRow, Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { colour } from '@/constants/tokens';
import type { BidLine } from '@/lib/projects/bid';
import type { Job } from '@/lib/projects/job/job';
import { formatMoney } from '@/lib/projects/money';
import { quantityText } from '@/lib/projects/order';
import { rateText } from '@/lib/projects/rates';
import { goTo } from '@/stores/app/navigation';
import { editExtraLine, editPrices, editRates } from '@/stores/projects/order';

function detailOf(line: BidLine): string {
  const where = line.id === 'high work' ? " in rooms 10' and up" : '';
  return `${quantityText(line)}${where}${line.each ? ` at ${line.each}` : ''}`;
}

function BidCard({ job }: { job: Job }) {
  const { project, order, bid } = job;
  const editable = project.standing === 'ordinary';
  const ifEditable = (edit: () => void) => () => editable && edit();
  return (
    <Card>
      <View>
        <MoneyRow
          label="Materials and tax"
          cents={order.cost?.total ?? null}
          onPress={ifEditable(() => editPrices(job))}
        />
        {bid.lines.map((line) => (
          <MoneyRow
            key={line.id}
            testID="bid-line"
            label={line.name}
            detail={detailOf(line)}
            cents={line.cents}
            onPress={ifEditable(() =>
              line.typed ? editExtraLine(project.id, { line: line.id }) : editRates(job, line.id),
            )}
          />
        ))}
        <MoneyRow
          testID="bid-markup"
          label="Markup"
          detail={`${rateText({ name: 'markup', thousandths: bid.markupRate })} of ${formatMoney(bid.cost)}`}
          cents={bid.markup}
          onPress={ifEditable(() => editRates(job, 'markup'))}
        />
        {bid.price !== null && (
          <TotalRow testID="bid-price" label="Price" cents={bid.price} unpriced={bid.unpriced} />
        )}
      </View>
      <ButtonRow>
        {editable && (
          <Chip
            testID="edit-rates"
            icon="pricetag-outline"
            label="Rates"
            grow
            onPress={() => editRates(job)}
          />
        )}
        {editable && (
          <Chip
            testID="add-labor"
            icon="add"
            label="Add labor"
            grow
            onPress={() => editExtraLine(project.id, { kind: 'labor' })}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

export function BidSection({ job }: { job: Job }) {
  const { price, unpriced } = job.bid;
  return (
    <>
      <Card>
        <Figure
          testID="job-price"
          label={price !== null && unpriced ? 'Price so far' : 'Price'}
          value={price === null ? 'Not set' : formatMoney(price)}
          tint={price === null ? colour.muted : undefined}
        />
      </Card>
      <BidCard job={job} />
    </>
  );
}

export const BidAction = ({ job: { project } }: { job: Job }) => (
  <Button
    testID="client-bid"
    look="filled"
    label="Bid for the client"
    grow
    onPress={() => goTo({ pathname: '/projects/[id]/pdf', params: { id: project.id, for: 'client' } })}
  />
);
