import { createRecordStore } from './store';
import { memoryStorage, newId, startDevice } from './testing/device';

const NOW = 1_800_000_000_000;
const put = (records, id, name) => records.edit((batch) => batch.put('project', id, { name, createdAt: 1 }));
const wire = (id, name, updatedAt, more = {}) => ({
  id,
  kind: 'project',
  v: 1,
  updatedAt,
  editId: newId(),
  deleted: name === null,
  body: name === null ? null : JSON.stringify({ name, createdAt: 1 }),
  ...more,
});
const names = (records) => records.all().flatMap((entry) => entry.data?.name ?? []);
const ackAll = (records, uid) => records.settle(uid, { sent: records.nextPush(uid).records });

async function signedIn(uid = 'ann') {
  const device = await startDevice();
  await device.records.join(uid);
  return device;
}

describe('edits', () => {
  test('a stamp rises even when the clock goes back', async () => {
    const { records, clock } = await startDevice();
    await put(records, 'p', 'One');
    const first = records.get('p');
    clock.time -= 60_000;
    await put(records, 'p', 'Two');
    expect(records.get('p').updatedAt).toBe(NOW + 1);
    expect(records.get('p').editId).not.toBe(first.editId);
  });

  test('an edit keeps fields that this release does not know', async () => {
    const { records } = await signedIn();
    const body = JSON.stringify({ name: 'Old', createdAt: 1, colour: 'red' });
    await records.takePulled('ann', [wire('p', 'Old', 5, { body })], 'c1');
    await records.edit((batch) => batch.put('project', 'p', { name: 'New' }));
    expect(JSON.parse(records.nextPush('ann').records[0].body)).toEqual({
      name: 'New',
      createdAt: 1,
      colour: 'red',
      builtOn: [expect.any(String)],
      changedAt: { name: NOW },
    });
  });

  test('a newer version or an unknown kind is kept as it is, and refuses edits', async () => {
    const { records, storage } = await signedIn();
    const later = [
      wire('p', 'Later', 5, { v: 2, body: '{"title":"Later"}' }),
      wire('q', 'x', 5, { kind: 'photo' }),
    ];
    await records.takePulled('ann', later, 'c1');
    const again = (await startDevice(storage)).records;
    await expect(put(again, 'p', 'Mine')).rejects.toThrow('Update the app to open');
    await again.markAllPending('ann');
    expect(again.nextPush('ann').records).toMatchObject(later);
    expect(again.setAside()).toBe(0);
  });

  test('a record over 64 kB is refused, counted in bytes', async () => {
    const { records } = await startDevice();
    await expect(put(records, 'p', '家'.repeat(22_000))).rejects.toThrow('64 kB');
    expect(records.all()).toEqual([]);
  });

  test('a failed read is not an empty store, and nothing is written until a read works', async () => {
    const { records, storage } = await startDevice();
    await put(records, 'p', 'Kept');
    storage.faults.unreadable = true;
    const next = createRecordStore({ storage, now: () => NOW, newId });
    await expect(put(next, 'p', 'Over')).rejects.toThrow("couldn't be read");
    expect(next.isLoaded()).toBe(false);
    storage.faults.unreadable = false;
    await next.load();
    expect(names(next)).toEqual(['Kept']);
  });

  test.each([
    '{"id":"bad","kind":"proj',
    'null',
    '',
    JSON.stringify({ ...wire('bad', 'x', 1), syncState: 'synced' }),
  ])('the damaged entry %j is set aside, the rest kept, and the cursor cleared', async (text) => {
    const { records, storage } = await signedIn();
    await records.takePulled('ann', [wire('good', 'Good', 1), wire('bad', 'Bad', 1)], 'c9');
    storage.data.set('record/first/bad', text);
    const next = (await startDevice(storage)).records;
    expect([names(next), next.setAside(), next.cursor()]).toEqual([['Good'], 1, '']);
    expect(storage.data.get(`set-aside/record/first/bad/${NOW}`)).toBe(text);
    const later = (await startDevice(storage)).records;
    expect([later.setAside(), later.cursor()]).toEqual([0, '']);
  });
});

describe('sync', () => {
  test('an ack or a refusal of an earlier edit leaves the record pending', async () => {
    const { records } = await signedIn();
    await put(records, 'p', 'Sent');
    const [{ editId }] = records.nextPush('ann').records;
    await put(records, 'p', 'Edited during the push');
    await records.settle('ann', {
      sent: [
        { id: 'p', editId },
        { id: 'p', editId, refusal: 'No' },
      ],
    });
    expect(records.counts()).toEqual({ pending: 1, error: 0 });
  });

  test('a refusal survives a restart, and Retry clears it', async () => {
    const { records, storage } = await signedIn();
    await put(records, 'p', 'One');
    await records.settle('ann', { sent: [{ ...records.get('p'), refusal: 'Too large' }] });
    const next = (await startDevice(storage)).records;
    expect(next.refused()).toMatchObject([{ id: 'p', syncError: 'Too large' }]);
    await next.retryRefused();
    expect(next.counts()).toEqual({ pending: 1, error: 0 });
  });

  test('an acked tombstone is purged, and undo still stamps above it', async () => {
    const { records, storage, clock } = await signedIn();
    await put(records, 'p', 'One');
    const [removed] = await records.edit((batch) => batch.remove('p'));
    await ackAll(records, 'ann');
    expect(storage.data.has('record/first/p')).toBe(false);
    clock.time -= 1000;
    await records.edit((batch) => batch.undo(removed));
    expect(records.nextPush('ann').records).toMatchObject([{ id: 'p', deleted: false, updatedAt: NOW + 2 }]);
  });

  test('a pull takes only what is absent or newer', async () => {
    const { records } = await signedIn();
    for (const id of ['older', 'newer', 'gone']) await put(records, id, 'Mine');
    const pulled = [wire('older', 'No', NOW - 1), wire('newer', 'Yes', NOW + 1), wire('gone', null, NOW + 1)];
    await records.takePulled('ann', [...pulled, wire('absent', 'New', 1), wire('never', null, 1)], 'c1');
    expect(Object.fromEntries(records.all().map(({ id, data }) => [id, data.name]))).toEqual({
      older: 'Mine',
      newer: 'Yes',
      absent: 'New',
    });
  });

  test('a pull that is cut short leaves the cursor where it was', async () => {
    const { records, storage } = await signedIn();
    storage.faults.writesLeft = 1;
    await expect(records.takePulled('ann', [wire('a', 'A', 1), wire('b', 'B', 1)], 'c1')).rejects.toThrow();
    expect((await startDevice(storage)).records.cursor()).toBe('');
  });

  test('a deleted body is kept for 30 days, and its stamp for 90', async () => {
    const { records, storage, clock } = await signedIn();
    await put(records, 'p', 'Smith');
    await records.edit((batch) => batch.remove('p'));
    await ackAll(records, 'ann');
    const keptAfter = async (days) => {
      await startDevice(storage, { time: clock.time + days * 86_400_000 });
      return storage.data.get('deleted/first/p')?.includes('Smith');
    };
    expect([await keptAfter(30), await keptAfter(31), await keptAfter(90), await keptAfter(91)]).toEqual([
      true,
      false,
      false,
      undefined,
    ]);
  });

  test('a page of a pull is stored in one call', async () => {
    const { records, storage } = await signedIn();
    const multiSet = jest.spyOn(storage, 'multiSet');
    await records.takePulled(
      'ann',
      [...'abcdef'].map((id) => wire(id, id, 1)),
      'c1',
    );
    expect(multiSet.mock.calls.map(([pairs]) => pairs.length)).toEqual([6]);
  });
});

describe('profiles', () => {
  test('another account gets its own profile, and a late reply for the first is ignored', async () => {
    const { records, storage } = await signedIn();
    await put(records, 'p', "Ann's");
    await records.join('bob');
    await records.takePulled('ann', [wire('q', "Ann's too", 1)], 'c1');
    expect([names(records), records.nextPush('ann').records, records.cursor()]).toEqual([[], [], '']);
    const next = (await startDevice(storage)).records;
    expect(next.owner()).toBe('bob');
    await next.join('ann');
    expect(names(next)).toEqual(["Ann's"]);
  });

  test('claiming is whole or not at all, wherever it stops', async () => {
    for (let writes = 0, done = false; !done; writes++) {
      const { records, storage } = await signedIn();
      for (const id of 'pq') await put(records, id, id);
      await records.leave('ann');
      await records.join('bob');
      storage.faults.writesLeft = writes;
      done = await records.claim('first').then(
        () => true,
        () => false,
      );
      const next = (await startDevice(memoryStorage(storage.data))).records;
      const unclaimed = (await next.unclaimed()).map(({ projects }) => projects);
      expect([
        [[], [2]],
        [['p', 'q'], []],
      ]).toContainEqual([names(next), unclaimed]);
    }
  });

  test('a damaged profile list is rebuilt with each owner', async () => {
    const { records, storage } = await signedIn();
    await records.takePulled('ann', [wire('p', "Ann's", 1)], 'c1');
    storage.data.set('profiles', '{"v":1,"prof');
    const next = (await startDevice(storage)).records;
    expect([names(next), next.owner()]).toEqual([["Ann's"], 'ann']);
  });
});

test('a kill early in a large change leaves no part of its journal for good', async () => {
  const { records, storage } = await startDevice();
  const change = (notes) =>
    records.edit((batch) => {
      for (let at = 0; at < 70; at++) batch.put('project', `p${at}`, { name: 'Lot', createdAt: 1, notes });
    });
  await change('x'.repeat(4000));
  storage.faults.writesLeft = 1;
  await expect(change('')).rejects.toThrow();
  expect(storage.data.has('unfinished/0')).toBe(true);
  const restarted = await startDevice(memoryStorage(storage.data));
  expect([...restarted.storage.data.keys()].filter((key) => !key.startsWith('record/'))).toEqual([]);
});
