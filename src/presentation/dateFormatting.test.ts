import {formatAge} from './dateFormatting';

// Dates without an offset are in the local time zone, so the results hold in every zone.
const NOW = new Date('2027-01-09T15:00:00');

test.each([
  ['2027-01-09T14:59:30', 'just now'],
  ['2027-01-09T14:48:00', '12 min ago'],
  ['2027-01-09T11:30:00', '3 h ago'],
  ['2027-01-08T09:00:00', 'yesterday'],
  ['2027-01-04T09:00:00', '4 Jan'],
  ['2026-06-03T09:00:00', '3 Jun 2026'],
  ['2027-01-09T17:05:00', '9 Jan, 17:05'],
])('formatAge formats %s as "%s"', (date, expectedText) => {
  expect(formatAge(date, NOW)).toBe(expectedText);
});
