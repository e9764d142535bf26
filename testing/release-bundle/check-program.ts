import app from '@/app.json';

import type { Platform } from './bundles';
import { fail, runProgram } from './host';
import { createPhone } from './phone';
import { walk, type Places } from './walk';

export type Check = Places & { platform: Platform; modules: number[] };

runProgram(async ({ platform, modules, ...places }: Check) => {
  const phone = createPhone({ platform, config: app.expo });
  const moves = ['launch'];
  try {
    phone.launch();
    await walk(phone, places, (move) => moves.push(move));
    // A module runs only when it is first used, so this finds a fault in one that the walk does not reach.
    moves.push('run every module');
    phone.runModules(modules);
    await phone.settle();
  } catch (fault) {
    fail(`At: ${moves.slice(-3).join(', ')}\n${(fault as Error).stack ?? fault}`);
  }
  return moves.length;
});
