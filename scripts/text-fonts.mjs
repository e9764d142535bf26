// Copies Space Grotesk with every character but without its optional letter shapes, which are a third of it: npm run fonts
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';

import subsetFont from 'subset-font';

const SOURCE = 'node_modules/@expo-google-fonts/space-grotesk';
/** The OpenType features that text gets without asking. */
const keepFeatures = ['calt', 'ccmp', 'clig', 'kern', 'liga', 'locl', 'mark', 'mkmk', 'rlig'];
const everyCharacter = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code)).join('');

for (const weight of ['400Regular', '600SemiBold', '700Bold']) {
  const file = `SpaceGrotesk_${weight}.ttf`;
  const font = readFileSync(`${SOURCE}/${weight}/${file}`);
  const options = { targetFormat: 'sfnt', keepFeatures };
  writeFileSync(`assets/fonts/${file}`, await subsetFont(font, everyCharacter, options));
}
copyFileSync(`${SOURCE}/LICENSE_FONT`, 'assets/fonts/OFL.txt');
