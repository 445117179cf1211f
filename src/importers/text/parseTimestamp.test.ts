import {parseTimestampLine} from './parseTimestamp';

const EXPECTED_EPOCH_MS = Date.parse('2026-06-03T14:59:10Z');

test.each([
  'Wed Jun  3 14:59:10 UTC 2026',
  'Wed Jun  3 07:59:10 AM PDT 2026',
  'Wed 03 Jun 2026 02:59:10 PM UTC',
  'Thu 04 Jun 2026 12:59:10 AM AEST',
  'Wed  3 Jun 15:59:10 BST 2026',
  'Mi 3. Jun 16:59:10 CEST 2026',
  'mer. 03 juin 2026 16:59:10 CEST',
  'mercredi 3 juin 2026, 16:59:10 (UTC+0200)',
  'mié 03 jun 2026 16:59:10 CEST',
  'mer 3 giu 2026, 16:59:10, CEST',
  'qua 03 jun 2026 11:59:10 -03',
  'Ср 03 июн 2026 17:59:10 MSK',
  '2026年  6月  3日 水曜日 23:59:10 JST',
  '2026. 06. 03. (수) 23:59:10 KST',
  'Wed, 03 Jun 2026 20:29:10 +0530',
  '2026-06-03T14:59:10Z',
  '2026-06-03T14:59:10.000Z',
  '2026-06-03 10:59:10-04:00',
  '2026-06-03T14:59:10,000000000+00:00',
  '=== Wed Jun  3 14:59:10 UTC 2026 ===',
  '1780498750',
])('reads %s', text => {
  expect(parseTimestampLine(text)).toMatchObject({
    epochMs: EXPECTED_EPOCH_MS,
    unresolvedZone: null,
  });
});

test.each([
  ['Every 60.0s: ./lag.sh      admin: Wed Jun  3 14:59:10 2026', ''],
  ['Toutes les 60,0s: ./lag.sh      admin: Wed Jun  3 14:59:10 2026', ''],
  ['Wednesday, June 3, 2026 2:59:10 PM', ''],
  ['2026-06-03 14:59:10', ''],
  ['Wed Jun  3 14:59:10 IST 2026', 'IST'],
  ['Wed Jun  3 14:59:10 CST 2026', 'CST'],
])('leaves the zone of %s unresolved', (text, expectedZone) => {
  expect(parseTimestampLine(text)).toEqual({
    epochMs: EXPECTED_EPOCH_MS,
    unresolvedZone: expectedZone,
  });
});

test('does not take the Spanish weekday "mar" for March', () => {
  expect(parseTimestampLine('mar jun  2 14:59:10 UTC 2026').epochMs).toBe(
    Date.parse('2026-06-02T14:59:10Z'),
  );
});

test.each([
  '[2026-06-03 14:59:13,207] WARN TGT expires: Wed Jun  3 14:59:10 UTC 2026',
  '2026-06-03 14:59:13 INFO Connected',
  'Last login: Wed Jun  3 14:59:10 2026',
  'the alert fired at 2026-06-03T14:59:10Z',
  '06/03/2026 14:59:10',
  '2026-02-30T14:59:10Z',
  '2026-06-03T25:59:10Z',
])('ignores %s', text => {
  expect(parseTimestampLine(text)).toBeNull();
});

test.each([
  ['BST', 'BST'],
  ['CEST', undefined],
])('the assumed zone of a time in %s is %s', (zoneName, expectedZone) => {
  expect(parseTimestampLine(`Wed  3 Jun 15:59:10 ${zoneName} 2026`).assumedZone).toBe(expectedZone);
});
