import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BUSY, Lane, RowsBusy } from './lane';

const keys = fc.constantFrom('a', 'b', 'c', 'd');

test('whichever rows are busy, each item commits once, in order, and one key waits at a time', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(keys)),
      fc.array(fc.uniqueArray(keys)),
      fc.boolean(),
      async (arrivals, busyAtEachTry, goesOnWithout) => {
        const pushed = [];
        const committed = [];
        const answers = [];
        let waiters = 0;
        const lane = new Lane({
          maxBatch: 4,
          keyOf: ({ key }) => key,
          async commit(batch, lock) {
            const own = [...new Set(batch.map(({ key }) => key))];
            const waits = lock === 'FOR UPDATE';
            if (waits) expect([++waiters, own.length]).toEqual([1, 1]);
            await nextTurn();
            if (waits) waiters--;
            const busy = (busyAtEachTry.shift() ?? []).filter(key => own.includes(key));
            if (busy.length > 0 && !goesOnWithout) throw new RowsBusy(busy);
            committed.push(...batch.filter(({ key }) => !busy.includes(key)));
            return batch.map(item => (busy.includes(item.key) ? BUSY : item));
          },
        });

        for (const together of arrivals) {
          for (const key of together) {
            pushed.push({ key, number: pushed.length });
            answers.push(lane.push(pushed.at(-1)));
          }
          await nextTurn();
        }
        await lane.idle();
        const byKey = items => items.toSorted((a, b) => a.key.localeCompare(b.key));
        expect(await Promise.all(answers)).toEqual(pushed);
        expect(byKey(committed)).toEqual(byKey(pushed));
      }
    ),
    { seed: 16, numRuns: 40 }
  ));

test('an error among the outcomes refuses its item alone, and a thrown one the whole batch', async () => {
  const refusal = new Error('refused');
  const lane = new Lane({
    maxBatch: 2,
    async commit(batch) {
      if (batch.includes('breaks')) throw refusal;
      return batch.map(item => (item === 'bad' ? refusal : item));
    },
  });
  const answers = ['bad', 'good', 'breaks', 'beside it', 'later'].map(item =>
    lane.push(item).catch(error => error)
  );
  expect(await Promise.all(answers)).toEqual([refusal, 'good', refusal, refusal, 'later']);
});
