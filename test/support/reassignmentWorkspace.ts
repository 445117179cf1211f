import {createClusterModel} from '../../src/domain/cluster/clusterModel';
import {DEFAULT_GOAL} from '../../src/domain/reassignment/goals';
import {planClusterMoves} from '../../src/domain/reassignment/planClusterMoves';
import {createReassignmentProposal} from '../../src/domain/reassignment/proposal';
import {CLUSTER_ID, REASSIGNMENT_PLAN_RECORD_ID} from '../../src/domain/schemas';
import {runTask} from '../../src/tasks/runTask';
import {buildTopic, buildWorkspaceData} from './builders';
import {buildCluster, buildPlacement} from './clusterBuilders';

/**
 * Returns the records of a cluster with 1 TB disks. `topics` maps each name, which is also the
 * topic's id, to `replicas`, to the `sizeGB` of every partition, and to other topic fields.
 */
export function buildPlacedRecords(racks, topics, clusterOverrides = {}) {
  const entries = Object.entries(topics).map(
    ([name, {replicas, sizeGB, placement, ...fields}]) => ({
      topic: buildTopic({
        id: name,
        name,
        partitions: replicas.length,
        replicationFactor: replicas[0].length,
        peakMBps: null,
        minInSyncReplicas: null,
        ...fields,
      }),
      placement: buildPlacement({
        topicId: name,
        replicas,
        partitionSizes: sizeGB === undefined ? null : replicas.map(() => sizeGB * 1e9),
        ...placement,
      }),
    }),
  );
  return {
    clusters: [buildCluster(racks, {diskBytes: 1e12, ...clusterOverrides})],
    topics: entries.map(({topic}) => topic),
    placements: entries.map(({placement}) => placement),
  };
}

/** Returns the output of `kafka-topics.sh --describe`. `suffixes` extend the rows, by partition. */
export function formatTopicDescription(name, replicaLists, suffixes = []) {
  const rows = replicaLists.map(
    (replicas, partition) =>
      `\tTopic: ${name}\tPartition: ${partition}\tLeader: ${replicas[0]}\tReplicas: ${replicas}\tIsr: ${replicas}${suffixes[partition] ?? ''}\n`,
  );
  return `Topic: ${name}\tPartitionCount: ${replicaLists.length}\tReplicationFactor: ${replicaLists[0].length}\tConfigs: \n${rows.join('')}`;
}

export function planRecords(records, goalFields = {}) {
  const placements = new Map(records.placements.map(placement => [placement.entityId, placement]));
  return runTask(
    planClusterMoves(createClusterModel(buildWorkspaceData(records), placements), {
      ...DEFAULT_GOAL,
      ...goalFields,
    }),
  );
}

/** Returns `records` with a saved plan for `goal`. */
export function addSavedPlan(records, goal, {doneBatchCount = 0, isPlacementChanged = false} = {}) {
  const plan = {
    ...planRecords(records, goal).plan,
    id: REASSIGNMENT_PLAN_RECORD_ID,
    entityId: CLUSTER_ID,
    planId: 'plan-1',
  };
  const proposedReassignment = {...createReassignmentProposal(plan, goal, 100), isPlacementChanged};
  proposedReassignment.batchStatuses.fill('done', 0, doneBatchCount);
  return {
    ...records,
    clusters: [{...records.clusters[0], proposedReassignment}],
    reassignmentPlans: [plan],
  };
}
