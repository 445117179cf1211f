import {sortEvidenceNewestFirst} from '../../src/domain/workspace/evidenceRetention';
import {createExportSource} from '../../src/exporters/exportSource';
import {TEST_TIMESTAMP} from '../support/builders';
import {readWorkspaceData} from '../support/testWorkspace';
import {restoreVersion1Json} from '../support/version1Database';

const SNAPSHOT_OF_TEN_MEMBERS = {
  capturedAt: TEST_TIMESTAMP,
  hasSourceTimestamp: true,
  groupState: 'stable',
  totalMemberCount: 10,
  partitions: [],
  stalledPartitions: [],
};

/** Restores one per-topic record of the group "billing" for each of `recordOverrides`. */
async function restoreRecords(recordOverrides, acceptedChange = undefined) {
  const store = await restoreVersion1Json('multi-topic-groups', file => {
    const [group] = file.groups;
    const decision = file.decisions.find(({disposition}) => disposition === 'accepted');
    const link = {entityType: 'group', entityId: 'record-0'};
    file.evidence = [];
    file.decisions = acceptedChange
      ? [{...decision, ...link, decidedChanges: [{...link, ...acceptedChange}]}]
      : [];
    file.groups = recordOverrides.map((overrides, index) => ({
      ...group,
      id: `record-${index}`,
      groupId: `billing [topic-${index}]`,
      kafkaGroupId: 'billing',
      topicId: null,
      topicName: `topic-${index}`,
      proposedConsumers: null,
      proposedPerConsumerRate: null,
      proposedProduceRate: null,
      owner: '',
      notes: '',
      ...overrides,
    }));
  });
  return readWorkspaceData(store);
}

describe('the only remaining record of a group of 10, with 3 members on its topic', () => {
  const record = {consumers: 3, snapshot: SNAPSHOT_OF_TEN_MEMBERS};

  async function listExportedChanges(proposedValue) {
    const data = await restoreRecords([{...record, proposedConsumers: proposedValue}], {
      field: 'consumers',
      currentValue: 3,
      proposedValue,
    });
    return createExportSource(data, TEST_TIMESTAMP).changes;
  }

  test('loses the approval of a count of 6, which would shrink the group', async () => {
    expect(await listExportedChanges(6)).toMatchObject([{status: 'undecided'}]);
  });

  test('keeps the approval of a count of 12', async () => {
    expect(await listExportedChanges(12)).toMatchObject([{status: 'accepted'}]);
  });
});

test('keeps the name that the user gave to a per-topic record as evidence', async () => {
  const {evidence} = await restoreRecords([{groupId: 'Billing, EU only'}]);

  expect(evidence[0].text).toContain('"Billing, EU only"');
});

test('keeps the owner and notes of a record that repeats a topic on the group', async () => {
  const {groups} = await restoreRecords([
    {topicName: 'ledger', owner: 'payments', notes: 'First'},
    {topicName: 'ledger', owner: 'finance', notes: 'Second'},
  ]);

  expect(groups).toMatchObject([
    {owner: 'payments', notes: 'First\n\nSecond\n\nOther owners: finance'},
  ]);
});

describe('notes that exceed the limit together', () => {
  const firstNotes = 'a'.repeat(6_000);
  const secondNotes = Array.from({length: 1_800}, (_, index) => `${index}😀`).join('');
  const records = [{notes: firstNotes}, {notes: secondNotes}, {notes: 'Short'}];

  test('leave the group those that fit, and a pointer to the others', async () => {
    const {groups} = await restoreRecords(records);

    expect(groups[0].notes).toBe(`${firstNotes}\n\nShort\n\nMore notes are under Evidence.`);
  });

  test('can be read in the evidence from top to bottom', async () => {
    const {evidence} = await restoreRecords(records);

    const parts = sortEvidenceNewestFirst(evidence).map(({text}) =>
      text.replace(/^Continued, part \d of 6:\n/, ''),
    );
    expect(parts.join('')).toContain(secondNotes);
  });
});
