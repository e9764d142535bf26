import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { RecordsGate } from '@/components/projects/RecordsGate';
import { Callout } from '@/components/ui/Callout';
import { EmptyView } from '@/components/ui/EmptyView';
import { Frame } from '@/components/ui/Frame';
import { Spinner } from '@/components/ui/Spinner';
import { categoryColour } from '@/constants/tokens';
import type { Calculation } from '@/lib/calculation/calculation';
import { sameCalculation } from '@/lib/calculation/compare';
import { catalogueItem } from '@/lib/calculators/catalogue';
import { boardsOrdered } from '@/lib/calculators/drywall/order';
import { overOrderText } from '@/lib/calculators/drywall/plan/wording';
import { isReadable, titleOf } from '@/lib/projects/project';
import { goToCalculator } from '@/stores/app/navigation';
import { worksheetFor, type Editing } from '@/stores/calculator/editing';
import { newWorkFor } from '@/stores/calculator/new-work';
import { savedEditsFor } from '@/stores/calculator/saved-edits';
import { useTickOwner } from '@/stores/calculator/ticks';
import { useProject, useSavedCalculation } from '@/stores/projects/library';

import { HangingPlanCard } from './HangingPlanCard';
import { JobRoomPlan } from './JobRoomPlan';
import { useTickedPlan } from './use-ticked-plan';

const NoPlan = ({ editing: { item, savedId } }: { editing: Editing }) => (
  <EmptyView
    icon="grid-outline"
    headline="No plan yet"
    hint="Measure a room or its walls, and press Calculate."
    action={{ label: 'Open the calculator', onPress: () => goToCalculator(item.type, savedId) }}
  />
);

function Planned({ editing, calculation }: { editing: Editing; calculation: Calculation }) {
  const owner = useTickOwner(editing);
  const found = useTickedPlan(calculation, owner);
  if (found === null) return <NoPlan editing={editing} />;
  if (!found) return <Spinner label="Laying out the sheets" />;
  const over = overOrderText(found.plan, found.fresh, boardsOrdered(calculation.results.materials));
  return (
    <>
      {over !== '' && <Callout testID="plan-over" tone="warning" message={over} />}
      <HangingPlanCard plan={found.plan} roomId="" room={found.room} owner={owner} />
    </>
  );
}

function RoomPlanView({ editing }: { editing: Editing }) {
  const { item, savedId } = editing;
  const drafts = savedId ? savedEditsFor(item).useEdits : newWorkFor(item).useDraft;
  const [read, setRead] = useState(drafts.isLoaded());
  useEffect(() => void drafts.load().then(() => setRead(true)), [drafts]);
  const { shown, savedId: shownId } = worksheetFor(editing).useDraft();
  const saved = useSavedCalculation(shownId ?? '');
  const project = useProject(saved?.projectId);
  if (!read) return null;
  if (shown?.type !== item.type) return <NoPlan editing={editing} />;
  const shared = project && saved?.share && isReadable(saved) && { project, saved };
  const isAsSaved = shared && sameCalculation(item.load(), shown, shared.saved.calculation);
  return (
    <>
      {worksheetFor(editing).isOutOfDate() && (
        <Callout
          testID="plan-stale"
          tone="warning"
          message="Out of date: go back and press Calculate before you cut."
        />
      )}
      {shared && savedId && !isAsSaved && (
        <Callout
          testID="plan-unsaved"
          tone="warning"
          message="This is the plan of your unsaved changes, and not the job's."
        />
      )}
      {isAsSaved ? <JobRoomPlan {...shared} /> : <Planned editing={editing} calculation={shown} />}
    </>
  );
}

/** `/plan` is the plan of the drywall calculator's new work, and `?saved=<id>` that of a saved room. */
export function PlanScreen() {
  const params = useLocalSearchParams();
  const savedId = typeof params.saved === 'string' ? params.saved : undefined;
  const saved = useSavedCalculation(savedId ?? '');
  const item = catalogueItem('drywall');
  const view = <RoomPlanView key={savedId} editing={{ item, savedId }} />;
  return (
    <Frame
      testID="plan-screen"
      title={saved ? `${titleOf(saved)} plan` : 'Hanging plan'}
      accent={categoryColour[item.category]}
    >
      {savedId ? <RecordsGate>{view}</RecordsGate> : view}
    </Frame>
  );
}
