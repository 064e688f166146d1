import { test as base, expect } from '@playwright/test';
import { Backend } from './backend';
import { World } from './world';

export { expect };
export type { Member } from '../../../dev/town/member';
export { TOWN_CENTRE, walk } from '../../../dev/town/places';
export type { Phone } from './phone';
export type { MemberPhone, World } from './world';

export const test = base.extend<{ world: World }, { backend: Backend }>({
  backend: [
    async ({}, use) => {
      const backend = await Backend.start();
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  async world({ backend, browser }, use) {
    const world = new World(backend, browser);
    await use(world);
    await world.end();
    expect(world.problems.unexpected, 'errors and warnings on phones or server').toEqual([]);
  },
});
