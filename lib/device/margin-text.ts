import { numberPages } from '@/lib/report/page-numbers';
import { withoutMarginText } from '@/lib/report/paper';

/** iOS ignores a document's own heading and page numbers, so they are written on the PDF afterwards. */
export const marginText = { beforePrinting: withoutMarginText, afterPrinting: numberPages };
