// Runs the Android and iOS release bundles against a stand-in for the native side. See docs/phones.md.
import assert from 'node:assert/strict';
import { Script } from 'node:vm';

import app from '@/app.json';

import { exportBundles, type Platform } from './bundles';
import { createPhone } from './phone';
import { walk } from './walk';

async function check(platform: Platform, source: string) {
  const phone = createPhone(platform, app.expo);
  const moves = ['launch'];
  try {
    phone.launch(new Script(source, { filename: platform }));
    await walk(phone, (move) => moves.push(move));

    // A module runs only when it is first used, so this finds a fault in one that the walk does not reach.
    moves.push('run every module');
    const ids = [...source.matchAll(/\},(\d+),\[[\w,]*\]\);$/gm)].map(([, id]) => Number(id));
    assert.equal(ids.length, source.match(/^__d\(/gm)?.length, 'Not every module was found.');
    phone.runModules(ids);
    await phone.wait(0);
    console.log(`${platform}: ${moves.length} moves and ${ids.length} modules passed.`);
  } catch (fault) {
    const stack = String((fault as Error).stack ?? fault);
    const line = Number(new RegExp(`${platform}:(\\d+)`).exec(stack)?.[1]);
    const code = source.split('\n')[line - 1] ?? '';
    console.error(`${platform} failed at: ${moves.slice(-3).join(', ')}\n${code.slice(0, 300)}\n${stack}`);
    process.exitCode = 1;
  }
}

async function main() {
  for (const [platform, source] of exportBundles('android', 'ios')) await check(platform, source);
}

void main();
