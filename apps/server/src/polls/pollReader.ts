import { limits, type Page, type Poll, type Voter, type VotersQuery } from '@hereabouts/contracts';
import {
  canSee,
  isInCharge,
  loadPeople,
  viewerOf,
  visibleWhere,
  type Conversations,
  type Membership,
  type Viewer,
} from '../conversations';
import { paged } from '../http/paged';
import type { Platform } from '../service/platform';
import { found, Refusal } from '../platform/refusal';
import { packChoice, unpackChoice, type VoteRow } from './entities';
import { pollView, readPolls, type StoredPoll } from './storedPoll';

/** A poll exists only for those who may see its message. */
export class PollReader {
  constructor(
    private readonly platform: Platform,
    private readonly engine: Conversations
  ) {}

  async get(userId: string, pollId: string): Promise<Poll> {
    const { poll, membership } = await this.reach(userId, pollId);
    return found((await this.viewsOf([poll], membership))[0]);
  }

  async list(userId: string, conversationId: string, beforeSeq?: number): Promise<Page<Poll>> {
    const { db } = this.platform;
    const membership = await this.engine.membershipOf(userId, conversationId);
    const [visible, values] = visibleWhere([await viewerOf(db.manager, membership)]);
    const polls = await readPolls(
      db.manager,
      `WHERE p.conversationId = ? AND ${visible} AND p.seq < ? ORDER BY p.seq DESC LIMIT ?`,
      [conversationId, ...values, beforeSeq ?? membership.lastSeq + 1, limits.poll.page + 1],
      userId
    );
    return paged(await this.viewsOf(polls, membership), limits.poll.page, poll => poll.seq);
  }

  /** In id order, which tells nothing of when anyone voted. */
  async voters(userId: string, pollId: string, query: VotersQuery): Promise<Page<Voter>> {
    const { manager } = this.platform.db;
    const { poll, viewer } = await this.reach(userId, pollId);
    if (poll.outline.anonymous) throw new Refusal('poll_anonymous');

    const { option, cursor = '' } = query;
    const wanted = packChoice(option === undefined ? [...poll.counts.keys()] : [option]);
    const votes = await manager.query<VoteRow[]>(
      `SELECT * FROM votes WHERE pollId = ? AND personId > ? AND choice & ? AND userId NOT IN (?)
       ORDER BY personId LIMIT ?`,
      [pollId, cursor, wanted, ['', ...viewer.hidden], limits.poll.page + 1]
    );
    const personOf = await loadPeople(manager, votes);
    const voters = votes.map(vote => ({
      person: personOf(vote.personId),
      optionIndexes: unpackChoice(vote.choice),
      mine: vote.userId === userId,
    }));
    return paged(voters, limits.poll.page, voter => voter.person.id);
  }

  private async viewsOf(polls: StoredPoll[], membership: Membership): Promise<Poll[]> {
    const { db, clock } = this.platform;
    const inCharge =
      polls.some(poll => poll.creatorLeft) && (await isInCharge(db.manager, membership));
    return polls.map(poll => pollView(poll, membership, inCharge, clock.now()));
  }

  private async reach(
    userId: string,
    pollId: string
  ): Promise<{ poll: StoredPoll; membership: Membership; viewer: Viewer }> {
    const { manager } = this.platform.db;
    const poll = found((await readPolls(manager, 'WHERE p.id = ?', [pollId], userId))[0]);
    const membership = await this.engine.membershipOf(userId, poll.conversationId);
    const viewer = await viewerOf(manager, membership);
    if (!canSee(viewer, poll)) throw new Refusal('not_found');
    return { poll, membership, viewer };
  }
}
