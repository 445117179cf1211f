import {buildChange} from '../../../test/support/decisionBuilders';
import {describeChange, describeTextDifference} from './changeText';

test('states both values of a count', () => {
  expect(describeChange(buildChange('partitions', 6, 8))).toBe('Partitions from 6 to 8');
});

test('states the unit of a rate', () => {
  expect(describeChange(buildChange('produceRate', 3_000, 1_000))).toBe(
    'Produce rate from 3,000 msgs/s to 1,000 msgs/s',
  );
});

test('omits an unknown current value', () => {
  expect(describeChange(buildChange('replicationFactor', null, 3))).toBe('Replication factor to 3');
});

test("states a new topic's settings when an edit keeps its partition count", () => {
  const [previousChange, change] = [3, 1].map(replicationFactor =>
    buildChange('creation', null, {
      partitions: 12,
      replicationFactor,
      retentionHours: null,
      retentionBytes: null,
      cleanupPolicy: null,
      minInSyncReplicas: null,
    }),
  );

  expect(describeTextDifference({kind: 'edited', change, previousChange})).toBe(
    'New topic: edited. With 1 replica.',
  );
});
