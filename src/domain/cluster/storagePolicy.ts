import {INHERITED_RETENTION, UNLIMITED_RETENTION} from '../schemas';
import type {Cluster, Topic} from '../schemas';
import type {Scenario} from '../workspace/workspaceData';
import {SECONDS_PER_DAY, SECONDS_PER_HOUR} from './units';

/** The settings that bound a partition's size on a broker's disk. An absent limit is `Infinity`. */
export type StoragePolicy = {
  /** Null when neither the topic nor the cluster has a known retention. */
  retentionSeconds: number | null;
  retentionBytes: number;
  segmentBytes: number;
  segmentSeconds: number;
};

const KAFKA_SEGMENT_DEFAULTS = {byteCount: 2 ** 30, seconds: 7 * SECONDS_PER_DAY};
const REDPANDA_SEGMENT_DEFAULTS = {byteCount: 2 ** 27, seconds: 14 * SECONDS_PER_DAY};

/** Returns the smaller of a total limit and the local limit of a tiered topic. */
function resolveLocalLimit(totalLimit: number | null, localLimit: number | null): number | null {
  const limits = [totalLimit, localLimit]
    .filter(limit => limit !== null)
    .filter(limit => limit !== INHERITED_RETENTION)
    .map(limit => (limit === UNLIMITED_RETENTION ? Infinity : limit));
  return limits.length === 0 ? null : Math.min(...limits);
}

export function resolveStoragePolicy(
  topic: Topic,
  cluster: Cluster | undefined,
  scenario: Scenario,
): StoragePolicy {
  const proposal = scenario === 'proposed' ? topic : undefined;
  const isTiered = topic.remoteStorageEnabled === true;
  const retentionHours = resolveLocalLimit(
    proposal?.proposedRetentionHours ??
      topic.retentionHours ??
      cluster?.defaultRetentionHours ??
      null,
    isTiered ? topic.localRetentionHours : null,
  );
  const retentionBytes = resolveLocalLimit(
    proposal?.proposedRetentionBytes ??
      topic.retentionBytes ??
      cluster?.defaultRetentionBytes ??
      null,
    isTiered ? topic.localRetentionBytes : null,
  );
  const defaults =
    cluster?.platform === 'redpanda' ? REDPANDA_SEGMENT_DEFAULTS : KAFKA_SEGMENT_DEFAULTS;
  return {
    retentionSeconds: retentionHours === null ? null : retentionHours * SECONDS_PER_HOUR,
    retentionBytes: retentionBytes ?? Infinity,
    segmentBytes: topic.segmentBytes ?? defaults.byteCount,
    segmentSeconds:
      topic.segmentHours === null ? defaults.seconds : topic.segmentHours * SECONDS_PER_HOUR,
  };
}
