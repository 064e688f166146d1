import { beforeEach, expect, test } from 'vitest';
import { GapWatch } from './gapWatch';

let watch: GapWatch;
let ownSeq: number;

/** The troubles of so many beats, during which the process hears itself. */
function beats(count: number) {
  return Array.from({ length: count }, () => {
    watch.hear({ from: 'me', seq: ++ownSeq, last: false });
    return watch.beat();
  }).filter(Boolean);
}

const hearPeer = (seq: number, last = false) => watch.hear({ from: 'peer', seq, last });

beforeEach(() => {
  watch = new GapWatch('me');
  ownSeq = 0;
});

test('a process that was there before us and says goodbye is no trouble', () => {
  hearPeer(500);
  hearPeer(501, true);
  expect(beats(20)).toEqual([]);
});

test('skipped numbers are reported once', () => {
  [1, 3, 7].forEach(seq => hearPeer(seq));
  expect(beats(3)).toEqual(['lost publish']);
});

test('so are the first publishes of a process that started after us', () => {
  beats(3);
  hearPeer(4);
  expect(beats(1)).toEqual(['lost publish']);
});

test('a process that falls silent is reported once', () => {
  hearPeer(1);
  expect(beats(20)).toEqual(['silent process']);
});

test('not hearing ourselves is reported for as long as it lasts', () => {
  const troubles = Array.from({ length: 18 }, () => watch.beat()).filter(Boolean);
  expect(troubles).toEqual(['cut off', 'cut off', 'cut off']);
});
