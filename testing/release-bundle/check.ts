// Runs the Android and iOS release bundles against a stand-in for the native side. See docs/phones.md.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { CATALOGUE } from '@/lib/calculators/catalogue';

import { exportBundles, type Platform } from './bundles';
import type { Check } from './check-program';
import { onHermes, onNode } from './engine';
import type { Outcome } from './host';

const HERMES = process.env.HERMES;
const PROGRAM = join(__dirname, 'check-program.ts');

const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => file.replace(/\.tsx$/, ''));

async function check(platform: Platform, source: string) {
  const modules = [...source.matchAll(/\},(\d+),\[[\w,]*\]\);$/gm)].map(([, id]) => Number(id));
  assert.equal(modules.length, source.match(/^__d\(/gm)?.length, 'Not every module was found.');
  const given: Check = { platform, modules, routes, calculators: CATALOGUE.map(({ type }) => type) };
  const run = HERMES ? onHermes(HERMES, PROGRAM, source) : onNode(PROGRAM, source);
  const { found: moves, fault } = (await run(given)) as Outcome<number>;
  const name = `${platform} on ${HERMES ? 'Hermes' : 'Node'}`;
  if (!fault) return console.log(`${name}: ${moves} moves and ${modules.length} modules passed.`);
  const code = source.split('\n')[Number(/release:(\d+)/.exec(fault)?.[1]) - 1] ?? '';
  console.error(`${name} failed.\n${fault}\n${code.slice(0, 300)}`);
  process.exitCode = 1;
}

async function main() {
  for (const [platform, source] of exportBundles('android', 'ios')) await check(platform, source);
}

void main();
