import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from '../controls/Text';
import {Touchable} from '../controls/Touchable';
import {Column, Row} from '../layout/flex';
import {COMPACT_FONT_SCALE, SPACING} from '../theme';
import {MeterBar} from './MeterBar';
import type {MeterBarProps} from './MeterBar';

type BrokerBarRowProps = MeterBarProps & {
  /** The broker's id, or a word such as "Each". */
  label: string;
  valueText: string;
  accessibilityLabel: string;
  /** The length of the longest `label` and `valueText` of the list, which line up its bars. */
  labelLength: number;
  valueLength: number;
  /** A column before the label, such as the rack. */
  leading?: ReactNode;
  onPress?: () => void;
};

const MONO_CHARACTER_WIDTH = 8.6;
const VALUE_CHARACTER_WIDTH = 7.6;

export function BrokerBarRow({
  label,
  valueText,
  accessibilityLabel,
  labelLength,
  valueLength,
  leading,
  onPress,
  ...barProps
}: BrokerBarRowProps): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
  const isWarning = barProps.tone === 'high' || barProps.tone === 'critical';
  const content = (
    <Row gap="sm" style={styles.row}>
      {leading}
      <Text
        variant="mono"
        isCompact
        style={{minWidth: labelLength * MONO_CHARACTER_WIDTH * fontScale + SPACING.xs}}
      >
        {label}
      </Text>
      <Column isFlexible>
        <MeterBar {...barProps} />
      </Column>
      <Text
        variant={isWarning ? 'secondaryStrong' : 'secondary'}
        color={isWarning ? barProps.tone : 'muted'}
        align="right"
        isNumeric
        isCompact
        style={{minWidth: (valueLength * VALUE_CHARACTER_WIDTH + SPACING.md) * fontScale}}
      >
        {valueText}
      </Text>
    </Row>
  );
  return onPress === undefined ? (
    <View accessible role="group" aria-label={accessibilityLabel}>
      {content}
    </View>
  ) : (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
});
