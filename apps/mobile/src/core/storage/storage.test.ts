import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { memoryStorage } from '../../../../../test/device/memory';
import { persistQueries } from '../queries/queryPersistence';
import { createStorage } from './storage';

const about = { aiAvailable: true, operatorContact: 'help@example.org' };
const count = { key: 'count', schema: z.number() };
const draft = { key: 'draft', schema: z.string() };

function phone() {
  const disk = new Map<string, string>();
  const storage = createStorage(memoryStorage(disk));
  async function startQueries() {
    const queryClient = new QueryClient();
    await persistQueries(queryClient, storage);
    return queryClient;
  }
  return { disk, storage, startQueries };
}

test('a value comes back as it was written', async () => {
  const { storage } = phone();
  await storage.write(count, 0);
  expect(await storage.read(count)).toBe(0);
});

test.each(['{"format":1,"val', '{"format":2,"value":7}', '{"format":1,"value":"7"}', '7'])(
  '%s reads as missing',
  async stored => {
    const { disk, storage } = phone();
    disk.set('count', stored);
    expect(await storage.read(count)).toBeUndefined();
  }
);

test('a value is converted step by step from its format, and no other key is affected', async () => {
  const { disk, storage } = phone();
  const second = z.object({ text: z.string() });
  const conversions = [
    z.string().transform(text => ({ text })),
    second.transform(({ text }) => text.split('\n')),
  ];
  const lines = { key: 'draft', schema: z.array(z.string()), conversions };
  await storage.write(count, 7);

  await storage.write(draft, 'On my\nway');
  expect(await storage.read(lines)).toEqual(['On my', 'way']);
  await storage.write(
    { ...lines, schema: second, conversions: [conversions[0]] },
    { text: 'Here' }
  );
  expect(await storage.read(lines)).toEqual(['Here']);
  await storage.write(lines, ['Left']);
  expect(await storage.read(lines)).toEqual(['Left']);
  disk.set('draft', '{"format":1,"value":7}');
  expect(await storage.read(lines)).toBeUndefined();
  expect(await storage.read(count)).toBe(7);
});

test('nothing written after a wipe reaches the phone', async () => {
  const { disk, storage } = phone();
  await storage.write(draft, 'before');
  await Promise.all([storage.wipe(), storage.write(draft, 'late')]);
  expect(disk.size).toBe(0);
});

test('only queries that ask for it outlive a restart, also after a failed refresh', async () => {
  const { startQueries } = phone();
  const meta = { persist: 'about' } as const;
  const first = await startQueries();
  await first.prefetchQuery({ queryKey: ['search'], queryFn: () => 'passing' });
  await first.prefetchQuery({ queryKey: ['kept'], queryFn: () => about, meta });
  await first.prefetchQuery({ queryKey: ['kept'], queryFn: () => Promise.reject(Error()), meta });
  await first.prefetchQuery({ queryKey: ['removed'], queryFn: () => about, meta });

  const second = await startQueries();
  expect(second.getQueryState(['kept'])).toMatchObject({ data: about, status: 'success' });
  second.removeQueries({ queryKey: ['removed'] });

  expect((await startQueries()).getQueriesData({})).toEqual([[['kept'], about]]);
});

test('an answer stored in another shape is dropped, and takes no other with it', async () => {
  const { startQueries } = phone();
  const meta = { persist: 'about' } as const;
  const earlier = await startQueries();
  await earlier.prefetchQuery({ queryKey: ['changed'], queryFn: () => ({ ai: 'yes' }), meta });
  await earlier.prefetchQuery({ queryKey: ['kept'], queryFn: () => about, meta });

  expect((await startQueries()).getQueriesData({})).toEqual([[['kept'], about]]);
});
