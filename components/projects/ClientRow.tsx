import { Linking } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import type { Project } from '@/lib/projects/project';
import { attempt } from '@/stores/app/failures';
import { editDetails } from '@/stores/projects/project-menu';

/** Who and where the job is for, once any of that has been entered. */
export function ClientRow({ project: { id, client, address, phone, notes } }: { project: Project }) {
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
