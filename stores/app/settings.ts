import { Settings } from '@/lib/settings';

import { persisted } from './persisted';

/** Change with `useSettings.update({ ... })`. */
export const useSettings = persisted('settings', 'settings', Settings);
