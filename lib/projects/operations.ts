import type { Calculation } from '@/lib/calculation/calculation';
import { sourceIn } from '@/lib/calculation/source';
import type { Parsed } from '@/lib/measure/parsed';
import type { Body, NumberedKind } from '@/lib/records/bodies';
import { NEEDS_UPDATE, RecordError } from '@/lib/records/errors';
import type { RecordStore } from '@/lib/records/store';
import type { WriteBatch, Removed, Stamper } from '@/lib/records/write-batch';
import { sameData } from '@/lib/same-data';

import { carriedOver, nextPriceTime } from './carried-over';
import { withFloorEdit, withoutFloorEdit, type FloorEdit } from './floor-choices';
import { positionOf } from './floors';
import { partInputs } from './job/catch-up';
import type { Library } from './library';
import { nextNumber, stands } from './numbered';
import { pricingOperations } from './pricing-operations';
import { titleOf, type Project, type RoomEdit, type SavedCalculation } from './project';
import { readText, TEXT_RULES, withSuffix } from './text';

export type Details = Partial<Pick<Project, 'name' | 'client' | 'address' | 'phone' | 'notes'>>;

/** A project that exists, or one to create in the same action. */
export type Destination = { projectId: string } | { newName: string };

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

/** Everything that a user can do to projects. Each resolves once it is stored, or rejects with a RecordError. */
export function createOperations(
  records: RecordStore,
  library: Library,
  { now, newId }: Stamper,
  deviceMark = () => 'A2A',
) {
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
    batch.put('project', id, {
      ...cleaned(details),
      createdAt: now(),
      createdOn: deviceMark(),
      ...carriedOver(library.projects()),
    });
    return id;
  }

  /** Where a calculation goes: last in its project, whatever the clock says. */
  function place(batch: WriteBatch, to: Destination) {
    const projectId = 'newName' in to ? create(batch, { name: to.newName }) : projectAt(to.projectId).id;
    const createdAt = (library.project(projectId)?.calculations ?? []).reduce(
      (latest, saved) => Math.max(latest, saved.createdAt + 1, Math.floor(positionOf(saved)) + 1),
      now(),
    );
    return { projectId, createdAt, position: undefined };
  }

  function sourceOf({ inputs }: Calculation, projectId: string) {
    const source = library.calculation(sourceIn(inputs)?.id ?? '');
    return source?.projectId === projectId ? { sourceId: source.id, floor: source.floor } : {};
  }

  /** A result that has only been worked again since, as in other lengths, is still the same room. */
  const holds = (
    saved: SavedCalculation | null,
    { calculation, label = saved?.label }: RoomEdit['changes'],
  ) =>
    saved?.label === label &&
    (!calculation ||
      (!!saved?.calculation &&
        sameData(partInputs(saved.calculation).others, partInputs(calculation).others)));

  /** The app's own edits give way to any that was made meanwhile. */
  function workAgain(batch: WriteBatch, edits: readonly RoomEdit[]) {
    for (const { saved, changes } of edits)
      if (sameData(library.calculation(saved.id)?.calculation, saved.calculation))
        batch.put('calculation', saved.id, changes, { automatic: true });
  }

  const changeProject = (id: string, changes: (project: Project) => Partial<Body<'project'>>) =>
    records.edit((batch) => batch.put('project', id, changes(projectAt(id))));

  const numberFor = (kind: NumberedKind, project: Project) =>
    nextNumber(library.children(project.id, kind), project, deviceMark());

  return {
    /** The number that the project's next record of this kind will take. */
    nextNumber: numberFor,

    /** Resolves to its id. It keeps a `number` that has been shown to someone, and a repeat of that is not stored. */
    addNumbered: <K extends NumberedKind>(
      kind: K,
      id: string,
      content: Body<K>['content'],
      number?: string,
    ) =>
      records.edit((batch) => {
        const project = projectAt(id);
        const stored = library.children<NumberedKind>(id, kind).find((other) => other.number === number);
        if (stored && stands(stored) && sameData(stored.content, content)) return stored.id;
        const recordId = newId();
        const numbered = {
          projectId: id,
          number: (!stored && number) || numberFor(kind, project),
          date: now(),
        };
        // TypeScript can't see that `content` goes with `kind`.
        batch.put(kind, recordId, { ...numbered, content } as Partial<Body<K>>);
        return recordId;
      }),

    setWithdrawn: (kind: NumberedKind, id: string, withdrawn: boolean) =>
      records.edit((batch) => {
        if (!records.read(kind, id)) throw new RecordError('That project has been deleted.');
        batch.put(kind, id, { withdrawnAt: withdrawn ? now() : undefined });
      }),

    createProject: (details: Details & { name: string }) => records.edit((batch) => create(batch, details)),

    editProject: (id: string, details: Details) => changeProject(id, () => cleaned(details)),

    setArchived: (id: string, archived: boolean) => changeProject(id, () => ({ archived })),

    duplicateProject: (id: string) =>
      records.edit((batch) =>
        batch.copy('project', id, {
          name: withSuffix(projectAt(id).name, 'copy'),
          createdAt: now(),
          createdOn: deviceMark(),
          archived: false,
        }),
      ),

    // The calculations are named because Recovered is no record, and so holds none.
    deleteProject: (id: string) =>
      records.edit((batch) =>
        batch.remove(...(library.project(id)?.calculations ?? []).map((saved) => saved.id), id),
      ),

    deleteCalculation: (...ids: string[]) => records.edit((batch) => batch.remove(...ids)),

    undo: (removed: readonly Removed[]) =>
      records.edit((batch) => [...removed].reverse().forEach((each) => batch.undo(each))),

    /** It takes the id of the work that it was made as, where that is free, so that Recent and ticks still lead to it. */
    save: (to: Destination, label: string, calculation: Calculation, floor?: string, workId?: string) =>
      records.edit((batch) => {
        const id = workId && !batch.get(workId) ? workId : newId();
        const placed = place(batch, to);
        batch.put('calculation', id, {
          ...placed,
          ...cleaned({ label, floor }),
          calculation,
          ...sourceOf(calculation, placed.projectId),
        });
        return { id, projectId: placed.projectId };
      }),

    editCalculation: (
      id: string,
      {
        label,
        note,
        floor,
        ...rest
      }: Partial<Pick<Body<'calculation'>, 'label' | 'note' | 'floor' | 'excluded' | 'calculation'>>,
    ) =>
      records.edit((batch) =>
        batch.put('calculation', savedAt(id).id, {
          ...cleaned({ label, note, floor }),
          ...rest,
          ...('excluded' in rest && { leftOutBy: undefined }),
        }),
      ),

    /** `leftOutBy` says why, where it is not as an alternative. */
    setLeftOut: (ids: readonly string[], excluded: boolean, leftOutBy?: string) =>
      records.edit((batch) =>
        ids.forEach((id) => batch.put('calculation', savedAt(id).id, { excluded, leftOutBy })),
      ),

    /** Resolves to the new ones' ids. `edits` are of the trades that some of the rooms had already. */
    addTrades: (
      added: readonly { source: SavedCalculation; calculation: Calculation }[],
      edits: readonly RoomEdit[],
    ) =>
      records.edit((batch) => {
        for (const { saved, changes } of edits)
          batch.put('calculation', savedAt(saved.id).id, changes, { manyRooms: true });
        return added.map(({ source, calculation }) => {
          const [id, { projectId, label, floor }] = [newId(), savedAt(source.id)];
          batch.put('calculation', id, {
            ...place(batch, { projectId }),
            label,
            floor,
            calculation,
            sourceId: source.id,
          });
          return id;
        });
      }),

    /** Resolves to the project that it went to, as does a copy. `trades` go with it. */
    moveCalculation: (id: string, to: Destination, trades: readonly string[] = []) =>
      records.edit((batch) => {
        const placed = place(batch, to);
        for (const each of [id, ...trades]) batch.put('calculation', savedAt(each).id, placed);
        return placed.projectId;
      }),

    /** Takes a move back, given the calculations as they were. */
    putBack: (...moved: SavedCalculation[]) =>
      records.edit((batch) => {
        for (const { id, projectId, createdAt, position } of moved)
          batch.put('calculation', savedAt(id).id, { projectId, createdAt, position });
      }),

    /** The two change places in the list. */
    swapCalculations: (earlierId: string, laterId: string) =>
      records.edit((batch) => {
        const [earlier, later] = [positionOf(savedAt(earlierId)), positionOf(savedAt(laterId))];
        batch.put('calculation', earlierId, { position: later });
        // A merge can leave two at one position.
        batch.put('calculation', laterId, { position: earlier < later ? earlier : later - 0.5 });
      }),

    /** All of the edits, or none if a room is no longer as they found it. */
    editRooms: (edits: readonly RoomEdit[], floors?: FloorEdit) =>
      records.edit((batch) => {
        if (floors?.choices.length)
          batch.put('project', floors.projectId, {
            floorChoices: withFloorEdit(projectAt(floors.projectId), floors),
          });
        for (const { saved, changes } of edits) {
          const { calculation, projectId } = savedAt(saved.id);
          if (projectId !== saved.projectId || !sameData(calculation?.inputs, saved.calculation?.inputs))
            throw new RecordError(
              `${titleOf(saved)} has just changed, so nothing was saved. Check it, and try again.`,
            );
          batch.put(
            'calculation',
            saved.id,
            { ...changes, ...cleaned({ label: changes.label }) },
            { manyRooms: true },
          );
        }
      }),

    /** A room that has been edited or deleted since stays as it now is. */
    undoRoomEdits: (edits: readonly RoomEdit[], floors?: FloorEdit, added: readonly string[] = []) =>
      records.edit((batch) => {
        batch.remove(...added);
        if (floors?.choices.length)
          batch.put('project', floors.projectId, {
            floorChoices: withoutFloorEdit(projectAt(floors.projectId), floors),
          });
        for (const { saved, changes } of edits) {
          const before = Object.keys(changes).map((name) => [name, saved[name as keyof typeof changes]]);
          if (library.calculation(saved.id) && holds(library.calculation(saved.id), changes))
            batch.put('calculation', saved.id, Object.fromEntries(before), { manyRooms: true });
        }
      }),

    catchUp: (id: string, changes: Partial<Body<'project'>>, edits: readonly RoomEdit[]) =>
      records.edit((batch) => {
        if (Object.keys(changes).length) batch.put('project', projectAt(id).id, changes, { automatic: true });
        workAgain(batch, edits);
      }),

    /** `edits` put the rooms in those lengths. */
    setLengths: (id: string, lengths: string, edits: readonly RoomEdit[]) =>
      records.edit((batch) => {
        batch.put('project', projectAt(id).id, { lengths });
        workAgain(batch, edits);
      }),

    forgetGrowth: (id: string) =>
      records.edit((batch) =>
        batch.put('project', projectAt(id).id, { orderGrew: undefined }, { automatic: true }),
      ),

    copyCalculation: (id: string, to: Destination, trades: readonly string[] = []) =>
      records.edit((batch) => {
        const { label, projectId } = savedAt(id);
        const placed = place(batch, to);
        const renamed = placed.projectId === projectId && label ? { label: withSuffix(label, 'copy') } : {};
        const sourceId = batch.copy('calculation', id, { ...placed, ...renamed });
        for (const trade of trades) batch.copy('calculation', savedAt(trade).id, { ...placed, sourceId });
        return placed.projectId;
      }),

    ...pricingOperations(records, projectAt, () => nextPriceTime(library.projects(), now())),

    setSpares: (id: string, spareEvery: number) => changeProject(id, () => ({ spareEvery })),

    /** An empty `supplier` is nobody. */
    sendLineTo: (id: string, line: string, supplier: string) =>
      changeProject(id, ({ sentTo }) => ({
        sentTo: [...sentTo.filter((other) => other.line !== line), { line, supplier }],
      })),
  };
}
