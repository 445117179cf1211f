import {subHours} from 'date-fns/subHours';
import {createTopicSummarizer} from '../../../domain/cluster/health';
import {SECONDS_PER_HOUR} from '../../../domain/cluster/units';
import {createBroker, createCluster, createPlacement} from '../../../domain/schemas';
import type {Placement, Topic} from '../../../domain/schemas';
import {getMeanByteRate, getPeakByteRate} from '../../../domain/traffic/topicRates';
import type {CreationContext, WorkspaceData} from '../../../domain/workspace/workspaceData';

// Nine brokers in three racks. `audit.log` has unlimited retention and all of its partitions on
// broker 4, whose disk it fills.

const RACKS = ['zone-a', 'zone-b', 'zone-c'];
/** Consecutive entries are in different racks. */
const BROKER_ORDER = [1, 4, 7, 2, 5, 8, 3, 6, 9];

const MEAN_TO_PEAK_RATIO = 0.3;
const SMALL_TOPIC_BYTES = 90e9;
const GROWING_TOPIC = {name: 'audit.log', brokerId: 4, byteCount: 3.9e12, bytesPerDay: 140e9};

function estimateTopicBytes(topic: Topic): number {
  const meanRate = getMeanByteRate(topic) ?? (getPeakByteRate(topic) ?? 0) * MEAN_TO_PEAK_RATIO;
  return meanRate * (topic.retentionHours ?? 0) * SECONDS_PER_HOUR || SMALL_TOPIC_BYTES;
}

/** `firstIndex` is the position in `BROKER_ORDER` of the first leader. */
function createSamplePlacement(topic: Topic, firstIndex: number, measuredAt: string): Placement {
  const isGrowing = topic.name === GROWING_TOPIC.name;
  const topicBytes = isGrowing ? GROWING_TOPIC.byteCount : estimateTopicBytes(topic);
  const replicas = Array.from({length: topic.partitions}, (_, partition) => {
    const startIndex =
      (firstIndex + partition * (topic.replicationFactor ?? 1)) % BROKER_ORDER.length;
    const brokerIds = [...BROKER_ORDER, ...BROKER_ORDER].slice(
      startIndex,
      startIndex + (topic.replicationFactor ?? 1),
    );
    const leaderIndex = Math.floor(partition / RACKS.length + firstIndex) % brokerIds.length;
    return isGrowing
      ? [GROWING_TOPIC.brokerId]
      : [...brokerIds.slice(leaderIndex), ...brokerIds.slice(0, leaderIndex)];
  });
  return createPlacement(topic.id, {
    describedAt: measuredAt,
    replicas,
    leaders: replicas.map(brokerIds => brokerIds[0] ?? null),
    inSyncReplicas: replicas,
    sizes: {
      measuredAt,
      brokerIds: replicas,
      byteCounts: replicas.map(brokerIds =>
        brokerIds.map(() => Math.round(topicBytes / topic.partitions)),
      ),
      baseline: {
        measuredAt: subHours(measuredAt, 24).toISOString(),
        byteCount: isGrowing ? topicBytes - GROWING_TOPIC.bytesPerDay : topicBytes,
      },
    },
  });
}

export function addSampleCluster(data: WorkspaceData, {timestamp}: CreationContext): WorkspaceData {
  const brokers = RACKS.flatMap((rack, rackIndex) =>
    [1, 2, 3].map(offset => createBroker({id: rackIndex * 3 + offset, rack})),
  );
  const summarizeTopic = createTopicSummarizer(brokers);
  const measuredAt = subHours(timestamp, 1).toISOString();
  const placements: Placement[] = [];
  let replicaCount = 0;
  const topics = data.topics.map(topic => {
    const placement = createSamplePlacement(topic, replicaCount, measuredAt);
    placements.push(placement);
    replicaCount += topic.partitions * (topic.replicationFactor ?? 1);
    return summarizeTopic(
      {...topic, minInSyncReplicas: topic.replicationFactor === 3 ? 2 : 1},
      placement,
    );
  });
  return {
    ...data,
    topics,
    placements,
    clusters: [createCluster({brokers, diskBytes: 12e12, networkMBps: 400})],
  };
}
