import type {ReactNode, Ref} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import type {ScrollViewInstance, ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook, MAX_CONTENT_WIDTH, SPACING} from './theme';
import {useBottomInset} from './useBottomInset';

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
    // The header is inside this view, so no keyboardVerticalOffset is needed.
    <KeyboardAvoidingView
      behavior="padding"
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

/** The scrolling body of a screen, with the standard margins and spacing between its children. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps & {ref?: Ref<ScrollViewInstance>}): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + SPACING.lg;
  return (
    <ScrollView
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
