import { randomUUID } from 'node:crypto';
import { randomAlias } from '@hereabouts/contracts';
import type { User } from './entities';
import { phoneColumns } from './phoneOwners';

/** An account as it is right after its number is verified. */
export function newUser(phone: string, now: number): User {
  return {
    id: randomUUID(),
    ...phoneColumns(phone),
    displayName: null,
    avatarId: null,
    pulseAlias: randomAlias(),
    pulseVisibility: 'alias',
    messagePolicy: 'everyone',
    locationSharing: true,
    aiEnabled: true,
    aiDrafts: true,
    aiCatchUp: true,
    aiPollOptions: true,
    needsTerms: false,
    createdAt: new Date(now),
    lastUsedAt: new Date(now),
    wrongAnswers: 0,
    deletedAt: null,
  };
}
