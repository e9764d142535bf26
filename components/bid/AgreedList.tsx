import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Fold } from '@/components/ui/Fold';
import { entryDetail, historyOf, type Entry } from '@/lib/projects/agreement/history';
import { formatMoney, formatMoneyChange } from '@/lib/projects/money';
import { stands } from '@/lib/projects/numbered';
import type { Project } from '@/lib/projects/project';
import { openClientPaper, withdrawOrRestore } from '@/stores/projects/agreement';

import { WorkingRows } from './WorkingRows';

function EntryRow({ project, entry }: { project: Project; entry: Entry }) {
  const { id, kind, title, price, paper, working } = entry;
  const amount = price === null ? '' : `: ${(kind === 'bid' ? formatMoney : formatMoneyChange)(price)}`;
  return (
    <Fold inset testID="agreed-entry" title={title + amount} summary={entryDetail(entry)}>
      <AppText variant="small">{entryDetail(entry)}</AppText>
      {working && <WorkingRows rows={working} />}
      <ButtonRow>
        {paper && (
          <Chip
            testID="agreed-paper"
            icon="document-text-outline"
            label="Print"
            grow
            onPress={() => openClientPaper(project.id, id)}
          />
        )}
        <Chip
          testID="withdraw-entry"
          label={stands(entry) ? 'Withdraw' : 'Count it again'}
          grow
          onPress={() => withdrawOrRestore(entry)}
        />
      </ButtonRow>
    </Fold>
  );
}

/** Every bid, change order and own cost that was stored, withdrawn ones too. */
export function AgreedList({ project }: { project: Project }) {
  const entries = historyOf(project);
  if (!entries.length) return null;
  return (
    <Card testID="agreed-list" title="Bid and changes">
      <View>
        {entries.map((entry) => (
          <EntryRow key={entry.id} project={project} entry={entry} />
        ))}
      </View>
    </Card>
  );
}
