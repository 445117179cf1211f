import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {ConsumerAssignment} from '../../../domain/recovery/consumerAssignments';
import {getDrainSeconds} from '../../../domain/recovery/drainFormula';
import {
  formatCompactNumber,
  formatMessageRate,
  formatNumber,
} from '../../../presentation/formatting';
import {getTargetTone} from '../../../presentation/recovery/chartSeries';
import {formatDrain} from '../../../presentation/recovery/drainText';
import {describePartitions} from '../../../presentation/recovery/partitionText';
import {NameText, Text} from '../../../ui/controls/Text';
import {Column, Row} from '../../../ui/layout/flex';
import {createStyleHook, SPACING, useColors} from '../../../ui/theme';

type ConsumerRowProps = {
  consumer: ConsumerAssignment;
  isLowerBound: boolean;
  recoveryTargetMinutes: number;
  /** The drain time that fills the bar. It is above the target. */
  barSeconds: number;
};

export function ConsumerRow({
  consumer,
  isLowerBound,
  recoveryTargetMinutes,
  barSeconds,
}: ConsumerRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const {consumerIndex, memberId, partitions, stalledPartitions, load} = consumer;
  const tone = getTargetTone({assignment: load.drain, isLowerBound}, recoveryTargetMinutes);
  const isCaughtUp = getDrainSeconds(load.drain) === 0 && !isLowerBound;
  const drainPercent = Math.min(1, getDrainSeconds(load.drain) / barSeconds) * 100;
  const targetPercent = ((recoveryTargetMinutes * 60) / barSeconds) * 100;

  return (
    <Column accessible style={styles.row}>
      <Row gap="md" justify="space-between">
        {memberId === null ? (
          <Text variant="bodyStrong" isCompact isFlexible>
            Consumer {formatNumber(consumerIndex + 1)}
          </Text>
        ) : (
          <NameText isCompact isFlexible>
            {memberId}
          </NameText>
        )}
        <Text variant="bodyStrong" color={tone} isNumeric isCompact>
          {isCaughtUp ? 'No lag' : formatDrain(load.drain, isLowerBound)}
        </Text>
      </Row>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            {width: `${drainPercent}%`, backgroundColor: colors.tones[tone].fill},
          ]}
        />
        <View style={[styles.targetMark, {left: `${targetPercent}%`}]} />
      </View>
      <Row justify="space-between" isWrapping style={styles.details}>
        <Text variant="secondary">{describePartitions(partitions)}</Text>
        <Text variant="secondary" color="muted" isNumeric>
          Lag {formatCompactNumber(Math.round(load.lag))} · net {formatMessageRate(load.netRate)}
        </Text>
      </Row>
      {stalledPartitions.length > 0 && (
        <Text variant="secondaryStrong" color="critical">
          {describePartitions(stalledPartitions)} stalled
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  track: {marginVertical: SPACING.sm, borderRadius: 3, backgroundColor: colors.surfaceMuted},
  bar: {height: 6, borderRadius: 3},
  targetMark: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 12,
    borderRadius: 1,
    backgroundColor: colors.textMuted,
  },
  details: {columnGap: SPACING.md},
}));
