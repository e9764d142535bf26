import assert from 'node:assert/strict';

import app from '@/app.json';
import cases from '@/fixtures/calculators.json';
import { CATALOGUE } from '@/lib/calculators/catalogue';

import type { Phone } from './phone';
import { textOf, within } from './views';

/** Longer than the shield against a double tap. */
const PAUSE_MS = 1000;
const PROJECT = 'Alder Court';

const caseFor = (why: string) => cases.find((each) => each.why === why) ?? assert.fail(`No case: ${why}`);

/** Does a job on each screen, by touch and by link. `step` is told of each move before it is made. */
export async function walk(phone: Phone, step: (move: string) => void) {
  async function settle() {
    await phone.wait(PAUSE_MS);
    // The app catches what a screen or a handler throws, and shows it in one of these.
    const caught = phone.find(
      ({ props }) => props.testID === 'crash' || (props.testID === 'notice' && props.role === 'alert'),
    );
    if (caught) assert.fail(`The app shows: ${textOf(caught)}`);
  }
  async function tap(...testIDs: string[]) {
    for (const testID of testIDs) {
      step(`tap ${testID}`);
      const named = await phone.waitFor(testID);
      const view = within(named).find(({ props }) => props.accessible) ?? named;
      phone.touch(view, 'topTouchStart');
      await phone.wait(80);
      phone.touch(view, 'topTouchEnd');
      await settle();
    }
  }
  async function open(path: string) {
    step(`open ${path}`);
    const before = phone.screenText();
    phone.openLink(`${app.expo.scheme}://${path}`);
    await settle();
    const after = phone.screenText();
    assert(after && after !== before, 'No new screen opened.');
    assert.equal(after.includes('nothing at this link'), path === 'nowhere', after);
  }
  const keyIn = (field: string, feet: unknown) =>
    tap(`field-${field}`, ...[...String(parseInt(String(feet)))].map((digit) => `key-${digit}`), 'key-done');
  async function expectResult(primary = '') {
    const shown = textOf(await phone.waitFor('result-primary'));
    assert.equal(shown.replace(/\s*sheets$/, ''), primary);
  }
  async function expectDrawing(testID: string) {
    const parts = within(await phone.waitFor(testID)).map(({ name }) => name);
    assert(
      parts.includes('RNSVGText') && parts.some((name) => /^RNSVG(?:Path|Rect|Line)$/.test(name)),
      'No drawing.',
    );
  }

  const corner = caseFor('published, contractortalk.com');
  await tap('tile-right-angle');
  await keyIn('a', corner.fields.a);
  await keyIn('b', corner.fields.b);
  await tap('calculate');
  await expectResult(corner.primary);
  await expectDrawing('layout-diagram');

  await tap('back', 'tile-drywall');
  await keyIn('length', 9);
  const room = caseFor('published, calcady.com');
  await tap('back');
  await open(`calc/drywall?${new URLSearchParams(Object.entries(room.fields))}`);
  await tap('calculate');
  await expectResult(room.primary);
  await tap('hanging-plan');
  await expectDrawing('plan-drawing');

  await tap('back');
  await open('paywall');
  await tap('paywall-buy', 'save-to-project');
  phone.type(await phone.waitFor('new-project-name'), PROJECT);
  await tap('save-confirm');
  await open('projects');
  await tap('project-row', 'add-calculation', 'pick-rooms', 'next-Bedroom');
  await tap('key-9', 'key-next', 'key-8', 'key-next', 'rooms-done', 'plan-job');
  await phone.waitFor('job-plan');
  await tap('export-pdf');
  await phone.waitFor('pdf-preview');

  const id = [...phone.stored]
    .find(([key, text]) => key.startsWith('record/') && text.includes(PROJECT))?.[0]
    .split('/')
    .pop();
  assert(id, 'No project was stored.');
  for (const screen of ['arrange', 'change', 'suppliers', 'rooms']) await open(`projects/${id}/${screen}`);
  for (const path of ['settings', 'account', 'register', 'reset-password', 'sandbox', 'nowhere'])
    await open(path);
  await open(`project-details?id=${id}`);
  await open(`order-line?project=${id}`);
  for (const { type } of CATALOGUE) await open(`calc/${type}`);
}
