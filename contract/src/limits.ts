const KB = 1024;
const MB = 1024 * KB;

export const LIMITS = {
  recordBytes: 64 * KB,
  pushRecords: 50,
  /** Room for a full batch of the largest records, escaped. */
  pushBytes: 8 * MB,
  pullRecords: 200,
  /** A page ends early past this, so that it can finish on a weak signal. */
  pullBytes: 1 * MB,
  logoBytes: 1 * MB,
  diagnosticBytes: 8 * KB,
  /** Tombstones count as records. */
  accountRecords: 500_000,
  accountBytes: 500 * MB,
} as const;
