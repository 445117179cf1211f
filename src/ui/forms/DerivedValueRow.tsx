import {memo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../controls/Text';
import {SPACING} from '../theme';
import {ROW_PADDING, ValueColumns} from './ValueColumns';

type DerivedValueRowProps = {label: string; currentText: string; proposedText: string};

/** A read-only row that lines up with the inputs of a `NumberFieldRow`. */
function UnmemoizedDerivedValueRow({
  label,
  currentText,
  proposedText,
}: DerivedValueRowProps): ReactNode {
  const isChanged = proposedText !== currentText;
  return (
    <ValueColumns label={label} accessible style={styles.row}>
      <Text variant="secondary" align="right" isNumeric isFlexible>
        {currentText}
      </Text>
      <Text
        variant={isChanged ? 'secondaryStrong' : 'secondary'}
        color={isChanged ? 'default' : 'muted'}
        align="right"
        isNumeric
        isFlexible
      >
        {isChanged ? proposedText : 'Same'}
      </Text>
    </ValueColumns>
  );
}

export const DerivedValueRow = memo(UnmemoizedDerivedValueRow);

const styles = StyleSheet.create({
  row: {paddingHorizontal: ROW_PADDING, paddingVertical: SPACING.md},
});
