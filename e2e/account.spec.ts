import { readdirSync, readFileSync } from 'node:fs';

import { expectAccessible } from './support/access';
import { expectSync, PASSWORD, register, signIn, submitAccountForm } from './support/account';
import { enlargeText, expect, inFront, startAsPro, test } from './support/app';

const MAIL = 'test-results/data/mail';

const mailedCode = (email) =>
  readdirSync(MAIL)
    .map((file) => readFileSync(`${MAIL}/${file}`, 'utf8'))
    .find((mail) => mail.includes(email))
    .match(/code is (\d+)/)[1];

test('a forgotten password is reset with the mailed code, which signs out the other device', async ({
  page,
  secondDevice,
}) => {
  const email = await register(secondDevice);
  await page.setViewportSize({ width: 320, height: 568 });
  await enlargeText(page);
  await page.goto('/account');
  await submitAccountForm(page, { email: 'ana' });
  await expect(page.getByTestId('field-error')).toHaveText([/one email address/, /Enter your password/]);
  await expectAccessible(page);
  await submitAccountForm(page, { email, password: 'forgotten' });
  await expect(page.getByTestId('account-failure')).toContainText('password is wrong');

  await page.getByTestId('open-register').click();
  await inFront(page, 'account-email').fill('corrected@example.com');
  await page.getByRole('button', { name: 'I already have an account' }).click();
  await expect(page.getByTestId('register')).toHaveCount(0);
  await expect(inFront(page, 'account-email')).toHaveValue('corrected@example.com');
  await inFront(page, 'account-email').fill(email);
  await page.getByTestId('open-reset').click();
  await expect(inFront(page, 'account-email')).toHaveValue(email);
  await submitAccountForm(page, {});
  await inFront(page, 'account-code').waitFor();
  await submitAccountForm(page, { email: 'ana', code: '123', password: 'short' });
  await expect(page.getByTestId('field-error')).toHaveText([
    /one email address/,
    /8-digit code/,
    /at least 8 characters/,
  ]);
  await expectAccessible(page);
  await submitAccountForm(page, { email, code: mailedCode(email), password: 'a new password' });
  await expect(page.getByTestId('account-name')).toContainText(email);
  await expectSync(page, 'Sync needs Pro');
  await expectAccessible(page);

  await secondDevice.reload();
  await expect(secondDevice.getByTestId('account')).toContainText('You were signed out');
  await secondDevice.goto('/');
  await expect(secondDevice.getByTestId('signed-out')).toContainText('You were signed out');
  await expectAccessible(secondDevice);
  await secondDevice.getByTestId('signed-out-dismiss').click();
  await secondDevice.reload();
  await secondDevice.getByTestId('credit-badge').click();
  await expect(secondDevice.getByTestId('signed-out')).toHaveCount(0);
  await expectAccessible(secondDevice);
  await secondDevice.getByTestId('paywall-sign-in').click();
  await submitAccountForm(secondDevice, { password: 'a new password' });
  await expect(secondDevice.getByTestId('account-name')).toContainText(email);
});

test('"expire now" ends Pro on every device of the account', async ({ page, secondDevice }) => {
  const email = await register(page);
  await page.getByTestId('sync-plans').click();
  await page.getByTestId('paywall-buy').click();
  await expectSync(page, 'Everything is synced');
  await signIn(secondDevice, email);
  await expect(secondDevice.getByTestId('account-plan')).toContainText('Pro, ');
  await secondDevice.goto('/paywall');
  await secondDevice.getByTestId('paywall-restore').click();
  await expect(secondDevice.getByTestId('notice')).toContainText('Pro is already on, through your account');

  await page.goto('/sandbox');
  const told = page.waitForResponse(
    (reply) => reply.request().postDataJSON()?.receipt?.expiresAt <= Date.now(),
  );
  await page.getByTestId('sandbox-expire').click();
  await told;
  for (const device of [page, secondDevice]) {
    await device.goto('/account');
    await expectSync(device, 'Sync needs Pro');
    await expect(device.getByTestId('account-plan')).toContainText('Free plan');
  }
});

test('deleting the account needs its password, and ends it', async ({ page }) => {
  await startAsPro(page);
  const email = await register(page);
  await page.getByTestId('open-delete-account').click();
  await submitAccountForm(page, { password: 'not it' });
  await expect(page.getByTestId('account-failure')).toContainText('That password is wrong');
  await expectAccessible(page);
  await submitAccountForm(page, { password: PASSWORD });
  await expect(page.getByTestId('delete-account')).toHaveCount(0);

  await submitAccountForm(page, { email, password: PASSWORD });
  await expect(page.getByTestId('account-failure')).toContainText('password is wrong');
});
