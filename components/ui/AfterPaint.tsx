import { useDeferredValue, type ReactNode } from 'react';

/** For what a finger does not go to first: it is drawn just after the rest, and a tap can interrupt it. */
export const AfterPaint = ({ children }: { children: ReactNode }): ReactNode =>
  useDeferredValue(true, false) ? children : null;
