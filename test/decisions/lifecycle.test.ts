import {listTextDifferences} from '../../src/domain/decisions/textDifferences';
import {saveBulkProposal} from '../../src/store/commands/bulkProposal';
import {deleteDecision, saveDispositions} from '../../src/store/commands/decisions';
import {saveGroup} from '../../src/store/commands/groups';
import {deleteTopic} from '../../src/store/commands/topics';
import {importText} from '../faults/csvImport';
import {TEST_TIMESTAMP} from '../support/builders';
import {
  exportText,
  getProposalStatuses,
  listLoggedStatuses,
  logDecision,
  setDisposition,
} from '../support/decisionActions';
import {buildChange} from '../support/decisionBuilders';
import {
  editTopic,
  getDecision,
  importGroupValue,
  listStatusLabels,
  openStore,
} from './proposalStore';

const ACCEPTED = {disposition: 'accepted'};

describe('an open decision', () => {
  const EDITED_TITLE = {title: 'Raise to 12', titleBasis: [buildChange('partitions', 6, 12)]};

  async function logAndPropose40(overrides) {
    const store = await openStore();
    const recordId = await logDecision(store, 'topic-1', overrides);
    await editTopic(store, {proposedPartitions: 40});
    return {store, recordId};
  }

  test('has its drafted title rewritten', async () => {
    const {store, recordId} = await logAndPropose40();

    expect(getDecision(store, recordId).title).toBe('Raise orders.v1 to 40 partitions');
  });

  test('reports what changed since its title was edited', async () => {
    const {store, recordId} = await logAndPropose40(EDITED_TITLE);

    expect(listTextDifferences(getDecision(store, recordId))).toMatchObject([
      {change: {proposedValue: 40}, previousChange: {proposedValue: 12}},
    ]);
  });

  test('is not accepted in bulk while its text is outdated', async () => {
    const {store, recordId} = await logAndPropose40(EDITED_TITLE);

    await saveDispositions(store, {recordIds: [recordId], ...ACCEPTED, owner: null});

    expect(getDecision(store, recordId).disposition).toBe('proposed');
  });

  test('is not quoted in the runbook by a title that names another value', async () => {
    const {store, recordId} = await logAndPropose40(EDITED_TITLE);

    await setDisposition(store, recordId, 'accepted');

    expect(await exportText(store, 'runbook')).not.toContain('Raise to 12');
  });
});

describe('an accepted partition increase', () => {
  async function acceptIncrease(topic) {
    const store = await openStore({topic});
    return {store, recordId: await logDecision(store, 'topic-1', ACCEPTED)};
  }

  test.each([
    [{proposedPartitions: 16}, ['outdated', 'accepted']],
    [{proposedPartitions: null}, ['withdrawn', 'accepted']],
    [{partitions: 10}, ['accepted', 'accepted']],
    [{partitions: 16}, ['applied', 'accepted']],
    [{minInSyncReplicas: 5}, ['accepted', 'excluded']],
    [{name: 'payments'}, ['outdated', 'outdated']],
  ])(
    'beside an accepted replica, after the edit %j, has the statuses %j',
    async (fields, expected) => {
      const {store, recordId} = await acceptIncrease({proposedReplicationFactor: 4});

      await editTopic(store, fields);

      expect(listLoggedStatuses(store, recordId)).toEqual(expected);
    },
  );

  test('does not approve the same value after it was edited', async () => {
    const {store} = await acceptIncrease();

    await editTopic(store, {proposedPartitions: 16});
    await editTopic(store, {proposedPartitions: 12});

    expect(getProposalStatuses(store).partitions).toBe('undecided');
  });

  test('raises an alert until its edited proposal has a decision', async () => {
    const {store} = await acceptIncrease();
    await editTopic(store, {proposedPartitions: 16});
    expect(store.getQueries().getFinding('topic-1').alerts).toContain('changedSinceApproval');

    await logDecision(store, 'topic-1');

    expect(store.getQueries().getFinding('topic-1').alerts).toEqual([]);
  });

  test('stands when Propose capacity adds a replica', async () => {
    const {store} = await acceptIncrease({replicationFactor: 2});

    await saveBulkProposal(store, {topicIds: ['topic-1'], logsDecisions: true});

    expect(getProposalStatuses(store)).toMatchObject({
      partitions: 'accepted',
      replicationFactor: 'proposed',
    });
  });

  test('is stored as applied with the time of the import', async () => {
    const {store, recordId} = await acceptIncrease();

    await importText(store, 'name,partitions\norders.v1,12\n');

    expect(getDecision(store, recordId).entries).toMatchObject([
      {outcome: {kind: 'applied', occurredAt: TEST_TIMESTAMP}},
    ]);
  });

  test.each([
    ['an import that applied it', store => importText(store, 'name,partitions\norders.v1,12\n')],
    ['the deletion of its topic', store => deleteTopic(store, 'topic-1', 'unlink')],
  ])('is in force again after Undo of %s', async (_description, runCommand) => {
    const {store} = await acceptIncrease();

    await (await runCommand(store)).undoChanges();

    expect(getProposalStatuses(store).partitions).toBe('accepted');
  });

  test('names its topic in the report after the topic is deleted', async () => {
    const {store} = await acceptIncrease();

    await deleteTopic(store, 'topic-1', 'delete');

    expect(await exportText(store, 'report')).toContain('Topic orders.v1');
  });

  test('is not superseded by a decision that does not name it', async () => {
    const {store} = await acceptIncrease();

    await logDecision(store, 'topic-1', {disposition: 'rejected'});

    expect(getProposalStatuses(store).partitions).toBe('accepted');
  });

  test('stays superseded after the later decision is deleted', async () => {
    const {store, recordId} = await acceptIncrease();
    const rejectionId = await logDecision(store, 'topic-1', {
      disposition: 'rejected',
      supersededIds: [recordId],
    });

    await deleteDecision(store, rejectionId);

    expect(listStatusLabels(store, recordId)).toEqual(['Superseded']);
    expect(await exportText(store, 'runbook')).not.toContain('--alter');
  });
});

test('an edit of a rejected proposal is not called changed since approval', async () => {
  const store = await openStore();
  const recordId = await logDecision(store, 'topic-1', {disposition: 'rejected'});

  await editTopic(store, {proposedPartitions: 16});

  expect(listStatusLabels(store, recordId)).toEqual(['Changed since rejection']);
  expect(store.getQueries().getFinding('topic-1').alerts).toEqual([]);
});

test('an applied consumer count needs a new decision when it is proposed again', async () => {
  const store = await openStore();
  const recordId = await logDecision(store, 'group-1', ACCEPTED);
  await importGroupValue(store, 'consumers', 6);
  await importGroupValue(store, 'consumers', 3);

  await saveGroup(store, {recordId: 'group-1', fields: {proposedConsumers: 6}});

  expect(listLoggedStatuses(store, recordId)).toEqual(['applied']);
  expect(getProposalStatuses(store).consumers).toBe('undecided');
});

test.each([
  [665, 'applied'],
  [664, 'accepted'],
])(
  'a rise from 500 to 700 msgs/s per consumer at a measured %d is %s',
  async (rate, expectedStatus) => {
    const store = await openStore({group: {proposedConsumers: null, proposedPerConsumerRate: 700}});
    const recordId = await logDecision(store, 'group-1', ACCEPTED);

    await importGroupValue(store, 'per_consumer_rate', rate);

    expect(listLoggedStatuses(store, recordId)).toEqual([expectedStatus]);
  },
);
