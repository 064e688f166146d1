import type { AppFeature } from './AppFeature';

export const peopleFeature: AppFeature = {};
