import type { Backend, Caller } from '@/lib/account/backend';
import type { RecordStore } from '@/lib/records/store';

/** What one sync works with. It stays pinned to the uid and token that the sync began with. */
export type Link = { backend: Backend; records: RecordStore; uid: string; caller: Caller };
