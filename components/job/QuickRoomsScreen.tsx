import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CalculationRow } from '@/components/projects/CalculationRow';
import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow, IconButton } from '@/components/ui/Button';
import { Card, Heading } from '@/components/ui/Card';
import { Frame } from '@/components/ui/Frame';
import { ListRow } from '@/components/ui/ListRow';
import { ShowMore } from '@/components/ui/ShowMore';
import { TextField, type TextInputHandle } from '@/components/ui/TextField';
import { DRYWALL_FIELDS } from '@/lib/calculators/drywall/fields';
import {
  habitsText,
  houseForm,
  OTHER_ROOM,
  ROOM_KINDS,
  type RoomKind,
} from '@/lib/calculators/drywall/quick-room';
import { textScale } from '@/lib/device/text-scale';
import type { Form } from '@/lib/forms/fields';
import { textAt } from '@/lib/forms/form';
import { formatCount } from '@/lib/measure/format';
import { latestFirst } from '@/lib/projects/floors';
import type { Project } from '@/lib/projects/project';
import { readText, TEXT_RULES } from '@/lib/projects/text';
import { goBack } from '@/stores/app/navigation';
import { useSettings } from '@/stores/app/settings';
import { keyInRoom } from '@/stores/projects/quick-rooms';

import { FloorBoardRow } from './FloorBoardRow';
import { FloorChips } from './FloorChips';
import { HeightChips } from './HeightChips';
import { ProjectGate } from './ProjectGate';

const TITLE = 'Room after room';

/** What the last room passes on, besides its height, with the way to drop it. */
function Habits({ house, onChange }: { house: Form; onChange: (house: Form) => void }) {
  const words = habitsText(house, useSettings());
  return words ? (
    <ListRow
      inset
      testID="room-habits"
      title="As the last room"
      detail={words}
      trailing={
        <IconButton
          testID="drop-habits"
          icon="close"
          label="Use the usual sheet, waste and openings"
          onPress={() => onChange(house.height ? { height: house.height } : {})}
        />
      }
    />
  ) : null;
}

function QuickRooms({ project }: { project: Project }) {
  const rooms = latestFirst(project, 'drywall');
  // A tally has no height or sheet to pass on to the next room, and one that is left out has those that lost.
  const last =
    rooms.find(({ calculation, excluded }) => !excluded && calculation?.inputs.mode !== 'tally') ?? rooms[0];
  const [house, setHouse] = useState(() => houseForm(last?.calculation, last?.beforePlan));
  const [floor, setFloor] = useState(last?.floor ?? '');
  const [typed, setTyped] = useState('');
  const [needsName, setNeedsName] = useState(false);
  const nameField = useRef<TextInputHandle>(null);
  const { value: name, error } = readText(TEXT_RULES.label, typed);

  function start(kind: RoomKind) {
    const isNameless = kind === OTHER_ROOM && !name;
    setNeedsName(isNameless);
    if (name === undefined || isNameless) return nameField.current?.focus();
    // The next name may have been begun while this room was being saved.
    const onSaved = () => setTyped((now) => (now === typed ? '' : now));
    keyInRoom({ projectId: project.id, kind, name, floor, house, onSaved });
  }
  return (
    <Frame
      title={TITLE}
      footer={<Button testID="rooms-done" look="filled" large label="Done" onPress={goBack} />}
    >
      <Card>
        <FloorChips project={project} floor={floor} onChange={setFloor} />
        <FloorBoardRow project={project} floor={floor} />
        <HeightChips
          height={textAt(house, 'height') || DRYWALL_FIELDS.height.initial}
          onChange={(height) => height && setHouse((others) => ({ ...others, height }))}
        />
        <Habits house={house} onChange={setHouse} />
        <TextField
          ref={nameField}
          testID="room-name"
          label="Next room"
          placeholder="Its own name, if it has one"
          autoCapitalize="sentences"
          value={typed}
          onChangeText={setTyped}
          error={error ?? (needsName && !name ? 'Give it a name, then tap Other' : undefined)}
        />
        <ButtonRow>
          {ROOM_KINDS.map((kind) => (
            <Button
              key={kind.use ?? kind.label}
              testID={`next-${kind.use ?? kind.label}`}
              label={kind.title ?? kind.label}
              style={[styles.kind, { flexBasis: (kind.use ? 160 : 78) * textScale() }]}
              onPress={() => start(kind)}
            />
          ))}
        </ButtonRow>
        <AppText variant="small">
          Four walls and a ceiling, with its preset’s doors and windows. Tap a saved room to change any of
          that.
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
