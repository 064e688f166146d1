import { expect, test } from 'vitest';
import { newModerator, report } from '../../../../../test/server/moderation';
import { pulseWith } from '../../../../../test/server/pulses';
import { useServer } from '../../../../../test/server/useServer';

const server = useServer();

test("a case about an alias shows nothing of what was done about its owner's name, nor the reverse", async () => {
  const maya = await newModerator(server);
  const [pest, ada] = await server.members(2);
  const id = await pulseWith(ada, [pest]);
  const { seq } = await pest.socket.say(id, 'Buy this');
  const byAlias = { kind: 'message', conversationId: id, seq } as const;
  const byName = { kind: 'user', userId: pest.id } as const;
  async function settle(target, verdict: string, note: string) {
    await report(ada, target);
    const [path] = await maya.cases();
    const { html } = await maya.get(path);
    await maya.post(path, { verdict, note });
    return html;
  }

  await settle(byName, 'suspend-day', 'About the name');
  expect(await settle(byAlias, 'remove-messages', 'About the alias')).not.toMatch(
    /About the name|1 earlier action|badge danger">Suspended|made \d/
  );
  const again = await settle(byName, 'dismiss', '');
  expect(again).toMatch(/1 earlier action.*badge danger">Suspended.*About the name/s);
  expect(again).not.toContain('About the alias');
  expect(await settle(byAlias, 'dismiss', '')).toContain('About the alias');
});
