import {UNLIMITED_RETENTION} from '../schemas';
import type {Cluster, Topic} from '../schemas';
import {getMeanByteRate, getMessageSizeBytes, getPeakByteRate} from '../traffic/topicRates';

/** The limits of each partition. Null means that there is none, or that it is unknown. */
export type RetentionLimits = {hours: number | null; bytes: number | null};

const NO_LIMITS: RetentionLimits = {hours: null, bytes: null};

function convertToLimit(setting: number | null | undefined): number | null {
  return setting === undefined || setting === UNLIMITED_RETENTION ? null : setting;
}

/** Returns the topic's settings, else the cluster's defaults. Compaction alone expires nothing. */
export function getRetentionLimits(
  topic: Topic | null,
  cluster: Cluster | undefined,
): RetentionLimits {
  if (topic === null || topic.cleanupPolicy === 'compact') {
    return NO_LIMITS;
  }
  return {
    hours: convertToLimit(topic.retentionHours ?? cluster?.defaultRetentionHours),
    bytes: convertToLimit(topic.retentionBytes ?? cluster?.defaultRetentionBytes),
  };
}

/** Returns null when the topic has no proposed retention. */
export function getProposedRetentionLimits(
  {proposedRetentionHours, proposedRetentionBytes, cleanupPolicy}: Topic,
  current: RetentionLimits,
): RetentionLimits | null {
  if ((proposedRetentionHours ?? proposedRetentionBytes) === null || cleanupPolicy === 'compact') {
    return null;
  }
  return {
    hours: convertToLimit(proposedRetentionHours ?? current.hours),
    bytes: convertToLimit(proposedRetentionBytes ?? current.bytes),
  };
}

/** Without a known size, the topic's byte rate ÷ `produceRate` gives one. */
export function estimateMessageSizeBytes(topic: Topic, produceRate: number | null): number | null {
  const byteRate = getMeanByteRate(topic) ?? getPeakByteRate(topic);
  return getMessageSizeBytes(topic) ?? (byteRate && produceRate ? byteRate / produceRate : null);
}
