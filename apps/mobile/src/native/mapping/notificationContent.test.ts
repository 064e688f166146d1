import { describe, expect, it } from 'vitest';
import type { LocalNotification } from '../device';
import { idsInGroup, toNativeNotification, toPress } from './notificationContent';

const message: LocalNotification = {
  id: 'm1',
  channel: 'messages',
  group: 'c1',
  title: '<b>Sam</b>',
  body: 'I <3 fish &amp; chips\nYou?',
  data: { conversationId: 'c1' },
};

it('keeps what people wrote as text on Android, which reads HTML', () => {
  expect(toNativeNotification(message, 'android')).toMatchObject({
    title: '&#60;b&#62;Sam&#60;/b&#62;',
    body: 'I &#60;3 fish &#38;amp; chips<br>You?',
  });
});

it('leaves the text alone on iOS, and stacks by group', () => {
  expect(toNativeNotification(message, 'ios')).toMatchObject({
    title: message.title,
    body: message.body,
    ios: { threadId: 'c1' },
  });
});

describe.each(['android', 'ios'] as const)('on %s', os => {
  it('gives a press exactly the data that was shown', () => {
    const notification = toNativeNotification(message, os);
    expect(toPress({ notification, pressAction: { id: 'default' } })).toEqual(message.data);
  });

  it('finds a group among other notifications, the system’s own included', () => {
    const ours = [
      message,
      { ...message, id: 'm2', group: 'c2' },
      { ...message, id: 'm3', group: undefined },
      { ...message, id: 'm4' },
    ].map(each => ({ notification: toNativeNotification(each, os) }));
    expect(idsInGroup([...ours, { notification: { id: '0' } }], 'c1')).toEqual(['m1', 'm4']);
  });
});
