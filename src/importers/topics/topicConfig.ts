import {UNLIMITED_RETENTION} from '../../domain/schemas';
import type {TopicFields} from '../../domain/schemas';

const MILLISECONDS_PER_HOUR = 3_600_000;

/** `Long.MAX_VALUE` rounds to this double. Tools use it for "never delete". */
const MAX_RETENTION_MS = 2 ** 63;

/** The topic configs that the app stores. */
export type ConfigKey = 'retention.ms' | 'cleanup.policy' | 'min.insync.replicas';

type ConfigFields = Pick<TopicFields, 'retentionHours' | 'cleanupPolicy' | 'minInSyncReplicas'>;

/** Returns NaN, which validation reports, for text that is no number. Helm writes `6.048e+08`. */
export function parseToolNumber(text: string | null | undefined): number | null {
  if (text === null || text === undefined) {
    return null;
  }
  return /^-?\d{1,20}(?:\.\d{1,20})?(?:e[+-]?\d{1,3})?$/i.test(text) ? Number(text) : NaN;
}

function convertRetention(retentionMs: number | null): number | null {
  if (retentionMs === null) {
    return null;
  }
  return retentionMs === -1 || retentionMs === MAX_RETENTION_MS
    ? UNLIMITED_RETENTION
    : retentionMs / MILLISECONDS_PER_HOUR;
}

function parseCleanupPolicy(text: string | null): TopicFields['cleanupPolicy'] {
  const policies = text?.split(',').map(policy => policy.trim()) ?? [];
  // A truncated `compact,del` would otherwise read as compact-only, which has no retention deadline.
  if (policies.some(policy => policy !== 'compact' && policy !== 'delete')) {
    return null;
  }
  if (policies.includes('compact')) {
    return policies.includes('delete') ? 'compact,delete' : 'compact';
  }
  return policies.includes('delete') ? 'delete' : null;
}

/** `getConfigValue` returns null for a config that is absent or unreliable. */
export function readTopicConfig(getConfigValue: (key: ConfigKey) => string | null): ConfigFields {
  return {
    retentionHours: convertRetention(parseToolNumber(getConfigValue('retention.ms'))),
    cleanupPolicy: parseCleanupPolicy(getConfigValue('cleanup.policy')),
    minInSyncReplicas: parseToolNumber(getConfigValue('min.insync.replicas')),
  };
}

export function describeTruncatedValue(key: string, topicName: string): string {
  return `The text ends at ${key} of ${topicName}, so that value may be cut off and is left out. Include the next line, or a line break, to import it.`;
}
