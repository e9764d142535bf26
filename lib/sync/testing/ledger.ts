import assert from 'node:assert/strict';

import { drywall } from '@/lib/calculators/drywall';

const keyed = (name, list = [], key, value) => list.map((item) => [`${name} ${item[key]}`, item[value]]);

function measurementsIn(calculation) {
  const { height, walls } = drywall.formOf(calculation);
  return [['height', height], ...walls.map(({ length }, at) => [`wall ${at + 1}`, length])];
}

/** What users type in a run, as they would read it back. Written apart from the code under test. */
export function valuesIn(body) {
  const { client, phone, notes, label, note, companyName, companyPhone, logoHash } = body ?? {};
  return Object.fromEntries(
    [
      ...Object.entries({ client, phone, notes, label, note, companyName, companyPhone, logoHash }),
      ...keyed('price', body?.prices, 'material', 'cents'),
      ...['name', 'quantity', 'cents'].flatMap((part) => keyed(`line ${part}`, body?.extras, 'id', part)),
      ...keyed('tick', body?.marks, 'id', 'id'),
      ...(body?.calculation ? measurementsIn(body.calculation) : []),
    ].filter(([, value]) => value),
  );
}

/** Everything that the users did, from which the right ending follows. Each value typed is unique. */
export function createLedger() {
  const histories = new Map();

  /** Work from before any sign-in is kept under its device, until that joins an account. */
  function historyOf(device, id) {
    const owner = device.owner ?? device;
    const records = histories.get(owner) ?? new Map();
    histories.set(owner, records);
    if (!records.has(id)) records.set(id, { writes: [], restored: [], deeds: new Set() });
    return records.get(id);
  }

  return {
    /** Notes each field in which two bodies differ. A value that was on screen is replaced for good. */
    noteEdit(device, id, before, after, earlierRelease = false) {
      const { writes } = historyOf(device, id);
      const [old, next] = [valuesIn(before), valuesIn(after)];
      for (const field of new Set([...Object.keys(old), ...Object.keys(next)])) {
        if (old[field] !== next[field])
          writes.push({ field, value: next[field], replaced: old[field], earlierRelease });
      }
    },

    noteDeed: (device, id, deed) => historyOf(device, id).deeds.add(deed),

    noteRestored(device, id, body) {
      historyOf(device, id).restored.push(valuesIn(body));
      historyOf(device, id).deeds.add('restored');
    },

    join(device) {
      for (const [id, { writes, restored, deeds }] of histories.get(device) ?? []) {
        const history = historyOf(device, id);
        // Branding from before a sign-in gives way to the account's, so it is only ever allowed.
        if (id === 'branding')
          history.restored.push(...writes.map(({ field, value }) => ({ [field]: value, guest: true })));
        else history.writes.push(...writes);
        history.restored.push(...restored);
        deeds.forEach((deed) => history.deeds.add(deed));
      }
      histories.delete(device);
    },

    /** Projects made while signed out have been claimed by another account. */
    handOver(from, device, ids) {
      for (const id of ids) {
        Object.assign(historyOf(device, id), histories.get(from).get(id));
        historyOf(device, id).deeds.add('handed over');
        histories.get(from).delete(id);
      }
    },

    /** Promise 4. */
    assertOwned(owner, { id, body }) {
      const history = histories.get(owner)?.get(id);
      assert(history, `leaked: ${id} was never written by this account`);
      for (const [field, value] of Object.entries(valuesIn(body))) {
        const own =
          history.writes.some((write) => write.value === value) ||
          history.restored.some((values) => values[field] === value);
        assert(own, `leaked: ${id} has ${field} ${value}`);
      }
    },

    /** A restored server is not sent the deletes of records that it no longer has. */
    assertEnding(uid, serverRecords, wasRestored, notices) {
      const bodies = new Map(serverRecords.map(({ id, body }) => [id, JSON.parse(body)]));
      bodies.forEach((body, id) => this.assertOwned(uid, { id, body }));
      const all = histories.get(uid) ?? new Map();
      for (const [id, history] of all) {
        // What was made and deleted while signed out is offered to no account.
        const neverOffered =
          history.deeds.has('handed over') && [...history.deeds].some((deed) => deed.startsWith('deleted'));
        assert(wasRestored || neverOffered || bodies.has(id), `lost: ${id} never reached the server`);
        if (bodies.get(id)) {
          // A restore or a delete has notices of its own, which name no values.
          const mustTell =
            !wasRestored && ![...history.deeds].some((deed) => /^(?:restored|deleted)/.test(deed));
          assertFieldsKept(id, history, valuesIn(bodies.get(id)), mustTell && notices);
          assertWorkedOut(id, bodies.get(id));
        }
        assertOrderHeld(id, history, bodies, all);
      }
    },
  };
}

/** Promise 1: each field ends at a value that nobody went on to replace, and any other such value was shown in a notice. */
function assertFieldsKept(id, { writes, restored }, final, notices) {
  for (const field of new Set(writes.map((write) => write.field))) {
    const own = writes.filter((write) => write.field === field);
    // A deleted line can come back as another device had it, left out.
    if (field.startsWith('line') && own.some(({ value }) => value === undefined)) continue;
    const standing = own.filter(
      ({ value }) => value === undefined || !own.some(({ replaced }) => replaced === value),
    );
    // Release 1 did not note what it changed, so beside release 2's edit of the room, or after a restore, it may only be shown.
    const unsure = own.filter(
      ({ earlierRelease }) => earlierRelease && (field.startsWith('wall') || !notices),
    );
    const allowed = [
      ...unsure.map(({ replaced }) => replaced),
      ...standing.map(({ value }) => value),
      ...restored.filter((values) => !values.guest || field in values).map((values) => values[field]),
    ];
    assert(
      allowed.includes(final[field]),
      `erased: ${field} of ${id} is ${final[field]}, not one of ${allowed}`,
    );
    if (!notices || field === 'logoHash' || own.some(({ value }) => value === undefined)) continue;
    for (const { value } of standing.filter((write) => write.value !== final[field]))
      assert(notices.includes(`:${JSON.stringify(value)}`), `untold: ${field} of ${id} was ${value}`);
  }
}

function assertWorkedOut(id, { calculation }) {
  if (!calculation) return;
  const again = drywall.run('drywall', drywall.formOf(calculation), calculation.settings);
  assert.equal(
    calculation.primaryQty,
    again.primaryQty,
    `stale: the result of ${id} is of other measurements`,
  );
}

/** Promise 2: nothing enters or leaves an order unless somebody did that to it. */
function assertOrderHeld(id, { deeds, writes }, bodies, all) {
  const body = bodies.get(id);
  const did = (...names) => names.some((name) => deeds.has(name));
  if (!did('deleted', 'deleted with its project')) assert(body, `shrank: ${id} was never deleted`);
  if (body?.excluded) assert(did('deleted', 'left out', 'restored'), `shrank: ${id} was never left out`);
  if (body?.projectId && !body.excluded && did('deleted')) {
    assert(did('undone', 'put back', 'restored'), `grew: ${id} was deleted, and is in the order`);
  }
  if (body && did('deleted') && !body.calculationId) {
    const ticked = all.get(`${id}:ticks`)?.deeds.has('edited');
    assert(ticked || did('edited', 'undone', 'restored'), `grew: ${id} came back, and nobody edited it`);
  }
  for (const line of did('undone', 'restored') ? [] : (body?.extras ?? [])) {
    const deleted = writes.some(({ field, value }) => field === `line name ${line.id}` && !value);
    assert(line.excluded || !deleted, `grew: line ${line.id} was deleted, and is in the bid`);
  }
  if (!body && bodies.get(id.replace(/:ticks$/, '')) && !did('restored'))
    assert(!writes.length, `erased: ${id} went, and its room is there`);
  const [only, ...others] = [...deeds].flatMap((deed) => /^in (.+)/.exec(deed)?.[1] ?? []);
  const projectDeeds = all.get(only)?.deeds;
  const cameBackByAnEdit = bodies.get(only) && !projectDeeds.has('undone') && !projectDeeds.has('restored');
  if (cameBackByAnEdit && !others.length && !did('deleted')) {
    assert(body, `shrank: ${only} came back without ${id}`);
  }
}
