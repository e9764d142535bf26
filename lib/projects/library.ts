import * as v from 'valibot';

import { onceEach } from '@/lib/once-each';
import { KINDS, ticksId, type Body, type Kind } from '@/lib/records/bodies';
import { parentIdOf } from '@/lib/records/deleted';
import { dataOf, type StoredRecord } from '@/lib/records/record';
import type { RecordStore } from '@/lib/records/store';

import { positionOf } from './floors';
import { inNumberOrder } from './numbered';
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

const withId = onceEach(({ data, id }: StoredRecord) => ({ ...data, id }));

const ofKind = <K extends Kind>(kind: K, children: readonly StoredRecord[]) =>
  children.filter((child) => dataOf(kind, child)).map(withId) as (Body<K> & { id: string })[];

const LISTS = ['calculations', 'orders', 'bids', 'changeOrders', 'ownCosts'] as const;

/** A list that is as it was stays the same object, so that what was worked out from it still stands. */
function keepingLists(project: Project, before?: Project | null): Project {
  const kept = LISTS.filter(
    (list) =>
      before?.[list].length === project[list].length &&
      project[list].every((item, at) => item === before[list][at]),
  );
  return { ...project, ...Object.fromEntries(kept.map((list) => [list, before?.[list]])) };
}

export function projectFrom(
  stored: StoredRecord | null,
  members: Iterable<SavedCalculation>,
  incomplete = false,
  children: readonly StoredRecord[] = [],
): Project {
  const calculations = [...members].sort((a, b) => positionOf(a) - positionOf(b) || (a.id < b.id ? -1 : 1));
  const parts = stored ? [stored, ...calculations, ...children] : calculations;
  const states = new Set(parts.map((part) => part.syncState));
  const data = stored && dataOf('project', stored);
  const name = stored ? peek(stored, 'name') || 'Project' : 'Recovered';
  return {
    ...(data ?? v.parse(KINDS.project.schema, { name, createdAt: stored?.updatedAt ?? 0 })),
    id: stored?.id ?? RECOVERED_ID,
    standing: data ? 'ordinary' : stored ? 'newer' : 'recovered',
    calculations,
    orders: inNumberOrder(ofKind('order', children)),
    bids: inNumberOrder(ofKind('bid', children)),
    changeOrders: inNumberOrder(ofKind('changeOrder', children)),
    ownCosts: inNumberOrder(ofKind('ownCost', children)),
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
  const built = new Map<string, Project | null>();
  const outdated = new Set<string>();
  let listed: Project[] | null = null;
  let indexed = false;

  function index(id: string) {
    const stored = records.find(id);
    for (const projectId of [id, saved.get(id)?.projectId, stored && parentIdOf(stored)])
      if (built.has(projectId ?? id)) outdated.add(projectId ?? id);
    saved.delete(id);
    heads.delete(id);
    if (!stored || stored.deleted) return;
    if (stored.kind === 'project') heads.set(id, stored);
    if (stored.kind === 'calculation') saved.set(id, savedFrom(stored));
  }

  function catchUp() {
    if (indexed) return;
    [heads, saved, built].forEach((map) => map.clear());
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
    const children = records.children(id);
    const members = children.flatMap((child) => saved.get(child.id) ?? []);
    if (head)
      return keepingLists(projectFrom(head, members, records.incomplete().has(id), children), built.get(id));
    if (id !== RECOVERED_ID) return null;
    const strays = [...saved.values()].filter(({ projectId }) => !heads.has(projectId));
    return strays.length ? projectFrom(null, strays, records.incomplete().size > 0) : null;
  }

  function project(id: string): Project | null {
    catchUp();
    if (outdated.delete(id) || !built.has(id)) built.set(id, build(id));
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
    /** The same object until they change. A tick rebuilds no project. */
    ticks: (calculationId: string): Body<'ticks'> | null => records.read('ticks', ticksId(calculationId)),
    /** A project's records of one kind, in no particular order. A change to any of them rebuilds the project. */
    children: <K extends Kind>(projectId: string, kind: K): (Body<K> & { id: string })[] =>
      ofKind(kind, records.children(projectId)),
  };
}

export type Library = ReturnType<typeof createLibrary>;
