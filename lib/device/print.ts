import { printToFileAsync } from 'expo-print';

import { numberPages } from '@/lib/report/page-numbers';
import { MARGIN_POINTS, withoutMarginText } from '@/lib/report/paper';

import { shareAsFile } from './files';

/** Prints the document to a Letter PDF, and opens the share sheet with it. */
export async function sharePdf(name: string, html: string): Promise<void> {
  const { base64 = '' } = await printToFileAsync({
    html: withoutMarginText(html),
    // The printed file itself lies where Expo Go on Android may not read.
    base64: true,
    // iOS takes its margins from here, and Android from the document.
    margins: { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS },
    // Android would otherwise print at the phone's text size, and push calculations off their pages.
    textZoom: 100,
  });
  await shareAsFile(name, 'pdf', await numberPages(base64, name));
}
