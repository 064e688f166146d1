import { expect, it, vi } from 'vitest';
import { createInbox } from './inbox';

it('gives the press that launched the app to all who subscribe together, and only once', async () => {
  const inbox = createInbox();
  const [chat, meet, later] = [vi.fn(), vi.fn(), vi.fn()];
  inbox.deliver({ waveId: 'w' });

  inbox.subscribe(chat);
  inbox.subscribe(meet);
  await Promise.resolve();
  inbox.subscribe(later);
  await Promise.resolve();

  expect(chat).toHaveBeenCalledExactlyOnceWith({ waveId: 'w' });
  expect(meet).toHaveBeenCalledExactlyOnceWith({ waveId: 'w' });
  expect(later).not.toHaveBeenCalled();
});

it('passes presses straight on, then holds the latest once the listener has left', async () => {
  const inbox = createInbox();
  const [first, second] = [vi.fn(), vi.fn()];
  const leave = inbox.subscribe(first);
  inbox.deliver({ id: '1' });
  leave();
  inbox.deliver({ id: '2' });
  inbox.deliver({ id: '3' });

  inbox.subscribe(second);
  await Promise.resolve();

  expect(first).toHaveBeenCalledExactlyOnceWith({ id: '1' });
  expect(second).toHaveBeenCalledExactlyOnceWith({ id: '3' });
});

it('loses no reply that is typed while the app starts', async () => {
  const inbox = createInbox<string>(press => press.startsWith('reply'));
  ['reply 1', 'open 1', 'reply 2', 'open 2'].forEach(inbox.deliver);
  const heard: string[] = [];
  inbox.subscribe(press => heard.push(press));
  await Promise.resolve();
  expect(heard).toEqual(['reply 1', 'reply 2', 'open 2']);
});
