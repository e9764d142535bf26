import { create } from 'zustand';

import { formatFileDate } from '@/lib/dates';
import { pickFile, shareAsFile } from '@/lib/device/files';
import { readLogo, writeLogo } from '@/lib/device/logo';
import {
  backupText,
  MAX_BACKUP_BYTES,
  readBackup,
  TOO_LARGE,
  type Backup,
  type BackupContents,
} from '@/lib/projects/backup-file';
import { orderChanges } from '@/lib/projects/order-changes';
import type { Project } from '@/lib/projects/project';
import {
  applyRestore,
  planRestore,
  planSettings,
  restoreRecords,
  type RestorePlan,
} from '@/lib/projects/restore';
import { BRANDING_ID } from '@/lib/records/bodies';
import { RecordError } from '@/lib/records/errors';
import type { StoredRecord } from '@/lib/records/record';
import { fromBase64, toBase64 } from '@/lib/report/logo-image';
import { attempt, showError } from '@/stores/app/failures';
import { goTo } from '@/stores/app/navigation';
import { dismissNotice, notify } from '@/stores/app/notice';
import { useSettings } from '@/stores/app/settings';
import { changeDefaults } from '@/stores/calculator/defaults';

import { currentProject } from './catch-up';
import { library } from './library';
import { records } from './records';

function backUp(name: string, gather: () => BackupContents | Promise<BackupContents>): Promise<void> {
  return attempt(async () => {
    await records.load();
    const { value, error } = backupText(await gather(), Date.now());
    if (error !== undefined) return showError(error);
    await shareAsFile(`${formatFileDate(Date.now())} backup ${name}`, 'json', value);
  }, "The backup couldn't be written. This device's storage may be full.");
}

export const backUpEverything = (): Promise<void> =>
  backUp('Construction Calculator', async () => {
    const logo = await readLogo(records.read('branding', BRANDING_ID)?.logoHash ?? '');
    return {
      records: records.all(),
      settings: useSettings.getState(),
      logo: logo ? toBase64(logo) : undefined,
    };
  });

const contentsOf = (id: string): StoredRecord[] =>
  records.children(id).flatMap((child) => [child, ...contentsOf(child.id)]);

export const backUpProject = ({ id, name, calculations }: Project): Promise<void> =>
  backUp(name, () => {
    // Recovered is no record, so it is gathered from its calculations.
    const tops = records.get(id) ? [id] : calculations.map((saved) => saved.id);
    return { records: tops.flatMap((top) => [records.get(top) ?? [], contentsOf(top)].flat()) };
  });

/** The file whose preview is open. */
export const useRestoring = create<{ file: { backup: Backup; plan: RestorePlan } | null }>(() => ({
  file: null,
}));

/** Picks a file and opens its preview. Nothing changes until that is confirmed. */
export const restoreFromFile = (): Promise<void> =>
  attempt(async () => {
    const file = await pickFile();
    if (!file) return;
    const { value, error } =
      file.size > MAX_BACKUP_BYTES ? { error: TOO_LARGE } : readBackup(await file.text());
    if (!value) return showError(`${error} Nothing was changed.`);
    await records.load();
    const plan = planRestore(value, records);
    dismissNotice();
    useRestoring.setState({ file: { backup: value, plan } });
    goTo('/restore');
  }, "That file couldn't be read. Nothing was changed.");

/** New projects change no order that is here, so only the ticks are tried. Some inputs can't be taken without others. */
export async function orderChangesOf(plan: RestorePlan, ticked: ReadonlySet<string>) {
  try {
    const edits = records.preview((batch) => applyRestore(batch, { ...plan, records: [] }, ticked));
    return { changed: await orderChanges(records, library, edits, currentProject) };
  } catch (failure) {
    if (!(failure instanceof RecordError)) throw failure;
    return { changed: [], refusal: failure.message };
  }
}

async function restoreLogo(logo: string): Promise<boolean> {
  try {
    await writeLogo(fromBase64(logo));
    return true;
  } catch {
    return false;
  }
}

/** Rejects, having changed nothing, when the records can't be stored. */
export async function restore(backup: Backup, ticked: ReadonlySet<string>): Promise<void> {
  // The logo shows only once a record names it, so it goes first and no record can be left without it.
  const logoMissed = backup.logo !== undefined && !(await restoreLogo(backup.logo));
  await restoreRecords(records, backup, ticked);
  const { changes, outcome } = planSettings(backup, useSettings.getState());
  const missed = [
    outcome === 'restored' && !(await changeDefaults(changes)) && 'settings',
    logoMissed && 'logo',
  ].filter(Boolean);
  if (missed.length) showError(`The backup is restored, except for its ${missed.join(' and ')}.`);
  else notify({ message: 'The backup is restored', testID: 'restore-done' });
}
