import {findUtcOffsetLookup} from './timeZone';

test.each([
  ['UTC', '2027-01-09T00:10:00Z', 0],
  ['Asia/Kathmandu', '2027-01-09T23:50:00Z', 5.75],
  ['Pacific/Kiritimati', '2027-01-09T12:00:00Z', 14],
  ['Pacific/Honolulu', '2027-01-10T03:00:00Z', -10],
  ['Europe/Berlin', '2027-03-28T00:59:59Z', 1],
  ['Europe/Berlin', '2027-03-28T01:00:00Z', 2],
])('%s at %s is %d hours ahead of UTC', (timeZone, timestamp, expectedHours) => {
  expect(findUtcOffsetLookup(timeZone)(Date.parse(timestamp))).toBe(expectedHours * 3_600_000);
});

test('reads the 24-hour clock that iOS can print for en-US', () => {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone: 'America/Lima',
    weekday: 'short',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  });
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValueOnce(formatter);

  expect(findUtcOffsetLookup('America/Lima')(Date.parse('2027-01-09T12:00:00Z'))).toBe(-18_000_000);
});

test('an unknown zone has no offsets', () => {
  expect(findUtcOffsetLookup('Mars/Olympus')).toBeNull();
});
