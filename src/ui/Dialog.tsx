import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from './Text';
import {createStyleHook, SPACING} from './theme';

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
  const {top, bottom} = useSafeAreaInsets();
  const maxHeight = useSafeAreaFrame().height - top - bottom - 2 * SPACING.lg;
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
        contentContainerStyle={styles.container}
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
  container: {width: '100%', maxWidth: 400, alignSelf: 'center', borderRadius: SPACING.xl},
  dialog: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: SPACING.xl,
    backgroundColor: colors.surface,
  },
  content: {padding: 20, gap: SPACING.sm},
}));
