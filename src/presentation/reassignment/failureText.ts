import type {PlacementProblem, PlanFailure} from '../../domain/reassignment/planClusterMoves';
import type {Infeasibility, InputPartition, PlannerFailure} from '../../domain/reassignment/types';
import {formatBytes, formatCount, formatTruncatedList} from '../formatting';

export type FailureText = {title: string; reason: string; remedy: string};

const MAX_LISTED_BROKER_COUNT = 6;
const MAX_LISTED_TOPIC_COUNT = 3;
const BALANCE_REMEDY = 'Allow a wider balance, or only relieve full disks.';

/** Formats as "broker 4" or "brokers 4 and 7". */
export function formatBrokerIds(brokerIds: readonly number[]): string {
  const idList = formatTruncatedList(brokerIds.map(String), MAX_LISTED_BROKER_COUNT);
  return `${brokerIds.length === 1 ? 'broker' : 'brokers'} ${idList}`;
}

function describePartitionSize({topic, partition, sizeBytes}: InputPartition): string {
  return `Partition ${partition} of ${topic} has ${formatBytes(sizeBytes ?? 0)}`;
}

function describeInfeasibility(cause: Infeasibility): Omit<FailureText, 'title'> {
  switch (cause.kind) {
    case 'tooFewBrokers':
      return {
        reason: `${cause.topic} needs ${formatCount(cause.replicationFactor, 'broker')} for its replicas, and the cluster would have ${cause.brokerCount}.`,
        remedy: 'Keep or add more brokers, or lower the replication factor.',
      };
    case 'belowMinInSync':
      return {
        reason: `With ${formatCount(cause.replicationFactor, 'replica')}, ${cause.topic} would be below its min.insync.replicas of ${cause.minInSyncReplicas}.`,
        remedy: 'Keep more replicas, or lower min.insync.replicas first.',
      };
    case 'fencedBrokers':
      return {
        reason: `${cause.topic} cannot finish moving without ${formatBrokerIds(cause.brokerIds)}, which the cluster cannot use now.`,
        remedy: 'Bring the broker back and import again, or remove it as part of this plan.',
      };
    case 'missingRacks':
      return {
        reason: `Other brokers have a rack, but none is known for ${formatBrokerIds(cause.brokerIds)}.`,
        remedy: 'Give every broker a rack.',
      };
    case 'diskSpace': {
      const location = cause.rack === null ? '' : ` in ${cause.rack}`;
      return {
        reason: `The brokers${location} must hold ${formatBytes(cause.requiredBytes)}, and have room for ${formatBytes(cause.availableBytes)} under the disk limit.`,
        remedy: `Find ${formatBytes(cause.requiredBytes - cause.availableBytes)}: keep or add a broker${location}, grow the disks, or shorten retention.`,
      };
    }
    case 'partitionSize': {
      const subject = describePartitionSize(cause.partition);
      return cause.limit === 'disk'
        ? {
            reason: `${subject}, which too few disks can hold under the limit.`,
            remedy: 'Grow the disks, or shorten its retention.',
          }
        : {
            reason: `${subject}, more than a balanced broker may hold.`,
            remedy: BALANCE_REMEDY,
          };
    }
    case 'largeReplicas': {
      const location = cause.rack === null ? '' : ` in ${cause.rack}`;
      const shortage = `The brokers${location} must hold ${formatCount(cause.replicaCount, 'replica')} of ${formatBytes(cause.minSizeBytes)} or more, and have room for ${cause.slotCount}`;
      return cause.limit === 'disk'
        ? {
            reason: `${shortage} under the disk limit.`,
            remedy: `Keep or add a broker${location}, grow the disks, or shorten retention.`,
          }
        : {reason: `${shortage} while balanced.`, remedy: BALANCE_REMEDY};
    }
    case 'rackBalance':
      return {
        reason: `${describePartitionSize(cause.partition)}. To be balanced, ${cause.rackCount} racks would each need a copy, and it has ${formatCount(cause.replicationFactor, 'replica')}.`,
        remedy: BALANCE_REMEDY,
      };
  }
}

export function describePlannerFailure(failure: PlannerFailure): FailureText {
  if (failure.kind === 'impossible') {
    return {title: 'Impossible', ...describeInfeasibility(failure.reason)};
  }
  const location =
    failure.brokerIds.length === 0 ? 'every broker' : formatBrokerIds(failure.brokerIds);
  return {
    title: 'No plan found',
    reason: `The data fits in total, but the search found no safe order of moves that meets the goal on ${location}. One may exist.`,
    remedy: 'Allow a wider balance, raise the disk limit, or add a broker.',
  };
}

function describePlacementProblem(problem: PlacementProblem): FailureText {
  const topicList =
    'topicNames' in problem ? formatTruncatedList(problem.topicNames, MAX_LISTED_TOPIC_COUNT) : '';
  switch (problem.kind) {
    case 'managedPlatform':
      return {
        title: 'Nothing to plan here',
        reason: 'Confluent Cloud places the replicas itself.',
        remedy: 'If this is another platform, change it in the cluster settings.',
      };
    case 'incompletePlacement':
      return {
        title: 'Placement is incomplete',
        reason:
          topicList === ''
            ? 'A plan needs the replicas of every partition.'
            : `The workspace lacks the replicas of some partitions of ${topicList}.`,
        remedy: 'Import a description of all topics.',
      };
    case 'runningReassignment':
      return {
        title: 'A reassignment is running',
        reason: `The latest import shows partitions of ${topicList} still moving.`,
        remedy: 'Import again once they have finished.',
      };
    case 'offlinePartitions':
      return {
        title: 'Partitions are offline',
        reason: `Some partitions of ${topicList} have no leader to copy from.`,
        remedy: 'Bring their brokers back, then import again.',
      };
    case 'unlistedTopics':
      return {
        title: 'Placement is incomplete',
        reason: `Topics that are not in this workspace have data on ${formatBrokerIds(problem.brokerIds)}, and would stay there.`,
        remedy: 'Import all topics with their sizes, internal ones included.',
      };
  }
}

export function describePlanFailure(failure: PlanFailure): FailureText {
  return failure.kind === 'notReady'
    ? describePlacementProblem(failure.problem)
    : describePlannerFailure(failure);
}
