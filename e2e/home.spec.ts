import { expectAccessible } from './support/access';
import { enlargeText, expect, holdIdleTime, startAsPro, startWith, test } from './support/app';
import { startWithProject } from './support/saved-project';

const tiles = (page) => page.getByTestId(/^tile-/);
const boxesOf = (locator) =>
  locator.evaluateAll((all) => all.map((each) => each.getBoundingClientRect().toJSON()));

const HALL = ['Hall', 'paint', { length: 12, width: 10 }];

async function expectNoHoles(page) {
  const boxes = await boxesOf(tiles(page));
  const edge = Math.max(...boxes.map(({ right }) => right));
  for (const { top } of boxes) {
    const row = boxes.filter((box) => box.top === top);
    expect(row.at(-1).right).toBeCloseTo(edge, 0);
  }
}

test('a phone shows all eleven tiles, by category, with no holes and no scrolling', async ({ page }) => {
  await page.goto('/');
  await expect(tiles(page)).toHaveCount(11);
  for (const tile of await tiles(page).all()) await expect(tile).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Jobs in hand',
    'Finishes',
    'Layout and Math',
    'Framing',
    'Concrete and Masonry',
  ]);
  await expect(page.getByTestId('open-projects')).toContainText('Projects');
  await expectNoHoles(page);
});

for (const [width, height, scale] of [
  [390, 844, 1],
  [340, 700, 1],
  [320, 568, 1],
  [320, 568, 2],
  [1024, 768, 1],
]) {
  test(`Home holds with favorites and a long job name, at ${width} px and ${scale}× text`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await enlargeText(page, scale);
    await startWith(page, 'favourites', { types: ['drywall', 'paint', 'fraction', 'concrete'] });
    await startWithProject(page, 'Wolfeschlegelsteinhausenbergerdorff kitchen and bath', [HALL]);
    await page.goto('/');
    await page.getByTestId('job-in-hand').waitFor();
    await expect(tiles(page)).toHaveCount(11);
    await expect(page.getByTestId('open-projects')).toContainText('Projects');
    await expectNoHoles(page);
    await expectAccessible(page);
  });
}

test('the jobs in hand are one tap away, the latest first', async ({ page }) => {
  await startAsPro(page);
  await page.goto('/');
  await page.getByTestId('start-project').dblclick();
  await page.getByTestId('new-project-name').fill('Alder St');
  await page.keyboard.press('Enter');
  await page.getByTestId('section-rooms').waitFor();
  await page.goBack();
  await expect(page.getByTestId('job-in-hand')).toHaveText([/Alder St0 calculations/]);

  await page.getByTestId('open-projects').click();
  await page.getByTestId('create-project').click();
  await page.getByTestId('new-project-name').fill('Lot 9');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Lot 9');
  await page.goto('/');
  await expect(page.getByTestId('job-in-hand')).toHaveText([/Lot 9/, /Alder St/]);
  await page.getByTestId('job-in-hand').last().dblclick();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Alder St');
  await page.getByTestId('back').click();
  await expect(page).toHaveURL('/');
});

test('at 320 px and 2× text, "Start a project" fits the screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await enlargeText(page);
  await page.goto('/');
  await expect(page.getByTestId('start-project')).toBeInViewport({ ratio: 0.99 });
});

test('an archived project is not in hand', async ({ page }) => {
  await startWithProject(page, 'Done and paid', [HALL], { archived: true });
  await page.goto('/');
  await page.getByTestId('start-project').waitFor();
  await expect(page.getByTestId('job-in-hand')).toHaveCount(0);
});

test('Home does not wait for the records, and no tile moves when they arrive', async ({ page }) => {
  await startWithProject(page, 'Alder St', [HALL]);
  // The records are read in idle time, which is held back here.
  const releaseIdleTime = await holdIdleTime(page);
  await page.goto('/', { waitUntil: 'networkidle' });
  await page.getByTestId('jobs-unread').waitFor();
  await expect(tiles(page)).toHaveCount(11);
  const before = await boxesOf(tiles(page));
  await releaseIdleTime();
  await expect(page.getByTestId('job-in-hand')).toContainText('1 calculation');
  expect(await boxesOf(tiles(page))).toEqual(before);
});

test('the last jobs are there with the tiles, on a new install and before the records are read', async ({
  page,
}) => {
  await startAsPro(page);
  const releaseIdleTime = await holdIdleTime(page);
  await page.goto('/');
  await page.getByTestId('start-project').click();
  await releaseIdleTime();
  await page.getByTestId('new-project-name').fill('Alder St');
  await page.keyboard.press('Enter');
  await page.getByTestId('section-rooms').waitFor();
  await page.goBack();
  await expect(page.getByTestId('job-in-hand')).toHaveText([/Alder St0 calculations/]);

  // Each start holds the idle time back again.
  await page.goto('/');
  await page.getByTestId('job-in-hand').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Alder St');
});
