import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {RISK_BAND_LABELS} from '../../domain/risk';
import type {Risk} from '../../domain/risk';
import type {ConsumerGroup} from '../../domain/schemas';
import {Badge} from '../../ui/Badge';
import {Header} from '../../ui/Header';
import {Icon} from '../../ui/Icon';
import {Column, Row} from '../../ui/layout';
import {NameText, Text} from '../../ui/Text';
import {SPACING} from '../../ui/theme';
import {Touchable} from '../../ui/Touchable';

type RecoveryHeaderProps = {group: ConsumerGroup; risk: Risk; onOpenPicker: () => void};

export function RecoveryHeader({group, risk, onOpenPicker}: RecoveryHeaderProps): ReactNode {
  const scoreText = `${risk.score} · ${RISK_BAND_LABELS[risk.band]}`;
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
      <Column
        accessible
        role="img"
        aria-label={`Plan score ${risk.score}, ${risk.band}`}
        style={styles.score}
      >
        {/* The score ignores the slowest consumer, so a low one must not look like a verdict. */}
        {risk.band === 'low' ? (
          <Badge label={`Score ${scoreText}`} tone="neutral" />
        ) : (
          <Badge label={scoreText} tone={risk.band} />
        )}
      </Column>
    </Header>
  );
}

const styles = StyleSheet.create({score: {marginLeft: SPACING.xs, marginRight: 10}});
