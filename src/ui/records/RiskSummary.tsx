import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Alert} from '../../domain/alerts';
import {RISK_FACTOR_DETAILS} from '../../domain/findingText';
import {RISK_BAND_LABELS} from '../../domain/risk';
import type {Risk} from '../../domain/risk';
import {CardList} from '../Card';
import {Column, Row} from '../layout';
import {RiskChange, ScoreBadge} from '../risk';
import {Text} from '../Text';
import {SPACING, useIsLargeText} from '../theme';

type RiskSummaryProps = {
  alerts: readonly Alert[];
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
    return `Stays ${currentRisk.band}`;
  }
  return `${proposedRisk.score < currentRisk.score ? 'Falls' : 'Rises'} to ${proposedRisk.band}`;
}

function describeCurrentFactors({factors}: Risk, needsData: boolean): string {
  const [firstFactor] = factors;
  if (firstFactor === undefined) {
    return needsData ? 'Now: needs data for a full score' : 'Now: no risk points';
  }
  const remainderText = factors.length > 1 ? ` and ${factors.length - 1} more` : '';
  return `Now: ${RISK_FACTOR_DETAILS[firstFactor].label.toLowerCase()}${remainderText}`;
}

/** Each text has one line, so that the inputs below the card do not move while the user types. */
export function RiskSummary({
  alerts,
  currentRisk,
  proposedRisk,
  children,
}: RiskSummaryProps): ReactNode {
  const isLargeText = useIsLargeText();
  const hasAlerts = alerts.length > 0;
  const needsData = alerts.includes('needsData');
  const isChanged = proposedRisk.score !== currentRisk.score;
  const basisText = needsData ? 'From the known values only' : 'From the current values';
  const Stack = isLargeText ? Column : Row;

  return (
    <CardList>
      <Column gap="sm" style={styles.summary}>
        <Stack gap="md" align={isLargeText ? 'flex-start' : 'center'}>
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
          <Column style={styles.verdict}>
            <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
              {describeRiskChange(currentRisk, proposedRisk)}
            </Text>
            <Text
              variant="secondary"
              color="muted"
              numberOfLines={1}
              adjustsFontSizeToFit
              isCompact
            >
              {isChanged ? 'With the proposal' : basisText}
            </Text>
          </Column>
        </Stack>
        <Text variant="secondary" numberOfLines={1} adjustsFontSizeToFit isCompact>
          {describeCurrentFactors(currentRisk, needsData)}
        </Text>
      </Column>
      {children}
    </CardList>
  );
}

const styles = StyleSheet.create({
  summary: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  verdict: {flexShrink: 1, maxWidth: '100%'},
});
