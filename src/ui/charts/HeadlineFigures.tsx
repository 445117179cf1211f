import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {HeadlineFigure} from '../../presentation/headlineFigure';
import {CaptionText, Text} from '../controls/Text';
import {Column, Row} from '../layout/flex';
import {SPACING} from '../theme';

/** Longer amounts use a smaller size, so that two figures fit a narrow phone. */
const MAX_DISPLAY_LENGTH = 7;

/** The large figures at the top of a card. */
export function HeadlineFigures({figures}: {figures: readonly HeadlineFigure[]}): ReactNode {
  const isLong = figures.some(
    ({amount, unit = ''}) => amount.length + unit.length / 2 > MAX_DISPLAY_LENGTH,
  );
  return (
    <Row gap="sm" align="flex-start" style={styles.figures}>
      {figures.map(({label, amount, unit, caption, tone}, index) => (
        <Column
          key={index}
          isFlexible
          accessible
          role="group"
          aria-label={`${label}: ${[amount, unit].join(' ').trim()}. ${caption}`}
        >
          <CaptionText isCompact>{label}</CaptionText>
          <Text variant={isLong ? 'title' : 'display'} color={tone} isNumeric isCompact>
            {amount}
            {unit !== undefined && (
              <Text variant="heading" color={tone} isCompact>{` ${unit}`}</Text>
            )}
          </Text>
          <CaptionText isCompact>{caption}</CaptionText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
