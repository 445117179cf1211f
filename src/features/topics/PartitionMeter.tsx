import type {ReactNode} from 'react';
import {View} from 'react-native';
import {calculatePlannedPeakMBps, calculateRequiredPartitions} from '../../domain/capacity';
import {formatNumber, formatPercent} from '../../domain/formatting';
import type {Assumptions, Topic} from '../../domain/schemas';
import {CardNote} from '../../ui/Card';
import {Column, Row} from '../../ui/layout';
import {Text} from '../../ui/Text';
import {createStyleHook, SPACING} from '../../ui/theme';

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

/** The required partition count, its formula, and how many of those partitions exist. */
export function PartitionMeter({
  topic,
  assumptions,
}: {
  topic: Topic;
  assumptions: Assumptions;
}): ReactNode {
  const styles = useStyles();
  const requiredCount = calculateRequiredPartitions(topic.peakMBps, assumptions);
  if (topic.peakMBps === null || requiredCount === null) {
    return <CardNote text="Enter the peak throughput to see the required partitions." />;
  }
  const {perPartitionMBps, targetUtilization, growthPercent} = assumptions;
  const peakText = formatNumber(calculatePlannedPeakMBps(topic.peakMBps, assumptions));

  return (
    <Column gap="sm" style={styles.meter}>
      <Row justify="space-between" isWrapping style={styles.labels}>
        <Text variant="secondaryStrong">{`Required partitions: ${formatNumber(requiredCount)}`}</Text>
        <Text variant="secondary" color="muted">
          {`${peakText} ÷ (${formatNumber(perPartitionMBps)} × ${formatPercent(targetUtilization)})`}
        </Text>
      </Row>
      <View
        accessible
        role="img"
        aria-label={`Has ${topic.partitions} of ${requiredCount} required partitions`}
        style={styles.cells}
      >
        {listCells(topic.partitions, requiredCount).map(({size, isMissing}, index) => (
          <View key={index} style={[styles.cell, isMissing && styles.missingCell, {flex: size}]} />
        ))}
      </View>
      {growthPercent > 0 && (
        <Text
          variant="caption"
          color="muted"
        >{`The peak includes ${formatNumber(growthPercent)}% growth.`}</Text>
      )}
    </Column>
  );
}

const useStyles = createStyleHook(colors => ({
  meter: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  labels: {columnGap: SPACING.sm},
  cells: {flexDirection: 'row', gap: 3},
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
