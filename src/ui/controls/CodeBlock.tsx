import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStyleHook, RADIUS, SPACING} from '../theme';
import {CopyButton} from './CopyButton';
import {Text} from './Text';

type CodeBlockProps = {text: string; hasCopyButton?: boolean};

/** A selectable command, formula or file excerpt. */
export function CodeBlock({text, hasCopyButton = true}: CodeBlockProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <Text variant="monoSmall" selectable style={styles.text}>
        {text}
      </Text>
      {hasCopyButton && (
        <View style={styles.footer}>
          <CopyButton text={text} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  block: {borderRadius: RADIUS.control, backgroundColor: colors.surfaceMuted},
  text: {margin: SPACING.md},
  // Below the text, because a command's lines need the whole width of a narrow phone.
  footer: {alignItems: 'flex-end', marginTop: -SPACING.lg},
}));
