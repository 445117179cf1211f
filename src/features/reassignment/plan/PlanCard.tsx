import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {memo, useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {DurationEstimate} from '../../../domain/reassignment/duration';
import type {PlanFigures} from '../../../domain/reassignment/planFigures';
import type {ReassignmentGoal, WorkspacePlan} from '../../../domain/schemas';
import {formatCount} from '../../../presentation/formatting';
import {
  createBrokerChangeChart,
  selectLargestChanges,
} from '../../../presentation/reassignment/brokerChangeBars';
import {
  describePlanCheck,
  listPlanHeadlines,
  listPlanWarnings,
} from '../../../presentation/reassignment/planSummary';
import {useWorkspaceQueries} from '../../../store/hooks';
import {BrokerBarRow} from '../../../ui/charts/BrokerBarRow';
import {HeadlineFigures} from '../../../ui/charts/HeadlineFigures';
import {LinkButton} from '../../../ui/controls/Button';
import {CaptionText} from '../../../ui/controls/Text';
import {Banner} from '../../../ui/layout/Banner';
import {Card, Divider} from '../../../ui/layout/Card';
import {Row} from '../../../ui/layout/flex';
import {MIN_TOUCH_SIZE, SPACING} from '../../../ui/theme';

type PlanCardProps = {
  plan: WorkspacePlan;
  goal: ReassignmentGoal;
  figures: PlanFigures;
  duration: DurationEstimate;
  /** Hides the checks, which no longer hold. */
  isOutdated?: boolean;
};

const COLLAPSED_BROKER_COUNT = 8;

function UnmemoizedBrokerChanges({plan}: {plan: WorkspacePlan}): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const {bars, limitFraction, legend} = useMemo(() => createBrokerChangeChart(plan), [plan]);
  const labelLength = Math.max(...bars.map(({label}) => label.length));
  const valueLength = Math.max(...bars.map(({valueText}) => valueText.length));
  return (
    <View style={styles.bars}>
      {(isExpanded ? bars : selectLargestChanges(bars, COLLAPSED_BROKER_COUNT)).map(bar => (
        <BrokerBarRow
          key={bar.label}
          {...bar}
          limitFraction={limitFraction}
          labelLength={labelLength}
          valueLength={valueLength}
        />
      ))}
      <Row justify="space-between" isWrapping style={styles.legend}>
        <CaptionText>{legend}</CaptionText>
        {bars.length > COLLAPSED_BROKER_COUNT && (
          <LinkButton
            label={isExpanded ? 'Fewer' : `All ${formatCount(bars.length, 'broker')}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Row>
    </View>
  );
}

/** The bars stay as they are while the throttle is dragged. */
const BrokerChanges = memo(UnmemoizedBrokerChanges);

/** The plan's cost, each broker before and after, and what the planner checked. */
export function PlanCard({
  plan,
  goal,
  figures,
  duration,
  isOutdated = false,
}: PlanCardProps): ReactNode {
  const {maxReplicasPerBroker} = useWorkspaceQueries().getAssumptions();
  const warnings = useMemo(
    () => listPlanWarnings(plan, goal, maxReplicasPerBroker),
    [plan, goal, maxReplicasPerBroker],
  );
  const check = describePlanCheck(plan, goal);
  return (
    <>
      <Card>
        <HeadlineFigures figures={listPlanHeadlines(plan, figures, duration)} />
        <Divider />
        <BrokerChanges plan={plan} />
      </Card>
      {!isOutdated && <Banner {...check} icon={check.tone === 'low' ? ShieldCheck : undefined} />}
      {warnings.map(warning => (
        <Banner key={warning.title} {...warning} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bars: {paddingTop: SPACING.sm},
  legend: {minHeight: MIN_TOUCH_SIZE, alignContent: 'center', paddingHorizontal: SPACING.lg},
});
