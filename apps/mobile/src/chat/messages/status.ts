import type { Message } from '@hereabouts/contracts';
import type { IconName } from '@hereabouts/design';
import type { Outgoing } from '../engine/state';

export const STATUS_ICONS = {
  queued: 'clock-outline',
  sent: 'check',
  read: 'check-all',
  failed: 'alert-circle-outline',
} as const satisfies Record<string, IconName>;

/** How far a message of mine has come. */
export type Status = keyof typeof STATUS_ICONS;

export function statusOfSent(message: Message, readSeq: number): Status | undefined {
  if (!message.mine || message.deleted) return undefined;
  return message.seq <= readSeq ? 'read' : 'sent';
}

export function statusOfUnsent({ failure }: Outgoing): Status {
  return failure ? 'failed' : 'queued';
}
