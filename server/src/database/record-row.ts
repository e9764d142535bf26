import type { WireRecord } from '@calc/contract';

import type { RecordRow } from './schema';

type Content = Omit<RecordRow, 'uid' | 'seq' | 'bytes'>;

export const toRow = ({ id, kind, v, updatedAt, editId, body }: WireRecord): Content => ({
  id,
  kind,
  version: v,
  updated_at: updatedAt,
  edit_id: editId,
  quoted_body: body === null ? null : JSON.stringify(body),
});

export const fromRow = ({ id, kind, version, updated_at, edit_id, quoted_body }: Content): WireRecord => ({
  id,
  kind,
  v: version,
  updatedAt: updated_at,
  editId: edit_id,
  deleted: quoted_body === null,
  body: quoted_body === null ? null : (JSON.parse(quoted_body) as string),
});
