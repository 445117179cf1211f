import {buildDecision, buildTopic, TEST_TIMESTAMP} from '../../../test/support/builders';
import {
  buildAcceptedDecision,
  buildChange,
  buildDecisions,
  buildRejectedDecision,
} from '../../../test/support/decisionBuilders';
import {openTestWorkspace, reopenWorkspace} from '../../../test/support/testWorkspace';
import {buildChangePlan} from '../../domain/decisions/changePlan';
import {listDecisionStates} from '../../domain/decisions/changeStatus';
import {parseImport} from '../../importers/parseImport';
import {runTask} from '../../tasks/runTask';
import {applyImport} from './applyImport';
import {deleteDecision, saveDecision, saveDispositions} from './decisions';
import {saveTopic} from './topics';

const ACCEPTED_FIELDS = buildDecision({disposition: 'accepted', owner: 'platform-team'});
const RECORD_IDS = ['decision-1', 'decision-2'];

describe('saveDecision', () => {
  test('stores a new decision in the database', async () => {
    const {store, services} = await openTestWorkspace({topics: [buildTopic()]});

    await saveDecision(store, {fields: buildDecision({title: 'Keep orders.v1 unchanged'})});

    const queries = (await reopenWorkspace(services)).getQueries();
    expect(queries.listDecisions()).toMatchObject([{title: 'Keep orders.v1 unchanged'}]);
  });

  test('stores the changes as they are after earlier queued commands', async () => {
    const {store} = await openTestWorkspace({topics: [buildTopic()]});

    await Promise.all([
      saveTopic(store, {recordId: 'topic-1', fields: {proposedPartitions: 12}}),
      saveDecision(store, {fields: ACCEPTED_FIELDS}),
    ]);

    expect(store.getQueries().listDecisions()[0].entries).toEqual([
      {change: buildChange('partitions', 8, 12), outcome: null},
    ]);
  });

  test('rejects an edit of a final decision', async () => {
    const {store} = await openTestWorkspace({decisions: [buildRejectedDecision([])]});

    const result = saveDecision(store, {recordId: 'decision-1', fields: ACCEPTED_FIELDS});

    await expect(result).rejects.toThrow('decision is final');
  });

  test('rejects an edit of a deleted decision', async () => {
    const {store} = await openTestWorkspace();

    const result = saveDecision(store, {recordId: 'decision-1', fields: ACCEPTED_FIELDS});

    await expect(result).rejects.toThrow('recordId=decision-1');
  });
});

describe('saveDispositions', () => {
  test('gives each decision the owner and the disposition', async () => {
    const {store} = await openTestWorkspace({decisions: buildDecisions(2)});

    await saveDispositions(store, {
      recordIds: RECORD_IDS,
      disposition: 'accepted',
      owner: 'sre-team',
    });

    const expected = {disposition: 'accepted', owner: 'sre-team', decidedAt: TEST_TIMESTAMP};
    expect(store.getQueries().listDecisions()).toMatchObject([expected, expected]);
  });

  test('keeps the stored owner when owner is null', async () => {
    const {store} = await openTestWorkspace({decisions: [buildDecision({owner: 'payments-team'})]});

    await saveDispositions(store, {
      recordIds: ['decision-1'],
      disposition: 'deferred',
      owner: null,
    });

    expect(store.getQueries().listDecisions()).toMatchObject([
      {disposition: 'deferred', owner: 'payments-team'},
    ]);
  });

  test('leaves a final decision unchanged', async () => {
    const decision = buildRejectedDecision([]);
    const {store} = await openTestWorkspace({decisions: [decision]});

    await saveDispositions(store, {
      recordIds: ['decision-1'],
      disposition: 'accepted',
      owner: 'sre-team',
    });

    expect(store.getQueries().listDecisions()).toEqual([decision]);
  });

  test('changes nothing when one decision would have no owner', async () => {
    const decisions = [buildDecision({owner: 'payments-team'}), buildDecision({id: 'decision-2'})];
    const {store} = await openTestWorkspace({decisions});

    const result = saveDispositions(store, {
      recordIds: RECORD_IDS,
      disposition: 'accepted',
      owner: null,
    });

    await expect(result).rejects.toThrow('owner is required');
    expect(store.getQueries().getDecision('decision-1').disposition).toBe('proposed');
  });
});

test('deleteDecision removes the decision from the database', async () => {
  const {store, services} = await openTestWorkspace({decisions: [buildDecision()]});

  await deleteDecision(store, 'decision-1');

  expect((await reopenWorkspace(services)).getQueries().listDecisions()).toEqual([]);
});

describe.each([
  [10, 'accepted', ['accepted']],
  [12, 'applied', []],
  [16, 'applied', []],
])(
  'after an accepted increase to 12 and an import of %i partitions',
  (partitionCount, expectedStatus, expectedDispositions) => {
    async function importPartitionCount() {
      const {store} = await openTestWorkspace({
        topics: [buildTopic({proposedPartitions: 12})],
        decisions: [buildAcceptedDecision([buildChange('partitions', 8, 12)])],
      });
      const parsedImport = runTask(parseImport(`name,partitions\norders.v1,${partitionCount}\n`));
      await applyImport(store, parsedImport, {
        fileName: 'topics.csv',
        mode: 'merge',
        createsMissingTopics: true,
        groupId: null,
        intervalSeconds: null,
      });
      return store.getQueries();
    }

    test(`the decision is ${expectedStatus}`, async () => {
      const queries = await importPartitionCount();

      expect(listDecisionStates(queries.getDecision('decision-1'), queries)).toMatchObject([
        {status: expectedStatus},
      ]);
    });

    test(`the change plan has the dispositions [${expectedDispositions}]`, async () => {
      const queries = await importPartitionCount();

      const plan = buildChangePlan(queries.getResidentData());

      expect(plan.map(({status}) => status)).toEqual(expectedDispositions);
    });
  },
);
