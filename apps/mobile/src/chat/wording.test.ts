import type { Person } from '@hereabouts/contracts';
import { expect, it } from 'vitest';
import { aConversation, aMessage, aPerson, me, peer } from '../../../../test/chat/builders';
import { describeTyping, previewOf } from './wording';

const group = aConversation({ kind: 'group' });
const jonas = aPerson('Jonas Keller');
const owl: Person = { id: 'owl', kind: 'alias', name: 'Quiet Owl' };

it.each([
  ['group.renamed', [], 'Noor Haddad renamed the group to “{{actor}} $t(you)”'],
  ['group.added', [jonas, owl, me], 'Noor Haddad added Jonas Keller, Quiet Owl and you'],
  ['group.removed', [jonas], 'Noor Haddad removed Jonas Keller'],
  ['group.removed', [aPerson('דנה')], 'Noor Haddad removed \u200E\u2068דנה\u2069'],
  ['group.left', [], 'Noor Haddad left'],
  ['group.admin', [jonas], 'Jonas Keller is now the admin'],
  ['group.admin', [me], 'You are now the admin'],
  ['from.a.newer.server', [], ''],
])('puts %s into words', (event, people, words) => {
  const system = { event, people, values: ['{{actor}} $t(you)'] };
  expect(previewOf(group, aMessage({ seq: 1, type: 'system', system }), []).text).toBe(words);
});

it.each([
  [{ text: 'Two\nlines' }, 'Noor: Two lines'],
  [{ text: 'Hi', sender: owl }, 'Quiet Owl: Hi'],
  [{ text: 'Hi', mine: true }, 'You: Hi'],
  [{ text: '<b> % _ {{name}} $t(chat:you) $&' }, 'Noor: <b> % _ {{name}} $t(chat:you) $&'],
  [{ text: 'Hi', sender: aPerson('{{text}}') }, '{{text}}: Hi'],
  [{ text: null, deleted: 'removed' as const }, 'This message was removed'],
])('previews %j', (fields, words) => {
  expect(previewOf(group, aMessage({ seq: 1, ...fields }), []).text).toBe(words);
});

it.each([
  [[peer], 1, 'Noor is typing…'],
  [[aPerson('نور حداد')], 1, '\u200E\u2068نور\u2069 is typing…'],
  [[peer, owl], 2, 'Noor and Quiet Owl are typing…'],
  [[peer, owl, jonas], 3, '3 people are typing…'],
  [[], 1, 'Someone is typing…'],
])('tells who is typing, case %#', (people, count, words) => {
  expect(describeTyping('pulse', { people, count })).toBe(words);
});
