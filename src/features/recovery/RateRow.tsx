import type {ReactNode} from 'react';
import {calculateConsumeRate, calculateNetRate} from '../../domain/recovery/drainFormula';
import type {RecoveryPlan} from '../../domain/recovery/recoveryTypes';
import {formatCompactNumber, formatMessageRate, formatNumber} from '../../presentation/formatting';
import {estimateTextWidth} from '../../presentation/recovery/chartLabels';
import {Text} from '../../ui/controls/Text';
import {Column, Row} from '../../ui/layout/flex';
import {createStyleHook, SPACING} from '../../ui/theme';
import {useCompactFontScale} from './useCompactFontScale';

const VALUE_FONT_SIZE = 15;
const UNIT_WIDTH = 50;

function formatRateAmount(rate: number): string {
  const magnitude = Math.abs(rate);
  if (magnitude >= 100_000) {
    return formatCompactNumber(rate);
  }
  return formatNumber(rate, magnitude >= 1_000 ? 0 : 2);
}

/** Where three units do not fit in `width`, only the last rate has one. */
export function RateRow({plan, width}: {plan: RecoveryPlan; width: number}): ReactNode {
  const styles = useStyles();
  const consumeRate = calculateConsumeRate(plan);
  const netRate = calculateNetRate(consumeRate, plan.produceRate);
  const rates = [
    {label: 'Consume', rate: consumeRate, color: 'default'},
    {label: 'Produce', rate: plan.produceRate, color: 'default'},
    {label: 'Net', rate: netRate, color: netRate > 0 ? 'default' : 'critical'},
  ] as const;
  const amountsText = rates.map(({rate}) => formatRateAmount(rate)).join('');
  const fullWidth = estimateTextWidth(amountsText, VALUE_FONT_SIZE) + rates.length * UNIT_WIDTH;
  const showsAllUnits = fullWidth * useCompactFontScale() <= width - 2 * SPACING.lg;

  return (
    <Row gap="sm" align="flex-start" style={styles.row}>
      {rates.map(({label, rate, color}, index) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${formatMessageRate(rate)}`}
          style={[styles.rate, index === rates.length - 1 && styles.lastRate]}
        >
          <Text variant="caption" color="muted" isCompact>
            {label}
          </Text>
          <Row align="baseline" isWrapping style={styles.amount}>
            <Text variant="bodyStrong" color={color} isNumeric isCompact>
              {formatRateAmount(rate)}
            </Text>
            {(showsAllUnits || index === rates.length - 1) && (
              <Text variant="caption" color="muted" isCompact>
                msgs/s
              </Text>
            )}
          </Row>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  rate: {flexGrow: 1},
  lastRate: {flexShrink: 1},
  amount: {columnGap: SPACING.xs},
}));
