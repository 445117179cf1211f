import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Column, Row} from '../layout/flex';
import {useIsLargeText} from '../theme';

/** The horizontal padding of a form row in a `CardList`. */
export const ROW_PADDING = 14;

type ValueColumnsProps = {label: ReactNode; children: ReactNode};

/** A label beside its values, or above them at a large text size. */
export function ValueColumns({label, children}: ValueColumnsProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="sm" isWrapping={isLargeText}>
      <Column style={isLargeText ? styles.fullWidth : styles.label}>{label}</Column>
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
