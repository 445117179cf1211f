import {getSliderIndex, getSliderValue, stepValue} from '../ui/controls/controlScale';
import {createConsumerScale, createPartitionScale, createRateScale} from './controlScales';

test.each([
  [0.4, 0.02],
  [500, 50],
  [80_000, 5_000],
])('steps a per-consumer rate of %d by %d', (perConsumerRate, expectedStep) => {
  expect(createRateScale(perConsumerRate, perConsumerRate, 5).buttonStep).toBeCloseTo(expectedStep);
});

test('extends the slider to a typed value above its range', () => {
  expect(createRateScale(1_000, 50_000, 3).sliderMaximum).toBe(50_000);
});

test.each([
  [584, 1, 600],
  [584, -1, 550],
  [600, 1, 650],
  [0, -1, 0],
])('steps a rate of %d in direction %d to %d', (value, direction, expectedValue) => {
  expect(stepValue(createRateScale(500, 500, 5), value, direction)).toBe(expectedValue);
});

test('converts each index of a fractional slider to a value and back', () => {
  const scale = createRateScale(0.4, 0.4, 5);
  const indexes = Array.from({length: 101}, (_, index) => index);

  expect(indexes.map(index => getSliderIndex(scale, getSliderValue(scale, index)))).toEqual(
    indexes,
  );
});

test('fixes the partition count of a topic above maxPartitionsPerTopic', () => {
  expect(createPartitionScale(2_000, 2_000, 1_000)).toMatchObject({
    minimum: 2_000,
    maximum: 2_000,
  });
});

test('moves the consumer slider in whole instances', () => {
  const scale = createConsumerScale(6, 6, 12, 3);

  expect([0, 1, 2].map(index => getSliderValue(scale, index))).toEqual([1, 3, 6]);
});
