import { onceEach } from '@/lib/once-each';

import { titleOf, type Project } from './project';
import { folded, sortKey } from './text';

export const SORT_NAMES = ['edited', 'name', 'created'] as const;
export type Sort = (typeof SORT_NAMES)[number];
export const SORTS: Record<Sort, string> = { edited: 'Last edited', name: 'Name', created: 'Newest' };

/** `labels` are the calculations that the search matched, when the project's own words didn't. */
export type Found = { project: Project; labels: string[] };

const digitsOf = (text: string) => text.replace(/\D/g, '');

// A project is rebuilt whenever it changes, so its words never go stale.
const wordsOf = onceEach(({ name, client, address, phone, notes, calculations }: Project) => ({
  own: folded([name, client, address, phone, notes].join('\n')),
  phone: digitsOf(phone),
  sortName: sortKey(name),
  calculations: calculations.map((saved) => folded([titleOf(saved), saved.floor, saved.note].join('\n'))),
}));

const COMPARE: Record<Sort, (a: Project, b: Project) => number> = {
  edited: (a, b) => b.editedAt - a.editedAt,
  created: (a, b) => b.createdAt - a.createdAt,
  name(a, b) {
    const [first, second] = [wordsOf(a).sortName, wordsOf(b).sortName];
    return first === second ? 0 : first < second ? -1 : 1;
  },
};

/** Recovered work comes first, so that it is seen. */
export const sortProjects = (projects: readonly Project[], sort: Sort): Project[] =>
  [...projects].sort(
    (a, b) =>
      Number(b.standing === 'recovered') - Number(a.standing === 'recovered') ||
      COMPARE[sort](a, b) ||
      (a.id < b.id ? -1 : 1),
  );

/** Every word must be somewhere in the project or its calculations. A phone number matches however it is written. */
export function searchProjects(projects: readonly Project[], query: string): Found[] {
  const wanted = folded(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  if (!wanted.length) return projects.map((project) => ({ project, labels: [] }));
  return projects.flatMap((project) => {
    const { own, phone, calculations } = wordsOf(project);
    const isInPhone = (word: string) => /^[+(]?\d[\d().-]*$/.test(word) && phone.includes(digitsOf(word));
    const rest = wanted.filter((word) => !own.includes(word) && !isInPhone(word));
    if (!rest.length) return [{ project, labels: [] }];
    if (!rest.every((word) => calculations.some((text) => text.includes(word)))) return [];
    const having = (test: 'every' | 'some') =>
      project.calculations.filter((_, at) => rest[test]((word) => calculations[at]?.includes(word)));
    const whole = having('every');
    return [{ project, labels: (whole.length ? whole : having('some')).map(titleOf) }];
  });
}

/** The projects that a calculation can be saved or moved to, the last edited first. */
export const openProjects = (projects: readonly Project[]): Project[] =>
  sortProjects(
    projects.filter(({ standing, archived }) => standing === 'ordinary' && !archived),
    'edited',
  );

const MOST_LATEST = 5;

/** The projects last worked on, with no more of each than Home shows. */
export const latestJobs = (projects: readonly Project[]) =>
  openProjects(projects)
    .slice(0, MOST_LATEST)
    .map(({ id, name, calculations }) => ({ id, name, calculations: calculations.length }));

export function nameInUse(projects: readonly Project[], name: string, exceptId?: string): boolean {
  const wanted = folded(name);
  return projects.some((project) => project.id !== exceptId && folded(project.name) === wanted);
}
