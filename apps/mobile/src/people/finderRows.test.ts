import { expect, test } from 'vitest';
import { finderRows } from './finderRows';

const profile = (name: string) => ({
  id: name,
  displayName: name,
  avatarUrl: null,
  isContact: false,
});
const [zoe, ben, zora] = [profile('Zoë'), profile('Ben'), profile('Zora')];

test('without a search, everyone I know is listed once', () => {
  const rows = finderRows('', { contacts: [zoe], chats: [ben, zoe] });
  expect(rows).toEqual(['contacts', zoe, 'chats', ben]);
});

test('people on the phone match in any case or accents, before the server answers', () => {
  expect(finderRows(' ZOE ', { contacts: [zoe], chats: [ben] })).toEqual(['contacts', zoe]);
});

test('a contact whom the server found by number stays under Contacts', () => {
  const rows = finderRows('07700 900123', { contacts: [ben, zoe], others: [zoe, zora] });
  expect(rows).toEqual(['contacts', zoe, 'others', zora]);
});
