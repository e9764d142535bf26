import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createBackend } from '@/lib/account/backend';
import { contents } from '@/lib/projects/testing/jobs';
import { memoryStorage } from '@/lib/records/testing/device';
import { openSqlite } from '@/server/src/database/open';
import { DAY, PASSWORD, pngOf, startStandIn } from '@/server/src/testing/stand-in';

import { startPhone } from './testing/phone';

// Release 1 wrote both files at one moment: its server, and a signed-in phone with four edits still to send.
test("release 1's server database and signed-in phone open, and its pending edits merge", async () => {
  const folder = mkdtempSync(join(tmpdir(), 'version-1-'));
  copyFileSync('fixtures/server-v1.sqlite', join(folder, 'server.sqlite'));
  const server = await startStandIn({ open: () => openSqlite(join(folder, 'server.sqlite')) });
  try {
    const backend = createBackend(() => server.address);
    const stored = JSON.parse(readFileSync('fixtures/signed-in-v1.json', 'utf8'));
    const [old, fresh] = [
      startPhone({ backend, storage: memoryStorage(Object.entries(stored)) }),
      startPhone({ backend }),
    ];
    fresh.receipt = { id: 'renewed', plan: 'monthly', expiresAt: Date.now() + DAY };
    await fresh.account.logIn({ email: 'ana@example.com', password: PASSWORD });
    await fresh.engine.sync();
    expect(contents(fresh)).toEqual({ 'Alder Ct': ['Den', 'Hall', 'Bath'] });
    const { companyName, logoHash } = fresh.records.read('branding', 'branding');
    expect([companyName, await fresh.logos.read(logoHash)]).toEqual(['Acme Drywall', pngOf('logo')]);
    await fresh.editProject(fresh.library.projects()[0].id, { notes: 'Dog' });

    for (const phone of [fresh, old, fresh]) await phone.engine.sync();
    for (const phone of [old, fresh]) {
      expect(phone.library.projects()).toMatchObject([
        {
          client: 'Ortiz',
          address: '418 Alder Ct',
          notes: 'Dog',
          prices: [{ cents: 1498 }],
          calculations: [{ label: 'Den', note: 'Skylight' }, { label: 'Hall' }, { label: 'Loft' }],
          syncState: 'synced',
        },
      ]);
    }
    expect((await server.call('GET /health')).status).toBe(200);
  } finally {
    await server.close();
    rmSync(folder, { recursive: true });
  }
});
