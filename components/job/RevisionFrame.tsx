import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Frame } from '@/components/ui/Frame';
import { useSubmit } from '@/components/ui/use-submit';
import { gap } from '@/constants/tokens';
import type { RoomChanges } from '@/lib/calculators/drywall/change-room';
import { formatCount } from '@/lib/measure/format';
import type { FloorEdit } from '@/lib/projects/floor-choices';
import { titleOf, type Project } from '@/lib/projects/project';
import { requirePro } from '@/stores/account/billing';
import { applyRevision } from '@/stores/projects/job';

import { ChangeSummary, shortDifference } from './ChangeSummary';
import { useRevision } from './use-revision';

type Props = {
  title: string;
  project: Project;
  ids: ReadonlySet<string>;
  /** What the user has chosen, and what that comes to for each room where it isn't the same for all. */
  changes: RoomChanges;
  changesFor?: Parameters<typeof useRevision>[2];
  /** The floors whose new rooms take it too. */
  floors: FloorEdit;
  warning?: string;
  children: ReactNode;
};

/** A screen that changes many rooms: the difference comes first, and one button stores it. */
export function RevisionFrame({
  title,
  project,
  ids,
  changes,
  changesFor = changes,
  floors,
  warning,
  children,
}: Props) {
  const { submit, busy, failure } = useSubmit({ closes: true });
  const setsFloors = floors.choices.length > 0;
  const isAsked = setsFloors || (ids.size > 0 && Object.values(changes).some(Boolean));
  const found = useRevision(project, ids, changesFor, isAsked && !busy);
  const [revision, problem] = typeof found === 'string' ? [undefined, found] : [found, failure];
  const [refused] = revision?.refused ?? [];
  const ready = revision && (revision.edits.length || setsFloors) && !refused ? revision : null;
  const rooms = ready?.edits.length ?? 0;
  const [warned] = ready?.warned ?? [];
  const warnings = [warning, warned && `${titleOf(warned.saved)}: ${warned.message}`]
    .filter(Boolean)
    .join(' ');
  const waiting = !isAsked
    ? 'Choose a change'
    : !found
      ? 'Working it out'
      : revision && !refused
        ? 'Nothing to change'
        : "Can't be changed";
  // What is said stays in sight of the button, but must leave room for the choices that it is about.
  const maxHeight = useWindowDimensions().height / 4;
  const footer = (
    <>
      {Boolean(problem || warnings || refused) && (
        <ScrollView tabIndex={0} style={{ maxHeight }} contentContainerStyle={styles.messages}>
          {problem && <Callout testID="change-failed" tone="error" message={problem} />}
          {warnings ? <Callout testID="change-warning" tone="warning" message={warnings} /> : null}
          {refused && (
            <Callout
              testID="change-refused"
              tone="error"
              message={`${titleOf(refused.saved)}: ${refused.message}. Uncheck it to go on.`}
            />
          )}
        </ScrollView>
      )}
      <Button
        testID="apply-change"
        look="filled"
        large
        label={!ready ? waiting : rooms ? `Change ${formatCount(rooms, 'room')}` : 'Set for new rooms'}
        caption={ready && rooms ? shortDifference(ready) : undefined}
        disabled={!ready}
        busy={busy || (isAsked && !found)}
        onPress={() => ready && requirePro() && submit(() => applyRevision(ready, floors))}
      />
    </>
  );
  return (
    <Frame title={title} footer={footer}>
      {children}
      {ready && rooms > 0 && <ChangeSummary revision={ready} />}
    </Frame>
  );
}

const styles = StyleSheet.create({ messages: { gap: gap.sm } });
