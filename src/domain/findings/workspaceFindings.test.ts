import {
  buildAssumptions,
  buildGroup,
  buildTopic,
  buildWorkspaceData,
} from '../../../test/support/builders';
import {createTopicFinding} from './findings';
import {listWorkspaceFindings, rescoreFinding} from './workspaceFindings';

function listFindingIds(records) {
  return listWorkspaceFindings(buildWorkspaceData(records)).map(finding => finding.id);
}

describe('Review order', () => {
  test('is by score descending', () => {
    const topics = [
      buildTopic({id: 'score-0', name: 'a'}),
      buildTopic({id: 'score-10', name: 'b', owner: ''}),
      buildTopic({id: 'score-40', name: 'c', partitions: 6}),
    ];

    expect(listFindingIds({topics})).toEqual(['score-40', 'score-10', 'score-0']);
  });

  test('breaks ties by name, ignoring letter case', () => {
    const topics = ['a2', 'a10', '_a', 'B'].map(name => buildTopic({id: name, name}));

    expect(listFindingIds({topics})).toEqual(['_a', 'a10', 'a2', 'B']);
  });

  test('orders names that differ only in letter case by code unit', () => {
    const topics = ['orders', 'Orders'].map(name => buildTopic({id: name, name}));

    expect(listFindingIds({topics})).toEqual(['Orders', 'orders']);
  });

  test('compares names before entity types', () => {
    const records = {topics: [buildTopic()], groups: [buildGroup({groupId: 'billing'})]};

    expect(listFindingIds(records)).toEqual(['group-1', 'topic-1']);
  });

  test('puts a topic before a group of the same name', () => {
    const records = {topics: [buildTopic()], groups: [buildGroup({groupId: 'orders.v1'})]};

    expect(listFindingIds(records)).toEqual(['topic-1', 'group-1']);
  });
});

test('scores an unlinked group as if every consumer had a partition', () => {
  const groups = [buildGroup({topicId: null, consumers: 12})];

  expect(listWorkspaceFindings(buildWorkspaceData({groups}))[0].risk.score).toBe(0);
});

test('rescoreFinding keeps the changedSinceApproval alert', () => {
  const finding = createTopicFinding(buildTopic(), buildAssumptions(), true);

  const rescored = rescoreFinding(finding, buildAssumptions({growthPercent: 50}));

  expect(rescored.alerts).toEqual(['changedSinceApproval']);
});
