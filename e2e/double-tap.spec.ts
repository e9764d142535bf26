import { expect, inFront, linkTo, startAsPro, startWith, test } from './support/app';
import { doubleTap, stateOf } from './support/double-tap';
import { startWithProject } from './support/saved-project';
import { outline } from '../lib/calculators/right-angle/testing/site';

// Two devices go through the same steps, one with single taps and one with double taps, and must never differ.
// A step is a test id or a button's name. `=` marks a key that is meant to be tapped again, and so is tapped once.

const ROOM = { length: 12, width: 10, height: 8 };
const OUTLINE = linkTo('right-angle', { mode: 'outline' });
const noCredits = (page) => startWith(page, 'billing', { freeUsed: 15 });
const withProject = async (page) => {
  await startAsPro(page);
  await startWithProject(page, 'Smith', [
    ['Den', 'drywall', ROOM],
    ['Hall', 'drywall', { ...ROOM, length: 20 }],
  ]);
};

// prettier-ignore
const WALKS = [
  ['the Paywall', noCredits, linkTo('drywall', ROOM), ['calculate', 'paywall-close', 'calculate', 'open-sandbox', 'sheet-close', 'paywall-buy', 'calculate']],
  ['the keypad', null, '/', ['tile-drywall', 'field-length', '=key-9', 'key-next', '=key-7', 'key-done', 'field-height', 'key-next', 'clear', 'notice-action', 'back']],
  ['a layout', null, linkTo('right-angle', { a: 16, b: 12 }), ['field-measured', '=key-2', '=key-0', 'key-next', 'measure-again', 'key-done', 'swap-held']],
  ['lists and folds', null, linkTo('drywall', ROOM), ['field-ceiling', /^Bead and openings/, 'add-opening', 'pick-other', 'remove-opening', 'room-to-walls', 'item-walls.1', 'duplicate-wall', 'remove-wall', 'add-wall', 'key-done']],
  ['saving', withProject, linkTo('drywall', ROOM), ['calculate', 'save-to-project', 'sheet-close', 'save-to-project', 'save-confirm', 'notice-action', 'back', 'save-to-project', 'save-next']],
  ['a project', withProject, '/projects', ['project-row', 'section-order', 'edit-prices', 'key-done', 'add-line', /^Cancel$/, 'export-pdf', 'back', 'section-rooms', 'add-calculation', 'pick-stairs', 'back', 'calculation-row', 'back']],
  ['menus', withProject, '/projects', ['project-menu', 'pick-rename', 'prompt-confirm', 'project-menu', 'pick-details', 'form-save', 'project-menu', 'pick-duplicate', 'project-menu', 'pick-delete', 'prompt-confirm', 'notice-action', 'project-sort', 'pick-name', 'create-project', 'prompt-cancel', 'backup-menu', 'sheet-close']],
  ['Home', null, '/', [/^Settings$/, 'back', /^Account$/, 'back', /^Projects$/, 'back', 'credit-badge', 'paywall-close']],
  ['jobs in hand', withProject, '/', ['job-in-hand', 'calculation-row', 'hanging-plan', 'back', 'back', 'back']],
  ['a first job', startAsPro, '/', ['start-project', 'prompt-cancel']],
  ['the hanging plan', null, linkTo('drywall', ROOM), ['calculate', 'hanging-plan', 'plan-zoom', 'plan-zoom', 'surface-piece-A', 'next-surface', 'plan-surface-0', 'back']],
  ['a walk ended by Close', null, OUTLINE, ['add-side', '=key-9', 'turn-left', '=key-7', 'turn-close', 'item-sides.1', 'remove-side']],
  ['a walk ended by its last turn', null, OUTLINE, ['add-side', '=key-9', 'turn-left', '=key-7', 'key-next', '=key-9', 'turn-left', '=key-7', 'turn-left']],
  ['a walk ended by Next', null, OUTLINE, ['add-side', '=key-9', 'key-next', '=key-7', 'key-next', '=key-9', 'key-next', '=key-7', 'key-next']],
  ['a stake-out', null, linkTo('right-angle', outline('40 left 30 left 40 left 30 left')), [/^Piers and posts/, 'add-row', 'remove-row', 'calculate', 'stake-set', 'stake-check', '=key-9', 'key-next', 'keypad-cancel', 'step-back', 'stake-check', '=key-4', '=key-1', 'key-next', 'check-again', 'key-done', 'tick-C', 'stake-D', 'clear-ticks']],
];

const controlFor = (page, step) =>
  typeof step === 'string'
    ? inFront(page, step.replace('=', ''))
    : page.getByRole('button', { name: step }).last();

/** Times differ between the devices, and a notice fades on its own. */
async function seenOn(page) {
  const state = await stateOf(page);
  const notice = (await page.locator('[role=status]:has([aria-label=Dismiss])').allInnerTexts())[0] ?? '';
  return {
    ...state,
    address: state.address.replace(/[\da-f-]{36}/, ''),
    words: state.words.replace(notice, '').replace(/\d+:\d\d [AP]M|\s+/g, ''),
  };
}

test.use({ hasTouch: true });

// A glove can stay down until after the shield's time is up.
const TAPS = [
  { by: 'touch', gapMs: 100 },
  { by: 'touch', gapMs: 400, heldMs: 300 },
  { by: 'mouse', gapMs: 400 },
];

for (const taps of TAPS) {
  for (const [name, prepare, link, steps] of WALKS) {
    test(`${taps.by} taps ${taps.gapMs} ms apart are one press: ${name}`, async ({
      page,
      secondDevice: once,
    }) => {
      await page.clock.install();
      for (const device of [once, page]) {
        await prepare?.(device);
        await device.goto(link);
      }
      for (const step of steps) {
        await controlFor(once, step).click();
        if (String(step).startsWith('=')) await controlFor(page, step).click();
        else await doubleTap(page, controlFor(page, step), taps);
        await expect(page.getByTestId('tap-shield')).toHaveCount(0);
        const difference = async () => {
          const [single, double] = await Promise.all([seenOn(once), seenOn(page)]);
          return JSON.stringify(single) === JSON.stringify(double) ? null : { single, double };
        };
        await expect.poll(difference, { message: `after ${step}` }).toBeNull();
      }
    });
  }
}

test("a fast typist's digits all land, repeated ones and those straight after Next too", async ({ page }) => {
  await page.goto('/calc/drywall');
  await page.getByTestId('field-length').click();
  await page.getByTestId('key-1').click({ trial: true });
  const boxes = {};
  for (const key of ['1', '3', 'next', 'done'])
    boxes[key] = await page.getByTestId(`key-${key}`).boundingBox();
  // Next is hit at its left edge, and then the 3 beside it at its right edge.
  for (const [key, share] of [
    ['1', 0.5],
    ['1', 0.5],
    ['next', 0.1],
    ['3', 0.85],
    ['3', 0.85],
    ['done', 0.5],
  ]) {
    const { x, y, width, height } = boxes[key];
    await page.touchscreen.tap(x + width * share, y + height / 2);
  }
  await expect(page.getByTestId(/^field-(length|width)$/)).toHaveText(["11'", "33'"]);
});
