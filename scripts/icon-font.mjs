// Cuts Ionicons down to the icons that the source names, which are a tenth of the font: npm run icons
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const codePoints = require(`${IONICONS}/glyphmaps/Ionicons.json`);

const source = ['app', 'components', 'stores', 'lib']
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
  .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');
// Any quoted word that is an icon's name counts. One that only happens to be costs a few hundred bytes.
const quoted = new Set(source.match(/(?<=['"])[a-z-]+(?=['"])/g));
const names = Object.keys(codePoints)
  .filter((name) => quoted.has(name))
  .sort();

const glyphs = String.fromCodePoint(...names.map((name) => codePoints[name]));
const font = readFileSync(require.resolve(`${IONICONS}/Fonts/Ionicons.ttf`));
writeFileSync('assets/icons.ttf', await subsetFont(font, glyphs, { targetFormat: 'sfnt' }));

const lines = names.map((name) => `  '${name}': '\\u${codePoints[name].toString(16)}',`);
writeFileSync(
  'constants/icons.ts',
  `// Written by \`npm run icons\`, with assets/icons.ttf. To add an icon, use its Ionicons name in the source and run that.
// Ionicons is © Ionic, under the MIT License.

// prettier-ignore
export const GLYPHS = {
${lines.join('\n')}
};

export type IconName = keyof typeof GLYPHS;
`,
);
console.log(`${names.length} icons`);
