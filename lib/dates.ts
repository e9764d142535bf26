import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

/** "Today, 9:41 AM" or "Jan 5, 2027". */
export const formatDateOrTime = (time: number, now = Date.now()): string =>
  format(time, isSameDay(time, now) ? "'Today,' h:mm a" : 'MMM d, yyyy');

/** "Jan 5, 2027". */
export const formatDate = (time: number | Date): string => format(time, 'MMM d, yyyy');

/** "2027-01-05", which sorts among file names. */
export const formatFileDate = (time: number | Date): string => format(time, 'yyyy-MM-dd');

/** "January 5, 2027". */
export const formatLongDate = (time: number | Date): string => format(time, 'MMMM d, yyyy');
