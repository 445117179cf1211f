import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ViewProps} from 'react-native';
import {SPACING} from '../theme';

type StackProps = ViewProps & {
  gap?: keyof typeof gapStyles;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
};

function createViewProps({
  gap,
  align,
  justify,
  isFlexible = false,
  style,
  ...viewProps
}: StackProps): ViewProps {
  return {
    ...viewProps,
    style: [
      gap && gapStyles[gap],
      align && alignStyles[align],
      justify && justifyStyles[justify],
      isFlexible && styles.flexible,
      style,
    ],
  };
}

export function Column(props: StackProps): ReactNode {
  return <View {...createViewProps(props)} />;
}

export function Row({
  align = 'center',
  isWrapping = false,
  style,
  ...stackProps
}: StackProps & {isWrapping?: boolean}): ReactNode {
  const rowStyle = [styles.row, isWrapping && styles.wrapping, style];
  return <View {...createViewProps({...stackProps, align, style: rowStyle})} />;
}

const gapStyles = StyleSheet.create({
  xs: {gap: SPACING.xs},
  sm: {gap: SPACING.sm},
  md: {gap: SPACING.md},
  lg: {gap: SPACING.lg},
  xl: {gap: SPACING.xl},
});

const alignStyles = StyleSheet.create({
  'flex-start': {alignItems: 'flex-start'},
  'flex-end': {alignItems: 'flex-end'},
  center: {alignItems: 'center'},
  baseline: {alignItems: 'baseline'},
  stretch: {alignItems: 'stretch'},
});

const justifyStyles = StyleSheet.create({
  'flex-start': {justifyContent: 'flex-start'},
  'flex-end': {justifyContent: 'flex-end'},
  center: {justifyContent: 'center'},
  'space-between': {justifyContent: 'space-between'},
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrapping: {flexWrap: 'wrap'},
  flexible: {flex: 1},
});
