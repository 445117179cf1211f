import {buildGroup, buildTopic} from '../../../test/support/builders';
import {createEntityLookup} from '../../domain/workspace/workspaceData';
import {describeRetentionChange} from './retentionChange';

/** The topic retains 168 h, and the oldest unread message of its group is 60 min old. */
function describeTopic(overrides, clusters = []) {
  const topic = buildTopic(overrides);
  const groups = [buildGroup()];
  const lookup = createEntityLookup({topics: [topic], groups, clusters});
  return describeRetentionChange(topic, {...lookup, listTopicGroups: () => groups});
}

test('a decrease is permanent', () => {
  expect(describeTopic({proposedRetentionHours: 72}).title).toMatch(/^Less retention/);
});

test('a decrease below the age of unread data is excluded', () => {
  expect(describeTopic({proposedRetentionHours: 0.5})).toMatchObject({
    title: 'Excluded: it might delete unread data',
    message: 'The oldest unread message of billing-sync may be 60 min old.',
  });
});

test('a retention above the default of the cluster is an increase', () => {
  const cluster = {defaultRetentionHours: 24, defaultRetentionBytes: null, brokers: []};

  const {title} = describeTopic({retentionHours: null, proposedRetentionHours: 72}, [cluster]);

  expect(title).toMatch(/^More retention/);
});

test('a topic that is not created yet has no data to delete', () => {
  expect(describeTopic({isPendingCreation: true, proposedRetentionHours: 72})).toBeNull();
});
