import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { Linking, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SyncNews } from '@/components/sync/SyncNews';
import { Button, ButtonRow, IconButton } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Heading } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { Frame } from '@/components/ui/Frame';
import { ListRow } from '@/components/ui/ListRow';
import { columnStyle, Scroller } from '@/components/ui/Scroller';
import { gap, size } from '@/constants/tokens';
import { textScale } from '@/lib/device/text-scale';
import { INCOMPLETE } from '@/lib/projects/order-export';
import type { Project, SavedCalculation } from '@/lib/projects/project';
import { NEEDS_UPDATE } from '@/lib/records/errors';
import { attempt } from '@/stores/app/failures';
import { goTo } from '@/stores/app/navigation';
import { endVisit } from '@/stores/projects/destination';
import { useProject } from '@/stores/projects/library';
import { addCalculation, editDetails, showProjectMenu } from '@/stores/projects/project-menu';

import { CalculationRow } from './CalculationRow';
import { CardList, FIRST_CARDS } from './CardList';
import { OrderCard } from './OrderCard';
import { projectSummary } from './ProjectRow';
import { RecordsGate } from './RecordsGate';

const toList = () => router.dismissTo('/projects');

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

const renderRow = ({ item }: { item: SavedCalculation }) => <CalculationRow saved={item} />;

function Contents({ project }: { project: Project }) {
  const sideBySide = useWindowDimensions().width >= size.tablet * textScale();
  const { standing, calculations, extras } = project;
  const overview = (
    <>
      {standing !== 'ordinary' && <Callout tone="warning" message={STANDING[standing]} />}
      {project.incomplete && <Callout testID="project-incomplete" tone="warning" message={INCOMPLETE} />}
      <SyncNews projectId={project.id} />
      <Client project={project} />
      {(sideBySide || calculations.length + extras.length > 0) && <OrderCard project={project} />}
    </>
  );
  const list = (
    <CardList
      data={calculations}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      style={styles.half}
      // On a phone the order list takes most of the first screenful.
      initialNumToRender={sideBySide ? FIRST_CARDS : 2}
      ListHeaderComponent={
        <View style={styles.header}>
          {!sideBySide && overview}
          {calculations.length > 0 && <Heading>{projectSummary(project)}</Heading>}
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

export function ProjectScreen() {
  const project = useProject(useLocalSearchParams<{ id: string }>().id);
  useFocusEffect(endVisit);
  useEffect(() => endVisit, []);

  if (!project) {
    return (
      <Frame title="Project" scroll={false}>
        <RecordsGate>
          <Scroller>
            <EmptyView
              icon="folder-open-outline"
              headline="This project isn't here"
              hint="It was deleted, or it is on another device or account."
              action={{ label: 'See all projects', onPress: toList }}
            />
          </Scroller>
        </RecordsGate>
      </Frame>
    );
  }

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
          onPress={() => showProjectMenu(project, toList)}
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

const styles = StyleSheet.create({
  header: { gap: gap.md },
  columns: { flex: 1, flexDirection: 'row', width: '100%', maxWidth: size.content, alignSelf: 'center' },
  half: { flex: 1 },
  second: { paddingLeft: 0 },
});
