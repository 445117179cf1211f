import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ComparisonRow} from '../../../presentation/comparison/comparisonRows';
import {UNKNOWN_VALUE_TEXT} from '../../../presentation/formatting';
import {Icon} from '../../../ui/controls/Icon';
import {Text} from '../../../ui/controls/Text';
import {Column, Row} from '../../../ui/layout/flex';
import {SPACING} from '../../../ui/theme';

type ValueChangeRowProps = {row: ComparisonRow; note?: string; isWarning?: boolean};

export function ValueChangeRow({row, note, isWarning}: ValueChangeRowProps): ReactNode {
  const summary = `${row.label}: from ${row.currentText} to ${row.proposedText}`;
  return (
    <Row
      accessible
      role="group"
      aria-label={note === undefined ? summary : `${summary}. ${note}`}
      isWrapping
      style={styles.row}
    >
      <Column style={styles.label}>
        <Text>{row.label}</Text>
        {note !== undefined && (
          <Text variant="secondary" color={isWarning ? 'high' : 'muted'}>
            {note}
          </Text>
        )}
      </Column>
      <Row gap="sm" style={styles.values}>
        {row.currentText !== UNKNOWN_VALUE_TEXT && (
          <>
            <Text color="muted" isNumeric>
              {row.currentText}
            </Text>
            <Icon icon={ArrowRight} size={16} />
          </>
        )}
        <Text variant="bodyStrong" isNumeric>
          {row.proposedText}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    alignContent: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  label: {flexShrink: 1},
  values: {flexShrink: 1, marginLeft: 'auto'},
});
