import type { ReactNode } from 'react';

import { EmptyView } from '@/components/ui/EmptyView';
import { Spinner } from '@/components/ui/Spinner';
import { loadRecords, useRecords } from '@/stores/projects/records';

/** Holds its children back until the records are read, so that a failed read never looks like "No projects yet". */
export function RecordsGate({ children }: { children: ReactNode }) {
  const status = useRecords((state) => state.status);
  if (status === 'ready') return children;
  if (status === 'loading') return <Spinner label="Loading projects" />;
  return (
    <EmptyView
      icon="alert-circle-outline"
      headline="Your projects couldn't be read"
      hint="Nothing was changed or deleted. Try again, or restart the app."
      action={{ label: 'Try again', icon: 'refresh-outline', onPress: loadRecords }}
    />
  );
}
