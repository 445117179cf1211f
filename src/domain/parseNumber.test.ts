import fc from 'fast-check';
import {formatNumber} from '../presentation/formatting';
import {parseNumber, parseTypedNumber} from './parseNumber';

describe('parseNumber', () => {
  test.each([
    ['42', 42],
    [' 12.5 ', 12.5],
    ['12,5', 12.5],
    ['0,125', 0.125],
    ['.5', 0.5],
    ['1234,567', 1234.567],
    ['3,600,000', 3_600_000],
    ['3.600.000', 3_600_000],
    ['3 600 000', 3_600_000],
    ['3\u202f600\u202f000', 3_600_000],
    ["3'600'000", 3_600_000],
    ['36,00,000', 3_600_000],
    ['1,250.5', 1250.5],
    ['1.250,5', 1250.5],
    ['1.250E+6', 1_250_000],
    ['1,25E+06', 1_250_000],
    ['−1', -1],
    ['１２．５', 12.5],
    ['-0', 0],
  ])('reads %j as %d', (text, value) => {
    expect(parseNumber(text)).toEqual({kind: 'number', value});
  });

  test.each(['abc', '-', '.', '1,2,3', '12 34', '0x10', 'Infinity', '1e999', '5%', '1,000 000'])(
    'rejects %j',
    text => {
      expect(parseNumber(text)).toEqual({kind: 'invalid'});
    },
  );

  test('reports whitespace as empty', () => {
    expect(parseNumber('  ')).toEqual({kind: 'empty'});
  });

  test('returns both readings of a number that is valid in both conventions', () => {
    expect(parseNumber('1,250')).toEqual({kind: 'ambiguous', readings: [1250, 1.25]});
  });

  test('uses decimalSeparator to choose between two readings', () => {
    expect(parseNumber('1,250', ',')).toEqual({kind: 'number', value: 1.25});
  });
});

describe('parseTypedNumber', () => {
  test.each([
    ['1,000', 1000],
    ['1.000', NaN],
    ['1.000.000', 1_000_000],
    ['0.125', 0.125],
    ['0,7', 0.7],
    ['12,', 12],
    ['', null],
    ['abc', NaN],
  ])('reads %j as %p', (text, expected) => {
    expect(parseTypedNumber(text)).toBe(expected);
  });

  test('reads back every number that the app displays', () => {
    fc.assert(
      fc.property(fc.integer(), hundredthCount => {
        expect(parseTypedNumber(formatNumber(hundredthCount / 100))).toBe(hundredthCount / 100);
      }),
      {seed: 1},
    );
  });
});
