import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStyleHook, RADIUS, SPACING} from '../theme';
import {Text} from './Text';

/** A selectable command, formula or file excerpt. */
export function CodeBlock({text}: {text: string}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <Text variant="monoSmall" selectable>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  block: {padding: SPACING.md, borderRadius: RADIUS.control, backgroundColor: colors.surfaceMuted},
}));
