import { readdirSync, readFileSync } from 'node:fs';

import { isUnused, LIBRARIES, VALIBOT_USED, withoutUnusedExports } from './unused-parts';

const sourcesOf = (library) => {
  const folder = { 'expo-router': '/build', 'react-native': '' }[library] ?? '/src';
  const root = `node_modules/${library}${folder}`;
  return readdirSync(root, { recursive: folder !== '' })
    .filter((file) => /(?<!\.d)\.[jt]sx?$/.test(file))
    .map((file) => ({ file, path: `${root}/${file}`, text: readFileSync(`${root}/${file}`, 'utf8') }));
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
    .map(({ file }) => file.replace(/\.\w+$/, ''));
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

it("keeps only Valibot's used exports, each under the name that Valibot gives it", () => {
  const file = 'node_modules/valibot/dist/index.mjs';
  const exportsOf = (source) => /^export \{ (.*) \};$/m.exec(String(source))[1].split(/, ?/);
  const whole = readFileSync(file);
  expect(exportsOf(whole)).toEqual(expect.arrayContaining([...VALIBOT_USED, 'email']));
  expect(exportsOf(withoutUnusedExports(file, whole))).toEqual(VALIBOT_USED);
});
