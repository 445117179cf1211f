import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Finding} from '../../domain/findings';
import {RISK_FACTOR_DETAILS} from '../../domain/findingText';
import {RISK_BAND_LABELS, RISK_FACTOR_POINTS} from '../../domain/risk';
import type {Risk, RiskFactor} from '../../domain/risk';
import {useAppNavigation} from '../../navigation/routes';
import {LinkButton} from '../Button';
import {CardList} from '../Card';
import {Column, Row} from '../layout';
import {RiskChange, ScoreBadge} from '../risk';
import {Text} from '../Text';
import {MIN_TOUCH_SIZE, SPACING} from '../theme';

type RiskBreakdownProps = {
  finding: Finding;
  currentRisk: Risk;
  proposedRisk: Risk;
  /** The card's last row. */
  children?: ReactNode;
};

function describeRiskChange(currentRisk: Risk, proposedRisk: Risk): string {
  if (proposedRisk.score === currentRisk.score) {
    return `${RISK_BAND_LABELS[currentRisk.band]} risk`;
  }
  if (proposedRisk.band === currentRisk.band) {
    return `Risk stays ${currentRisk.band}`;
  }
  return `Risk ${proposedRisk.score < currentRisk.score ? 'falls' : 'rises'} to ${proposedRisk.band}`;
}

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

/** The score and the points of each rule that applies. */
export function RiskBreakdown({
  finding,
  currentRisk,
  proposedRisk,
  children,
}: RiskBreakdownProps): ReactNode {
  const factors = Array.from(new Set([...currentRisk.factors, ...proposedRisk.factors]));
  const hasAlerts = finding.alerts.length > 0;
  const isChanged = proposedRisk.score !== currentRisk.score;
  const basis = finding.alerts.includes('needsData')
    ? 'From the known values only'
    : 'From the current values';

  return (
    <CardList>
      <Row gap="md" style={styles.summary}>
        {isChanged ? (
          <RiskChange
            currentScore={currentRisk.score}
            proposedScore={proposedRisk.score}
            size="large"
            hasAlerts={hasAlerts}
          />
        ) : (
          <ScoreBadge score={currentRisk.score} size="large" hasAlerts={hasAlerts} />
        )}
        <Column isFlexible>
          <Text variant="bodyStrong">{describeRiskChange(currentRisk, proposedRisk)}</Text>
          <Text variant="secondary" color="muted">
            {isChanged ? 'With the proposal' : basis}
          </Text>
        </Column>
      </Row>
      {factors.length > 0 && (
        <View style={styles.factors}>
          {factors.map(factor => (
            <FactorRow
              key={factor}
              factor={factor}
              note={describeFactorChange(factor, currentRisk, proposedRisk)}
            />
          ))}
        </View>
      )}
      {children}
    </CardList>
  );
}

function FactorRow({factor, note}: {factor: RiskFactor; note: string | null}): ReactNode {
  const navigation = useAppNavigation();
  const {label, plateId} = RISK_FACTOR_DETAILS[factor];
  return (
    <Row gap="md" style={styles.factor}>
      <Text variant="secondaryStrong" align="center" isNumeric isCompact style={styles.points}>
        {`+${RISK_FACTOR_POINTS[factor]}`}
      </Text>
      <Column isFlexible>
        <Text variant="secondary">{label}</Text>
        {note !== null && (
          <Text variant="caption" color="muted">
            {note}
          </Text>
        )}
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

const styles = StyleSheet.create({
  summary: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  factors: {paddingHorizontal: SPACING.lg, paddingVertical: 2},
  factor: {minHeight: MIN_TOUCH_SIZE},
  points: {minWidth: 40},
});
