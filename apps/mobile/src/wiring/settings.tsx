import { BlockedScreen } from '../screens/BlockedScreen';
import { CommunityRulesScreen } from '../screens/CommunityRulesScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { AppFeature } from './AppFeature';

export const settingsFeature: AppFeature = {
  tabs: { Settings: SettingsScreen },
  screens: {
    EditProfile: { component: EditProfileScreen },
    Blocked: { component: BlockedScreen },
    CommunityRules: { component: CommunityRulesScreen },
    Privacy: { component: PrivacyScreen },
    DeleteAccount: { component: DeleteAccountScreen },
  },
};
