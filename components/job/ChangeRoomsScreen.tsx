import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Frame } from '@/components/ui/Frame';
import { ShowMore } from '@/components/ui/ShowMore';
import { useSubmit } from '@/components/ui/use-submit';
import { useWorkedOut } from '@/components/ui/use-worked-out';
import { summaryOf } from '@/lib/calculators/describe';
import { BOARD_TYPES } from '@/lib/calculators/drywall/boards';
import type { RoomChanges } from '@/lib/calculators/drywall/change-room';
import { roomOf } from '@/lib/calculators/drywall/room-plan';
import { causeOf } from '@/lib/failure';
import { formatCount } from '@/lib/measure/format';
import { byFloor } from '@/lib/projects/floors';
import { isReadable, titleOf, type Project, type Readable } from '@/lib/projects/project';
import { requirePro } from '@/stores/account/billing';
import { reportUnexplained } from '@/stores/app/failures';
import { applyRevision, workOutRevision } from '@/stores/projects/job';

import { ChangeChoices } from './ChangeChoices';
import { ChangeSummary, shortDifference } from './ChangeSummary';
import { ProjectGate } from './ProjectGate';
import { TickRow } from './TickRow';

const TITLE = 'Change rooms';

/** With its board, so that a bath or a garage is not given the house's by oversight. */
function detailOf({ floor, calculation }: Readable): string {
  const room = roomOf(calculation);
  const board = room && room.mode !== 'tally' && room.board !== 'regular' && BOARD_TYPES[room.board].label;
  return [floor, summaryOf(calculation), board].filter(Boolean).join(' · ');
}

function ChangeRooms({ project }: { project: Project }) {
  const rooms = byFloor(
    project.calculations.filter(isReadable).filter(({ calculation }) => roomOf(calculation)),
    ({ floor }) => floor,
  ).flatMap(({ items }) => items);
  const [ids, setIds] = useState(() => new Set(rooms.flatMap(({ id, excluded }) => (excluded ? [] : id))));
  const [changes, setChanges] = useState<RoomChanges>({});
  const { submit, busy, failure } = useSubmit({ closes: true });

  const work = useCallback(
    (wanted: () => boolean) =>
      workOutRevision(project.id, ids, changes, wanted).catch((cause: unknown) => {
        reportUnexplained(cause);
        return causeOf(cause);
      }),
    [project, ids, changes],
  );
  const isAsked = ids.size > 0 && Object.values(changes).some(Boolean);
  const found = useWorkedOut(isAsked && !busy ? work : null);
  const [revision, problem] = typeof found === 'string' ? [undefined, found] : [found, failure];
  const [refused] = revision?.refused ?? [];
  const ready = revision?.edits.length && !refused ? revision : null;

  const toggle = (id: string) =>
    setIds(
      (before) => new Set(before.has(id) ? [...before].filter((other) => other !== id) : [...before, id]),
    );
  const working = isAsked && !found && !busy;
  const hasAll = rooms.every(({ id }) => ids.has(id));
  const [warned] = ready?.warned ?? [];
  const waiting = !isAsked
    ? 'Choose a change'
    : !found
      ? 'Working it out'
      : revision && !refused
        ? 'Nothing to change'
        : "Can't be changed";
  const footer = (
    <>
      {problem && <Callout testID="change-failed" tone="error" message={problem} />}
      {warned && (
        <Callout
          testID="change-warning"
          tone="warning"
          message={`${titleOf(warned.saved)}: ${warned.message}`}
        />
      )}
      {refused && (
        <Callout
          testID="change-refused"
          tone="error"
          message={`${titleOf(refused.saved)}: ${refused.message}. Uncheck it to go on.`}
        />
      )}
      <Button
        testID="apply-change"
        look="filled"
        large
        label={ready ? `Change ${formatCount(ready.edits.length, 'room')}` : waiting}
        caption={ready ? shortDifference(ready) : undefined}
        disabled={!ready}
        busy={busy || working}
        onPress={() => ready && requirePro() && submit(() => applyRevision(ready))}
      />
    </>
  );
  return (
    <Frame title={TITLE} footer={footer}>
      <ChangeChoices changes={changes} onChange={setChanges} />
      <Card>
        <View>
          <TickRow
            testID="change-all"
            title="All rooms"
            detail={`${ids.size} of ${rooms.length} checked`}
            ticked={hasAll}
            onPress={() => setIds(new Set(hasAll ? [] : rooms.map(({ id }) => id)))}
          />
          <ShowMore items={rooms} step={20} noun="rooms">
            {(saved) => (
              <TickRow
                key={saved.id}
                testID="change-row"
                title={titleOf(saved)}
                detail={detailOf(saved)}
                ticked={ids.has(saved.id)}
                onPress={() => toggle(saved.id)}
              />
            )}
          </ShowMore>
        </View>
      </Card>
      {ready && <ChangeSummary revision={ready} />}
    </Frame>
  );
}

export const ChangeRoomsScreen = () => (
  <ProjectGate title={TITLE}>{(project) => <ChangeRooms project={project} />}</ProjectGate>
);
