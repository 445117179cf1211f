import {z} from 'zod';
import {
  createNumberFieldSchema,
  createThroughputFieldSchema,
  formatFieldNumber,
} from './numberField';

const fieldSchema = createNumberFieldSchema(z.number());

test.each([0, 1.125, 1 / 60, 2_000, 3_600_000])('an unedited field keeps the value %d', value => {
  expect(fieldSchema.parse(formatFieldNumber(value))).toBe(value);
});

test.each([2_000, 20_000, 3_600_000])('appending a 0 to %d multiplies it by 10', value => {
  expect(fieldSchema.parse(`${formatFieldNumber(value)}0`)).toBe(value * 10);
});

test.each([2_000, 20_000, 3_600_000])('deleting the last digit of %d divides it by 10', value => {
  expect(fieldSchema.parse(formatFieldNumber(value).slice(0, -1))).toBe(value / 10);
});

test('a throughput with an ambiguous comma is an error', () => {
  const {error} = createThroughputFieldSchema(z.number()).safeParse('1,250');

  expect(error.issues[0].message).toContain('thousands or decimals');
});
