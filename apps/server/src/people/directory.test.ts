import {
  contactEndpoints,
  DAY_MS,
  hashPhone,
  limits,
  meEndpoints,
  normalizePhone,
  peopleEndpoints,
} from '@hereabouts/contracts';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { ApiClient } from '../../../../dev/client/apiClient';
import { requestCode, signIn, verify } from '../../../../test/server/signIn';
import type { Member } from '../../../../test/server/testServer';
import { expectRefusal, useServer } from '../../../../test/server/useServer';
import { PhoneSpellingsMigration } from '../db/migrations/12-phoneSpellings';
import { User } from './entities';
import { phoneColumns } from './phoneOwners';

const server = useServer();

const search = async (member: Member, q: string) =>
  (await member.call(peopleEndpoints.search, { query: { q } })).items;
const match = async (member: Member, numbers: string[]) =>
  (await member.call(contactEndpoints.match, { body: { hashes: numbers.map(hashPhone) } })).items;
const contactsOf = async (member: Member) => (await member.call(contactEndpoints.list)).items;

describe('search', () => {
  // prettier-ignore
  const NAMES = [
    'Zoë Müller', 'Łukasz Søndergaard', 'Anne-Marie O’Neil', 'Işıl Strauß', '100% Ada', '1000 Ada',
    'a_b', 'axb', 'back\\slash', '王小明', 'Σοφίας', 'דָּנָה Levi', '🎉', '🎈',
    'Uma Vi Wu Xe Yo Qi',
  ];
  let searcher: Member;
  beforeAll(async () => {
    searcher = await server.member({ displayName: 'Zoe Searcher' });
    await Promise.all(
      NAMES.map(displayName => server.member({ displayName, pulseAlias: 'Misty Owl' }))
    );
  });

  test.each([
    ['ZOE', 'Zoë Müller'],
    ['mu\u0308l  zo', 'Zoë Müller'],
    ['lukasz sonder', 'Łukasz Søndergaard'],
    ["marie o'ne", 'Anne-Marie O’Neil'],
    ['a m n', 'Anne-Marie O’Neil'],
    ['z zo zoe', 'Zoë Müller'],
    ['uma', 'Uma Vi Wu Xe Yo Qi'],
    ['q u v w x y', 'Uma Vi Wu Xe Yo Qi'],
    ['neil', 'Anne-Marie O’Neil'],
    ['ISIL STRAUSS', 'Işıl Strauß'],
    ['100%', '100% Ada'],
    ['%', '100% Ada'],
    ['a_', 'a_b'],
    ['back\\', 'back\\slash'],
    ['小明', '王小明'],
    ['ΣΟΦΙΑΣ', 'Σοφίας'],
    ['levi דנה', 'דָּנָה Levi'],
    ['🎉', '🎉'],
  ])('%j finds only %j', async (query, displayName) => {
    expect(await search(searcher, query)).toMatchObject([{ displayName }]);
  });

  test.each(['ller', 'zoe lukasz', 'Misty Owl', '-', "'"])('%j finds nobody', async query => {
    expect(await search(searcher, query)).toEqual([]);
  });

  test('a new name replaces the old one', async () => {
    const member = await server.member({ displayName: 'Before' });
    await member.call(meEndpoints.update, { body: { displayName: 'Afterwards' } });
    expect(await search(searcher, 'before')).toEqual([]);
    expect(await search(searcher, 'after')).toMatchObject([{ id: member.id }]);
  });

  test('a contact comes first, however many share the name', async () => {
    await server.members(limits.search.results, { displayName: 'Sam Sama Samb' });
    const friend = await server.member({ displayName: 'Samuel' });
    await searcher.call(contactEndpoints.add, { params: { id: friend.id } });
    const found = await search(searcher, 'sam');
    expect(new Set(found.map(({ id }) => id)).size).toBe(limits.search.results);
    expect(found[0]).toMatchObject({ id: friend.id, isContact: true });
  });

  test('a whole number, as typed, finds its holder without showing the number', async () => {
    const phone = '+447911123456';
    const { id } = await server.member({ phone, phoneHash: hashPhone(phone), displayName: 'Noor' });
    for (const typed of [phone, '07911 123456', '+44 (0)7911-123456', '0044 7911 123456']) {
      expect(await search(searcher, typed)).toEqual([
        { id, displayName: 'Noor', avatarUrl: null, isContact: false },
      ]);
    }
    expect(await search(searcher, phone.slice(0, -1))).toEqual([]);
  });
});

describe('contacts', () => {
  const addressBook = Array.from({ length: 4990 }, (_, index) => `+4476000${10_000 + index}`);

  test('adding and removing are one-sided, and can be repeated', async () => {
    const [ada, ben] = await server.members(2);
    const params = { id: ben.id };
    await Promise.all([1, 2].map(() => ada.call(contactEndpoints.add, { params })));
    expect(await contactsOf(ada)).toMatchObject([{ id: ben.id, isContact: true }]);
    expect(await contactsOf(ben)).toEqual([]);
    await expectRefusal(ben.call(contactEndpoints.add, { params }), 'not_found');

    await Promise.all([1, 2].map(() => ada.call(contactEndpoints.remove, { params })));
    expect(await ada.call(peopleEndpoints.get, { params })).toMatchObject({ isContact: false });
  });

  test('matching adds the members of an address book, and keeps no miss', async () => {
    const [ada, ben] = await server.members(2);
    const unfinished = '+447500123456';
    await signIn(server, unfinished);
    const numbers = [...addressBook, ada.user.phone, ben.user.phone, ben.user.phone, unfinished];

    expect(await match(ada, numbers)).toMatchObject([{ id: ben.id, isContact: true }]);
    expect(await match(ada, [])).toEqual([]);
    expect(await contactsOf(ada)).toMatchObject([{ id: ben.id }]);
    expect(await server.tablesHolding(hashPhone(addressBook[0]))).toEqual([]);
  });

  test.each(['the contact', 'the owner'])('none is added while %s is being deleted', async who => {
    const [ada, ben] = await server.members(2);
    const leaver = who === 'the owner' ? ada : ben;
    const waitsAt = (statement: string) =>
      vi.waitFor(async () => {
        const running = await server.db.manager.query(
          'SELECT 1 FROM information_schema.PROCESSLIST WHERE DB = DATABASE() AND INFO REGEXP ?',
          [statement]
        );
        expect(running).toHaveLength(1);
      }, 10_000);

    // Holding the session stops the deletion after it has erased the contacts, before its commit.
    const calls = await server.db.transact(async ({ manager }) => {
      await manager.query('SELECT * FROM sessions WHERE userId = ? FOR UPDATE', [leaver.id]);
      const deleting = leaver.call(meEndpoints.remove);
      await waitsAt('^DELETE FROM .sessions');
      const adding = ada.request(contactEndpoints.add, { params: { id: ben.id } });
      await waitsAt('^(SELECT deletedAt|INSERT IGNORE)');
      return [adding, deleting];
    });
    expect((await Promise.all(calls))[0].status).toBe(404);
    expect(await server.tablesHolding(leaver.id)).not.toContain('contacts');
  });

  test('matching and number search share a daily budget', async () => {
    const [ada, ben] = await server.members(2, { displayName: 'Budgeted' });
    for (let round = 0; round < 4; round++) await match(ada, addressBook);
    await match(ada, addressBook.slice(0, 39));
    expect(await search(ada, ben.user.phone)).toHaveLength(1);

    await expectRefusal(search(ada, ben.user.phone), 'lookup_limit');
    await expectRefusal(match(ada, [ben.user.phone]), 'lookup_limit');
    expect(await search(ada, 'budgeted')).toHaveLength(1);
    server.clock.advance(DAY_MS);
    expect(await match(ada, [ben.user.phone])).toHaveLength(1);
  });
});

describe('the spellings of one phone', () => {
  async function accountOf(typed: string) {
    await requestCode(server, typed);
    const { token } = await verify(server, typed, server.sms.codes.get(normalizePhone(typed)));
    const body = { displayName: 'Sol' };
    return (await new ApiClient(server.url, token).call(meEndpoints.update, { body })).id;
  }
  async function expectToLeadTo(typed: string, id: string) {
    const seeker = await server.member();
    expect(await search(seeker, typed)).toMatchObject([{ id }]);
    expect(await match(seeker, [typed.replaceAll(' ', '')])).toMatchObject([{ id }]);
    expect(await accountOf(typed)).toBe(id);
  }

  test.each([
    ['+5491123456789', '+54 11 2345 6789'],
    ['+543512345678', '+54 9 351 234 5678'],
    ['+525512345678', '+52 1 55 1234 5678'],
    ['+5215512345679', '+52 55 1234 5679'],
    ['+5511987654321', '+55 11 8765 4321'],
  ])('the account of %s is found, matched and opened by %s', async (first, second) => {
    await expectToLeadTo(second, await accountOf(first));
  });

  test('two that have an account each keep their own, until one is deleted', async () => {
    const numbers = ['+5491133334444', '+541133334444'];
    const [one, other] = await Promise.all(
      numbers.map(phone => server.member(phoneColumns(phone)))
    );
    await expectToLeadTo(numbers[0], one.id);
    await expectToLeadTo(numbers[1], other.id);

    await other.call(meEndpoints.remove);
    await expectToLeadTo(numbers[1], one.id);
    await one.call(meEndpoints.remove);
    for (const phone of numbers) expect(await server.tablesHolding(hashPhone(phone))).toEqual([]);
  });

  test('accounts from 1.0.0 end up as new ones do, also on a second try', async () => {
    const numbers = [
      '+5491144445555',
      '+542614445555',
      '+523312345678',
      '+5521998765432',
      '+552188765432',
      '+552132654321',
    ];
    for (const phone of numbers) await server.member(phoneColumns(phone));
    const readUsers = () => server.db.manager.find(User, { order: { id: 1 } });
    const expected = await readUsers();
    const runner = server.db.source.createQueryRunner();
    onTestFinished(() => runner.release());

    const migration = new PhoneSpellingsMigration();
    await migration.down(runner);
    await migration.up(runner);
    await migration.up(runner);
    expect(await readUsers()).toEqual(expected);
  });
});
