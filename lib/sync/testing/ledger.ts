import assert from 'node:assert/strict';

// The conflict rule, written apart from the code under test.
const byStamp = (a, b) =>
  a.updatedAt - b.updatedAt || Number(a.editId > b.editId) - Number(a.editId < b.editId);

/** Everything that the users did, from which the right ending follows. Each body written is unique. */
export function createLedger() {
  const edits = [];
  const of = (uid, id) => edits.filter((edit) => edit.uid === uid && edit.id === id);

  return {
    /** `replaced` is the version that the user was looking at; their edit must beat it on any clock. */
    note(device, entry, replaced, extra = {}) {
      if (replaced)
        assert(byStamp(entry, replaced) > 0, `an edit of ${entry.id} is not stamped above what it replaced`);
      const { id, updatedAt, editId, deleted } = entry;
      edits.push({
        device,
        uid: device.owner,
        id,
        updatedAt,
        editId,
        deleted,
        body: JSON.stringify(entry.body),
        ...extra,
      });
    },

    /** Work done before any sign-in belongs to the first account. */
    applyResultChoice(device) {
      for (const edit of edits) if (edit.device === device) edit.uid ??= device.owner;
    },

    /** The deletes that a restore on this device is bound to meet, given what the server holds now. */
    deletesKnown: (device, id, onServer) =>
      of(device.owner, id).filter(
        (edit) => edit.deleted && (edit.device === device || (onServer && byStamp(edit, onServer) <= 0)),
      ),

    assertOwned(uid, { id, deleted, body }) {
      const own = of(uid, id).some((edit) => deleted || edit.body === body);
      assert(own, `leaked: ${id} ${body} was never written by this account`);
    },

    assertEnding(uid, serverRecords) {
      serverRecords.forEach((record) => this.assertOwned(uid, record));
      for (const id of new Set(edits.filter((edit) => edit.uid === uid).map((edit) => edit.id))) {
        const history = of(uid, id);
        const newest = history.reduce((a, b) => (byStamp(a, b) > 0 ? a : b));
        const restores = history.filter((edit) => edit.outlives);
        const final = serverRecords.find((record) => record.id === id);
        assert(final, `lost: ${id} never reached the server`);

        if (restores.length === 0) {
          const wrong = `${newest.deleted ? 'brought back' : 'lost'}: ${id} did not end at its newest edit`;
          assert.deepEqual([final.editId, final.body ?? 'null'], [newest.editId, newest.body], wrong);
          continue;
        }
        // A restored record may have been stamped again, above a tombstone.
        assert(byStamp(final, newest) >= 0, `lost: ${id} ended older than its newest edit`);
        const deletes = history.filter((edit) => edit.deleted);
        if (restores.some(({ outlives }) => deletes.every((edit) => outlives.includes(edit)))) {
          assert(!final.deleted, `lost: ${id} was restored after every delete`);
        }
      }
    },
  };
}
