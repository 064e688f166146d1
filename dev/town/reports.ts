import {
  conversationEndpoints,
  meetEndpoints,
  pulseEndpoints,
  reportEndpoints,
  type ReportReason,
  type ReportTarget,
} from '@hereabouts/contracts';
import { Like } from 'typeorm';
import { Case } from '../../apps/server/src/moderation/entities';
import { grantModerator } from '../../apps/server/src/moderation/moderators/roster';
import { User } from '../../apps/server/src/people/entities';
import type { DevServer } from '../server/devServer';
import { MODERATOR } from './cast';
import { Member } from './member';
import type { Cast, Happening } from './part';
import { walk } from './places';

const STRANGERS_NUMBERS = '+4477009008';
/** Out of the town centre's range, so that the trouble shows only on the moderation page. */
const CAMPSITE = walk({ northM: 7000 });

function report(
  member: Member,
  target: ReportTarget,
  reason: ReportReason,
  note?: string
): Promise<void> {
  return member.call(reportEndpoints.create, { body: { target, reason, note } });
}

function startPulse(member: Member, title: string, description?: string): Promise<{ id: string }> {
  return member.call(pulseEndpoints.create, {
    body: { ...CAMPSITE, title, description, radiusM: 500, lifetimeH: 6 },
  });
}

/** Appoints the moderator and, if no case is open, tells how four come about. */
export async function reports(
  { platform: { db }, clock, url }: DevServer,
  cast: Cast
): Promise<Happening[]> {
  await db.transact(tx => grantModerator(tx, clock.now(), cast[MODERATOR].id));
  if (await db.manager.exists(Case)) return [];
  const { mei, zara, emil, yusuf, ada } = cast;

  /** Someone new each time, since the last may have been suspended. */
  async function stranger(displayName: string): Promise<Member> {
    const taken = await db.manager.countBy(User, { phone: Like(`${STRANGERS_NUMBERS}%`) });
    return Member.signUp(url, STRANGERS_NUMBERS + String(taken).padStart(2, '0'), { displayName });
  }

  async function tout(): Promise<void> {
    const { id } = await startPulse(
      await stranger('Dex'),
      'Selling two wristbands',
      'Cash only, at the back fence'
    );
    await report(emil, { kind: 'pulse', pulseId: id }, 'other', 'Resale isn’t allowed here');
  }

  async function card(): Promise<void> {
    const pest = await stranger('Gus');
    const line = 'Looking for someone who won’t say no';
    const { id } = await pest.call(meetEndpoints.open, {
      body: { ...CAMPSITE, intent: 'anything', line, minutes: 60, listed: true, adult: true },
    });
    for (const member of [mei, ada])
      await report(member, { kind: 'card', cardId: id }, 'harassment');
  }

  async function spam(): Promise<void> {
    const spammer = await stranger('Vic');
    const { id } = await startPulse(mei, 'North campsite');
    for (const member of [zara, emil, yusuf, ada, spammer]) {
      await member.call(pulseEndpoints.join, { params: { id }, body: CAMPSITE });
    }
    await mei.socket.say(id, 'Side gate is open until ten');
    const { seq } = await spammer.socket.say(id, 'FREE CRYPTO example.org/win');
    for (const member of [mei, zara, emil, yusuf, ada]) {
      await report(member, { kind: 'message', conversationId: id, seq }, 'spam');
    }
  }

  async function follower(): Promise<void> {
    const pest = await stranger('Rex Dalton');
    const { id } = await pest.call(conversationEndpoints.create, { body: { userIds: [zara.id] } });
    await pest.socket.say(id, 'Why did you walk off?');
    await zara.socket.say(id, 'Please leave me alone');
    const { seq } = await pest.socket.say(id, 'I can see you by the food trucks');
    await report(
      zara,
      { kind: 'message', conversationId: id, seq },
      'danger',
      'He is following me'
    );
  }

  return [
    { minutesAgo: 70, act: tout },
    { minutesAgo: 35, act: card },
    { minutesAgo: 9, act: spam },
    { minutesAgo: 2, act: follower },
  ];
}
