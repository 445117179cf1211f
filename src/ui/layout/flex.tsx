import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ViewProps, ViewStyle} from 'react-native';
import {SPACING} from '../theme';

type StackProps = ViewProps & {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
};

export function Column({
  gap,
  align,
  justify,
  isFlexible = false,
  style,
  ...viewProps
}: StackProps): ReactNode {
  const layoutStyle = {gap: gap && SPACING[gap], alignItems: align, justifyContent: justify};
  return <View {...viewProps} style={[layoutStyle, isFlexible && styles.flexible, style]} />;
}

export function Row({
  isWrapping = false,
  style,
  ...stackProps
}: StackProps & {isWrapping?: boolean}): ReactNode {
  return (
    <Column
      align="center"
      {...stackProps}
      style={[styles.row, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrapping: {flexWrap: 'wrap'},
  flexible: {flex: 1},
});
