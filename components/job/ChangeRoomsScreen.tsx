import { useState } from 'react';

import { Toggle } from '@/components/ui/Toggle';
import { boardChanges, type RoomChanges } from '@/lib/calculators/drywall/change-room';
import { isOrdinaryRoom, lostChoices } from '@/lib/calculators/drywall/floor-board';
import type { Form } from '@/lib/forms/fields';
import { joinWithAnd } from '@/lib/lists';
import { choicesOn, departureText, floorEdit, roomForm } from '@/lib/projects/floor-choices';
import { byFloor } from '@/lib/projects/floors';
import { titleOf, type Project, type Readable } from '@/lib/projects/project';

import { ChangeChoices } from './ChangeChoices';
import { ProjectGate } from './ProjectGate';
import { RevisionFrame } from './RevisionFrame';
import { RoomChecklist } from './RoomChecklist';
import { drywallRooms, roomDetail, startsChecked } from './rooms-to-change';

const TITLE = 'Change rooms';

/** The floors that are checked as a whole, but for their baths, garages and hung rooms. One room makes no floor. */
const wholeFloors = (rooms: readonly Readable[], ids: ReadonlySet<string>): string[] =>
  byFloor(rooms, ({ floor }) => floor).flatMap(({ floor, items }) => {
    const ordinary = items.filter(
      (saved) => startsChecked(saved) && isOrdinaryRoom(roomForm(saved.calculation)),
    );
    const isWhole = ordinary.length > 0 && ordinary.every(({ id }) => ids.has(id));
    return isWhole && items.filter(({ id }) => ids.has(id)).length > 1 ? floor : [];
  });

function lossText(project: Project, rooms: readonly Readable[], changes: Form): string {
  const [first, ...others] = rooms.flatMap((saved) => {
    const lost = lostChoices(
      roomForm(saved.calculation),
      choicesOn(project, saved.floor, 'drywall'),
      changes,
    );
    return lost ? { title: titleOf(saved), lost } : [];
  });
  const more = others.length > 2 ? [`${others.length} more rooms`] : others.map(({ title }) => title);
  const also = more.length ? ` It replaces the board chosen for ${joinWithAnd(more)} too.` : '';
  return first ? `This replaces ${first.title}'s own ${first.lost}.${also}` : '';
}

function ChangeRooms({ project }: { project: Project }) {
  const rooms = drywallRooms(project);
  const [ids, setIds] = useState<ReadonlySet<string>>(
    () => new Set(rooms.filter(startsChecked).map(({ id }) => id)),
  );
  const [changes, setChanges] = useState<RoomChanges>({});
  const [forNewRooms, setForNewRooms] = useState(true);
  const board = boardChanges(changes);
  const floors = Object.keys(board).length ? wholeFloors(rooms, ids) : [];
  const named = joinWithAnd(floors.filter(Boolean));
  return (
    <RevisionFrame
      title={TITLE}
      project={project}
      ids={ids}
      changes={changes}
      floors={floorEdit(project, forNewRooms ? floors : [], 'drywall', board)}
      warning={lossText(
        project,
        rooms.filter(({ id }) => ids.has(id)),
        board,
      )}
    >
      <ChangeChoices changes={changes} onChange={setChanges}>
        {floors.length > 0 && (
          <Toggle
            testID="change-new-rooms"
            label={`New rooms ${named && `on ${named} `}take it too`}
            value={forNewRooms}
            onChange={setForNewRooms}
          />
        )}
      </ChangeChoices>
      <RoomChecklist
        testID="change"
        rooms={rooms}
        ids={ids}
        onChange={setIds}
        detailOf={(saved) => roomDetail(saved, departureText(project, saved))}
      />
    </RevisionFrame>
  );
}

export const ChangeRoomsScreen = () => (
  <ProjectGate title={TITLE}>{(project) => <ChangeRooms project={project} />}</ProjectGate>
);
