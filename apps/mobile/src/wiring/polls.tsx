import { PollCard } from '../polls/card/PollCard';
import { PollMenuItem } from '../polls/PollMenuItem';
import { PollResults } from '../polls/PollResults';
import { startPolls } from '../polls/start';
import { describeResultLine, summarizePoll } from '../polls/wording';
import { PollComposerScreen } from '../screens/PollComposerScreen';
import { PollDetailScreen } from '../screens/PollDetailScreen';
import type { AppFeature } from './AppFeature';

export const pollsFeature: AppFeature = {
  start: startPolls,
  screens: {
    PollComposer: { component: PollComposerScreen, options: { animation: 'slide_from_bottom' } },
    PollDetail: { component: PollDetailScreen },
  },
  chat: {
    messageTypes: { poll: { Card: PollCard, summarize: summarizePoll } },
    describeSystemLine: describeResultLine,
    ComposerMenuItems: PollMenuItem,
    ClosingActions: PollResults,
  },
};
