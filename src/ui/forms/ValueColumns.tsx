import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ViewProps} from 'react-native';
import {Text} from '../controls/Text';
import {Row} from '../layout/flex';
import {SPACING, useIsLargeText} from '../theme';

/** The horizontal padding of a form row in a `CardList`. */
export const ROW_PADDING = SPACING.lg;

type ValueColumnsProps = ViewProps & {
  /** A string gets the standard label style; any other node is rendered as it is. */
  label: ReactNode;
};

/** A label beside its values, or above them at a large text size. */
export function ValueColumns({label, children, ...viewProps}: ValueColumnsProps): ReactNode {
  const isLargeText = useIsLargeText();
  const Label = typeof label === 'string' ? Text : View;
  return (
    <Row {...viewProps} gap="sm" isWrapping={isLargeText}>
      <Label style={isLargeText ? styles.fullWidth : styles.label}>{label}</Label>
      <Row gap="sm" style={isLargeText ? styles.fullWidth : styles.values}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {flex: 1},
  values: {width: '62%', maxWidth: 184},
  fullWidth: {width: '100%'},
});
