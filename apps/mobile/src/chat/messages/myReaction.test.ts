import { expect, it } from 'vitest';
import { aMessage } from '../../../../../test/chat/builders';
import { withMyReaction } from './myReaction';

const mine = (emoji: string, count: number) => ({ emoji, count, mine: true });
const theirs = (emoji: string, count: number) => ({ emoji, count, mine: false });

it.each([
  ['adds a first', undefined, '👍', [mine('👍', 1)]],
  ['joins a', [theirs('👍', 2)], '👍', [mine('👍', 3)]],
  ['moves my', [mine('👍', 1), theirs('😂', 1)], '😂', [mine('😂', 2)]],
  ['takes back my', [mine('👍', 2)], null, [theirs('👍', 1)]],
  ['does not count twice a stored', [mine('👍', 2)], '👍', [mine('👍', 2)]],
])('%s reaction', (_, reactions, chosen, expected) => {
  expect(withMyReaction(aMessage({ seq: 1, reactions }), chosen).reactions).toEqual(expected);
});
