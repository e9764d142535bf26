import { Redirect } from 'expo-router';
import { useMemo, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Frame } from '@/components/ui/Frame';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/TextField';
import { useSubmit } from '@/components/ui/use-submit';
import { openProjects, searchProjects } from '@/lib/projects/search';
import { useProjectChoice } from '@/stores/projects/destination';
import { useProjects } from '@/stores/projects/library';
import { askForNewProject } from '@/stores/projects/project-menu';

import { CardList } from './CardList';
import { projectSummary } from './ProjectRow';

export function ProjectChooser() {
  const choice = useProjectChoice((state) => state.choice);
  const projects = useProjects();
  const [query, setQuery] = useState('');
  const { submit, failure } = useSubmit({ closes: true });
  const found = useMemo(
    () =>
      searchProjects(
        openProjects(projects).filter(({ id }) => id !== choice?.exceptId),
        query,
      ),
    [choice, projects, query],
  );
  if (!choice) return <Redirect href="/projects" />;

  const choose = (id: string | null) => void (id && submit(() => choice.choose(id)));
  return (
    <Frame
      title={choice.title}
      scroll={false}
      footer={
        <>
          {failure && <Callout tone="error" message={failure} />}
          <Button
            testID="choose-new-project"
            icon="add"
            label="New project"
            onPress={() => askForNewProject().then(choose)}
          />
        </>
      }
    >
      <CardList
        data={found}
        keyExtractor={({ project }) => project.id}
        renderItem={({ item: { project } }) => (
          <ListRow
            testID="project-choice"
            icon="folder-outline"
            title={project.name}
            detail={[project.client, projectSummary(project)].filter(Boolean).join('\n')}
            onPress={() => choose(project.id)}
          />
        )}
        ListHeaderComponent={<SearchField label="Search" value={query} onChangeText={setQuery} />}
        ListEmptyComponent={
          <AppText centred>{query ? 'No project matches.' : 'There is no other active project yet.'}</AppText>
        }
      />
    </Frame>
  );
}
