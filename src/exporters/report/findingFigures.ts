import {calculateDiskBytes, calculateHeadroom} from '../../domain/capacity/capacity';
import {getMeanFactor} from '../../domain/cluster/health';
import type {Finding} from '../../domain/findings/findings';
import type {ConsumerGroup, Topic} from '../../domain/schemas';
import {
  findLatestGroupSnapshot,
  getGroupLag,
  getGroupProduceRate,
  listTopicNames,
} from '../../domain/workspace/subscriptions';
import type {ResidentData} from '../../domain/workspace/workspaceData';
import {formatReplicaRange} from '../../presentation/cluster/replicaRange';
import {
  formatBytes,
  formatCount,
  formatMessageRate,
  formatNumber,
  formatPercent,
} from '../../presentation/formatting';
import {formatTopicNames} from '../../presentation/recovery/partitionText';
import {formatUtcTime} from '../exportText';

/** `false` stands for a value that is unknown or does not apply. */
type OptionalText = string | false;

function listTopicFigures(topic: Topic, {assumptions, clusters}: ResidentData): OptionalText[] {
  const {partitions, peakMBps, replicationFactor} = topic;
  const headroom = calculateHeadroom(peakMBps, partitions, assumptions);
  const diskBytes = calculateDiskBytes(topic, getMeanFactor(topic), assumptions, clusters[0]);
  return [
    formatCount(partitions, 'partition'),
    replicationFactor !== null &&
      (formatReplicaRange(topic) ?? formatCount(replicationFactor, 'replica')),
    peakMBps !== null && `peak ${formatNumber(peakMBps)} MB/s`,
    headroom !== null && `headroom ${formatPercent(headroom)}`,
    diskBytes !== null && `disk at peak ${formatBytes(diskBytes)}`,
  ];
}

function listGroupFigures(group: ConsumerGroup): OptionalText[] {
  const {consumers, perConsumerRate} = group;
  const lag = getGroupLag(group);
  const produceRate = getGroupProduceRate(group);
  const snapshot = findLatestGroupSnapshot(group);
  return [
    `Reads ${formatTopicNames(listTopicNames(group))}`,
    consumers !== null && formatCount(consumers, 'consumer'),
    perConsumerRate !== null && `${formatMessageRate(perConsumerRate)} each`,
    produceRate !== null && `produce ${formatMessageRate(produceRate)}`,
    lag !== null && `lag ${formatNumber(lag)}`,
    snapshot !== null &&
      `snapshot ${snapshot.hasSourceTimestamp ? 'taken' : 'imported'} ${formatUtcTime(snapshot.capturedAt)}`,
  ];
}

/** Returns the known inputs and derived figures of a finding, as short phrases. */
export function listFindingFigures(finding: Finding, data: ResidentData): string[] {
  const figures =
    finding.entityType === 'topic'
      ? listTopicFigures(finding.topic, data)
      : listGroupFigures(finding.group);
  return figures.filter(figure => figure !== false);
}
