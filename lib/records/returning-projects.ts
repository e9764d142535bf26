import { beforeDelete, projectIdOf, wentWith } from './deleted';
import { OUTLIVED_PROJECT, RETURNED, stampOf, withStamps } from './field-stamps';
import { editOver } from './merge';
import type { StoredRecord } from './record';
import type { Stamper } from './write-batch';

/**
 * A project that was edited after its delete comes back whole, and an edit of any of its calculations counts.
 * It reads only what is stored, so it can be run again at any time, on any device that kept the bodies.
 */
export function returningProjects(stamper: Stamper, records: readonly StoredRecord[]): StoredRecord[] {
  const projects = new Map(records.filter(({ kind }) => kind === 'project').map((each) => [each.id, each]));
  const calculations = records.filter(({ kind }) => kind === 'calculation');
  const back: StoredRecord[] = [];

  function bringBack(tombstone: StoredRecord, mark: string): StoredRecord | null {
    const last = beforeDelete(tombstone);
    const body = withStamps(tombstone.lastBody, { [mark]: tombstone.updatedAt });
    const live = last && editOver(stamper, tombstone, last, body);
    if (live) back.push(live);
    return live;
  }

  for (const calculation of calculations) {
    const project = projects.get(projectIdOf(calculation));
    // What came back only because its project did is no edit.
    const justFollowed = calculation.updatedAt === stampOf(calculation.body, OUTLIVED_PROJECT) + 1;
    const edited = !calculation.deleted && !calculation.restored && !justFollowed;
    if (edited && project?.deleted && calculation.updatedAt > project.updatedAt) {
      projects.set(project.id, bringBack(project, RETURNED) ?? project);
    }
  }
  for (const calculation of calculations) {
    const project = projects.get(projectIdOf(calculation));
    if (!calculation.deleted || !project || !wentWith(calculation, project.id)) continue;
    if (calculation.updatedAt <= stampOf(project.body, RETURNED)) bringBack(calculation, OUTLIVED_PROJECT);
  }
  return back;
}
