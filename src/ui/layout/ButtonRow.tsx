import {Children} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row} from './flex';

/** Shares the width between its buttons, and wraps them when their labels do not fit. */
export function ButtonRow({children}: {children: ReactNode}): ReactNode {
  return (
    <Row gap="sm" isWrapping>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({cell: {flexGrow: 1, minWidth: '40%', maxWidth: '100%'}});
