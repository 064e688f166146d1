import { AiSettingsRows } from '../ai/AiSettingsRows';
import { CatchUpPrompt } from '../ai/catchUp/CatchUpPrompt';
import { DraftsButton, DraftsMenuItem } from '../ai/drafts/DraftsButtons';
import { DraftsDock } from '../ai/drafts/DraftsDock';
import { DraftsProvider } from '../ai/drafts/DraftsProvider';
import { ForgetErased } from '../ai/ForgetErased';
import { AiSettingsScreen } from '../screens/AiSettingsScreen';
import type { AppFeature } from './AppFeature';

export const aiFeature: AppFeature = {
  screens: { AiSettings: { component: AiSettingsScreen } },
  Overlay: ForgetErased,
  settingsRows: { app: AiSettingsRows },
  chat: {
    Provider: DraftsProvider,
    ComposerButton: DraftsButton,
    ComposerDock: DraftsDock,
    MessageMenuItems: DraftsMenuItem,
    ChatsHeader: CatchUpPrompt,
  },
};
