import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecordsGate } from '@/components/projects/RecordsGate';
import { EmptyView } from '@/components/ui/EmptyView';
import { Frame } from '@/components/ui/Frame';
import type { Project } from '@/lib/projects/project';
import { useProject } from '@/stores/projects/library';

export const toProjectList = (): void => router.dismissTo('/projects');

/** Gives a route under `/projects/<id>` its project, or says that it isn't here. */
export function ProjectGate({
  title,
  children,
}: {
  title: string;
  children: (project: Project) => ReactNode;
}) {
  const project = useProject(useLocalSearchParams<{ id: string }>().id);
  if (project) return children(project);
  return (
    <Frame title={title}>
      <RecordsGate>
        <EmptyView
          icon="folder-open-outline"
          headline="This project isn't here"
          hint="It was deleted, or it is on another device or account."
          action={{ label: 'See all projects', onPress: toProjectList }}
        />
      </RecordsGate>
    </Frame>
  );
}
