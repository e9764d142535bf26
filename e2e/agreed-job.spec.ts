import { expectAccessible } from './support/access';
import { expectSync, register, signIn } from './support/account';
import { copiedBy, expect, keyIn, startAsPro, tap, tapKeys, test } from './support/app';
import { startWithHouse } from './support/house';
import { catchPrinting, sharedPdf } from './support/printing';
import { changeRoom, downloadedBy, fromMenu, roomRow, shownOrder } from './support/projects';

const dollars = (cents) => (cents / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' });
const centsIn = async (locator) => Math.round(100 * (await locator.textContent()).replace(/[^\d.]/g, ''));

/** The square feet of board on a room's row. */
const boardIn = async (page, label) =>
  [...(await roomRow(page, label).innerText()).matchAll(/(\d+) @ (\d+)'/g)].reduce(
    (sum, [, sheets, feet]) => sum + 4 * sheets * feet,
    0,
  );

/** In cents, with 8.1875% tax on the goods and 20% markup. */
function priceOf(goods, labor) {
  const bought = goods.reduce((sum, [amount, each]) => sum + Math.round(Number(amount.toFixed(3)) * each), 0);
  const cost = bought + Math.round(bought * 0.081875) + labor;
  return cost + Math.round(cost * 0.2);
}

async function addRoom(page, floor, kind, length, width) {
  await tap(page, 'section-rooms', 'add-calculation', 'pick-rooms', `floor-${floor}`, `next-${kind}`);
  await tapKeys(page, [...length, 'next', ...width, 'next']);
  await tap(page, 'rooms-done');
}

/** Sends an order, marks it, and resolves to its lines. */
async function order(page, ...choices) {
  await tap(page, 'section-order', 'share-order', ...choices);
  const text = await copiedBy(page, 'supplier-text');
  expect(text).not.toContain('$');
  await tap(page, 'mark-ordered');
  await expect(page.getByTestId('order-marked')).toBeVisible();
  return [...text.matchAll(/^([\d.]+) \w+: (.*)$/gm)].map(([, quantity, name]) => [name, Number(quantity)]);
}

async function printed(page, file) {
  const { pages } = await sharedPdf(page, file);
  await page.goBack();
  return pages;
}

test('a job is bid, agreed, ordered and changed, and only its two change orders move the price', async ({
  page,
  context,
}) => {
  test.setTimeout(360_000);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await catchPrinting(page);
  await startAsPro(page);
  const id = await startWithHouse(page, { client: 'José Ortiz', address: '418 Alder Court' });
  await page.goto(`/projects/${id}`);
  const [agreed, pending] = [page.getByTestId('agreed-price'), page.getByTestId('pending-change')];

  await tap(page, 'section-order', 'plan-job', 'plan-options', 'field-stock-4x14');
  await expect(page.getByTestId('order-list')).toContainText('4×14');
  await tap(page, 'edit-prices');
  // Regular board is $0.50 a square foot in every length.
  for (const price of ['28', '30', '4', '6', '18', '8.1875']) await tapKeys(page, [...price, 'next']);
  await tap(page, 'section-bid');
  await expect(page.getByTestId('price-gaps')).toContainText('This is your own cost');
  await expect(page.getByTestId('accept-bid')).toHaveCount(0);
  await tap(page, 'client-bid');
  expect((await printed(page, 'no-price.pdf')).join()).not.toContain('$');

  await tap(page, 'edit-rates');
  for (const rate of ['.55', '.95', '20']) await tapKeys(page, [...rate, 'next']);
  await tap(page, 'edit-terms');
  await page.getByTestId('edit-exclusions').fill('Painting, permits and insulation.');
  await page.getByTestId('edit-payment').fill('A third at the start, and the rest when it is sanded.');
  await page.getByTestId('edit-license').fill('CSLB 1044712');
  await tap(page, 'form-save', 'bid-more');
  await expectAccessible(page);
  const bid = await centsIn(page.getByTestId('job-price'));
  await tap(page, 'client-bid');
  const offer = await printed(page, 'bid.pdf');
  expect(offer[0]).toMatch(/License CSLB 1044712.*Bid \d{5}-1 .*Price \$.* holds for 30 days/);
  expect(offer.join().match(/\$[\d,.]+\d/g)).toEqual([dollars(bid)]);
  await page.getByTestId('accept-bid').dblclick();
  await expect(agreed).toHaveText(dollars(bid));
  await expect(page.getByTestId('agreed-entry')).toHaveCount(1);

  const sent = await order(page, 'order-floor-1st floor');
  await addRoom(page, 'Basement', 'Hall', '25', '14');
  const basement = await boardIn(page, 'Hall 2');
  // 624 sq ft of wall and 350 of ceiling take screws, tape and compound at the published rates.
  const supplies = [
    [(624 * 28 + 350 * 35) / 32 / 238, 400],
    [(0.974 * 370) / 250, 600],
    [(0.974 * 10) / 4.5, 1800],
  ];
  const first = priceOf([[basement, 50], ...supplies], basement * (55 + 95));
  await expect(roomRow(page, 'Hall 2')).toContainText("@ 14'");

  await tap(page, 'section-order', 'plan-options', 'field-stock-4x14', 'edit-prices');
  await tapKeys(page, [...'41', 'done']);
  await tap(page, 'section-rooms');
  await expect(roomRow(page, 'Hall 2')).not.toContainText("@ 14'");
  const living = await boardIn(page, 'Living');
  await changeRoom(page, 'Kitchen', () => keyIn(page, 'extraSheets', '3'));
  const short = await order(page, 'order-floor-1st floor');
  expect(short).toEqual([[expect.stringMatching(/^Drywall/), 3]]);

  await tap(page, 'section-bid');
  await expect(agreed).toHaveText(dollars(bid));
  await expect(pending).toHaveText([/Hall 2.*Added/]);
  await expect(page.getByTestId('change-price')).toContainText(dollars(first));
  await tap(page, 'change-working');
  await expectAccessible(page);
  await page.getByTestId('make-change-order').dblclick();
  const [change] = await printed(page, 'change-1.pdf');
  expect(change.match(/\$[\d,.]+\d/g)).toEqual([first, bid, bid + first].map(dollars));

  await changeRoom(page, 'Living', () => tap(page, 'field-finish', 'pick-5'));
  // Half as much compound again on 920 sq ft, to a thousandth of a pail, and half as much finishing.
  const pails = [15, 10].map((gallons) => Number(((0.92 * gallons) / 4.5).toFixed(3)));
  const second = priceOf([[pails[0] - pails[1], 1800]], living * 47.5);
  await tap(page, 'section-bid', 'make-change-order');
  expect((await printed(page, 'change-2.pdf'))[0]).toMatch(/Change order 2.*Living.*finish level 5/);
  await expect(agreed).toHaveText(dollars(bid + first + second));
  await expect(pending).toHaveCount(0);

  const sums = {};
  for (const [name, quantity] of [...sent, ...short, ...(await order(page))])
    sums[name] = (sums[name] ?? 0) + quantity;
  const job = Object.entries(await shownOrder(page)).map(([name, text]) => [name, parseFloat(text)]);
  expect(sums).toEqual(Object.fromEntries(job));

  await page.goto('/paywall');
  await tap(page, 'open-sandbox', 'sandbox-expire');
  await page.goto(`/projects/${id}`);
  await tap(page, 'section-order');
  const csv = await downloadedBy(page, () => tap(page, 'share-csv'));
  expect(csv.text).toContain(`Total agreed,,,,${((bid + first + second) / 100).toFixed(2)}`);
  await tap(page, 'section-bid', 'client-bid');
  expect(await printed(page, 'agreed.pdf')).toEqual(offer);
});

test('change orders made apart on two devices are both kept, and work that both priced is charged once', async ({
  page: a,
  secondDevice: b,
}) => {
  test.slow();
  for (const device of [a, b]) await startAsPro(device);
  const id = await startWithHouse(a, { typedPrice: 2_000_000 });
  await signIn(b, await register(a));
  const open = async (device) => {
    await device.goto(`/projects/${id}`);
    await tap(device, 'section-bid');
  };
  async function charge(device, name, price) {
    await tap(device, 'add-labor');
    await device.getByTestId('edit-name').fill(name);
    await device.getByTestId('edit-cents').fill(price);
    await tap(device, 'form-save', 'make-change-order');
    await device.getByTestId('pdf-preview').waitFor();
    await device.goBack();
  }
  async function credit(device, price) {
    await tap(device, 'change-price');
    await tapKeys(device, [...price, 'done']);
    await tap(device, 'make-change-order');
    await device.getByTestId('pdf-preview').waitFor();
    await device.goBack();
  }
  await open(a);
  await tap(a, 'accept-bid', 'section-rooms');
  await fromMenu(a, 'calculation', 'Garage', 'delete');
  await tap(a, 'section-bid');
  await expectSync(a, /synced/i);
  await open(b);
  await expect(b.getByTestId('pending-change')).toHaveText([/Garage/]);

  for (const device of [a, b]) await device.context().setOffline(true);
  await credit(a, '900');
  await credit(b, '800');
  await charge(a, 'Haul away', '300');
  await charge(b, 'Texture', '50');
  for (const device of [a, b]) await device.context().setOffline(false);
  for (const device of [a, b, a]) {
    await open(device);
    await expectSync(device, /synced/i);
  }
  for (const device of [a, b]) {
    await expect(device.getByTestId('agreed-price')).toHaveText('$19,450.00');
    const entries = await device.getByTestId('agreed-entry').allInnerTexts();
    expect(new Set(entries.map((text) => text.split(':')[0])).size).toBe(5);
    expect(entries.filter((text) => text.includes('Not counted'))).toEqual([
      expect.stringContaining('−$800.00'),
    ]);
  }
});
