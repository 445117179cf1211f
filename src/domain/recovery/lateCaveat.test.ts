import {buildMeasuredGroup, estimateImportedGroup} from '../../../test/support/mergeSnapshotText';

/** One consumer of both partitions would drain them at 400 msgs/s. */
function getState(lag, consumers) {
  const group = buildMeasuredGroup([
    {member: null, lag, produceRate: 500, consumeRate: 450},
    {member: null, lag: 120_000, produceRate: 0, consumeRate: 450},
  ]);
  return estimateImportedGroup({...group, consumers}).verdict.state;
}

test.each([
  ['the consumer count is unknown', 120_000, null, 'unknownOwners'],
  ['one consumer has both partitions', 120_000, 1, 'unknownOwners'],
  ['each partition has its own consumer', 120_000, 2, null],
  ['the total is late too', 2_400_000, 1, null],
])(
  'the caveat of a growing partition without an owner, when %s',
  (_description, lag, consumers, caveat) => {
    expect(getState(lag, consumers)).toMatchObject({kind: 'neverDrains', caveat});
  },
);
