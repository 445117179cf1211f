import {memo, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Column} from '../layout/flex';
import {OptionSheet} from '../overlays/OptionSheet';
import {SPACING} from '../theme';
import {SelectButton} from './fields';
import {ROW_PADDING, ValueColumns} from './ValueColumns';

type SelectRowProps<Value> = {
  label: string;
  /** Distinguishes rows with the same `label` for screen readers. */
  accessibilityLabel?: string;
  options: readonly {label: string; description?: string; value: Value}[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

/** A dropdown row of a `CardList`. It is marked as invalid until `value` is one of `options`. */
function UnmemoizedSelectRow<Value>({
  label,
  accessibilityLabel = label,
  options,
  value,
  onChange,
}: SelectRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <View style={styles.row}>
      <ValueColumns label={label}>
        <Column isFlexible>
          <SelectButton
            label={accessibilityLabel}
            value={selectedOption?.label ?? null}
            hasError={selectedOption === undefined}
            onPress={() => setIsOpen(true)}
          />
        </Column>
      </ValueColumns>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

export const SelectRow = memo(UnmemoizedSelectRow) as typeof UnmemoizedSelectRow;

const styles = StyleSheet.create({
  row: {paddingHorizontal: ROW_PADDING, paddingVertical: SPACING.sm},
});
