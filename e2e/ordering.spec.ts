import { expectAccessible } from './support/access';
import { copiedBy, expect, keyIn, startAsPro, tap, tapKeys, test } from './support/app';
import { startWithHouse } from './support/house';
import { catchPrinting, sharedPdf } from './support/printing';
import { changeRoom, downloadedBy, roomRow, shownOrder } from './support/projects';

/** An order's lines, as the yard reads them. */
const linesIn = (text) =>
  [...text.matchAll(/^([\d.]+) \w+: (.*)$/gm)].map(([, quantity, name]) => [name, Number(quantity)]);

/** Sends what the screen has set up, marks it as ordered, and resolves to its text. */
async function order(page, ...choices) {
  await tap(page, 'section-order', 'share-order', ...choices);
  const text = await copiedBy(page, 'supplier-text');
  await page.getByTestId('mark-ordered').dblclick();
  await expect(page.getByTestId('order-marked')).toBeVisible();
  return text;
}

test('a house is ordered floor by floor through its changes, and the orders add up to the job', async ({
  page,
  context,
}) => {
  test.slow();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await catchPrinting(page);
  await startAsPro(page);
  await page.goto(`/projects/${await startWithHouse(page, { address: '418 Alder Court' })}`);
  await tap(page, 'section-order', 'plan-job', 'plan-options', 'field-stock-4x14');
  await expect(page.getByTestId('board-tables')).toContainText("14'");

  await tap(page, 'share-order', 'order-floor-1st floor', 'deliver-on');
  await page.getByRole('button', { name: /Tomorrow/ }).click();
  await page.getByTestId('supplier-note').fill('Boom to the side door');
  await page.reload();
  await expect(page.getByTestId('supplier-note')).toHaveValue('Boom to the side door');
  await expectAccessible(page);
  await page.goBack();
  const first = await order(page);
  expect(first).toMatch(/Deliver on: \w+day.*For: 1st floor.*Note: Boom.*4×14.*Stock on 1st floor/s);
  expect(first).not.toMatch(/2nd floor|Bedroom/);

  await tap(page, 'section-rooms');
  const living = await roomRow(page, 'Living').innerText();
  await expect(roomRow(page, 'Bedroom')).toContainText("@ 14'");
  await tap(page, 'add-calculation', 'pick-rooms', 'floor-Basement', 'next-Bedroom');
  await tapKeys(page, [...'27', 'next', ...'13', 'next']);
  await tap(page, 'rooms-done', 'section-order', 'plan-options', 'field-stock-4x14');
  await expect(page.getByTestId('rooms-changed')).toContainText('Planned 7 rooms not yet ordered');
  await expect(page.getByTestId('still-to-order')).not.toContainText('4×14');
  await expect(page.getByTestId('over-ordered')).toHaveCount(0);
  await tap(page, 'section-rooms');
  expect(await roomRow(page, 'Living').innerText()).toBe(living);

  await changeRoom(page, 'Kitchen', () => keyIn(page, 'extraSheets', '3'));
  const short = await order(page, 'order-floor-1st floor');
  expect(linesIn(short)).toEqual([[expect.stringMatching(/^Drywall.*4×12$/), 3]]);
  expect(short).toContain('For: Kitchen (1st floor)\nIn addition to order 1');

  await changeRoom(page, 'Living', () => tap(page, 'field-finish', 'pick-5'));
  const rest = await order(page);
  await expect(page.getByTestId('still-to-order')).toHaveText('Still to orderNothing');
  const sums = {};
  for (const [name, quantity] of [first, short, rest].flatMap(linesIn))
    sums[name] = (sums[name] ?? 0) + quantity;
  const job = Object.entries(await shownOrder(page)).map(([name, text]) => [name, parseFloat(text)]);
  expect(sums).toEqual(Object.fromEntries(job));

  const sent = page.getByTestId('sent-order');
  await sent.nth(1).click();
  await tap(page, 'withdraw-order', 'prompt-confirm');
  await expect(page.getByTestId('still-to-order-total')).toHaveText('3 sheets');
  await expect(sent).toHaveText([/^Order 1\S* · Drywall yard/, /Withdrawn/, /^Order 3/]);
  await expectAccessible(page);
  await expect(page.getByTestId('notice-action')).toHaveText('Undo');
  await tap(page, 'export-pdf');
  await page.getByTestId('pdf-preview').waitFor();
  await expect(page.getByTestId('notice-action')).toHaveCount(0);

  await page.goto('/paywall');
  await tap(page, 'open-sandbox', 'sandbox-expire');
  await page.goto('/projects');
  await tap(page, 'project-row', 'section-order');
  await sent.first().click();
  expect(await copiedBy(page, 'sent-order-text')).toBe(first);
  await tap(page, 'sent-order-pdf');
  const { name, pages } = await sharedPdf(page);
  expect(name).toMatch(/^Alder Court order 1/);
  for (const [material, quantity] of linesIn(first)) expect(pages[0]).toContain(`${material} ${quantity} `);
  await page.goBack();
  const csv = await downloadedBy(page, () => tap(page, 'share-csv'));
  expect(csv.text).toMatch(/Order 1.*withdrawn.*Order 3.*Still to order/s);
  await tap(page, 'withdraw-order');
  await expect(page.getByTestId('paywall')).toBeVisible();
});
