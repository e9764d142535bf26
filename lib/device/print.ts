import { printToFileAsync } from 'expo-print';

import { MARGIN_POINTS } from '@/lib/report/paper';

import { shareAsFile } from './files';
import { marginText } from './margin-text';

/** Prints the document to a Letter PDF, and opens the share sheet with it. */
export async function sharePdf(name: string, html: string): Promise<void> {
  const { base64 = '' } = await printToFileAsync({
    html: marginText.beforePrinting(html),
    // The printed file itself lies where Expo Go on Android may not read.
    base64: true,
    // Only iOS reads these. Android takes its margins from the document.
    margins: { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS },
    // Android would otherwise print at the phone's text size, and push calculations off their pages.
    textZoom: 100,
  });
  await shareAsFile(name, 'pdf', await marginText.afterPrinting(base64, name));
}
