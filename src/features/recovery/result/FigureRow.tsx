import {Fragment, memo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {DurationPart} from '../../../presentation/formatting';
import {estimateTextWidth} from '../../../presentation/recovery/chartLabels';
import {Text} from '../../../ui/controls/Text';
import {useCompactFontScale} from '../../../ui/hooks/useCompactFontScale';
import {Column, Row} from '../../../ui/layout/flex';
import {SPACING} from '../../../ui/theme';
import type {ForegroundColor} from '../../../ui/theme';

/** `text` is what a screen reader says for `parts`. */
export type Figure = {
  label: string;
  text: string;
  parts: DurationPart[];
  caption: string;
  color: ForegroundColor;
};

const AMOUNT_FONT_SIZE = 34;
const UNIT_FONT_SIZE = 17;
const AMOUNT_HEIGHT = 38;

/** A narrower column gets smaller labels. */
const MIN_CAPTION_WIDTH = 140;

function estimateFigureWidth(parts: readonly DurationPart[]): number {
  const amountText = parts.map(part => part.amount).join('');
  const unitText = parts.map(part => ` ${part.unit}`).join(' ');
  return (
    estimateTextWidth(amountText, AMOUNT_FONT_SIZE) + estimateTextWidth(unitText, UNIT_FONT_SIZE)
  );
}

type FigureColumnProps = Figure & {width: number};

function UnmemoizedFigureColumn({
  label,
  text,
  parts,
  caption,
  color,
  width,
}: FigureColumnProps): ReactNode {
  const fontScale = useCompactFontScale();
  const captionVariant = width / fontScale < MIN_CAPTION_WIDTH ? 'tabLabel' : 'caption';
  const textScale = Math.min(1, width / (estimateFigureWidth(parts) * fontScale));
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${text}`}
      accessibilityHint={caption}
      isFlexible
    >
      <Text variant={captionVariant} color="muted" numberOfLines={1} adjustsFontSizeToFit isCompact>
        {label}
      </Text>
      <Row gap="xs" align="baseline" style={{height: AMOUNT_HEIGHT * fontScale}}>
        {parts.map(({amount, unit}, partIndex) => (
          <Fragment key={partIndex}>
            {amount !== '' && (
              <Text
                variant="display"
                color={color}
                isNumeric
                isCompact
                style={[styles.part, {fontSize: AMOUNT_FONT_SIZE * textScale}]}
              >
                {amount}
              </Text>
            )}
            {unit !== '' && (
              <Text
                variant="heading"
                color={color}
                isCompact
                style={[styles.part, {fontSize: UNIT_FONT_SIZE * textScale}]}
              >
                {unit}
              </Text>
            )}
          </Fragment>
        ))}
      </Row>
      <Text variant={captionVariant} color="muted" numberOfLines={1} adjustsFontSizeToFit isCompact>
        {caption || '\u00a0'}
      </Text>
    </Column>
  );
}

/** A drag changes one figure of the row. `parts` is a new array each time, so it is compared by value. */
const FigureColumn = memo(
  UnmemoizedFigureColumn,
  (previous, next) => JSON.stringify(previous) === JSON.stringify(next),
);

/** Headline figures in equal columns. Each shrinks to fit, and their height stays constant. */
export function FigureRow({
  figures,
  width,
}: {
  figures: readonly Figure[];
  width: number;
}): ReactNode {
  const columnWidth = (width - 2 * SPACING.lg) / figures.length;
  return (
    <Row gap="xs" align="flex-start" style={styles.row}>
      {figures.map((figure, index) => (
        <FigureColumn key={index} {...figure} width={columnWidth} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingTop: 10, paddingBottom: 6},
  part: {flexShrink: 0},
});
