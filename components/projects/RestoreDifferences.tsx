import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touch } from '@/components/ui/Touch';
import { colour, gap } from '@/constants/tokens';
import { formatCount } from '@/lib/measure/format';
import type { ProjectPlan } from '@/lib/projects/restore';
import type { RestoreChoice } from '@/lib/projects/restore-choices';
import { clip } from '@/lib/projects/text';

const LISTED_AT_A_TIME = 20;

type Ticks = { ticked: ReadonlySet<string>; onTick: (keys: string[], on: boolean) => void };

const WORDS_SHOWN = 60;

function brief(words: string | null): string {
  const text = (words ?? 'another').replace(/\s+/g, ' ');
  const start = clip(text, WORDS_SHOWN);
  return start === text ? text : `${start}…`;
}

function wordsFor(difference: RestoreChoice): { title: string; lines: string[] } {
  const { title } = difference;
  if (difference.type === 'missing') {
    const namesake = `This project now has another ${title}, which may be the same room`;
    return {
      title: `Bring back ${title}`,
      lines: [difference.namesake ? namesake : 'Missing on this device'],
    };
  }
  if (difference.type === 'order')
    return {
      title: `Count ${title} in the order`,
      lines: difference.namesake ? [`Both would be counted`] : [],
    };
  if (difference.type === 'part') return { title, lines: ['The backup has some that this device lacks'] };
  const { values, newer } = difference;
  const lines = values
    .filter(({ here, there }) => here !== there)
    .map(
      ({ label, here, there }) =>
        `${values.length > 1 ? `${label}: ` : ''}${brief(here)} here, ${brief(there)} in the backup`,
    );
  return { title, lines: [...lines, newer === 'backup' ? 'Newer in the backup' : 'Newer here'] };
}

function TickRow({ difference, ticked, onTick }: Ticks & { difference: RestoreChoice }) {
  const { key, type } = difference;
  const { title, lines } = wordsFor(difference);
  const on = ticked.has(key);
  return (
    <Touch
      testID="restore-difference"
      role="checkbox"
      aria-checked={on}
      label={[title, ...lines].join(', ')}
      onPress={() => onTick([key], !on)}
      style={[styles.row, type === 'order' && styles.under]}
    >
      <Icon name={on ? 'checkbox' : 'square-outline'} size={26} tint={on ? colour.accent : colour.muted} />
      <View style={styles.words}>
        <AppText tint={colour.text}>{title}</AppText>
        {lines.length > 0 && <AppText variant="small">{lines.join('\n')}</AppText>}
      </View>
    </Touch>
  );
}

/** One project of a backup, with a tick for each thing that it has otherwise than this device. */
export function RestoreDifferences({ project, ...ticks }: Ticks & { project: ProjectPlan }) {
  const { name, isNew, added, differences } = project;
  const [listed, setListed] = useState(LISTED_AT_A_TIME);
  const offered = differences.filter((each) => each.type !== 'order' || ticks.ticked.has(each.needs));
  const keys = differences.map(({ key }) => key);
  // All never counts a room twice: that takes a tick of its own.
  const safe = differences.flatMap((each) => (each.type === 'order' && each.namesake ? [] : each.key));
  const all = safe.every((key) => ticks.ticked.has(key));
  const gain = added ? `, adds ${formatCount(added, 'calculation')}` : '';
  return (
    <View>
      <ListRow
        inset
        icon="folder-outline"
        title={name}
        detail={isNew ? `New project${gain}` : 'Check what to restore'}
        trailing={
          keys.length > 2 && (
            <Button
              testID="restore-all"
              look="plain"
              label={all ? 'None' : 'All'}
              onPress={() => ticks.onTick(all ? keys : safe, !all)}
            />
          )
        }
      />
      {offered.slice(0, listed).map((difference) => (
        <TickRow key={difference.key} difference={difference} {...ticks} />
      ))}
      {offered.length > listed && (
        <Button
          label={`Show more (${offered.length - listed})`}
          onPress={() => setListed(listed + LISTED_AT_A_TIME)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    paddingVertical: gap.sm,
    paddingLeft: gap.sm,
  },
  under: { paddingLeft: gap.sm + 26 + gap.md },
  words: { flex: 1 },
});
