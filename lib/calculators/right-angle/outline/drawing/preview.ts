import type { Scene } from '@/lib/drawing/scene';
import type { Form } from '@/lib/forms/fields';
import { readForm } from '@/lib/forms/read-form';
import type { CalculationSettings } from '@/lib/settings';

import { FIELDS } from '../../fields';
import { rulerFor } from '../../ruler';
import { layOutPlot } from '../plan';
import { drawPlan } from './scene';
import { wholeView } from './view';

const SIZE = { width: 300, height: 190 };

/** Where the form puts its piers, up to the first row that doesn't fit. Null until the outline closes. */
export function previewPiers(form: Form, settings: CalculationSettings): Scene | null {
  const { input, errors } = readForm(FIELDS, form, settings);
  if (errors.some(({ path }) => !path.startsWith('rows.'))) return null;
  const ruler = rulerFor(input.units, settings.fractionDenom);
  const readable = Math.min(input.rows.length, ...errors.map(({ path }) => Number(path.split('.')[1])));
  for (let count = readable; count >= 0; count--) {
    const plot = layOutPlot({ ...input, rows: input.rows.slice(0, count), offset: null }, ruler);
    if (!('errors' in plot)) return drawPlan(plot, wholeView(plot, SIZE.width, SIZE.height), null).scene;
  }
  return null;
}
