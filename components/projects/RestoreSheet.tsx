import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ListRow } from '@/components/ui/ListRow';
import { useSubmit } from '@/components/ui/use-submit';
import { formatDateOrTime } from '@/lib/dates';
import { formatCount } from '@/lib/measure/format';
import type { Backup } from '@/lib/projects/backup-file';
import { planRestore, planSettings, type RestorePlan } from '@/lib/projects/restore';
import { goBack } from '@/stores/app/navigation';
import { useSettings } from '@/stores/app/settings';
import { restore, useRestoring } from '@/stores/projects/backup';
import { records } from '@/stores/projects/records';

const PROJECTS_LISTED = 20;

const gainText = ({ isNew, added, copies }: RestorePlan['projects'][number]): string =>
  [
    isNew && 'New project',
    added && `adds ${formatCount(added, 'calculation')}`,
    copies && `${formatCount(copies, 'copy', 'copies')} of what has changed`,
  ]
    .filter(Boolean)
    .join(', ')
    .replace(/^adds/, 'Adds');

function Preview({ backup }: { backup: Backup }) {
  const { submit, busy, failure } = useSubmit({ closes: true });
  const [{ projects, identical, branding, records: added }] = useState(() =>
    planRestore(backup, records.get),
  );
  const [settings] = useState(() => planSettings(backup, useSettings.getState()).outcome);
  const changes = added.length > 0 || settings === 'restored';
  const notes = [
    identical && `${formatCount(identical, 'item')} already here will be skipped.`,
    projects.some(({ copies }) => copies) &&
      'A changed calculation comes in as a copy marked “(restored)”. Beside its original, it is left out of the order.',
    (settings === 'kept' || branding === 'kept') &&
      'The settings and branding that you have set on this device are kept.',
  ].filter((note) => typeof note === 'string');

  const footer = (
    <>
      {failure && <Callout tone="error" message={failure} />}
      {changes ? (
        <Button
          testID="restore-confirm"
          look="filled"
          large
          label="Restore"
          busy={busy}
          onPress={() => submit(() => restore(backup))}
        />
      ) : (
        <Button large label="Close" onPress={goBack} />
      )}
    </>
  );
  return (
    <BottomSheet title="Restore a backup" footer={footer} testID="restore-preview">
      <AppText>
        {`Made: ${formatDateOrTime(backup.exportedAt)}. ${changes ? 'Nothing on this device will be overwritten.' : 'It has nothing to add to this device.'}`}
      </AppText>
      {backup.damaged > 0 && (
        <Callout
          tone="warning"
          message={`${formatCount(backup.damaged, 'damaged item')} in the file can't be restored.`}
        />
      )}
      {projects.slice(0, PROJECTS_LISTED).map((project) => (
        <ListRow
          key={project.id}
          inset
          icon="folder-outline"
          title={project.name}
          detail={gainText(project)}
        />
      ))}
      {projects.length > PROJECTS_LISTED && (
        <AppText variant="strong">{`And ${formatCount(projects.length - PROJECTS_LISTED, 'more project')}`}</AppText>
      )}
      {settings === 'restored' && (
        <ListRow
          inset
          icon="settings-outline"
          title="Settings"
          detail="Those not yet changed on this device"
        />
      )}
      {branding === 'restored' && (
        <ListRow inset icon="business-outline" title="Branding" detail="Company name, phone and logo" />
      )}
      {notes.map((note) => (
        <AppText key={note} variant="small">
          {note}
        </AppText>
      ))}
    </BottomSheet>
  );
}

export function RestoreSheet() {
  const [backup] = useState(() => useRestoring.getState().backup);
  // The file can be 25 MB, so only this sheet holds on to it.
  useEffect(() => useRestoring.setState({ backup: null }), []);
  return backup ? <Preview backup={backup} /> : <Redirect href="/projects" />;
}
