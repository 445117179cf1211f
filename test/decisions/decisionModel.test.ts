import {addSeconds} from 'date-fns/addSeconds';
import fc from 'fast-check';
import {buildGroup, buildTopic, WORKSPACE_ID} from '../support/builders';
import {buildCluster} from '../support/clusterBuilders';
import {openTestWorkspace, reopenWorkspace} from '../support/testWorkspace';
import {
  adoptProposals,
  CLUSTER_NAME,
  createModel,
  findCell,
  GROUP_TOPICS,
  MIN_IN_SYNC_REPLICAS,
  NEW_TOPIC_NAME,
  TOPIC_NAMES,
} from './decisionModel';
import {ACTIONS} from './decisionModelActions';
import {listActualViews} from './decisionModelActualViews';
import {BULK_ACTIONS} from './decisionModelBulkActions';
import {CREATION_ACTIONS} from './decisionModelCreationActions';
import {listExpectedViews} from './decisionModelExpectedViews';

const SEED = 20_270_109;
const RUN_COUNT = 40;

const ALL_ACTIONS = {...ACTIONS, ...BULK_ACTIONS, ...CREATION_ACTIONS};

function createActionArbitrary(actionName) {
  const {parameters} = ALL_ACTIONS[actionName];
  return fc.record({actionName: fc.constant(actionName), parameters});
}

const actionArbitrary = fc.oneof(
  ...Object.entries(ALL_ACTIONS).map(([actionName, {weight}]) => ({
    weight,
    arbitrary: createActionArbitrary(actionName),
  })),
);

/** Starts with proposals, so that the first decisions hold changes. */
const sequenceArbitrary = fc
  .tuple(
    fc.array(createActionArbitrary('propose'), {minLength: 10, maxLength: 10}),
    fc.array(actionArbitrary, {maxLength: 40, size: 'max'}),
  )
  .map(parts => parts.flat());

function openModelWorkspace(model) {
  const getValues = name =>
    Object.fromEntries(
      model.cells.filter(cell => cell.name === name).map(cell => [cell.field, cell.current]),
    );
  // With this message size and lag, every size limit keeps the data that a group has not read.
  const existingTopics = TOPIC_NAMES.map(name =>
    buildTopic({
      id: name,
      name,
      messageSizeBytes: 100_000,
      minInSyncReplicas: MIN_IN_SYNC_REPLICAS,
      ...getValues(name),
    }),
  );
  const newTopic = buildTopic({
    id: NEW_TOPIC_NAME,
    name: NEW_TOPIC_NAME,
    partitions: findCell(model, NEW_TOPIC_NAME, 'creation').proposed,
    replicationFactor: 2,
    isPendingCreation: true,
  });
  return openTestWorkspace({
    clusters: [buildCluster([], {typedBrokerCount: getValues(CLUSTER_NAME).brokerCount})],
    topics: [...existingTopics, newTopic],
    groups: Object.entries(GROUP_TOPICS).map(([name, topicName]) =>
      buildGroup({
        id: name,
        groupId: name,
        topicId: topicName,
        topicName,
        lag: 36_000,
        ...getValues(name),
      }),
    ),
  });
}

/** One action creates at most one decision for each record. */
function copyNewDecisionIds(model, queries) {
  for (const decision of model.decisions.filter(({id}) => id === null)) {
    decision.id = queries
      .listDecisions()
      .find(
        ({id, entityId}) =>
          entityId === decision.name && !model.decisions.some(other => other.id === id),
      )?.id;
  }
}

function sortViews(views) {
  return Object.fromEntries(Object.entries(views).map(([name, lines]) => [name, lines.sort()]));
}

async function expectAgreement(store, model) {
  expect(sortViews(await listActualViews(store))).toEqual(sortViews(listExpectedViews(model)));
}

test('after every action, the commands and every view of a change agree with the model', async () => {
  const property = fc.asyncProperty(sequenceArbitrary, async actions => {
    const model = createModel();
    const {store, services, catalog} = await openModelWorkspace(model);

    for (const {actionName, parameters} of actions) {
      // The oldest decision adopts a proposal, so decisions need distinct creation times.
      services.clock.setCurrentTime(addSeconds(services.clock.getCurrentTime(), 1));
      await ALL_ACTIONS[actionName].runAction(store, model, parameters);
      adoptProposals(model);
      copyNewDecisionIds(model, store.getQueries());
      await expectAgreement(store, model);
    }
    const {workspaceId: copyId} = await catalog.duplicateWorkspace(WORKSPACE_ID);
    await expectAgreement(await reopenWorkspace(services, copyId), model);
    await expectAgreement(await reopenWorkspace(services), model);
  });

  await fc.assert(property, {seed: SEED, numRuns: RUN_COUNT, endOnFailure: true});
});
