import type {ReactNode} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';
import {MIN_TOUCH_SIZE} from '../theme';

export type TouchableProps = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** The base of every control: minimum touch size, pressed feedback and disabled appearance. */
export function Touchable({style, ...pressableProps}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center'},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});
