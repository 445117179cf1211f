import {parseClockTime} from '../../presentation/parseClockTime';
import {parseOutageDuration, stepStartTime} from './outageFields';

const START_MS = new Date(2027, 0, 11, 9, 10).getTime();

test.each([
  ['1630', 16, 30],
  ['16:30', 16, 30],
  ['930', 9, 30],
  ['9.05', 9, 5],
  ['0', 0, 0],
])('reads the start %s', (text, hour, minute) => {
  expect(parseClockTime(text, START_MS)).toBe(new Date(2027, 0, 11, hour, minute).getTime());
});

test.each(['', '24', '16:75', 'noon'])('rejects the start "%s"', text => {
  expect(parseClockTime(text, START_MS)).toBeNull();
});

test.each([
  [1, 30],
  [-1, 0],
])('a step of %d goes to the next half hour', (direction, minute) => {
  expect(stepStartTime(START_MS, direction)).toBe(new Date(2027, 0, 11, 9, minute).getTime());
});

test.each([
  ['2', 7_200],
  ['1,5', 5_400],
  ['45 min', 2_700],
  ['0', null],
  ['721', null],
  ['', null],
])('reads the duration "%s" as %s', (text, seconds) => {
  expect(parseOutageDuration(text)).toBe(seconds);
});
