import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { LostTicks } from '@/components/calculator/LostTicks';
import { useRoomPlan } from '@/components/drywall/use-room-plan';
import { RecordsGate } from '@/components/projects/RecordsGate';
import { Callout } from '@/components/ui/Callout';
import { EmptyView } from '@/components/ui/EmptyView';
import { Frame } from '@/components/ui/Frame';
import { Spinner } from '@/components/ui/Spinner';
import { useWorkedOut } from '@/components/ui/use-worked-out';
import { categoryColour } from '@/constants/tokens';
import type { Calculation } from '@/lib/calculation/calculation';
import { catalogueItem } from '@/lib/calculators/catalogue';
import { standingMarks, tickedPieces } from '@/lib/calculators/drywall/plan/ticks';
import { surfacesIn } from '@/lib/calculators/drywall/planning';
import { titleOf } from '@/lib/projects/project';
import { sameData } from '@/lib/same-data';
import { goToCalculator } from '@/stores/app/navigation';
import { isSavedAs, worksheetFor, type Editing } from '@/stores/calculator/editing';
import { newWorkFor } from '@/stores/calculator/new-work';
import { savedEditsFor } from '@/stores/calculator/saved-edits';
import { useTicks } from '@/stores/calculator/ticks';
import { useSavedCalculation } from '@/stores/projects/library';

import { HangingPlanCard } from './HangingPlanCard';

const NoPlan = ({ editing: { item, savedId } }: { editing: Editing }) => (
  <EmptyView
    icon="grid-outline"
    headline="No plan yet"
    hint="Measure a room or its walls, and press Calculate."
    action={{ label: 'Open the calculator', onPress: () => goToCalculator(item.type, savedId) }}
  />
);

function Planned({ editing, shown }: { editing: Editing; shown: Calculation }) {
  const { ticks } = useTicks(editing);
  const followTicks = useCallback(
    () =>
      worksheetFor(editing)
        .followTicks()
        .then(() => true),
    [editing],
  );
  const loaded = useWorkedOut(followTicks);
  // The plan stays for the visit, so that a slip of the thumb on a wall's last tick does not lay that wall out anew.
  const [visited, setVisited] = useState<Calculation>();
  const found = useRoomPlan(visited ?? shown);
  const plan = found?.calculation === visited ? found?.hanging?.plan : undefined;
  const lacksTicks =
    plan && found && standingMarks(surfacesIn(found.room), ticks).length > tickedPieces(plan, ticks).size;
  if (loaded && visited !== shown && (lacksTicks || !sameData(visited?.inputs, shown.inputs)))
    setVisited(shown);
  if (found === null || found?.hanging === null) return <NoPlan editing={editing} />;
  if (!found || !plan) return <Spinner label="Laying out the sheets" />;
  return (
    <>
      <LostTicks editing={editing} calculation={shown} />
      <HangingPlanCard plan={plan} room={found.room} editing={editing} />
    </>
  );
}

function RoomPlanView({ editing }: { editing: Editing }) {
  const { item, savedId } = editing;
  const drafts = savedId ? savedEditsFor(item).useEdits : newWorkFor(item).useDraft;
  const [read, setRead] = useState(drafts.isLoaded());
  useEffect(() => void drafts.load().then(() => setRead(true)), [drafts]);
  const worksheet = worksheetFor(editing);
  const { shown } = worksheet.useDraft();
  const saved = useSavedCalculation(savedId ?? '');
  if (!read) return null;
  if (shown?.type !== item.type) return <NoPlan editing={editing} />;
  return (
    <>
      {worksheet.isOutOfDate() && (
        <Callout
          testID="plan-stale"
          tone="warning"
          message="Out of date: go back and press Calculate before you cut."
        />
      )}
      {saved && !worksheet.isOutOfDate() && !isSavedAs(worksheet, saved) && (
        <Callout
          testID="plan-unsaved"
          tone="warning"
          message="This is the plan of your unsaved changes. The job's order does not have them yet."
        />
      )}
      <Planned editing={editing} shown={shown} />
    </>
  );
}

/** `/plan` is the plan of the drywall calculator's new work, and `?saved=<id>` that of a saved room. */
export function PlanScreen() {
  const params = useLocalSearchParams();
  const savedId = typeof params.saved === 'string' ? params.saved : undefined;
  const saved = useSavedCalculation(savedId ?? '');
  const item = catalogueItem('drywall');
  const editing = useMemo(() => ({ item, savedId }), [item, savedId]);
  const view = <RoomPlanView key={savedId} editing={editing} />;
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
