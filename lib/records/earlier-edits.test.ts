import { readFileSync } from 'node:fs';

import { drywall } from '@/lib/calculators/drywall';
import { withChanges } from '@/lib/forms/form';

import { overruledIn } from './overruled';
import { memoryStorage, startDevice } from './testing/device';

const [release1, release2] = JSON.parse(readFileSync('fixtures/pushes-v1-v2.json', 'utf8')).phones;

test('a wall that is keyed just after the update shows the length that release 1 gave it meanwhile', async () => {
  const stored = Object.entries(release2.storage).map(([key, text]) => [
    key,
    text.replaceAll('<uid>', 'ana'),
  ]);
  const { records } = await startDevice(memoryStorage(stored));
  // Its first wall was 5', and release 1 made it 4'.
  const theirs = release1.push.find(({ kind }) => kind === 'calculation');
  const { calculation } = records.read('calculation', theirs.id);
  const form = withChanges(drywall.formOf(calculation), { 'walls.0.length': "10'" });
  await records.edit((batch) =>
    batch.put('calculation', theirs.id, { calculation: drywall.run('drywall', form, calculation.settings) }),
  );
  await records.takePulled('ana', [theirs], 'cursor');
  expect(overruledIn(records.get(theirs.id).body)).toMatchObject([
    { inputs: { kept: { 'walls.0.length': "10'" }, lost: { 'walls.0.length': "4'" } } },
  ]);
});
