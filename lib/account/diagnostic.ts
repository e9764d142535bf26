import { Diagnostic } from '@calc/contract';
import * as v from 'valibot';

const FRAME = /[/ (]([\w.-]{1,90}\.(?:js|jsbundle|bundle))(?:[/?][^\s:]*)?(:\d{1,9}:\d{1,9})\)?$/gm;

/** An error's class and its places in the code. Its message stays here: it may quote a name or a measurement. */
export function toDiagnostic(thrown: unknown, app: Pick<Diagnostic, 'appVersion' | 'platform'>): Diagnostic {
  if (!(thrown instanceof Error)) return { ...app, error: 'NotAnError', frames: [] };
  const stack = (thrown.stack ?? '').replace(thrown.message, '');
  return {
    ...app,
    error: v.is(Diagnostic.entries.error, thrown.name) ? thrown.name : 'Error',
    frames: [...stack.matchAll(FRAME)].slice(0, 30).map(([, file, place]) => `${file}${place}`),
  };
}
