import { ProjectGate } from '@/components/job/ProjectGate';
import { EmptyView } from '@/components/ui/EmptyView';
import { Frame } from '@/components/ui/Frame';
import { hasPaper } from '@/lib/projects/project';
import { goBack } from '@/stores/app/navigation';

import { ReportPreview, TITLE } from './ReportPreview';

export const ReportScreen = () => (
  <ProjectGate title={TITLE}>
    {(project) =>
      hasPaper(project) ? (
        <ReportPreview project={project} />
      ) : (
        <Frame title={TITLE}>
          <EmptyView
            icon="document-text-outline"
            headline="Nothing to export yet"
            hint="Save a calculation to this project, and it will appear here."
            action={{ label: 'Go back', onPress: goBack }}
          />
        </Frame>
      )
    }
  </ProjectGate>
);
