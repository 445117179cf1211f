import KeyRound from 'lucide-react-native/icons/key-round';
import type {ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {
  calculateMovedKeyFraction,
  hasPartitionDecrease,
  isInternalTopic,
} from '../../domain/capacity';
import {createTopicFinding} from '../../domain/findings';
import {formatNumber, formatPercent} from '../../domain/formatting';
import {PLATE_IDS} from '../../domain/plateIds';
import {calculateTopicRisk} from '../../domain/risk';
import type {Topic} from '../../domain/schemas';
import type {WorkspaceQueries} from '../../store/types';
import {PlateBanner} from '../../ui/Banner';
import {CardList} from '../../ui/Card';
import {NumberFieldRow, ProposalSection} from '../../ui/forms/NumberFieldRow';
import {AlertBanners} from '../../ui/records/AlertBanners';
import {NameField} from '../../ui/records/NameField';
import {RiskBreakdown} from '../../ui/records/RiskBreakdown';
import {CapacityFigures} from './CapacityFigures';
import {PartitionMeter} from './PartitionMeter';
import {RetentionFields} from './RetentionFields';
import {createDraftTopic} from './topicForm';
import type {TopicFormValues} from './topicForm';

type TopicFieldsProps = {queries: WorkspaceQueries; recordId: string | undefined};

export function TopicFields({queries, recordId}: TopicFieldsProps): ReactNode {
  const {control} = useFormContext<TopicFormValues>();
  const isNew = recordId === undefined;
  const storedTopic = isNew ? undefined : queries.getTopic(recordId);
  const draft = useWatch({
    control,
    compute: (values: TopicFormValues) => createDraftTopic(values, storedTopic),
  });

  const assumptions = queries.getAssumptions();
  const storedAlerts = isNew ? undefined : queries.getFinding(recordId)?.alerts;
  const finding =
    draft &&
    createTopicFinding(draft, assumptions, storedAlerts?.includes('changedSinceApproval') ?? false);

  const nameField = <NameField name="name" label="Name" placeholder="orders.v1" />;
  const riskBreakdown = finding && (
    <RiskBreakdown
      finding={finding}
      currentRisk={calculateTopicRisk(finding.topic, assumptions, 'current')}
      proposedRisk={calculateTopicRisk(finding.topic, assumptions, 'proposed')}
    >
      <PartitionMeter topic={finding.topic} assumptions={assumptions} />
    </RiskBreakdown>
  );

  return (
    <>
      {isNew ? nameField : riskBreakdown}
      <ProposalSection title="Capacity">
        <CardList>
          <NumberFieldRow
            name="partitions"
            proposedName="proposedPartitions"
            label="Partitions"
            kind="integer"
            proposalError={
              draft && hasPartitionDecrease(draft)
                ? `Kafka cannot reduce partitions. Propose ${formatNumber(draft.partitions)} or more.`
                : undefined
            }
          />
          <NumberFieldRow
            name="replicationFactor"
            proposedName="proposedReplicationFactor"
            label="Replication factor"
            kind="integer"
            placeholder="–"
          />
          <NumberFieldRow
            name="peakMBps"
            label="Peak throughput"
            kind="decimal"
            unit="MB/s"
            placeholder="Unknown"
          />
          <RetentionFields />
        </CardList>
      </ProposalSection>
      {draft && <CapacityFigures topic={draft} assumptions={assumptions} />}
      {draft && <PartitionChangeBanner topic={draft} />}
      {finding && <AlertBanners finding={finding} />}
      {isNew ? riskBreakdown : nameField}
    </>
  );
}

function PartitionChangeBanner({topic}: {topic: Topic}): ReactNode {
  const {name, partitions, proposedPartitions} = topic;
  if (proposedPartitions === null || proposedPartitions === partitions) {
    return null;
  }
  if (hasPartitionDecrease(topic)) {
    return (
      <PlateBanner
        tone="critical"
        title="Left out of the change plan"
        message="Fewer partitions need a new topic."
        plateId={PLATE_IDS.partitionsCannotShrink}
      />
    );
  }
  if (isInternalTopic(name)) {
    return (
      <PlateBanner
        tone="critical"
        title="Left out of the change plan"
        message="Never add partitions to Kafka's internal topics."
        plateId={PLATE_IDS.addingPartitions}
      />
    );
  }
  return (
    <PlateBanner
      tone="accent"
      icon={KeyRound}
      title={`Adding partitions moves ${formatPercent(calculateMovedKeyFraction(partitions, proposedPartitions))} of keys`}
      message="Per-key order can break during the change."
      plateId={PLATE_IDS.addingPartitions}
    />
  );
}
