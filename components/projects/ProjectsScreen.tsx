import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncNews } from '@/components/sync/SyncNews';
import { SyncStatus } from '@/components/sync/SyncStatus';
import { IconButton } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Card';
import { ChipChoice } from '@/components/ui/Chip';
import { EmptyView } from '@/components/ui/EmptyView';
import { Frame } from '@/components/ui/Frame';
import { SearchField } from '@/components/ui/TextField';
import { gap } from '@/constants/tokens';
import { formatCount } from '@/lib/measure/format';
import { searchProjects, SORT_NAMES, SORTS, sortProjects, type Found } from '@/lib/projects/search';
import { showMenu } from '@/stores/app/menu';
import { pick } from '@/stores/app/prompts';
import { backUpEverything, restoreFromFile } from '@/stores/projects/backup';
import { useProjectList, useProjects } from '@/stores/projects/library';
import { createProject } from '@/stores/projects/project-menu';
import { recentlyDeletedItem } from '@/stores/projects/recently-deleted';

import { CardList, FIRST_CARDS } from './CardList';
import { ProjectRow } from './ProjectRow';
import { RecordsGate } from './RecordsGate';

const showBackupMenu = () =>
  showMenu('Backup', [
    {
      value: 'backup',
      label: 'Back up everything',
      detail: 'Projects, settings and branding, in one file',
      icon: 'download-outline',
      free: true,
      run: backUpEverything,
    },
    {
      value: 'restore',
      label: 'Restore from a file',
      detail: 'You choose what comes back',
      icon: 'folder-open-outline',
      free: true,
      run: restoreFromFile,
    },
    recentlyDeletedItem(),
  ]);

async function chooseSort() {
  const options = SORT_NAMES.map((value) => ({ value, label: SORTS[value] }));
  const sort = await pick({ title: 'Sort by', options, selected: useProjectList.getState().sort });
  if (sort) void useProjectList.update({ sort });
}

const MATCHES_NAMED = 3;

const renderRow = ({ item: { project, labels } }: { item: Found }) => (
  <ProjectRow
    project={project}
    matched={
      labels.slice(0, MATCHES_NAMED).join(', ') +
      (labels.length > MATCHES_NAMED ? ` and ${labels.length - MATCHES_NAMED} more` : '')
    }
  />
);

const CREATE = {
  label: 'Create a project',
  icon: 'add',
  onPress: () => createProject(),
  testID: 'create-first-project',
} as const;

function Nothing({ query, archived }: { query: string; archived: number }) {
  if (query)
    return (
      <EmptyView
        icon="search-outline"
        headline="No project matches"
        hint="Search by project, client, address or a calculation's label."
      />
    );
  return archived ? (
    <EmptyView
      icon="archive-outline"
      headline="No active projects"
      hint="All of your projects are in the archive."
      action={CREATE}
    />
  ) : (
    <EmptyView
      icon="folder-open-outline"
      headline="No projects yet"
      hint="Save each room or pour to a project, and get one order for the whole job."
      action={CREATE}
    />
  );
}

export function ProjectsScreen() {
  const projects = useProjects();
  const sort = useProjectList((list) => list.sort);
  useEffect(() => void useProjectList.load(), []);
  const [typed, setTyped] = useState('');
  const [chosenShelf, setShelf] = useState<'active' | 'archived'>('active');
  const query = typed.trim();
  const caughtUp = useDeferredValue(query) === query;
  const archived = projects.filter((project) => project.archived).length;
  const shelf = archived ? chosenShelf : 'active';

  const found = useMemo(() => {
    // A search looks in the archive too.
    const shown = query
      ? projects
      : projects.filter((project) => project.archived === (shelf === 'archived'));
    return searchProjects(sortProjects(shown, sort), query);
  }, [projects, query, shelf, sort]);

  const header = (
    <View style={styles.header}>
      <SyncStatus />
      <SyncNews />
      {projects.length > 0 && (
        <View style={styles.tools}>
          <View style={styles.search}>
            <SearchField testID="project-search" label="Search" value={typed} onChangeText={setTyped} />
          </View>
          <IconButton
            testID="project-sort"
            icon="swap-vertical-outline"
            label={`Sort by: ${SORTS[sort]}`}
            onPress={() => chooseSort()}
          />
        </View>
      )}
      {archived > 0 && !query && (
        <ChipChoice
          testID="shelf"
          label="Projects to show"
          value={shelf}
          onChange={setShelf}
          options={[
            { value: 'active', label: `Active (${projects.length - archived})` },
            { value: 'archived', label: `Archived (${archived})` },
          ]}
        />
      )}
      {found.length > 0 && <Heading>{`${formatCount(found.length, 'project')} · ${SORTS[sort]}`}</Heading>}
    </View>
  );

  return (
    <Frame
      title="Projects"
      scroll={false}
      action={
        <>
          <IconButton
            testID="backup-menu"
            icon="save-outline"
            label="Back up or restore"
            onPress={() => showBackupMenu()}
          />
          <IconButton
            testID="create-project"
            look="filled"
            icon="add"
            label="Create a project"
            onPress={() => createProject()}
          />
        </>
      }
    >
      <RecordsGate>
        <CardList
          // A keystroke redraws only the rows in sight.
          data={caughtUp ? found : found.slice(0, FIRST_CARDS)}
          keyExtractor={({ project }) => project.id}
          renderItem={renderRow}
          ListHeaderComponent={header}
          ListEmptyComponent={<Nothing query={projects.length ? query : ''} archived={archived} />}
        />
      </RecordsGate>
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: { gap: gap.md },
  tools: { flexDirection: 'row', gap: gap.sm },
  search: { flex: 1 },
});
