import { performance } from 'node:perf_hooks';
import { Duplex } from 'node:stream';
import { afterEach, expect, test, vi } from 'vitest';
import { corkUntilFlush } from './outflow';

afterEach(() => vi.restoreAllMocks());

const nextTick = () => new Promise(resolve => process.nextTick(resolve));

/** `calls` holds what each system call would have carried. */
function socket() {
  const calls = [];
  const stream = new Duplex({
    writev(chunks, done) {
      calls.push(chunks.map(({ chunk }) => chunk).join(''));
      done();
    },
  });
  function write(text) {
    if (stream.writableCorked === 0) corkUntilFlush(stream);
    stream.write(text);
  }
  return { calls, write };
}

test('writes made together leave together, with no timer', async () => {
  const { calls, write } = socket();
  write('a');
  write('b');
  await nextTick();
  expect(calls).toEqual(['ab']);
});

test.each([
  ['idle', 0],
  ['never idle', 1],
])('what gathers after a long flush leaves on a server that is %s', async (_, utilization) => {
  let now = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => (now += 10));
  vi.spyOn(performance, 'eventLoopUtilization').mockReturnValue({ utilization });
  const { calls, write } = socket();

  for (const text of 'abc') {
    write(text);
    await nextTick();
  }
  expect(calls).toEqual(['a']);

  vi.mocked(performance.now).mockReturnValue(now + 1000);
  await vi.waitFor(() => expect(calls).toEqual(['a', 'bc']));
});
