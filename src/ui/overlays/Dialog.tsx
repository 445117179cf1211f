import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from '../controls/Text';
import {useKeyboardInset} from '../hooks/useKeyboardInset';
import {createStyleHook, createSurfaceStyle, SPACING} from '../theme';
import {useModalAccessibility} from './ModalBackground';

const MAX_DIALOG_WIDTH = 400;

type DialogProps = {
  title: string;
  /** Aligns the dialog with the top of the screen, clear of the keyboard. */
  hasTextInput?: boolean;
  onClose: () => void;
  children: ReactNode;
};

/**
 * A dialog that is open while it is mounted. `children` render in a portal, outside the navigation
 * and store contexts; the state of a text input must live in a child component.
 */
export function Dialog({title, hasTextInput = false, onClose, children}: DialogProps): ReactNode {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const bottomInset = Math.max(insets.bottom, useKeyboardInset());
  const maxHeight = frame.height - insets.top - bottomInset - 2 * SPACING.lg;
  // On iOS, Paper applies `maxWidth` to an inner view that it does not center.
  const width = Math.min(MAX_DIALOG_WIDTH, frame.width - 2 * SPACING.lg);
  useModalAccessibility(title);

  return (
    <Portal>
      <Modal
        visible
        // A tap outside the dialog must not discard typed text.
        dismissable={!hasTextInput}
        dismissableBackButton
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={[styles.overlay, hasTextInput && styles.topOverlay]}
        contentContainerStyle={[styles.container, {width}]}
      >
        <View role="dialog" aria-label={title} style={[styles.dialog, {maxHeight}]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}

const useStyles = createStyleHook(colors => ({
  overlay: {padding: SPACING.lg},
  topOverlay: {justifyContent: 'flex-start'},
  container: {alignSelf: 'center', borderRadius: SPACING.xl},
  dialog: createSurfaceStyle(colors, SPACING.xl),
  content: {padding: 20, gap: SPACING.sm},
}));
