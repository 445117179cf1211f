import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Risk} from '../../domain/findings/risk';
import type {ConsumerGroup} from '../../domain/schemas';
import {ALERT_DETAILS, RISK_BAND_LABELS} from '../../presentation/findings/findingLabels';
import {ALERT_TONES} from '../../presentation/tones';
import {Badge} from '../../ui/controls/Badge';
import {Icon} from '../../ui/controls/Icon';
import {NameText, Text} from '../../ui/controls/Text';
import {Touchable} from '../../ui/controls/Touchable';
import {Column, Row} from '../../ui/layout/flex';
import {Header} from '../../ui/layout/Header';
import {SPACING} from '../../ui/theme';

function PlanScore({risk: {score, band}}: {risk: Risk}): ReactNode {
  return (
    <Column accessible role="img" aria-label={`Plan score ${score}, ${band}`}>
      {/* The score ignores the slowest consumer, so a low one must not look like a verdict. */}
      {band === 'low' ? (
        <Badge label={`Score ${score}`} tone="neutral" />
      ) : (
        <Badge label={`${score} · ${RISK_BAND_LABELS[band]}`} tone={band} />
      )}
    </Column>
  );
}

type RecoveryHeaderProps = {
  group: ConsumerGroup;
  /** Null for a group that needs data, whose score would understate its risk. */
  risk: Risk | null;
  onOpenPicker: () => void;
};

export function RecoveryHeader({group, risk, onOpenPicker}: RecoveryHeaderProps): ReactNode {
  const pickerButton = (
    <Touchable aria-label={`Group: ${group.groupId}`} onPress={onOpenPicker}>
      <Text variant="caption" color="muted" numberOfLines={1} isCompact>
        Recovery · {group.topicName}
      </Text>
      <Row gap="xs">
        <NameText variant="monoTitle" isCompact>
          {group.groupId}
        </NameText>
        <Icon icon={ChevronDown} size={18} color="default" />
      </Row>
    </Touchable>
  );
  return (
    <Header title={pickerButton}>
      <Column style={styles.badge}>
        {risk === null ? (
          <Badge label={ALERT_DETAILS.needsData.label} tone={ALERT_TONES.needsData} />
        ) : (
          <PlanScore risk={risk} />
        )}
      </Column>
    </Header>
  );
}

const styles = StyleSheet.create({badge: {marginLeft: SPACING.xs, marginRight: 10}});
