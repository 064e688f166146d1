import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Storage } from '../storage/storage';
import { showError } from '../feedback/toast';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  notifications: z.boolean().default(true),
  /** Left out until the member has answered the offer. */
  stayConnected: z.boolean().optional(),
});

const storedPreferences = { key: 'preferences', schema: preferencesSchema };

/** Choices that belong to this phone rather than to the account. */
export type Preferences = z.infer<typeof preferencesSchema>;

export async function loadPreferences(storage: Storage): Promise<StoreApi<Preferences>> {
  const stored = await storage.read(storedPreferences);
  const store = createStore(() => stored ?? preferencesSchema.parse({}));
  store.subscribe(
    preferences => void storage.write(storedPreferences, preferences).catch(showError)
  );
  return store;
}
