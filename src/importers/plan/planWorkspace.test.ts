import {buildCreationContext, buildGroup} from '../../../test/support/builders';
import {
  buildImportOptions,
  formatGroupDescription,
  parseText,
} from '../../../test/support/importText';
import {runTask} from '../../tasks/runTask';
import {findGroupWithMostLag, planWorkspace} from './planWorkspace';

function planIncident(rows) {
  const parsed = parseText(formatGroupDescription(rows));
  return runTask(planWorkspace('Incident', parsed, buildImportOptions(), buildCreationContext()));
}

test('puts the imported records in the new workspace', () => {
  const data = planIncident([{}]);
  const workspaceId = data.workspace.id;

  expect(data).toMatchObject({
    topics: [{workspaceId, name: 'orders.v1'}],
    groups: [{workspaceId, groupId: 'invoicing'}],
    evidence: [{entityType: 'topic'}, {entityType: 'group'}],
    imports: [{workspaceId, rowsOk: 1}],
  });
});

test('raises the partition limit to the largest observed topic', () => {
  expect(planIncident([{partition: 1199}])).toMatchObject({
    assumptions: {maxPartitionsPerTopic: 1200},
    topics: [{partitions: 1200}],
  });
});

test('finds the linked group with the most lag', () => {
  const groups = [
    buildGroup({id: 'unknown', lag: null}),
    buildGroup({id: 'largest', lag: 20}),
    buildGroup({id: 'smaller', lag: 10}),
    buildGroup({id: 'unlinked', lag: 30, topicId: null}),
  ];

  expect(findGroupWithMostLag(groups).id).toBe('largest');
});
