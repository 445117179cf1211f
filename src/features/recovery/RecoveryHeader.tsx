import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Share from 'lucide-react-native/icons/share';
import {memo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {GroupFinding} from '../../domain/findings/findings';
import {listTopicNames} from '../../domain/workspace/subscriptions';
import {ALERT_DETAILS, RISK_BAND_LABELS} from '../../presentation/findings/findingLabels';
import {summarizeTopicNames} from '../../presentation/recovery/partitionText';
import {ALERT_TONES} from '../../presentation/tones';
import {Badge} from '../../ui/controls/Badge';
import {IconButton} from '../../ui/controls/Button';
import {Icon} from '../../ui/controls/Icon';
import {CaptionText, NameTitle} from '../../ui/controls/Text';
import {Touchable} from '../../ui/controls/Touchable';
import {Column, Row} from '../../ui/layout/flex';
import {Header} from '../../ui/layout/Header';
import {SPACING} from '../../ui/theme';

/** Below this, the group's name needs the room. */
const MIN_WIDTH_FOR_BAND = 360;

function ScoreLabel({finding: {risk, recovery}}: {finding: GroupFinding}): ReactNode {
  const {score, band} = risk;
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_BAND;
  if (recovery.verdict.state.kind === 'needsData') {
    // The score would understate the risk.
    return <Badge label={ALERT_DETAILS.needsData.label} tone={ALERT_TONES.needsData} />;
  }
  const fullLabel = band === 'low' ? `Score ${score}` : `${score} · ${RISK_BAND_LABELS[band]}`;
  return (
    <Column accessible role="img" aria-label={`Current score ${score}, ${band}`}>
      {/* The score ignores alerts, so a low one must not look like a verdict. */}
      <Badge
        label={isNarrow ? String(score) : fullLabel}
        tone={band === 'low' ? 'neutral' : band}
      />
    </Column>
  );
}

type RecoveryHeaderProps = {
  finding: GroupFinding;
  onOpenPicker: () => void;
  /** Undefined while the footer offers it. */
  onShare: (() => void) | undefined;
};

function UnmemoizedRecoveryHeader({
  finding,
  onOpenPicker,
  onShare,
}: RecoveryHeaderProps): ReactNode {
  const {group} = finding;
  const pickerButton = (
    <Touchable aria-label={`Group: ${group.groupId}`} onPress={onOpenPicker}>
      <CaptionText numberOfLines={1} isCompact>
        Recovery · {summarizeTopicNames(listTopicNames(group))}
      </CaptionText>
      <Row gap="xs">
        <NameTitle name={group.groupId} />
        <Icon icon={ChevronDown} size={18} color="default" />
      </Row>
    </Touchable>
  );
  return (
    <Header title={pickerButton}>
      <Column style={[styles.badge, !onShare && styles.lastBadge]}>
        <ScoreLabel finding={finding} />
      </Column>
      {onShare && <IconButton icon={Share} label="Share summary" onPress={onShare} />}
    </Header>
  );
}

export const RecoveryHeader = memo(UnmemoizedRecoveryHeader);

const styles = StyleSheet.create({badge: {marginLeft: SPACING.xs}, lastBadge: {marginRight: 10}});
