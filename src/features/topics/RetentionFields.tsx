import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {UNLIMITED_RETENTION} from '../../domain/schemas';
import type {Cluster, Topic} from '../../domain/schemas';
import {getMeanByteRate, getPeakByteRate} from '../../domain/traffic/topicRates';
import {formatDuration, formatRetention} from '../../presentation/formatting';
import {SelectRow} from '../../ui/forms/SelectRow';
import {LimitFieldRow} from './LimitFieldRow';
import {RETENTION_UNITS, SIZE_LIMIT_UNITS} from './scaledField';
import type {TopicFormValues} from './topicForm';

const CLEANUP_POLICIES: {label: string; description: string; value: Topic['cleanupPolicy']}[] = [
  {value: null, label: 'Not set', description: 'Planned as delete, which is Kafka’s default'},
  {value: 'delete', label: 'delete', description: 'Removes data past the limits'},
  {value: 'compact', label: 'compact', description: 'Keeps the latest value of each key for good'},
  {
    value: 'compact,delete',
    label: 'compact,delete',
    description: 'Compacts, and removes data past the limits',
  },
];

function describeTimeLimit(
  {cleanupPolicy, retentionHours}: Topic,
  cluster: Cluster | undefined,
): string | undefined {
  if (cleanupPolicy === 'compact') {
    return 'A topic that only compacts ignores its retention and size limit.';
  }
  const defaultHours = cluster?.defaultRetentionHours ?? null;
  return retentionHours === null && defaultHours !== null
    ? `The cluster’s default applies: ${formatRetention(defaultHours)}.`
    : undefined;
}

function describeSizeLimit(topic: Topic): string {
  const {retentionBytes, partitions, cleanupPolicy} = topic;
  const meanRate = getMeanByteRate(topic);
  const byteRate = meanRate ?? getPeakByteRate(topic);
  const settingText = 'retention.bytes limits each partition.';
  if (
    !retentionBytes ||
    retentionBytes === UNLIMITED_RETENTION ||
    !byteRate ||
    !partitions ||
    cleanupPolicy === 'compact'
  ) {
    return settingText;
  }
  const durationText = formatDuration((retentionBytes * partitions) / byteRate);
  return `${settingText} It holds ${durationText} at the ${meanRate === null ? 'peak' : 'mean'} rate.`;
}

type LimitRowProps = {topic: Topic; storedTopic: Topic | undefined};

export function TimeLimitRow({
  topic,
  storedTopic,
  cluster,
}: LimitRowProps & {cluster: Cluster | undefined}): ReactNode {
  return (
    <LimitFieldRow
      label="Retention"
      name="timeLimit"
      proposedName="proposedTimeLimit"
      unitName="timeUnitSize"
      units={RETENTION_UNITS}
      storedValue={storedTopic?.retentionHours}
      storedProposedValue={storedTopic?.proposedRetentionHours}
      hint={describeTimeLimit(topic, cluster)}
    />
  );
}

export function SizeLimitRow({topic, storedTopic}: LimitRowProps): ReactNode {
  return (
    <LimitFieldRow
      label="Size limit"
      name="sizeLimit"
      proposedName="proposedSizeLimit"
      unitName="sizeUnitSize"
      units={SIZE_LIMIT_UNITS}
      storedValue={storedTopic?.retentionBytes}
      storedProposedValue={storedTopic?.proposedRetentionBytes}
      hint={describeSizeLimit(topic)}
    />
  );
}

export function CleanupPolicyRow(): ReactNode {
  const {field} = useController<TopicFormValues, 'cleanupPolicy'>({name: 'cleanupPolicy'});
  return (
    <SelectRow
      label="Cleanup policy"
      options={CLEANUP_POLICIES}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
