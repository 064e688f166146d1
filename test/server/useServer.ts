import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import type { AppDependencies } from '../../apps/server/src/app';
import { TestServer } from './testServer';

/** One server for the calling file or suite. A test fails if it makes the server log an error. */
export function useServer(overrides?: Partial<AppDependencies>) {
  const server = new TestServer(overrides);
  beforeAll(() => server.start());
  afterEach(() => {
    const errors = server.logLines.splice(0).filter(line => line.includes('"level":50'));
    expect(errors).toEqual([]);
  });
  afterAll(() => server.stop());
  return server;
}

export async function expectRefusal(call: Promise<unknown>, code: string) {
  await expect(call).rejects.toMatchObject({ code });
}
