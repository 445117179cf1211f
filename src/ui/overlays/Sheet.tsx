import X from 'lucide-react-native/icons/x';
import {useEffect} from 'react';
import type {ReactNode} from 'react';
import {Keyboard, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../controls/Button';
import {Text} from '../controls/Text';
import {useKeyboardInset} from '../hooks/useKeyboardInset';
import {Row} from '../layout/flex';
import {createStyleHook, MAX_CONTENT_WIDTH, SPACING} from '../theme';
import {useModalAccessibility} from './ModalBackground';

type SheetProps = {
  title: string;
  /** Uses the full height of the screen, which a virtualized list or a search field needs. */
  isFullHeight?: boolean;
  onClose: () => void;
  children: ReactNode;
};

/**
 * A bottom sheet that is open while it is mounted. `children` render in a portal, outside the
 * navigation and store contexts.
 */
export function Sheet({title, isFullHeight = false, onClose, children}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  const maxHeight = useSafeAreaFrame().height - insets.top - SPACING.lg;
  const sizeStyle = {
    maxHeight,
    height: isFullHeight ? maxHeight : undefined,
    paddingBottom: isFullHeight ? keyboardInset : Math.max(insets.bottom, SPACING.sm),
  };
  useModalAccessibility(title);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <Modal visible onDismiss={onClose} overlayAccessibilityLabel="Dismiss" style={styles.overlay}>
        <View role="dialog" aria-label={title} style={[styles.sheet, sizeStyle]}>
          <Row style={styles.titleRow}>
            <Text role="heading" variant="heading" numberOfLines={2} isCompact isFlexible>
              {title}
            </Text>
            <IconButton icon={X} label={`Close ${title}`} color="muted" onPress={onClose} />
          </Row>
          {children}
        </View>
      </Modal>
    </Portal>
  );
}

const useStyles = createStyleHook(colors => ({
  overlay: {justifyContent: 'flex-end', marginBottom: 0},
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: SPACING.xl,
    borderTopRightRadius: SPACING.xl,
    backgroundColor: colors.surface,
  },
  titleRow: {paddingLeft: SPACING.lg, paddingRight: 6, paddingVertical: SPACING.sm},
}));
