import {memo, useMemo} from 'react';
import type {ReactNode} from 'react';
import {useController, useWatch} from 'react-hook-form';
import type {UseFormReturn} from 'react-hook-form';
import {hasPartitionDecrease} from '../../domain/capacity/capacity';
import {createSlowestGroupFinder, sizePartitions} from '../../domain/capacity/partitionSizing';
import {createTopicFinding} from '../../domain/findings/findings';
import {calculateTopicRisk} from '../../domain/findings/risk';
import type {Topic} from '../../domain/schemas';
import {formatCount, formatNumber} from '../../presentation/formatting';
import {AlertBanners} from '../../records/AlertBanners';
import {NameField} from '../../records/NameField';
import {OwnerField} from '../../records/OwnerField';
import {RiskBreakdown} from '../../records/RiskBreakdown';
import {RiskSummary} from '../../records/RiskSummary';
import type {WorkspaceQueries} from '../../store/types';
import {formatFieldNumber} from '../../ui/forms/numberField';
import {NumberFieldRow} from '../../ui/forms/NumberFieldRow';
import {ProposalSection} from '../../ui/forms/ProposalSection';
import {Card, CardList} from '../../ui/layout/Card';
import {CheckboxRow} from '../../ui/layout/ListRow';
import {CapacityFigures} from './CapacityFigures';
import {DailyTrafficSection} from './DailyTrafficSection';
import {PartitionChangeBanner} from './PartitionChangeBanner';
import {PartitionMeter} from './PartitionMeter';
import {PeakFields} from './PeakFields';
import {RetentionChangeBanner} from './RetentionChangeBanner';
import {RetentionFields} from './RetentionFields';
import {PartitionLimitBanner, SizingFigures} from './SizingFigures';
import {createDraftTopic} from './topicForm';
import type {TopicFormValues} from './topicForm';

/** The form's methods are props, because the value of `useFormContext` changes with the form state. */
type TopicFieldsProps = Pick<UseFormReturn<TopicFormValues>, 'setValue' | 'trigger'> & {
  queries: WorkspaceQueries;
  recordId: string | undefined;
};

function UnmemoizedPendingCreationField(): ReactNode {
  const {field} = useController<TopicFormValues, 'isPendingCreation'>({name: 'isPendingCreation'});
  return (
    <Card>
      <CheckboxRow
        title="Not created yet"
        description="Once accepted, the runbook creates it."
        isChecked={field.value}
        onChange={field.onChange}
      />
    </Card>
  );
}

const PendingCreationField = memo(UnmemoizedPendingCreationField);

function describeMinInSyncReplicas(topic: Topic): string | undefined {
  const replicaCount = topic.proposedReplicationFactor ?? topic.replicationFactor;
  return replicaCount !== null && replicaCount < (topic.minInSyncReplicas ?? 1)
    ? `More than the ${formatCount(replicaCount, 'replica')}, so it can never be met.`
    : undefined;
}

function CapacityFields({topic}: {topic: Topic}): ReactNode {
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
        />
        <NumberFieldRow
          name="minInSyncReplicas"
          label="Min in-sync replicas"
          kind="integer"
          placeholder="Not set"
          hint={describeMinInSyncReplicas(topic)}
        />
      </CardList>
    </ProposalSection>
  );
}

function UnmemoizedTopicFields({
  queries,
  recordId,
  setValue,
  trigger,
}: TopicFieldsProps): ReactNode {
  const isNew = recordId === undefined;
  const storedTopic = isNew ? undefined : queries.getTopic(recordId);
  // Without the notes, typing them does not render the figures again.
  const values = useWatch({
    compute: (allValues: TopicFormValues) => ({...allValues, notes: ''}),
  });
  const topic = createDraftTopic(values, storedTopic);
  const slowestGroup = useMemo(
    () => (isNew ? null : createSlowestGroupFinder(queries)(recordId)),
    [queries, isNew, recordId],
  );
  const groups = isNew ? [] : queries.listTopicGroups(recordId);

  const assumptions = queries.getAssumptions();
  const sizing = sizePartitions(topic, slowestGroup, assumptions);
  const hasPartitions = topic.partitions > 0;
  const storedAlerts = isNew ? undefined : queries.getFinding(recordId)?.alerts;
  const finding = createTopicFinding(
    topic,
    assumptions,
    storedAlerts?.includes('changedSinceApproval') ?? false,
  );
  const risks = {
    currentRisk: calculateTopicRisk(topic, assumptions, 'current'),
    proposedRisk: calculateTopicRisk(topic, assumptions, 'proposed'),
  };

  const nameFields = (
    <>
      <NameField name="name" label="Name" placeholder="e.g. orders.v1" />
      <PendingCreationField />
    </>
  );
  const meter = (
    <PartitionMeter
      topic={topic}
      sizing={sizing}
      assumptions={assumptions}
      onFillCount={(name, count) =>
        setValue(name, formatFieldNumber(count), {shouldDirty: true, shouldValidate: true})
      }
    />
  );
  const summary = hasPartitions ? (
    <RiskSummary alerts={finding.alerts} {...risks}>
      {meter}
    </RiskSummary>
  ) : (
    <Card>{meter}</Card>
  );

  return (
    <>
      {isNew ? nameFields : summary}
      <CapacityFields topic={topic} />
      <PeakFields topic={topic} setValue={setValue} trigger={trigger} />
      {isNew && summary}
      <PartitionLimitBanner sizing={sizing} assumptions={assumptions} />
      {hasPartitions && <PartitionChangeBanner topic={topic} groups={groups} />}
      {hasPartitions && <AlertBanners finding={finding} />}
      {!isNew && !topic.isPendingCreation && (
        <DailyTrafficSection topic={topic} slowestGroup={slowestGroup} assumptions={assumptions} />
      )}
      {groups.length > 0 && sizing.requiredCount !== null && (
        <SizingFigures topic={topic} sizing={sizing} assumptions={assumptions} />
      )}
      <RetentionFields topic={topic} storedTopic={storedTopic} cluster={queries.getCluster()} />
      {!isNew && <RetentionChangeBanner topic={topic} lookup={queries} />}
      {hasPartitions && (
        <CapacityFigures topic={topic} assumptions={assumptions} cluster={queries.getCluster()} />
      )}
      <OwnerField />
      {hasPartitions && <RiskBreakdown {...risks} />}
      {!isNew && nameFields}
    </>
  );
}

export const TopicFields = memo(UnmemoizedTopicFields);
