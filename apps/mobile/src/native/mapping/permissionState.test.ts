import { expect, it } from 'vitest';
import { toNotificationPermission, toPermissionState } from './permissionState';

it('counts access to some contacts as a grant', () => {
  expect(toPermissionState('limited')).toBe('granted');
});

it('says denied only when asking again would show no prompt', () => {
  expect(toPermissionState('denied')).toBe('undetermined');
  expect(toPermissionState('blocked')).toBe('denied');
  expect(toPermissionState('unavailable')).toBe('denied');
});

it.each([
  [-1, 'ios', 'undetermined'],
  [0, 'ios', 'denied'],
  [1, 'ios', 'granted'],
  [2, 'ios', 'granted'],
  [0, 'android', 'undetermined'],
  [1, 'android', 'granted'],
] as const)('reads notification status %i on %s as %s', (status, os, state) => {
  expect(toNotificationPermission(status, os)).toBe(state);
});
