import * as v from 'valibot';

import type { Parsed } from '@/lib/measure/parsed';
import {
  fitsRecord,
  parseJson,
  portable,
  Portable,
  readRecord,
  type StoredRecord,
} from '@/lib/records/record';
import { INSTALLED_SETTINGS, Settings } from '@/lib/settings';

const APP = 'construction-calculator-suite';
const VERSION = 1;

const MAX_MB = 25;
export const MAX_BACKUP_BYTES = MAX_MB * 1024 * 1024;
export const TOO_LARGE = `This file is over ${MAX_MB} MB, the most that a backup can be.`;

const FOREIGN = 'This file is not a Construction Calculator backup.';
const CUT_OFF = 'This backup is cut off or damaged. Try sending or downloading the file again.';
const NEWER = 'This backup was made by a newer version. Update the app to restore it.';

export type BackupContents = {
  records: readonly Portable[];
  settings?: Partial<Settings>;
  /** The branding record's image, in base64. */
  logo?: string;
};

export type Backup = Omit<BackupContents, 'records'> & {
  exportedAt: number;
  records: StoredRecord[];
  /** Parts of the file that failed their checks. The rest can still be restored. */
  damaged: number;
};

/** Only the settings that this release knows, so that nothing else can ride along. */
const travelling = (settings: Partial<Settings>): Partial<Settings> =>
  Object.fromEntries(Object.entries(settings).filter(([name]) => Object.hasOwn(INSTALLED_SETTINGS, name)));

export function backupText({ records, settings, logo }: BackupContents, now: number): Parsed<string> {
  const value = JSON.stringify({
    app: APP,
    version: VERSION,
    exportedAt: new Date(now).toISOString(),
    settings: settings && travelling(settings),
    logo,
    records: records.filter((record) => !record.deleted).map(portable),
  });
  return new TextEncoder().encode(value).length <= MAX_BACKUP_BYTES
    ? { value }
    : {
        error: `This backup would be over ${MAX_MB} MB, too large to restore. Back up projects one at a time.`,
      };
}

const Heading = v.object({ app: v.literal(APP), version: v.number() });

const File = v.object({
  version: v.literal(VERSION),
  exportedAt: v.pipe(v.string(), v.transform(Date.parse), v.finite()),
  records: v.custom<unknown[]>(Array.isArray),
  settings: v.optional(v.unknown()),
  logo: v.optional(v.string()),
});

function readBackupRecord(value: unknown): StoredRecord | null {
  const record = v.safeParse(Portable, value);
  return record.success && record.output.body !== undefined && fitsRecord(record.output.body)
    ? readRecord({ ...record.output, syncState: 'pending' })
    : null;
}

export function readBackup(text: string): Parsed<Backup> {
  // trim() also takes off a byte-order mark.
  const trimmed = text.trim();
  if (!trimmed) return { error: 'This file is empty.' };
  const json = parseJson(trimmed);
  if (json === undefined) return { error: trimmed.includes(`"${APP}"`) ? CUT_OFF : FOREIGN };
  if (!v.is(Heading, json)) return { error: FOREIGN };
  if (json.version > VERSION) return { error: NEWER };
  const file = v.safeParse(File, json);
  if (!file.success) return { error: CUT_OFF };

  const { exportedAt, logo } = file.output;
  const read = file.output.records.map(readBackupRecord);
  const live = new Map(
    read.flatMap((stored) => (stored && !stored.deleted ? [[stored.id, stored] as const] : [])),
  );
  const settings = v.safeParse(v.optional(Settings), file.output.settings);
  return {
    value: {
      exportedAt,
      logo,
      records: [...live.values()],
      settings: settings.success && settings.output ? travelling(settings.output) : undefined,
      damaged: read.filter((stored) => !stored).length + Number(!settings.success),
    },
  };
}
