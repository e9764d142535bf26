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
  await page.getByTestId('pdf-share').click();
  return (await page.waitForFunction(() => window.printed)).jsonValue();
}
