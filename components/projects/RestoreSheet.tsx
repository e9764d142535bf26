import { Redirect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Heading, ValueRow } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useSubmit } from '@/components/ui/use-submit';
import { useWorkedOut } from '@/components/ui/use-worked-out';
import { gap } from '@/constants/tokens';
import { formatDateOrTime } from '@/lib/dates';
import { formatCount } from '@/lib/measure/format';
import type { Backup } from '@/lib/projects/backup-file';
import type { orderChanges } from '@/lib/projects/order-changes';
import { defaultTicks, planSettings, type RestorePlan } from '@/lib/projects/restore';
import { goBack } from '@/stores/app/navigation';
import { useSettings } from '@/stores/app/settings';
import { orderChangesOf, restore, useRestoring } from '@/stores/projects/backup';

import { RestoreDifferences } from './RestoreDifferences';

const PROJECTS_LISTED = 20;

/** What the ticks would do to the orders on this device, before and after. */
function OrderChanges({ changed }: { changed: Awaited<ReturnType<typeof orderChanges>> }) {
  return changed.map(({ id, name, changes }) => (
    <View key={id} testID="restore-order" style={styles.order}>
      <Heading>{`Order for ${name}`}</Heading>
      {changes.map((line, index) => (
        <ValueRow key={index} label={line.name} value={`${line.before} → ${line.after}`} />
      ))}
    </View>
  ));
}

function Preview({ backup, plan }: { backup: Backup; plan: RestorePlan }) {
  const { submit, busy, failure } = useSubmit({ closes: true });
  const [settings] = useState(() => planSettings(backup, useSettings.getState()).outcome);
  const [ticked, setTicked] = useState(() => defaultTicks(plan));
  const [listed, setListed] = useState(PROJECTS_LISTED);
  const outcome = useWorkedOut(useCallback(() => orderChangesOf(plan, ticked), [plan, ticked]));
  const { changed = [], refusal } = outcome ?? {};
  const tick = (keys: string[], on: boolean) =>
    setTicked((before) => {
      const next = new Set(before);
      for (const key of keys) next[on ? 'add' : 'delete'](key);
      return next;
    });

  const { identical, branding } = plan;
  // Those with choices to make come first.
  const projects = [...plan.projects].sort((a, b) => Number(a.isNew) - Number(b.isNew));
  const hasChoices = projects.some(({ differences }) => differences.length > 0);
  const adds = plan.records.length > 0 || settings === 'restored' || branding === 'restored';
  const changes = adds || hasChoices;
  const notes = [
    identical && `${formatCount(identical, 'item')} already here will be skipped.`,
    (settings === 'kept' || branding === 'kept') &&
      'The settings and branding that you have set on this device are kept.',
  ].filter((note) => typeof note === 'string');

  const counted = changed.length ? `Changes ${formatCount(changed.length, 'order')}` : 'No order changes';
  const effect = outcome ? counted : 'Checking the order…';

  const footer = (
    <>
      {(refusal ?? failure) && <Callout tone="error" message={refusal ?? failure ?? ''} />}
      {changes ? (
        <Button
          testID="restore-confirm"
          look="filled"
          large
          label="Restore"
          caption={hasChoices ? effect : undefined}
          disabled={(hasChoices && !outcome) || refusal !== undefined || (!adds && !ticked.size)}
          busy={busy}
          onPress={() => submit(() => restore(backup, ticked))}
        />
      ) : (
        <Button large label="Close" onPress={goBack} />
      )}
    </>
  );
  return (
    <BottomSheet title="Restore a backup" footer={footer} testID="restore-preview">
      <AppText>
        {`Made: ${formatDateOrTime(backup.exportedAt)}. ${changes ? (hasChoices ? 'Only what you check will change.' : 'Nothing on this device will be overwritten.') : 'It has nothing to add to this device.'}`}
      </AppText>
      {backup.damaged > 0 && (
        <Callout
          tone="warning"
          message={`${formatCount(backup.damaged, 'damaged item')} in the file can't be restored.`}
        />
      )}
      {projects.slice(0, listed).map((project) => (
        <RestoreDifferences key={project.id} project={project} ticked={ticked} onTick={tick} />
      ))}
      {projects.length > listed && (
        <Button
          label={`Show more projects (${projects.length - listed})`}
          onPress={() => setListed(listed + PROJECTS_LISTED)}
        />
      )}
      <OrderChanges changed={changed} />
      {settings === 'restored' && (
        <ListRow
          inset
          icon="settings-outline"
          title="Settings"
          detail="Those not yet changed on this device"
        />
      )}
      {branding === 'restored' && (
        <ListRow inset icon="business-outline" title="Branding" detail="Company details and coverage rates" />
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
  const [file] = useState(() => useRestoring.getState().file);
  // The file can be 25 MB, so only this sheet holds on to it.
  useEffect(() => useRestoring.setState({ file: null }), []);
  return file ? <Preview {...file} /> : <Redirect href="/projects" />;
}

const styles = StyleSheet.create({ order: { gap: gap.xs } });
