import {Fragment} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {RecoveryEstimate} from '../../domain/recovery/estimateRecovery';
import type {DrainResult} from '../../domain/recovery/recoveryTypes';
import {formatDuration, splitDuration} from '../../presentation/formatting';
import type {DurationPart} from '../../presentation/formatting';
import {estimateTextWidth} from '../../presentation/recovery/chartLabels';
import {
  AGGREGATE_LABEL,
  ASSIGNMENT_LABEL,
  formatDrain,
  hasDistinctEstimates,
  isUnknownDrain,
} from '../../presentation/recovery/drainText';
import {Text} from '../../ui/controls/Text';
import {useCurrentTime} from '../../ui/hooks/useCurrentTime';
import {Column, Row} from '../../ui/layout/flex';
import {SPACING} from '../../ui/theme';
import type {ForegroundColor, Tone} from '../../ui/theme';
import {formatRecoveryTime} from './estimateDetails';
import {useCompactFontScale} from './useCompactFontScale';

/** `text` is what a screen reader says for `parts`. */
type Figure = {label: string; text: string; parts: DurationPart[]; color: ForegroundColor};

const AMOUNT_FONT_SIZE = 34;
const UNIT_FONT_SIZE = 17;

/** Below one half, because the label of the other figure can be wider than its value. */
const MAX_FIGURE_SHARE = 0.44;
const MIN_FIGURE_SHARE = 0.4;

function createTextFigure(label: string, text: string, color: ForegroundColor): Figure {
  return {label, text, parts: [{amount: text, unit: ''}], color};
}

function createDrainFigure(
  label: string,
  drain: DrainResult,
  isLowerBound: boolean,
  color: Tone,
): Figure {
  const text = formatDrain(drain, isLowerBound);
  if (drain.kind === 'neverDrains' || isUnknownDrain(drain, isLowerBound)) {
    return createTextFigure(label, text, color);
  }
  const prefixParts = isLowerBound ? [{amount: '', unit: '≥'}] : [];
  return {label, text, parts: [...prefixParts, ...splitDuration(drain.drainSeconds)], color};
}

function createDeadlineFigure(deadlineSeconds: number): Figure {
  if (deadlineSeconds === 0) {
    return createTextFigure('Unread data expires', 'Now', 'critical');
  }
  return {
    label: 'Unread data expires in',
    text: formatDuration(deadlineSeconds),
    parts: splitDuration(deadlineSeconds),
    color: 'default',
  };
}

function listFigures(estimate: RecoveryEstimate, tone: Tone, now: Date): Figure[] {
  const {aggregate, assignment, isLowerBound, retention} = estimate;
  if (hasDistinctEstimates(estimate)) {
    return [
      createDrainFigure(AGGREGATE_LABEL, aggregate, isLowerBound, 'accent'),
      createDrainFigure(ASSIGNMENT_LABEL, assignment, isLowerBound, tone),
    ];
  }
  const drainFigure = createDrainFigure('Time to drain', assignment, isLowerBound, tone);
  if (retention !== null) {
    return [drainFigure, createDeadlineFigure(retention.deadlineSeconds)];
  }
  const recoveryTime = formatRecoveryTime(estimate, now);
  return recoveryTime === null || isLowerBound
    ? [drainFigure]
    : [drainFigure, createTextFigure('Caught up at', recoveryTime, 'default')];
}

function estimateFigureWidth({parts}: Figure): number {
  const amountText = parts.map(part => part.amount).join('');
  const unitText = parts.map(part => ` ${part.unit}`).join(' ');
  return (
    estimateTextWidth(amountText, AMOUNT_FONT_SIZE) + estimateTextWidth(unitText, UNIT_FONT_SIZE)
  );
}

type DrainFiguresProps = {estimate: RecoveryEstimate; tone: Tone; width: number};

/** The headline figures. They shrink together to fit `width`, and their height stays constant. */
export function DrainFigures({estimate, tone, width}: DrainFiguresProps): ReactNode {
  const figures = listFigures(estimate, tone, useCurrentTime());
  const rowWidth = width - 2 * SPACING.lg;
  // Not a percentage, which Yoga resolves against a width that includes the row's padding.
  const minWidth = rowWidth * MIN_FIGURE_SHARE;
  const columnWidth = rowWidth * (figures.length === 1 ? 1 : MAX_FIGURE_SHARE);
  const textWidth = Math.max(...figures.map(estimateFigureWidth)) * useCompactFontScale();
  const textScale = Math.min(1, columnWidth / textWidth);
  const amountStyle = [styles.part, {fontSize: AMOUNT_FONT_SIZE * textScale}];
  const unitStyle = [styles.part, {fontSize: UNIT_FONT_SIZE * textScale}];

  return (
    <Row gap="sm" align="flex-end" style={styles.figures}>
      {figures.map(({label, text, parts, color}) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${text}`}
          style={[styles.figure, {minWidth}]}
        >
          <Text variant="caption" color="muted" isCompact>
            {label}
          </Text>
          <Row gap="xs" align="baseline">
            {parts.map(({amount, unit}) => (
              <Fragment key={unit}>
                {amount !== '' && (
                  <Text variant="display" color={color} isNumeric isCompact style={amountStyle}>
                    {amount}
                  </Text>
                )}
                {unit !== '' && (
                  <Text variant="heading" color={color} isCompact style={unitStyle}>
                    {unit}
                  </Text>
                )}
              </Fragment>
            ))}
          </Row>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs},
  figure: {flexGrow: 1, flexShrink: 1},
  part: {flexShrink: 0},
});
