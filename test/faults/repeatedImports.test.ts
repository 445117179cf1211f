import {serializeWorkspace} from '../../src/exporters/workspaceJson';
import {saveTopic} from '../../src/store/commands/topics';
import {buildTopic, TEST_TIMESTAMP} from '../support/builders';
import {formatGroupDescription} from '../support/importText';
import {openTestWorkspace, readEvidence, readWorkspaceData} from '../support/testWorkspace';
import {createVersion1Services, openOnlyWorkspace} from '../support/version1Database';
import {importText} from './csvImport';
import {ACTIONS} from './storeModelActions';

/** Imports `formatText(number)` for each number from `first` to `last`, a minute apart. */
async function importSeries({services, store}, first, last, formatText) {
  for (let number = first; number <= last; number++) {
    services.clock.setCurrentTime(new Date(services.clock.getCurrentTime().getTime() + 60_000));
    await importText(store, formatText(number));
  }
}

/** The evidence of each import ends with its owner, `team-<number>`. */
function importOwners(workspace, first, last, topicName = 'orders.v1') {
  return importSeries(
    workspace,
    first,
    last,
    number => `name,partitions,owner\n${topicName},8,team-${number}`,
  );
}

async function listEvidenceOwners({store}) {
  return (await readEvidence(store, 'topic-1')).map(({text}) => text.match(/team-\d+/)[0]);
}

test('a record keeps the evidence of its five latest imports', async () => {
  const workspace = await openTestWorkspace({topics: [buildTopic()]});

  await importOwners(workspace, 1, 8);

  expect(await listEvidenceOwners(workspace)).toEqual([
    'team-8',
    'team-7',
    'team-6',
    'team-5',
    'team-4',
  ]);
});

test('imports of other records displace no evidence', async () => {
  const workspace = await openTestWorkspace({topics: [buildTopic()]});
  await importOwners(workspace, 1, 1);

  await importOwners(workspace, 2, 8, 'invoices');

  expect(await listEvidenceOwners(workspace)).toEqual(['team-1']);
});

test('importing the same file again adds no evidence', async () => {
  const workspace = await openTestWorkspace({topics: [buildTopic()]});
  await importOwners(workspace, 1, 1);

  await importOwners(workspace, 1, 1);

  expect(await listEvidenceOwners(workspace)).toEqual(['team-1']);
});

test('evidence that the user wrote is never displaced', async () => {
  const workspace = await openTestWorkspace({topics: [buildTopic()]});
  const evidenceEdits = {added: [{text: 'Measured by team-0', sourceFile: null}], removedIds: []};
  await saveTopic(workspace.store, {recordId: 'topic-1', fields: {}, evidenceEdits});

  await importOwners(workspace, 1, 8);

  expect((await listEvidenceOwners(workspace)).slice(5)).toEqual(['team-0']);
});

test('evidence that existed when a decision was made is never displaced', async () => {
  const workspace = await openTestWorkspace({topics: [buildTopic({proposedPartitions: 12})]});
  await importOwners(workspace, 1, 2);
  await ACTIONS.logDecision.runCommand(workspace.store, {
    entityType: 'topic',
    name: 'orders.v1',
    disposition: 'accepted',
  });

  await importOwners(workspace, 3, 10);

  expect((await listEvidenceOwners(workspace)).slice(5)).toEqual(['team-2', 'team-1']);
});

test('evidence that version 1 stored is never displaced', async () => {
  const services = await createVersion1Services('multi-topic-groups');
  const store = await openOnlyWorkspace(services);
  const topicId = store.getQueries().findTopicByName('views').id;
  const [version1Entry] = await readEvidence(store, topicId);

  await importOwners({services, store}, 1, 8, 'views');

  expect((await readEvidence(store, topicId)).slice(5)).toEqual([version1Entry]);
});

describe('repeated snapshots of 20 groups', () => {
  function formatSnapshot(number) {
    return formatGroupDescription(
      Array.from({length: 20}, (_, index) => ({groupId: `worker-${index}`, lag: 1_000 + number})),
    );
  }

  async function measureBackupLength({store}) {
    return serializeWorkspace(
      {...(await readWorkspaceData(store)), snapshotTotals: []},
      TEST_TIMESTAMP,
    ).length;
  }

  test('add less than 200 bytes of history for each snapshot of a group', async () => {
    const workspace = await openTestWorkspace();

    await importSeries(workspace, 1, 10, formatSnapshot);

    const {snapshotTotals} = await readWorkspaceData(workspace.store);
    expect(snapshotTotals).toHaveLength(200);
    expect(JSON.stringify(snapshotTotals).length).toBeLessThan(200 * 200);
  });

  test('grow the rest of the backup by less than 10% from the 10th to the 20th', async () => {
    const workspace = await openTestWorkspace();
    await importSeries(workspace, 1, 10, formatSnapshot);
    const lengthAfter10 = await measureBackupLength(workspace);

    await importSeries(workspace, 11, 20, formatSnapshot);

    expect(await measureBackupLength(workspace)).toBeLessThan(1.1 * lengthAfter10);
  });

  test('write less than 10% more at the 20th than at the 10th', async () => {
    const workspace = await openTestWorkspace();
    const spy = jest.spyOn(workspace.services.databaseService, 'executeBatch');

    await importSeries(workspace, 1, 20, formatSnapshot);

    const writtenLengths = spy.mock.calls.map(([statements]) => JSON.stringify(statements).length);
    expect(writtenLengths[19]).toBeLessThan(1.1 * writtenLengths[9]);
  });
});
