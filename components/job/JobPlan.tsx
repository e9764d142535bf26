import { YardLengths } from '@/components/drywall/YardLengths';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ChipChoice } from '@/components/ui/Chip';
import { Fold } from '@/components/ui/Fold';
import { Labelled } from '@/components/ui/Labelled';
import { readStock } from '@/lib/calculators/drywall/stock';
import { formatCount } from '@/lib/measure/format';
import type { Job } from '@/lib/projects/job/job';
import { drawnRooms } from '@/lib/projects/job/plan-job';
import { sizeHeading } from '@/lib/projects/job/stocking';
import { nameSome } from '@/lib/projects/order-notes';
import { requirePro } from '@/stores/account/billing';
import { attempt } from '@/stores/app/failures';
import { recordCoverage, yardStock } from '@/stores/calculator/coverage-record';
import { dropJobPlan, planWholeJob, usePlanning } from '@/stores/projects/job';
import { operations } from '@/stores/projects/library';
import { useRecords } from '@/stores/projects/records';

const sparesText = (every: number) => (every ? `1 in ${every}` : 'None');
const SPARES = [0, 40, 20, 10].map((value) => ({ value, label: sparesText(value) }));

function PlanButton({ job: { project, plan } }: { job: Job }) {
  const done = usePlanning((all) => all[project.id]);
  return (
    <Button
      testID="plan-job"
      icon="git-merge-outline"
      label={plan ? 'Plan again' : 'Plan the whole job'}
      caption={done === undefined ? undefined : `${Math.round(done * 100)}%`}
      busy={done !== undefined}
      onPress={() => planWholeJob(project)}
    />
  );
}

/** Plans the job's rooms together, and says which of them that plan no longer holds. */
export function JobPlan({ job }: { job: Job }) {
  const { project, plan, order } = job;
  const stock = useRecords(yardStock);
  if (!plan && drawnRooms(project).length < 2) return null;
  const outside = plan?.outside ?? [];
  const isCurrent = plan !== null && !outside.length;
  const lengths = readStock(stock).sizes.map((size) => sizeHeading({ type: 'regular', size }));
  return (
    <>
      {order.planned.size > 0 && plan && (
        <AppText testID="job-plan">
          {`${formatCount(order.planned.size, 'room')} planned together, with ${formatCount(plan.buttJoints, 'butt joint')}.`}
        </AppText>
      )}
      {outside.length > 0 && (
        <Callout
          testID="outside-plan"
          tone="note"
          message={`${nameSome(outside)} ${outside.length > 1 ? 'are ordered on their' : 'is ordered on its'} own until you plan again.`}
        />
      )}
      {!isCurrent && <PlanButton job={job} />}
      <Fold
        inset
        testID="plan-options"
        title="Lengths and spares"
        summary={`${lengths.join(', ') || 'No lengths'} · Spares: ${sparesText(project.spareEvery).toLowerCase()}`}
      >
        <YardLengths stock={stock} onChange={(next) => attempt(() => recordCoverage({ stock: next }))} />
        <Labelled label="Spare sheets">
          <ChipChoice
            testID="spares"
            label="Spare sheets"
            options={SPARES}
            value={project.spareEvery}
            onChange={(every) => requirePro() && attempt(() => operations.setSpares(project.id, every))}
          />
        </Labelled>
        {isCurrent && <PlanButton job={job} />}
        {plan && (
          <Button
            testID="drop-plan"
            look="plain"
            label="Order room by room"
            onPress={() => dropJobPlan(project)}
          />
        )}
      </Fold>
    </>
  );
}
