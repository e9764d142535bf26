import app from '@/app.json';
import cases from '@/fixtures/calculators.json';

import { explore } from './explore';
import { fail } from './host';
import { linkQuery, type Phone } from './phone';
import { textOf, within } from './views';

const PROJECT = 'Alder Court';

export type Places = { routes: string[]; calculators: string[] };

const caseFor = (why: string) => cases.find((each) => each.why === why) ?? fail(`No case: ${why}`);

/** Does a job by touch, opens every route by link, and then tries every control. `step` is told of each move before it is made. */
export async function walk(phone: Phone, { routes, calculators }: Places, step: (move: string) => void) {
  async function tap(...testIDs: string[]) {
    for (const testID of testIDs) {
      step(`tap ${testID}`);
      await phone.tap(await phone.waitFor(testID));
      phone.expectNoProblem();
    }
  }
  async function open(path: string) {
    step(`open ${path}`);
    phone.openLink(`${app.expo.scheme}://${path}`);
    await phone.settle();
    phone.expectNoProblem();
    const text = phone.screenText();
    if (!text) fail('The screen is blank.');
    if (text.includes('nothing at this link') !== path.startsWith('nowhere'))
      fail(`The screen says: ${text}`);
  }
  const keyIn = (field: string, feet: unknown) =>
    tap(`field-${field}`, ...[...String(parseInt(String(feet)))].map((digit) => `key-${digit}`), 'key-done');
  async function expectResult(primary = '') {
    const shown = textOf(await phone.waitFor('result-primary'));
    if (shown.replace(/\s*sheets$/, '') !== primary) fail(`The result is ${shown}, and not ${primary}.`);
  }
  async function expectDrawing(testID: string) {
    const parts = within(await phone.waitFor(testID)).map(({ name }) => name);
    if (!parts.includes('RNSVGText') || !parts.some((name) => /^RNSVG(?:Path|Rect|Line)$/.test(name)))
      fail('No drawing.');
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
  await open(`calc/drywall?${linkQuery(room.fields)}`);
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
  if (!id) fail('No project was stored.');
  while (phone.screens().length > 1) await phone.swipeBack();
  const links = routes.map((route) =>
    route
      .replace(/\(\w+\)\/|\/?index$/g, '')
      .replace('+not-found', 'nowhere')
      .replace('[id]', id)
      .replace('[type]', 'drywall'),
  );
  for (const path of new Set([...links, ...calculators.map((type) => `calc/${type}`)])) {
    // A dialog takes its project from the query.
    await open(`${path}?${path.startsWith('calc') ? '' : `id=${id}&project=${id}`}`);
    while (phone.screens().length > 1) await phone.swipeBack();
  }
  const unseen = routes.filter((route) => !phone.routesShown.has(route));
  if (unseen.length) fail(`These routes did not open: ${unseen}`);

  await tap('tile-drywall', 'save-to-project', 'save-confirm', 'notice-action');
  await explore(phone, step);
}
