import { useLocalSearchParams } from 'expo-router';
import { ActivityIndicator } from 'react-native';

import { EmptyView } from '@/components/ui/EmptyView';
import { Frame } from '@/components/ui/Frame';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { colour } from '@/constants/tokens';
import { NOT_READ } from '@/lib/records/errors';
import { goBack } from '@/stores/navigation';
import { useProject } from '@/stores/projects';
import { loadRecords, useRecords } from '@/stores/records';

import { ReportPreview, TITLE } from './ReportPreview';

export function ReportScreen() {
  const project = useProject(useLocalSearchParams<{ id: string }>().id);
  const status = useRecords((records) => records.status);

  if (project?.calculations.length || project?.extras.length) return <ReportPreview project={project} />;
  if (status === 'ready' && !project) return <NotFoundView />;
  return (
    <Frame title={TITLE}>
      {status === 'loading' && <ActivityIndicator aria-label="Loading" color={colour.accent} />}
      {status === 'failed' && (
        <EmptyView
          icon="alert-circle-outline"
          headline="No PDF yet"
          hint={NOT_READ}
          action={{ label: 'Try again', onPress: loadRecords }}
        />
      )}
      {status === 'ready' && (
        <EmptyView
          icon="document-text-outline"
          headline="Nothing to export yet"
          hint="Save a calculation to this project, and it will appear here."
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
    </Frame>
  );
}
