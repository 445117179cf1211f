import {memo, useMemo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {getMaxUsefulConsumerCount} from '../../../domain/recovery/planSearch';
import {getConsumersPerInstance} from '../../../domain/recovery/workload';
import {formatMessageRate, formatNumber} from '../../../presentation/formatting';
import {
  ASSIGNOR_LABELS,
  ASSIGNOR_OPTIONS,
  formatConsumerCount,
} from '../../../presentation/recovery/planText';
import {createConsumerScale, createRateScale} from '../../../records/controlScales';
import {SegmentedControl} from '../../../ui/controls/SegmentedControl';
import {StepperRow} from '../../../ui/controls/StepperRow';
import type {StepperRowProps} from '../../../ui/controls/StepperRow';
import {CaptionText, Text} from '../../../ui/controls/Text';
import {CardList} from '../../../ui/layout/Card';
import {Column, Row} from '../../../ui/layout/flex';
import {CheckboxRow} from '../../../ui/layout/ListRow';
import {Section} from '../../../ui/layout/Section';
import {SPACING} from '../../../ui/theme';
import {PlanNoticeList} from '../PlanNoticeList';
import type {RecoverySession} from '../useRecoverySession';
import {PartitionControl} from './PartitionControl';
import {RateRow} from './RateRow';

type NumberField = 'consumerCount' | 'perConsumerRate' | 'produceRate';

type AdjustSegmentProps = {session: RecoverySession; onErrorChange: (hasError: boolean) => void};

/** Requires that every current value is known. */
function UnmemoizedAdjustSegment({session, onErrorChange}: AdjustSegmentProps): ReactNode {
  const {workload, estimate, isUnsaved, changePlan, previewPlan} = session;
  const {plan, verdict} = estimate;
  const {currentPlan} = workload;
  const perInstance = useMemo(() => getConsumersPerInstance(workload), [workload]);
  const currentCount = currentPlan.consumerCount ?? 0;
  const currentRate = currentPlan.perConsumerRate ?? 0;
  const currentProduceRate = currentPlan.produceRate ?? 0;
  const isProduceRateEdited =
    plan.produceRate !== currentPlan.produceRate &&
    plan.produceRate !== workload.group.proposedProduceRate;
  const savedStatus = verdict.isPlan ? 'saved as proposed' : 'current values';

  function bindField(
    field: NumberField,
  ): Pick<StepperRowProps, 'value' | 'onChange' | 'onDrag' | 'onErrorChange'> {
    return {
      value: plan[field] ?? 0,
      onChange: value => changePlan({[field]: value}),
      onDrag: value => previewPlan(value === null ? null : {[field]: value}),
      onErrorChange,
    };
  }

  function describeConsumers(count: number): string {
    const currentText = `Now ${formatNumber(currentCount)}`;
    return perInstance > 1
      ? `${formatConsumerCount(count, perInstance)}\n${currentText}`
      : currentText;
  }

  return (
    <>
      <CardList>
        <RateRow session={session} />
        <StepperRow
          label="Consumers"
          caption={describeConsumers}
          kind="integer"
          scale={createConsumerScale(
            currentCount,
            plan.consumerCount ?? 0,
            getMaxUsefulConsumerCount(workload, plan),
            perInstance,
          )}
          {...bindField('consumerCount')}
        />
        <StepperRow
          label="Rate per consumer"
          caption={`Now ${workload.isRateLowerBound ? '≥ ' : ''}${formatMessageRate(currentRate)}`}
          kind="decimal"
          unit="msgs/s"
          scale={createRateScale(currentRate, plan.perConsumerRate ?? 0, 5)}
          {...bindField('perConsumerRate')}
        />
        <StepperRow
          label="Produce rate"
          caption={`Now ${formatMessageRate(currentProduceRate)}`}
          kind="decimal"
          unit="msgs/s"
          scale={createRateScale(currentProduceRate, plan.produceRate ?? 0, 3)}
          {...bindField('produceRate')}
        />
        {isProduceRateEdited && (
          <CheckboxRow
            title="I only expect this rate"
            description="A what-if: it is not saved, and throttles nothing."
            isChecked={plan.isProduceRateExpected}
            onChange={isProduceRateExpected => changePlan({isProduceRateExpected})}
          />
        )}
        <Column gap="sm" style={styles.assignor}>
          <Row gap="sm" align="baseline" justify="space-between" isWrapping>
            <Text variant="bodyStrong">Assignor</Text>
            <CaptionText>Now {ASSIGNOR_LABELS[currentPlan.assignor].toLowerCase()}</CaptionText>
          </Row>
          <SegmentedControl
            label="Assignor"
            options={ASSIGNOR_OPTIONS}
            value={plan.assignor}
            onChange={assignor => changePlan({assignor})}
          />
        </Column>
      </CardList>
      <PartitionControl session={session} onErrorChange={onErrorChange} />
      <PlanNoticeList session={session} />
      <Section
        title={`Plan · ${isUnsaved || plan.replacesSlowConsumers || plan.isProduceRateExpected ? 'not saved' : savedStatus}`}
        action={
          verdict.isPlan ? {label: 'Reset', onPress: () => changePlan(currentPlan)} : undefined
        }
      />
    </>
  );
}

export const AdjustSegment = memo(UnmemoizedAdjustSegment);

const styles = StyleSheet.create({
  assignor: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
