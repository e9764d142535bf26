import fc from 'fast-check';

import { findCalculator } from '@/lib/calculators/catalogue';

import { startPhone } from './testing/phone';

// The model knows only what a user would: which screen is open, what they typed there and have not saved, and what
// each saved calculation held when they last acted on it.

const TYPES = ['drywall', 'masonry'];
const feet = fc.integer({ min: 4, max: 30 }).map((length) => `${length}'`);
const index = fc.nat(20);

const screenOf = (model) => model.savedId ?? model.type;
const unsavedOn = (model) => model.unsaved[screenOf(model)] ?? {};
const sides = (model, one, other) =>
  model.type === 'drywall' ? { length: one, width: other } : { length: one, height: other };
const pickSaved = (model, at) => Object.keys(model.saved)[at % Object.keys(model.saved).length];

/** Saving adds what a room's plan takes to its material lines. */
const asStored = (shown) => findCalculator(shown.type).load().withPlan(shown);

async function checkPromises(model, phone) {
  expect(phone.form()).toMatchObject(unsavedOn(model));
  expect(Object.fromEntries(phone.allSaved().map(({ id, calculation }) => [id, calculation]))).toEqual(
    model.saved,
  );

  const claimed = phone.savedAs()?.calculation;
  if (!claimed) return;
  expect(claimed.results).toEqual((await asStored(phone.shown())).results);
  expect(claimed.inputs).toEqual(phone.shown().inputs);
  expect(`${claimed.inputs.length.totalInches / 12}'`).toBe(phone.form().length);
}

const reached = new Set();

const command = (name, values, run, check = () => true) =>
  fc.tuple(...values).map((given) => ({
    check,
    async run(model, phone) {
      phone.dismissNotice();
      await run(model, phone, ...given);
      await checkPromises(model, phone);
      reached.add(name);
    },
    toString: () => `${name}(${given.map((value) => JSON.stringify(value))})`,
  }));

/** Whatever the action does to unsaved input, its Undo must put right. */
async function replacing(model, phone, undo, action) {
  const typed = unsavedOn(model);
  await action();
  const lost = Object.keys(typed).filter((name) => phone.form()[name] !== typed[name]);
  if (!lost.length) return;
  expect(phone.notice()?.action?.label).toBe('Undo');
  if (undo) await phone.undo();
  else model.unsaved[screenOf(model)] = {};
}

function key(model, phone, changes) {
  const differing = Object.entries(changes).filter(([name, text]) => phone.form()[name] !== text);
  phone.key(changes);
  model.unsaved[screenOf(model)] = { ...unsavedOn(model), ...Object.fromEntries(differing) };
}

const inNewWork = (model) => !model.savedId;
const hasSaved = (model) => Object.keys(model.saved).length > 0;

const keying = command('key', [feet, feet], (model, phone, one, other) =>
  key(model, phone, sides(model, one, other)),
);

const saving = command(
  'calculate and save',
  [fc.constantFrom(undefined, 'relabel', 'new', 'next')],
  async (model, phone, how) => {
    if (phone.calculate() !== 'shown') return;
    const [shown, current, screen] = [phone.shown(), phone.savedAs()?.id, screenOf(model)];
    const id = await phone.save({
      label: how === 'relabel' ? `Label ${++model.labels}` : undefined,
      pick: how === 'new' ? 'new' : undefined,
      then: how === 'next' && inNewWork(model) ? 'next' : undefined,
    });
    const meant = how === 'relabel' || how === 'new' ? undefined : (model.savedId ?? current);
    if (meant) expect(id).toBe(meant);
    else expect(model.saved).not.toHaveProperty([id]);
    // A result that was saved already stays as it was, with the settings that it was first made under.
    if (id !== current) model.saved[id] = await asStored(shown);
    model.unsaved[screen] = {};
    if (model.savedId) model.savedId = id;
  },
);

const COMMANDS = [
  keying,
  keying,
  saving,
  saving,
  command('key waste', [fc.constantFrom('3', '20')], (model, phone, waste) => key(model, phone, { waste })),
  command('calculate', [], (_, phone) => phone.calculate()),
  command('tile', [fc.constantFrom(...TYPES)], (model, phone, type) =>
    phone.openTile(Object.assign(model, { type, savedId: undefined }).type),
  ),
  command(
    'reopen',
    [index],
    (model, phone, at) => {
      const savedId = pickSaved(model, at);
      Object.assign(model, { savedId, type: model.saved[savedId].type });
      return phone.openSaved(savedId);
    },
    hasSaved,
  ),
  command(
    'add to project',
    [index],
    (model, phone, at) => {
      model.savedId = undefined;
      return phone.addTo(phone.saved(pickSaved(model, at)).projectId, model.type);
    },
    hasSaved,
  ),
  command(
    'preset',
    [fc.constantFrom('Bedroom', 'Garage'), fc.boolean()],
    (model, phone, label, undo) => replacing(model, phone, undo, () => phone.preset(label)),
    (model) => inNewWork(model) && model.type === 'drywall',
  ),
  command(
    'link',
    [feet, fc.boolean()],
    (model, phone, side, undo) =>
      replacing(model, phone, undo, () => phone.openLink(model.type, sides(model, side, side))),
    inNewWork,
  ),
  command(
    'recent',
    [index, fc.boolean()],
    async (model, phone, at, undo) => {
      const recent = await phone.recent();
      if (recent.length) await replacing(model, phone, undo, () => phone.restore(recent[at % recent.length]));
    },
    inNewWork,
  ),
  command('clear', [fc.boolean()], (model, phone, undo) =>
    replacing(model, phone, undo, () => phone.clear()),
  ),
  command('bricks per bag', [fc.integer({ min: 10, max: 90 })], (_, phone, count) =>
    phone.changeSettings({ blocksPerMortarBag: count }),
  ),
  command('default waste', [fc.constantFrom(5, 15)], async (model, phone, wastePct) => {
    await phone.changeSettings({ wastePct });
    if (phone.notice()) await phone.undo();
  }),
  command('restart', [], (_, phone) => phone.restart()),
];

it('never loses unsaved input, changes a record unasked or says "Saved as" falsely', async () => {
  await fc.assert(
    fc.asyncProperty(fc.commands(COMMANDS, { maxCommands: 40, size: 'max' }), async (commands) => {
      const phone = await startPhone();
      await phone.openTile('drywall');
      const model = { type: 'drywall', savedId: undefined, unsaved: {}, saved: {}, labels: 0 };
      await fc.asyncModelRun(() => ({ model, real: phone }), commands);
    }),
    { seed: 11, numRuns: 60 },
  );
  expect(reached.size).toBe(new Set(COMMANDS).size);
});
