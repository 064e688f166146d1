import { BlockedScreen } from '../screens/BlockedScreen';
import { ChangeNumberScreen } from '../screens/ChangeNumberScreen';
import { CommunityRulesScreen } from '../screens/CommunityRulesScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { DevicesScreen } from '../screens/DevicesScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen';
import { ExportDataScreen } from '../screens/ExportDataScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { AccountNotices } from '../settings/account/AccountNotices';
import { startAccount } from '../settings/account/start';
import type { AppFeature } from './AppFeature';

export const settingsFeature: AppFeature = {
  start: startAccount,
  chat: { ChatsHeader: AccountNotices },
  tabs: { Settings: SettingsScreen },
  screens: {
    EditProfile: { component: EditProfileScreen },
    Blocked: { component: BlockedScreen },
    CommunityRules: { component: CommunityRulesScreen },
    Privacy: { component: PrivacyScreen },
    Devices: { component: DevicesScreen },
    ChangeNumber: { component: ChangeNumberScreen },
    ExportData: { component: ExportDataScreen },
    DeleteAccount: { component: DeleteAccountScreen },
  },
};
