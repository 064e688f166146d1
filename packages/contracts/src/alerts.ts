import { z } from 'zod';
import type { Conversation } from './conversations';
import { kindPolicies } from './kindPolicies';
import { limits } from './limits';

/** `mentions` stands for replies to me, mentions of me and new pins. */
export const ALERT_LEVELS = ['all', 'mentions', 'none'] as const;
export const alertLevelSchema = z.enum(ALERT_LEVELS);
export type AlertLevel = z.infer<typeof alertLevelSchema>;

/** What the member chose or, until they do, what suits the conversation's size. */
export function alertLevelOf({ muted, alerts, kind, participantCount }: Conversation): AlertLevel {
  if (muted) return 'none';
  const isLarge = participantCount > limits.conversation.alertsForAllUpTo;
  return alerts ?? (kindPolicies[kind].amongStrangers && isLarge ? 'mentions' : 'all');
}
