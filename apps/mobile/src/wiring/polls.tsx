import type { AppFeature } from './AppFeature';

export const pollsFeature: AppFeature = {};
