import {memo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {calculateGroupRisk} from '../../../domain/findings/risk';
import {calculateNetRate} from '../../../domain/recovery/drainFormula';
import {summarizeEstimate} from '../../../domain/recovery/summarizeRecovery';
import {sumBy} from '../../../domain/sumBy';
import {RISK_BAND_LABELS} from '../../../presentation/findings/findingLabels';
import {
  formatCompactNumber,
  formatMessageRate,
  formatNumber,
} from '../../../presentation/formatting';
import {CaptionText, Text} from '../../../ui/controls/Text';
import {Column, Row} from '../../../ui/layout/flex';
import {SPACING} from '../../../ui/theme';
import type {ForegroundColor} from '../../../ui/theme';
import {useLiveEstimate} from '../dragPreview';
import type {RecoverySession} from '../useRecoverySession';

type RateCellProps = {
  label: string;
  amount: string;
  unit: string;
  color?: ForegroundColor;
  spokenText: string;
};

function UnmemoizedRateCell({label, amount, unit, color, spokenText}: RateCellProps): ReactNode {
  return (
    <Column accessible role="group" aria-label={`${label}: ${spokenText}`} style={styles.cell}>
      <CaptionText numberOfLines={1} adjustsFontSizeToFit isCompact>
        {label}
      </CaptionText>
      <Text
        variant="bodyStrong"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        isNumeric
        isCompact
      >
        {amount}
      </Text>
      <Text variant="caption" color={color ?? 'muted'} isCompact>
        {unit}
      </Text>
    </Column>
  );
}

const RateCell = memo(UnmemoizedRateCell);

function describeRate(rate: number): Pick<RateCellProps, 'amount' | 'unit' | 'spokenText'> {
  const spokenText = formatMessageRate(rate);
  const [amount = '', unit = ''] = spokenText.split(/ (?=msg)/);
  const magnitude = Math.abs(rate);
  if (magnitude < 1_000) {
    return {amount, unit, spokenText};
  }
  return {
    amount: magnitude < 100_000 ? formatNumber(rate, 0) : formatCompactNumber(rate),
    unit,
    spokenText,
  };
}

/** The totals of the plan, and the score that it would have. */
export function RateRow({session}: {session: RecoverySession}): ReactNode {
  const estimate = useLiveEstimate(session.dragPreview, session.estimate);
  const {loads, plan, workload} = estimate;
  const consumeRate = sumBy(
    loads,
    load => (load.consumeRate ?? plan.perConsumerRate ?? 0) * load.consumerCount,
  );
  const produceRate = sumBy(loads, load => load.produceRate * load.consumerCount);
  const netRate = calculateNetRate(consumeRate, produceRate);
  const {score, band} = calculateGroupRisk(summarizeEstimate(estimate), workload.group.owner);
  return (
    <Row gap="xs" align="flex-start" style={styles.row}>
      <RateCell label="Consume" {...describeRate(consumeRate)} />
      <RateCell label="Produce" {...describeRate(produceRate)} />
      <RateCell
        label="Net"
        {...describeRate(netRate)}
        color={netRate < 0 ? 'critical' : undefined}
      />
      <RateCell
        label="Score"
        amount={String(score)}
        unit={RISK_BAND_LABELS[band]}
        color={band === 'low' ? undefined : band}
        spokenText={`${score}, ${band}`}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.sm},
  cell: {flex: 1},
});
