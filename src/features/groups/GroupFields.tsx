import TrendingDown from 'lucide-react-native/icons/trending-down';
import {memo} from 'react';
import type {ReactNode} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {openTab, useAppNavigation} from '../../app/routes';
import {createGroupFinding} from '../../domain/findings/findings';
import {calculateGroupRisk} from '../../domain/findings/risk';
import {estimateWorkload, summarizeEstimate} from '../../domain/recovery/summarizeRecovery';
import {createWorkload} from '../../domain/recovery/workload';
import type {ConsumerGroup} from '../../domain/schemas';
import {
  findLatestGroupSnapshot,
  hasLinkedTopic,
  listTopicNames,
} from '../../domain/workspace/subscriptions';
import {formatAge} from '../../presentation/dateFormatting';
import {formatDrain, hasDistinctEstimates} from '../../presentation/recovery/drainText';
import {formatOptionalRate} from '../../presentation/recovery/planText';
import {formatVerdict} from '../../presentation/recovery/verdictText';
import {AlertBanners} from '../../records/AlertBanners';
import {NameField} from '../../records/NameField';
import {OwnerField} from '../../records/OwnerField';
import {RiskBreakdown} from '../../records/RiskBreakdown';
import {RiskSummary} from '../../records/RiskSummary';
import type {WorkspaceQueries} from '../../store/types';
import {DerivedValueRow} from '../../ui/forms/DerivedValueRow';
import {NumberFieldRow} from '../../ui/forms/NumberFieldRow';
import {ProposalSection} from '../../ui/forms/ProposalSection';
import {useCurrentTime} from '../../ui/hooks/useCurrentTime';
import {CardList} from '../../ui/layout/Card';
import {ListRow} from '../../ui/layout/ListRow';
import {AssignorFields} from './AssignorFields';
import {createDraftGroup} from './groupForm';
import type {GroupFormValues} from './groupForm';
import {SubscriptionFields} from './SubscriptionFields';

type GroupFieldsProps = {queries: WorkspaceQueries; storedGroup: ConsumerGroup | undefined};

function UnmemoizedGroupFields({queries, storedGroup}: GroupFieldsProps): ReactNode {
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const subscriptionArray = useFieldArray<GroupFormValues, 'subscriptions'>({
    name: 'subscriptions',
  });
  // Notes and evidence do not affect the estimate, so editing them does not render this component.
  const values = useWatch({
    compute: (formValues: GroupFormValues) => ({
      ...formValues,
      subscriptions: formValues.subscriptions.map(subscription => ({...subscription})),
      notes: undefined,
      evidenceEdits: undefined,
    }),
  });

  const group = createDraftGroup(values, storedGroup, queries);
  const workload = createWorkload(group, queries, queries.getAssumptions());
  const current = summarizeEstimate(estimateWorkload(workload, 'current'));
  const proposed = summarizeEstimate(estimateWorkload(workload, 'proposed'));
  const snapshot = findLatestGroupSnapshot(group);
  const hasOneTopic = subscriptionArray.fields.length === 1;
  const storedAlerts = storedGroup ? queries.getFinding(storedGroup.id)?.alerts : undefined;
  const finding = createGroupFinding(
    group,
    current,
    storedAlerts?.includes('changedSinceApproval') ?? false,
  );

  const risks = {
    currentRisk: finding.risk,
    proposedRisk: calculateGroupRisk(proposed, group.owner),
  };

  const groupIdField = (
    <NameField name="groupId" label="Group id" placeholder="e.g. billing-sync" />
  );
  const topicFields = (
    <SubscriptionFields
      queries={queries}
      storedGroup={storedGroup}
      subscriptionArray={subscriptionArray}
    />
  );
  const riskSummary = (
    <RiskSummary alerts={finding.alerts} {...risks}>
      {storedGroup && hasLinkedTopic(storedGroup) && (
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
  const hasTopicName = !listTopicNames(group).includes('');

  return (
    <>
      {isNew ? groupIdField : riskSummary}
      {isNew && topicFields}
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
            hint={snapshot ? 'Plans use it. Measured consumers keep their own rate.' : undefined}
            kind="decimal"
            unit="msgs/s"
            placeholder="–"
          />
          {hasOneTopic ? (
            <NumberFieldRow
              key={subscriptionArray.fields[0]?.id}
              name="subscriptions.0.produceRate"
              proposedName="proposedProduceRate"
              label="Produce rate"
              kind="decimal"
              unit="msgs/s"
              placeholder="–"
            />
          ) : (
            <NumberFieldRow
              name="proposedProduceRate"
              label="Proposed produce rate"
              kind="decimal"
              unit="msgs/s"
              placeholder="Same"
              hint={`For all topics together, now ${formatOptionalRate(workload.currentPlan.produceRate)}.`}
            />
          )}
          {hasOneTopic && (
            <NumberFieldRow
              name="subscriptions.0.lag"
              label="Lag"
              kind="integer"
              unit="msgs"
              placeholder="Unknown"
              hint={snapshot ? `Last snapshot: ${formatAge(snapshot.capturedAt, now)}` : undefined}
            />
          )}
        </CardList>
      </ProposalSection>
      {!isNew && topicFields}
      {[current, proposed].some(({verdict}) => verdict.state.kind !== 'needsData') && (
        <ProposalSection title="Recovery">
          <CardList>
            <DerivedValueRow
              label="Time to drain"
              currentText={formatVerdict(current.verdict).figure}
              proposedText={formatVerdict(proposed.verdict).figure}
            />
            {[current, proposed].some(hasDistinctEstimates) && (
              <DerivedValueRow
                label="At even load"
                currentText={formatDrain(current.aggregate)}
                proposedText={formatDrain(proposed.aggregate)}
              />
            )}
          </CardList>
        </ProposalSection>
      )}
      <AssignorFields />
      {hasTopicName && <AlertBanners finding={finding} />}
      <OwnerField />
      {isNew && hasTopicName && riskSummary}
      {hasTopicName && <RiskBreakdown {...risks} />}
      {!isNew && groupIdField}
    </>
  );
}

export const GroupFields = memo(UnmemoizedGroupFields);
