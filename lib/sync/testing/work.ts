import assert from 'node:assert/strict';

import { orderFor } from '@/lib/projects/order';
import { restoreRecords } from '@/lib/projects/restore';
import { ordering } from '@/lib/projects/testing/jobs';
import { BRANDING_ID } from '@/lib/records/bodies';
import { pngOf } from '@/server/src/testing/stand-in';

const full = ordering(['board', '10']);
const ROOM = { ...full, results: { ...full.results, figures: [], sections: [], notes: [] } };

const orderOf = (project) =>
  JSON.stringify(orderFor(project).lines.map(({ id, quantity }) => [id, `${quantity}`]));

/**
 * What users do, by weight. Each gives back nothing when the device has nothing to do it to, or else a promise.
 * `deed` names what it means for the order; the edits of fields are read from the records.
 */
export function createWork({ below, pick }, unique) {
  const backups = [];
  const projects = ({ phone }) => phone.library.projects().filter(({ standing }) => standing === 'ordinary');
  const onProject = (act) => (device) => {
    const project = pick(projects(device));
    return project && act(device.phone, project, device);
  };
  const onRoom = (act) =>
    onProject((phone, project, device) => {
      const room = pick(project.calculations);
      return room && act(phone, room, device);
    });
  const keepForUndo = (device) => (removed) => void (device.removed = removed);

  async function restore(device) {
    const backup = pick(backups.filter(({ owner }) => owner && owner === device.owner));
    if (!backup) return;
    const before = projects(device);
    await restoreRecords(device.phone.records, backup);
    for (const project of before) {
      assert.equal(
        orderOf(device.phone.library.project(project.id)),
        orderOf(project),
        'a restore changed an order',
      );
    }
  }

  async function brand({ phone }) {
    const field = pick(['companyName', 'companyPhone', 'logoHash']);
    const value = field === 'logoHash' ? await phone.logos.write(pngOf(unique())) : unique();
    await phone.records.edit((batch) => batch.put('branding', BRANDING_ID, { [field]: value }));
  }

  let cents = 0;
  return [
    { weight: 2, act: ({ phone }) => phone.save({ newName: unique() }, unique(), ROOM) },
    { weight: 3, act: onProject((phone, { id }) => phone.save({ projectId: id }, unique(), ROOM)) },
    {
      weight: 5,
      act: onProject((phone, { id }) => phone.editProject(id, { [pick(['client', 'notes'])]: unique() })),
    },
    { weight: 4, act: onProject((phone, { id }) => phone.setPrice(id, pick(['board', 'tape']), ++cents)) },
    {
      weight: 3,
      act: onProject((phone, { id, extras }) => {
        const line = {
          id: (below(2) && pick(extras)?.id) || unique(),
          name: unique(),
          quantity: '1',
          unit: '',
          cents: null,
        };
        return phone.putExtra(id, line);
      }),
    },
    { weight: 1, act: onProject((phone, { id, extras }) => phone.removeExtra(id, pick(extras)?.id)) },
    {
      weight: 5,
      act: onRoom((phone, { id }) => phone.editCalculation(id, { [pick(['label', 'note'])]: unique() })),
    },
    {
      weight: 1,
      deed: 'left out',
      act: onRoom((phone, { id }) => phone.editCalculation(id, { excluded: true })),
    },
    {
      weight: 1,
      deed: 'put back',
      act: onRoom((phone, { id }) => phone.editCalculation(id, { excluded: false })),
    },
    {
      weight: 1,
      act: onRoom((phone, { id }, device) =>
        phone.moveCalculation(id, { projectId: pick(projects(device)).id }),
      ),
    },
    { weight: 1, act: onProject((phone, { id }) => phone.duplicateProject(id)) },
    {
      weight: 2,
      deed: 'deleted',
      act: onRoom((phone, { id }, device) => phone.deleteCalculation(id).then(keepForUndo(device))),
    },
    {
      weight: 2,
      deed: 'deleted with its project',
      act: onProject((phone, { id }, device) => phone.deleteProject(id).then(keepForUndo(device))),
    },
    { weight: 1, deed: 'undone', act: ({ phone, removed }) => removed && phone.undo(removed) },
    {
      weight: 2,
      act: ({ phone, owner }) =>
        void backups.push({ owner, records: phone.records.all().filter((each) => !each.deleted) }),
    },
    { weight: 2, deed: 'restored', act: restore },
    { weight: 2, act: brand },
  ];
}
