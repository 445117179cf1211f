import Funnel from 'lucide-react-native/icons/funnel';
import Gauge from 'lucide-react-native/icons/gauge';
import {memo, useMemo} from 'react';
import type {ReactNode} from 'react';
import {isOverTarget} from '../../domain/findings/risk';
import type {RecoveryEstimate} from '../../domain/recovery/estimateRecovery';
import type {PlanField} from '../../domain/recovery/planValues';
import type {RecoveryPlan} from '../../domain/recovery/recoveryTypes';
import {isScalingSuggestion, suggestRecoveryPlans} from '../../domain/recovery/suggestions';
import type {AssumptionValues} from '../../domain/schemas';
import {attachUnits} from '../../domain/text';
import {formatCount, formatDuration, formatNumber} from '../../presentation/formatting';
import {describeDrain} from '../../presentation/recovery/drainText';
import {ENTITY_ICONS} from '../../records/entityIcons';
import type {IconComponent} from '../../ui/controls/Icon';
import {Text} from '../../ui/controls/Text';
import {CardList} from '../../ui/layout/Card';
import {ListRow, RowContent} from '../../ui/layout/ListRow';
import {Section} from '../../ui/layout/Section';
import {describeSuggestion} from './planText';

const FIELD_ICONS: Record<PlanField, IconComponent> = {
  consumerCount: ENTITY_ICONS.group,
  perConsumerRate: Gauge,
  produceRate: Funnel,
  partitionCount: ENTITY_ICONS.topic,
};

type SuggestionListProps = {
  estimate: RecoveryEstimate;
  assumptions: AssumptionValues;
  onApply: (plan: RecoveryPlan) => void;
  onShowControls: () => void;
};

function UnmemoizedSuggestionList({
  estimate,
  assumptions,
  onApply,
  onShowControls,
}: SuggestionListProps): ReactNode {
  const suggestions = useMemo(
    () => suggestRecoveryPlans(estimate, assumptions),
    [estimate, assumptions],
  );
  const {plan, assignment, isLowerBound} = estimate;
  if (!isOverTarget(assignment, assumptions.recoveryTargetMinutes)) {
    return null;
  }
  const targetText = formatDuration(assumptions.recoveryTargetMinutes * 60);
  const maxPartitionCount = Math.max(assumptions.maxPartitionsPerTopic, plan.partitionCount);

  return (
    <Section
      title={`${isLowerBound ? 'Minimum' : 'Ways'} to drain within ${targetText}`}
      action={{label: 'Adjust', accessibilityLabel: 'Adjust the plan', onPress: onShowControls}}
    >
      <CardList>
        {suggestions.map(suggestion => (
          <ListRow
            key={suggestion.field}
            icon={FIELD_ICONS[suggestion.field]}
            title={describeSuggestion(suggestion)}
            description={attachUnits(
              `From ${formatNumber(plan[suggestion.field])} · ${describeDrain(suggestion.drain, isLowerBound)}`,
            )}
            trailing={
              <Text variant="secondaryStrong" color="accent" isCompact>
                Apply
              </Text>
            }
            onPress={() => onApply(suggestion.plan)}
          />
        ))}
        {!suggestions.some(isScalingSuggestion) && (
          <RowContent
            icon={ENTITY_ICONS.group}
            color="muted"
            title="No consumer count is enough"
            description={`Not even with ${formatCount(maxPartitionCount, 'partition')}`}
          />
        )}
      </CardList>
    </Section>
  );
}

export const SuggestionList = memo(UnmemoizedSuggestionList);
