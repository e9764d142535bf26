import { View } from 'react-native';

import { MoneyRow, TotalRow } from '@/components/projects/MoneyRows';
import { ButtonRow } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Fold } from '@/components/ui/Fold';
import { Toggle } from '@/components/ui/Toggle';
import { joinWithAnd } from '@/lib/lists';
import { detailOf, type BidLine } from '@/lib/projects/bid-lines';
import type { Job } from '@/lib/projects/job/job';
import { formatMoney, formatThousandths } from '@/lib/projects/money';
import { baseOf, isBySheet, MARKUP, minimumOf } from '@/lib/projects/rates';
import { askChargedAgain } from '@/stores/projects/agreement';
import {
  editDiscount,
  editExtraLine,
  editMinimum,
  editPrices,
  editRates,
  editTypedPrice,
  setBySheet,
} from '@/stores/projects/prices';

/** What few bids need. Once the price is agreed, only the rates' units still matter. */
function MoreWays({ job: { project, bid }, agreed }: Props) {
  const { rates, typedPrice, discountRate } = project;
  const bySheet = new Map(
    bid.lines.flatMap(({ rate, canGoBySheet }) =>
      rate && canGoBySheet ? [[baseOf(rate).name, baseOf(rate)]] : [],
    ),
  );
  const title = agreed ? 'Rates by the sheet' : 'Discount, minimum or your own price';
  return (
    <Fold
      inset
      testID="bid-more"
      title={title}
      summary={agreed || !bySheet.size ? undefined : 'And rates by the sheet'}
    >
      <View>
        {!agreed && (
          <>
            <MoneyRow
              testID="edit-discount"
              label="Discount, %"
              cents={null}
              unset={discountRate ? `${formatThousandths(discountRate)}%` : 'None'}
              onPress={() => editDiscount(project)}
            />
            <MoneyRow
              testID="add-discount"
              label="Discount, $"
              cents={null}
              unset="Add a line"
              onPress={() => editExtraLine(project.id, { kind: 'discount' })}
            />
            <MoneyRow
              testID="edit-minimum"
              label="Minimum charge"
              detail="Later jobs start with it."
              cents={minimumOf(rates) || null}
              unset="None"
              onPress={() => editMinimum(project)}
            />
            <MoneyRow
              testID="type-price"
              label="Your own price"
              detail="In place of the worked one, until you clear it."
              cents={typedPrice ?? null}
              unset="None"
              onPress={() => editTypedPrice(project)}
            />
          </>
        )}
        {[...bySheet.values()].map((rate) => (
          <Toggle
            key={rate.name}
            testID={`by-sheet-${rate.name}`}
            label={`${rate.label.replace(/,.*/, '')} by the sheet`}
            value={isBySheet(rates, rate)}
            onChange={(on) => void setBySheet(project, rate, on)}
          />
        ))}
      </View>
    </Fold>
  );
}

type Props = { job: Job; agreed?: boolean };

/** The price, line by line, for the contractor. A tap on a line changes it. */
export function BidWorking({ job, agreed }: Props) {
  const { project, order, bid } = job;
  const editable = project.standing === 'ordinary';
  const ifEditable = (edit: () => unknown) => () => editable && edit();
  const isFree = ({ id, rate }: BidLine) =>
    project.notCharged.some((part) => part.id === (rate ? baseOf(rate).name : id));
  const lineRow = (line: BidLine) => (
    <MoneyRow
      key={line.id}
      testID="bid-line"
      label={line.name}
      detail={detailOf(line)}
      cents={line.cents}
      unset={isFree(line) ? 'Not charged' : undefined}
      onPress={ifEditable(() =>
        line.rate ? editRates(job, line.id) : editExtraLine(project.id, { line: line.id }),
      )}
    />
  );
  return (
    <>
      {editable && (
        <ButtonRow>
          <Chip
            testID="edit-rates"
            icon="pricetag-outline"
            label="Rates"
            grow
            onPress={() => editRates(job)}
          />
          <Chip
            testID="add-labor"
            icon="add"
            label="Add labor"
            grow
            onPress={() => editExtraLine(project.id, { kind: 'labor' })}
          />
        </ButtonRow>
      )}
      <View>
        <MoneyRow
          label="Materials and tax"
          cents={order.cost?.total ?? null}
          onPress={ifEditable(() => editPrices(job))}
        />
        {bid.lines.map(lineRow)}
        <MoneyRow
          testID="bid-markup"
          label="Markup"
          detail={`${formatThousandths(bid.markupRate)}% of ${formatMoney(bid.cost)}`}
          cents={bid.markup}
          onPress={ifEditable(() => editRates(job, MARKUP))}
        />
        {bid.toMinimum > 0 && (
          <MoneyRow
            label="Up to the minimum charge"
            cents={bid.toMinimum}
            onPress={ifEditable(() => editMinimum(project))}
          />
        )}
        {bid.discount > 0 && (
          <MoneyRow
            label={`Discount, ${formatThousandths(bid.discountRate)}%`}
            cents={-bid.discount}
            onPress={ifEditable(() => editDiscount(project))}
          />
        )}
        {bid.discountLines.map(lineRow)}
        {bid.worked !== null && (
          <TotalRow
            testID={agreed ? 'job-price' : 'bid-price'}
            label={agreed ? 'If it were bid today' : bid.isTyped ? 'Worked price' : 'Price'}
            cents={bid.worked}
            unpriced={bid.unpriced}
          />
        )}
        {project.notCharged.length > 0 && (
          <MoneyRow
            testID="charge-again"
            label="Not charged unless priced"
            detail={`${joinWithAnd(project.notCharged.map(({ name }) => name))}. The scope still has you supply it all, so name in Terms what the client provides.`}
            cents={null}
            unset="Change"
            onPress={ifEditable(() => askChargedAgain(project))}
          />
        )}
        {editable && <MoreWays job={job} agreed={agreed} />}
      </View>
    </>
  );
}
