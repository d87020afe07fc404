import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatDate, formatNight, formatStart } from './dates.js';

const night = { startsAt: '2027-09-03T04:05:00Z', timeZone: 'America/New_York' };

test("a night is told on the pub's own clock, with its year only when that is another", () => {
  assert.equal(formatStart(night, Date.parse('2027-06-01')), 'Fri 3 Sep, 00:05');
  assert.equal(formatStart(night, Date.parse('2028-06-01')), 'Fri 3 Sep 2027, 00:05');
  assert.equal(formatNight({ ...night, timeZone: 'America/Los_Angeles' }), 'Thu 2 Sep 2027');
  assert.equal(formatDate('2027-01-07'), '7 Jan 2027');
});
