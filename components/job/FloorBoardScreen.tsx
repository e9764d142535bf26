import { useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { FieldGrid } from '@/components/form/FieldGrid';
import { PickerRow } from '@/components/form/PickerRow';
import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/Button';
import { Card, Heading } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import type { Calculation } from '@/lib/calculation/calculation';
import { boardChanges, type RoomChanges } from '@/lib/calculators/drywall/change-room';
import {
  choiceIn,
  choiceLabel,
  FLOOR_BOARD,
  FLOOR_FIELDS,
  floorOptions,
} from '@/lib/calculators/drywall/floor-board';
import type { Form } from '@/lib/forms/fields';
import { choicesOn, floorEdit, roomForm } from '@/lib/projects/floor-choices';
import { floorOrJob, floorsToOffer } from '@/lib/projects/floors';
import type { Project, Readable } from '@/lib/projects/project';
import { folded, readText, TEXT_RULES } from '@/lib/projects/text';

import { ProjectGate } from './ProjectGate';
import { RevisionFrame } from './RevisionFrame';
import { RoomChecklist } from './RoomChecklist';
import { drywallRooms, roomDetail, startsChecked } from './rooms-to-change';

/** The choices of `to` that `from` lacks. */
const differing = (from: Form, to: Form): RoomChanges =>
  Object.fromEntries(
    FLOOR_FIELDS.flatMap((name) =>
      choiceIn(from, name) === choiceIn(to, name) ? [] : [[name, choiceIn(to, name)]],
    ),
  );

function FloorBoard({ project, floor }: { project: Project; floor: string }) {
  const stored = useMemo(() => choicesOn(project, floor, 'drywall'), [project, floor]);
  // Only what was picked here is kept, so that a choice which arrives by sync meanwhile stands.
  const [picked, setPicked] = useState<Form>({});
  const board = useMemo(() => ({ ...stored, ...picked }), [stored, picked]);
  const changes = differing(stored, board);
  const changesFor = useCallback(
    (calculation: Calculation) => FLOOR_BOARD.follow(roomForm(calculation), stored, board),
    [stored, board],
  );

  const rooms = useMemo(
    () => drywallRooms(project).filter((saved) => folded(saved.floor) === folded(floor)),
    [project, floor],
  );
  const [checked, setChecked] = useState<ReadonlySet<string>>();
  const ids = useMemo(
    () => checked ?? new Set(rooms.filter(startsChecked).map(({ id }) => id)),
    [checked, rooms],
  );

  /** Each room as it would be. */
  function detailOf(saved: Readable) {
    const room = { ...roomForm(saved.calculation), ...(ids.has(saved.id) && changesFor(saved.calculation)) };
    const own = FLOOR_BOARD.departures(room, board);
    return roomDetail(saved, own && `Keeps ${own}`);
  }
  const models = ['', ...floorsToOffer(project)].flatMap((name) => {
    const choices = choicesOn(project, name, 'drywall');
    const lacked = differing(board, choices);
    return name !== floor && Object.keys(choices).length && Object.keys(lacked).length
      ? { name, lacked }
      : [];
  });

  return (
    <RevisionFrame
      title={`Board for ${floorOrJob(project, floor)}`}
      project={project}
      ids={ids}
      changes={changes}
      changesFor={changesFor}
      floors={floorEdit(project, [floor], 'drywall', boardChanges(changes))}
    >
      <Card>
        <FieldGrid>
          {FLOOR_FIELDS.map((name) => (
            <PickerRow
              key={name}
              testID={`field-${name}`}
              label={choiceLabel(name)}
              options={floorOptions(name)}
              value={choiceIn(board, name)}
              onChange={(value) => setPicked((others) => ({ ...others, [name]: value }))}
            />
          ))}
        </FieldGrid>
        {models.length > 0 && (
          <ButtonRow>
            {models.map(({ name, lacked }) => (
              <Chip
                key={name}
                testID="same-as-floor"
                icon="copy-outline"
                label={`Same as ${floorOrJob(project, name)}`}
                onPress={() => setPicked((others) => ({ ...others, ...boardChanges(lacked) }))}
              />
            ))}
          </ButtonRow>
        )}
        <AppText variant="small">
          New rooms take these. A bath takes moisture-resistant walls, and a garage under rooms a Type X lid.
        </AppText>
      </Card>
      {rooms.length > 0 && (
        <>
          <Heading>Rooms that change with it</Heading>
          <RoomChecklist testID="change" rooms={rooms} ids={ids} onChange={setChecked} detailOf={detailOf} />
        </>
      )}
    </RevisionFrame>
  );
}

/** `?floor=` names the floor. Without it, these are the rooms that have none. */
export function FloorBoardScreen() {
  const { floor } = useLocalSearchParams();
  const name = readText(TEXT_RULES.floor, typeof floor === 'string' ? floor : '').value ?? '';
  return (
    <ProjectGate title="Board">{(project) => <FloorBoard project={project} floor={name} />}</ProjectGate>
  );
}
