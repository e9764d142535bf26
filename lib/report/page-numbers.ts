import { grayscale, ParseSpeeds, PDFDocument, StandardFonts } from 'pdf-lib';

import { MARGIN_POINTS } from './paper';

const SIZE = 9;

/** Writes the heading over each page and "Page 1 of 3" under it. iOS ignores the document's own rule. */
export async function numberPages(base64: string, heading: string): Promise<Uint8Array> {
  const pdf = await PDFDocument.load(base64, { parseSpeed: ParseSpeeds.Fastest, updateMetadata: false });
  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  // A standard font has only Western letters, and throws on any other.
  const letters = new Set(font.getCharacterSet());
  const isKnown = (letter: string) => letters.has(letter.codePointAt(0) ?? 0);
  // Nguyễn loses its marks, and not its vowel.
  const name = [...heading]
    .flatMap((letter) => (isKnown(letter) ? letter : [...letter.normalize('NFD')].filter(isKnown)))
    .join('');
  const look = { size: SIZE, font, color: grayscale(0.28) };
  pdf.getPages().forEach((page, at, pages) => {
    const text = `Page ${at + 1} of ${pages.length}`;
    const x = page.getWidth() - MARGIN_POINTS - font.widthOfTextAtSize(text, SIZE);
    page.drawText(text, { x, y: (MARGIN_POINTS - SIZE) / 2, ...look });
    page.drawText(name, { x: MARGIN_POINTS, y: page.getHeight() - (MARGIN_POINTS + SIZE) / 2, ...look });
  });
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
