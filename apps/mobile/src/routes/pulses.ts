import type { PulseDraft } from '@hereabouts/contracts';

export type PulseRoutes = {
  PulseComposer: { preset?: Partial<PulseDraft> } | undefined;
  PulseInfo: { conversationId: string };
};
