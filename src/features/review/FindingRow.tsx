import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {memo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {listChanges} from '../../domain/decisions/entityChanges';
import type {Finding} from '../../domain/findings/findings';
import type {Assumptions} from '../../domain/schemas';
import {attachUnits} from '../../domain/text';
import {ALERT_DETAILS, RISK_BAND_LABELS} from '../../presentation/findings/findingLabels';
import {describeAssumptionsUsed, describeFinding} from '../../presentation/findings/findingText';
import {formatCount} from '../../presentation/formatting';
import {ALERT_STYLES} from '../../records/alertStyles';
import {ENTITY_ICONS} from '../../records/entityIcons';
import {ScoreBadge} from '../../records/risk';
import {useOnDemandRecords} from '../../store/hooks';
import {Badge} from '../../ui/controls/Badge';
import {Icon} from '../../ui/controls/Icon';
import type {IconComponent} from '../../ui/controls/Icon';
import {NameText, Text} from '../../ui/controls/Text';
import {Touchable} from '../../ui/controls/Touchable';
import {useCompactFontScale} from '../../ui/hooks/useCompactFontScale';
import {Column, Row} from '../../ui/layout/flex';
import {SPACING} from '../../ui/theme';
import type {ForegroundColor} from '../../ui/theme';

/** Fits the longest band label, "Medium". */
const SCORE_COLUMN_WIDTH = 48;

type Detail = {icon: IconComponent; text: string; color: ForegroundColor};

// A row renders again when its evidence has loaded, which changes only one detail.
function UnmemoizedFindingSummary({
  finding,
  reason,
}: {
  finding: Finding;
  reason: string;
}): ReactNode {
  const {name, alerts} = finding;
  const hasAlerts = alerts.length > 0;
  return (
    <>
      <NameText isCompact>{name}</NameText>
      <Text variant="secondary">{attachUnits(reason)}</Text>
      {hasAlerts && (
        <Row gap="xs" isWrapping style={styles.alerts}>
          {alerts.map(alert => (
            <Badge key={alert} label={ALERT_DETAILS[alert].label} {...ALERT_STYLES[alert]} />
          ))}
        </Row>
      )}
    </>
  );
}

const FindingSummary = memo(UnmemoizedFindingSummary);

function UnmemoizedDetailItem({icon, text, color}: Detail): ReactNode {
  return (
    <Row gap="xs" style={styles.detail}>
      <Icon icon={icon} size={13} color={color} />
      <Text variant="caption" color={color} numberOfLines={2} isCompact>
        {text}
      </Text>
    </Row>
  );
}

const DetailItem = memo(UnmemoizedDetailItem);

type FindingRowProps = {
  finding: Finding;
  assumptions: Assumptions;
  onPress: () => void;
};

export function FindingRow({finding, assumptions, onPress}: FindingRowProps): ReactNode {
  const fontScale = useCompactFontScale();
  const evidenceCount = useOnDemandRecords('evidence', finding.id).data.length;
  const {name, entityType, risk, alerts} = finding;
  const hasAlerts = alerts.length > 0;
  const reason = describeFinding(finding, assumptions);
  const ownerText = finding.owner || 'No owner';
  const sourceText = evidenceCount > 0 ? ` · ${formatCount(evidenceCount, 'source')}` : '';
  const assumptionsText = describeAssumptionsUsed(finding, assumptions);
  const changes = listChanges(
    finding.entityType,
    finding.entityType === 'topic' ? finding.topic : finding.group,
  );
  const details: Detail[] = [
    {icon: ENTITY_ICONS[entityType], text: ownerText + sourceText, color: 'muted'},
    {icon: SlidersHorizontal, text: assumptionsText, color: 'muted'},
  ];
  if (changes.length > 0) {
    details.push({
      icon: GitCompareArrows,
      text: formatCount(changes.length, 'proposed change'),
      color: 'accent',
    });
  }
  const alertSentences = alerts.map(alert => ` ${ALERT_DETAILS[alert].label}.`).join('');

  return (
    <Touchable
      aria-label={`${name}, ${entityType}, score ${risk.score}, ${risk.band}. ${reason}${alertSentences}`}
      accessibilityHint={details.map(({text}) => text).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Column align="center" gap="xs" style={{minWidth: SCORE_COLUMN_WIDTH * fontScale}}>
        <ScoreBadge score={risk.score} size="large" hasAlerts={hasAlerts} />
        <Text
          variant="captionStrong"
          color={risk.band === 'low' && hasAlerts ? 'muted' : risk.band}
          isCompact
        >
          {RISK_BAND_LABELS[risk.band]}
        </Text>
      </Column>
      <Column isFlexible style={styles.text}>
        <FindingSummary finding={finding} reason={reason} />
        <Row isWrapping style={styles.wrappingRow}>
          {details.map((detail, index) => (
            <DetailItem key={index} {...detail} />
          ))}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  text: {gap: 2},
  wrappingRow: {columnGap: SPACING.sm, rowGap: 2},
  detail: {maxWidth: '100%'},
  alerts: {paddingVertical: 3},
});
