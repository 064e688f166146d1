import { expect, test } from 'vitest';
import { arrangeMembers } from './arrangeMembers';

const members = ['Zed', 'Finn', 'Noor', 'Émile Roy', 'ben', 'Yara'].map(name => ({
  id: name,
  name,
  role: name === 'Yara' ? 'admin' : 'member',
}));

test.each([
  ['', ['Noor', 'Yara', 'ben', 'Émile Roy', 'Finn', 'Zed']],
  [' ROY  emi ', ['Émile Roy']],
  ['%', []],
])('searching for "%s" lists me, the admin, then the rest by name', (query, names) => {
  expect(arrangeMembers(members, 'Noor', query).map(({ name }) => name)).toEqual(names);
});
