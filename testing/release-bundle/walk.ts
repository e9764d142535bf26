import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';

import app from '@/app.json';
import cases from '@/fixtures/calculators.json';
import { CATALOGUE } from '@/lib/calculators/catalogue';

import { explore } from './explore';
import type { Phone } from './phone';
import { textOf, within } from './views';

const PROJECT = 'Alder Court';
const ROUTES = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => file.replace(/\.tsx$/, ''));

const caseFor = (why: string) => cases.find((each) => each.why === why) ?? assert.fail(`No case: ${why}`);

/** Does a job by touch, opens every route by link, and then tries every control. `step` is told of each move before it is made. */
export async function walk(phone: Phone, step: (move: string) => void) {
  function expectNoProblem() {
    const problem = phone.find(({ props }) => props.testID === 'notice' && props.role === 'alert');
    if (problem) assert.fail(`The app shows: ${textOf(problem)}`);
  }
  async function tap(...testIDs: string[]) {
    for (const testID of testIDs) {
      step(`tap ${testID}`);
      const named = await phone.waitFor(testID);
      await phone.tap(within(named).find(({ props }) => props.accessible) ?? named);
      expectNoProblem();
    }
  }
  async function open(path: string) {
    step(`open ${path}`);
    phone.openLink(`${app.expo.scheme}://${path}`);
    await phone.settle();
    expectNoProblem();
    const text = phone.screenText();
    assert(text, 'The screen is blank.');
    assert.equal(text.includes('nothing at this link'), path.startsWith('nowhere'), text);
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
  // The room opens in a calculator that is already further down the stack.
  await tap('save-confirm', 'notice-action', 'calculation-row');
  await expectResult(room.primary);
  await tap('back', 'add-calculation', 'pick-rooms', 'next-Bedroom');
  await tap('key-9', 'key-next', 'key-8', 'key-next', 'rooms-done', 'section-order', 'plan-job');
  await phone.waitFor('job-plan');
  await tap('export-pdf');
  await phone.waitFor('pdf-preview');

  const id = [...phone.stored]
    .find(([key, text]) => key.startsWith('record/') && text.includes(PROJECT))?.[0]
    .split('/')
    .pop();
  assert(id, 'No project was stored.');
  while (phone.screens().length > 1) await phone.swipeBack();
  const links = ROUTES.map((route) =>
    route
      .replace(/\(\w+\)\/|\/?index$/g, '')
      .replace('+not-found', 'nowhere')
      .replace('[id]', id)
      .replace('[type]', 'drywall'),
  );
  for (const path of new Set([...links, ...CATALOGUE.map(({ type }) => `calc/${type}`)])) {
    // A dialog takes its project from the query.
    await open(`${path}?${path.startsWith('calc') ? '' : `id=${id}&project=${id}`}`);
    while (phone.screens().length > 1) await phone.swipeBack();
  }
  assert.deepEqual(
    ROUTES.filter((route) => !phone.routesShown.has(route)),
    [],
    'Not every route opened.',
  );

  await tap('tile-drywall', 'save-to-project', 'save-confirm', 'notice-action');
  await explore(phone, step);
}
