import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {LimitBar} from '../../presentation/cluster/growthText';
import {MeterBar} from '../../ui/charts/MeterBar';
import {Text} from '../../ui/controls/Text';
import {Column, Row} from '../../ui/layout/flex';
import {SPACING} from '../../ui/theme';

export function LimitBarRow({label, valueText, isOverLimit, ...barProps}: LimitBar): ReactNode {
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${valueText}`}
      gap="sm"
      style={styles.row}
    >
      <Row justify="space-between" isWrapping style={styles.labels}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="secondary" color={isOverLimit ? 'high' : 'muted'} isNumeric>
          {valueText}
        </Text>
      </Row>
      {barProps.limitFraction !== null && (
        <MeterBar {...barProps} tone={isOverLimit ? 'high' : 'accent'} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  labels: {columnGap: SPACING.sm},
});
