import * as v from 'valibot';

import { BODIES } from '@/lib/records/bodies';
import { dataOf, type StoredRecord } from '@/lib/records/record';
import type { RecordStore } from '@/lib/records/store';

import { positionOf } from './floors';
import { RECOVERED_ID, type Project, type SavedCalculation } from './project';

/** A field of a body that this release can't otherwise read. */
function peek({ body }: StoredRecord, field: string): string {
  const read = v.safeParse(v.object({ [field]: v.string() }), body);
  return (read.success && read.output[field]) || '';
}

export function savedFrom(stored: StoredRecord): SavedCalculation {
  const { id, updatedAt, syncState } = stored;
  const data = dataOf('calculation', stored) ?? {
    projectId: peek(stored, 'projectId'),
    label: peek(stored, 'label'),
    note: '',
    floor: peek(stored, 'floor'),
    excluded: false,
    createdAt: updatedAt,
    calculation: null,
  };
  return { ...data, id, updatedAt, syncState };
}

export function projectFrom(
  stored: StoredRecord | null,
  members: Iterable<SavedCalculation>,
  incomplete = false,
): Project {
  const calculations = [...members].sort((a, b) => positionOf(a) - positionOf(b) || (a.id < b.id ? -1 : 1));
  const parts = stored ? [stored, ...calculations] : calculations;
  const states = new Set(parts.map((part) => part.syncState));
  const data = stored && dataOf('project', stored);
  const name = stored ? peek(stored, 'name') || 'Project' : 'Recovered';
  return {
    ...(data ?? v.parse(BODIES.project, { name, createdAt: stored?.updatedAt ?? 0 })),
    id: stored?.id ?? RECOVERED_ID,
    standing: data ? 'ordinary' : stored ? 'newer' : 'recovered',
    calculations,
    editedAt: parts.reduce((latest, part) => Math.max(latest, part.updatedAt), 0),
    syncState: states.has('error') ? 'error' : states.has('pending') || incomplete ? 'pending' : 'synced',
    incomplete,
  };
}

/**
 * The records as projects. An edit rebuilds only the project that it touched, and only when that is next
 * asked for; everything else keeps its identity, so screens can compare by reference.
 */
export function createLibrary(records: RecordStore) {
  const heads = new Map<string, StoredRecord>();
  const saved = new Map<string, SavedCalculation>();
  const members = new Map<string, Map<string, SavedCalculation>>();
  const built = new Map<string, Project | null>();
  let listed: Project[] | null = null;
  let indexed = false;

  function index(id: string) {
    const stored = records.get(id);
    const before = saved.get(id);
    if (before) {
      saved.delete(id);
      members.get(before.projectId)?.delete(id);
      built.delete(before.projectId);
    }
    heads.delete(id);
    built.delete(id);
    if (!stored || stored.deleted) return;
    if (stored.kind === 'project') heads.set(id, stored);
    if (stored.kind !== 'calculation') return;
    const now = savedFrom(stored);
    saved.set(id, now);
    members.set(now.projectId, (members.get(now.projectId) ?? new Map()).set(id, now));
    built.delete(now.projectId);
  }

  function catchUp() {
    if (indexed) return;
    [heads, saved, members, built].forEach((map) => map.clear());
    records.all().forEach(({ id }) => index(id));
    indexed = true;
  }

  records.subscribe(({ cause, ids }) => {
    listed = null;
    built.delete(RECOVERED_ID);
    if (cause === 'load' || cause === 'switch') indexed = false;
    else if (indexed) ids.forEach(index);
  });

  function build(id: string): Project | null {
    const head = heads.get(id);
    if (head) return projectFrom(head, members.get(id)?.values() ?? [], records.incomplete().has(id));
    if (id !== RECOVERED_ID) return null;
    const strays = [...members].flatMap(([owner, own]) => (heads.has(owner) ? [] : [...own.values()]));
    return strays.length ? projectFrom(null, strays, records.incomplete().size > 0) : null;
  }

  function project(id: string): Project | null {
    catchUp();
    if (!built.has(id)) built.set(id, build(id));
    return built.get(id) ?? null;
  }

  return {
    project,
    /** In no particular order, archived and recovered included. */
    projects(): Project[] {
      catchUp();
      return (listed ??= [...heads.keys(), RECOVERED_ID].flatMap((id) => project(id) ?? []));
    },
    calculation(id: string): SavedCalculation | null {
      catchUp();
      return saved.get(id) ?? null;
    },
  };
}

export type Library = ReturnType<typeof createLibrary>;
