import { readdirSync, readFileSync } from 'node:fs';

import { isUnused, LIBRARIES } from './unused-parts';

const sourcesOf = (library) => {
  const root = `node_modules/${library}/${library === 'expo-router' ? 'build' : 'src'}`;
  return readdirSync(root, { recursive: true })
    .filter((file) => /(?<!\.d)\.[jt]sx?$/.test(file))
    .map((file) => ({ path: `${root}/${file}`, text: readFileSync(`${root}/${file}`, 'utf8') }));
};

/** The names that a library passes on from the parts that are cut. */
const namesCutFrom = (library) =>
  sourcesOf(library).flatMap(({ path, text }) =>
    [...text.matchAll(/export \{([^}]*)\} from '([^']+)'/g)]
      .filter(([, , request]) => isUnused(path, request))
      .flatMap(([, names]) => names.match(/\w+(?=\s*(?:,|$))/g)),
  );

it.each(Object.keys(LIBRARIES))('every cut from %s still finds its part, and none is used', (library) => {
  const { cut, used = [] } = LIBRARIES[library];
  const cutIn = sourcesOf(library)
    .filter(({ path, text }) =>
      [...text.matchAll(/(?:from |require\()['"]([^'"]+)/g)].some(([, request]) => isUnused(path, request)),
    )
    .map(({ path }) => path.replace(/^(?:[^/]+\/){3}|\.\w+$/g, ''));
  expect(cutIn.sort()).toEqual(Object.keys(cut).sort());
  expect(namesCutFrom(library).filter((name) => used.includes(name))).toEqual([]);
});

it('leaves Gesture Handler all that it takes from Reanimated', () => {
  const taken = sourcesOf('react-native-gesture-handler').flatMap(
    ({ text }) => text.match(/(?<=\bReanimated[?!]?\.)\w+/g) ?? [],
  );
  const cut = namesCutFrom('react-native-reanimated');
  expect(taken).toContain('setGestureState');
  expect(cut).toContain('FadeIn');
  expect(cut.filter((name) => taken.includes(name))).toEqual([]);
});
