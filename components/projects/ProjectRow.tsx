import { memo } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { colour } from '@/constants/tokens';
import { formatDateOrTime } from '@/lib/dates';
import { formatCount } from '@/lib/measure/format';
import type { Project } from '@/lib/projects/project';
import { NEEDS_UPDATE } from '@/lib/records/errors';
import { openProject } from '@/stores/projects/destination';
import { showProjectMenu } from '@/stores/projects/project-menu';

const SYNC = {
  synced: { icon: 'cloud-done-outline', tint: colour.good, label: 'Synced' },
  pending: { icon: 'cloud-upload-outline', tint: colour.muted, label: 'Sync pending' },
  error: { icon: 'alert-circle-outline', tint: colour.error, label: 'Sync error' },
} as const;

export const projectSummary = ({ calculations, editedAt }: Project): string =>
  `${formatCount(calculations.length, 'calculation')} · ${formatDateOrTime(editedAt)}`;

/** `matched` names the calculations that a search found in it. */
export const ProjectRow = memo(function ProjectRow({
  project,
  matched,
}: {
  project: Project;
  matched: string;
}) {
  const { id, name, client, archived, standing, syncState } = project;
  const sync = SYNC[syncState];
  const lines = [
    [project.incomplete && 'Incomplete', archived && 'Archived', standing === 'newer' && NEEDS_UPDATE, client]
      .filter(Boolean)
      .join(' · '),
    projectSummary(project),
    matched && `Has ${matched}`,
  ].filter(Boolean);
  return (
    <ListRow
      testID="project-row"
      icon={standing === 'recovered' ? 'medkit-outline' : archived ? 'archive-outline' : 'folder-outline'}
      tint={standing === 'ordinary' ? undefined : colour.warning}
      title={name}
      detail={lines.join('\n')}
      spokenLabel={[name, ...lines, sync.label].join(', ')}
      onPress={() => openProject(id)}
      mark={
        <View testID={`sync-${syncState}`} role="img" aria-label={sync.label}>
          <Icon name={sync.icon} size={20} tint={sync.tint} />
        </View>
      }
      trailing={
        <IconButton
          testID="project-menu"
          look="plain"
          icon="ellipsis-vertical"
          label={`Actions for ${name}`}
          onPress={() => showProjectMenu(project)}
        />
      }
    />
  );
});
