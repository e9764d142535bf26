import { expectAccessible } from './support/access';
import { calculate, expect, linkTo, startAsPro, startWith, test } from './support/app';

const DAY = 86_400_000;
const CORNER = { a: "32'", b: "24'" };

async function setSandbox(page, control) {
  await page.getByTestId('open-sandbox').click();
  await page.getByTestId(`sandbox-${control}`).click();
  await page.getByTestId('sheet-close').click();
}

test('acceptance check 6: at the free limit Calculate opens the Paywall, and fractions still work', async ({
  page,
}) => {
  await startWith(page, 'billing', { freeUsed: 14 });
  await page.goto(linkTo('right-angle', CORNER));
  await page.getByTestId('calculate').dblclick();
  await expect(page.getByTestId('result-primary')).toHaveText("40'");
  await page.getByTestId('save-to-project').click();
  await expect(page.getByTestId('paywall')).toContainText('Saving and editing projects needs Pro');

  // Nothing is filled in: the Paywall comes before validation.
  await calculate(page, 'drywall', {});
  await expect(page.getByTestId('paywall')).toContainText('sandbox and charge nothing');
  await expect(page.getByTestId('paywall')).toContainText('You have used your 15 free calculations');
  await expect(page.getByTestId('paywall')).not.toContainText('Saving');
  await expectAccessible(page);
  await page.getByTestId('paywall-close').click();
  // The browser's own step back would cancel a navigation begun before it.
  await expect(page).toHaveURL(/calc\/drywall/);
  await calculate(page, 'fraction', { mode: 'toFraction', decimal: '35.99' });
  await expect(page.getByTestId('result-primary')).toHaveText("3'");
});

test('acceptance check 7: buying the monthly plan shows Pro, back where the user was', async ({ page }) => {
  await startWith(page, 'billing', { freeUsed: 15 });
  await calculate(page, 'right-angle', CORNER);
  await page.getByTestId('plan-monthly').click();
  await page.getByTestId('paywall-buy').click();
  await page.getByTestId('calculate').click();
  await expect(page.getByTestId('result-primary')).toHaveText("40'");
  await page.goto('/');
  await expect(page.getByTestId('credit-badge')).toHaveText('Pro');
});

test('a cancelled or failed purchase stays on the Paywall and says so', async ({ page }) => {
  await page.goto('/paywall');
  for (const [control, message] of [
    ['cancel', 'was cancelled'],
    ['fail', 'failed'],
  ]) {
    await setSandbox(page, control);
    await page.getByTestId('paywall-buy').click();
    await expect(page.getByTestId('paywall-message')).toContainText(message);
  }
  await page.getByTestId('paywall-restore').click();
  await expect(page.getByTestId('paywall-message')).toContainText('No purchase');
  await page.getByTestId('paywall-close').click();
  await expect(page.getByTestId('credit-badge')).toHaveText('15 of 15 free left');
});

/** The browser says that it is offline, so no check runs, while the page itself can still load. */
const reportOffline = (page) =>
  page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));

test('Restore brings back a purchase that the store knows of', async ({ page }) => {
  await reportOffline(page);
  await startWith(page, 'sandbox', {
    receipt: { id: 'earlier', plan: 'yearly', expiresAt: Date.now() + 90 * DAY },
  });
  await page.goto('/');
  await page.getByText('15 of 15 free left').click();
  await page.getByTestId('paywall-restore').click();
  await expect(page.getByTestId('credit-badge')).toHaveText('Pro');
});

for (const [days, online, badge] of [
  [6.9, false, 'Pro'],
  [7.1, false, '11 of 15 free left'],
  [1, true, '11 of 15 free left'],
]) {
  test(`${days} days past expiry and ${online ? 'online' : 'offline'}, the badge reads ${badge}`, async ({
    page,
  }) => {
    const receipt = { id: 'earlier', plan: 'monthly', expiresAt: Date.now() - days * DAY };
    const fromStore = {
      isPro: true,
      plan: 'monthly',
      expiresAt: receipt.expiresAt,
      lastCheckedAt: receipt.expiresAt - DAY,
    };
    if (!online) await reportOffline(page);
    await startWith(page, 'sandbox', { receipt });
    await startWith(page, 'billing', { freeUsed: 4, receipt, fromStore });
    await page.goto('/');
    await page.waitForLoadState('networkidle');
    await expect(page.getByTestId('credit-badge')).toHaveText(badge);
  });
}

test('Pro spends no credits, and "expire now" ends it', async ({ page }) => {
  await startAsPro(page);
  await calculate(page, 'right-angle', CORNER);
  await page.goto('/paywall');
  await setSandbox(page, 'expire');
  await page.getByTestId('paywall-close').click();
  await expect(page.getByTestId('credit-badge')).toHaveText('15 of 15 free left');
});

test('a yearly plan is marked, and no tap takes its paid time away', async ({ page }) => {
  await page.goto('/paywall');
  await page.getByTestId('plan-yearly').click();
  await page.getByTestId('paywall-buy').click();
  await page.getByTestId('credit-badge').click();
  const standing = await page.getByText('You have Pro on the yearly plan').textContent();
  await expect(page.getByTestId('plan-yearly')).toContainText('Your plan');
  await page.getByTestId('plan-monthly').click();
  await expect(page.getByTestId('paywall-buy')).toContainText('Keep my plan');
  await page.getByTestId('paywall-buy').click();
  await page.getByTestId('credit-badge').click();
  await expect(page.getByText(standing)).toBeVisible();
});

test("Home's badge ends with the 7 days, while the app stays open", async ({ page }) => {
  await reportOffline(page);
  await page.clock.install();
  await startAsPro(page, Date.now() + DAY);
  await page.goto('/');
  await expect(page.getByTestId('credit-badge')).toHaveText('Pro');
  await page.clock.fastForward(9 * DAY);
  await expect(page.getByTestId('credit-badge')).toHaveText('15 of 15 free left');
});

test('an open Paywall offers a plan again once the clock has ended the last', async ({ page }) => {
  await page.clock.install();
  await startAsPro(page, Date.now() + DAY);
  await page.goto('/paywall');
  await expect(page.getByTestId('paywall-buy')).toContainText('Keep my plan');
  await page.clock.fastForward(9 * DAY);
  await expect(page.getByTestId('paywall-buy')).toContainText('Subscribe');
  await expect(page.getByTestId('paywall')).toContainText('Your subscription has ended');
});
