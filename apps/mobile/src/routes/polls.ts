import type { NewPoll } from '@hereabouts/contracts';

export type PollRoutes = {
  PollComposer: {
    conversationId: string;
    runoff?: Pick<NewPoll, 'runoffOf' | 'question' | 'options' | 'anonymous'>;
  };
  PollDetail: { conversationId: string; pollId: string };
};
