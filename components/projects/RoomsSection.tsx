import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FloorHeading } from '@/components/job/FloorHeading';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card, Heading } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyView } from '@/components/ui/EmptyView';
import { colour, gap } from '@/constants/tokens';
import { formatAmount } from '@/lib/measure/format';
import { byFloor } from '@/lib/projects/floors';
import type { Job } from '@/lib/projects/job/job';
import type { Project, SavedCalculation } from '@/lib/projects/project';
import { followsSource, withTradesUnder } from '@/lib/projects/trades';
import { requirePro } from '@/stores/account/billing';
import { goTo } from '@/stores/app/navigation';
import { addCalculation } from '@/stores/projects/project-menu';

import { CalculationRow } from './CalculationRow';
import { CardList } from './CardList';
import { ClientRow } from './ClientRow';
import { Figure, Figures } from './Figures';
import { projectSummary } from './ProjectRow';

const isDrywall = ({ calculation }: SavedCalculation) => calculation?.type === 'drywall';

function RoomsTotal({ job: { board, stocking } }: { job: Job }) {
  if (!board.sheets) return null;
  const rooms = stocking.floors.flatMap((floor) => floor.rooms);
  return (
    <Card testID="job-head">
      <Figures>
        <Figure testID="job-rooms" label="Rooms" value={formatAmount(rooms.length)} />
        <Figure testID="job-sheets" label="Sheets" value={formatAmount(board.sheets)} tint={colour.gold} />
        <Figure testID="job-area" label="Board" value={`${formatAmount(board.squareFeet)} sq ft`} />
      </Figures>
    </Card>
  );
}

function ListHeading({ project }: { project: Project }) {
  const { id, standing, calculations } = project;
  const rooms = calculations.filter(isDrywall);
  const open = (screen: 'change' | 'arrange') => () => requirePro() && goTo(`/projects/${id}/${screen}`);
  if (!calculations.length) return null;
  return (
    <>
      <Heading>{projectSummary(project)}</Heading>
      {standing === 'ordinary' && calculations.length > 1 && (
        <ButtonRow>
          {rooms.length > 1 && (
            <Chip
              testID="change-rooms"
              icon="create-outline"
              label="Change rooms"
              grow
              onPress={open('change')}
            />
          )}
          <Chip
            testID="arrange"
            icon="swap-vertical-outline"
            label="Arrange"
            grow
            onPress={open('arrange')}
          />
        </ButtonRow>
      )}
    </>
  );
}

/** Each floor's heading, where it has a name or takes board, and then its calculations. */
function listItems(project: Project): (string | SavedCalculation)[] {
  const floors = byFloor(withTradesUnder(project), ({ floor }) => floor);
  const named = floors.some(({ floor }) => floor);
  return floors.flatMap(({ floor, items }) => (named || items.some(isDrywall) ? [floor, ...items] : items));
}

/** The list shows at once, while `job` is still being worked out. */
export function RoomsSection({ project, job, notes }: { project: Project; job?: Job; notes: ReactNode }) {
  return (
    <CardList
      data={listItems(job?.project ?? project)}
      keyExtractor={(item) => (typeof item === 'string' ? `floor ${item}` : item.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <FloorHeading project={job?.project ?? project} floor={item} />
        ) : (
          <CalculationRow saved={item} withProgress underRoom={followsSource(project, item)} />
        )
      }
      // A house is several screens long, and the next floor must be there for a flick.
      onEndReachedThreshold={5}
      ListHeaderComponent={
        <View style={styles.header}>
          {notes}
          {job && <RoomsTotal job={job} />}
          <ClientRow project={project} />
          <ListHeading project={project} />
        </View>
      }
      ListEmptyComponent={
        <EmptyView
          icon="calculator-outline"
          headline="No calculations yet"
          hint="Add one here, or press Save to project on any result."
        />
      }
    />
  );
}

export const RoomsAction = ({ project }: { project: Project }) =>
  project.standing === 'ordinary' && (
    <Button
      testID="add-calculation"
      look="filled"
      icon="add"
      label="Add"
      grow
      onPress={() => addCalculation(project.id)}
    />
  );

const styles = StyleSheet.create({ header: { gap: gap.md } });
