import { expectAccessible } from './support/access';
import { expectSync, PASSWORD, register, signIn, submitAccountForm } from './support/account';
import { calculate, expect, startAsPro, tap, test } from './support/app';
import { fromMenu, saveResult } from './support/projects';
import { startWithProject } from './support/saved-project';

// 1,600 sq ft and 10% waste is 55 sheets of 32 sq ft.
const ROOM = { mode: 'area', wallArea: 1600 };
const rows = (page) => page.getByTestId('project-row');

async function startSynced(page) {
  await startAsPro(page);
  await startWithProject(page, 'Oak Street', [['Kitchen', 'drywall', ROOM]]);
  const email = await register(page);
  await expectSync(page, 'Everything is synced');
  return email;
}

/** Sets the company's name and logo. Resolves to the logo as the app shows it. */
async function brand(page, companyName) {
  await page.goto('/settings');
  await page.getByTestId('setting-companyName').fill(companyName);
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('choose-logo').click();
  await (await chooser).setFiles('assets/icon.png');
  return page.getByRole('img', { name: 'Your logo' }).getAttribute('src');
}

test('acceptance check 8: a save made offline is pending, then syncs to a second device', async ({
  page,
  context,
  secondDevice,
}) => {
  await startAsPro(page);
  const email = await register(page);
  const logo = await brand(page, 'Peña & Sons');
  await calculate(page, 'drywall', ROOM);

  await context.setOffline(true);
  await saveResult(page, { project: 'Oak Street', label: 'Kitchen' });
  await page.getByTestId('back').click();
  await page.getByTestId('open-projects').click();
  await expect(rows(page).getByTestId('sync-pending')).toBeVisible();
  await expectSync(page, 'waiting to sync');

  await context.setOffline(false);
  await expect(rows(page).getByTestId('sync-synced')).toBeVisible();
  await expectSync(page, 'Everything is synced');

  await signIn(secondDevice, email);
  await expectSync(secondDevice, 'Everything is synced');
  await secondDevice.goto('/');
  await expect(secondDevice.getByTestId('credit-badge')).toHaveText('Pro');
  await secondDevice.getByTestId('open-projects').click();
  await rows(secondDevice).filter({ hasText: 'Oak Street' }).click();
  await expect(secondDevice.getByTestId('calculation-row')).toContainText(/Kitchen.*55 sheets/);
  await secondDevice.goto('/settings');
  await expect(secondDevice.getByTestId('setting-companyName')).toHaveValue('Peña & Sons');
  await expect(secondDevice.getByRole('img', { name: 'Your logo' })).toHaveAttribute('src', logo);
});

test('acceptance check 10: a deleted project is gone here and on the other device', async ({
  page,
  secondDevice,
}) => {
  await signIn(secondDevice, await startSynced(page));
  await secondDevice.goto('/projects');
  await expect(rows(secondDevice)).toContainText('Oak Street');

  await page.goto('/projects');
  await expect(rows(page).getByTestId('sync-synced')).toBeVisible();
  await fromMenu(page, 'project', 'Oak Street', 'delete');
  await page.getByTestId('prompt-confirm').click();
  await expect(page.getByText('No projects yet')).toBeVisible();
  await expectSync(page, 'Everything is synced');

  await secondDevice.getByTestId('back').click();
  await secondDevice.getByTestId('open-projects').click();
  await expect(secondDevice.getByText('No projects yet')).toBeVisible();
});

test('a refused record shows its reason until Retry, and a 403 opens the Paywall', async ({ page }) => {
  const refuse = (status) =>
    page.route('**/sync/push', (route) =>
      route.fulfill({ status, json: { code: 'refused', message: 'Not today.' } }),
    );
  await refuse(422);
  await startAsPro(page);
  await startWithProject(page, 'Oak Street', []);
  await register(page);
  await page.goto('/projects');
  await expect(rows(page).getByTestId('sync-error')).toBeVisible();
  await expectSync(page, "1 change didn't syncNot today.");
  await expectAccessible(page);

  await refuse(403);
  await page.getByTestId('sync-retry').click();
  await page.getByTestId('paywall-close').click();
  await expectSync(page, 'Sync needs Pro');
  await expect(rows(page).getByTestId('sync-pending')).toBeVisible();
  await expect(page.getByTestId('paywall')).toHaveCount(0);

  await page.unrouteAll();
  await page.reload();
  await expect(rows(page).getByTestId('sync-synced')).toBeVisible();
});

test("the next account on a device gets none of the last one's projects or branding", async ({ page }) => {
  const first = await startSynced(page);
  await brand(page, 'Peña & Sons');
  await calculate(page, 'drywall', ROOM);
  await page.getByTestId('result-primary').waitFor();
  await page.goto('/account');
  await page.getByTestId('sign-out').click();
  await page.getByTestId('open-register').waitFor();
  await page.goto('/projects');
  await expectSync(page, 'Projects are on this device only');
  await expect(rows(page)).toContainText('Oak Street');

  await register(page);
  await expectSync(page, 'belongs to another account');
  await expect(page.getByTestId('account-plan')).toContainText('Free plan');
  await page.getByTestId('sync-plans').click();
  await page.getByTestId('paywall-buy').click();
  await expectSync(page, 'Everything is synced');
  await page.goto('/calc/drywall');
  await expect(page.getByTestId('calculate')).toBeVisible();
  await expect(page.getByText(/1,?600|55 sheets/)).toHaveCount(0);
  await page.goto('/projects');
  await expect(page.getByText('No projects yet')).toBeVisible();
  await page.goto('/settings');
  await expect(page.getByTestId('setting-companyName')).toHaveValue('');
  await expect(page.getByRole('img', { name: 'Your logo' })).toHaveCount(0);

  await page.goto('/account');
  await page.getByTestId('sign-out').click();
  await submitAccountForm(page, { email: first, password: PASSWORD });
  await expectSync(page, 'Everything is synced');
  await page.goto('/projects');
  await expect(rows(page)).toContainText('Oak Street');
  await page.goto('/calc/drywall');
  await expect(page.getByTestId('result-primary')).toHaveText('55 sheets');
});

test('branding typed on a new device gives way to the account on sign-in', async ({ page, secondDevice }) => {
  const email = await startSynced(page);
  const logo = await brand(page, 'Peña & Sons');
  await page.goto('/account');
  await expectSync(page, 'Everything is synced');
  await secondDevice.goto('/settings');
  await secondDevice.getByTestId('setting-companyName').fill('Pena');
  await secondDevice.getByTestId('setting-companyPhone').fill('555 0142');
  await signIn(secondDevice, email);
  await expectSync(secondDevice, 'Everything is synced');
  for (const device of [page, secondDevice]) {
    await device.goto('/settings');
    await expect(device.getByTestId('setting-companyPhone')).toHaveValue('555 0142');
    await expect(device.getByTestId('setting-companyName')).toHaveValue('Peña & Sons');
    await expect(device.getByRole('img', { name: 'Your logo' })).toHaveAttribute('src', logo);
  }
});

test('a logo from one device and a phone number from another are both kept', async ({
  page,
  secondDevice,
}) => {
  await signIn(secondDevice, await startSynced(page));
  await expectSync(secondDevice, 'Everything is synced');
  await secondDevice.route('**/sync/**', (route) => route.abort());
  const logo = await brand(page, 'Peña & Sons');
  await page.goto('/account');
  await expectSync(page, 'Everything is synced');
  await secondDevice.goto('/settings');
  await secondDevice.getByTestId('setting-companyPhone').fill('555 0142');
  await secondDevice.getByTestId('back').click();
  await secondDevice.getByTestId('open-projects').click();
  await expectSync(secondDevice, '1 change waiting to sync');
  await secondDevice.unrouteAll();
  for (const device of [secondDevice, page]) {
    await device.goto('/account');
    await expectSync(device, 'Everything is synced');
    await device.goto('/settings');
    await expect(device.getByTestId('setting-companyPhone')).toHaveValue('555 0142');
    await expect(device.getByRole('img', { name: 'Your logo' })).toHaveAttribute('src', logo);
  }
});

for (const [fate, loseOwner] of Object.entries({
  async 'is deleted here and hands its work on'(page) {
    await page.getByTestId('open-delete-account').click();
    await page.getByTestId('after-delete-hand-on').click();
    await submitAccountForm(page, { password: PASSWORD });
    await page.getByTestId('open-register').waitFor();
  },
  async 'is no longer known'(page) {
    await page.getByTestId('sign-out').click();
    await page.getByTestId('open-register').waitFor();
    await page.evaluate(() =>
      ['profiles', 'cursor/first', 'account'].forEach((key) => localStorage.setItem(key, '{')),
    );
  },
}))
  test(`when the first account ${fate}, the next is asked before it is sent anything`, async ({
    page,
    secondDevice,
  }) => {
    await startAsPro(secondDevice);
    const next = await register(secondDevice);
    await brand(secondDevice, 'Ben Drywall');
    await secondDevice.goto('/account');
    await expectSync(secondDevice, 'Everything is synced');
    await startSynced(page);
    await brand(page, 'Peña & Sons');
    await page.goto('/account');
    await loseOwner(page);

    await signIn(page, next);
    await expect(page.getByText('Is this work yours?')).toBeVisible();
    await secondDevice.goto('/projects');
    await expectSync(secondDevice, 'Everything is synced');
    await expect(secondDevice.getByText('No projects yet')).toBeVisible();

    await page.getByTestId('prompt-confirm').click();
    await expect(page.getByTestId('notice')).toContainText('Added to');
    await expectSync(page, 'Everything is synced');
    await secondDevice.reload();
    await expect(rows(secondDevice)).toContainText('Oak Street');
    await secondDevice.goto('/settings');
    await expect(secondDevice.getByTestId('setting-companyName')).toHaveValue('Ben Drywall');
  });

test("a deleted account's work goes only to its owner, with a second device's unsent note", async ({
  page,
  secondDevice,
}) => {
  const email = await startSynced(page);
  await signIn(secondDevice, email);
  await expectSync(secondDevice, 'Everything is synced');
  await secondDevice.route('**/sync/**', (route) => route.abort());
  await secondDevice.goto('/projects');
  await rows(secondDevice).click();
  await fromMenu(secondDevice, 'calculation', 'Kitchen', 'note');
  await secondDevice.getByRole('textbox').fill('Skylight');
  await secondDevice.getByTestId('prompt-confirm').click();
  await expectSync(secondDevice, '1 change waiting');
  await calculate(page, 'paint', { length: 17, width: 10, height: 8 });

  // The reply to the delete is lost.
  await page.route('**/account', async (route) =>
    route.request().method() === 'DELETE' ? route.fetch().then(() => route.abort()) : route.fallback(),
  );
  await page.goto('/account');
  await page.getByTestId('open-delete-account').click();
  await expectAccessible(page);
  await submitAccountForm(page, { password: PASSWORD });
  await expect(page.getByTestId('account-deleted')).toContainText('still on this device');

  await register(page);
  await expectSync(page, /synced|Pro/);
  await expect(page.getByTestId('unclaimed-work').or(page.getByText(email))).toHaveCount(0);
  await page.getByTestId('sign-out').click();

  await page.getByTestId('open-register').click();
  await submitAccountForm(page, { email, password: PASSWORD });
  await expect(page.getByText('Is this work yours?')).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId('prompt-confirm').click();
  await expect(page.getByTestId('notice')).toContainText('Added to');
  await page.getByTestId('sync-plans').click();
  await page.getByTestId('paywall-buy').click();
  await expectSync(page, 'Everything is synced');

  await secondDevice.unrouteAll();
  await secondDevice.goto('/account');
  await expect(secondDevice.getByTestId('account-deleted')).toBeVisible();
  await signIn(secondDevice, email);
  await secondDevice.getByRole('button', { name: 'Cancel' }).click();
  await expectAccessible(secondDevice);
  await secondDevice.getByTestId('unclaimed-work').click();
  await secondDevice.getByTestId('prompt-confirm').click();
  await expect(secondDevice.getByTestId('unclaimed-work')).toHaveCount(0);
  await expectSync(secondDevice, 'Everything is synced');

  await page.goto('/projects');
  await rows(page).click();
  await expect(page.getByTestId('calculation-row')).toContainText('Skylight');
  await page.goto('/calc/paint');
  await expect(page.getByTestId('field-length')).toContainText('17');
});

test('a project made after someone signed out goes to its maker, who can erase it with their account', async ({
  page,
}) => {
  const first = await startSynced(page);
  await page.getByTestId('sign-out').click();
  await page.getByTestId('open-register').waitFor();
  await calculate(page, 'drywall', ROOM);
  await saveResult(page, { project: 'Elm Street' });

  await register(page);
  await expect(page.getByText(/1 project made while signed out/).last()).toBeVisible();
  await page.getByTestId('prompt-confirm').click();
  await expect(page.getByTestId('notice')).toContainText('Added to');
  await page.goto('/projects');
  await expect(rows(page)).toHaveText([/Elm Street/]);

  await page.goto('/account');
  await page.getByTestId('open-delete-account').click();
  await page.getByTestId('after-delete-erase').click();
  await submitAccountForm(page, { password: PASSWORD });
  await expect(page.getByTestId('account-deleted')).toContainText('erased from this device');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Elm Street');
  await signIn(page, first);
  await page.goto('/projects');
  await expect(rows(page)).toHaveText([/Oak Street/]);
});

test('work that is "Not mine" waits for its owner, who can erase it', async ({ page }) => {
  const work = page.getByTestId('unclaimed-work');
  const isStored = () => page.evaluate(() => JSON.stringify(localStorage).includes('Oak Street'));
  const owner = await startSynced(page);
  await tap(page, 'open-delete-account', 'after-delete-hand-on');
  await submitAccountForm(page, { password: PASSWORD });
  await page.getByTestId('account-deleted').waitFor();

  await register(page);
  await tap(page, 'prompt-cancel', 'discard-work', 'pick-decline');
  await expect(work).toHaveCount(0);
  expect(await isStored()).toBe(true);
  await tap(page, 'sign-out', 'open-register');
  await submitAccountForm(page, { email: owner, password: PASSWORD });
  await tap(page, 'prompt-cancel', 'discard-work', 'pick-erase', 'prompt-cancel');
  await expect(work).toContainText('1 project');

  await tap(page, 'discard-work', 'pick-erase', 'prompt-confirm');
  await expect(work).toHaveCount(0);
  await expect.poll(isStored).toBe(false);
});
