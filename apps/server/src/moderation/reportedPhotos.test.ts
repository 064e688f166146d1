import { limits, messageEndpoints } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { directChat } from '../../../../test/server/conversations';
import { newModerator, PageVisitor, report } from '../../../../test/server/moderation';
import { fetchPhoto, sendPhoto } from '../../../../test/server/photos';
import { useServer } from '../../../../test/server/useServer';

const server = useServer();

test('a reported photo outlasts its message, blurred, for as long as its report', async () => {
  const maya = await newModerator(server);
  const [sender, reporter] = await server.members(2);
  const id = await directChat(sender, reporter);
  const [bystanding, reported] = [await sendPhoto(reporter, id), await sendPhoto(sender, id)];
  await report(reporter, { kind: 'message', conversationId: id, seq: reported.message.seq });
  await sender.call(messageEndpoints.remove, { params: { id, seq: reported.message.seq } });
  await server.advance(0);
  expect((await fetchPhoto(reporter, reported.id)).status).toBe(404);

  const { html } = await maya.get((await maya.cases())[0]);
  const [, path] = /class="sent blurred"><img src="([^"]+)"/.exec(html);
  expect(await maya.get(path)).toMatchObject({
    status: 200,
    headers: { 'content-type': 'image/jpeg' },
  });
  expect((await maya.get(path.replace(reported.id, bystanding.id))).status).toBe(404);
  expect((await new PageVisitor(server).get(path)).status).toBe(303);

  await server.advance(limits.report.evidenceMs);
  expect(await server.tablesHolding(reported.id)).toEqual([]);
});
