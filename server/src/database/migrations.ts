import { type ColumnDefinitionBuilder, type Kysely, type Migration, sql } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const key = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
// Deleting a user deletes everything of theirs.
const owner = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('users.uid').onDelete('cascade');

async function accountsAndRecords({ schema }: Kysely<unknown>): Promise<void> {
  const steps = [
    schema
      .createTable('users')
      .addColumn('uid', 'text', key)
      .addColumn('email', 'text', (column) => column.notNull().unique())
      .addColumn('password_hash', 'text', required)
      .addColumn('epoch', 'text', required)
      .addColumn('counter', 'bigint', required)
      .addColumn('record_count', 'bigint', required)
      .addColumn('stored_bytes', 'bigint', required),
    schema
      .createTable('records')
      .addColumn('uid', 'text', owner)
      .addColumn('id', 'text', required)
      .addColumn('seq', 'bigint', required)
      .addColumn('kind', 'text', required)
      .addColumn('version', 'integer', required)
      .addColumn('updated_at', 'bigint', required)
      .addColumn('edit_id', 'text', required)
      .addColumn('bytes', 'integer', required)
      .addColumn('quoted_body', 'text')
      .addPrimaryKeyConstraint('records_key', ['uid', 'id']),
    schema.createIndex('records_in_order').on('records').columns(['uid', 'seq']).unique(),
    schema
      .createTable('sessions')
      .addColumn('token_hash', 'text', key)
      .addColumn('uid', 'text', owner)
      .addColumn('created_at', 'bigint', required),
    schema.createIndex('sessions_of_user').on('sessions').column('uid'),
    schema
      .createTable('reset_codes')
      .addColumn('uid', 'text', (column) => owner(column).primaryKey())
      .addColumn('code_hash', 'text', required)
      .addColumn('expires_at', 'bigint', required)
      .addColumn('tries', 'integer', required),
    schema
      .createTable('receipts')
      .addColumn('id', 'text', key)
      .addColumn('uid', 'text', owner)
      .addColumn('plan', 'text', required)
      .addColumn('expires_at', 'bigint', required),
    schema.createIndex('receipts_of_user').on('receipts').column('uid'),
    schema
      .createTable('logos')
      .addColumn('uid', 'text', (column) => owner(column).primaryKey())
      .addColumn('hash', 'text', required)
      .addColumn('media_type', 'text', required)
      .addColumn('base64', 'text', required),
  ];
  // Kysely runs SQLite migrations outside a transaction, so a step must be safe to repeat after a crash.
  for (const step of steps) await step.ifNotExists().execute();
}

async function healthCheck({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('health')
    .ifNotExists()
    .addColumn('id', 'integer', key)
    .addColumn('checked_at', 'bigint', required)
    .execute();
}

async function unfinishedUploads({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('unfinished_uploads')
    .ifNotExists()
    .addColumn('uid', 'text', owner)
    .addColumn('next_id', 'text', required)
    .addColumn('project_id', 'text', required)
    .addColumn('stopped_at', 'bigint', required)
    .addPrimaryKeyConstraint('unfinished_uploads_key', ['uid', 'next_id'])
    .execute();
}

async function accountChanges({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('account_changes')
    .ifNotExists()
    .addColumn('uid_hash', 'text', key)
    .addColumn('password_hash', 'text')
    .addColumn('changed_at', 'bigint', required)
    .execute();
}

async function accountProtocols(db: Kysely<unknown>): Promise<void> {
  const users = (await db.introspection.getTables()).find(({ name }) => name === 'users');
  if (!users?.columns.some(({ name }) => name === 'protocol'))
    await db.schema
      .alterTable('users')
      .addColumn('protocol', 'integer', (column) => required(column).defaultTo(1))
      .execute();
  // Only release 2 stamps the fields of a body, so this finds the accounts that it has edited.
  await sql`update users set protocol = 2 where uid in (select uid from records where quoted_body like '%changedAt%')`.execute(
    db,
  );
}

/** Applied in name order at start. Add new ones; never edit one that has shipped. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-accounts-and-records': { up: accountsAndRecords },
  '002-health-check': { up: healthCheck },
  '003-unfinished-uploads': { up: unfinishedUploads },
  '004-account-changes': { up: accountChanges },
  '005-account-protocols': { up: accountProtocols },
};
