import { performance } from 'node:perf_hooks';
import { Duplex } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { afterEach, expect, test, vi } from 'vitest';
import { corkForCrowd, corkUntilFlush } from './outflow';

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
    corkUntilFlush(stream);
    stream.write(text);
  }
  function writeToCrowd(text) {
    corkForCrowd(stream, text.length);
    stream.write(text);
  }
  return { calls, write, writeToCrowd };
}

test('writes made together leave together, with no timer', async () => {
  const { calls, write } = socket();
  write('a');
  write('b');
  await nextTick();
  expect(calls).toEqual(['ab']);
});

test('a crowd waits for nothing on a process with time to spare', async () => {
  vi.spyOn(performance, 'eventLoopUtilization').mockReturnValue({ active: 1, idle: 4 });
  const { calls, writeToCrowd } = socket();
  writeToCrowd('a');
  await nextTurn();
  expect(calls).toEqual(['a']);
});

test('on a busy one it waits for more, until something urgent comes or the wait is over', async () => {
  vi.spyOn(performance, 'now').mockReturnValue(0);
  vi.spyOn(performance, 'eventLoopUtilization').mockReturnValue({ active: 4, idle: 1 });
  const [listener, sender] = [socket(), socket()];
  for (const text of 'ab') {
    for (const { writeToCrowd } of [listener, sender]) writeToCrowd(text);
    await nextTurn();
  }
  sender.write('!');
  await nextTurn();
  expect([listener.calls, sender.calls]).toEqual([[], ['ab!']]);

  const plenty = 'c'.repeat(3000);
  listener.writeToCrowd(plenty);
  await nextTurn();
  expect(listener.calls).toEqual([`ab${plenty}`]);

  sender.writeToCrowd('d');
  vi.mocked(performance.now).mockReturnValue(1000);
  await vi.waitFor(() => expect(sender.calls).toEqual(['ab!', 'd']));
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
