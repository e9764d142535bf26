import type { Calculation } from '@/lib/calculation/calculation';
import type { Parsed } from '@/lib/measure/parsed';
import type { Body, Extra, Price } from '@/lib/records/bodies';
import { NEEDS_UPDATE, RecordError } from '@/lib/records/errors';
import type { RecordStore } from '@/lib/records/store';
import type { WriteBatch, Removed, Stamper } from '@/lib/records/write-batch';

import type { Library } from './library';
import type { Project, SavedCalculation } from './project';
import { readText, TEXT_RULES, withSuffix } from './text';

export type Details = Partial<Pick<Project, 'name' | 'client' | 'address' | 'phone' | 'notes'>>;

/** A project that exists, or one to create in the same action. */
export type Destination = { projectId: string } | { newName: string };

/** Enough for any trade's list, and well inside a record's size. */
const PRICES_CARRIED = 200;

function valid<T>({ value, error }: Parsed<T>): T {
  if (error !== undefined) throw new RecordError(error);
  return value;
}

const cleaned = <Field extends keyof typeof TEXT_RULES>(texts: Partial<Record<Field, string>>) =>
  Object.fromEntries(
    Object.entries<string | undefined>(texts).flatMap(([field, typed]) =>
      typed === undefined ? [] : [[field, valid(readText(TEXT_RULES[field as Field], typed))]],
    ),
  );

/** The price last typed for each material, and the last tax rate, in any project. */
function lastPrices(projects: readonly Project[]): Partial<Body<'project'>> {
  const latest = new Map<string, Price>();
  for (const price of projects.flatMap(({ prices }) => prices).sort((a, b) => b.at - a.at)) {
    if (!latest.has(price.material)) latest.set(price.material, price);
  }
  const [taxed] = [...projects].sort((a, b) => b.taxedAt - a.taxedAt);
  return {
    prices: [...latest.values()].filter(({ cents }) => cents !== null).slice(0, PRICES_CARRIED),
    taxRate: taxed?.taxRate ?? 0,
    taxedAt: taxed?.taxedAt ?? 0,
  };
}

/** Everything that a user can do to projects. Each resolves once it is stored, or rejects with a RecordError. */
export function createOperations(records: RecordStore, library: Library, { now, newId }: Stamper) {
  function projectAt(id: string): Project {
    const project = library.project(id);
    if (project?.standing === 'ordinary') return project;
    throw new RecordError(
      project?.standing === 'newer' ? `${NEEDS_UPDATE} this project.` : 'That project has been deleted.',
    );
  }

  function savedAt(id: string): SavedCalculation {
    const saved = library.calculation(id);
    if (!saved) throw new RecordError('That calculation has been deleted.');
    return saved;
  }

  function create(batch: WriteBatch, details: Details): string {
    const id = newId();
    batch.put('project', id, { ...cleaned(details), createdAt: now(), ...lastPrices(library.projects()) });
    return id;
  }

  /** Where a calculation goes: last in its project, whatever the clock says. */
  function place(batch: WriteBatch, to: Destination) {
    if ('newName' in to) return { projectId: create(batch, { name: to.newName }), createdAt: now() };
    const last = projectAt(to.projectId).calculations.at(-1);
    return { projectId: to.projectId, createdAt: Math.max(now(), (last?.createdAt ?? 0) + 1) };
  }

  const changeProject = (id: string, changes: (project: Project) => Partial<Body<'project'>>) =>
    records.edit((batch) => batch.put('project', id, changes(projectAt(id))));

  /** Later than every price typed so far, whatever the clock said then. */
  const nextPriceTime = () =>
    library
      .projects()
      .flatMap(({ prices, taxedAt }) => [taxedAt, ...prices.map(({ at }) => at)])
      .reduce((latest, at) => Math.max(latest, at + 1), now());

  return {
    createProject: (details: Details & { name: string }) => records.edit((batch) => create(batch, details)),

    editProject: (id: string, details: Details) => changeProject(id, () => cleaned(details)),

    setArchived: (id: string, archived: boolean) => changeProject(id, () => ({ archived })),

    duplicateProject: (id: string) =>
      records.edit((batch) => {
        const { name, calculations } = projectAt(id);
        const projectId = newId();
        batch.copy('project', id, projectId, {
          name: withSuffix(name, 'copy'),
          createdAt: now(),
          archived: false,
        });
        for (const saved of calculations) batch.copy('calculation', saved.id, newId(), { projectId });
        return projectId;
      }),

    deleteProject: (id: string) =>
      records.edit((batch) =>
        batch.removeProject(id, library.project(id)?.calculations.map((saved) => saved.id) ?? []),
      ),

    deleteCalculation: (id: string) => records.edit((batch) => [batch.remove(id) ?? []].flat()),

    undo: (removed: readonly Removed[]) =>
      records.edit((batch) => [...removed].reverse().forEach((each) => batch.undo(each))),

    save: (to: Destination, label: string, calculation: Calculation) =>
      records.edit((batch) => {
        const id = newId();
        const placed = place(batch, to);
        batch.put('calculation', id, { ...placed, ...cleaned({ label }), calculation });
        return { id, projectId: placed.projectId };
      }),

    editCalculation: (
      id: string,
      {
        label,
        note,
        ...rest
      }: Partial<Pick<Body<'calculation'>, 'label' | 'note' | 'excluded' | 'calculation'>>,
    ) =>
      records.edit((batch) =>
        batch.put('calculation', savedAt(id).id, {
          ...cleaned({ label, note }),
          ...rest,
          ...('excluded' in rest && { leftOutBy: undefined }),
        }),
      ),

    /** Resolves to the project that it went to, as does a copy. */
    moveCalculation: (id: string, to: Destination) =>
      records.edit((batch) => {
        const placed = place(batch, to);
        batch.put('calculation', savedAt(id).id, placed);
        return placed.projectId;
      }),

    copyCalculation: (id: string, to: Destination) =>
      records.edit((batch) => {
        const { label, projectId } = savedAt(id);
        const placed = place(batch, to);
        const renamed = placed.projectId === projectId && label ? { label: withSuffix(label, 'copy') } : {};
        batch.copy('calculation', id, newId(), { ...placed, ...renamed });
        return placed.projectId;
      }),

    /** For a material or an extra line. */
    setPrice: (id: string, line: string, cents: number | null) =>
      changeProject(id, ({ prices, extras }) =>
        extras.some((extra) => extra.id === line)
          ? { extras: extras.map((extra) => (extra.id === line ? { ...extra, cents } : extra)) }
          : {
              prices: [
                ...prices.filter(({ material }) => material !== line),
                { material: line, cents, at: nextPriceTime() },
              ],
            },
      ),

    setTaxRate: (id: string, taxRate: number) =>
      changeProject(id, () => ({ taxRate, taxedAt: nextPriceTime() })),

    /** Adds the line, or makes `changes` to the one with the same id. */
    putExtra: (id: string, extra: Extra, changes: Partial<Extra> = extra) =>
      changeProject(id, ({ extras }) => ({
        extras: extras.some((other) => other.id === extra.id)
          ? extras.map((other) => (other.id === extra.id ? { ...other, ...changes } : other))
          : [...extras, extra],
      })),

    removeExtra: (id: string, extraId: string) =>
      changeProject(id, ({ extras }) => ({ extras: extras.filter((extra) => extra.id !== extraId) })),
  };
}
