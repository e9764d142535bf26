import { projectIdOf } from '@/lib/records/deleted';
import type { StoredRecord } from '@/lib/records/record';
import type { RecordStore } from '@/lib/records/store';

import { agreementOf } from './agreement/agreement';
import { jobOf, type Job } from './job/job';
import { projectFrom, savedFrom, type Library } from './library';
import { formatMoney } from './money';
import { quantityText } from './order';
import type { Project } from './project';

export type OrderChange = { name: string; before: string; after: string };

export const BID_PRICE = 'Bid price';

function rowsOf({ order: { lines }, bid: { price } }: Job): Map<string, { name: string; text: string }> {
  const rows = new Map(lines.map((line) => [line.id, { name: line.name, text: quantityText(line) }]));
  return price === null ? rows : rows.set('', { name: BID_PRICE, text: formatMoney(price) });
}

/** Each quantity that differs, and then the price. */
export function compareJobs(before: Job, after: Job): OrderChange[] {
  const [old, next] = [rowsOf(before), rowsOf(after)];
  // An agreed price moves only by a change order.
  if (agreementOf(before.project)) [old, next].forEach((rows) => rows.delete(''));
  return [...new Map([...next, ...old])]
    .sort(([a], [b]) => Number(a === '') - Number(b === ''))
    .map(([id, { name }]) => ({
      name,
      before: old.get(id)?.text ?? 'none',
      after: next.get(id)?.text ?? 'none',
    }))
    .filter((change) => change.before !== change.after);
}

/**
 * What some edits would do to the order of each project that is here. A project whose order stays is left out.
 * `current` gives a project as it will be once its rooms have been worked again.
 */
export async function orderChanges(
  records: RecordStore,
  library: Library,
  edits: ReadonlyMap<string, StoredRecord>,
  current: (project: Project) => Promise<Project>,
) {
  const arriving = new Map<string, StoredRecord[]>();
  for (const stored of edits.values()) {
    for (const id of [stored, records.get(stored.id) ?? stored].map((each) => projectIdOf(each))) {
      if (!arriving.has(id)) arriving.set(id, []);
    }
    if (stored.kind === 'calculation' && !stored.deleted) arriving.get(projectIdOf(stored))?.push(stored);
  }
  const changed: { id: string; name: string; changes: OrderChange[] }[] = [];
  for (const [id, edited] of arriving) {
    const project = library.project(id);
    if (!project) continue;
    const members = [
      ...project.calculations.filter((saved) => !edits.has(saved.id)),
      ...edited.map(savedFrom),
    ];
    const after = projectFrom(edits.get(id) ?? records.get(id) ?? null, members, false, records.children(id));
    const changes = compareJobs(jobOf(await current(project)), jobOf(await current(after)));
    if (changes.length) changed.push({ id, name: project.name, changes });
  }
  return changed;
}
