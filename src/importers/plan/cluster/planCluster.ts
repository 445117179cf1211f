import {createDeletedPlacement, indexPlacements} from '../../../domain/cluster/clusterModel';
import {createTopicSummarizer, listHealthProblems} from '../../../domain/cluster/health';
import type {HealthProblem} from '../../../domain/cluster/health';
import {createCluster, createTopic, topicNameSchema} from '../../../domain/schemas';
import type {Broker, Placement, Topic} from '../../../domain/schemas';
import {formatCount, formatTruncatedList} from '../../../presentation/formatting';
import {visitItems} from '../../../tasks/passes';
import {scaleProgress} from '../../../tasks/runTask';
import type {IncrementalTask} from '../../../tasks/runTask';
import {mergeParsedBrokers} from '../../cluster/clusterParts';
import type {ParsedClusterParts} from '../../cluster/types';
import type {ParsedRecords} from '../../types';
import {createNewDraft, updateDraft} from '../drafts';
import {describeExceededLimit} from '../planTopics';
import type {Draft, PartContext, PartPlan, PartPlans} from '../types';
import {findUnlistedTopics} from './findUnlistedTopics';
import {listAcceptedLabels} from './listAcceptedLabels';
import {BrokerObservations, mergeBrokers} from './mergeBrokers';
import {mergePlacement} from './mergePlacement';
import {findNewerSizes, hasSameSizes} from './mergeSizes';
import {collectObservations, getMinPartitionCount, hasEveryPartition} from './topicObservations';
import type {TopicObservation} from './topicObservations';

export type ClusterPlan = PartPlan & {
  /** After the import. */
  brokers: readonly Broker[];
  /** Measured topics that the input's listing of log directories lacks. */
  unlistedTopicNames: string[];
  placedTopicCount: number;
  measuredTopicCount: number;
  /** With replication. */
  measuredBytes: number;
  /** Of the topics that the input describes. */
  healthProblems: HealthProblem[];
};

const MAX_LISTED_NAME_COUNT = 3;

/**
 * Returns the draft of the topic `name`, with at least the observed partitions. Sizes or assignments
 * create a topic only if they have no gap, because a gap shows that they are incomplete.
 */
function resolveTopicDraft(
  name: string,
  observation: TopicObservation,
  context: PartContext,
): Draft<Topic> | null {
  const partitions = getMinPartitionCount(observation);
  const sourceText = `${name}: ${formatCount(partitions, 'partition')} with replicas`;
  const draft = context.topicDraftsByName.get(name);
  if (describeExceededLimit(partitions, draft?.record.partitions, context) !== null) {
    return null;
  }
  if (draft !== undefined) {
    updateDraft(
      draft,
      partitions > draft.record.partitions ? {...draft.record, partitions} : draft.record,
      sourceText,
    );
    return draft;
  }
  if (!hasEveryPartition(observation) || !topicNameSchema.safeParse(name).success) {
    return null;
  }
  const newDraft = createNewDraft(
    createTopic({
      id: context.createId(),
      workspaceId: context.workspaceId,
      name,
      partitions,
      replicationFactor: observation.placement?.replicas[0]?.length,
    }),
    sourceText,
  );
  context.topicDraftsByName.set(name, newDraft);
  return newDraft;
}

/** A summary is derived, so its change adds no evidence and does not count as an update. */
function* updateSummaries(
  placementsByTopicId: ReadonlyMap<string, Placement>,
  brokers: readonly Broker[],
  {topicDraftsByName}: PartContext,
): IncrementalTask<void> {
  const summarizeTopic = createTopicSummarizer(brokers);
  yield* visitItems(Array.from(topicDraftsByName.values()), draft => {
    const placement = placementsByTopicId.get(draft.record.id);
    draft.record = placement === undefined ? draft.record : summarizeTopic(draft.record, placement);
  });
}

function hasOnlyStoredSizes(
  observations: readonly [string, TopicObservation][],
  placementsByTopicId: ReadonlyMap<string, Placement>,
  {topicDraftsByName}: PartContext,
): boolean {
  return observations.every(([name, {sizes}]) => {
    const draft = topicDraftsByName.get(name);
    return sizes === null || hasSameSizes(draft && placementsByTopicId.get(draft.record.id), sizes);
  });
}

function listWarnings(
  skippedNames: readonly string[],
  brokers: readonly Broker[],
  parsed: ParsedClusterParts,
  hasOlderSizes: boolean,
): string[] {
  const listedIds = new Set(parsed.brokers?.map(broker => broker.id));
  const missingIds = parsed.hasBrokerList
    ? brokers.filter(({id, isFenced}) => isFenced && !listedIds.has(id)).map(({id}) => String(id))
    : [];
  const warnings: string[] = [];
  if (skippedNames.length > 0) {
    warnings.push(
      `The replicas of ${formatTruncatedList(skippedNames, MAX_LISTED_NAME_COUNT)} are not stored, because the workspace lacks those partitions. Import the topic description with them. Their sizes still count on each broker.`,
    );
  }
  if (missingIds.length > 0) {
    warnings.push(
      `Not in the broker list, so marked as not running: ${formatTruncatedList(missingIds, MAX_LISTED_NAME_COUNT)}. Delete a broker that was removed on its page in Cluster.`,
    );
  }
  if (hasOlderSizes) {
    warnings.push(
      'The workspace has newer sizes, which it keeps. These older ones only show how fast topics grow.',
    );
  }
  return warnings;
}

/** True when planning `parsed` needs the stored placements. */
export function hasClusterParts({
  brokers,
  replicas,
  assignments,
  topics,
  topicConflicts,
}: ParsedRecords): boolean {
  const conflictingTopics = (topicConflicts ?? []).flatMap(({options}) =>
    options.flatMap(option => option.topics),
  );
  return (
    [brokers, replicas, assignments].some(part => part?.length) ||
    topics.concat(conflictingTopics).some(topic => topic.placement !== undefined)
  );
}

/** Plans the brokers, the cluster's defaults, and the placement and sizes of topics. */
export function* planCluster(context: PartContext): IncrementalTask<PartPlans> {
  const {parsed, data, timestamp} = context;
  if (!hasClusterParts(parsed) && parsed.brokerDefaults === undefined) {
    return {};
  }
  const observations = Array.from(yield* scaleProgress(collectObservations(parsed), 0, 0.3));
  const parsedBrokers = mergeParsedBrokers(parsed.brokers ?? []);
  const {replicasMeasuredAt = timestamp} = parsed;
  const placementsByTopicId = indexPlacements(data.placements ?? []);
  const sizeListing = {
    // A time in the future is not trusted.
    measuredAt: replicasMeasuredAt < timestamp ? replicasMeasuredAt : timestamp,
    measuredBrokerIds: new Set(
      parsedBrokers.filter(broker => broker.isMeasured).map(broker => broker.id),
    ),
    isDuplicate:
      parsed.replicasMeasuredAt === undefined &&
      hasOnlyStoredSizes(observations, placementsByTopicId, context),
  };
  const hasOlderSizes = (data.placements ?? []).some(
    placement => findNewerSizes(placement, sizeListing) !== null,
  );
  const brokerObservations = new BrokerObservations();
  const upserts: Placement[] = [];
  const describedDrafts: Draft<Topic>[] = [];
  const skippedNames: string[] = [];
  const rejectedNames = new Set(
    parsed.rowErrors.filter(error => error.entityType === 'topic').map(error => error.name),
  );

  function planTopic([name, observation]: [string, TopicObservation]): void {
    brokerObservations.addTopic(observation);
    const draft = rejectedNames.has(name) ? null : resolveTopicDraft(name, observation, context);
    if (draft === null) {
      skippedNames.push(name);
      return;
    }
    const placement = mergePlacement(
      draft.record,
      placementsByTopicId.get(draft.record.id),
      observation,
      {importedAt: timestamp, sizeListing},
    );
    placementsByTopicId.set(placement.entityId, placement);
    upserts.push(placement);
    if (observation.placement !== null) {
      describedDrafts.push(draft);
    }
  }

  yield* scaleProgress(visitItems(observations, planTopic), 0.3, 0.7);
  const storedCluster = data.clusters[0] ?? createCluster();
  const brokers = mergeBrokers(storedCluster.brokers, parsed, brokerObservations, hasOlderSizes);
  // Replace deletes the records of the topics that its rows omit.
  const replacesTopics = context.options.mode === 'replace' && parsed.topics.length > 0;
  const unlistedTopics =
    hasOlderSizes || sizeListing.isDuplicate || replacesTopics
      ? []
      : findUnlistedTopics(observations, placementsByTopicId, brokers, context);
  const {areUnlistedTopicsDeleted} = context.options;
  for (const {id} of areUnlistedTopicsDeleted ? unlistedTopics : []) {
    const placement = createDeletedPlacement(id, sizeListing.measuredAt);
    placementsByTopicId.set(id, placement);
    upserts.push(placement);
  }
  yield* scaleProgress(updateSummaries(placementsByTopicId, brokers, context), 0.7, 1);

  const {brokerDefaults} = parsed;
  const cluster = {
    ...storedCluster,
    brokers,
    defaultRetentionHours: brokerDefaults?.retentionHours ?? storedCluster.defaultRetentionHours,
    defaultRetentionBytes: brokerDefaults?.retentionBytes ?? storedCluster.defaultRetentionBytes,
    placementRevision: upserts.length > 0 ? context.createId() : storedCluster.placementRevision,
  };
  const measuredTopicCount = observations.filter(
    ([, observation]) => observation.sizes !== null,
  ).length;
  const rowNames = new Set(parsed.topics.map(topic => topic.name).concat(skippedNames));
  const furtherTopicCount = observations.filter(([name]) => !rowNames.has(name)).length;
  return {
    cluster: {
      changes: {clusters: {upserts: [cluster]}, placements: {upserts}},
      acceptedCount:
        parsedBrokers.length + furtherTopicCount + (brokerDefaults === undefined ? 0 : 1),
      acceptedLabels: listAcceptedLabels(parsed, describedDrafts.length),
      warnings: listWarnings(skippedNames, brokers, parsed, hasOlderSizes),
      openQuestion:
        unlistedTopics.length > 0 && areUnlistedTopicsDeleted === undefined
          ? 'Choose an answer'
          : undefined,
      unlistedTopicNames: unlistedTopics.map(topic => topic.name),
      brokers,
      placedTopicCount: describedDrafts.length,
      measuredTopicCount,
      measuredBytes: Array.from(brokerObservations.measuredBytesById.values()).reduce(
        (sum, byteCount) => sum + byteCount,
        0,
      ),
      healthProblems: listHealthProblems(describedDrafts.map(draft => draft.record)),
    },
  };
}
