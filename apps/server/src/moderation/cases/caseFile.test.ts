import { meEndpoints } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { newModerator, report } from '../../../../../test/server/moderation';
import { pulseWith } from '../../../../../test/server/pulses';
import { useServer } from '../../../../../test/server/useServer';

const server = useServer();

/** Reports the target and settles its case. Resolves to the case as the moderator read it. */
async function settle(moderator, reporter, target, verdict: string, note = '') {
  await report(reporter, target);
  const [path] = await moderator.cases();
  const { html } = await moderator.get(path);
  await moderator.post(path, { verdict, note });
  return html;
}

test("a case about an alias shows nothing of what was done about its owner's name, nor the reverse", async () => {
  const maya = await newModerator(server);
  // A real name may read like an alias.
  const [pest, ada] = await server.members(2, { displayName: 'Jade Bird' });
  const id = await pulseWith(ada, [pest]);
  const { seq } = await pest.socket.say(id, 'Buy this');
  const byAlias = { kind: 'message', conversationId: id, seq } as const;
  const byName = { kind: 'user', userId: pest.id } as const;

  await settle(maya, ada, byName, 'suspend-day', 'About the name');
  expect(await settle(maya, ada, byAlias, 'remove-messages', 'About the alias')).not.toMatch(
    /About the name|1 earlier action|badge danger">Suspended|made \d/
  );
  const again = await settle(maya, ada, byName, 'dismiss');
  expect(again).toMatch(/1 earlier action.*badge danger">Suspended.*About the name/s);
  expect(again).not.toContain('About the alias');
  expect(await settle(maya, ada, byAlias, 'dismiss')).toContain('About the alias');
});

test('a case about an "Earlier participant" shows nothing of the name that was withdrawn', async () => {
  const maya = await newModerator(server);
  const [pest, ada] = await server.members(2, { pulseVisibility: 'named' });
  const id = await pulseWith(ada, [pest]);
  const { seq } = await pest.socket.say(id, 'Buy this');
  await pest.call(meEndpoints.update, { body: { pulseVisibility: 'alias' } });
  await settle(maya, ada, { kind: 'user', userId: pest.id }, 'suspend-day', 'About the name');

  const html = await settle(maya, ada, { kind: 'message', conversationId: id, seq }, 'dismiss');
  expect(html).toContain('Earlier participant');
  expect(html).not.toMatch(/About the name|badge danger">Suspended/);
});
