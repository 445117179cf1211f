import {memo, useEffect, useRef} from 'react';
import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import type {ScrollViewInstance, ViewInstance} from 'react-native';
import {Chip} from 'react-native-paper';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {
  COMPACT_FONT_SCALE,
  createStyleHook,
  MAX_CONTENT_WIDTH,
  SPACING,
  TYPOGRAPHY,
} from '../theme';
import type {ChoiceProps} from './choice';

/** A scrolling row of exclusive filters. It extends over its parent's standard side margins. */
function UnmemoizedFilterChips<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const selectedChipRef = useRef<ViewInstance>(null);
  const isMountedRef = useRef(false);
  const viewportWidth = Math.min(useSafeAreaFrame().width, MAX_CONTENT_WIDTH);

  // Centers the selected chip, which can be off screen when the caller selects it.
  useEffect(() => {
    const content = scrollViewRef.current?.getInnerViewRef();
    const animated = isMountedRef.current;
    isMountedRef.current = true;
    if (content) {
      selectedChipRef.current?.measureLayout(content, (x, _y, width) =>
        scrollViewRef.current?.scrollTo({
          x: Math.max(0, x - (viewportWidth - width) / 2),
          animated,
        }),
      );
    }
  }, [value, viewportWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map(option => (
        <View key={option.value} ref={option.value === value ? selectedChipRef : undefined}>
          <Chip
            accessibilityRole="tab"
            selected={option.value === value}
            showSelectedCheck={false}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            onPress={() => onChange(option.value)}
            style={styles.chip}
            textStyle={[styles.label, option.value === value && styles.selectedLabel]}
          >
            {option.label}
          </Chip>
        </View>
      ))}
    </ScrollView>
  );
}

export const FilterChips = memo(UnmemoizedFilterChips) as typeof UnmemoizedFilterChips;

const useStyles = createStyleHook(colors => ({
  scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg},
  content: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
  // The chip is the 44 pt touch target; its label draws the 34 pt outline.
  chip: {borderRadius: 22, backgroundColor: colors.background},
  label: {
    ...TYPOGRAPHY.secondary,
    fontWeight: '500',
    letterSpacing: 0,
    textAlign: 'center',
    minWidth: 44,
    marginLeft: 0,
    marginRight: 0,
    marginVertical: 5,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 17,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  selectedLabel: {borderColor: colors.text, backgroundColor: colors.text, color: colors.surface},
}));
