import {memo} from 'react';
import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {Chip} from 'react-native-paper';
import {COMPACT_FONT_SCALE, createStyleHook, SPACING, TYPOGRAPHY} from '../theme';
import type {ChoiceProps} from './choice';

/** A scrolling row of exclusive filters. It extends over its parent's standard side margins. */
function UnmemoizedFilterChips<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map(option => (
        <Chip
          key={option.value}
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
