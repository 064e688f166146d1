import type { AppFeature } from './AppFeature';

export const callsFeature: AppFeature = {};
