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

  expect(error.issues[0].message).toBe('This could mean 1250 or 1.25. Write 1250 or 1.25.');
});

test('a count of "250.000" is an error that names both readings', () => {
  const {error} = createNumberFieldSchema(z.int()).safeParse('250.000');

  expect(error.issues).toMatchObject([
    {message: 'This could mean 250000 or 250. Write 250000 or 250.'},
  ]);
});

test('a count of "250,000" is grouped, as the app displays it', () => {
  expect(createNumberFieldSchema(z.int()).parse('250,000')).toBe(250_000);
});
