import type {Infeasibility, PlannerFailure} from '../../domain/reassignment/types';
import {formatBytes, formatCount, formatTruncatedList} from '../formatting';

export type FailureText = {title: string; reason: string; remedy: string};

const MAX_LISTED_BROKER_COUNT = 6;

/** Formats as "broker 4" or "brokers 4 and 7". */
export function formatBrokerIds(brokerIds: readonly number[]): string {
  const idList = formatTruncatedList(brokerIds.map(String), MAX_LISTED_BROKER_COUNT);
  return `${brokerIds.length === 1 ? 'broker' : 'brokers'} ${idList}`;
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
      const {topic, partition, sizeBytes} = cause.partition;
      const subject = `Partition ${partition} of ${topic} has ${formatBytes(sizeBytes ?? 0)}`;
      return cause.limit === 'disk'
        ? {
            reason: `${subject}, which too few disks can hold under the limit.`,
            remedy: 'Grow the disks, or shorten its retention.',
          }
        : {
            reason: `${subject}, more than a balanced broker may hold.`,
            remedy: 'Allow a wider balance, or only relieve full disks.',
          };
    }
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
