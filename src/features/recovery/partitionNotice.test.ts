import {buildTopic} from '../../../test/support/builders';
import {createPartitionNotice} from './partitionNotice';

test('states the share of keys that added partitions move', () => {
  expect(createPartitionNotice(buildTopic({partitions: 6}), 8, []).title).toBe(
    'Adding partitions moves 75% of keys',
  );
});
