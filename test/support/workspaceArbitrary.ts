import fc from 'fast-check';
import {createTopic} from '../../src/domain/schemas';
import {createSnapshot} from '../../src/domain/snapshots/snapshotRows';
import {buildWorkspaceData, WORKSPACE_ID} from './builders';
import {buildCluster, buildPlacement} from './clusterBuilders';
import {buildOutcome} from './decisionBuilders';
import {buildTraffic} from './trafficBuilders';

// `grapheme` covers emoji and combining marks; `binary` covers control characters.
function createTextArbitrary(minLength = 0) {
  return fc.oneof(
    fc.string({unit: 'grapheme', minLength, maxLength: 8}),
    fc.string({unit: 'binary', minLength, maxLength: 8}),
    fc.string({unit: 'binary-ascii', minLength, maxLength: 20}),
  );
}

function createRecordArbitrary(model) {
  return fc.record(model, {noNullPrototype: true});
}

const text = createTextArbitrary();
const nonEmptyText = createTextArbitrary(1);
const count = fc.integer({min: 1, max: 64});
const rate = fc.nat(1e9).map(value => value / 1_001);
const lag = fc.maxSafeNat();
const offset = fc.bigInt({min: 0n, max: 9_223_372_036_854_775_807n}).map(String);
const partitionKey = fc.nat(7).map(String);
const timestamp = fc
  .date({min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true})
  .map(date => date.toISOString());

const topicFields = createRecordArbitrary({
  name: fc.stringMatching(/^[a-zA-Z0-9_-][a-zA-Z0-9._-]{0,12}$/),
  partitions: count,
  proposedPartitions: fc.option(count),
  replicationFactor: fc.option(count),
  proposedReplicationFactor: fc.option(count),
  peakMBps: fc.option(rate),
  traffic: fc.option(rate.map(bytesIn => buildTraffic({bytesIn}))),
  isPendingCreation: fc.boolean(),
  retentionHours: fc.option(fc.oneof(rate, fc.constant(-1))),
  cleanupPolicy: fc.constantFrom(null, 'delete', 'compact', 'compact,delete'),
  retentionBytes: fc.option(count),
  minInSyncReplicas: fc.option(count),
  topicResource: fc.option(
    createRecordArbitrary({
      operator: fc.constantFrom('strimzi', 'confluent', 'koperator', 'aiven'),
      name: nonEmptyText,
      namespace: fc.option(text),
      isManaged: fc.boolean(),
    }),
  ),
  owner: text,
  notes: text,
});

const snapshot = createRecordArbitrary({
  capturedAt: timestamp,
  hasSourceTimestamp: fc.boolean(),
  groupState: fc.constantFrom('stable', 'empty', 'rebalancing', 'unknown'),
  totalMemberCount: fc.option(count),
  partitions: fc
    .array(
      createRecordArbitrary({
        currentOffset: fc.option(offset),
        logEndOffset: fc.option(offset),
        lag: fc.option(lag),
        memberId: fc.option(text),
      }),
      {maxLength: 4},
    )
    .map(partitions => partitions.map((fields, partition) => ({partition, ...fields}))),
  stalls: fc.subarray([{partition: 0, offset: 7, observedSeconds: 60, isConfirmed: true}]),
  lagGrowth: lag,
  steadySeconds: lag,
  confirmedRate: rate,
  rateHistory: fc.subarray([{partition: 0, seconds: 60, consumedCount: 900, producedCount: 300}]),
}).map(({partitions, steadySeconds, confirmedRate, rateHistory, ...fields}) => ({
  ...createSnapshot(partitions, fields),
  steadySeconds,
  confirmedRate,
  rateHistory,
}));

const subscriptionFields = createRecordArbitrary({
  topicIndex: fc.nat(6),
  produceRate: fc.option(rate),
  lag: fc.option(lag),
  partitionLags: fc.option(fc.dictionary(partitionKey, fc.option(lag), {noNullPrototype: true})),
  partitionProduceRates: fc.option(
    fc.dictionary(partitionKey, fc.option(rate), {noNullPrototype: true}),
  ),
  snapshots: fc.array(snapshot, {maxLength: 2}),
  isRetired: fc.boolean(),
});

const groupFields = createRecordArbitrary({
  groupId: nonEmptyText,
  subscriptions: fc.uniqueArray(subscriptionFields, {
    minLength: 1,
    maxLength: 2,
    selector: fields => fields.topicIndex,
  }),
  consumers: fc.option(fc.nat(64)),
  proposedConsumers: fc.option(count),
  consumersPerInstance: fc.option(count),
  perConsumerRate: fc.option(rate),
  proposedPerConsumerRate: fc.option(rate),
  proposedProduceRate: fc.option(rate),
  assignor: fc.constantFrom('range', 'roundrobin'),
  proposedAssignor: fc.constantFrom(null, 'sticky'),
  followsDailyCurve: fc.boolean(),
  slowMembers: fc.array(createRecordArbitrary({id: text, rate}), {maxLength: 1}),
  proposedSkip: fc.option(
    createRecordArbitrary({
      capturedAt: timestamp,
      messageCount: count,
      targets: offset.map(value => [{topicName: 'orders', partition: 0, offset: value}]),
    }),
  ),
  historyRange: fc.option(createRecordArbitrary({firstIndex: count, count})),
  incident: fc.option(
    createRecordArbitrary({
      startedAt: timestamp,
      lastSnapshotAt: timestamp,
      targetAt: timestamp,
      forecast: fc.option(
        createRecordArbitrary({
          startedAt: timestamp,
          drainSeconds: count,
          lags: fc.tuple(lag, lag),
        }),
      ),
      end: fc.option(createRecordArbitrary({endedAt: timestamp, reason: fc.constant('recovered')})),
    }),
  ),
  owner: text,
  notes: text,
});

const evidenceFields = createRecordArbitrary({
  entityIndex: fc.nat(8),
  text,
  sourceFile: fc.option(text),
  addedAt: timestamp,
  isPinned: fc.boolean(),
});

const decisionFields = createRecordArbitrary({
  entityIndex: fc.option(fc.nat(12)),
  title: nonEmptyText,
  rationale: text,
  disposition: fc.constantFrom('proposed', 'accepted', 'rejected', 'deferred'),
  owner: text.map(suffix => `team${suffix}`),
  createdAt: timestamp,
  isDrafted: fc.boolean(),
  outcome: fc.option(fc.constantFrom('applied', 'superseded', 'outdated').map(buildOutcome), {
    freq: 2,
  }),
  currentValue: fc.option(count),
  proposedValue: count,
});

const importFields = createRecordArbitrary({
  fileName: text,
  kind: fc.constantFrom('topicsCsv', 'groupsDescribe', 'strimziYaml'),
  rowsOk: fc.nat(),
  rowsFailed: fc.nat(),
  importedAt: timestamp,
});

/** An `entityIndex` past the end of `entities` gives a decision about a removed entity. */
function linkDecision(fields, index, entities) {
  const {
    entityIndex,
    title,
    rationale,
    disposition,
    owner,
    createdAt,
    isDrafted,
    outcome,
    ...values
  } = fields;
  const entity =
    entityIndex === null
      ? {entityType: null, entityId: null}
      : (entities[entityIndex] ?? {entityType: 'topic', entityId: 'removed-topic'});
  const isFinal = disposition === 'accepted' || disposition === 'rejected';
  const field = entity.entityType === 'topic' ? 'partitions' : 'consumers';
  const changes =
    entityIndex === null ? [] : [{...entity, entityName: title, topicValues: [], field, ...values}];
  return {
    id: `decision-${index}`,
    workspaceId: WORKSPACE_ID,
    title,
    titleBasis: isDrafted ? null : changes,
    rationale,
    rationaleBasis: changes,
    ...entity,
    entityName: changes[0]?.entityName ?? null,
    disposition,
    owner,
    createdAt,
    decidedAt: isFinal ? createdAt : null,
    // Only one decision may be in force on a change.
    entries: changes.map(change => ({
      change,
      outcome: index === 0 ? outcome : (outcome ?? buildOutcome('withdrawn')),
    })),
  };
}

function linkRecords(fields) {
  const topics = fields.topics.map((topic, index) =>
    createTopic({
      id: `topic-${index}`,
      workspaceId: WORKSPACE_ID,
      ...topic,
    }),
  );
  const groups = fields.groups.map((group, index) => ({
    id: `group-${index}`,
    workspaceId: WORKSPACE_ID,
    ...group,
    subscriptions: group.subscriptions.map(({topicIndex, ...subscription}) => ({
      topicId: topics[topicIndex]?.id ?? null,
      topicName: topics[topicIndex]?.name ?? `topic.not.in.workspace.${topicIndex}`,
      ...subscription,
    })),
  }));
  const entities = [
    ...topics.map(topic => ({entityType: 'topic', entityId: topic.id})),
    ...groups.map(group => ({entityType: 'group', entityId: group.id})),
  ];
  return buildWorkspaceData({
    workspace: {...buildWorkspaceData().workspace, name: fields.name},
    topics,
    groups,
    evidence: fields.evidence
      .filter(({entityIndex}) => entityIndex < entities.length)
      .map(({entityIndex, ...entry}, index) => ({
        id: `evidence-${index}`,
        ...entities[entityIndex],
        ...entry,
      })),
    decisions: fields.decisions.map((decision, index) => linkDecision(decision, index, entities)),
    clusters: fields.racks === null ? [] : [buildCluster(fields.racks)],
    placements: topics
      .slice(0, 2)
      .map(topic =>
        buildPlacement({topicId: topic.id, replicas: [[1, 2]], partitionSizes: [7e11]}),
      ),
    imports: fields.imports.map((record, index) => ({
      id: `import-${index}`,
      workspaceId: WORKSPACE_ID,
      ...record,
    })),
  });
}

/** Valid workspaces with Unicode text, null values, unlinked groups and removed entities. */
export const workspaceArbitrary = createRecordArbitrary({
  name: nonEmptyText,
  topics: fc.uniqueArray(topicFields, {maxLength: 6, selector: topic => topic.name}),
  groups: fc.uniqueArray(groupFields, {maxLength: 6, selector: group => group.groupId}),
  evidence: fc.array(evidenceFields, {maxLength: 6}),
  decisions: fc.array(decisionFields, {maxLength: 6}),
  racks: fc.option(fc.array(fc.option(text), {maxLength: 3})),
  imports: fc.array(importFields, {maxLength: 3}),
}).map(linkRecords);
