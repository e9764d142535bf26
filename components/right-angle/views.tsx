import type { DeepViews } from '@/components/calculator/deep-views';

export const rightAngleViews: DeepViews = {};
