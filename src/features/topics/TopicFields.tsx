import type {ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {hasPartitionDecrease} from '../../domain/capacity/capacity';
import {createTopicFinding} from '../../domain/findings/findings';
import {calculateTopicRisk} from '../../domain/findings/risk';
import {formatNumber} from '../../presentation/formatting';
import {AlertBanners} from '../../records/AlertBanners';
import {NameField} from '../../records/NameField';
import {OwnerField} from '../../records/OwnerField';
import {RiskBreakdown} from '../../records/RiskBreakdown';
import {RiskSummary} from '../../records/RiskSummary';
import type {WorkspaceQueries} from '../../store/types';
import {NumberFieldRow} from '../../ui/forms/NumberFieldRow';
import {ProposalSection} from '../../ui/forms/ProposalSection';
import {CardList} from '../../ui/layout/Card';
import {CapacityFigures} from './CapacityFigures';
import {PartitionChangeBanner} from './PartitionChangeBanner';
import {PartitionMeter} from './PartitionMeter';
import {RetentionFields} from './RetentionFields';
import {createDraftTopic} from './topicForm';
import type {TopicFormValues} from './topicForm';

type TopicFieldsProps = {queries: WorkspaceQueries; recordId: string | undefined};

export function TopicFields({queries, recordId}: TopicFieldsProps): ReactNode {
  const {control, setValue} = useFormContext<TopicFormValues>();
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
  const risks = draft && {
    currentRisk: calculateTopicRisk(draft, assumptions, 'current'),
    proposedRisk: calculateTopicRisk(draft, assumptions, 'proposed'),
  };
  const riskSummary = finding && risks && (
    <RiskSummary alerts={finding.alerts} {...risks}>
      <PartitionMeter
        topic={finding.topic}
        assumptions={assumptions}
        onPropose={proposePartitions}
      />
    </RiskSummary>
  );

  function proposePartitions(partitionCount: number): void {
    setValue('proposedPartitions', formatNumber(partitionCount), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      {isNew ? nameField : riskSummary}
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
      <OwnerField />
      {isNew && riskSummary}
      {risks && <RiskBreakdown {...risks} />}
      {!isNew && nameField}
    </>
  );
}
