import { expect, it } from 'vitest';
import { toFix, toLocationAnswer, toLocationFailure } from './locationOutcome';

it('keeps only the position and its precision', () => {
  const coords = {
    latitude: 52.5,
    longitude: 13.4,
    accuracy: 2000,
    altitude: 34,
    heading: 9,
    speed: 1,
  };
  expect(toFix({ coords, timestamp: 1 }, true)).toEqual({
    kind: 'fix',
    lat: 52.5,
    lng: 13.4,
    accuracyM: 2000,
    approximate: true,
  });
});

it.each([
  ['android', 1, 'Location permission not granted.', 'denied'],
  ['android', 2, 'No location provider available.', 'servicesOff'],
  ['android', 3, 'Location request timed out.', 'timedOut'],
  ['android', 5, 'Location settings are not satisfied.', 'servicesOff'],
  ['android', -1, 'Internal error occurred', 'timedOut'],
  ['ios', 1, '', 'denied'],
  ['ios', 2, 'Location service is turned off', 'servicesOff'],
  ['ios', 2, 'Unable to retrieve location due to a network failure', 'timedOut'],
  ['ios', 3, '', 'timedOut'],
] as const)('on %s reads error %i "%s" as %s', (os, code, message, kind) => {
  expect(toLocationFailure({ code, message }, os)).toEqual({ kind });
});

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
  ['disabled', 'servicesOff'],
] as const)('reads the iOS answer %s as %s', (result, answer) => {
  expect(toLocationAnswer(result)).toBe(answer);
});
