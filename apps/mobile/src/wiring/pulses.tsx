import type { AppFeature } from './AppFeature';

export const pulsesFeature: AppFeature = {};
