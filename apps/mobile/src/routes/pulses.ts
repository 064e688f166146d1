import type { PulseChoices } from '@hereabouts/contracts';

export type PulseRoutes = {
  PulseComposer: { preset?: Partial<PulseChoices> } | undefined;
  PulseEditor: { conversationId: string };
  PulseInfo: { conversationId: string };
};
