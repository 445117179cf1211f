import {attachUnits, compareNames} from './text';

test.each([
  ['grows by 250 msgs/s', 'grows by 250\u00A0msgs/s'],
  ['expires in 6 d 23 h', 'expires in 6\u00A0d\u00A023\u00A0h'],
  ['3 hot partitions', '3 hot partitions'],
])('attachUnits(%j) returns %j', (text, expectedText) => {
  expect(attachUnits(text)).toBe(expectedText);
});

test('compareNames uses letter case only to break a tie', () => {
  expect(['Zeta', 'alpha', 'Alpha'].sort(compareNames)).toEqual(['Alpha', 'alpha', 'Zeta']);
});
