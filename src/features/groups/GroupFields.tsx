import TrendingDown from 'lucide-react-native/icons/trending-down';
import type {ReactNode} from 'react';
import {useController, useFormContext, useWatch} from 'react-hook-form';
import {openTab, useAppNavigation} from '../../app/routes';
import {createGroupFinding} from '../../domain/findings/findings';
import {calculateGroupRisk} from '../../domain/findings/risk';
import {summarizeRecovery} from '../../domain/recovery/summarizeRecovery';
import type {ConsumerGroup} from '../../domain/schemas';
import {formatAge} from '../../presentation/dateFormatting';
import {
  AGGREGATE_LABEL,
  ASSIGNMENT_LABEL,
  formatDrain,
} from '../../presentation/recovery/drainText';
import {AlertBanners} from '../../records/AlertBanners';
import {NameField} from '../../records/NameField';
import {OwnerField} from '../../records/OwnerField';
import {RiskBreakdown} from '../../records/RiskBreakdown';
import {RiskSummary} from '../../records/RiskSummary';
import type {WorkspaceQueries} from '../../store/types';
import {SegmentedControl} from '../../ui/controls/SegmentedControl';
import {DerivedValueRow} from '../../ui/forms/DerivedValueRow';
import {Field} from '../../ui/forms/fields';
import {NumberFieldRow} from '../../ui/forms/NumberFieldRow';
import {ProposalSection} from '../../ui/forms/ProposalSection';
import {useCurrentTime} from '../../ui/hooks/useCurrentTime';
import {CardList} from '../../ui/layout/Card';
import {ListRow} from '../../ui/layout/ListRow';
import {createDraftGroup} from './groupForm';
import type {GroupFormValues} from './groupForm';
import {TopicField} from './TopicField';

const ASSIGNOR_OPTIONS = [
  {value: 'range', label: 'Range'},
  {value: 'roundrobin', label: 'Round robin'},
] as const;

type GroupFieldsProps = {queries: WorkspaceQueries; storedGroup: ConsumerGroup | undefined};

export function GroupFields({queries, storedGroup}: GroupFieldsProps): ReactNode {
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const {control} = useFormContext<GroupFormValues>();
  const {field: assignorField} = useController({control, name: 'assignor'});
  const draft = useWatch({
    control,
    compute: (values: GroupFormValues) => createDraftGroup(values, storedGroup),
  });

  const topic = queries.findTopicByName(draft.topicName) ?? null;
  const group = {...draft, topicId: topic?.id ?? null};
  const assumptions = queries.getAssumptions();
  const current = summarizeRecovery(group, topic, 'current');
  const proposed = summarizeRecovery(group, topic, 'proposed');
  const storedAlerts = storedGroup ? queries.getFinding(storedGroup.id)?.alerts : undefined;
  const finding = createGroupFinding(
    group,
    current,
    assumptions,
    storedAlerts?.includes('changedSinceApproval') ?? false,
  );

  const risks = {
    currentRisk: finding.risk,
    proposedRisk: calculateGroupRisk(proposed, group.owner, assumptions),
  };

  const groupIdField = <NameField name="groupId" label="Group id" placeholder="billing-sync" />;
  const topicField = (
    <TopicField topicFindings={queries.listTopicFindings()} selectedTopicId={group.topicId} />
  );
  const riskSummary = (
    <RiskSummary alerts={finding.alerts} {...risks}>
      {storedGroup && storedGroup.topicId !== null && (
        <ListRow
          icon={TrendingDown}
          color="accent"
          title="Plan recovery"
          onPress={() =>
            openTab(navigation, {screen: 'Recovery', params: {recordId: storedGroup.id}})
          }
        />
      )}
    </RiskSummary>
  );
  const isNew = storedGroup === undefined;
  const hasTopicName = group.topicName !== '';

  return (
    <>
      {isNew ? groupIdField : riskSummary}
      {isNew && topicField}
      <ProposalSection title="Load">
        <CardList>
          <NumberFieldRow
            name="consumers"
            proposedName="proposedConsumers"
            label="Consumers"
            kind="integer"
            placeholder="–"
          />
          <NumberFieldRow
            name="perConsumerRate"
            proposedName="proposedPerConsumerRate"
            label="Rate per consumer"
            kind="decimal"
            unit="msgs/s"
            placeholder="–"
          />
          <NumberFieldRow
            name="produceRate"
            proposedName="proposedProduceRate"
            label="Produce rate"
            kind="decimal"
            unit="msgs/s"
            placeholder="–"
          />
          <NumberFieldRow
            name="lag"
            label="Lag"
            kind="integer"
            unit="msgs"
            placeholder="Unknown"
            hint={
              group.snapshot
                ? `Last snapshot: ${formatAge(group.snapshot.capturedAt, now)}`
                : undefined
            }
          />
        </CardList>
      </ProposalSection>
      {(current.aggregate ?? proposed.aggregate) !== null && (
        <CardList>
          <DerivedValueRow
            label={AGGREGATE_LABEL}
            currentText={formatDrain(current.aggregate, current.isLowerBound)}
            proposedText={formatDrain(proposed.aggregate, proposed.isLowerBound)}
          />
          <DerivedValueRow
            label={ASSIGNMENT_LABEL}
            currentText={formatDrain(current.assignment, current.isLowerBound)}
            proposedText={formatDrain(proposed.assignment, proposed.isLowerBound)}
          />
        </CardList>
      )}
      {!isNew && topicField}
      <Field
        label="Assignor"
        hint="Decides which partitions each consumer gets. Range is Kafka's default."
      >
        <SegmentedControl
          label="Assignor"
          options={ASSIGNOR_OPTIONS}
          value={assignorField.value}
          onChange={assignorField.onChange}
        />
      </Field>
      {hasTopicName && <AlertBanners finding={finding} />}
      <OwnerField />
      {isNew && hasTopicName && riskSummary}
      {hasTopicName && <RiskBreakdown {...risks} />}
      {!isNew && groupIdField}
    </>
  );
}
