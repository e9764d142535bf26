import { Figure, Figures } from '@/components/projects/Figures';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { colour } from '@/constants/tokens';
import { formatAmount } from '@/lib/measure/format';
import type { Job } from '@/lib/projects/job/job';
import { formatMoney } from '@/lib/projects/money';
import { stands } from '@/lib/projects/numbered';
import { goesAtOnce, openSuppliers, sendToSupplier } from '@/stores/projects/sending';

import { BoardTables } from './BoardTables';
import { JobPlan } from './JobPlan';
import { OrderCard } from './OrderCard';
import { SentOrders } from './SentOrders';
import { StillToOrder } from './StillToOrder';

function WholeJob({ job }: { job: Job }) {
  const { project, board, order } = job;
  const { cost, lines } = order;
  if (!lines.length) return null;
  return (
    <Card title={project.orders.length ? 'The whole job' : undefined}>
      <Figures>
        {board.sheets > 0 ? (
          <>
            <Figure
              testID="order-sheets"
              label="Sheets"
              value={formatAmount(board.sheets)}
              tint={colour.gold}
            />
            <Figure testID="job-weight" label="Weight" value={`${formatAmount(board.pounds)} lb`} />
          </>
        ) : (
          <Figure label="Lines to buy" value={formatAmount(lines.length)} />
        )}
        {cost && (
          <Figure
            testID="order-cost"
            label={cost.unpriced ? 'Cost so far' : 'Cost'}
            value={formatMoney(cost.total)}
          />
        )}
      </Figures>
      {board.sheets > 0 && project.standing === 'ordinary' && <JobPlan job={job} />}
      {goesAtOnce(job) && (
        <Button
          testID="order-details"
          label="Add a delivery date, or mark as ordered"
          onPress={() => openSuppliers(job)}
        />
      )}
    </Card>
  );
}

export function OrderSection({ job }: { job: Job }) {
  return (
    <>
      {job.project.orders.some(stands) && <StillToOrder job={job} />}
      <SentOrders project={job.project} />
      <WholeJob job={job} />
      <BoardTables stocking={job.stocking} />
      <OrderCard job={job} />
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
