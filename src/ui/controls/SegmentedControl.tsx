import {memo} from 'react';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStyleHook, RADIUS, SPACING, useIsLargeText} from '../theme';
import type {ChoiceProps} from './choice';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** More segments of equal width would break their labels on a narrow phone. */
const MAX_EQUAL_SEGMENT_COUNT = 3;

function UnmemoizedSegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & {label: string}): ReactNode {
  const styles = useStyles();
  const isContentSized = useIsLargeText() || options.length > MAX_EQUAL_SEGMENT_COUNT;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={isContentSized ? styles.contentSizedTarget : styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="secondaryStrong"
                color={isSelected ? 'default' : 'muted'}
                align="center"
                isCompact
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export const SegmentedControl = memo(
  UnmemoizedSegmentedControl,
) as typeof UnmemoizedSegmentedControl;

const useStyles = createStyleHook(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  target: {flex: 1, padding: 3},
  contentSizedTarget: {flexGrow: 1, padding: 3},
  segment: {flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.xs, borderRadius: 9},
  selectedSegment: {borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
}));
