import type { Receipt } from '@calc/contract';
import type { Kysely } from 'kysely';

export type UserRow = {
  uid: string;
  email: string;
  password_hash: string;
  /** Changes when a backup is restored, which voids every cursor. */
  epoch: string;
  /** The last `seq` handed to one of this user's records. */
  counter: number;
  record_count: number;
  stored_bytes: number;
  /** The highest that has written to the account. */
  protocol: number;
};

export type RecordRow = {
  uid: string;
  id: string;
  seq: number;
  kind: string;
  version: number;
  updated_at: number;
  edit_id: string;
  /** The body as a JSON string literal, since a text column would mangle NUL or half an emoji. */
  quoted_body: string | null;
  bytes: number;
};

/** An account's last password reset, or with a null `password_hash` its deletion. It names nobody. */
export type AccountChange = { uid_hash: string; password_hash: string | null; changed_at: number };

export type Tables = {
  users: UserRow;
  records: RecordRow;
  sessions: { token_hash: string; uid: string; created_at: number };
  reset_codes: { uid: string; code_hash: string; expires_at: number; tries: number };
  receipts: { id: string; uid: string; plan: Receipt['plan']; expires_at: number };
  logos: { uid: string; hash: string; media_type: string; base64: string };
  unfinished_uploads: { uid: string; next_id: string; project_id: string; stopped_at: number };
  account_changes: AccountChange;
  /** One row, which `/health` writes. */
  health: { id: number; checked_at: number };
};

export type Database = Kysely<Tables>;
