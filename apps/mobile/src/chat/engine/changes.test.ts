import { messageEndpoints, MINUTE_MS } from '@hereabouts/contracts';
import { expect, it, vi } from 'vitest';
import { connectedPhone, pass } from '../../../../../test/chat/testPhone';
import { ApiError } from '../../api/ApiError';

it('sends the last choice for each thing after a restart without signal', async () => {
  const { server, phone, room, id: conversationId } = await connectedPhone();
  const [liked, deleted] = [room.say('Liked'), room.say('Deleted')];
  await pass();
  server.setReachable(false);
  const { add } = phone.chat.changes;
  add({ kind: 'reaction', conversationId, seq: deleted.seq, emoji: '😂' });
  for (const emoji of ['👍', '🎉'])
    add({ kind: 'reaction', conversationId, seq: liked.seq, emoji });
  for (const alerts of ['mentions', 'none']) add({ kind: 'alerts', conversationId, alerts });
  room.change(deleted, { text: null, deleted: 'withdrawn' });
  await pass();
  await phone.restart();
  expect(phone.state.conversations[conversationId].muted).toBe(true);

  server.setReachable(true);
  await pass(MINUTE_MS);

  expect(room.facts.alerts).toBe('none');
  expect(phone.state.histories[conversationId].messages[0].reactions).toMatchObject([
    { emoji: '🎉' },
  ]);
  expect(server.requests.filter(request => request === messageEndpoints.react)).toHaveLength(2);
  expect(phone.onChangeRefused).toHaveBeenCalledOnce();
  expect(phone.state.changes).toEqual([]);
});

it('keeps showing a choice while older answers come in, and undoes one that is refused', async () => {
  const { server, phone, room, id: conversationId } = await connectedPhone();
  const choose = alerts => phone.chat.changes.add({ kind: 'alerts', conversationId, alerts });
  const shown = () => phone.state.conversations[conversationId].alerts;
  server.answerDelayMs = 800;
  choose('none');
  choose('mentions');
  await pass();
  expect(shown()).toBe('mentions');
  await pass();
  expect([shown(), room.facts.alerts]).toEqual(['mentions', 'mentions']);

  vi.spyOn(server, 'call').mockRejectedValueOnce(new ApiError('forbidden'));
  choose('all');
  await pass();
  expect(shown()).toBe('mentions');
});
