import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { TEXT_RULES } from '@/lib/projects/text';
import { library, operations } from '@/stores/projects/library';

import { FormDialog, textField } from './FormDialog';

export function DetailsDialog() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [project] = useState(() => library.project(id));
  if (!project) return <Redirect href="/projects" />;
  return (
    <FormDialog
      title={project.name}
      fields={{
        client: { ...textField(TEXT_RULES.client, project.client), autoCapitalize: 'words' },
        address: { ...textField(TEXT_RULES.address, project.address), autoCapitalize: 'words' },
        phone: { ...textField(TEXT_RULES.phone, project.phone), inputMode: 'tel' },
        notes: textField(TEXT_RULES.notes, project.notes),
      }}
      save={(_, changed) => operations.editProject(id, changed)}
    />
  );
}
