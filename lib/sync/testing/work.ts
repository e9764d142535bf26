import assert from 'node:assert/strict';

import { drywall } from '@/lib/calculators/drywall';
import { withChanges } from '@/lib/forms/form';
import { orderFor } from '@/lib/projects/order';
import { restoreRecords } from '@/lib/projects/restore';
import { BRANDING_ID, ticksId } from '@/lib/records/bodies';
import { pngOf } from '@/server/src/testing/stand-in';
import { calculate } from '@/testing/calculate';

const ROOM = calculate('drywall', {
  mode: 'walls',
  height: 8,
  'walls.0.length': 9,
  'walls.1.length': 9,
  'walls.2.length': 9,
});

const changed = ({ calculation }, changes) =>
  drywall.run('drywall', withChanges(drywall.formOf(calculation), changes), calculation.settings);

const orderOf = (project) =>
  JSON.stringify(orderFor(project).lines.map(({ id, quantity }) => [id, `${quantity}`]));

/**
 * What users do, by weight. Each gives back nothing when the device has nothing to do it to, or else a promise.
 * `deed` names what it means for the order, and one that is `indirect` never brings back what was deleted.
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
    if (!backup || !device.phone.session) return;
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

  let count = 0;
  const length = (feet) => `${feet * 12 + ++count / 16}"`;
  const putCalculation = (phone, rooms, changes, options) =>
    phone.records.edit((batch) => {
      for (const room of rooms)
        batch.put('calculation', room.id, { calculation: changed(room, changes) }, options);
    });

  function tick(phone, { id }) {
    const marks = phone.library.ticks(id)?.marks ?? [];
    const unticked = !below(4) && pick(marks);
    const next = unticked ? marks.filter((mark) => mark !== unticked) : [...marks, { id: unique() }];
    return phone.records.edit((batch) => batch.put('ticks', ticksId(id), { calculationId: id, marks: next }));
  }

  return [
    { weight: 2, act: ({ phone }) => phone.save({ newName: unique() }, unique(), ROOM) },
    { weight: 3, act: onProject((phone, { id }) => phone.save({ projectId: id }, unique(), ROOM)) },
    {
      weight: 5,
      act: onProject((phone, { id }) => phone.editProject(id, { [pick(['client', 'notes'])]: unique() })),
    },
    { weight: 4, act: onProject((phone, { id }) => phone.setPrice(id, pick(['board', 'tape']), ++count)) },
    {
      weight: 3,
      act: onProject((phone, { id, extras }) => {
        const typed = { name: unique(), quantity: String(++count), cents: ++count };
        const [line, part] = [below(4) && pick(extras), pick(Object.keys(typed))];
        return line
          ? phone.putExtra(id, line, { [part]: typed[part] })
          : phone.putExtra(id, { ...typed, id: unique(), unit: '' });
      }),
    },
    { weight: 1, act: onProject((phone, { id, extras }) => phone.removeExtra(id, pick(extras)?.id)) },
    {
      weight: 5,
      act: onRoom((phone, { id }) => phone.editCalculation(id, { [pick(['label', 'note'])]: unique() })),
    },
    {
      weight: 6,
      act: onRoom((phone, room) =>
        putCalculation(phone, [room], { [`walls.${below(3)}.length`]: length(10) }, {}),
      ),
    },
    { weight: 4, act: onRoom(tick) },
    {
      weight: 3,
      indirect: true,
      act: onProject((phone, { calculations }) =>
        putCalculation(phone, calculations, { height: length(8) }, { manyRooms: true }),
      ),
    },
    {
      weight: 2,
      indirect: true,
      act: onRoom((phone, room) =>
        putCalculation(phone, [room], { sheet: pick(['4x8', '4x10', '4x12']) }, { automatic: true }),
      ),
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
      act: onRoom(
        (phone, { id }, device) =>
          phone.session && phone.moveCalculation(id, { projectId: pick(projects(device)).id }),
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
