import { AiSettingsRows } from '../ai/AiSettingsRows';
import { CatchUpPrompt } from '../ai/catchUp/CatchUpPrompt';
import { SuggestionsButton, SuggestionsMenuItem } from '../ai/suggestions/SuggestionsButtons';
import { SuggestionsDock } from '../ai/suggestions/SuggestionsDock';
import { SuggestionsProvider } from '../ai/suggestions/SuggestionsProvider';
import { ForgetErased } from '../ai/ForgetErased';
import { AiSettingsScreen } from '../screens/AiSettingsScreen';
import type { AppFeature } from './AppFeature';

export const aiFeature: AppFeature = {
  screens: { AiSettings: { component: AiSettingsScreen } },
  Overlay: ForgetErased,
  settingsRows: { app: AiSettingsRows },
  chat: {
    Provider: SuggestionsProvider,
    ComposerButton: SuggestionsButton,
    ComposerDock: SuggestionsDock,
    MessageMenuItems: SuggestionsMenuItem,
    ChatsHeader: CatchUpPrompt,
  },
};
