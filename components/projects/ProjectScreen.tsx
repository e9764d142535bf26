import { useFocusEffect } from 'expo-router';
import { useEffect } from 'react';
import { Linking, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { BidCard } from '@/components/job/BidCard';
import { JobHead } from '@/components/job/JobHead';
import { OrderGrew } from '@/components/job/JobPlan';
import { ProjectGate, toProjectList } from '@/components/job/ProjectGate';
import { StockingCard } from '@/components/job/StockingCard';
import { useJob } from '@/components/job/use-job';
import { SyncNews } from '@/components/sync/SyncNews';
import { Button, ButtonRow, IconButton } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Heading } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyView } from '@/components/ui/EmptyView';
import { Frame } from '@/components/ui/Frame';
import { ListRow } from '@/components/ui/ListRow';
import { columnStyle } from '@/components/ui/Scroller';
import { Spinner } from '@/components/ui/Spinner';
import { colour, gap, size } from '@/constants/tokens';
import { textScale } from '@/lib/device/text-scale';
import { byFloor, floorTitle } from '@/lib/projects/floors';
import type { Job } from '@/lib/projects/job/job';
import { INCOMPLETE } from '@/lib/projects/order-notes';
import type { Project, SavedCalculation } from '@/lib/projects/project';
import { NEEDS_UPDATE } from '@/lib/records/errors';
import { requirePro } from '@/stores/account/billing';
import { attempt } from '@/stores/app/failures';
import { goTo } from '@/stores/app/navigation';
import { endVisit } from '@/stores/projects/destination';
import { addCalculation, editDetails, setArchived, showProjectMenu } from '@/stores/projects/project-menu';

import { CalculationRow } from './CalculationRow';
import { CardList, FIRST_CARDS } from './CardList';
import { OrderCard } from './OrderCard';
import { projectSummary } from './ProjectRow';

const STANDING = {
  newer: `${NEEDS_UPDATE} this project's details and prices, which a newer version saved.`,
  recovered: 'The project that these were saved to is gone. Move them to another project, or delete them.',
};

/** Who and where the job is for, once any of that has been entered. */
function Client({ project: { id, client, address, phone, notes } }: { project: Project }) {
  const [title, ...rest] = [client, address, phone, notes].filter(Boolean);
  const number = /\+?\d[\d\s().-]{2,}/.exec(phone)?.[0].replace(/[^\d+]/g, '');
  const call = () => attempt(() => Linking.openURL(`tel:${number}`), "This device can't make calls.");
  if (!title) return null;
  return (
    <ListRow
      testID="project-client"
      icon="person-outline"
      title={title}
      detail={rest.join('\n')}
      onPress={() => editDetails(id)}
      trailing={
        number ? <IconButton look="plain" icon="call-outline" label={`Call ${phone}`} onPress={call} /> : null
      }
    />
  );
}

function Overview({ project, job, always }: { project: Project; job?: Job; always: boolean }) {
  const { standing, calculations, extras, archived } = project;
  return (
    <>
      {standing !== 'ordinary' && <Callout tone="warning" message={STANDING[standing]} />}
      {archived && (
        <Callout testID="project-archived" tone="note" message="This project is archived.">
          <Button
            testID="unarchive"
            label="Take out of the archive"
            onPress={() => setArchived(project, false)}
          />
        </Callout>
      )}
      <SyncNews projectId={project.id} />
      {project.incomplete && <Callout testID="project-incomplete" tone="warning" message={INCOMPLETE} />}
      <OrderGrew project={project} />
      {job && <JobHead job={job} />}
      <Client project={project} />
      {!job && <Spinner label="Adding up the order" />}
      {job && (always || calculations.length + extras.length > 0) && (
        <>
          <OrderCard job={job} />
          <BidCard job={job} />
          <StockingCard stocking={job.stocking} />
        </>
      )}
    </>
  );
}

function ListHeading({ project }: { project: Project }) {
  const { id, standing, calculations } = project;
  const rooms = calculations.filter(({ calculation }) => calculation?.type === 'drywall');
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

/** Each floor's name, where any has one, and then its calculations. */
function listItems({ calculations }: Project): (string | SavedCalculation)[] {
  const floors = byFloor(calculations, ({ floor }) => floor);
  const named = floors.some(({ floor }) => floor);
  return floors.flatMap(({ floor, items }) => (named ? [floor, ...items] : items));
}

function Contents({ project }: { project: Project }) {
  const sideBySide = useWindowDimensions().width >= size.tablet * textScale();
  const job = useJob(project);
  const overview = <Overview project={project} job={job} always={sideBySide} />;
  const list = (
    <CardList
      data={listItems(job?.project ?? project)}
      keyExtractor={(item) => (typeof item === 'string' ? `floor ${item}` : item.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Heading tint={colour.accent}>{floorTitle(item)}</Heading>
        ) : (
          <CalculationRow saved={item} />
        )
      }
      style={styles.half}
      // On a phone the order list takes most of the first screenful.
      initialNumToRender={sideBySide ? FIRST_CARDS : 2}
      // A whole job's order is several screens long, and the rooms under it must be there for a flick.
      onEndReachedThreshold={5}
      ListHeaderComponent={
        <View style={styles.header}>
          {!sideBySide && overview}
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
  if (!sideBySide) return list;
  return (
    <View style={styles.columns}>
      {list}
      <ScrollView style={styles.half} contentContainerStyle={[columnStyle, styles.second]}>
        {overview}
      </ScrollView>
    </View>
  );
}

function OpenProject({ project }: { project: Project }) {
  const { id, name, standing, calculations } = project;
  return (
    <Frame
      title={name}
      scroll={false}
      action={
        <IconButton
          testID="project-actions"
          icon="ellipsis-vertical"
          label="Actions for this project"
          onPress={() => showProjectMenu(project, toProjectList)}
        />
      }
      footer={
        <ButtonRow>
          <Button
            testID="export-pdf"
            icon="document-text-outline"
            label="Export PDF"
            grow
            disabled={!calculations.length && !project.extras.length}
            onPress={() => goTo(`/projects/${id}/pdf`)}
          />
          {standing === 'ordinary' && (
            <Button
              testID="add-calculation"
              look="filled"
              icon="add"
              label="Add"
              grow
              onPress={() => addCalculation(id)}
            />
          )}
        </ButtonRow>
      }
    >
      <Contents project={project} />
    </Frame>
  );
}

export function ProjectScreen() {
  useFocusEffect(endVisit);
  useEffect(() => endVisit, []);
  return <ProjectGate title="Project">{(project) => <OpenProject project={project} />}</ProjectGate>;
}

const styles = StyleSheet.create({
  header: { gap: gap.md },
  columns: { flex: 1, flexDirection: 'row', width: '100%', maxWidth: size.content, alignSelf: 'center' },
  half: { flex: 1 },
  second: { paddingLeft: 0 },
});
