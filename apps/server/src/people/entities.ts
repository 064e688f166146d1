import type { Me } from '@hereabouts/contracts';
import { Column, Entity, Index } from 'typeorm';
import { AsciiColumn, EnumColumn, FlagColumn, IdColumn, TimeColumn } from '../db/columns';

/** A deleted account keeps an emptied row, so that its past messages still have a sender. */
@Entity('users')
@Index('users_phoneHash', ['phoneHash'], { unique: true })
@Index('users_otherPhoneHash', ['otherPhoneHash'])
@Index('users_deleteAt', ['deleteAt'])
export class User {
  @IdColumn({ primary: true }) id!: string;
  @AsciiColumn(20, { nullable: true }) phone!: string | null;
  @AsciiColumn(64, { nullable: true }) phoneHash!: string | null;
  /** Of the number's other spelling, in the few countries that have two. */
  @AsciiColumn(64, { nullable: true }) otherPhoneHash!: string | null;
  /** The number that another account has taken, for as long as this one has none. */
  @AsciiColumn(20, { nullable: true }) formerPhone!: string | null;
  @Column({ type: 'varchar', length: 40, nullable: true }) displayName!: string | null;
  @IdColumn({ nullable: true }) avatarId!: string | null;
  @Column({ type: 'varchar', length: 40 }) pulseAlias!: string;
  @EnumColumn(['named', 'alias']) pulseVisibility!: Me['pulseVisibility'];
  @EnumColumn(['everyone', 'contacts']) messagePolicy!: Me['messagePolicy'];
  @FlagColumn() locationSharing!: boolean;
  @FlagColumn() aiEnabled!: boolean;
  @FlagColumn() aiDrafts!: boolean;
  @FlagColumn() aiCatchUp!: boolean;
  @FlagColumn() aiPollOptions!: boolean;
  /** Its profile was finished before there were terms, and it has yet to accept them. */
  @Column({ type: Boolean, default: false }) needsTerms!: boolean;
  @TimeColumn() createdAt!: Date;
  /** Its open sessions may have been used since. */
  @TimeColumn() lastUsedAt!: Date;
  /** To the question that opens a dormant account, since it was last opened. */
  @Column({ type: 'int' }) wrongAnswers!: number;
  /** Set while it has no number. */
  @TimeColumn({ nullable: true }) deleteAt!: Date | null;
  @TimeColumn({ nullable: true }) deletedAt!: Date | null;
}

@Entity('contacts')
export class Contact {
  @IdColumn({ primary: true, references: 'users' }) ownerId!: string;
  @IdColumn({ primary: true, references: 'users' }) contactUserId!: string;
  @TimeColumn() addedAt!: Date;
}

@Entity('avatars')
export class Avatar {
  @IdColumn({ primary: true }) id!: string;
  @IdColumn({ references: 'users' }) userId!: string;
  @Column({ type: 'mediumblob' }) jpeg!: Buffer;
}

/** The index of name search: one row for each word of each name. */
@Entity('name_words')
export class NameWord {
  /** First in the key, so that a search for three words reads none of the many names with two. */
  @Column({ type: 'tinyint', primary: true, default: 2 }) wordCount!: number;
  @Column({ type: 'varchar', length: 24, primary: true }) word!: string;
  @IdColumn({ primary: true, references: 'users' }) userId!: string;
  /** Every word of the name, each after a space, so that matching several needs no join. */
  @Column({ type: 'varchar', length: 1000 }) allWords!: string;
}

export const peopleEntities = [User, Contact, Avatar, NameWord];
