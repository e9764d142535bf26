import { useLocalSearchParams } from 'expo-router';

import { RecordsGate } from '@/components/projects/RecordsGate';
import { EmptyView } from '@/components/ui/EmptyView';
import { Frame } from '@/components/ui/Frame';
import { goBack } from '@/stores/app/navigation';
import { useProject } from '@/stores/projects/library';

import { ReportPreview, TITLE } from './ReportPreview';

export function ReportScreen() {
  const project = useProject(useLocalSearchParams<{ id: string }>().id);
  if (project?.calculations.length || project?.extras.length) return <ReportPreview project={project} />;
  return (
    <Frame title={TITLE}>
      <RecordsGate>
        <EmptyView
          icon="document-text-outline"
          headline={project ? 'Nothing to export yet' : "This project isn't here"}
          hint={
            project
              ? 'Save a calculation to this project, and it will appear here.'
              : "It was deleted, or hasn't synced to this device yet."
          }
          action={{ label: 'Go back', onPress: goBack }}
        />
      </RecordsGate>
    </Frame>
  );
}
