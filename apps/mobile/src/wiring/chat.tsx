import type { AppFeature } from './AppFeature';

export const chatFeature: AppFeature = {};
