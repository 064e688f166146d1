import {
  afterActivity,
  HOUR_MS,
  lifetimeAt,
  MINUTE_MS,
  type LifeFacts,
} from '@hereabouts/contracts';
import { expect, it } from 'vitest';
import { formatTime } from '../../core/text/time';
import type { Life } from '../life/useLife';
import { headingOf, milestonesOf, summarize, timelineOf } from './timelineFacts';

const START = new Date(2030, 5, 1, 18).getTime();
const at = (hours: number) => START + hours * HOUR_MS;

function pulse(lifetimeH: number, messageHours: number[], endedAt: number | null = null) {
  const born: LifeFacts = {
    createdAt: START,
    expiresAt: at(lifetimeH),
    lastActivityAt: START,
    endedAt,
    fadesWhenQuiet: true,
  };
  const life = messageHours.reduce((held, hours) => afterActivity(held, at(hours)), born);
  const timeline = timelineOf(new Date(START).toISOString(), lifetimeAt(life, START));
  const facts = { lifetimeH, messageCount: messageHours.length };
  return { timeline, milestones: milestonesOf(timeline, facts, life.lastActivityAt) };
}

const hourly = Array.from({ length: 24 }, (_, hour) => hour);

it.each([
  ['Started for 1 h', pulse(1, [])],
  ['1 message added 30 min', pulse(1, [0.5])],
  ['Two quiet hours', pulse(12, [0.5])],
  ['24-hour limit', pulse(12, hourly)],
  ['Ended by its creator', pulse(3, [0.5], at(1))],
])('marks "%s", and nothing else, as the deadline that binds', (label, { milestones }) => {
  expect(milestones.filter(({ binds }) => binds)).toMatchObject([{ label }]);
});

it('names the day of every time that is not today', () => {
  const { milestones } = pulse(6, [1, 1]);
  expect(milestones[1]?.value).toBe(`until ${formatTime(at(7))} tomorrow`);
  expect(pulse(4, hourly.slice(0, 9)).milestones[0]?.value).toBe(
    `until ${formatTime(at(4))} yesterday`
  );
  expect(milestones[3]?.value).toBe(`${formatTime(START)} tomorrow`);
});

it('promises only the time that one more message would really give', () => {
  const now = at(1) - 10 * MINUTE_MS;
  expect(summarize(pulse(1, []).timeline, 'goingQuiet', now)).toBe(
    `Nobody has written yet. One message keeps it open until ${formatTime(at(1.5))}.`
  );
  expect(summarize(pulse(3, []).timeline, 'lively', START)).toMatch(
    /^Nobody has written yet\. Its lifetime runs until .+, but two quiet hours would fade it first\.$/
  );
  expect(summarize(pulse(12, hourly).timeline, 'lively', at(23))).toContain('add no more time');
});

it('calls a pulse lively only once someone has written', () => {
  const life = { stage: 'lively', cause: 'quiet' } as Life;
  expect(headingOf(pulse(3, []).timeline, life)).toBe('New');
  expect(headingOf(pulse(3, [0.5]).timeline, life)).toBe('Lively');
});
