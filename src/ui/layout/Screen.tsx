import {useRef} from 'react';
import type {ReactNode, RefObject} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import type {ScrollViewInstance, ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBottomInset} from '../hooks/useBottomInset';
import {useScrollToFocusedInput} from '../hooks/useScrollToFocusedInput';
import {createStyleHook, MAX_CONTENT_WIDTH, SPACING} from '../theme';

type ScreenProps = {
  header?: ReactNode;
  /** The primary actions. They stay above the keyboard and the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
};

/** Applies safe areas, keyboard avoidance and the centered column of tablets. */
export function Screen({header, footer, children}: ScreenProps): ReactNode {
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  const footerPadding = Math.max(useBottomInset(), SPACING.sm);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard may cover the part of the footer that only clears the home indicator.
      keyboardVerticalOffset={footer ? SPACING.sm - footerPadding : 0}
      style={[styles.screen, {paddingTop: top, paddingLeft: left, paddingRight: right}]}
    >
      <View style={[styles.column, styles.body]}>
        {header}
        {children}
      </View>
      {footer && (
        <View style={[styles.footer, {paddingBottom: footerPadding}]}>
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

type ScrollContentProps = Omit<ScrollViewProps, 'onLayout' | 'onContentSizeChange'> & {
  ref?: RefObject<ScrollViewInstance | null>;
};

/** The scrolling body of a screen, with the standard margins and spacing between its children. */
export function ScrollContent({
  ref,
  contentContainerStyle,
  ...scrollProps
}: ScrollContentProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + SPACING.lg;
  const defaultRef = useRef<ScrollViewInstance>(null);
  const scrollViewRef = ref ?? defaultRef;
  const scrollToFocusedInput = useScrollToFocusedInput(scrollViewRef);
  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={scrollToFocusedInput}
      onContentSizeChange={scrollToFocusedInput}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
      {...scrollProps}
      contentContainerStyle={[styles.scrollContent, {paddingBottom}, contentContainerStyle]}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  column: {width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center'},
  body: {flex: 1},
  footer: {borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface},
  footerContent: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.sm},
  scrollContent: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, gap: SPACING.md},
}));
