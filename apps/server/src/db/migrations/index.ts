import { AccountsMigration } from './01-accounts';
import { ConversationsMigration } from './02-conversations';
import { PulsesMigration } from './03-pulses';
import { AiMigration } from './04-ai';
import { MeetMigration } from './05-meet';
import { PollsMigration } from './06-polls';
import { CallsMigration } from './07-calls';
import { ModerationMigration } from './08-moderation';
import { WordCountsMigration } from './09-wordCounts';
import { AiQuotaMigration } from './10-aiQuota';
import { PollTurnoutMigration } from './11-pollTurnout';
import { PhoneSpellingsMigration } from './12-phoneSpellings';
import { PendingRevisionsMigration } from './13-pendingRevisions';
import { GoodToKnowMigration } from './14-goodToKnow';
import { CallTimersMigration } from './15-callTimers';
import { MentionsMigration } from './16-mentions';
import { ActivityLogMigration } from './17-activityLog';
import { RequestsMigration } from './18-requests';
import { AccountOwnershipMigration } from './19-accountOwnership';
import { MeetPlansMigration } from './20-meetPlans';
import { FoldsMigration } from './21-folds';
import { ModeratorsMigration } from './22-moderators';
import { PhotosMigration } from './23-photos';
import { EverydayChatMigration } from './24-everydayChat';

export const migrations = [
  AccountsMigration,
  ConversationsMigration,
  PulsesMigration,
  AiMigration,
  MeetMigration,
  PollsMigration,
  CallsMigration,
  ModerationMigration,
  WordCountsMigration,
  AiQuotaMigration,
  PollTurnoutMigration,
  PhoneSpellingsMigration,
  PendingRevisionsMigration,
  GoodToKnowMigration,
  CallTimersMigration,
  MentionsMigration,
  ActivityLogMigration,
  RequestsMigration,
  AccountOwnershipMigration,
  MeetPlansMigration,
  FoldsMigration,
  ModeratorsMigration,
  PhotosMigration,
  EverydayChatMigration,
];
