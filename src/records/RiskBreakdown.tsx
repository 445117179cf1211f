import {memo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../app/routes';
import {RISK_FACTOR_POINTS} from '../domain/findings/risk';
import type {Risk, RiskFactor} from '../domain/findings/risk';
import {RISK_FACTOR_DETAILS} from '../presentation/findings/findingLabels';
import {LinkButton} from '../ui/controls/Button';
import {MutedText, Text} from '../ui/controls/Text';
import {Column, Row} from '../ui/layout/flex';
import {CardSection} from '../ui/layout/Section';
import {MIN_TOUCH_SIZE, SPACING} from '../ui/theme';

type RiskBreakdownProps = {currentRisk: Risk; proposedRisk: Risk};

function describeFactorChange(
  factor: RiskFactor,
  currentRisk: Risk,
  proposedRisk: Risk,
): string | null {
  if (!proposedRisk.factors.includes(factor)) {
    return 'Fixed by the proposal';
  }
  return currentRisk.factors.includes(factor) ? null : 'Caused by the proposal';
}

/** The points of each rule that applies now or with the proposal. */
export function RiskBreakdown({currentRisk, proposedRisk}: RiskBreakdownProps): ReactNode {
  const factors = Array.from(new Set([...currentRisk.factors, ...proposedRisk.factors]));
  return (
    factors.length > 0 && (
      <CardSection title="Risk breakdown">
        {factors.map(factor => (
          <FactorRow
            key={factor}
            factor={factor}
            note={describeFactorChange(factor, currentRisk, proposedRisk)}
          />
        ))}
      </CardSection>
    )
  );
}

function UnmemoizedFactorRow({factor, note}: {factor: RiskFactor; note: string | null}): ReactNode {
  const navigation = useAppNavigation();
  const {label, plateId} = RISK_FACTOR_DETAILS[factor];
  return (
    <Row gap="md" style={styles.factor}>
      <Text variant="bodyStrong" isNumeric isCompact style={styles.points}>
        {`+${RISK_FACTOR_POINTS[factor]}`}
      </Text>
      <Column isFlexible style={styles.label}>
        <Text>{label}</Text>
        {note !== null && <MutedText>{note}</MutedText>}
      </Column>
      {plateId !== null && (
        <LinkButton
          label="Why"
          accessibilityLabel={`Why: ${label}`}
          onPress={() => navigation.navigate('Plate', {plateId})}
        />
      )}
    </Row>
  );
}

const FactorRow = memo(UnmemoizedFactorRow);

const styles = StyleSheet.create({
  factor: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg},
  points: {minWidth: 32, flexShrink: 0},
  label: {paddingVertical: SPACING.sm},
});
