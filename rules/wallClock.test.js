import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { nextEvening, nextWeek, startOf, wallClockOf } from './wallClock.js';

const LONDON = 'Europe/London';
const weekAfter = (startsAt, timeZone, now = startsAt) => nextWeek({ startsAt, timeZone }, Date.parse(now));

test('next week keeps the time on the wall across a clock change', () => {
  assert.equal(weekAfter('2027-03-25T20:00:00Z', LONDON), '2027-04-01T19:00:00.000Z');
  assert.equal(weekAfter('2027-10-28T19:00:00Z', LONDON), '2027-11-04T20:00:00.000Z');
  assert.equal(weekAfter('2027-03-10T00:30:00Z', 'America/New_York'), '2027-03-16T23:30:00.000Z');
});

test('after a break, next week is the next such weekday, today included', () => {
  assert.equal(weekAfter('2026-12-17T20:00:00Z', LONDON, '2027-01-07T20:15:00Z'), '2027-01-07T20:00:00.000Z');
  assert.equal(weekAfter('2026-12-17T20:00:00Z', LONDON, '2027-01-08T09:00:00Z'), '2027-01-14T20:00:00.000Z');
});

test('an hour that is skipped moves on, and one that comes twice is its first', () => {
  assert.equal(startOf({ date: '2027-03-28', time: '01:30' }, LONDON), '2027-03-28T01:30:00.000Z');
  assert.equal(startOf({ date: '2027-10-31', time: '01:30' }, LONDON), '2027-10-31T00:30:00.000Z');
});

test('a new event is offered the next evening that has not begun', () => {
  assert.equal(nextEvening(LONDON, Date.parse('2027-07-01T18:59:00Z')), '2027-07-01T19:00:00.000Z');
  assert.equal(nextEvening(LONDON, Date.parse('2027-07-01T19:01:00Z')), '2027-07-02T19:00:00.000Z');
});

test('any wall clock that a zone shows is stored as a time at which it shows it', () => {
  const zones = fc.constantFrom(
    LONDON,
    'America/St_Johns',
    'Australia/Lord_Howe',
    'Pacific/Auckland',
    'Asia/Kathmandu',
  );
  const times = fc.integer({ min: Date.parse('2020-01-01'), max: Date.parse('2035-01-01') });
  const survives = fc.property(zones, times, (timeZone, startsAt) => {
    const wallClock = wallClockOf({ startsAt, timeZone });
    assert.deepEqual(wallClockOf({ startsAt: startOf(wallClock, timeZone), timeZone }), wallClock);
  });
  fc.assert(survives, { seed: 7 });
});

test('the hour after midnight is 00, also where Intl calls it 24', (context) => {
  context.mock.getter(Intl.DateTimeFormat.prototype, 'format', () => () => '03/09/2027, 24:05');
  assert.deepEqual(wallClockOf({ startsAt: '2027-09-03T00:05Z', timeZone: 'UTC' }), {
    date: '2027-09-03',
    time: '00:05',
  });
});
