import {estimateDuration, listTransfers, sumCopiedBytes} from './duration';

function buildMove(overrides) {
  return {
    topic: 'orders',
    partition: 0,
    replicas: [1, 2, 3],
    targetReplicas: [1, 2, 4],
    leaderId: 1,
    sizeBytes: 360e9,
    writeBytesPerSecond: 5e6,
    ...overrides,
  };
}

function estimateBatches(batches, throttleBytesPerSecond) {
  return estimateDuration(batches.map(listTransfers), throttleBytesPerSecond);
}

test('subtracts the writes to old and new followers from the throttle of the leader', () => {
  expect(estimateBatches([[buildMove()]], 50e6).totalSeconds).toBeCloseTo(360_000 / 35);
});

test('is limited by the receiver when several leaders send to it', () => {
  const batch = [buildMove(), buildMove({partition: 1, leaderId: 2})];

  expect(estimateBatches([batch], 50e6).totalSeconds).toBeCloseTo(720_000 / 40);
});

test('adds up the batches', () => {
  const batches = [[buildMove({writeBytesPerSecond: null})], [buildMove({sizeBytes: 35e9})]];

  expect(estimateBatches(batches, 50e6)).toEqual({
    kind: 'finishes',
    totalSeconds: 8_200,
    batchSeconds: [7_200, 1_000],
  });
});

test('counts the writes of a partition that is only reordered against the throttle', () => {
  const batch = [buildMove(), buildMove({partition: 1, targetReplicas: [2, 1, 3]})];

  expect(estimateBatches([batch], 50e6).totalSeconds).toBeCloseTo(360_000 / 25);
});

test('refuses a throttle that new writes use up', () => {
  expect(estimateBatches([[buildMove()]], 15e6)).toEqual({
    kind: 'mayNeverFinish',
    liveBytesPerSecond: 15e6,
  });
});

test('takes no time at any throttle when nothing is copied', () => {
  expect(estimateBatches([[buildMove({targetReplicas: [1, 2]})]], 1).totalSeconds).toBe(0);
});

test('has no byte count when a copied partition has no size', () => {
  expect(sumCopiedBytes([buildMove(), buildMove({sizeBytes: null})])).toBeNull();
});
