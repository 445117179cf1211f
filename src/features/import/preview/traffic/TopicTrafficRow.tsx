import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {BYTES_PER_MEGABYTE} from '../../../../domain/limits';
import {truncateText} from '../../../../domain/text';
import type {PlannedSeries, PlannedTopicTraffic} from '../../../../importers/plan/traffic/types';
import {formatDuration, formatNumber} from '../../../../presentation/formatting';
import {
  formatByteRate,
  formatTrafficRate,
  MEASURE_LABELS,
} from '../../../../presentation/traffic/trafficText';
import {Sparkline} from '../../../../ui/charts/Sparkline';
import {CaptionText, NameText, Text} from '../../../../ui/controls/Text';
import {Column, Row} from '../../../../ui/layout/flex';
import {SPACING} from '../../../../ui/theme';

function describeEntry({series, measure, factor}: PlannedSeries): {
  label: string;
  peakText: string;
} {
  const name =
    measure === null ? truncateText(series.metricName, 12) || 'Values' : MEASURE_LABELS[measure];
  const peak = series.peak * factor;
  return {
    label: series.stepSeconds === null ? name : `${name} · ${formatDuration(series.stepSeconds)}`,
    peakText: measure === null ? formatNumber(peak) : formatTrafficRate(measure, peak),
  };
}

function describeReplacedPeak({previousPeakMBps, entries}: PlannedTopicTraffic): string | null {
  const entry = entries.find(({measure}) => measure === 'bytesIn');
  if (entry === undefined || previousPeakMBps === null) {
    return null;
  }
  const previousText = formatByteRate(previousPeakMBps * BYTES_PER_MEGABYTE);
  return previousText === describeEntry(entry).peakText
    ? null
    : `Replaces the peak of ${previousText}`;
}

/** One topic's series, each with its peak and step. */
export function TopicTrafficRow({topic}: {topic: PlannedTopicTraffic}): ReactNode {
  const replacedPeakText = describeReplacedPeak(topic);
  return (
    <Column accessible gap="sm" style={styles.row}>
      <Column>
        <NameText isCompact>{topic.topicName}</NameText>
        {replacedPeakText !== null && <CaptionText>{replacedPeakText}</CaptionText>}
      </Column>
      {topic.entries.map((entry, index) => {
        const {label, peakText} = describeEntry(entry);
        return (
          <Row key={index} gap="sm">
            <Column style={styles.figures}>
              <Text variant="secondaryStrong" isNumeric isCompact>
                {peakText}
              </Text>
              <CaptionText isCompact>{label}</CaptionText>
              {entry.series.partCount > 1 && (
                <CaptionText isCompact>
                  {`Sum of ${formatNumber(entry.series.partCount)} series`}
                </CaptionText>
              )}
            </Column>
            {entry.series.stepSeconds !== null && <Sparkline values={entry.series.values} />}
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  figures: {minWidth: 124},
});
