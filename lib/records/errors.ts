import { ExplainedError } from '@/lib/failure';

export class RecordError extends ExplainedError {}

export const NOT_WRITTEN =
  "Not saved: this device's storage is full or can't be written. Free some space and try again.";
export const NOT_READ = "Your projects couldn't be read from this device. Nothing was changed. Try again.";
export const NEEDS_UPDATE = 'Update the app to open';
