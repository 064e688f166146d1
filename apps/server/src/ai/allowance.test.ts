import { once } from 'node:events';
import {
  aiEndpoints,
  HOUR_MS,
  meEndpoints,
  MINUTE_MS,
  serviceEndpoints,
} from '@hereabouts/contracts';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  catchUpFor,
  draftsFor,
  optionsFor,
  requestsLeft,
  useWatchedAi,
  written,
} from '../../../../test/server/ai';
import { directChat } from '../../../../test/server/conversations';
import type { TestServer } from '../../../../test/server/testServer';
import { expectRefusal, useServer } from '../../../../test/server/useServer';
import { AiQuotaMigration } from '../db/migrations/10-aiQuota';
import { QuotaUsage } from '../platform/quotas';

const ai = useWatchedAi();
const server = useServer({ ai });
const ACTIONS = [draftsFor, catchUpFor, optionsFor];

async function chat(on: TestServer = server) {
  const [me, priya] = [await on.member(), await on.member()];
  const id = await directChat(priya, me);
  await priya.socket.say(id, 'Thai or pizza?');
  return { me, id };
}

async function storedRequests(subject: string) {
  const usage = await server.db.manager.findOneBy(QuotaUsage, { name: 'ai', subject });
  return Object.values(usage?.uses ?? {}).reduce((sum, used) => sum + used, 0);
}

function outcomes(calls: Promise<unknown>[]) {
  return Promise.all(
    calls.map(call =>
      call.then(
        () => 'ok',
        (error: Error) => error.message
      )
    )
  );
}

describe('the hourly limit', () => {
  it('passes exactly 30 of 40 requests made at once, across all three actions', async () => {
    const { me, id } = await chat();
    const forty = Array.from({ length: 10 }, () => [draftsFor, ...ACTIONS]).flat();
    const all = await outcomes(forty.map(action => action(me, id)));

    expect(all.filter(outcome => outcome === 'ok')).toHaveLength(30);
    expect(all.filter(outcome => outcome.endsWith('AI limit reached, try later'))).toHaveLength(10);
  });

  it('rolls, says when it lifts, and outlasts a restart', async () => {
    const { me, id } = await chat();
    const retryAt = new Date(server.clock.now() + HOUR_MS).toISOString();
    await draftsFor(me, id);
    await server.advance(20 * MINUTE_MS);
    await Promise.all(Array.from({ length: 29 }, () => draftsFor(me, id)));
    await server.restart(40 * MINUTE_MS - 1);

    await expect(draftsFor(me, id)).rejects.toMatchObject({ status: 429, retryAt });
    expect(await me.call(aiEndpoints.quota)).toEqual({ remaining: 0, retryAt });
    await server.advance(1);
    await draftsFor(me, id);
    await expectRefusal(draftsFor(me, id), 'ai_limit');
    expect(await storedRequests(me.id)).toBe(30);
  });

  it('still counts the requests that 1.0.0 stored', async () => {
    const me = await server.member();
    const runner = server.db.source.createQueryRunner();
    onTestFinished(() => runner.release());
    const migration = new AiQuotaMigration();
    await migration.down(runner);
    const oldest = server.clock.now() - 10 * MINUTE_MS - 7;
    const times = [oldest - HOUR_MS, oldest, ...Array(29).fill(server.clock.now())];
    await runner.query('INSERT INTO ai_requests (id, userId, kind, createdAt) VALUES ?', [
      times.map(time => [crypto.randomUUID(), me.id, 'draft', new Date(time)]),
    ]);

    await migration.up(runner);
    await migration.up(runner);
    const retryAt = new Date(oldest + HOUR_MS).toISOString();
    expect(await me.call(aiEndpoints.quota)).toEqual({ remaining: 0, retryAt });
  });

  it('does not count a model that is down or talks nonsense, and logs no text', async () => {
    const { me, id } = await chat();
    ai.draft.mockResolvedValue(written('Thai', 'Thai', ''));
    ai.summarise.mockResolvedValue('Thai won, see example.org');
    ai.listOptions.mockRejectedValue(new Error('fetch failed'));

    for (const action of ACTIONS) await expectRefusal(action(me, id), 'ai_failed');
    expect(await requestsLeft(me)).toBe(30);
    expect(server.logLines.join()).toContain('AI request failed');
    expect(server.logLines.join()).not.toContain('Thai');
  });

  it('counts a request that I cancel, and stops the model', async () => {
    const { me, id } = await chat();
    const asker = new AbortController();
    ai.draft.mockImplementation(async (_, signal) => {
      const stopped = once(signal, 'abort');
      asker.abort();
      await stopped;
      throw new Error('cancelled');
    });

    const asked = me.request(aiEndpoints.drafts, { body: { conversationId: id } }, asker.signal);
    await expect(asked).rejects.toThrow(/abort/);
    await expect(ai.draft.mock.results[0]?.value).rejects.toThrow('cancelled');
    expect(await requestsLeft(me)).toBe(29);
  });

  it('keeps nothing of a deleted account', async () => {
    const { me, id } = await chat();
    await draftsFor(me, id);
    await me.call(meEndpoints.remove);
    expect(await storedRequests(me.id)).toBe(0);
  });
});

describe('the switches', () => {
  it.each([
    ['aiEnabled', [false, false, false]],
    ['aiDrafts', [false, true, true]],
    ['aiCatchUp', [true, false, true]],
    ['aiPollOptions', [true, true, false]],
  ])('are enforced by the server: %s', async (name, allowed) => {
    const { me, id } = await chat();
    await me.call(meEndpoints.update, { body: { [name]: false } });

    const all = await outcomes(ACTIONS.map(action => action(me, id)));
    expect(all.map(outcome => outcome.split(':')[0])).toEqual(
      allowed.map(on => (on ? 'ok' : 'ai_off'))
    );
    expect(await requestsLeft(me)).toBe(30 - allowed.filter(Boolean).length);
  });
});

describe('a server without a model', () => {
  const plain = useServer({ ai: undefined });

  it('says so, and refuses each action', async () => {
    const { me, id } = await chat(plain);
    expect(await plain.visitor.call(serviceEndpoints.about)).toMatchObject({ aiAvailable: false });
    expect(await server.visitor.call(serviceEndpoints.about)).toMatchObject({ aiAvailable: true });
    for (const action of ACTIONS) await expectRefusal(action(me, id), 'ai_not_configured');
  });
});
