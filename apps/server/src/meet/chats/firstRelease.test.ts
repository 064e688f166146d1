import { randomUUID } from 'node:crypto';
import { contactEndpoints, HOUR_MS } from '@hereabouts/contracts';
import { expect, onTestFinished, test } from 'vitest';
import { chatOf, historyOf } from '../../../../../test/server/conversations';
import { endChat, keepInTouch, meetChatOf } from '../../../../../test/server/meet';
import { report } from '../../../../../test/server/moderation';
import { acquaintances } from '../../../../../test/server/neighbours';
import { useServer } from '../../../../../test/server/useServer';
import { BlockRow } from '../../blocks/entities';
import { migrations } from '../../db/migrations';
import { Report } from '../../moderation/entities';

const server = useServer();

test('plans that 1.0.0 stored on each side come under the present rules', async () => {
  const [open, kept, ended, blocked] = await Promise.all(
    Array.from({ length: 4 }, () => acquaintances(server))
  );
  await keepInTouch(kept.ana, kept.id);
  const directId = (await keepInTouch(kept.ben, kept.id)).kept!.conversationId;
  await endChat(ended.ana, ended.id);
  await server.db.manager.insert(BlockRow, {
    id: randomUUID(),
    blockerId: blocked.ben.id,
    blockedId: blocked.ana.id,
    subjectId: blocked.anaCard.id,
    kind: 'alias',
    createdAt: new Date(server.clock.now()),
  });
  server.clock.advance(1);
  const threat = await blocked.ana.socket.say(blocked.id, 'Outside your door');

  const runner = server.db.source.createQueryRunner();
  onTestFinished(() => runner.release());
  const migration = migrations.map(Type => new Type()).find(({ name }) => /^MeetPlans/.test(name))!;
  await migration.down(runner);
  const at = server.clock.now() + 30 * HOUR_MS;
  const plan = { id: randomUUID(), place: '🥟'.repeat(80), at: new Date(at).toISOString() };
  for (const { ana, id } of [open, kept, ended, blocked]) {
    const copies = [true, false].map(mine => JSON.stringify({ ...plan, mine, confirmed: true }));
    await runner.query(
      'UPDATE meet_sides SET plan = IF(userId = ?, ?, ?) WHERE conversationId = ?',
      [ana.id, ...copies, id]
    );
  }
  await runner.query('DELETE FROM meet_sides WHERE conversationId = ?', [directId]);
  await runner.query('DELETE FROM contacts');
  await migration.up(runner);

  const whole = { plan: { ...plan, mine: false, confirmed: true, sign: {} } };
  expect(await meetChatOf(open.ben, open.id)).toMatchObject(whole);
  expect(Date.parse((await chatOf(open.ben, open.id)).lifetime!.fadesAt)).toBe(at + 12 * HOUR_MS);
  expect(await meetChatOf(kept.ben, directId)).toMatchObject(whole);
  expect((await kept.ben.call(contactEndpoints.list)).items).toEqual([]);
  for (const { ben, id } of [ended, blocked]) {
    expect((await meetChatOf(ben, id)).plan).toBeNull();
    expect((await chatOf(ben, id)).lifetime?.state).toBe('ended');
    const seen = [await historyOf(ben, id), await chatOf(ben, id)];
    expect(JSON.stringify(seen)).not.toContain('your door');
  }

  // What a block hid is still its author's, and still evidence.
  expect(JSON.stringify(await historyOf(blocked.ana, blocked.id))).toContain('your door');
  await report(blocked.ben, { kind: 'persona', personaId: threat.sender.id });
  expect((await server.db.manager.find(Report))[0].evidence).toContain('your door');
});
