import {describePlannerFailure} from './failureText';

const LARGE_REPLICAS = {kind: 'largeReplicas', replicaCount: 4, minSizeBytes: 7e11, slotCount: 3};

test.each([
  [
    {...LARGE_REPLICAS, rack: 'eu-1a', limit: 'disk'},
    'The brokers in eu-1a must hold 4 replicas of 700 GB or more, and have room for 3 under the disk limit.',
  ],
  [
    {...LARGE_REPLICAS, rack: null, limit: 'balance'},
    'The brokers must hold 4 replicas of 700 GB or more, and have room for 3 while balanced.',
  ],
  [
    {
      kind: 'rackBalance',
      partition: {topic: 'orders', partition: 0, sizeBytes: 7e11},
      replicationFactor: 2,
      rackCount: 3,
    },
    'Partition 0 of orders has 700 GB. To be balanced, 3 racks would each need a copy, and it has 2 replicas.',
  ],
])('gives the reason of %j', (reason, expectedText) => {
  expect(describePlannerFailure({kind: 'impossible', reason})).toMatchObject({
    title: 'Impossible',
    reason: expectedText,
  });
});
