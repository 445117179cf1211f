import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Alert} from '../domain/findings/alerts';
import type {Risk} from '../domain/findings/risk';
import {
  ALERT_DETAILS,
  RISK_BAND_LABELS,
  RISK_FACTOR_DETAILS,
} from '../presentation/findings/findingLabels';
import {MutedText, Text} from '../ui/controls/Text';
import {CardList} from '../ui/layout/Card';
import {Column, Row} from '../ui/layout/flex';
import {SPACING, useIsLargeText} from '../ui/theme';
import type {ForegroundColor} from '../ui/theme';
import {ALERT_STYLES} from './alertStyles';
import {RiskChange, ScoreBadge} from './risk';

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

function describeRemainder(items: readonly unknown[]): string {
  return items.length > 1 ? ` and ${items.length - 1} more` : '';
}

/** Returns the first alert, because the score omits alerts, or else the first risk factor. */
function getPrimaryProblem(
  alerts: readonly Alert[],
  {factors}: Risk,
): {text: string; color: ForegroundColor} {
  const [alert] = alerts;
  const [factor] = factors;
  if (alert !== undefined) {
    return {
      text: ALERT_DETAILS[alert].label + describeRemainder(alerts),
      color: ALERT_STYLES[alert].tone,
    };
  }
  const factorText =
    factor === undefined ? 'no risk points' : RISK_FACTOR_DETAILS[factor].label.toLowerCase();
  return {text: `Now: ${factorText}${describeRemainder(factors)}`, color: 'default'};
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
  const problem = getPrimaryProblem(alerts, currentRisk);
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
            <MutedText numberOfLines={1} adjustsFontSizeToFit isCompact>
              {isChanged ? 'With the proposal' : basisText}
            </MutedText>
          </Column>
        </Stack>
        <Text
          variant="secondary"
          color={problem.color}
          numberOfLines={1}
          adjustsFontSizeToFit
          isCompact
        >
          {problem.text}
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
