import { DATABASES, PASSWORD, pngOf, startStandIn, wireRecord } from '../testing/stand-in';

describe.each(DATABASES)('account routes on %s', (_, open) => {
  let server;
  beforeAll(async () => (server = await startStandIn({ open })));
  afterEach(() => (server.clock.ahead = 0));
  afterAll(() => server.close());

  const logIn = (email, password = PASSWORD) =>
    server.call('POST /auth/login', { json: { email, password } });
  const confirm = (email, code, password = 'a new password') =>
    server.call('POST /auth/reset/confirm', { json: { email, code, password } });
  async function mailedCode(email) {
    await server.call('POST /auth/reset', { json: { email } });
    return server.mail.findLast(({ to }) => to === email).text.match(/\d{8}/)[0];
  }
  async function everyRow() {
    const tables = await server.db.introspection.getTables();
    const rows = await Promise.all(
      tables.map(({ name }) => server.db.selectFrom(name).selectAll().execute()),
    );
    return Object.fromEntries(tables.map(({ name }, index) => [name, JSON.stringify(rows[index])]));
  }

  test('an address is the same account however it is typed', async () => {
    const json = { email: '  Ana.Núñez@Example.com ', password: 'contraseña' };
    const made = await server.call('POST /auth/register', { json });
    expect(made.body).toMatchObject({ email: 'ana.núñez@example.com', entitlement: null });
    expect(Buffer.from(made.body.token, 'base64url')).toHaveLength(32);

    const again = await logIn('ANA.NÚÑEZ@example.COM'.normalize('NFD'), 'contraseña'.normalize('NFD'));
    expect(again.body.uid).toBe(made.body.uid);
    expect(await server.call('POST /auth/register', { json })).toMatchObject({
      status: 409,
      body: { code: 'email_taken' },
    });
  });

  test('of two registrations at once, one wins', async () => {
    const json = { email: 'twice@example.com', password: PASSWORD };
    const replies = await Promise.all([1, 2].map(() => server.call('POST /auth/register', { json })));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { email } = await server.register();
    const wrong = await logIn(email, 'not the password');
    expect(wrong).toMatchObject({ status: 401, body: { code: 'wrong_credentials' } });
    expect((await logIn('nobody@example.com')).body).toEqual(wrong.body);
  });

  test('signing out ends that token and no other', async () => {
    const phone = await server.register();
    const tablet = server.as((await logIn(phone.email)).body.token);
    expect(
      (await phone.call('POST /auth/logout', { headers: { 'content-type': 'application/json' } })).status,
    ).toBe(204);
    expect((await phone.pull()).status).toBe(401);
    expect((await tablet.pull()).status).toBe(200);
  });

  test('a reset code sets the password once and ends every sign-in', async () => {
    const user = await server.register();
    const code = await mailedCode(user.email);
    const replies = await Promise.all(
      [1, 2].map(() => confirm(user.email, ` ${code.slice(0, 4)} ${code.slice(4)}`)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([204, 400]);
    expect((await user.pull()).status).toBe(401);
    expect((await logIn(user.email)).status).toBe(401);
    expect((await logIn(user.email, 'a new password')).body.uid).toBe(user.uid);
  });

  test('asking for a reset answers alike for any address, and never with the code', async () => {
    for (const email of [(await server.register()).email, 'stranger@example.com']) {
      const { status, body } = await server.call('POST /auth/reset', { json: { email } });
      expect([status, body.length]).toEqual([202, 0]);
    }
    expect(server.mail.map(({ to }) => to)).not.toContain('stranger@example.com');
  });

  test.each([
    [4, 14, 204],
    [5, 0, 400],
    [0, 16, 400],
  ])('after %i wrong tries and %i minutes the right code gets %i', async (tries, minutes, status) => {
    const { email } = await server.register();
    const code = await mailedCode(email);
    const wrong = code.replace(/\d$/, (digit) => (Number(digit) + 1) % 10);
    await Promise.all(Array.from({ length: tries }, () => confirm(email, wrong)));
    server.clock.ahead = minutes * 60_000;
    expect((await confirm(email, code)).status).toBe(status);
  });

  test('a code works only for its own account, and a new one replaces it', async () => {
    const [ana, ben] = [await server.register(), await server.register()];
    const first = await mailedCode(ana.email);
    await mailedCode(ben.email);
    expect((await confirm(ben.email, first)).status).toBe(400);
    await mailedCode(ana.email);
    expect((await confirm(ana.email, first)).status).toBe(400);
  });

  test('secrets are stored hashed, and the log holds no secret, address or record', async () => {
    const user = await server.register();
    await user.push(wireRecord({ body: '{"name":"Harbour Lane"}' }));
    await user.call('POST /sync/push', {
      body: '{"Harbour Lane',
      headers: { 'content-type': 'application/json' },
    });
    await user.call(`GET /sync/pull?since=${user.token}`);
    const code = await mailedCode(user.email);

    const rows = await everyRow();
    expect(rows.users).toContain('$argon2id$');
    const log = server.log.join('');
    expect(log).toContain('"route":"/sync/push"');
    for (const secret of [user.token, PASSWORD, `"${code}"`])
      expect(Object.values(rows).join()).not.toContain(secret);
    for (const secret of [user.token, PASSWORD, `is ${code}`, user.email, 'Harbour'])
      expect(log).not.toContain(secret);
  });

  test('nothing of an account remains after deletion, and nobody else loses anything', async () => {
    const other = await server.register();
    await other.push(wireRecord({ id: 'shared' }));
    const before = await everyRow();

    const user = await server.register();
    await user.push(wireRecord({ id: 'shared' }), wireRecord({ deleted: true, body: null }));
    await user.call('POST /sync/push', {
      json: { records: [], unfinished: { projectId: 'shared', nextId: 'den' } },
    });
    await user.call('PUT /media/logo', { body: pngOf('logo') });
    await mailedCode(user.email);
    const { health: _nobodys, account_changes: _nameless, ...owned } = await everyRow();
    for (const rows of Object.values(owned)) expect(rows).toContain(user.uid);

    const remove = (password) => user.call('DELETE /account', { json: { password } });
    expect(await remove('not the password')).toMatchObject({ status: 403, body: { code: 'wrong_password' } });
    expect((await remove(PASSWORD)).status).toBe(204);

    const sorted = (tables) =>
      Object.values(tables).map((rows) => JSON.parse(rows).map(JSON.stringify).sort());
    const after = await everyRow();
    const deletion = {
      uid_hash: expect.stringMatching(/^[\da-f]{64}$/),
      password_hash: null,
      changed_at: expect.any(Number),
    };
    expect(JSON.parse(after.account_changes)).toEqual([...JSON.parse(before.account_changes), deletion]);
    expect(sorted({ ...after, account_changes: before.account_changes })).toEqual(sorted(before));
    expect((await user.pull()).status).toBe(401);

    const { body: reborn } = await server.call('POST /auth/register', {
      json: { email: user.email, password: PASSWORD },
    });
    expect(reborn.uid).not.toBe(user.uid);
    expect((await server.as(reborn.token).pull()).body).toMatchObject({ records: [], entitlement: null });
  });

  test('pushes that race a deletion leave nothing behind', async () => {
    const user = await server.register();
    const deletion = user.call('DELETE /account', { json: { password: PASSWORD } });
    const pushUntilRefused = async () => {
      let status;
      while ((status = (await user.push(wireRecord())).status) === 200);
      return status;
    };
    for (const status of await Promise.all([1, 2, 3].map(pushUntilRefused)))
      expect([401, 403]).toContain(status);
    expect((await deletion).status).toBe(204);
    expect(Object.values(await everyRow()).join()).not.toContain(user.uid);
  });
});
