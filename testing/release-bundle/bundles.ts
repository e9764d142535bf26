import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export type Platform = 'android' | 'ios';
type Metadata = { fileMetadata: Record<Platform, { bundle: string }> };

/** The script in a folder that `expo export` wrote. */
export function readBundle(folder: string, platform: Platform): string {
  const read = (path: string) => readFileSync(join(folder, path), 'utf8');
  return read((JSON.parse(read('metadata.json')) as Metadata).fileMetadata[platform].bundle);
}

/** Exports the app for release, and returns the JavaScript that each platform's bytecode is compiled from. */
export function exportBundles(...platforms: Platform[]): [Platform, string][] {
  const folder = mkdtempSync(join(tmpdir(), 'release-bundle-'));
  const options = [...platforms.flatMap((platform) => ['--platform', platform]), '--output-dir', folder];
  try {
    execFileSync(process.execPath, ['scripts/expo.mjs', 'export', ...options], {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, REACT_NATIVE_OVERRIDE_HERMES_DIR: join(__dirname, 'keep-source') },
    });
    return platforms.map((platform) => [platform, readBundle(folder, platform)]);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
