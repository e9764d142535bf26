import { Figure, Figures } from '@/components/projects/Figures';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { colour } from '@/constants/tokens';
import { formatAmount } from '@/lib/measure/format';
import type { Job } from '@/lib/projects/job/job';
import { sendToSupplier } from '@/stores/projects/order';

import { JobPlan } from './JobPlan';
import { OrderCard } from './OrderCard';
import { StockingCard } from './StockingCard';

export function OrderSection({ job }: { job: Job }) {
  const { sheets, pounds } = job.board;
  return (
    <>
      {sheets > 0 && (
        <Card>
          <Figures>
            <Figure testID="order-sheets" label="Sheets" value={formatAmount(sheets)} tint={colour.gold} />
            <Figure testID="job-weight" label="Weight" value={`${formatAmount(pounds)} lb`} />
          </Figures>
          {job.project.standing === 'ordinary' && <JobPlan job={job} />}
        </Card>
      )}
      <OrderCard job={job} />
      <StockingCard stocking={job.stocking} />
    </>
  );
}

export const OrderAction = ({ job }: { job: Job }) => (
  <Button
    testID="share-order"
    look="filled"
    label="Send to supplier"
    grow
    disabled={!job.order.lines.length}
    onPress={() => sendToSupplier(job)}
  />
);
