import {
  meetChatEndpoints,
  meetEndpoints,
  MINUTE_MS,
  SECOND_MS,
  waveEndpoints,
} from '@hereabouts/contracts';
import type { Blocks } from '../blocks/blocks';
import type { Conversations } from '../conversations';
import type { AccountHooks } from '../people/accountHooks';
import { deleteDue } from '../platform/deleteDue';
import type { Platform } from '../service/platform';
import { Refusal } from '../platform/refusal';
import { Cards } from './cards/cards';
import { peopleAround } from './cards/people';
import { MeetChats } from './chats/meetChats';
import { Consent } from './consent';
import { CardRow, Pass, WaveRow } from './entities';
import { meetStatus } from './status';
import { Waves } from './waves/waves';

export function installMeet(
  platform: Platform,
  accounts: AccountHooks,
  blocks: Blocks,
  engine: Conversations
): void {
  const { http, db, clock, deadlines } = platform;
  const consent = new Consent(platform, engine, installCards(platform));
  installWaves(platform, new Waves(platform, engine));
  installChats(platform, new MeetChats(platform, engine));

  accounts.exported.add(data =>
    data.addJson('meeting-people', () => meetStatus(db.manager, data.userId, clock.now()))
  );
  http.route(meetEndpoints.status, ({ userId }) => meetStatus(db.manager, userId, clock.now()));
  http.route(meetEndpoints.settings, ({ userId, body }) =>
    db.transact(tx => consent.setWaves(tx, userId, body.wavesOn, body.adult))
  );

  accounts.changed.add(({ tx, before, after }) => consent.accountChanged(tx, before, after));
  accounts.deleted.add(({ tx, userId }) => consent.accountDeleted(tx, userId));
  blocks.changed.add(({ tx, block, lifted }) => (lifted ? undefined : consent.blocked(tx, block)));

  deadlines.add('meet cards', deleteDue(db, CardRow, 'expiresAt'), SECOND_MS);
  deadlines.add('waves', deleteDue(db, WaveRow, 'lapsesAt'), MINUTE_MS);
  deadlines.add('passes', deleteDue(db, Pass, 'endsAt'), MINUTE_MS);
}

function installCards(platform: Platform): Cards {
  const { http, db, clock } = platform;
  const cards = new Cards(platform);
  http.route(meetEndpoints.open, ({ userId, body }) =>
    db.transact(tx => cards.open(tx, userId, body))
  );
  http.route(meetEndpoints.move, ({ userId, body }) =>
    db.transact(tx => cards.move(tx, userId, body))
  );
  http.route(meetEndpoints.hide, ({ userId }) => db.transact(tx => cards.close(tx, userId)));
  http.route(meetEndpoints.people, async ({ userId }) => ({
    items: await peopleAround(db.manager, userId, clock.now()),
    nextCursor: null,
  }));
  return cards;
}

function installWaves({ http, db }: Platform, waves: Waves): void {
  http.route(waveEndpoints.send, ({ userId, body }) =>
    db.transact(tx => waves.send(tx, userId, body.to, body.opener))
  );
  http.route(waveEndpoints.accept, async ({ userId, params }) => {
    const conversationId = await db.transact(tx => waves.accept(tx, userId, params.id));
    if (!conversationId) throw new Refusal('wave_gone');
    return { conversationId };
  });
  http.route(waveEndpoints.pass, ({ userId, params }) =>
    db.transact(tx => waves.pass(tx, userId, params.id))
  );
}

function installChats({ http }: Platform, chats: MeetChats): void {
  const { get, propose, confirm, keep, end } = meetChatEndpoints;
  http.route(get, ({ userId, params }) => chats.get(userId, params.id));
  http.route(propose, ({ userId, params, body }) => chats.propose(userId, params.id, body));
  http.route(confirm, ({ userId, params, body }) => chats.confirm(userId, params.id, body.planId));
  http.route(keep, ({ userId, params, body }) => chats.keep(userId, params.id, body.agreed));
  http.route(end, ({ userId, params }) => chats.end(userId, params.id));
}
