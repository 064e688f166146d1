import { meEndpoints } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { chatOf } from '../../../../test/server/conversations';
import { joinPulse, pulseWith } from '../../../../test/server/pulses';
import { useServer } from '../../../../test/server/useServer';
import { readsAs } from '../people/readsAs';

const server = useServer();

const named = (displayName: string) => server.member({ displayName, pulseVisibility: 'named' });
const nameIn = async (id: string, member) => (await chatOf(member, id)).me.name;

test.each([
  'amara  DIALLO',
  'AmaraDiallo',
  '\u0410m\u0430ra Di\u0430ll\u043e',
  'Arnara DiaIIo',
  'Amara Dia1|0',
  'Ámara Dia\u200bllo.',
  '𝐀𝐦𝐚𝐫𝐚 Ｄｉａｌｌｏ ✅',
  'Amara Diallo ✔️',
])('%s reads as Amara Diallo', name => {
  expect(readsAs(name)).toBe(readsAs('Amara Diallo'));
});

test('different names read differently, in any script', () => {
  const names = [
    'Ana',
    'Anna',
    'Sam',
    'Sam 2',
    '李明',
    '李朋',
    'राम',
    'रमा',
    'Вера',
    'Vera',
    '🍕',
    '🌮',
  ];
  expect(new Set(names.map(readsAs)).size).toBe(names.length);
});

test('the later of two namesakes gets a number, whether by joining or by renaming', async () => {
  const members = await Promise.all(['Sam', 'Sam 2', 'S\u0430m', 'Ben'].map(named));
  const id = await pulseWith(members[0], members.slice(1));
  await members[3].call(meEndpoints.update, { body: { displayName: 'SAM' } });
  expect(await Promise.all(members.map(member => nameIn(id, member)))).toEqual([
    'Sam',
    'Sam 2',
    'S\u0430m 3',
    'SAM 4',
  ]);

  const owls = await server.members(3, { pulseAlias: 'Calm Owl' });
  await Promise.all(owls.map(owl => joinPulse(owl, id)));
  expect((await Promise.all(owls.map(owl => nameIn(id, owl)))).sort()).toEqual([
    'Calm Owl',
    'Calm Owl 2',
    'Calm Owl 3',
  ]);
});

test('a number tells nothing of a name that was dropped, or that hides behind an alias', async () => {
  const [ana, ben] = [await named('Ana'), await server.member({ displayName: 'Ben' })];
  const id = await pulseWith(ana, [ben]);
  await ana.call(meEndpoints.update, { body: { pulseVisibility: 'alias' } });
  for (const guess of ['Ana', 'Ben'])
    expect((await joinPulse(await named(guess), id)).conversation.me.name).toBe(guess);
});

test('personas from before names were compared count too', async () => {
  const id = await pulseWith(await named('Ana'), []);
  await server.db.manager.query('UPDATE personas SET readsAs = NULL');
  expect((await joinPulse(await named('Ana'), id)).conversation.me.name).toBe('Ana 2');
});
