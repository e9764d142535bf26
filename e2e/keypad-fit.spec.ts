import { expectAccessible } from './support/access';
import { enlargeText, expect, linkTo, startAsPro, tapKeys, test } from './support/app';

test.use({ hasTouch: true });

/** The keys and the preview that are cut off, and the field if the sheet covers it. */
const hiddenParts = (page, field) =>
  page.evaluate((fieldID) => {
    const sheet = document.querySelector('[data-testid=keypad]');
    const boxOf = (element) => element.getBoundingClientRect();
    const parts = [...sheet.querySelectorAll('[role=button], [data-testid=keypad-preview]')];
    const cut = parts.filter((part) => {
      const { top, bottom, left, right } = boxOf(part);
      return top < 0 || left < 0 || bottom > innerHeight || right > innerWidth;
    });
    const well = fieldID && document.querySelector(`[data-testid="${fieldID}"]`);
    const isUnder = (cover) => boxOf(well).bottom > boxOf(cover).top && boxOf(well).right > boxOf(cover).left;
    const covered = well && (boxOf(well).top < 64 || [...sheet.children].some(isUnder)) ? [well] : [];
    return [...cut, ...covered].map((part) => part.dataset.testid);
  }, field);

for (const [width, height, scale] of [
  [844, 390, 1],
  [667, 375, 1],
  [320, 568, 2],
]) {
  test(`a room goes from the tape to a project at ${width}×${height}, ${scale * 100}% text`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await enlargeText(page, scale);
    await startAsPro(page);
    await page.goto('/');
    await page.getByTestId('tile-drywall').click();
    await page.getByTestId('field-length').click();
    for (const [name, keys] of [
      ['length', [..."11'11", '1/2', '1/4', '1/8', '1/16', '1/16']],
      ['width', [...'10']],
      ['height', [...'8']],
    ]) {
      await tapKeys(page, keys);
      await expect.poll(() => hiddenParts(page, `field-${name}`)).toEqual([]);
      if (name === 'width') await expectAccessible(page);
      await tapKeys(page, [name === 'height' ? 'done' : 'next']);
    }
    await page.getByTestId('calculate').click();
    // 44' of 8' wall is 352 sq ft, and 12.1 sheets with its waste.
    await expect(page.getByTestId('result-primary')).toHaveText('13 sheets');
    await page.getByTestId('save-to-project').click();
    await page.getByTestId('new-project-name').fill('Smith');
    for (const id of ['save-confirm', 'notice-action']) await page.getByTestId(id).click();
    await expect(page.getByTestId('calculation-row')).toContainText('13 sheets');

    // The fullest sheet: a row of turns, and then a choice of readings or a long cause as well.
    await page.goto(linkTo('right-angle', { mode: 'outline' }));
    await page.getByTestId('add-side').click();
    for (const keys of [[...'113/16'], ['clear', ..."9'", 'times', ..."9'"]]) {
      await tapKeys(page, keys);
      await expect.poll(() => hiddenParts(page)).toEqual([]);
      await expect(page.getByTestId('keypad').getByRole('heading')).toBeInViewport({ ratio: 1 });
    }
  });
}

test('a drag or a cancelled touch enters nothing, and a small slide is still a tap', async ({
  page,
  context,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await page.goto('/calc/concrete');
  await page.getByTestId('field-length').tap();
  await page.getByTestId('key-1').tap();
  const { x, y } = await page.getByTestId('key-5').boundingBox();
  const session = await context.newCDPSession(page);
  const send = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  for (const [slide, end, typed] of [
    [90, 'touchEnd', '1'],
    [0, 'touchCancel', '1'],
    [20, 'touchEnd', '15'],
  ]) {
    await send('touchStart', { x: x + 24, y: y + 40 });
    for (const share of [0.5, 1]) await send('touchMove', { x: x + 24, y: y + 40 - slide * share });
    await send(end);
    await expect(page.getByTestId('keypad-expression')).toHaveText(typed);
  }
});
