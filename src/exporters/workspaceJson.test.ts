import fc from 'fast-check';
import {
  buildEvidence,
  buildGroup,
  buildTopic,
  buildWorkspaceData,
  TEST_TIMESTAMP,
} from '../../test/support/builders';
import {workspaceArbitrary} from '../../test/support/workspaceArbitrary';
import {compareCodeUnits} from '../domain/text';
import {parseWorkspaceJson} from '../importers/workspaceFile/workspaceJson';
import {runTask} from '../tasks/runTask';
import {ExportTooLargeError} from './ExportTooLargeError';
import {serializeWorkspace} from './workspaceJson';

function sortRecordsById(data) {
  const compareIds = (left, right) => compareCodeUnits(left.id, right.id);
  return {
    ...data,
    topics: [...data.topics].sort(compareIds),
    groups: [...data.groups].sort(compareIds),
    evidence: [...data.evidence].sort(compareIds),
  };
}

function buildWorkspaceWithEvidence(entryCount, text) {
  return buildWorkspaceData({
    topics: [buildTopic()],
    evidence: Array.from({length: entryCount}, (_, index) =>
      buildEvidence({id: `evidence-${index}`, text}),
    ),
  });
}

test('identifies the file by format and schemaVersion', () => {
  const file = JSON.parse(serializeWorkspace(buildWorkspaceData(), TEST_TIMESTAMP));

  expect(file).toMatchObject({format: 'kafka-capacity-planner/workspace', schemaVersion: 2});
});

test('includes the score and band of each topic and group', () => {
  const data = buildWorkspaceData({
    topics: [buildTopic({partitions: 6})],
    groups: [buildGroup({produceRate: 3_000})],
  });

  expect(JSON.parse(serializeWorkspace(data, TEST_TIMESTAMP))).toMatchObject({
    topics: [{riskScore: 40, riskBand: 'medium'}],
    groups: [{riskScore: 80, riskBand: 'critical'}],
  });
});

test('round-trips every record of a generated workspace', () => {
  fc.assert(
    fc.property(workspaceArbitrary, data => {
      const restored = runTask(parseWorkspaceJson(serializeWorkspace(data, TEST_TIMESTAMP)));

      expect(sortRecordsById(restored)).toEqual(data);
    }),
    {seed: 310, numRuns: 300},
  );
});

test('writes the same text again after a restore', () => {
  fc.assert(
    fc.property(workspaceArbitrary, data => {
      const json = serializeWorkspace(data, TEST_TIMESTAMP);

      expect(serializeWorkspace(runTask(parseWorkspaceJson(json)), TEST_TIMESTAMP)).toBe(json);
    }),
    {seed: 311},
  );
});

test('round-trips an unpaired surrogate', () => {
  const data = buildWorkspaceData({topics: [buildTopic({notes: 'truncated \uD83D'})]});

  expect(runTask(parseWorkspaceJson(serializeWorkspace(data, TEST_TIMESTAMP)))).toEqual(data);
});

test('refuses a file above 100 MB, counted in UTF-8 bytes', () => {
  const data = buildWorkspaceWithEvidence(17_000, '語'.repeat(2_000));

  expect(() => serializeWorkspace(data, TEST_TIMESTAMP)).toThrow(ExportTooLargeError);
});

test('writes a file of as many characters that stays below 100 MB', () => {
  const data = buildWorkspaceWithEvidence(17_000, 'a'.repeat(2_000));

  expect(serializeWorkspace(data, TEST_TIMESTAMP).length).toBeGreaterThan(34_000_000);
});
