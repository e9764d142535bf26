import { titleOf, type Project } from './project';
import { folded } from './text';

export const SORT_NAMES = ['edited', 'name', 'created'] as const;
export type Sort = (typeof SORT_NAMES)[number];
export const SORTS: Record<Sort, string> = { edited: 'Last edited', name: 'Name', created: 'Newest' };

/** `labels` are the calculations that the search matched, when the project's own words didn't. */
export type Found = { project: Project; labels: string[] };

type Words = { own: string; sortName: string; labels: string[] };

// A project is rebuilt whenever it changes, so its words never go stale.
const wordsByProject = new WeakMap<Project, Words>();

function wordsOf(project: Project): Words {
  const words = wordsByProject.get(project) ?? {
    own: folded(`${project.name}\n${project.client}\n${project.address}`),
    // Padded, so that Lot 9 comes before Lot 10.
    sortName: folded(project.name).replace(/\d+/g, (digits) => digits.padStart(12, '0')),
    labels: project.calculations.map((saved) => folded(titleOf(saved))),
  };
  wordsByProject.set(project, words);
  return words;
}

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

/** Every word must be in the project's name, client or address, or in one of its labels. */
export function searchProjects(projects: readonly Project[], query: string): Found[] {
  const wanted = folded(query).split(/\s+/).filter(Boolean);
  if (!wanted.length) return projects.map((project) => ({ project, labels: [] }));
  return projects.flatMap((project) => {
    const { own, labels } = wordsOf(project);
    const rest = wanted.filter((word) => !own.includes(word));
    if (!rest.length) return [{ project, labels: [] }];
    const matches = project.calculations.filter((_, at) => rest.every((word) => labels[at]?.includes(word)));
    return matches.length ? [{ project, labels: matches.map(titleOf) }] : [];
  });
}

/** The projects that a calculation can be saved or moved to, the last edited first. */
export const openProjects = (projects: readonly Project[]): Project[] =>
  sortProjects(
    projects.filter(({ standing, archived }) => standing === 'ordinary' && !archived),
    'edited',
  );

export function nameInUse(projects: readonly Project[], name: string, exceptId?: string): boolean {
  const wanted = folded(name);
  return projects.some((project) => project.id !== exceptId && folded(project.name) === wanted);
}
