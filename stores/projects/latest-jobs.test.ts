import { startPhone } from '@/stores/calculator/testing/phone';

const KEY = 'calc:latest-jobs';
const settle = () => new Promise((resolve) => setImmediate(resolve));

/** What Home has as it first paints, which is before anything follows the records. */
async function atFirstPaint(phone) {
  await phone.restart();
  await phone.app().loadLatestJobs();
  return phone.app().useLatestJobs.getState().jobs;
}

async function create(phone, ...names) {
  const stop = phone.app().followLatestJobs();
  for (const name of names) await phone.app().operations.createProject({ name });
  await settle();
  stop();
}

test('a new install knows that it has no jobs, and the next start has the latest five', async () => {
  const phone = await startPhone();
  expect(await atFirstPaint(phone)).toEqual([]);
  let time = Date.now();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => ++time);
  await create(phone, ...'ABCDEF');
  clock.mockRestore();
  expect((await atFirstPaint(phone)).map(({ name }) => name)).toEqual([...'FEDCB']);
});

test.each([
  ['lost', undefined],
  ['damaged', '{"v":1,"data":{"jobs":7'],
])('with its list %s, Home does not say that there are no jobs, and the list comes back', async (_, text) => {
  const first = await startPhone();
  await create(first, 'Alder');
  const { [KEY]: _list, ...others } = first.stored();
  const phone = await startPhone({ ...others, ...(text && { [KEY]: text }) });
  expect([await atFirstPaint(phone), phone.notice()]).toEqual([null, null]);
  await create(phone);
  expect(await atFirstPaint(phone)).toMatchObject([{ name: 'Alder', calculations: 0 }]);
});

test("one account's jobs are never the next one's", async () => {
  const phone = await startPhone();
  await phone.signIn('ann');
  phone.app().followLatestJobs();
  await phone.app().operations.createProject({ name: 'Alder' });
  await phone.signIn('bob');
  await phone.app().operations.createProject({ name: 'Birch' });
  await settle();
  expect(await atFirstPaint(phone)).toMatchObject([{ name: 'Birch' }]);
  expect(
    Object.entries(phone.stored()).filter(([key, text]) => key.includes(KEY) && text.includes('Alder')),
  ).toEqual([]);
  phone.app().followLatestJobs();
  await phone.signIn('ann');
  expect(await atFirstPaint(phone)).toMatchObject([{ name: 'Alder' }]);
});
