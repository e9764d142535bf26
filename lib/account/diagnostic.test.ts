import { Diagnostic } from '@calc/contract';
import * as v from 'valibot';

import { toDiagnostic } from './diagnostic';

const APP = { appVersion: '1.0.0', platform: 'web' };
const MESSAGE = `Can't save "Mrs Okafor" at 12' 6"\n    at okafor.js:12:6`;

test.each([
  [
    'Chromium',
    `TypeError: ${MESSAGE}\n    at save (https://app.example/_expo/entry-ab12.js:7:120)\n    at https://app.example/calc/drywall?length=12:1:1`,
    'entry-ab12.js:7:120',
  ],
  ['Safari', 'save@https://app.example/_expo/entry-ab12.js:7:120\nmap@[native code]', 'entry-ab12.js:7:120'],
  [
    'Hermes on Android',
    `TypeError: ${MESSAGE}\n    at save (address at index.android.bundle:1:9042)`,
    'index.android.bundle:1:9042',
  ],
  [
    'Hermes on iOS',
    `TypeError: ${MESSAGE}\n    at save (address at /var/Application/6F1C-DEVICE/App.app/main.jsbundle:1:9042)`,
    'main.jsbundle:1:9042',
  ],
])('a stack from %s gives only the class and places in the code', (_, stack, frame) => {
  const diagnostic = toDiagnostic(Object.assign(new TypeError(MESSAGE), { stack }), APP);
  expect(diagnostic).toEqual({ ...APP, error: 'TypeError', frames: [frame] });
  expect(v.is(Diagnostic, diagnostic)).toBe(true);
});

test('a thrown value that is not an error is not quoted', () => {
  expect(toDiagnostic({ token: 'secret' }, APP)).toEqual({ ...APP, error: 'NotAnError', frames: [] });
});
