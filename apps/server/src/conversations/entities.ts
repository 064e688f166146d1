import {
  ALERT_LEVELS,
  type AlertLevel,
  type ContentType,
  type Conversation,
  type ConversationKind,
  type Message,
} from '@hereabouts/contracts';
import { Column, Entity, Index } from 'typeorm';
import { APPEARANCE_KINDS, type Appearance } from '../blocks/appearance';
import { EnumColumn, IdColumn, TimeColumn } from '../db/columns';

/** The busy paths read these tables in plain SQL, so their flags are typed as MySQL gives them. */
type Bit = 0 | 1;

/** Whatever changes a conversation locks this row first. */
@Entity('conversations')
@Index('conversations_fadeCheckAt', ['fadeCheckAt'])
@Index('conversations_purgeAt', ['purgeAt'])
export class ConversationRow {
  @IdColumn({ primary: true }) id!: string;
  @EnumColumn(['direct', 'group', 'pulse', 'meet']) kind!: ConversationKind;
  @Column({ type: 'varchar', length: 60, nullable: true }) title!: string | null;
  @IdColumn() createdBy!: string;
  @TimeColumn() createdAt!: Date;
  @Column({ type: 'int' }) lastSeq!: number;
  @Column({ type: 'int' }) rev!: number;
  @Column({ type: 'int' }) epoch!: number;
  /** The roster's version. It changes with the participants, their names or their blocks. */
  @Column({ type: 'int' }) rosterStamp!: number;
  @Column({ type: 'int' }) participantCount!: number;
  /** Texts and polls ever accepted. */
  @Column({ type: 'int' }) activityCount!: number;
  /** See `logMessage`. Null except in a pulse that has had a message. */
  @Column({ type: 'varchar', length: 500, nullable: true }) activityLog!: string | null;
  @Column({ type: 'tinyint', default: 0 }) photosOff!: Bit;
  /** A meet chat that was written in across a block, from before a block ended one. */
  @Column({ type: 'tinyint', default: 0 }) blocksHide?: Bit;
  /** Null, like the times below, where the conversation is permanent. */
  @TimeColumn({ nullable: true }) expiresAt!: Date | null;
  @TimeColumn({ nullable: true }) lastActivityAt!: Date | null;
  @TimeColumn({ nullable: true }) endedAt!: Date | null;
  /** Never later than the fade, so sends leave it alone. Null once the fade is announced. */
  @TimeColumn({ nullable: true }) fadeCheckAt!: Date | null;
  @TimeColumn({ nullable: true }) purgeAt!: Date | null;
}

@Entity('participants')
@Index('participants_personId', ['conversationId', 'personId'])
export class ParticipantRow {
  @IdColumn({ primary: true, references: 'conversations' }) conversationId!: string;
  @IdColumn({ primary: true, references: 'users' }) userId!: string;
  /** The id that others see: the current persona's, or else the account's. */
  @IdColumn() personId!: string;
  @EnumColumn(['admin', 'member']) role!: Conversation['role'];
  @TimeColumn() joinedAt!: Date;
  /** The conversation's last message when they first joined. */
  @Column({ type: 'int', default: 0 }) joinedSeq!: number;
  @TimeColumn({ nullable: true }) leftAt!: Date | null;
  @Column({ type: 'tinyint' }) removed!: Bit;
  /** Off for a direct chat that only the other person has opened: it shows once it has messages. */
  @Column({ type: 'tinyint' }) listed!: Bit;
  /** Null until they choose. */
  @EnumColumn([...ALERT_LEVELS], { nullable: true }) alerts!: AlertLevel | null;
  /** These three are how they have arranged it in their list. */
  @Column({ type: 'tinyint', default: 0 }) pinned!: Bit;
  @Column({ type: 'int', nullable: true }) archivedSeq!: number | null;
  @Column({ type: 'tinyint', default: 0 }) markedUnread!: Bit;
  /** The non-contact who opened the chat or added them, until they accept. */
  @IdColumn({ nullable: true }) requestFrom!: string | null;
  /** They see messages after this one. */
  @Column({ type: 'int' }) afterSeq!: number;
  @Column({ type: 'int' }) lastReadSeq!: number;
  /** Added to the conversation's epoch for this participant alone, so that a block stays private. */
  @Column({ type: 'int' }) ownEpoch!: number;
}

@Entity('personas')
@Index('personas_readsAs', ['conversationId', 'readsAs'])
@Index('personas_host', ['host', 'conversationId'])
export class Persona implements Appearance {
  @IdColumn({ primary: true }) id!: string;
  @IdColumn({ references: 'conversations' }) conversationId!: string;
  @IdColumn({ references: 'users' }) userId!: string;
  @EnumColumn(APPEARANCE_KINDS) kind!: Appearance['kind'];
  @Column({ type: 'varchar', length: 40, nullable: true }) alias!: string | null;
  /** It wears the Host badge. */
  @Column({ type: 'tinyint', default: 0 }) host!: Bit;
  /** Follows its name, if that reads like an earlier persona's. */
  @Column({ type: 'int', nullable: true }) number!: number | null;
  /** Its name and number, as `readsAs` gives them. Null if it has never been compared. */
  @Column({ type: 'varchar', length: 191, nullable: true }) readsAs!: string | null;
}

@Entity('pins')
export class PinRow {
  @IdColumn({ primary: true, references: 'conversations' }) conversationId!: string;
  @Column({ type: 'int', primary: true }) seq!: number;
  /** Who pinned it, and how they appeared. */
  @IdColumn() userId!: string;
  @IdColumn() personId!: string;
  @TimeColumn() pinnedAt!: Date;
}

/** A report that counts towards folding a message. The operator's copy is kept apart. */
@Entity('fold_reports')
@Index('fold_reports_reporter', ['userId', 'conversationId', 'overruled'])
export class FoldReport {
  @IdColumn({ primary: true, references: 'conversations' }) conversationId!: string;
  @Column({ type: 'int', primary: true }) seq!: number;
  @IdColumn({ primary: true }) userId!: string;
  /** A host has restored the message. */
  @Column({ type: 'tinyint' }) overruled!: Bit;
}

/** No foreign key: the purge deletes these in batches, where a cascade would be one long lock. */
@Entity('messages')
@Index('messages_clientId', ['senderId', 'clientId'], { unique: true })
@Index('messages_rev', ['conversationId', 'rev'])
export class MessageRow {
  @IdColumn({ primary: true }) conversationId!: string;
  @Column({ type: 'int', primary: true }) seq!: number;
  @IdColumn() id!: string;
  @Column({ type: 'int' }) rev!: number;
  @IdColumn() senderId!: string;
  @IdColumn() personId!: string;
  @IdColumn() clientId!: string;
  @EnumColumn(['text', 'poll', 'call', 'system']) type!: ContentType;
  @Column({ type: 'text', nullable: true }) text!: string | null;
  /** JSON, whose shape depends on `type`. See `content.ts`. */
  @Column({ type: 'text', nullable: true }) details!: string | null;
  @Column({ type: 'int', nullable: true }) replyToSeq!: number | null;
  @Column({ type: 'tinyint' }) silent!: Bit;
  @Column({ type: 'tinyint' }) hasReactions!: Bit;
  @EnumColumn(['withdrawn', 'removed'], { nullable: true })
  deleted!: NonNullable<Message['deleted']> | null;
  @EnumColumn(['reports', 'words'], { nullable: true })
  folded!: NonNullable<Message['folded']> | null;
  @TimeColumn() createdAt!: Date;
}

/** What a message said at revision `rev`, before an edit. It is kept for reports. */
@Entity('earlier_texts')
export class EarlierText {
  @IdColumn({ primary: true, references: 'conversations' }) conversationId!: string;
  @Column({ type: 'int', primary: true }) seq!: number;
  @Column({ type: 'int', primary: true }) rev!: number;
  @Column({ type: 'text' }) text!: string;
}

/** Purged in batches, as messages are. */
@Entity('reactions')
export class Reaction {
  @IdColumn({ primary: true }) conversationId!: string;
  @Column({ type: 'int', primary: true }) seq!: number;
  @IdColumn({ primary: true }) userId!: string;
  @Column({ type: 'varchar', length: 8 }) emoji!: string;
}

/** A message that mentions someone or replies to them. Purged in batches, as messages are. */
@Entity('mentions')
class MentionRow {
  @IdColumn({ primary: true }) conversationId!: string;
  @IdColumn({ primary: true }) userId!: string;
  @Column({ type: 'int', primary: true }) seq!: number;
  /** How they appear in that message. */
  @IdColumn({ primary: true }) personId!: string;
}

/** A message whose reactions have changed since its revision `rev`, which phones have yet to hear. */
@Entity('pending_revisions')
export class PendingRevision {
  @IdColumn({ primary: true, references: 'conversations' }) conversationId!: string;
  @Column({ type: 'int', primary: true }) seq!: number;
  @Column({ type: 'int' }) rev!: number;
}

/** One for each file in the store. No foreign key: it must stay until its file has been deleted. */
@Entity('photos')
@Index('photos_message', ['conversationId', 'seq'])
@Index('photos_userId', ['userId'])
@Index('photos_deleteAt', ['deleteAt'])
export class PhotoRow {
  @IdColumn({ primary: true }) id!: string;
  @IdColumn() userId!: string;
  /** Null until its file is written. */
  @IdColumn({ nullable: true }) conversationId!: string | null;
  /** Its message. Null until it is sent. */
  @Column({ type: 'int', nullable: true }) seq!: number | null;
  @Column({ type: 'int' }) width!: number;
  @Column({ type: 'int' }) height!: number;
  @Column({ type: 'varchar', length: 40 }) thumbHash!: string;
  /** Null for as long as a message shows it. */
  @TimeColumn({ nullable: true }) deleteAt!: Date | null;
}

export const conversationEntities = [
  ConversationRow,
  ParticipantRow,
  Persona,
  PinRow,
  FoldReport,
  MessageRow,
  EarlierText,
  Reaction,
  MentionRow,
  PhotoRow,
  PendingRevision,
];
