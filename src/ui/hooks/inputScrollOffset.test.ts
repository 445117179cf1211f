import {calculateInputScrollOffset} from './inputScrollOffset';

const viewport = {top: 100, bottom: 400};

test('returns null for an input inside the viewport', () => {
  const input = {top: 200, bottom: 244};

  expect(calculateInputScrollOffset({input, viewport, contentTop: 100})).toBeNull();
});

test('scrolls an input below the viewport to 32 points above its bottom', () => {
  const input = {top: 556, bottom: 600};

  expect(calculateInputScrollOffset({input, viewport, contentTop: 100})).toBe(232);
});

test('includes the current scroll offset', () => {
  const input = {top: 556, bottom: 600};

  expect(calculateInputScrollOffset({input, viewport, contentTop: -900})).toBe(1_232);
});

test('reduces the margin to keep the top of the input visible', () => {
  const input = {top: 300, bottom: 590};

  expect(calculateInputScrollOffset({input, viewport, contentTop: 100})).toBe(200);
});

test('returns null for an input taller than the viewport', () => {
  const input = {top: 200, bottom: 700};

  expect(calculateInputScrollOffset({input, viewport, contentTop: 100})).toBeNull();
});
