import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../../app/routes';
import type {ClusterAnalysis} from '../../../domain/cluster/analysisTypes';
import {hasTypedCountsOnly} from '../../../domain/cluster/clusterModel';
import {groupByKey} from '../../../domain/groupByKey';
import {compareCodeUnits} from '../../../domain/text';
import {BROKER_METRIC_LABELS, createBrokerChart} from '../../../presentation/cluster/brokerBars';
import type {BrokerBar, BrokerChart, BrokerMetric} from '../../../presentation/cluster/brokerBars';
import {formatCount} from '../../../presentation/formatting';
import type {Tone} from '../../../presentation/palette';
import {CaveatList} from '../../../records/CaveatList';
import {BrokerBarRow} from '../../../ui/charts/BrokerBarRow';
import {LinkButton} from '../../../ui/controls/Button';
import type {ChoiceProps} from '../../../ui/controls/choice';
import {Icon} from '../../../ui/controls/Icon';
import {CaptionText, Text} from '../../../ui/controls/Text';
import {Touchable} from '../../../ui/controls/Touchable';
import {useCompactFontScale} from '../../../ui/hooks/useCompactFontScale';
import {Divider} from '../../../ui/layout/Card';
import {Column, Row} from '../../../ui/layout/flex';
import {OptionSheet} from '../../../ui/overlays/OptionSheet';
import {SPACING} from '../../../ui/theme';

/** A larger cluster shows its highest bars first. */
const MAX_COLLAPSED_BAR_COUNT = 12;

const NO_RACK_TEXT = 'No rack';
/** The length of "eu-central-1a". A longer rack name wraps. */
const MAX_RACK_LENGTH = 13;
const RACK_CHARACTER_WIDTH = 6.4;

const METRIC_OPTIONS = (Object.keys(BROKER_METRIC_LABELS) as BrokerMetric[]).map(value => ({
  value,
  label: BROKER_METRIC_LABELS[value],
}));

function groupBarsByRack(bars: readonly BrokerBar[]): [string | null, BrokerBar[]][] {
  const sortedBars = bars.slice().sort((left, right) => left.load.broker.id - right.load.broker.id);
  return Array.from(groupByKey(sortedBars, bar => bar.load.broker.rack)).sort(
    ([left], [right]) =>
      Number(left === null) - Number(right === null) || compareCodeUnits(left ?? '', right ?? ''),
  );
}

function getValueText({load, valueText}: BrokerBar): string {
  return load.broker.isFenced ? 'Down' : valueText;
}

function getBarTone({load, isOverLimit}: BrokerBar): Tone {
  if (load.broker.isFenced) {
    return 'critical';
  }
  return isOverLimit ? 'high' : 'accent';
}

function RackGroups({bars, limitFraction}: Pick<BrokerChart, 'bars' | 'limitFraction'>): ReactNode {
  const navigation = useAppNavigation();
  const labelLength = Math.max(...bars.map(bar => String(bar.load.broker.id).length));
  const valueLength = Math.max(...bars.map(bar => getValueText(bar).length));
  const fontScale = useCompactFontScale();
  const hasRacks = bars.some(bar => bar.load.broker.rack !== null);
  const rackLength = Math.max(...bars.map(bar => (bar.load.broker.rack ?? NO_RACK_TEXT).length));
  const rackWidth = (Math.min(rackLength * fontScale, MAX_RACK_LENGTH) + 1) * RACK_CHARACTER_WIDTH;
  return groupBarsByRack(bars).map(([rack, rackBars]) => (
    <Column key={String(rack)}>
      <Divider />
      {rackBars.map((bar, index) => (
        <BrokerBarRow
          key={bar.load.broker.id}
          label={String(bar.load.broker.id)}
          valueText={getValueText(bar)}
          accessibilityLabel={`Broker ${bar.load.broker.id}${rack === null ? '' : `, ${rack}`}: ${getValueText(bar)}`}
          labelLength={labelLength}
          valueLength={valueLength}
          fraction={bar.fraction}
          limitFraction={limitFraction}
          tone={getBarTone(bar)}
          leading={
            hasRacks && (
              <CaptionText numberOfLines={2} isCompact style={{width: rackWidth}}>
                {index === 0 ? (rack ?? NO_RACK_TEXT) : ''}
              </CaptionText>
            )
          }
          onPress={() => navigation.navigate('Broker', {brokerId: bar.load.broker.id})}
        />
      ))}
    </Column>
  ));
}

function TypedBrokerRow({bars: [bar], limitFraction}: BrokerChart): ReactNode {
  return (
    bar && (
      <>
        <Divider />
        <Column style={styles.typedRow}>
          <BrokerBarRow
            label="Each"
            valueText={bar.valueText}
            accessibilityLabel={`Each broker: ${bar.valueText}`}
            labelLength={0}
            valueLength={0}
            fraction={bar.fraction}
            limitFraction={limitFraction}
            tone={getBarTone(bar)}
          />
        </Column>
      </>
    )
  );
}

function MetricSelector({value, onChange}: Omit<ChoiceProps<BrokerMetric>, 'options'>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Show for each broker: ${BROKER_METRIC_LABELS[value]}`}
        onPress={() => setIsOpen(true)}
      >
        <Row gap="xs">
          <Text variant="secondaryStrong" color="accent" isCompact>
            {BROKER_METRIC_LABELS[value]}
          </Text>
          <Icon icon={ChevronDown} size={16} color="accent" />
        </Row>
      </Touchable>
      {isOpen && (
        <OptionSheet
          title="Show for each broker"
          options={METRIC_OPTIONS}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

type BrokerChartViewProps = {
  analysis: ClusterAnalysis;
  metric: BrokerMetric;
  onChangeMetric: (metric: BrokerMetric) => void;
};

/** The part of a card that compares the brokers, by rack, in one metric. */
export function BrokerChartView({
  analysis,
  metric,
  onChangeMetric,
}: BrokerChartViewProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const chart = useMemo(() => createBrokerChart(analysis, metric), [analysis, metric]);
  const isTyped = hasTypedCountsOnly(analysis.model.cluster);
  const visibleBars = chart.bars
    .slice()
    .sort(
      (left, right) =>
        Number(right.load.broker.isFenced) - Number(left.load.broker.isFenced) ||
        right.fraction - left.fraction,
    )
    .slice(0, isExpanded ? undefined : MAX_COLLAPSED_BAR_COUNT);

  return (
    <>
      {isTyped ? (
        <TypedBrokerRow {...chart} />
      ) : (
        <RackGroups bars={visibleBars} limitFraction={chart.limitFraction} />
      )}
      {!isTyped && visibleBars.length < chart.bars.length && (
        <>
          <Divider />
          <Row justify="space-between" gap="sm" style={styles.footer}>
            <CaptionText>{`The ${MAX_COLLAPSED_BAR_COUNT} highest`}</CaptionText>
            <LinkButton
              label={`All ${formatCount(chart.bars.length, 'broker')}`}
              onPress={() => setIsExpanded(true)}
            />
          </Row>
        </>
      )}
      <Divider />
      <Row justify="space-between" gap="sm" style={styles.footer}>
        <CaptionText>{chart.legend}</CaptionText>
        <MetricSelector value={metric} onChange={onChangeMetric} />
      </Row>
      <CaveatList caveats={chart.caveats} />
    </>
  );
}

const styles = StyleSheet.create({
  typedRow: {paddingVertical: SPACING.sm},
  footer: {paddingHorizontal: SPACING.lg},
});
