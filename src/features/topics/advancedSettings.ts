import {UNLIMITED_RETENTION} from '../../domain/schemas';
import type {Topic} from '../../domain/schemas';
import {formatCount, formatNumber} from '../../presentation/formatting';

/** True when an advanced setting changes what is kept or what the runbook does, so all are shown. */
export function requiresAdvancedSettings(topic: Topic): boolean {
  const hasSizeLimit = (topic.retentionBytes ?? UNLIMITED_RETENTION) !== UNLIMITED_RETENTION;
  return hasSizeLimit || topic.proposedRetentionBytes !== null || topic.isPendingCreation;
}

/** Lists the values of the hidden fields, or their names when none has a value. */
export function summarizeAdvancedSettings(topic: Topic): string {
  const {cleanupPolicy, minInSyncReplicas, messageSizeBytes} = topic;
  const valueTexts = [
    cleanupPolicy !== null && `Cleanup policy ${cleanupPolicy}`,
    minInSyncReplicas !== null && `Min in-sync replicas ${formatNumber(minInSyncReplicas)}`,
    messageSizeBytes !== null && `Message size ${formatCount(messageSizeBytes, 'byte')}`,
  ].filter(text => text !== false);
  return valueTexts.join(' · ') || 'Size limit, cleanup policy, min in-sync replicas, message size';
}
