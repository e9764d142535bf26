import { Figure, Figures } from '@/components/projects/Figures';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Fold } from '@/components/ui/Fold';
import { useSubmit } from '@/components/ui/use-submit';
import { colour } from '@/constants/tokens';
import { agreementOf, type Agreement } from '@/lib/projects/agreement/agreement';
import { clientPrice } from '@/lib/projects/bid';
import type { Job } from '@/lib/projects/job/job';
import { formatMoney } from '@/lib/projects/money';
import { requirePro } from '@/stores/account/billing';
import { acceptBid, openClientPaper } from '@/stores/projects/agreement';

import { AgreedList } from './AgreedList';
import { BidWorking } from './BidWorking';
import { GapsNote } from './GapsNote';
import { PaperCard } from './PaperCard';
import { PendingChanges } from './PendingChanges';

function NotYetAgreed({ job }: { job: Job }) {
  const { project, bid } = job;
  const { price, isTyped, unread } = bid;
  const { submit, busy, failure } = useSubmit();
  const gaps = isTyped || price === null ? [] : bid.gaps;
  return (
    <>
      <Card>
        <Figure
          testID="job-price"
          label={gaps.length ? 'Price so far' : isTyped ? 'Your own price' : 'Price'}
          value={price === null ? 'Not set' : formatMoney(price)}
          tint={price === null ? colour.muted : undefined}
        />
        <GapsNote project={project} gaps={gaps} outcome="It can't go to a client yet." />
        {!!unread && <Callout tone="warning" message={unread} />}
        {project.standing === 'ordinary' && clientPrice(bid) !== null && (
          <Button
            testID="accept-bid"
            icon="checkmark-circle-outline"
            label="Bid accepted"
            caption="keeps this price"
            busy={busy}
            onPress={() => requirePro() && submit(() => acceptBid(job))}
          />
        )}
        {failure && <Callout tone="error" message={failure} />}
      </Card>
      <Card>
        <BidWorking job={job} />
      </Card>
      {project.standing === 'ordinary' && <PaperCard project={project} shownGaps={gaps} />}
      <AgreedList project={project} />
    </>
  );
}

function Agreed({ job, agreement }: { job: Job; agreement: Agreement }) {
  const { project, bid } = job;
  return (
    <>
      <Card>
        <Figures>
          <Figure testID="agreed-price" label="Total agreed" value={formatMoney(agreement.total)} />
          <Figure
            testID="job-cost"
            label={bid.gaps.length ? 'Your cost so far' : 'Your cost now'}
            value={formatMoney(bid.cost)}
          />
        </Figures>
        <AppText variant="small">
          Your cost is materials, tax and labor as they stand today. No client sees it.
        </AppText>
      </Card>
      <PendingChanges project={project} agreement={agreement} />
      <AgreedList project={project} />
      <Fold
        testID="bid-fold"
        title="Today's costs and rates"
        summary="They don't move the agreed price"
        startOpen
      >
        <BidWorking job={job} agreed />
      </Fold>
    </>
  );
}

export function BidSection({ job }: { job: Job }) {
  const agreement = agreementOf(job.project);
  return agreement ? <Agreed job={job} agreement={agreement} /> : <NotYetAgreed job={job} />;
}

export const BidAction = ({ job: { project } }: { job: Job }) => (
  <Button
    testID="client-bid"
    look="filled"
    label={agreementOf(project) ? 'The agreed bid' : 'Bid for the client'}
    grow
    onPress={() => openClientPaper(project.id)}
  />
);
