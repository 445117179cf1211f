import Activity from 'lucide-react-native/icons/activity';
import {memo, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../app/routes';
import type {ConsumerRate} from '../../domain/capacity/partitionSizing';
import {TRAFFIC_MEASURES} from '../../domain/schemas';
import type {Assumptions, Topic, TrafficMeasure, TrafficSummary} from '../../domain/schemas';
import {formatDate} from '../../presentation/dateFormatting';
import {
  describeTrafficPeriod,
  formatHourOfDay,
  formatTrafficRate,
  MEASURE_LABELS,
} from '../../presentation/traffic/trafficText';
import {SegmentedControl} from '../../ui/controls/SegmentedControl';
import {CaptionText, Text} from '../../ui/controls/Text';
import {useCurrentTime} from '../../ui/hooks/useCurrentTime';
import {Card, CardList} from '../../ui/layout/Card';
import {Column, Row} from '../../ui/layout/flex';
import {ListRow} from '../../ui/layout/ListRow';
import {Section} from '../../ui/layout/Section';
import {getForegroundColor, SPACING, useColors} from '../../ui/theme';
import {describeDailyTraffic} from './dailyTraffic';
import {HourlyBarChart} from './HourlyBarChart';

type DailyTrafficSectionProps = {
  topic: Topic;
  slowestGroup: ConsumerRate | null;
  assumptions: Assumptions;
};

function DailyTrafficChart({
  measure,
  summary,
  ...input
}: DailyTrafficSectionProps & {measure: TrafficMeasure; summary: TrafficSummary}): ReactNode {
  const colors = useColors();
  const [selectedHour, setSelectedHour] = useState<number | null>(null);
  const now = useCurrentTime();
  const {capacity, legend, headline, isOverCapacity} = describeDailyTraffic(
    measure,
    summary,
    input,
  );

  function describeHour(hour: number): string {
    const mean = summary.hourlyMeans[hour] ?? null;
    return `${formatHourOfDay(hour)} · ${mean === null ? 'no data' : formatTrafficRate(measure, mean)}`;
  }

  return (
    <>
      <Text
        variant="bodyStrong"
        color={isOverCapacity && selectedHour === null ? 'high' : 'default'}
        isNumeric
      >
        {selectedHour === null ? headline : describeHour(selectedHour)}
      </Text>
      <HourlyBarChart
        hourlyMeans={summary.hourlyMeans}
        capacity={capacity}
        lines={legend.filter(line => line.isDrawn)}
        summary={`${MEASURE_LABELS[measure]} by hour of the day. ${headline}.`}
        selectedHour={selectedHour}
        onSelectHour={setSelectedHour}
      />
      <Row isWrapping style={styles.legend}>
        {legend.map(({label, value, color, isDrawn}) => (
          <Column accessible key={label}>
            <Row gap="xs">
              {isDrawn && (
                <View
                  style={[styles.swatch, {backgroundColor: getForegroundColor(colors, color)}]}
                />
              )}
              <CaptionText>{label}</CaptionText>
            </Row>
            <Text variant="secondaryStrong" isNumeric>
              {formatTrafficRate(measure, value)}
            </Text>
          </Column>
        ))}
      </Row>
      <CaptionText>
        {`Mean ${formatTrafficRate(measure, summary.mean)}, from ${describeTrafficPeriod(summary)} to ${formatDate(summary.periodEnd, now)}. Hours are in ${summary.timeZone}.`}
      </CaptionText>
    </>
  );
}

function UnmemoizedImportTrafficCard(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <CardList>
      <ListRow
        icon={Activity}
        title="Import traffic"
        description="From Grafana, Prometheus, CloudWatch, Datadog or Confluent Cloud"
        onPress={() => navigation.navigate('Import', {isIncident: false, need: 'traffic'})}
      />
    </CardList>
  );
}

const ImportTrafficCard = memo(UnmemoizedImportTrafficCard);

export function DailyTrafficSection(props: DailyTrafficSectionProps): ReactNode {
  const {traffic} = props.topic;
  const measures = TRAFFIC_MEASURES.filter(candidate => traffic?.[candidate]);
  const [selectedMeasure, setSelectedMeasure] = useState<TrafficMeasure>();
  const measure = selectedMeasure ?? measures[0] ?? 'bytesIn';
  const summary = traffic?.[measure];
  return (
    <Section title="Daily curve">
      {summary ? (
        <Card isPadded>
          {measures.length > 1 && (
            <SegmentedControl
              label="Measure"
              options={measures.map(value => ({
                value,
                label: value === 'messagesIn' ? 'Messages' : MEASURE_LABELS[value],
              }))}
              value={measure}
              onChange={setSelectedMeasure}
            />
          )}
          <DailyTrafficChart {...props} measure={measure} summary={summary} />
        </Card>
      ) : (
        <ImportTrafficCard />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  legend: {columnGap: SPACING.lg, rowGap: SPACING.sm},
  swatch: {width: 10, height: 2, borderRadius: 1},
});
