import {z} from 'zod';
import {INHERITED_RETENTION, topicSchema, UNLIMITED_RETENTION} from '../../domain/schemas';
import type {TopicFields} from '../../domain/schemas';

export const MILLISECONDS_PER_HOUR = 3_600_000;

/** `Long.MAX_VALUE` rounds to this double. Tools use it for "no limit". */
const MAX_LONG = 2 ** 63;

const NUMBER_PATTERN = /^-?\d{1,20}(?:\.\d{1,20})?(?:e[+-]?\d{1,3})?$/i;
/** A value can contain commas, so it ends only before the next `key=`. A key can be wrapped. */
const CONFIG_SEPARATOR_PATTERN = /,\s*(?=[\w.\n-]{1,100}=)/;

/** Part of a config list: it has no spaces, and has a key or continues a value. */
export const CONFIG_FRAGMENT_PATTERN = /^(?:\d+(?:[,:]|$)|,|[\w.,:*-]*=)\S*$/;

export type ConfigFields = Pick<
  TopicFields,
  | 'retentionHours'
  | 'retentionBytes'
  | 'segmentBytes'
  | 'segmentHours'
  | 'cleanupPolicy'
  | 'minInSyncReplicas'
  | 'remoteStorageEnabled'
  | 'localRetentionHours'
  | 'localRetentionBytes'
>;

/** The printed value of each config key. Null stands for a value that may be truncated. */
export type ConfigValues = Map<string, string | null>;

/** Returns NaN, which validation reports, for text that is no number. Helm writes `6.048e+08`. */
export function parseToolNumber(text: string | null | undefined): number | null {
  return text === null || text === undefined ? null : parseNumberText(text);
}

function parseNumberText(text: string): number {
  const value = Number(text);
  const isPlainInteger = Number.isInteger(value) && String(value) === text;
  return isPlainInteger || NUMBER_PATTERN.test(text) ? value : NaN;
}

/** Reads a time or size limit, and divides it by `divisor`. Kafka ignores any negative limit. */
export function parseLimit(text: string, divisor = 1): number {
  const limit = parseNumberText(text);
  return limit < 0 || limit >= MAX_LONG ? UNLIMITED_RETENTION : limit / divisor;
}

function parseLocalLimit(text: string, divisor = 1): number {
  return Number(text) === INHERITED_RETENTION ? INHERITED_RETENTION : parseLimit(text, divisor);
}

function parseBoolean(text: string): boolean | undefined {
  return /^(?:true|false)$/i.test(text) ? text.toLowerCase() === 'true' : undefined;
}

function parseCleanupPolicy(text: string): TopicFields['cleanupPolicy'] | undefined {
  const policies = text.replace(/^\[|\]$/g, '').split(/ ?, ?/);
  // A truncated `compact,del` would otherwise read as compact-only, which has no retention deadline.
  if (policies.some(policy => policy !== 'compact' && policy !== 'delete')) {
    return undefined;
  }
  if (!policies.includes('compact')) {
    return 'delete';
  }
  return policies.includes('delete') ? 'compact,delete' : 'compact';
}

const compiledFieldSchemas: Partial<Record<keyof ConfigFields, z.ZodType>> = {};

/** Compiled schemas are faster on Hermes. Each is compiled at its first use, to keep startup short. */
function isValidTopicField(field: keyof ConfigFields, value: unknown): boolean {
  compiledFieldSchemas[field] ??= z.compile(topicSchema.shape[field]);
  return compiledFieldSchemas[field].validate(value);
}

export function describeTruncatedValue(key: string, entityName: string): string {
  return `${key} of ${entityName} may be cut off, so it is left out. Copy whole lines from a wide terminal, with a line break after the last.`;
}

/** Reads `key=value,key=value`. A line break in `text` marks where the terminal wrapped it. */
export function parseConfigList(text: string, isComplete: boolean): ConfigValues {
  const values: ConfigValues = new Map();
  const entries = text.includes(',') ? text.split(CONFIG_SEPARATOR_PATTERN) : [text];
  entries.forEach((entry, index) => {
    const separatorIndex = entry.indexOf('=');
    if (separatorIndex !== -1) {
      const key = entry.slice(0, separatorIndex).replaceAll('\n', '').trim();
      const value = entry.slice(separatorIndex + 1).trim();
      const mayBeTruncated = value.includes('\n') || (!isComplete && index === entries.length - 1);
      values.set(key, mayBeTruncated ? null : value);
    }
  });
  return values;
}

/**
 * Converts the configs of a topic, from any format, to its fields. A truncated or invalid value
 * leaves its field unknown, and is passed to `addWarning`.
 */
export function readTopicConfig(
  values: ConfigValues,
  topicName: string,
  addWarning: (warning: string) => void,
): ConfigFields {
  function readField<Field extends keyof ConfigFields>(
    field: Field,
    key: string,
    parseValue: (text: string) => ConfigFields[Field] | undefined,
  ): ConfigFields[Field] | null {
    const text = values.get(key);
    if (text === null) {
      addWarning(describeTruncatedValue(key, topicName));
    }
    if (text === null || text === undefined || text === 'null') {
      return null;
    }
    const value = parseValue(text);
    if (value === undefined || !isValidTopicField(field, value)) {
      addWarning(`${key} of ${topicName} is cut off or not valid, so it is left out.`);
      return null;
    }
    return value;
  }

  // Redpanda has its own keys for tiered storage, and prints local targets even while it is off.
  const remoteKey = values.has('redpanda.remote.write')
    ? 'redpanda.remote.write'
    : 'remote.storage.enable';
  const localPrefix =
    values.get('redpanda.remote.write') === 'true' ? 'retention.local.target' : 'local.retention';
  return {
    retentionHours: readField('retentionHours', 'retention.ms', text =>
      parseLimit(text, MILLISECONDS_PER_HOUR),
    ),
    retentionBytes: readField('retentionBytes', 'retention.bytes', parseLimit),
    segmentBytes: readField('segmentBytes', 'segment.bytes', parseNumberText),
    segmentHours: readField(
      'segmentHours',
      'segment.ms',
      text => parseNumberText(text) / MILLISECONDS_PER_HOUR,
    ),
    cleanupPolicy: readField('cleanupPolicy', 'cleanup.policy', parseCleanupPolicy),
    minInSyncReplicas: readField('minInSyncReplicas', 'min.insync.replicas', parseNumberText),
    remoteStorageEnabled: readField('remoteStorageEnabled', remoteKey, parseBoolean),
    localRetentionHours: readField('localRetentionHours', `${localPrefix}.ms`, text =>
      parseLocalLimit(text, MILLISECONDS_PER_HOUR),
    ),
    localRetentionBytes: readField('localRetentionBytes', `${localPrefix}.bytes`, parseLocalLimit),
  };
}
