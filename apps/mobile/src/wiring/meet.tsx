import type { AppFeature } from './AppFeature';

export const meetFeature: AppFeature = {};
