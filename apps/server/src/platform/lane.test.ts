import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Lane, RowsBusy } from './lane';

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
        const failures = [];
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
            return batch.filter(({ key }) => busy.includes(key));
          },
          fail: (_, error) => failures.push(error),
        });

        for (const together of arrivals) {
          for (const key of together) {
            pushed.push({ key, number: pushed.length });
            lane.push(pushed.at(-1));
          }
          await nextTurn();
        }
        await lane.idle();
        const byKey = items => items.toSorted((a, b) => a.key.localeCompare(b.key));
        expect(failures).toEqual([]);
        expect(byKey(committed)).toEqual(byKey(pushed));
      }
    ),
    { seed: 16, numRuns: 40 }
  ));
