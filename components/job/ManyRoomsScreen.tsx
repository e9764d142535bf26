import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Frame } from '@/components/ui/Frame';
import { useSubmit } from '@/components/ui/use-submit';
import type { Calculation } from '@/lib/calculation/calculation';
import { sourceIn } from '@/lib/calculation/source';
import { findCalculator } from '@/lib/calculators/catalogue';
import { formatCount } from '@/lib/measure/format';
import { isReadable, type Project, type Readable } from '@/lib/projects/project';
import { followsSource, isCounted, tradesFrom } from '@/lib/projects/trades';
import { requirePro } from '@/stores/account/billing';
import { worksheetFor, type Editing } from '@/stores/calculator/editing';
import { openProject } from '@/stores/projects/destination';
import { addToRooms, tradeOf } from '@/stores/projects/trades';

import { ProjectGate } from './ProjectGate';
import { RoomChecklist } from './RoomChecklist';

const TITLE = 'Add to many rooms';

function ManyRooms({ project, editing, like }: { project: Project; editing: Editing; like: Calculation }) {
  const { item } = editing;
  const rooms = project.calculations
    .filter(isReadable)
    .filter((saved) => !followsSource(project, saved) && tradesFrom(saved).includes(item));
  const has = (room: Readable) => tradeOf(project, room, item.type);
  const [ids, setIds] = useState<ReadonlySet<string>>(
    () =>
      new Set(
        rooms.flatMap((room) =>
          room.id === sourceIn(like.inputs)?.id || (isCounted(room) && !has(room)) ? room.id : [],
        ),
      ),
  );
  const { submit, busy, failure } = useSubmit();
  const checked = rooms.filter(({ id }) => ids.has(id));
  const trade = item.title.toLowerCase();

  async function add() {
    const saved = await addToRooms(project, checked, like);
    if (saved) worksheetFor(editing).markSaved(saved.id, project.id);
    openProject(project.id);
  }

  const footer = (
    <>
      {failure ? <Callout testID="many-failed" tone="error" message={failure} /> : null}
      <Button
        testID="apply-many"
        look="filled"
        large
        label={checked.length ? `Add to ${formatCount(checked.length, 'room')}` : 'Check a room'}
        disabled={!checked.length}
        busy={busy}
        onPress={() => requirePro() && submit(add)}
      />
    </>
  );
  return (
    <Frame title={TITLE} footer={footer}>
      <AppText>{`Each checked room gets this ${trade}, worked from its own size.`}</AppText>
      <RoomChecklist
        testID="many"
        rooms={rooms}
        ids={ids}
        onChange={setIds}
        detailOf={(room) => (has(room) ? `Has ${trade}, which this would replace` : '')}
      />
    </Frame>
  );
}

/** Gives the result on a trade's screen to other rooms of the project. Opened by a link, it falls back to the project. */
export function ManyRoomsScreen() {
  const { id, type, saved: savedId } = useLocalSearchParams<{ id: string; type?: string; saved?: string }>();
  const item = findCalculator(type ?? '');
  const [like] = useState(() => item && worksheetFor({ item, savedId }).draft().shown);
  if (!item || !like || !sourceIn(like.inputs)) return <Redirect href={`/projects/${id}`} />;
  return (
    <ProjectGate title={TITLE}>
      {(project) => <ManyRooms project={project} editing={{ item, savedId }} like={like} />}
    </ProjectGate>
  );
}
