import type { QueryRunner } from 'typeorm';
import { alterOnce, cascade, ID, TablesMigration, TIME } from './tablesMigration';

const ARRIVAL = "ENUM('onMyWay', 'late', 'here', 'met') NULL";
const APPEARANCES = "'named', 'alias', 'earlier'";

/** The meet chats with a block between their two people, and when the first such block was made. */
const BLOCKED_CHATS = `(
  SELECT a.conversationId, MIN(b.createdAt) AS blockedAt FROM meet_sides a
  JOIN blocks b ON b.blockerId = a.userId
  JOIN meet_sides z ON z.conversationId = a.conversationId AND z.userId = b.blockedId
  GROUP BY a.conversationId
) blocked`;

interface OldSide {
  conversationId: string;
  userId: string;
  plan: string;
}

interface OldPlan {
  id: string;
  place: string;
  at: string;
  mine: boolean;
  confirmed: boolean;
}

export class MeetPlansMigration extends TablesMigration {
  readonly name = 'MeetPlans1799280000020';

  protected readonly tables = {
    meet_plans: `
      conversationId ${ID} NOT NULL PRIMARY KEY,
      id ${ID} NOT NULL,
      proposerId ${ID} NOT NULL,
      place VARCHAR(80) NOT NULL,
      at ${TIME} NOT NULL,
      confirmed TINYINT NOT NULL,
      proposerArrival ${ARRIVAL},
      inviteeArrival ${ARRIVAL},
      deleteAt ${TIME} NOT NULL,
      KEY meet_plans_deleteAt (deleteAt),
      ${cascade('PlanRow', 'conversationId', 'conversations')}`,
    meet_card_copies: `
      cardId ${ID} NOT NULL,
      version INT NOT NULL,
      userId ${ID} NOT NULL,
      alias VARCHAR(40) NULL,
      displayName VARCHAR(40) NULL,
      details TEXT NOT NULL,
      deleteAt ${TIME} NOT NULL,
      PRIMARY KEY (cardId, version),
      KEY meet_card_copies_userId (userId),
      KEY meet_card_copies_deleteAt (deleteAt)`,
  };

  override async up(runner: QueryRunner): Promise<void> {
    // Dropping it is the last step.
    if (!(await runner.hasColumn('meet_sides', 'plan'))) return;
    await super.up(runner);
    await alterOnce(runner, 'conversations', 'ADD blocksHide TINYINT NOT NULL DEFAULT 0');
    await setAppearances(runner, `${APPEARANCES}, 'firstName'`);
    await endBlockedChats(runner);
    await movePlans(runner);
    await recordFriends(runner);
    await alterOnce(runner, 'meet_cards', 'ADD version INT NOT NULL DEFAULT 0');
    await alterOnce(runner, 'meet_sides', 'ADD met TINYINT NOT NULL, DROP plan');
  }

  override async down(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE meet_sides DROP met, ADD plan TEXT NULL AFTER face');
    await runner.query('ALTER TABLE meet_cards DROP version');
    await runner.query('ALTER TABLE conversations DROP blocksHide');
    for (const table of ['personas', 'blocks']) {
      await runner.query(`UPDATE ${table} SET kind = 'alias' WHERE kind = 'firstName'`);
    }
    await setAppearances(runner, APPEARANCES);
    await super.down(runner);
  }
}

async function setAppearances(runner: QueryRunner, kinds: string): Promise<void> {
  for (const table of ['personas', 'blocks']) {
    await runner.query(`ALTER TABLE ${table} MODIFY kind ENUM(${kinds}) NOT NULL`);
  }
}

/** A block now ends a meet chat and hides nothing, but what was written across one must not surface. */
async function endBlockedChats(runner: QueryRunner): Promise<void> {
  const chats = `conversations c JOIN ${BLOCKED_CHATS} ON blocked.conversationId = c.id`;
  await runner.query(
    `UPDATE ${chats} SET c.epoch = c.epoch + 1, c.blocksHide =
       EXISTS (SELECT 1 FROM messages m WHERE m.conversationId = c.id AND m.createdAt > blockedAt)`
  );
  await runner.query(
    `UPDATE ${chats} SET c.endedAt = GREATEST(blockedAt, c.lastActivityAt), c.fadeCheckAt = blockedAt
     WHERE c.purgeAt IS NULL AND blockedAt < c.expiresAt`
  );
}

/** Each side had its own copy. The proposer's is kept, unless the chat was ended or blocked. */
async function movePlans(runner: QueryRunner): Promise<void> {
  const sides = await runner.manager.query<OldSide[]>(
    `SELECT target.id AS conversationId, s.userId, s.plan FROM meet_sides s
     JOIN conversations target ON target.id = COALESCE(s.directId, s.conversationId)
     LEFT JOIN ${BLOCKED_CHATS} ON blocked.conversationId = s.conversationId
     WHERE s.plan IS NOT NULL AND target.endedAt IS NULL AND blockedAt IS NULL`
  );
  for (const { conversationId, userId, plan } of sides) {
    const { id, place, at, mine, confirmed } = JSON.parse(plan) as OldPlan;
    if (!mine) continue;
    await runner.query(
      `REPLACE INTO meet_plans (conversationId, id, proposerId, place, confirmed, at, deleteAt)
       VALUES (?, ?, ?, ?, ?, ?, ? + INTERVAL 12 HOUR)`,
      [conversationId, id, userId, place, confirmed, new Date(at), new Date(at)]
    );
  }
  await runner.query(
    `UPDATE conversations c JOIN meet_plans p ON p.conversationId = c.id SET c.expiresAt = p.deleteAt
     WHERE p.confirmed AND c.purgeAt IS NULL AND c.expiresAt < p.deleteAt`
  );
}

/**
 * All that remains of an earlier keeping in touch is its line in the direct chat. The two agreed to
 * that chat and no more, so their contacts stay as they are.
 */
async function recordFriends(runner: QueryRunner): Promise<void> {
  await runner.query(
    `INSERT IGNORE INTO meet_sides (conversationId, userId, agreed, face)
     SELECT a.conversationId, a.userId, 1,
       JSON_OBJECT('knownAs', a.userId, 'kind', 'named', 'alias', NULL, 'card', NULL)
     FROM meet_members mm
     JOIN participants a ON a.userId = mm.userId AND a.leftAt IS NULL
     JOIN conversations c ON c.id = a.conversationId AND c.kind = 'direct'
     JOIN participants z ON z.conversationId = c.id AND z.leftAt IS NULL AND z.userId <> a.userId
     JOIN messages m ON m.conversationId = c.id
     WHERE m.type = 'system' AND m.details = '{"system":{"event":"meet.kept"}}'`
  );
}
