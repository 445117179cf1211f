import type {ReactNode} from 'react';
import {View} from 'react-native';
import {isInternalTopic} from '../../domain/capacity/capacity';
import type {PartitionSizing} from '../../domain/capacity/partitionSizing';
import type {Assumptions, Topic} from '../../domain/schemas';
import {formatCount, formatOptionalNumber} from '../../presentation/formatting';
import {formatProducerFormula} from '../../presentation/traffic/sizingText';
import {LinkButton} from '../../ui/controls/Button';
import {CaptionText, Text} from '../../ui/controls/Text';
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

function describeFormula({topic, sizing, assumptions}: PartitionMeterProps): string {
  if ((sizing.requiredCount ?? 0) > assumptions.maxPartitionsPerTopic) {
    return `Above the limit of ${formatCount(assumptions.maxPartitionsPerTopic, 'partition')}`;
  }
  if (sizing.isDecidedByConsumers) {
    return `For consumers. Producers need ${formatOptionalNumber(sizing.producerPartitionCount)}.`;
  }
  return topic.peakMBps === null
    ? 'Needs the peak throughput'
    : formatProducerFormula(topic.peakMBps, assumptions);
}

type PartitionMeterProps = {
  /** A new topic without a count has 0 partitions. */
  topic: Topic;
  sizing: PartitionSizing;
  assumptions: Assumptions;
  onFillCount: (fieldName: 'partitions' | 'proposedPartitions', partitionCount: number) => void;
};

/** The required partition count, its formula, and how many exist. Its height is constant. */
export function PartitionMeter(props: PartitionMeterProps): ReactNode {
  const styles = useStyles();
  const {
    topic,
    sizing: {requiredCount},
    assumptions,
    onFillCount,
  } = props;
  const requiredText = formatOptionalNumber(requiredCount);
  const allowedCount = Math.min(requiredCount ?? 0, assumptions.maxPartitionsPerTopic);
  const canFillCount =
    allowedCount > Math.max(topic.partitions, topic.proposedPartitions ?? 0) &&
    !isInternalTopic(topic.name);
  const isFirstCount =
    topic.partitions === 0 || (topic.isPendingCreation && topic.proposedPartitions === null);
  const verb = isFirstCount ? 'Use' : 'Propose';

  return (
    <Column style={styles.meter}>
      <Row gap="sm" style={styles.title}>
        <Text variant="secondaryStrong" numberOfLines={1} adjustsFontSizeToFit isCompact isFlexible>
          {`Required partitions: ${requiredText}`}
        </Text>
        {canFillCount && (
          <LinkButton
            label={verb}
            accessibilityLabel={`${verb} ${formatCount(allowedCount, 'partition')}`}
            onPress={() =>
              onFillCount(isFirstCount ? 'partitions' : 'proposedPartitions', allowedCount)
            }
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
      <CaptionText numberOfLines={1} adjustsFontSizeToFit isCompact>
        {describeFormula(props)}
      </CaptionText>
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
