import {memo, useMemo} from 'react';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import type {UseFormReturn} from 'react-hook-form';
import {createSlowestGroupFinder, sizePartitions} from '../../domain/capacity/partitionSizing';
import {createTopicFinding} from '../../domain/findings/findings';
import {calculateTopicRisk} from '../../domain/findings/risk';
import {AlertBanners} from '../../records/AlertBanners';
import {NameField} from '../../records/NameField';
import {OwnerField} from '../../records/OwnerField';
import {RiskBreakdown} from '../../records/RiskBreakdown';
import {RiskSummary} from '../../records/RiskSummary';
import type {WorkspaceQueries} from '../../store/types';
import {formatFieldNumber} from '../../ui/forms/numberField';
import {CardList} from '../../ui/layout/Card';
import {CapacityFields} from './CapacityFields';
import {DailyTrafficSection} from './DailyTrafficSection';
import {PartitionChangeBanner} from './PartitionChangeBanner';
import {PartitionMeter} from './PartitionMeter';
import {PendingCreationRow} from './PendingCreationRow';
import {RetentionChangeBanner} from './RetentionChangeBanner';
import {PartitionLimitBanner, SizingFigures} from './SizingFigures';
import {createDraftTopic} from './topicForm';
import type {TopicFormValues} from './topicForm';

/** The form's methods are props, because the value of `useFormContext` changes with the form state. */
type TopicFieldsProps = Pick<UseFormReturn<TopicFormValues>, 'setValue' | 'trigger'> & {
  queries: WorkspaceQueries;
  recordId: string | undefined;
};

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

  const nameField = <NameField name="name" label="Name" placeholder="e.g. orders.v1" />;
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
    <CardList>{meter}</CardList>
  );

  return (
    <>
      {isNew ? nameField : summary}
      {isNew && (
        <CardList>
          <PendingCreationRow />
        </CardList>
      )}
      <CapacityFields
        topic={topic}
        storedTopic={storedTopic}
        assumptions={assumptions}
        cluster={queries.getCluster()}
        setValue={setValue}
        trigger={trigger}
      />
      {isNew && summary}
      <PartitionLimitBanner sizing={sizing} assumptions={assumptions} />
      {hasPartitions && <PartitionChangeBanner topic={topic} groups={groups} />}
      {!isNew && <RetentionChangeBanner topic={topic} lookup={queries} />}
      {hasPartitions && <AlertBanners finding={finding} />}
      {!isNew && !topic.isPendingCreation && (
        <DailyTrafficSection topic={topic} slowestGroup={slowestGroup} assumptions={assumptions} />
      )}
      {groups.length > 0 && sizing.requiredCount !== null && (
        <SizingFigures topic={topic} sizing={sizing} assumptions={assumptions} />
      )}
      <OwnerField />
      {hasPartitions && <RiskBreakdown {...risks} />}
      {!isNew && nameField}
    </>
  );
}

export const TopicFields = memo(UnmemoizedTopicFields);
