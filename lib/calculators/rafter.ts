import type Fraction from 'fraction.js';

import { defineCalculator } from '@/lib/calculation/calculator';
import { namingMode } from '@/lib/forms/describe';
import { squareRoot, ZERO } from '@/lib/measure/exact';
import { formatLength, roundLength } from '@/lib/measure/format';

const NAMES = { common: 'Common', hip: 'Hip', valley: 'Valley' } as const;

const MODE = {
  kind: 'choice',
  label: 'Rafter',
  carry: true,
  options: [
    { value: 'common', label: NAMES.common },
    { value: 'hip', label: NAMES.hip },
    { value: 'valley', label: NAMES.valley },
  ],
} as const;

export const rafter = defineCalculator({
  version: 1,
  summary: namingMode(MODE),
  fields: {
    mode: MODE,
    run: {
      kind: 'length',
      label: 'Run',
      brief: 'run',
      hint: 'Level and square to the wall, out to the center of the ridge',
      bare: 'ft',
      usual: [12, 50 * 12],
    },
    pitch: {
      kind: 'decimal',
      label: 'Pitch',
      hint: 'Inches of rise per foot of run',
      max: 48,
      unit: '/12',
      written: /"? ?(?:(?:[/:-]|in|on|over|to) ?12"?(?: pitch)?|(?:per |\/)f(?:oo)?t|pitch)$|"$/,
      quick: ['4', '6', '8', '12'],
      carry: true,
    },
    overhang: {
      kind: 'length',
      label: 'Overhang (level)',
      brief: 'overhang',
      bare: 'in',
      offset: true,
      optional: true,
      usual: [3, 72],
      carry: true,
    },
  },
  compute({ mode, run, pitch, overhang }, { fractionDenom }, shown) {
    const slope = pitch.div(12);
    // A hip or valley crosses the plan at 45°, so its level length squared is twice the run's.
    const stretchSquared = slope.mul(slope).add(mode === 'common' ? 1 : 2);
    const along = (level: Fraction) =>
      roundLength(squareRoot(level.mul(level).mul(stretchSquared)), fractionDenom);
    const show = (inches: Fraction) => formatLength(inches, fractionDenom);
    const tail = overhang ?? ZERO;
    const total = along(run.add(tail));
    const toWall = along(run);
    const rise = { label: 'Rise', value: show(run.mul(slope)) };
    const plumb =
      Math.round((Math.atan(slope.valueOf() / (mode === 'common' ? 1 : Math.SQRT2)) * 1800) / Math.PI) / 10;
    const cuts = Object.entries({ 'Plumb cut': plumb, 'Seat cut': 90 - plumb });

    return {
      gold: {
        label: `${NAMES[mode]} rafter length`,
        text: show(total),
        quantity: total.valueOf(),
      },
      sentence: `For a run of ${shown('run')} at ${shown('pitch')} in 12, with ${
        tail.equals(0) ? 'no overhang' : `an overhang of ${shown('overhang')}`
      }.`,
      figures: tail.equals(0)
        ? [rise]
        : [
            { label: 'Ridge to wall', value: show(toWall) },
            // Both marks are measured from the ridge, so the tail is what lies between them on the tape.
            { label: 'Tail', value: show(total.sub(toWall)) },
            rise,
          ],
      sections: [
        {
          title: 'Cuts, in degrees off square',
          rows: cuts.map(([label, angle]) => ({ label, value: `${angle.toFixed(1)}°` })),
        },
      ],
      notes: ["The length is to the ridge's center line: shorten it for the ridge board."],
    };
  },
});
