import {readFileSync} from 'node:fs';
import path from 'node:path';
import {listWorkspaceFindings} from '../../src/domain/findings/workspaceFindings';
import {parseWorkspaceJson} from '../../src/importers/workspaceFile/workspaceJson';
import {runTask} from '../../src/tasks/runTask';

const FIXTURE_PATH = path.join(
  __dirname,
  '../fixtures/version-1/multi-topic-groups/workspace.json',
);
const DATA = runTask(parseWorkspaceJson(readFileSync(FIXTURE_PATH, 'utf8')));

function findGroup(groupId) {
  return DATA.groups.find(group => group.groupId === groupId);
}

test('stores one record for each Kafka group', () => {
  expect(DATA.groups.map(group => group.groupId).sort()).toEqual([
    'analytics',
    'audit',
    'fulfilment',
    'mailer',
  ]);
});

test('keeps the lag and produce rate of each topic', () => {
  expect(findGroup('fulfilment').subscriptions).toMatchObject([
    {topicName: 'orders', lag: 388_000, produceRate: 200},
    {topicName: 'payments', lag: 56_400, produceRate: 40},
    {topicName: 'refunds', lag: 560, produceRate: 1},
  ]);
});

test('adds a throttle of one topic to the produce rates of the others', () => {
  expect(findGroup('analytics').proposedProduceRate).toBe(1_600);
});

test('takes the lowest of the typed rates per consumer', () => {
  expect(findGroup('analytics').perConsumerRate).toBe(400);
});

test('keeps rates that were measured per topic as evidence only', () => {
  const {id, perConsumerRate} = findGroup('fulfilment');

  expect(perConsumerRate).toBeNull();
  expect(DATA.evidence).toContainEqual(
    expect.objectContaining({
      entityId: id,
      text: expect.stringContaining('Rate per consumer: 133.3333'),
    }),
  );
});

test('links the decisions on every merged record to the group', () => {
  const decisions = DATA.decisions.filter(({title}) => title.includes('fulfilment'));

  expect(decisions.map(({entityId}) => entityId)).toEqual(
    Array(2).fill(findGroup('fulfilment').id),
  );
});

test('keeps a stall', () => {
  expect(listWorkspaceFindings(DATA).find(({name}) => name === 'fulfilment').alerts).toContain(
    'stalledPartition',
  );
});
