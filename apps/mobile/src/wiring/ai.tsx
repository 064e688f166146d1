import { AiSettingsRow } from '../ai/AiSettingsRow';
import { CatchUpPrompt } from '../ai/catchUp/CatchUpPrompt';
import { SuggestionsButton, SuggestionsMenuItem } from '../ai/suggestions/SuggestionsButtons';
import { SuggestionsDock } from '../ai/suggestions/SuggestionsDock';
import { SuggestionsProvider } from '../ai/suggestions/SuggestionsProvider';
import { startAi } from '../ai/start';
import { AiSettingsScreen } from '../screens/AiSettingsScreen';
import type { AppFeature } from './AppFeature';

export const aiFeature: AppFeature = {
  start: startAi,
  screens: { AiSettings: { component: AiSettingsScreen } },
  settingsRows: { app: AiSettingsRow },
  chat: {
    Provider: SuggestionsProvider,
    ComposerButton: SuggestionsButton,
    ComposerDock: SuggestionsDock,
    MessageMenuItems: SuggestionsMenuItem,
    ChatsHeader: CatchUpPrompt,
  },
};
