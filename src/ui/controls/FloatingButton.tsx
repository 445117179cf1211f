import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useBottomInset} from '../hooks/useBottomInset';
import {createStyleHook, RADIUS, SPACING} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export const FLOATING_BUTTON_SIZE = 56;

type FloatingButtonProps = {label: string; onPress: () => void; showsLabel?: boolean};

/** The "add" action of a list. Render it as the last child of `Screen`. */
export function FloatingButton({
  label,
  onPress,
  showsLabel = false,
}: FloatingButtonProps): ReactNode {
  const styles = useStyles();
  const bottom = useBottomInset() + SPACING.lg;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, {bottom}]}>
      <Icon icon={Plus} size={24} color="onAccent" />
      {showsLabel && (
        <Text variant="bodyStrong" color="onAccent" isCompact style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    height: FLOATING_BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accent,
    boxShadow: '0 6px 16px rgba(12, 15, 21, 0.28)',
  },
  label: {marginLeft: SPACING.sm, marginRight: SPACING.xs},
}));
