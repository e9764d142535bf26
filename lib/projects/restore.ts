import { dataOf, portable, type StoredRecord, type Portable } from '@/lib/records/record';
import type { RecordStore } from '@/lib/records/store';
import { sameData } from '@/lib/same-data';
import { INSTALLED_SETTINGS, type Settings } from '@/lib/settings';

import type { Backup } from './backup-file';
import { withSuffix } from './text';

/** `kept` is for what there can be only one of: the device's own differs from the backup's, and stays. */
type Single = 'none' | 'restored' | 'kept';

export type RestorePlan = {
  /** Projects first, so that a restore cut short strands no calculation. */
  records: Portable[];
  /** What each project gains, for the preview. */
  projects: { id: string; name: string; isNew: boolean; added: number; copies: number }[];
  identical: number;
  branding: Single;
};

/** The copy's id is the edit that it copies, so restoring the same file again finds it and adds no other. */
function copyOf(stored: StoredRecord, own: StoredRecord): Portable {
  const project = dataOf('project', stored);
  const saved = dataOf('calculation', stored);
  const body = Object.assign(
    {},
    stored.body,
    project && { name: withSuffix(project.name, '(restored)') },
    saved && {
      label: withSuffix(saved.label, '(restored)'),
      // Two versions of one room must not both be ordered.
      excluded: saved.excluded || saved.projectId === dataOf('calculation', own)?.projectId,
    },
  );
  return { ...portable(stored), id: stored.editId, editId: `${stored.editId.slice(0, 90)}.copy`, body };
}

export function planRestore(backup: Backup, find: (id: string) => StoredRecord | undefined): RestorePlan {
  const live = (id: string) => (find(id)?.deleted ? undefined : find(id));
  const plan: RestorePlan = { records: [], projects: [], identical: 0, branding: 'none' };
  const gains = new Map<string, RestorePlan['projects'][number]>();

  function gainOf(id: string, newName?: string) {
    const name = newName ?? dataOf('project', live(id))?.name ?? 'Recovered';
    const gain = gains.get(id) ?? { id, name, isNew: newName !== undefined, added: 0, copies: 0 };
    gains.set(id, gain);
    return gain;
  }

  const isProject = (stored: StoredRecord) => Number(stored.kind === 'project');
  for (const stored of [...backup.records].sort((a, b) => isProject(b) - isProject(a))) {
    const own = live(stored.id);
    if (stored.kind === 'branding') {
      if (!own) plan.records.push(portable(stored));
      if (!own || !sameData(own.body, stored.body)) plan.branding = own ? 'kept' : 'restored';
    } else if (own && (live(stored.editId) || sameData(own.body, stored.body))) {
      plan.identical++;
    } else {
      const record = own ? copyOf(stored, own) : portable(stored);
      plan.records.push(record);
      const name = dataOf('project', stored)?.name ?? 'Project';
      if (stored.kind === 'project') gainOf(record.id, own ? withSuffix(name, '(restored)') : name);
      if (stored.kind === 'calculation') {
        gainOf(dataOf('calculation', stored)?.projectId ?? '')[own ? 'copies' : 'added']++;
      }
    }
  }
  return { ...plan, projects: [...gains.values()] };
}

/** Plans again as it writes, since a sync may have run while the preview was open. */
export const restoreRecords = (records: RecordStore, backup: Backup): Promise<RestorePlan> =>
  records.edit((batch) => {
    const plan = planRestore(backup, batch.get);
    plan.records.forEach(batch.restore);
    return plan;
  });

/** A setting comes back only where this device still has it as installed. */
export function planSettings(backup: Backup, own: Settings): { changes: Partial<Settings>; outcome: Single } {
  const [now, installed]: Record<string, unknown>[] = [own, INSTALLED_SETTINGS];
  const differing = Object.entries(backup.settings ?? {}).filter(
    ([name, value]) => value !== now?.[name] && value !== installed?.[name],
  );
  const free = differing.filter(
    ([name]) => now?.[name] === installed?.[name] && !(name === 'wastePct' && own.wasteChosen),
  );
  return {
    changes: Object.fromEntries(free),
    outcome: free.length ? 'restored' : differing.length ? 'kept' : 'none',
  };
}
