import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalNotification } from '../../../apps/mobile/src/native/device';
import type { PermissionName } from './phoneState';

/** What the pretend operating system is drawing over the app. */
interface SystemUiState {
  /** The first is on screen. */
  prompts: PermissionName[];
  settingsOpen: boolean;
  sharing: string | null;
  dialling: string | null;
  notification: LocalNotification | null;
  textedCode: string | null;
}

export type SystemUi = StoreApi<SystemUiState>;

export function createSystemUi(): SystemUi {
  return createStore<SystemUiState>(() => ({
    prompts: [],
    settingsOpen: false,
    sharing: null,
    dialling: null,
    notification: null,
    textedCode: null,
  }));
}
