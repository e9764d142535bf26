import { useDeferredValue, type ReactNode } from 'react';

/** For what starts below the first screenful: it is drawn just after the rest, and a tap can interrupt it. */
export const AfterPaint = ({ children }: { children: ReactNode }): ReactNode =>
  useDeferredValue(true, false) ? children : null;
