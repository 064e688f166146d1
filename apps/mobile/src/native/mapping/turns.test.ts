import { expect, it } from 'vitest';
import { createTurns } from './turns';

it('keeps a quick job behind a slow one', async () => {
  const inTurn = createTurns();
  const done: string[] = [];
  void inTurn(async () => {
    await new Promise(resolve => setImmediate(resolve));
    done.push('show');
  });
  await inTurn(async () => void done.push('cancel'));
  expect(done).toEqual(['show', 'cancel']);
});

it('goes on after a job fails', async () => {
  const inTurn = createTurns();
  const failed = inTurn(() => Promise.reject(new Error('refused')));
  const next = inTurn(async () => {});
  await expect(failed).rejects.toThrow('refused');
  await expect(next).resolves.toBeUndefined();
});
