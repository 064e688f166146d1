import type { PulseChoices } from '@hereabouts/contracts';

export type PulseRoutes = {
  PulseComposer: { preset?: Partial<PulseChoices> } | undefined;
  PulseInfo: { conversationId: string };
};
