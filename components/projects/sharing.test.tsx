import { screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { shareAsFile } from '@/lib/device/files';
import { operations } from '@/stores/projects/library';
import { calculate } from '@/testing/calculate';
import { system } from '@/testing/native/system-sheets';
import { openApp, pass, tap } from '@/testing/screens';

let link;

beforeAll(async () => {
  const wall = calculate('studs', { length: 20 });
  link = `/projects/${(await operations.save({ newName: 'Smith [phase 2]' }, 'North wall', wall)).projectId}`;
});

async function backUp() {
  await tap('project-actions');
  await tap('pick-backup');
  await pass(2000);
}

it('shares a backup from the menu under a name with brackets', async () => {
  await openApp(link);
  await backUp();
  expect(system.shared.map(({ name }) => name)).toEqual([
    expect.stringMatching(/backup Smith \[phase 2\]\.json$/),
  ]);
});

it('is not left waiting by a share that never settles', async () => {
  system.settles = false;
  await openApp(link);
  await backUp();
  await backUp();
  if (Platform.OS === 'ios') expect(system.shared).toHaveLength(2);
  else expect(screen.getByTestId('notice')).toHaveTextContent(/Another share is still open/);
});

it('takes every printable character in a name, and two shares at once as one', async () => {
  await openApp(link);
  for (let code = 32; code < 127; code++) {
    const share = () => shareAsFile(`a${String.fromCharCode(code)}é`, 'csv', 'x');
    const both = Promise.all([share(), share()]);
    await waitFor(() => expect(system.shared).toHaveLength(code - 31));
    await both;
  }
  expect(system.shared.map(({ name }) => name)).toEqual(expect.arrayContaining(['a^é.csv', 'a{é.csv']));
});
