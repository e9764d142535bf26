import { grayscale, ParseSpeeds, PDFDocument, StandardFonts } from 'pdf-lib';

import { MARGIN_POINTS } from './paper';

const SIZE = 9;

/** Writes "Page 1 of 3" in each bottom margin. The document's own rule needs Chromium 131, and iOS ignores it. */
export async function numberPages(base64: string): Promise<Uint8Array> {
  const pdf = await PDFDocument.load(base64, { parseSpeed: ParseSpeeds.Fastest, updateMetadata: false });
  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  pdf.getPages().forEach((page, at, pages) => {
    const text = `Page ${at + 1} of ${pages.length}`;
    const x = page.getWidth() - MARGIN_POINTS - font.widthOfTextAtSize(text, SIZE);
    page.drawText(text, { x, y: (MARGIN_POINTS - SIZE) / 2, size: SIZE, font, color: grayscale(0.28) });
  });
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
