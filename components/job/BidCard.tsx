import { View } from 'react-native';

import { MoneyRow, TotalRow } from '@/components/projects/MoneyRows';
import { ButtonRow, Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Fold } from '@/components/ui/Fold';
import { addsToOrder, type BidLine } from '@/lib/projects/bid';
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

function Lines({ job }: { job: Job }) {
  const { project, order, bid } = job;
  const editable = project.standing === 'ordinary';
  const ifEditable = (edit: () => void) => () => editable && edit();
  return (
    <>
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
      <Button
        testID="client-bid"
        icon="document-text-outline"
        label="Bid for the client"
        onPress={() => goTo({ pathname: '/projects/[id]/pdf', params: { id: project.id, for: 'client' } })}
      />
    </>
  );
}

export function BidCard({ job }: { job: Job }) {
  const { bid } = job;
  return (
    <Fold
      testID="bid-fold"
      title="Bid"
      summary={addsToOrder(bid) && bid.price !== null ? formatMoney(bid.price) : 'Add labor and markup'}
      demandsOpen={bid.lines.some(({ typed }) => typed)}
    >
      <Lines job={job} />
    </Fold>
  );
}
