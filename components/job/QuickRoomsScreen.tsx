import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CalculationRow } from '@/components/projects/CalculationRow';
import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card, Heading } from '@/components/ui/Card';
import { Frame } from '@/components/ui/Frame';
import { Labelled } from '@/components/ui/Labelled';
import { ShowMore } from '@/components/ui/ShowMore';
import { ROOM_LABELS } from '@/lib/calculation/wall-area';
import { DRYWALL_FIELDS } from '@/lib/calculators/drywall/fields';
import { houseForm } from '@/lib/calculators/drywall/quick-room';
import { textScale } from '@/lib/device/text-scale';
import { textAt } from '@/lib/forms/form';
import { formatCount } from '@/lib/measure/format';
import { latestFirst } from '@/lib/projects/floors';
import type { Project } from '@/lib/projects/project';
import { goBack } from '@/stores/app/navigation';
import { keyInRoom } from '@/stores/projects/quick-rooms';

import { FloorChips } from './FloorChips';
import { HeightChips } from './HeightChips';
import { ProjectGate } from './ProjectGate';

const TITLE = 'Room after room';
const [OTHER, ...NAMED] = ROOM_LABELS.names;

function QuickRooms({ project }: { project: Project }) {
  const rooms = latestFirst(project, 'drywall');
  // A tally has no height or sheet to pass on to the next room.
  const last = rooms.find(({ calculation }) => calculation?.inputs.mode !== 'tally') ?? rooms[0];
  const [house, setHouse] = useState(() => houseForm(last?.calculation));
  const [floor, setFloor] = useState(last?.floor ?? '');
  return (
    <Frame
      title={TITLE}
      footer={<Button testID="rooms-done" look="filled" large label="Done" onPress={goBack} />}
    >
      <Card>
        <Labelled label="Floor">
          <FloorChips project={project} floor={floor} onChange={setFloor} />
        </Labelled>
        <HeightChips
          height={textAt(house, 'height') || DRYWALL_FIELDS.height.initial}
          onChange={(height) => height && setHouse((others) => ({ ...others, height }))}
        />
        <Labelled label="Next room">
          <ButtonRow>
            {[...NAMED, OTHER].map((kind) => (
              <Button
                key={kind}
                testID={`next-${kind}`}
                label={kind}
                style={[styles.kind, { flexBasis: 92 * textScale() }]}
                onPress={() => keyInRoom({ projectId: project.id, kind, floor, house })}
              />
            ))}
          </ButtonRow>
        </Labelled>
        <AppText variant="small">
          Four walls and a ceiling, with its preset’s doors, windows and board. Tap a saved room to change any
          of that.
        </AppText>
      </Card>
      {rooms.length > 0 && <Heading>{`${formatCount(rooms.length, 'room')}, latest first`}</Heading>}
      <ShowMore items={rooms} step={8} noun="rooms">
        {(saved) => <CalculationRow key={saved.id} saved={saved} />}
      </ShowMore>
    </Frame>
  );
}

/** For walking a house of plain rectangles: a tap for the kind of room, its length and its width. */
export const QuickRoomsScreen = () => (
  <ProjectGate title={TITLE}>{(project) => <QuickRooms project={project} />}</ProjectGate>
);

const styles = StyleSheet.create({ kind: { flexGrow: 1, paddingHorizontal: 0 } });
