import { createBackend } from '@/lib/account/backend';
import { supplierText } from '@/lib/projects/orders/wording';
import { restoreRecords } from '@/lib/projects/restore';
import { boxRoom, jobOn, startJob } from '@/lib/projects/testing/houses';
import { backupOf, startApp } from '@/lib/projects/testing/jobs';
import { markOrdered } from '@/lib/projects/testing/orders';
import { BRANDING_ID } from '@/lib/records/bodies';
import { PASSWORD, startStandIn } from '@/server/src/testing/stand-in';

import { startPhone } from './testing/phone';

let server, user;
beforeAll(async () => (server = await startStandIn()));
afterAll(() => server.close());
beforeEach(async () => (user = await server.register()));

async function signedIn() {
  const phone = startPhone({ backend: createBackend(() => server.address) });
  await phone.account.logIn({ email: user.email, password: PASSWORD });
  await phone.engine.sync();
  return phone;
}

async function sync(...phones) {
  for (const phone of [...phones, ...phones]) await phone.engine.sync();
}

const setCompany = (app, fields) => app.records.edit((batch) => batch.put('branding', BRANDING_ID, fields));
const coverageOn = (app) =>
  Object.fromEntries(
    app.records.read('branding', BRANDING_ID).coverage.map(({ field, text }) => [field, text]),
  );

async function house(app) {
  const job = await startJob(app);
  await job.add('Den', boxRoom(15, 13), '1st floor');
  await job.add('Hall', boxRoom(11, 4), '1st floor');
  await job.add('Loft', boxRoom(12, 11), 'Attic');
  return job;
}

test('floors, rates, the plan and coverage rates from two devices are all kept', async () => {
  const a = await signedIn();
  const onA = await house(a);
  await sync(a);
  const b = await signedIn();
  const onB = jobOn(b, onA.id);

  await onA.plan();
  await a.setRate(onA.id, 'hanging', 550);
  await setCompany(a, { coverage: [{ field: 'tapeRate', text: '400' }] });
  await b.setRate(onB.id, 'markup', 20_000);
  await b.editCalculation(onB.room('Loft').id, { floor: '2nd floor' });
  await b.editCalculation(onB.room('Hall').id, { calculation: boxRoom(20, 4) });
  await setCompany(b, { coverage: [{ field: 'compoundRate', text: '12' }] });
  await sync(a, b);
  await onB.bringUpToDate();
  await sync(a, b);

  for (const [phone, job] of [
    [a, onA],
    [b, onB],
  ]) {
    expect(
      job
        .project()
        .rates.map(({ thousandths }) => thousandths)
        .sort(),
    ).toEqual([20_000, 550]);
    expect(job.room('Loft').floor).toBe('2nd floor');
    expect(job.room('Hall').calculation.inputs).toMatchObject({
      length: { totalInches: 240 },
      sheet: 'mixed',
    });
    expect(coverageOn(phone)).toEqual({ tapeRate: '400', compoundRate: '12' });
  }
  expect(onB.ordered()).toEqual(onA.ordered());
});

test('they come back from a backup too, beside what the new phone has set', async () => {
  const old = await startApp();
  const job = await house(old);
  await job.plan();
  await old.setRate(job.id, 'finishing', 950);
  await setCompany(old, {
    companyName: 'Acme',
    coverage: [
      { field: 'tapeRate', text: '400' },
      { field: 'stock', text: '12' },
    ],
  });

  const fresh = await startApp();
  await setCompany(fresh, { coverage: [{ field: 'stock', text: '8,16' }] });
  await restoreRecords(fresh.records, backupOf(old));
  const restored = jobOn(fresh, job.id);
  expect([restored.ordered(), restored.job().bid.price]).toEqual([job.ordered(), job.job().bid.price]);
  expect(restored.project().lengths).toBe('8,10,12,14,16');
  expect(restored.project().calculations.map(({ floor }) => floor)).toEqual([
    '1st floor',
    '1st floor',
    'Attic',
  ]);
  expect(coverageOn(fresh)).toEqual({ tapeRate: '400', stock: '8,16' });
  expect(fresh.records.read('branding', BRANDING_ID).companyName).toBe('Acme');
});

test('a 300-room job plans and syncs', async () => {
  const a = await signedIn();
  const job = await startJob(a);
  await a.records.edit((batch) => {
    for (let at = 0; at < 300; at++) {
      const calculation = boxRoom(6 + (at % 13), 5 + (at % 7));
      batch.put('calculation', `room-${at}`, {
        projectId: job.id,
        createdAt: at,
        floor: `Level ${at % 3}`,
        calculation,
      });
    }
  });
  await job.plan();
  await sync(a);
  const there = jobOn(await signedIn(), job.id);
  const mixed = there
    .project()
    .calculations.filter(({ calculation }) => calculation.inputs.sheet === 'mixed');
  expect([mixed.length, there.project().syncState]).toEqual([300, 'synced']);
  expect(there.ordered()).toEqual(job.ordered());
});

test('orders made apart are both kept under their own numbers, in a backup too, and hold their rooms in their lengths', async () => {
  const a = await signedIn();
  const onA = await house(a);
  await onA.plan({ stock: '8,14' });
  await sync(a);
  const b = await signedIn();
  const onB = jobOn(b, onA.id);
  const den = onA.room('Den').calculation.results.materials;

  const downstairs = await markOrdered(a, onA, { floors: ['1st floor'] });
  await onB.plan({ stock: '8,12' });
  const attic = await markOrdered(b, onB, { floors: ['Attic'] });
  expect(attic.number).toMatch(/^1-/);
  await sync(a, b);
  await onB.bringUpToDate();
  await sync(a, b);

  const fresh = await startApp();
  await restoreRecords(fresh.records, backupOf(a));
  for (const job of [onA, onB, jobOn(fresh, onA.id)]) {
    expect(job.project().orders.map(supplierText).sort()).toEqual(
      [downstairs, attic].map(supplierText).sort(),
    );
    expect(job.room('Den').calculation.results.materials).toEqual(den);
  }
  await b.setWithdrawn('order', downstairs.id, true);
  await sync(b, a);
  expect(onA.project().orders.filter(({ withdrawnAt }) => withdrawnAt)).toMatchObject([{ number: '1' }]);
  expect(a.nextNumber('order', onA.project())).toBe('2');
});
