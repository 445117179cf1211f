import type {ReactNode} from 'react';
import {View} from 'react-native';
import {getDrainSeconds} from '../../../domain/recovery/drainFormula';
import type {RecoveryEstimate} from '../../../domain/recovery/estimateRecovery';
import type {ConsumerLoad} from '../../../domain/recovery/recoveryTypes';
import {attachUnits} from '../../../domain/text';
import {Badge} from '../../../ui/controls/Badge';
import {MutedText, NameText, Text} from '../../../ui/controls/Text';
import {Column, Row} from '../../../ui/layout/flex';
import {createStyleHook, SPACING, useColors} from '../../../ui/theme';
import {describeConsumer} from './consumerText';

type ConsumerRowProps = {
  load: ConsumerLoad;
  estimate: RecoveryEstimate;
  /** The drain time that fills the bar. It is above the target, which the bar marks. */
  barSeconds: number;
};

export function ConsumerRow({load, estimate, barSeconds}: ConsumerRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const {title, isName, result, tone, partitions, figures, isSlow} = describeConsumer(
    load,
    estimate,
  );
  const drainPercent =
    load.drain === null ? 0 : Math.min(1, getDrainSeconds(load.drain) / barSeconds) * 100;
  const targetPercent = (Math.max(0, estimate.verdict.targetSeconds) / barSeconds) * 100;

  return (
    <Column accessible style={styles.row}>
      <Row gap="md" justify="space-between">
        <Row gap="sm" isFlexible>
          {isName ? (
            <NameText isCompact>{title}</NameText>
          ) : (
            <Text variant="bodyStrong" isCompact>
              {title}
            </Text>
          )}
          {isSlow && <Badge label="Slow" tone="high" />}
        </Row>
        <Text variant="bodyStrong" color={tone} isNumeric isCompact>
          {result}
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
      <Text variant="secondary">{partitions}</Text>
      <MutedText isNumeric>{attachUnits(figures)}</MutedText>
      {Boolean(load.member?.host) && (
        <NameText variant="monoSmall" color="muted" isCompact>
          {load.member?.id}
        </NameText>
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
}));
