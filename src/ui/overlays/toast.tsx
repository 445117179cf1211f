import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type {ToastConfig, ToastConfigParams, ToastShowParams} from 'react-native-toast-message';
import {IconButton, LinkButton} from '../controls/Button';
import type {Action} from '../controls/Button';
import {Icon} from '../controls/Icon';
import {MutedText, Text} from '../controls/Text';
import {Column, Row} from '../layout/flex';
import {createStyleHook, createSurfaceStyle, MAX_CONTENT_WIDTH, RADIUS, SPACING} from '../theme';

const SUCCESS_VISIBILITY_MS = 2_500;
const ACTION_VISIBILITY_MS = 8_000;
/** Clears the tab bar and a floating button or footer above it. */
const ACTION_TOAST_OFFSET = 136;

function showToast(title: string, message: string | undefined, options: ToastShowParams): void {
  Toast.show({text1: title, text2: message, ...options});
  AccessibilityInfo.announceForAccessibility(
    message === undefined ? title : `${title}. ${message}`,
  );
}

export function showSuccessToast(title: string, message?: string): void {
  const visibilityTime = SUCCESS_VISIBILITY_MS * (message === undefined ? 1 : 2);
  showToast(title, message, {type: 'success', visibilityTime});
}

/** A toast with a button takes touches, so it appears near the bottom, clear of the header. */
export function showActionToast(title: string, message: string | undefined, action: Action): void {
  showToast(title, message, {
    type: 'success',
    position: 'bottom',
    visibilityTime: ACTION_VISIBILITY_MS,
    props: {action},
  });
}

/** The toast stays until the user retries or dismisses it. */
export function showErrorToast(title: string, message: string, onRetry?: () => void): void {
  const action = onRetry && {label: 'Retry', onPress: onRetry};
  showToast(title, message, {type: 'error', autoHide: false, props: {action}});
}

export function hideToast(): void {
  Toast.hide();
}

function ToastCard({type, text1, text2, props}: ToastConfigParams<{action?: Action}>): ReactNode {
  const styles = useStyles();
  const isError = type === 'error';
  const {action} = props;
  const isInteractive = isError || action !== undefined;

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Row style={[styles.toast, !isInteractive && styles.passiveToast]}>
      <Icon icon={isError ? CircleAlert : CircleCheck} color={isError ? 'critical' : 'low'} />
      <Column isFlexible style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2} isCompact>
          {text1}
        </Text>
        {text2 !== undefined && (
          <MutedText numberOfLines={5} isCompact>
            {text2}
          </MutedText>
        )}
      </Column>
      {action && <LinkButton label={action.label} onPress={runAction} />}
      {isInteractive && (
        <IconButton icon={X} label="Dismiss message" color="muted" onPress={hideToast} />
      )}
    </Row>
  );
}

// The library keeps a hidden toast mounted off screen, where screen readers would still reach it.
const renderToast: ToastConfig[string] = params => params.isVisible && <ToastCard {...params} />;
const TOAST_CONFIG: ToastConfig = {success: renderToast, error: renderToast};

export function ToastHost(): ReactNode {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={top + SPACING.xs}
      bottomOffset={bottom + ACTION_TOAST_OFFSET}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  toast: {
    width: '94%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 54,
    paddingLeft: SPACING.lg,
    ...createSurfaceStyle(colors, RADIUS.card),
    // The shadow is invisible in the dark theme, so the border separates the toast from a card.
    borderColor: `${colors.textMuted}80`,
    boxShadow: '0 8px 24px rgba(12, 15, 21, 0.22)',
  },
  // Touches pass through to the header below.
  passiveToast: {pointerEvents: 'none'},
  text: {paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm},
}));
