import { drywall } from '@/lib/calculators/drywall';
import { INSTALLED_SETTINGS } from '@/lib/settings';
import { startPhone } from '@/stores/calculator/testing/phone';

// The modules of the phone's present start.
const current = (name) => jest.requireActual(name);
const storage = () => current('@/stores/app/profile-storage').profileStorage();

/** Two 8' walls less two doors order 3 sheets, and take 4 to hang. It is stored as release 1 would, with no plan. */
async function withOldRoom() {
  const phone = await startPhone();
  await phone.openTile('drywall');
  const form = { mode: 'walls', walls: [{ length: '8' }, { length: '8' }], doors: '2' };
  const { operations } = current('@/stores/projects/library');
  await operations.save({ newName: 'Smith' }, 'Nook', drywall.run('drywall', form, INSTALLED_SETTINGS));
  return phone;
}

async function openJob(phone) {
  const planning = jest.spyOn(current('@/lib/calculators/drywall').drywall, 'withPlan');
  const steps = current('@/lib/projects/job/job').jobInSteps(phone.projectNamed('Smith'));
  const { board } = await current('@/stores/projects/plan-counts').runJobSteps(steps);
  return { sheets: board.sheets, planned: planning.mock.calls.length };
}

it('plans an old room once, however often the app starts, and leaves its record alone', async () => {
  const phone = await withOldRoom();
  const before = phone.allSaved();
  expect(await openJob(phone)).toEqual({ sheets: 4, planned: 1 });
  await phone.restart();
  expect(await openJob(phone)).toEqual({ sheets: 4, planned: 0 });
  expect(phone.allSaved()).toEqual(before);
});

it('plans it again once its measurements change', async () => {
  const phone = await withOldRoom();
  await openJob(phone);
  await phone.receive(phone.allSaved()[0].id, { walls: [{ length: '8' }, { length: '16' }] });
  await phone.restart();
  expect(await openJob(phone)).toEqual({ sheets: 6, planned: 1 });
});

it.each([
  ['damaged', (text) => text.slice(0, 30)],
  ["another release's", (text) => text.replace('2.0.0', '1.9.0').replace(':4}', ':9}')],
])('plans it again, and says nothing, when what was kept is %s', async (_, spoil) => {
  const phone = await withOldRoom();
  await openJob(phone);
  await storage().setItem('plan-counts', spoil(await storage().getItem('plan-counts')));
  await phone.restart();
  expect(await openJob(phone)).toEqual({ sheets: 4, planned: 1 });
  expect(phone.notice()).toBeFalsy();
});
