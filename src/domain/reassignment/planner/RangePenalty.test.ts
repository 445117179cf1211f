import {RangePenalty} from './RangePenalty';

function createPenalty(value) {
  const penalty = new RangePenalty(100, 200);
  penalty.update(value, 10, 0);
  return penalty;
}

test('adds nothing for a change within the range', () => {
  expect(createPenalty(150).calculateChange(150, 50)).toBe(0);
});

test.each([
  ['above', 70],
  ['below', -70],
])('adds 20² ÷ (2 × scale) for a change to 20 %s the range', (_, change) => {
  expect(createPenalty(150).calculateChange(150, change)).toBe(20);
});

test('rewards a move away from a limit that an update found exceeded', () => {
  // The multiplier is 0.1 × 100 ÷ 10, which shifts the limit by 10: the gain is 10² ÷ 20.
  expect(createPenalty(300).calculateChange(200, -50)).toBeCloseTo(-5);
});

test('starts a round with a multiplier of at most 1', () => {
  const penalty = createPenalty(10_000);
  penalty.update(200, 10, 0);

  expect(penalty.calculateChange(200, -50)).toBeCloseTo(-5);
});
