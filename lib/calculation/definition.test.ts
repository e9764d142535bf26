import { INSTALLED_SETTINGS } from '@/lib/settings';

import { defineCalculator } from './calculator';
import { hasInputsOf } from './compare';

const LENGTH = { kind: 'length', label: 'Length', bare: 'ft' };
const inches = (length) => ({ gold: { label: '', text: '', quantity: length.valueOf() }, sentence: '' });

const first = defineCalculator({ version: 1, fields: { span: LENGTH }, compute: ({ span }) => inches(span) });
const second = defineCalculator({
  version: 2,
  fields: { walls: { kind: 'list', label: 'Walls', itemLabel: 'Wall', max: 4, fields: { length: LENGTH } } },
  migrate: { form: ({ span }) => ({ walls: [{ length: span }] }) },
  compute: ({ walls }) => inches(walls[0].length),
});

it("reads an earlier version's inputs through its migration, and none from a later one", () => {
  const stored = first.run('test', { span: `10' 6"` }, INSTALLED_SETTINGS);
  expect(second.inputOf(stored).walls[0].length.valueOf()).toBe(126);
  expect(hasInputsOf(second, stored, { walls: [{ length: '126"' }] }, INSTALLED_SETTINGS)).toBe(true);
  expect(first.inputOf(second.run('test', second.formOf(stored), INSTALLED_SETTINGS))).toBeNull();
});
