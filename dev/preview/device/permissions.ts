import type { PermissionState } from '../../../apps/mobile/src/native/device';
import { until, type PermissionName, type PhoneStore } from './phoneState';
import type { SystemUi } from './systemUi';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionState>;
  /** Shows the prompt if the permission is undetermined, and waits for the answer. */
  request(name: PermissionName): Promise<'granted' | 'denied'>;
}

export function createPermissions(store: PhoneStore, ui: SystemUi): Permissions {
  const stateOf = (name: PermissionName): PermissionState => store.getState().permissions[name];
  return {
    check: async name => stateOf(name),
    async request(name) {
      if (stateOf(name) === 'undetermined') {
        ui.setState(({ prompts }) => ({ prompts: [...prompts, name] }));
        await until(store, ({ permissions }) => permissions[name] !== 'undetermined');
        ui.setState(({ prompts }) => ({ prompts: prompts.filter(other => other !== name) }));
      }
      return stateOf(name) === 'granted' ? 'granted' : 'denied';
    },
  };
}
