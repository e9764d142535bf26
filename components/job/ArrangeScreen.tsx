import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Frame } from '@/components/ui/Frame';
import { ShowMore } from '@/components/ui/ShowMore';
import { byFloor, floorTitle } from '@/lib/projects/floors';
import { titleOf, type Project } from '@/lib/projects/project';
import { requirePro } from '@/stores/account/billing';
import { moveToFloor } from '@/stores/projects/job';
import { operations } from '@/stores/projects/library';

import { FloorChips } from './FloorChips';
import { ProjectGate } from './ProjectGate';
import { TickRow } from './TickRow';

const TITLE = 'Arrange';

function Arrange({ project }: { project: Project }) {
  const [chosenId, choose] = useState<string>();
  const floors = byFloor(project.calculations, ({ floor }) => floor);
  const neighbours = floors.find(({ items }) => items.some(({ id }) => id === chosenId))?.items ?? [];
  const at = neighbours.findIndex(({ id }) => id === chosenId);
  const [above, chosen, below] = [neighbours[at - 1], neighbours[at], neighbours[at + 1]];
  const swap = (earlier = chosen, later = chosen) =>
    earlier && later && requirePro() && operations.swapCalculations(earlier.id, later.id);

  // The buttons stay put while the row moves, so that a glove can tap them again and again.
  const footer = chosen ? (
    <>
      <FloorChips
        project={project}
        floor={chosen.floor}
        onChange={(floor) => requirePro() && moveToFloor(chosen.id, floor)}
      />
      <ButtonRow>
        <Button
          testID="move-up"
          icon="arrow-up"
          label="Up"
          grow
          disabled={!above}
          onPress={() => swap(above, chosen)}
        />
        <Button
          testID="move-down"
          icon="arrow-down"
          label="Down"
          grow
          disabled={!below}
          onPress={() => swap(chosen, below)}
        />
      </ButtonRow>
    </>
  ) : (
    <AppText centred>Tap one to move it, or to give it a floor.</AppText>
  );
  return (
    <Frame title={TITLE} footer={footer}>
      {floors.map(({ floor, items }) => (
        <Card key={floor} title={floorTitle(floor)}>
          <View role="radiogroup" aria-label={floorTitle(floor)}>
            <ShowMore items={items} step={60} noun="rooms">
              {(saved) => (
                <TickRow
                  key={saved.id}
                  testID="arrange-row"
                  single
                  title={titleOf(saved)}
                  ticked={saved === chosen}
                  onPress={() => choose(saved.id)}
                />
              )}
            </ShowMore>
          </View>
        </Card>
      ))}
    </Frame>
  );
}

export const ArrangeScreen = () => (
  <ProjectGate title={TITLE}>{(project) => <Arrange project={project} />}</ProjectGate>
);
