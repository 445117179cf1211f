import type {ReactNode} from 'react';
import {View} from 'react-native';
import {
  calculatePlannedPeakMBps,
  calculateRequiredPartitions,
  isInternalTopic,
} from '../../domain/capacity/capacity';
import type {Assumptions, Topic} from '../../domain/schemas';
import {
  formatCount,
  formatNumber,
  formatOptionalNumber,
  formatPercent,
} from '../../presentation/formatting';
import {LinkButton} from '../../ui/controls/Button';
import {Text} from '../../ui/controls/Text';
import {Column, Row} from '../../ui/layout/flex';
import {createStyleHook, MIN_TOUCH_SIZE, SPACING} from '../../ui/theme';

/** Above this count the meter has two proportional bars instead of one cell per partition. */
const MAX_CELL_COUNT = 24;

function listCells(
  partitionCount: number,
  requiredCount: number,
): {size: number; isMissing: boolean}[] {
  const totalCount = Math.max(partitionCount, requiredCount);
  if (totalCount <= MAX_CELL_COUNT) {
    return Array.from({length: totalCount}, (_, index) => ({
      size: 1,
      isMissing: index >= partitionCount,
    }));
  }
  return [
    {size: partitionCount, isMissing: false},
    {size: totalCount - partitionCount, isMissing: true},
  ].filter(cell => cell.size > 0);
}

function describeFormula(peakMBps: number | null, assumptions: Assumptions): string {
  if (peakMBps === null) {
    return 'Needs the peak throughput';
  }
  const {perPartitionMBps, targetUtilization, growthPercent} = assumptions;
  const peakText = `${formatNumber(calculatePlannedPeakMBps(peakMBps, assumptions))} MB/s`;
  const growthText = growthPercent > 0 ? ' with growth' : '';
  return `${peakText}${growthText} ÷ (${formatNumber(perPartitionMBps)} MB/s × ${formatPercent(targetUtilization)})`;
}

type PartitionMeterProps = {
  topic: Topic;
  assumptions: Assumptions;
  onPropose: (partitionCount: number) => void;
};

/** The required partition count, its formula, and how many exist. Its height is constant. */
export function PartitionMeter({topic, assumptions, onPropose}: PartitionMeterProps): ReactNode {
  const styles = useStyles();
  const requiredCount = calculateRequiredPartitions(topic.peakMBps, assumptions);
  const requiredText = formatOptionalNumber(requiredCount);
  const canPropose =
    requiredCount !== null &&
    requiredCount > Math.max(topic.partitions, topic.proposedPartitions ?? 0) &&
    !isInternalTopic(topic.name);

  return (
    <Column style={styles.meter}>
      <Row gap="sm" style={styles.title}>
        <Text variant="secondaryStrong" numberOfLines={1} adjustsFontSizeToFit isCompact isFlexible>
          {`Required partitions: ${requiredText}`}
        </Text>
        {canPropose && (
          <LinkButton
            label="Propose"
            accessibilityLabel={`Propose ${requiredText} partitions`}
            onPress={() => onPropose(requiredCount)}
          />
        )}
      </Row>
      <View
        accessible
        role="img"
        aria-label={`Has ${formatCount(topic.partitions, 'partition')}`}
        style={styles.cells}
      >
        {listCells(topic.partitions, requiredCount ?? 0).map(({size, isMissing}, index) => (
          <View key={index} style={[styles.cell, isMissing && styles.missingCell, {flex: size}]} />
        ))}
      </View>
      <Text variant="caption" color="muted" numberOfLines={1} adjustsFontSizeToFit isCompact>
        {describeFormula(topic.peakMBps, assumptions)}
      </Text>
    </Column>
  );
}

const useStyles = createStyleHook(colors => ({
  meter: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
  title: {minHeight: MIN_TOUCH_SIZE},
  cells: {flexDirection: 'row', gap: 3, marginBottom: SPACING.sm},
  cell: {
    height: 18,
    minWidth: 4,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: 4,
    backgroundColor: colors.accent,
  },
  missingCell: {borderStyle: 'dashed', backgroundColor: colors.accentMuted},
}));
