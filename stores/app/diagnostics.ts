import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { toDiagnostic } from '@/lib/account/diagnostic';
import { backend } from '@/lib/device/backend';

import { useSettings } from './settings';

// A screen that throws on every render must not flood the server.
const MOST_REPORTS = 10;
let reports = 0;

async function send(error: unknown): Promise<void> {
  // Settings that can't be read may hold an opt-out.
  if (!(await useSettings.load()) || !useSettings.getState().diagnostics || ++reports > MOST_REPORTS) return;
  const app = { appVersion: Constants.expoConfig?.version ?? 'unknown', platform: Platform.OS };
  await backend.sendDiagnostic(toDiagnostic(error, app));
}

/** Tells the app's own server that an error happened, unless the user opted out. A failure is dropped. */
export const reportError = (error: unknown): Promise<void> => send(error).catch(() => undefined);
