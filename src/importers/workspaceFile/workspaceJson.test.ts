import {strToU8, zipSync} from 'fflate';
import {
  buildAssumptions,
  buildDecision,
  buildEvidence,
  buildGroup,
  buildTopic,
  buildWorkspaceData,
} from '../../../test/support/builders';
import {WORKSPACE_FILE_FORMAT} from '../../domain/workspace/workspaceFile';
import {runTask} from '../../tasks/runTask';
import {readInputFiles} from '../input/readInputFiles';
import {findWorkspaceJson} from './findWorkspaceJson';
import {parseWorkspaceJson} from './workspaceJson';

function buildFileText(overrides = {}) {
  const header = {format: WORKSPACE_FILE_FORMAT, schemaVersion: 2};
  return JSON.stringify({...header, ...buildWorkspaceData(overrides)});
}

function parseFile(overrides) {
  return runTask(parseWorkspaceJson(buildFileText(overrides)));
}

function readWorkspaceJson(content) {
  return findWorkspaceJson(runTask(readInputFiles(content)));
}

function captureError(input) {
  try {
    runTask(parseWorkspaceJson(typeof input === 'string' ? input : readWorkspaceJson(input)));
  } catch (error) {
    return error;
  }
  throw new Error('parseWorkspaceJson did not throw');
}

describe('accepted files', () => {
  test('finds the workspace in a packet that exceeds the 64 MB limit of tool output', () => {
    const files = {'workspace.json': strToU8(buildFileText()), 'report.pdf': new Uint8Array(65e6)};

    expect(readWorkspaceJson(zipSync(files, {level: 0}))).toBe(buildFileText());
  });

  test('ignores the scores in the file', () => {
    const {topics} = parseFile({topics: [{...buildTopic(), riskScore: 'wrong', riskBand: 7}]});

    expect(topics).toEqual([buildTopic()]);
  });

  test('keeps a decision whose entity was removed', () => {
    const decisions = [buildDecision({entityId: 'removed-topic'})];

    expect(parseFile({decisions}).decisions).toEqual(decisions);
  });

  test('keeps a topic above a lowered maxPartitionsPerTopic', () => {
    const topics = [buildTopic({partitions: 64, proposedPartitions: 128})];
    const assumptions = buildAssumptions({maxPartitionsPerTopic: 10});

    expect(parseFile({topics, assumptions}).topics).toEqual(topics);
  });

  test('reads a file that an editor saved with a BOM', () => {
    expect(
      runTask(parseWorkspaceJson(readWorkspaceJson(strToU8(`\uFEFF${buildFileText()}`)))),
    ).toEqual(buildWorkspaceData());
  });
});

describe('other files', () => {
  test.each([
    ['a CSV', 'name,partitions\norders.v1,6\n'],
    ['planning JSON', '{"topics": [{"name": "orders.v1", "partitions": 6}], "groups": []}'],
  ])('does not identify %s as a workspace file', (_kind, text) => {
    expect(readWorkspaceJson(strToU8(text))).toBeNull();
  });

  test('identifies a truncated workspace file', () => {
    expect(readWorkspaceJson(strToU8(buildFileText().slice(0, 100)))).not.toBeNull();
  });

  test.each([
    ['a truncated file', buildFileText().slice(0, 100), 'damaged or cut short'],
    ['null', 'null', 'The file is not valid'],
    ['another format', '{"format": "other", "schemaVersion": 9}', 'format is not valid'],
    ['deeply nested JSON', '['.repeat(1e5) + ']'.repeat(1e5), 'The file is not valid'],
  ])('refuses %s', (_kind, text, expectedReason) => {
    expect(captureError(text).reason).toContain(expectedReason);
  });

  test('refuses a file above 100 MB', () => {
    expect(captureError(new Uint8Array(100_000_001)).kind).toBe('tooLarge');
  });

  test('refuses a newer schemaVersion before it validates records', () => {
    const error = captureError(buildFileText({schemaVersion: 3, topics: 'new layout'}));

    expect(error).toMatchObject({
      kind: 'newerVersion',
      remedy: 'Update the app to open this file.',
    });
  });
});

test.each([
  [
    'an invalid field',
    {topics: [buildTopic(), buildTopic({id: 'topic-2', name: 'returns', partitions: 0})]},
    'topics[1].partitions is not valid. Partitions must be a whole number, 1 or more.',
  ],
  ['a missing table', {evidence: undefined}, 'evidence is not valid. Expected a list.'],
  [
    'a repeated id',
    {topics: [buildTopic()], groups: [buildGroup({id: 'topic-1'})]},
    'The record id "topic-1" appears twice.',
  ],
  [
    'a repeated topic name',
    {topics: [buildTopic(), buildTopic({id: 'topic-2'})]},
    'The topic "orders.v1" appears twice.',
  ],
  [
    'a repeated group id',
    {topics: [buildTopic()], groups: [buildGroup(), buildGroup({id: 'group-2'})]},
    'The group "billing-sync" appears twice.',
  ],
  [
    'a record of another workspace',
    {topics: [buildTopic({workspaceId: 'workspace-2'})]},
    'The file has records of another workspace.',
  ],
  [
    'a group linked to a missing topic',
    {groups: [buildGroup()]},
    'The group "billing-sync" is linked to a topic that is not in the file.',
  ],
  [
    'evidence of a missing entity',
    {evidence: [buildEvidence()]},
    'The evidence entry "evidence-1" belongs to a record that is not in the file.',
  ],
  [
    'NUL in an id',
    {topics: [buildTopic({id: 'id\u0000suffix'})]},
    'A record id has a character that cannot be stored.',
  ],
  [
    'a lone surrogate in an id',
    {topics: [buildTopic({id: 'id\uD83D'})]},
    'A record id has a character that cannot be stored.',
  ],
  [
    'a deferred decision without an owner',
    {decisions: [buildDecision({title: 'Scale', disposition: 'deferred'})]},
    'The decision "Scale" is deferred but has no owner.',
  ],
  [
    'an accepted decision without decidedAt',
    {decisions: [buildDecision({title: 'Scale', disposition: 'accepted', owner: 'sre-team'})]},
    'The decision "Scale" is accepted but has no decided date.',
  ],
  [
    'a decision with an entityId but no entityType',
    {decisions: [buildDecision({title: 'Scale', entityType: null})]},
    'The decision "Scale" has an incomplete link to a topic or group.',
  ],
])('refuses a workspace with %s', (_defect, overrides, expectedReason) => {
  expect(captureError(buildFileText(overrides)).reason).toBe(expectedReason);
});
