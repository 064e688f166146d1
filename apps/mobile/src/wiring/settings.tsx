import type { AppFeature } from './AppFeature';

export const settingsFeature: AppFeature = {};
