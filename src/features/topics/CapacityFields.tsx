import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import type {UseFormReturn} from 'react-hook-form';
import {hasPartitionDecrease} from '../../domain/capacity/capacity';
import {getLowestFactor} from '../../domain/cluster/health';
import type {Assumptions, Cluster, Topic} from '../../domain/schemas';
import {formatReplicaRange} from '../../presentation/cluster/replicaRange';
import {formatCount, formatNumber} from '../../presentation/formatting';
import {Icon} from '../../ui/controls/Icon';
import {formatFieldNumber} from '../../ui/forms/numberField';
import {NumberFieldRow} from '../../ui/forms/NumberFieldRow';
import {ProposalSection} from '../../ui/forms/ProposalSection';
import {CardList} from '../../ui/layout/Card';
import {ListRow} from '../../ui/layout/ListRow';
import {requiresAdvancedSettings, summarizeAdvancedSettings} from './advancedSettings';
import {DiskRow, HeadroomRow} from './CapacityFigures';
import {MessageSizeRow, PeakRow} from './PeakFields';
import type {PeakUnit} from './PeakFields';
import {PendingCreationRow} from './PendingCreationRow';
import {CleanupPolicyRow, SizeLimitRow, TimeLimitRow} from './RetentionFields';
import {convertToField} from './scaledField';
import type {TopicFormValues} from './topicForm';

function describeUnreachableMinimum(topic: Topic): string | undefined {
  const replicaCount = topic.proposedReplicationFactor ?? getLowestFactor(topic);
  const minimum = topic.minInSyncReplicas ?? 1;
  return replicaCount !== null && replicaCount < minimum
    ? `With ${formatCount(replicaCount, 'replica')}, the minimum of ${formatNumber(minimum)} in sync can never be met.`
    : undefined;
}

/** Returns the replica range of partitions that differ, followed by `minimumHint`. */
function describeReplication(topic: Topic, minimumHint: string | undefined): string | undefined {
  const rangeText = formatReplicaRange(topic);
  return rangeText === null
    ? minimumHint
    : `The partitions have ${rangeText}. ${minimumHint ?? ''}`.trim();
}

type CapacityFieldsProps = Pick<UseFormReturn<TopicFormValues>, 'setValue' | 'trigger'> & {
  topic: Topic;
  storedTopic: Topic | undefined;
  assumptions: Assumptions;
  cluster: Cluster | undefined;
};

/** A field that has been shown stays visible, so that no input or error is ever hidden. */
export function CapacityFields({
  topic,
  storedTopic,
  assumptions,
  cluster,
  setValue,
  trigger,
}: CapacityFieldsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && storedTopic && requiresAdvancedSettings(storedTopic)) {
    setIsExpanded(true);
  }
  const [selectedPeakUnit, setSelectedPeakUnit] = useState<PeakUnit | null>(null);
  const peakUnit = selectedPeakUnit ?? 'megabytes';
  const peakText = useWatch<TopicFormValues, 'peakMBps'>({name: 'peakMBps'});
  const hasFigures = topic.partitions > 0 && topic.peakMBps !== null;
  const minimumHint = describeUnreachableMinimum(topic);

  /**
   * Leaves the peak in the throughput field, so that the hidden field holds no input or error.
   * Invalid text reverts to the stored peak; only an empty field clears it.
   */
  function selectPeakUnit(unit: PeakUnit): void {
    if (unit === peakUnit) {
      return;
    }
    const peakMBps = topic.peakMBps ?? (peakText.trim() === '' ? null : storedTopic?.peakMBps);
    setValue('peakMBps', formatFieldNumber(convertToField(peakMBps, 1)), {shouldDirty: true});
    setValue('peakMessageRate', '', {shouldDirty: true});
    trigger(['peakMBps', 'peakMessageRate', 'messageSizeBytes']);
    setSelectedPeakUnit(unit);
  }

  return (
    <ProposalSection title="Capacity">
      <CardList>
        <NumberFieldRow
          name="partitions"
          proposedName="proposedPartitions"
          label="Partitions"
          kind="integer"
          proposalError={
            hasPartitionDecrease(topic)
              ? `Kafka cannot reduce partitions. Propose ${formatNumber(topic.partitions)} or more.`
              : undefined
          }
        />
        <NumberFieldRow
          name="replicationFactor"
          proposedName="proposedReplicationFactor"
          label="Replication factor"
          kind="integer"
          placeholder="–"
          hint={describeReplication(topic, isExpanded ? undefined : minimumHint)}
        />
        {isExpanded && (
          <NumberFieldRow
            name="minInSyncReplicas"
            label="Min in-sync replicas"
            kind="integer"
            placeholder="Not set"
            hint={minimumHint}
          />
        )}
        <PeakRow topic={topic} unit={peakUnit} onUnitChange={selectPeakUnit} />
        {(isExpanded || selectedPeakUnit !== null) && <MessageSizeRow topic={topic} />}
        <TimeLimitRow topic={topic} storedTopic={storedTopic} cluster={cluster} />
        {isExpanded && <SizeLimitRow topic={topic} storedTopic={storedTopic} />}
        {isExpanded && <CleanupPolicyRow />}
        {isExpanded && storedTopic && <PendingCreationRow />}
        {!isExpanded && (
          <ListRow
            title="Show all settings"
            description={summarizeAdvancedSettings(topic)}
            color="accent"
            trailing={<Icon icon={ChevronDown} size={18} color="accent" />}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {hasFigures && <HeadroomRow topic={topic} assumptions={assumptions} />}
        {hasFigures && <DiskRow topic={topic} assumptions={assumptions} cluster={cluster} />}
      </CardList>
    </ProposalSection>
  );
}
