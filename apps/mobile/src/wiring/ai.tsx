import type { AppFeature } from './AppFeature';

export const aiFeature: AppFeature = {};
