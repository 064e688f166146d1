import type { PulseDraft } from '@hereabouts/contracts';

export type PulseRoutes = {
  PulseComposer: { draft?: Partial<PulseDraft> } | undefined;
  PulseInfo: { conversationId: string };
};
