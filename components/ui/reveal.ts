import { createContext, use } from 'react';

import type { ViewHandle } from './Touch';

/** Scrolls a view into sight, clear of the keypad: only as far as needed, or right to the top. */
export type Reveal = (view: ViewHandle | null, where?: 'top') => void;

export const RevealContext = createContext<Reveal>(() => undefined);

export const useReveal = (): Reveal => use(RevealContext);
