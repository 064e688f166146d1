import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { useServer } from '../../../../test/server/useServer';
import { sharedRead, sharedRowsOfMember } from './sharedRead';

const server = useServer();

const namesOf = sharedRowsOfMember('SELECT id AS userId, displayName FROM users WHERE id IN (?)');
const rowOf = ({ id, user }) => ({ userId: id, displayName: user.displayName });

test('members who ask together share a query, and each gets only their own rows', async () => {
  const [ana, ben] = await server.members(2);
  const { manager } = server.db;
  const query = vi.spyOn(manager, 'query');
  onTestFinished(() => query.mockRestore());

  const answers = await Promise.all([ana.id, 'nobody', ben.id].map(id => namesOf(manager, id)));

  expect(answers).toEqual([[rowOf(ana)], [], [rowOf(ben)]]);
  expect(query.mock.calls.filter(([sql]) => sql.includes('AS userId, displayName'))).toHaveLength(
    1
  );
});

test('a transaction reads its own writes, and shares them with nobody', async () => {
  const [ana] = await server.members(1);
  await server.db.transact(async ({ manager }) => {
    await manager.query('UPDATE users SET displayName = ? WHERE id = ?', ['Unsaved', ana.id]);
    expect(
      await Promise.all([namesOf(manager, ana.id), namesOf(server.db.manager, ana.id)])
    ).toEqual([[{ userId: ana.id, displayName: 'Unsaved' }], [rowOf(ana)]]);
  });
});

test('a read that is under way neither answers nor holds up a later caller', async () => {
  const { manager } = server.db;
  const reads = [];
  const read = sharedRead(() => new Promise((resolve, reject) => reads.push({ resolve, reject })));

  const slow = read(manager, 'key');
  await nextTurn();
  const later = read(manager, 'key');
  await nextTurn();

  reads[1].resolve(() => 'fresh');
  expect(await later).toBe('fresh');
  reads[0].reject(new Error('lost'));
  await expect(slow).rejects.toThrow('lost');
});
