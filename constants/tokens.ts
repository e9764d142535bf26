import type { Category } from '@/lib/calculators/catalogue';

export const colour = {
  page: '#0B1120',
  bar: '#131D35',
  card: '#1A2540',
  well: '#0F1829',
  edge: '#FFFFFF1A',
  chipEdge: '#FFFFFF33',
  inputEdge: '#6B7A99',
  scrim: '#03060ED9',
  text: '#F0F4FF',
  second: '#CBD5E1',
  muted: '#A9B6CA',
  /** Text on a filled button. */
  ink: '#0B1120',
  /** Order quantities only. */
  gold: '#FBBF24',
  accent: '#A5B4FC',
  good: '#6EE7B7',
  warning: '#FDBA74',
  error: '#FCA5A5',
} as const;

export const categoryColour: Record<Category, string> = {
  Framing: '#38BDF8',
  'Concrete and Masonry': '#F9A8D4',
  Finishes: '#34D399',
  'Layout and Math': '#C4B5FD',
};

/** An accent at about 10%, for fills. */
export const tintedFill = (accent: string): string => `${accent}1A`;
/** An accent at about 25%, for borders. */
export const tintedEdge = (accent: string): string => `${accent}40`;

export const gap = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, page: 48 } as const;
export const corner = { small: 8, button: 12, tile: 16, panel: 24, pill: 999 } as const;
export const size = { target: 48, key: 56, content: 860, tablet: 768, desk: 1024 } as const;

export const typeface = {
  regular: 'SpaceGrotesk_400Regular',
  strong: 'SpaceGrotesk_600SemiBold',
  bold: 'SpaceGrotesk_700Bold',
  icons: 'icons',
} as const;

export const typeSize = {
  gold: 56,

  figure: 22,
  input: 20,
  title: 18,
  body: 15,
  small: 13,
  label: 12,
} as const;
