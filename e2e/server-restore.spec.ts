import { runMain, startServerProcess } from '@/server/src/testing/server-process';

import { expectSync, register, signIn } from './support/account';
import { expect, startAsPro, test as base } from './support/app';
import { fromMenu } from './support/projects';
import { startWithProject } from './support/saved-project';

// A restore ends every sign-in, so this test has a server of its own.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async server({}, provide, testInfo) {
    const settings = { DATA_DIR: testInfo.outputPath('data') };
    const file = testInfo.outputPath('monday.sqlite');
    const run = async (command) => expect((await runMain(settings, command, file).ended).code).toBe(0);
    let running = await startServerProcess(settings);
    const { address } = running;
    await provide({
      address,
      backUp: () => run('backup'),
      async restore() {
        await running.stop();
        await run('restore');
        running = await startServerProcess({ ...settings, PORT: new URL(address).port });
      },
    });
    await running.stop();
  },
  baseURL: ({ server }, provide) => provide(server.address),
});

test('after the server is restored, sign-ins have ended, and later deletes and edits stand', async ({
  page: a,
  secondDevice: b,
  server,
}) => {
  await startAsPro(a);
  // 640 and 320 sq ft with 10% waste are 22 and 11 sheets.
  const id = await startWithProject(a, 'Smith', [
    ['Den', 'drywall', { mode: 'area', wallArea: 640 }],
    ['Hall', 'drywall', { mode: 'area', wallArea: 320 }],
  ]);
  const email = await register(a);
  await expectSync(a, 'Everything is synced');
  await signIn(b, email);
  await expectSync(b, 'Everything is synced');
  await server.backUp();

  await a.goto(`/projects/${id}`);
  await fromMenu(a, 'calculation', 'Den', 'delete');
  await expect(a.getByTestId('calculation-row')).toHaveCount(1);
  await fromMenu(a, 'calculation', 'Hall', 'rename');
  await a.getByRole('textbox').fill('Entry');
  await a.getByTestId('prompt-confirm').click();
  await expect(a.getByTestId('calculation-row')).toContainText('Entry');
  await a.goto('/account');
  await expectSync(a, 'Everything is synced');
  await server.restore();

  for (const device of [a, b]) {
    await device.reload();
    await expect(device.getByTestId('account')).toContainText('You were signed out');
    await signIn(device, email);
    await expectSync(device, 'Everything is synced');
    await device.goto(`/projects/${id}`);
    await expect(device.getByTestId('calculation-row')).toHaveText([/Entry/]);
    await expect(device.getByTestId('job-sheets')).toHaveText('11');
  }
});
