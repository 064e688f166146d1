import { excerptOf, locateMentions, MINUTE_MS } from '@hereabouts/contracts';
import { expect, it } from 'vitest';
import { aMessage, aPerson } from '../../../../../test/chat/builders';
import { connectedPhone, pass } from '../../../../../test/chat/testPhone';
import { createComposer } from '../composer/composerModel';
import { messageWithPeople } from '../engine/peopleUpdates';
import { nameBeingTyped } from './typedMention';

const [sam, otherSam, sam2, tanaka] = ['Sam', 'Sam', 'Sam 2', '田中'].map(aPerson);

it.each([
  ['@', ''],
  ['Thanks (@Olive F', 'Olive F'],
  ['こんにちは@田', '田'],
  ['sam@example', undefined],
  ['example.org/@sam', undefined],
  ['Meet @ the gate', undefined],
  ['@home and off to bed', undefined],
  ['@Sam are', undefined],
])('reads the name being typed in %j as %j', (text, typed) => {
  expect(nameBeingTyped({ text, mentions: [sam] }, text.length)).toBe(typed);
});

it.each([
  ['@Sam 2 and @Sam', [sam2, sam]],
  ["@Samira has @Sam's hat", [sam]],
  ['@Samira', []],
  ['@田中さん', [tanaka]],
])('finds who is meant in %j', (text, people) => {
  const found = locateMentions(text, [sam, sam2, tanaka]);
  expect(found.map(({ id }) => id)).toEqual(people.map(({ id }) => id));
});

it('keeps who was picked through edits, a suggestion, restarts and the outbox', async () => {
  const { server, phone, id } = await connectedPhone({ kind: 'group' });
  server.setReachable(false);
  const composer = createComposer(phone.chat, id);
  composer.type('@');
  composer.mention(tanaka);
  composer.type('and @s');
  composer.mention(sam);
  composer.mention(sam);
  composer.type('@and @Sam ');
  expect(composer.getNameBeingTyped()).toBe('');
  composer.mention(otherSam);
  composer.suggest({ text: 'Sounds good' });
  await pass(2000);
  await phone.restart();
  const reopened = createComposer(phone.chat, id);
  reopened.undoSuggestion();
  reopened.send();
  await pass();
  await phone.restart();
  server.setReachable(true);
  await pass(MINUTE_MS);

  expect(server.sends).toMatchObject([
    { text: '@Sam and @Sam', mentions: [{ id: otherSam.id }, { id: sam.id }] },
  ]);
});

it('takes a dropped name out of a held message, and out of a quote wherever that was cut', () => {
  const person = aPerson('Xyzzy Xyzzy');
  const text = '🎪 @Sam or @Xyzzy Xyzzy or @田中';
  const whole = { text, mentions: locateMentions(text, [sam, person, tanaka]) };
  const people = [{ id: person.id, name: 'Earlier participant', kind: 'earlier' }];

  for (let length = 1; length <= text.length; length++) {
    const held = aMessage({ seq: 2, ...whole, quote: { seq: 1, ...excerptOf(whole, length) } });
    const message = messageWithPeople(held, { people });
    expect(message.text).toBe('🎪 @Sam or @Earlier participant or @田中');
    expect(JSON.stringify(message)).not.toContain('X');
  }
});
