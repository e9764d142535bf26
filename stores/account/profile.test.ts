import { readFileSync } from 'node:fs';

import { startPhone } from '@/stores/calculator/testing/phone';

const LINK = { mode: 'area', wallArea: '1600' };

test("one account's draft, Recent, typed names and Undo are not the next one's, and come back with it", async () => {
  const phone = await startPhone();
  await phone.signIn('ann');
  await phone.openLink('drywall', LINK);
  await phone.calculate();
  const draft = phone.form();
  phone.typeInSaveSheet({ label: 'Den', newName: 'Smith' });
  phone.clear();
  await phone.undo();
  phone.key({ doors: '2' });
  phone.clear();

  await phone.signIn('bob');
  expect([phone.notice(), phone.typedInSaveSheet(), phone.putAside(), await phone.recent()]).toEqual([
    null,
    [],
    [],
    [],
  ]);
  phone.key({ length: '30' });
  await phone.restart();
  expect([phone.form().length, await phone.recent()]).toEqual(['30', []]);

  await phone.signIn('ann');
  expect(phone.form().length).toBe(draft.length);
  expect([phone.putAside(), await phone.recent()]).toMatchObject([
    [{ wallArea: '1600' }],
    [{ primaryQty: 55 }],
  ]);
});

test("release 1's drafts and Recent open for the profile that was in use, and for no other", async () => {
  const stored = JSON.parse(readFileSync('fixtures/drafts-v1.json', 'utf8'));
  const texts = Object.entries(stored).map(([key, value]) => [
    key,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  const profiles = [
    { id: 'second', uid: 'bob', round: 'b' },
    { id: 'first', uid: 'ann', round: 'a' },
  ];
  const phone = await startPhone({
    ...Object.fromEntries(texts),
    profiles: JSON.stringify({ v: 1, profiles }),
  });
  await phone.openTile('drywall');
  const seen = async () => [phone.form(), await phone.recent()];
  const bobs = await seen();
  expect(bobs[1]).not.toEqual([]);

  await phone.signIn('ann');
  await phone.restart();
  expect(await phone.recent()).toEqual([]);
  expect(phone.form()).not.toEqual(bobs[0]);
  await phone.signIn('bob');
  expect(await seen()).toEqual(bobs);
});
