import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {ALERT_DETAILS} from '../../domain/alerts';
import type {Finding} from '../../domain/findings';
import {describeAssumptionsUsed, describeFinding} from '../../domain/findingText';
import {formatCount} from '../../domain/formatting';
import {RISK_BAND_LABELS} from '../../domain/risk';
import type {Assumptions} from '../../domain/schemas';
import {Badge} from '../../ui/Badge';
import {ENTITY_ICONS} from '../../ui/entityIcons';
import {Icon} from '../../ui/Icon';
import {Column, Row} from '../../ui/layout';
import {ALERT_STYLES} from '../../ui/records/alertStyles';
import {ScoreBadge} from '../../ui/risk';
import {NameText, Text} from '../../ui/Text';
import {SPACING} from '../../ui/theme';
import {Touchable} from '../../ui/Touchable';

type FindingRowProps = {
  finding: Finding;
  assumptions: Assumptions;
  evidenceCount: number;
  onPress: () => void;
};

export function FindingRow({
  finding,
  assumptions,
  evidenceCount,
  onPress,
}: FindingRowProps): ReactNode {
  const {name, entityType, risk, alerts} = finding;
  const hasAlerts = alerts.length > 0;
  const reason = describeFinding(finding, assumptions);
  const details = [
    finding.owner || 'No owner',
    ...(evidenceCount > 0 ? [formatCount(evidenceCount, 'source')] : []),
    describeAssumptionsUsed(finding, assumptions),
  ].join(' · ');
  const alertSentences = alerts.map(alert => ` ${ALERT_DETAILS[alert].label}.`).join('');

  return (
    <Touchable
      aria-label={`${name}, ${entityType}, score ${risk.score}, ${risk.band}. ${reason}${alertSentences}`}
      accessibilityHint={details}
      onPress={onPress}
      style={styles.row}
    >
      <ScoreBadge score={risk.score} size="large" hasAlerts={hasAlerts} />
      <Column isFlexible style={styles.text}>
        <Row gap="sm">
          <NameText isFlexible>{name}</NameText>
          <Text
            variant="captionStrong"
            color={risk.band === 'low' && hasAlerts ? 'muted' : risk.band}
            isCompact
          >
            {RISK_BAND_LABELS[risk.band]}
          </Text>
        </Row>
        <Text variant="secondary">{reason}</Text>
        {hasAlerts && (
          <Row gap="xs" isWrapping style={styles.alerts}>
            {alerts.map(alert => (
              <Badge key={alert} label={ALERT_DETAILS[alert].label} {...ALERT_STYLES[alert]} />
            ))}
          </Row>
        )}
        <Row gap="xs">
          <Icon icon={ENTITY_ICONS[entityType]} size={13} />
          <Text variant="caption" color="muted" numberOfLines={2} isFlexible>
            {details}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: {gap: 2},
  alerts: {paddingVertical: 3},
});
