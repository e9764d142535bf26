import * as v from 'valibot';

import { BODIES } from '@/lib/records/bodies';
import { dataOf, type Entry } from '@/lib/records/entry';
import type { RecordStore } from '@/lib/records/store';

import { RECOVERED_ID, type Project, type SavedCalculation } from './project';

/** A field of a body that this release can't otherwise read. */
function peek({ body }: Entry, field: string): string {
  const read = v.safeParse(v.object({ [field]: v.string() }), body);
  return (read.success && read.output[field]) || '';
}

function savedFrom(entry: Entry): SavedCalculation {
  const { id, updatedAt, syncState } = entry;
  const data = dataOf('calculation', entry) ?? {
    projectId: peek(entry, 'projectId'),
    label: peek(entry, 'label'),
    note: '',
    excluded: false,
    createdAt: updatedAt,
    calculation: null,
  };
  return { ...data, id, updatedAt, syncState };
}

function projectFrom(entry: Entry | null, members: Iterable<SavedCalculation>): Project {
  const calculations = [...members].sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
  const parts = entry ? [entry, ...calculations] : calculations;
  const states = new Set(parts.map((part) => part.syncState));
  const data = entry && dataOf('project', entry);
  const name = entry ? peek(entry, 'name') || 'Project' : 'Recovered';
  return {
    ...(data ?? v.parse(BODIES.project, { name, createdAt: entry?.updatedAt ?? 0 })),
    id: entry?.id ?? RECOVERED_ID,
    standing: data ? 'ordinary' : entry ? 'newer' : 'recovered',
    calculations,
    editedAt: parts.reduce((latest, part) => Math.max(latest, part.updatedAt), 0),
    syncState: states.has('error') ? 'error' : states.has('pending') ? 'pending' : 'synced',
  };
}

/**
 * The records as projects. An edit rebuilds only the project that it touched, and only when that is next
 * asked for; everything else keeps its identity, so screens can compare by reference.
 */
export function createLibrary(records: RecordStore) {
  const heads = new Map<string, Entry>();
  const saved = new Map<string, SavedCalculation>();
  const members = new Map<string, Map<string, SavedCalculation>>();
  const built = new Map<string, Project | null>();
  let listed: Project[] | null = null;
  let indexed = false;

  function index(id: string) {
    const entry = records.get(id);
    const before = saved.get(id);
    if (before) {
      saved.delete(id);
      members.get(before.projectId)?.delete(id);
      built.delete(before.projectId);
    }
    heads.delete(id);
    built.delete(id);
    if (!entry || entry.deleted) return;
    if (entry.kind === 'project') heads.set(id, entry);
    if (entry.kind !== 'calculation') return;
    const now = savedFrom(entry);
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
    if (cause === 'load') indexed = false;
    else if (indexed) ids.forEach(index);
  });

  function build(id: string): Project | null {
    const head = heads.get(id);
    if (head) return projectFrom(head, members.get(id)?.values() ?? []);
    if (id !== RECOVERED_ID) return null;
    const strays = [...members].flatMap(([owner, own]) => (heads.has(owner) ? [] : [...own.values()]));
    return strays.length ? projectFrom(null, strays) : null;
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
