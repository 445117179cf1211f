import {retentionHoursSchema, UNLIMITED_RETENTION} from '../../../domain/schemas';
import {describeTruncatedValue, MILLISECONDS_PER_HOUR, parseLimit} from '../../topics/topicConfig';
import type {ConfigValues} from '../../topics/topicConfig';
import type {BrokerDefaults} from '../../types';

/** In order of precedence, each with its number of units in an hour. */
const RETENTION_TIME_KEYS = [
  {key: 'log.retention.ms', unitsPerHour: MILLISECONDS_PER_HOUR},
  {key: 'log.retention.minutes', unitsPerHour: 60},
  {key: 'log.retention.hours', unitsPerHour: 1},
];

type WarningSink = (warning: string) => void;

function readLimit(
  values: ConfigValues,
  key: string,
  divisor: number,
  addWarning: WarningSink,
): number | null {
  const text = values.get(key);
  if (text === undefined || text === 'null') {
    return null;
  }
  if (text === null || !/^-?\d{1,19}$/.test(text)) {
    addWarning(describeTruncatedValue(key, 'the broker'));
    return null;
  }
  return parseLimit(text, divisor);
}

/** Kafka prints all three keys, also those that another one overrides. */
function readRetentionHours(values: ConfigValues, addWarning: WarningSink): number | null {
  const setting = RETENTION_TIME_KEYS.find(
    ({key}) => values.has(key) && values.get(key) !== 'null',
  );
  if (setting === undefined) {
    return null;
  }
  const missingSetting = RETENTION_TIME_KEYS.slice(0, RETENTION_TIME_KEYS.indexOf(setting)).find(
    ({key}) => !values.has(key),
  );
  if (missingSetting !== undefined) {
    addWarning(
      `The output lacks ${missingSetting.key}, which overrides ${setting.key}. Check that it is not set.`,
    );
  }
  const hours = readLimit(values, setting.key, setting.unitsPerHour, addWarning);
  return hours === null || retentionHoursSchema.validate(hours) ? hours : UNLIMITED_RETENTION;
}

/** Where brokers differ, data is lost first on the one with the lowest limit. */
function selectLowestLimit(
  limits: (number | null)[],
  label: string,
  addWarning: WarningSink,
): number | null {
  const knownLimits = Array.from(new Set(limits.filter(limit => limit !== null)));
  if (knownLimits.length <= 1) {
    return knownLimits[0] ?? null;
  }
  addWarning(`The brokers differ in their default ${label}. The lowest one is used.`);
  return Math.min(...knownLimits.filter(limit => limit !== UNLIMITED_RETENTION));
}

/** Takes the configs of each broker. Returns undefined when they have no retention setting. */
export function readBrokerDefaults(
  brokerValues: ConfigValues[],
  addWarning: WarningSink,
): BrokerDefaults | undefined {
  const retentionHours = selectLowestLimit(
    brokerValues.map(values => readRetentionHours(values, addWarning)),
    'retention',
    addWarning,
  );
  const retentionBytes = selectLowestLimit(
    brokerValues.map(values => readLimit(values, 'log.retention.bytes', 1, addWarning)),
    'size limit',
    addWarning,
  );
  if (retentionHours !== null || retentionBytes !== null) {
    return {retentionHours, retentionBytes};
  }
  if (brokerValues.length > 0) {
    addWarning(
      'The broker configs have no retention setting. Add --all to the command to see the defaults.',
    );
  }
  return undefined;
}
