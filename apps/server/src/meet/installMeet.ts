import {
  limits,
  meetChatEndpoints,
  meetEndpoints,
  MINUTE_MS,
  SECOND_MS,
  waveEndpoints,
  type MeetChat,
} from '@hereabouts/contracts';
import type { Blocks } from '../blocks/blocks';
import type { Conversations } from '../conversations';
import type { AccountHooks } from '../people/accountHooks';
import { claimDue } from '../platform/claimDue';
import { deleteDue } from '../platform/deleteDue';
import type { Platform } from '../service/platform';
import { Refusal } from '../platform/refusal';
import { Cards } from './cards/cards';
import { peopleAround } from './cards/people';
import { Endings } from './chats/endings';
import { Meetings, type Meeting } from './chats/meetings';
import { Plans } from './chats/plans';
import { Consent } from './consent';
import { CardCopy, CardRow, Pass, PlanRow, WaveRow } from './entities';
import { meetStatus } from './status';
import { Waves } from './waves/waves';

const EXPIRY_BATCH = 500;

export function installMeet(
  platform: Platform,
  accounts: AccountHooks,
  blocks: Blocks,
  engine: Conversations
): void {
  const { http, db, clock, deadlines } = platform;
  const consent = new Consent(platform, installCards(platform));
  installWaves(platform, new Waves(platform, engine));
  const endings = installChats(platform, engine);

  accounts.exported.add(data =>
    data.addJson('meeting-people', () => meetStatus(db.manager, data.userId, clock.now()))
  );
  http.route(meetEndpoints.status, ({ userId }) => meetStatus(db.manager, userId, clock.now()));
  http.route(meetEndpoints.settings, ({ userId, body }) =>
    db.transact(tx => consent.setWaves(tx, userId, body.wavesOn, body.adult))
  );
  http.route(waveEndpoints.withdraw, ({ userId, params }) =>
    db.transact(tx => consent.withdrawWave(tx, userId, params.id))
  );

  accounts.changed.add(({ tx, before, after }) => consent.accountChanged(tx, before, after));
  accounts.deleted.add(({ tx, userId }) => endings.accountDeleted(tx, userId));
  accounts.deleted.add(({ tx, userId }) => consent.accountDeleted(tx, userId));
  blocks.changed.add(({ tx, block, lifted }) => (lifted ? undefined : endings.blocked(tx, block)));
  blocks.changed.add(({ tx, block, lifted }) => (lifted ? undefined : consent.blocked(tx, block)));

  const deleteWaves = deleteDue(db, WaveRow, 'lapsesAt');
  deadlines.add('waves', now => deleteWaves(now - limits.meet.reportableMs), MINUTE_MS);
  deadlines.add('meet plans', deleteDue(db, PlanRow, 'deleteAt'), MINUTE_MS);
  deadlines.add('passes', deleteDue(db, Pass, 'endsAt'), MINUTE_MS);
}

function installCards(platform: Platform): Cards {
  const { http, db, clock, deadlines } = platform;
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

  const expiry = { entity: CardRow, limit: EXPIRY_BATCH, handle: cards.expire };
  deadlines.add('meet cards', claimDue(db, { ...expiry, column: 'expiresAt' }), SECOND_MS);
  deadlines.add('meet card copies', deleteDue(db, CardCopy, 'deleteAt'), MINUTE_MS);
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

function installChats(platform: Platform, engine: Conversations): Endings {
  const { http, db, clock, words } = platform;
  const meetings = new Meetings(platform, engine);
  const plans = new Plans(engine, meetings);
  const endings = new Endings(clock, engine, meetings, plans);

  function change(
    { userId, params }: { userId: string; params: { id: string } },
    act: (meeting: Meeting) => Promise<void>
  ): Promise<MeetChat> {
    return db.transact(tx => meetings.change(tx, userId, params.id, act));
  }

  const { get, propose, confirm, cancel, arrive, keep, end } = meetChatEndpoints;
  http.route(get, ({ userId, params }) => meetings.get(userId, params.id));
  http.route(propose, call => {
    // The place stands above the chat, where it cannot be folded.
    words.requireClean(call.body.place);
    return change(call, meeting => plans.propose(meeting, call.body));
  });
  http.route(confirm, call => change(call, meeting => plans.confirm(meeting, call.body.planId)));
  http.route(cancel, call => change(call, meeting => plans.cancel(meeting, call.query.planId)));
  http.route(arrive, call =>
    change(call, meeting => plans.setArrival(meeting, call.body.planId, call.body.arrival))
  );
  http.route(keep, call => change(call, meeting => endings.keep(meeting, call.body.agreed)));
  http.route(end, call => change(call, meeting => endings.end(meeting)));
  return endings;
}
