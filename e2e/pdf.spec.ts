import { execFileSync } from 'node:child_process';
import { PDFDocument } from 'pdf-lib';

import cases from '@/fixtures/calculators.json';
import { numberPages } from '@/lib/report/page-numbers';
import { withoutPageRule } from '@/lib/report/paper';

import { calculate, expect, startAsPro, test } from './support/app';
import { catchPrinting, sharedPdf } from './support/printing';
import { startWithProject } from './support/saved-project';

const NAME = '<b>Smith & "Sons"</b>';
const TWO = [
  ['North wall', 'studs', { length: 20, corners: 2, openings: 1 }],
  ['Shed slab', 'concrete', { length: 10, width: 10, thickness: 4 }],
];

const preview = (page) => page.getByTestId('pdf-preview').contentFrame();

test.beforeEach(({ page }) => catchPrinting(page));

async function openPreview(page, id) {
  await page.goto(`/projects/${id}`);
  await page.getByRole('button', { name: 'Export PDF' }).click();
}

test('acceptance check 9: the PDF shows the company, both calculations and their gold quantities', async ({
  page,
  context,
}) => {
  await page.clock.setFixedTime(new Date(2027, 2, 9, 12));
  await startAsPro(page, new Date(2027, 3).getTime());
  const id = await startWithProject(page, NAME, TWO, { prices: [{ material: 'stud', cents: 398, at: 1 }] });
  await page.goto('/settings');
  await page.getByTestId('setting-companyName').fill('Ridgeline Builders');
  await page.getByTestId('setting-companyPhone').fill('(406) 555-0123');
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('choose-logo').click();
  await (await chooser).setFiles('assets/icon.png');
  await expect(page.getByTestId('logo')).toBeVisible();

  await openPreview(page, id);
  await context.setOffline(true);
  await expect(preview(page).getByRole('heading', { level: 1 })).toHaveText(NAME);
  await expect(preview(page).locator('article .gold')).toHaveText(['27 studs', '1.23 yd³']);
  await expect(preview(page).locator('article .gold').first()).toHaveCSS('color', 'rgb(251, 191, 36)');
  await expect(preview(page).locator('body')).not.toContainText('$');
  await page.getByTestId('pdf-prices').click();
  await expect(preview(page).locator('body')).toContainText('$107.46');

  const { name, pages, images } = await sharedPdf(page);
  expect(name).toBe(`${NAME} 2027-03-09`);
  expect(images).toMatch(/image +240 +240/);
  for (const text of [
    'Ridgeline Builders',
    '(406) 555-0123',
    NAME,
    'March 9, 2027',
    'Studs 27 studs $3.98 $107.46',
    'North wall',
    "Wall length 20'",
    'Shed slab',
    '1.23 yd³',
    '56 bags',
  ])
    expect(pages.join(' ')).toContain(text);
});

test('acceptance check 11: a lapsed subscriber views and exports, and saving shows the Paywall', async ({
  page,
}) => {
  await startAsPro(page, Date.now() - 60_000);
  const id = await startWithProject(page, 'Maple Street', TWO);
  await page.goto(`/projects/${id}`);
  await expect(page.getByTestId('calculation-row').first()).toContainText('27 studs');

  await openPreview(page, id);
  await expect(preview(page).getByRole('heading', { level: 1 })).toHaveText('Maple Street');
  expect((await sharedPdf(page)).pages.join(' ')).toMatch(/27 studs.*1\.23 yd³/);

  await calculate(page, 'stairs', { rise: 106 });
  await page.getByTestId('save-to-project').click();
  await expect(page.getByTestId('paywall')).toBeVisible();
});

test('100 calculations print in full, and none is split across pages', async ({ page }) => {
  const answered = cases.filter(({ error }) => !error);
  const jobs = Array.from({ length: 99 }, (_, at) => answered[at % answered.length]);
  const walls = Array.from({ length: 40 }, (_, at) => [`walls.${at}.length`, `14' 3 5/8"`]);
  const openings = Array.from({ length: 100 }, (_, at) =>
    Object.entries({ width: 3, height: 4, wall: (at % 40) + 1 }).map(([key, value]) => [
      `openings.${at}.${key}`,
      value,
    ]),
  );
  // The longest that a calculation gets: (4,576.67 − 1,200) × 1.1 ÷ 32 = 116.07.
  const fields = Object.fromEntries([['mode', 'walls'], ...walls, ...openings.flat()]);
  jobs.push({ type: 'drywall', fields, primary: '117' });
  const entries = jobs.map((job, at) => [`Room #${at + 1}#`, job.type, job.fields]);
  await page.goto(`/projects/${await startWithProject(page, NAME, entries)}/pdf`);

  const cards = preview(page).locator('article');
  await expect(cards).toHaveCount(100);
  const shown = await cards.allTextContents();
  const { pages } = await sharedPdf(page);
  expect(pages.filter((text) => !text.includes(NAME))).toEqual([]);

  // Columns interleave when read back, so each card is compared by the characters on its own page.
  const ink = (text) =>
    [
      ...text
        .toUpperCase()
        .normalize('NFKC')
        .replace(/[\s:-]/g, ''),
    ]
      .sort()
      .join('');
  const printed = pages.flatMap((text) =>
    text
      .replace(/Page \d+ of \d+/, '')
      .split(/(?=Room #)/)
      .filter((part) => part.startsWith('Room #')),
  );
  expect(printed).toHaveLength(100);
  jobs.forEach(({ primary }, at) => {
    expect(printed[at]).toContain(`Room #${at + 1}#`);
    expect(printed[at].slice(0, 90)).toContain(` ${primary} `);
    expect(ink(printed[at]), printed[at]).toBe(ink(shown[at]));
  });
});

test('an empty or missing project says so', async ({ page }) => {
  await page.goto(`/projects/${await startWithProject(page, 'Empty', [])}/pdf`);
  await expect(page.getByText('Nothing to export yet')).toBeVisible();
  await page.goto('/projects/gone/pdf');
  await expect(page.getByText("This project isn't here")).toBeVisible();
});

test("a phone's PDF gets its margins, and each page's name and number, once", async ({ page }) => {
  await openPreview(page, await startWithProject(page, NAME, [...TWO, ...TWO, ...TWO, ...TWO]));
  const paper = await page.context().newPage();
  const html = await page.getByTestId('pdf-preview').getAttribute('srcdoc');
  await paper.setContent(html);
  const asDesigned = await PDFDocument.load(await paper.pdf({ preferCSSPageSize: true }));
  // iOS lays the document out inside its print options' margins, and then applies any that the document has.
  await paper.setContent(withoutPageRule(html));
  const inside = await paper.pdf({ width: `${(612 - 80) / 72}in`, height: `${(792 - 80) / 72}in` });
  const insideOnLetter = await PDFDocument.load(inside);
  expect(insideOnLetter.getPageCount()).toBe(asDesigned.getPageCount());
  for (const sheet of insideOnLetter.getPages()) {
    sheet.setSize(612, 792);
    sheet.translateContent(40, 40);
  }
  const input = await numberPages(await insideOnLetter.saveAsBase64(), `${NAME} for Nguyễn 🏠`);

  const pages = execFileSync('pdftotext', ['-', '-'], { input, encoding: 'utf8' }).split('\f').slice(0, -1);
  expect(pages.length).toBeGreaterThan(1);
  expect(pages[0]).toContain('North wall');
  expect(pages.at(-1)).toContain(`${NAME} for Nguyen`);
  expect(pages.map((text) => text.match(/Page \d+ of \d+/g))).toEqual(
    pages.map((_, at) => [`Page ${at + 1} of ${pages.length}`]),
  );
});
