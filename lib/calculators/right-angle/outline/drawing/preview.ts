import type { Scene } from '@/lib/drawing/scene';
import type { Form } from '@/lib/forms/fields';
import { readForm } from '@/lib/forms/read-form';
import type { CalculationSettings } from '@/lib/settings';

import { FIELDS } from '../../fields';
import { rulerFor } from '../../ruler';
import { layOutPlot, type Plot } from '../plot';
import { drawPlan } from './scene';
import { wholeView } from './view';

const SIZE = { width: 300, height: 190 };

/** What the form puts on the ground, up to the first row of piers that doesn't fit. Null until the outline closes. */
export function previewPlot(form: Form, settings: CalculationSettings): Plot | null {
  const { input, errors } = readForm(FIELDS, form, settings);
  if (errors.some(({ path }) => !/^(?:rows|offsets)\./.test(path))) return null;
  const ruler = rulerFor(input.units, settings.fractionDenom);
  const badRows = errors.flatMap(({ path }) => (path.startsWith('rows.') ? Number(path.split('.')[1]) : []));
  const whole = errors.length ? null : layOutPlot(input, ruler);
  if (whole && !('errors' in whole)) return whole;
  const bare = {
    ...input,
    offset: null,
    offsets: [],
    pins: null,
    fromPin: null,
    setbackA: null,
    setbackB: null,
  };
  for (let count = Math.min(input.rows.length, ...badRows); count >= 0; count--) {
    const plot = layOutPlot({ ...bare, rows: input.rows.slice(0, count) }, ruler);
    if (!('errors' in plot)) return plot;
  }
  return null;
}

/** The outline with its piers, and with its lot line when `withLot`. */
export function previewScene(form: Form, settings: CalculationSettings, withLot = false): Scene | null {
  const plot = previewPlot(form, settings);
  if (!plot) return null;
  const stakes = plot.stakes.filter(({ kind }) => kind !== 'offset' && (withLot || kind !== 'pin'));
  const shown = { ...plot, stakes, offsets: [], lot: withLot ? plot.lot : null };
  return drawPlan(shown, wholeView(shown, SIZE.width, SIZE.height), null).scene;
}
