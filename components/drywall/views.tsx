import type { DeepViews } from '@/components/calculator/deep-views';

export const drywallViews: DeepViews = {};
