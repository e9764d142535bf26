import { numberPages } from '@/lib/report/page-numbers';
import { withoutPageRule } from '@/lib/report/paper';

/** iOS takes its margins from the print options, and the heading and page numbers are written in them afterwards. */
export const marginText = { beforePrinting: withoutPageRule, afterPrinting: numberPages };
