import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Frame } from '@/components/ui/Frame';
import { summaryOf } from '@/lib/calculators/describe';
import { formatCount } from '@/lib/measure/format';
import type { Project } from '@/lib/projects/project';
import { goBack, goTo } from '@/stores/app/navigation';
import { drawableRooms, setDrawnRooms, useDrawnRooms } from '@/stores/projects/drawn-rooms';

import { ProjectGate } from './ProjectGate';
import { RoomChecklist } from './RoomChecklist';

const TITLE = 'Drawings and cut lists';

export function DrawingsButton({ project }: { project: Project }) {
  const [drawn, rooms] = [useDrawnRooms(project), drawableRooms(project)];
  if (!rooms.length) return null;
  return (
    <Button
      testID="choose-drawings"
      icon="checkbox-outline"
      label={TITLE}
      caption={`${drawn.size} of ${formatCount(rooms.length, 'room')}`}
      onPress={() => goTo(`/projects/${project.id}/drawings`)}
    />
  );
}

function Drawings({ project }: { project: Project }) {
  return (
    <Frame
      title={TITLE}
      footer={<Button testID="drawings-done" look="filled" large label="Done" onPress={goBack} />}
    >
      <AppText>The crew gets one page a floor. Check the rooms that need each wall drawn as well.</AppText>
      <RoomChecklist
        testID="drawing"
        rooms={drawableRooms(project)}
        ids={useDrawnRooms(project)}
        onChange={(ids) => setDrawnRooms(project.id, ids)}
        detailOf={({ calculation }) => summaryOf(calculation)}
      />
    </Frame>
  );
}

export const DrawingsScreen = () => (
  <ProjectGate title={TITLE}>{(project) => <Drawings project={project} />}</ProjectGate>
);
