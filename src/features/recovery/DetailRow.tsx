import {memo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../../ui/controls/Text';
import {Column, Row} from '../../ui/layout/flex';
import {SPACING} from '../../ui/theme';
import type {EstimateDetail} from './estimateDetails';

function UnmemoizedDetailRow({label, value, note}: EstimateDetail): ReactNode {
  return (
    <Column accessible style={styles.row}>
      <Row justify="space-between" isWrapping style={styles.heading}>
        <Text>{label}</Text>
        <Text variant="bodyStrong" isNumeric>
          {value}
        </Text>
      </Row>
      {note !== undefined && (
        <Text variant="secondary" color="muted">
          {note}
        </Text>
      )}
    </Column>
  );
}

export const DetailRow = memo(UnmemoizedDetailRow);

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  heading: {columnGap: SPACING.md},
});
