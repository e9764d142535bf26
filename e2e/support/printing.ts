import { execFileSync } from 'node:child_process';

import { expect, test } from './app';

/** A headless browser has no print dialog, so this notes what the dialog was opened on. Call it before the app loads. */
export const catchPrinting = (page) =>
  page.addInitScript(() =>
    document.addEventListener(
      'load',
      ({ target }) => {
        if (!(target instanceof HTMLIFrameElement)) return;
        target.contentWindow.print = () => (window.printed = { html: target.srcdoc, name: document.title });
      },
      true,
    ),
  );

/** Taps Share on the PDF preview. Resolves to the document and the name that were offered for printing. */
export async function printedByShare(page) {
  await page.evaluate(() => delete window.printed);
  await page.getByTestId('pdf-share').click();
  return (await page.waitForFunction(() => window.printed)).jsonValue();
}

/** Taps Share, prints what it offered to a real PDF, and reads each page's text back. */
export async function sharedPdf(page, file = 'report.pdf') {
  const { html, name } = await printedByShare(page);
  expect(html).toBe(await page.getByTestId('pdf-preview').getAttribute('srcdoc'));

  const paper = await page.context().newPage();
  await paper.setContent(html);
  const path = test.info().outputPath(file);
  await paper.pdf({ path, preferCSSPageSize: true });
  await paper.close();
  const read = (tool, ...options) => execFileSync(tool, options, { encoding: 'utf8' });
  expect(read('pdfinfo', path)).toContain('612 x 792 pts');
  const pages = read('pdftotext', '-layout', path, '-').split('\f').slice(0, -1);
  return {
    name,
    pages: pages.map((text) => text.replace(/\s+/g, ' ')),
    images: read('pdfimages', '-list', path),
  };
}
