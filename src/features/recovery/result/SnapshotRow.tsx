import {memo} from 'react';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../../app/routes';
import type {RecoveryEstimate} from '../../../domain/recovery/estimateRecovery';
import {formatAge} from '../../../presentation/dateFormatting';
import {formatCompactNumber} from '../../../presentation/formatting';
import {hasOldSnapshot} from '../../../presentation/recovery/timeText';
import {LinkButton} from '../../../ui/controls/Button';
import {Text} from '../../../ui/controls/Text';
import {useCompactFontScale} from '../../../ui/hooks/useCompactFontScale';
import {useCurrentTime} from '../../../ui/hooks/useCurrentTime';
import {Row} from '../../../ui/layout/flex';
import {createStyleHook, SPACING} from '../../../ui/theme';
import {describeLagAge} from '../estimateText';

const MIN_WIDTH_FOR_VERB = 340;

type SnapshotRowProps = {estimate: RecoveryEstimate; width: number};

/** The lag with its age, and the way to update both. */
function UnmemoizedSnapshotRow({
  estimate: {workload, verdict},
  width,
}: SnapshotRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const fontScale = useCompactFontScale();
  const now = useCurrentTime();
  const lagText =
    workload.lag === null || (workload.lag === 0 && verdict.hasUnknownPartitions)
      ? 'Lag unknown'
      : `Lag ${verdict.hasUnknownPartitions ? '≥ ' : ''}${formatCompactNumber(workload.lag)}`;
  const ageText =
    width / fontScale >= MIN_WIDTH_FOR_VERB
      ? describeLagAge(workload, now)
      : workload.startedAt && formatAge(workload.startedAt, now);
  return (
    <Row gap="xs" style={styles.row}>
      <Text
        variant="secondary"
        color={hasOldSnapshot(verdict, now) ? 'medium' : 'muted'}
        isCompact
        isFlexible
      >
        {ageText === null ? lagText : `${lagText} · ${ageText.replace(/ /g, '\u00a0')}`}
      </Text>
      <LinkButton
        label={workload.observation === null ? 'Add a snapshot' : 'New snapshot'}
        onPress={() =>
          navigation.navigate('Import', {isIncident: true, groupId: workload.group.groupId})
        }
      />
    </Row>
  );
}

export const SnapshotRow = memo(UnmemoizedSnapshotRow);

const useStyles = createStyleHook(colors => ({
  row: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
