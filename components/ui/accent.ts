import { createContext, use } from 'react';

import { colour } from '@/constants/tokens';

/** Each screen has one accent, which its frame or sheet provides. */
export const Accent = createContext<string>(colour.accent);

export const useAccent = (): string => use(Accent);
