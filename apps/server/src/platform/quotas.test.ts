import { HOUR_MS, MINUTE_MS } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { expectRefusal, useServer } from '../../../../test/server/useServer';

const server = useServer();

function take(subject: string, amount?: number) {
  const rule = { name: 'tries', limit: 5, windowMs: HOUR_MS, refusal: 'rate_limited' } as const;
  return server.db.transact(tx =>
    server.app.platform.quotas.define(rule).take(tx, subject, amount)
  );
}

test('of many takes at once, exactly the limit succeed', async () => {
  const takes = await Promise.allSettled(Array.from({ length: 30 }, () => take('crowd')));
  const remaining = takes.flatMap(({ value }) => value?.remaining ?? []);
  expect(remaining.sort()).toEqual([0, 1, 2, 3, 4]);
  expect(await take('someone else')).toMatchObject({ remaining: 4 });
});

test('the window rolls, and a refusal tells when enough will be free', async () => {
  const start = server.clock.now();
  await take('steady', 2);
  await server.advance(10 * MINUTE_MS);
  await take('steady', 3);
  await expect(take('steady', 2)).rejects.toMatchObject({ retryAt: start + HOUR_MS });
  await expect(take('steady', 3)).rejects.toMatchObject({ retryAt: start + 70 * MINUTE_MS });

  await server.advance(50 * MINUTE_MS - 1);
  await expectRefusal(take('steady'), 'rate_limited');
  await server.advance(1);
  expect(await take('steady')).toMatchObject({ remaining: 1 });
});

test('a refund frees its amount, unless that has left the window', async () => {
  const [early, late] = [await take('refunded', 2), await take('refunded', 3)];
  await server.db.transact(early.refund);
  expect(await take('refunded')).toMatchObject({ remaining: 1 });

  await server.advance(HOUR_MS);
  await take('refunded', 5);
  await server.db.transact(late.refund);
  await expectRefusal(take('refunded'), 'rate_limited');
});
