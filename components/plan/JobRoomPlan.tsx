import { useCallback } from 'react';

import { Callout } from '@/components/ui/Callout';
import { Spinner } from '@/components/ui/Spinner';
import { useWorkedOut } from '@/components/ui/use-worked-out';
import { boardsOrdered } from '@/lib/calculators/drywall/order';
import { overOrderText } from '@/lib/calculators/drywall/plan/wording';
import { roomOf } from '@/lib/projects/job/room-facts';
import { titleOf, type Project, type Readable } from '@/lib/projects/project';
import { plansOfRooms } from '@/stores/projects/job';

import { HangingPlanCard } from './HangingPlanCard';

/** The plan of a saved room that is, or once was, in its job's plan. */
export function JobRoomPlan({ project, saved }: { project: Project; saved: Readable }) {
  const work = useCallback(
    (wanted: () => boolean) => plansOfRooms(project, [saved], wanted),
    [project, saved],
  );
  const found = useWorkedOut(work)?.get(saved.id);
  if (!found) return <Spinner label="Laying out the sheets" />;
  const { plan, roomId, own } = found;
  const over = own && overOrderText(plan, own, boardsOrdered(saved.calculation.results.materials));
  const roomName = (id: string) =>
    project.calculations.flatMap((room) => (room.id === id ? titleOf(room) : [])).join();
  return (
    <>
      {!own && (
        <Callout
          testID="plan-of-job"
          tone="note"
          message="From the job's plan: offcuts pass between rooms."
        />
      )}
      {over ? <Callout testID="plan-over" tone="warning" message={over} /> : null}
      <HangingPlanCard
        plan={plan}
        roomId={roomId}
        room={roomOf(saved.calculation)}
        owner={saved.id}
        roomName={roomName}
      />
    </>
  );
}
