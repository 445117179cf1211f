import fc from 'fast-check';
import {isOpenDecision} from '../../src/domain/decisions/decisionStatus';
import {countFindings} from '../../src/domain/findings/findings';
import {listWorkspaceFindings} from '../../src/domain/findings/workspaceFindings';
import {compareCodeUnits} from '../../src/domain/text';
import {openCatalog} from '../../src/store/catalog/openCatalog';
import {WORKSPACE_ID} from '../support/builders';
import {dumpDatabase, failNextTransaction, INJECTED_ERROR_MESSAGE} from '../support/databaseFaults';
import {openTestWorkspace, readWorkspaceData} from '../support/testWorkspace';
import {ACTIONS, createEmptyModel} from './storeModelActions';

const stepArbitrary = fc.oneof(
  ...Object.entries(ACTIONS).map(([actionName, action]) =>
    fc.record({
      actionName: fc.constant(actionName),
      parameters: fc.record(action.parameters),
      failingStatementIndex: fc.constantFrom(null, null, null, null, null, null, null, 0, 1, 2),
      restartsAfterward: fc.constantFrom(false, false, false, false, false, true),
    }),
  ),
);

function sortById(records) {
  return [...records].sort((left, right) => compareCodeUnits(left.id, right.id));
}

function expectModelMatch(data, model) {
  expect({
    assumptions: data.assumptions,
    topics: Object.fromEntries(data.topics.map(({name, partitions}) => [name, {partitions}])),
    groups: Object.fromEntries(
      data.groups.map(({groupId, subscriptions, consumers}) => [
        groupId,
        {topicNames: subscriptions.map(({topicName}) => topicName), consumers},
      ]),
    ),
  }).toEqual({...model, assumptions: {...model.assumptions, workspaceId: WORKSPACE_ID}});
}

function expectValidReferences({topics, groups, evidence}) {
  for (const {topicId, topicName} of groups.flatMap(group => group.subscriptions)) {
    expect(topicId).toBe(topics.find(topic => topic.name === topicName)?.id ?? null);
  }
  const entityIds = [...topics, ...groups].map(({id}) => id);
  expect(evidence.filter(entry => !entityIds.includes(entry.entityId))).toEqual([]);
}

/** A row may omit a field that is null. */
function omitNullFields(record) {
  return Object.fromEntries(Object.entries(record).filter(([, value]) => value !== null));
}

async function expectDatabaseMatch(services, data) {
  const {records} = await dumpDatabase(services);
  for (const tableId of ['assumptions', 'topics', 'groups', 'evidence', 'decisions', 'imports']) {
    const storedRecords = records
      .filter(row => row.table_id === tableId)
      .flatMap(row => JSON.parse(row.json));
    expect(sortById(storedRecords).map(omitNullFields)).toEqual(
      sortById([data[tableId]].flat()).map(omitNullFields),
    );
  }
}

function expectRecomputedFindings(queries, summary) {
  const data = queries.getResidentData();
  const expectedFindings = listWorkspaceFindings(data);
  expect(queries.listReviewFindings()).toEqual(expectedFindings);
  expect(queries.getFindingCounts()).toEqual(countFindings(expectedFindings));
  expect(summary).toEqual({
    ...data.workspace,
    topicCount: data.topics.length,
    groupCount: data.groups.length,
    openDecisionCount: data.decisions.filter(isOpenDecision).length,
    bandCounts: countFindings(expectedFindings).bandCounts,
  });
}

/** Returns false if the injected failure rejected the command. Any other rejection propagates. */
async function runStepCommand(services, store, {actionName, parameters, failingStatementIndex}) {
  const spy =
    failingStatementIndex === null ? null : failNextTransaction(services, failingStatementIndex);
  try {
    await ACTIONS[actionName].runCommand(store, parameters);
    return true;
  } catch (error) {
    if (spy === null || !error.message.includes(INJECTED_ERROR_MESSAGE)) {
      throw error;
    }
    return false;
  } finally {
    spy?.mockRestore();
  }
}

async function verifySteps(steps) {
  const model = createEmptyModel();
  const {services, store: initialStore} = await openTestWorkspace();
  let store = initialStore;

  for (const step of steps) {
    const action = ACTIONS[step.actionName];
    if (action.isApplicable?.(model, step.parameters) === false) {
      continue;
    }
    services.clock.setCurrentTime(new Date(services.clock.getCurrentTime().getTime() + 1_000));
    if (await runStepCommand(services, store, step)) {
      action.updateModel?.(model, step.parameters);
    }

    const reopenedCatalog = await openCatalog(services);
    if (step.restartsAfterward) {
      store = await reopenedCatalog.openWorkspace(WORKSPACE_ID);
    }
    const data = await readWorkspaceData(store);
    expectModelMatch(data, model);
    expectValidReferences(data);
    await expectDatabaseMatch(services, data);
    expectRecomputedFindings(store.getQueries(), reopenedCatalog.listWorkspaces()[0]);
  }
}

test('records and derived risk stay correct through random commands, failures and restarts', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {maxLength: 80, size: 'max'});

  await fc.assert(fc.asyncProperty(stepsArbitrary, verifySteps), {seed: 20_270_109, numRuns: 60});
});
