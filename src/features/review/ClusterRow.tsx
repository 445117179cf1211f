import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Server from 'lucide-react-native/icons/server';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../app/routes';
import type {ClusterAnalysis} from '../../domain/cluster/analysisTypes';
import {getBrokerCount} from '../../domain/cluster/brokers';
import type {Cluster} from '../../domain/schemas';
import {createBrokerChart} from '../../presentation/cluster/brokerBars';
import {describeCluster} from '../../presentation/cluster/clusterText';
import {findDiskFullAlert} from '../../presentation/cluster/diskText';
import {formatCount} from '../../presentation/formatting';
import {Icon} from '../../ui/controls/Icon';
import {Text} from '../../ui/controls/Text';
import {Touchable} from '../../ui/controls/Touchable';
import {useCurrentTime} from '../../ui/hooks/useCurrentTime';
import {Column, Row} from '../../ui/layout/flex';
import {SPACING, useColors} from '../../ui/theme';

const MAX_BAR_COUNT = 9;
const CHART_HEIGHT = 28;

/** The fullest disks, in broker order. */
function DiskColumns({analysis}: {analysis: ClusterAnalysis}): ReactNode {
  const {tones} = useColors();
  const bars = createBrokerChart(analysis, 'disk')
    .bars.sort((left, right) => right.fraction - left.fraction)
    .slice(0, MAX_BAR_COUNT)
    .sort((left, right) => left.load.broker.id - right.load.broker.id);
  return (
    <Row aria-hidden align="flex-end" style={styles.chart}>
      {bars.map(({load, fraction, isOverLimit}) => (
        <View
          key={load.broker.id}
          style={[
            styles.column,
            {
              height: Math.min(1, fraction) * CHART_HEIGHT,
              backgroundColor: tones[isOverLimit ? 'high' : 'accent'].fill,
            },
          ]}
        />
      ))}
    </Row>
  );
}

/** `analysis` is null while it is not available. */
export function ClusterRow({
  cluster,
  analysis,
}: {
  cluster: Cluster | undefined;
  analysis: ClusterAnalysis | null;
}): ReactNode {
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const brokerCount = cluster === undefined ? null : getBrokerCount(cluster);
  const title =
    brokerCount === null ? 'Cluster' : `Cluster · ${formatCount(brokerCount, 'broker')}`;
  // The summary above already shows a disk alert.
  const showsVerdict =
    analysis !== null && brokerCount !== null && findDiskFullAlert(analysis, now) === null;
  const verdict = showsVerdict ? describeCluster(analysis, now) : null;
  const description = verdict?.sentence ?? 'Disks, failures and growth';
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      onPress={() => navigation.navigate('Cluster')}
    >
      <Row gap="md" style={styles.row}>
        <Icon icon={Server} />
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary" color={verdict?.tone ?? 'muted'}>
            {description}
          </Text>
        </Column>
        {analysis !== null && analysis.measuredAtMs !== null && <DiskColumns analysis={analysis} />}
        <Icon icon={ChevronRight} size={18} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.lg, paddingVertical: 10},
  chart: {height: CHART_HEIGHT, gap: 1.5},
  column: {width: 3.5, minHeight: 2, borderRadius: 2},
});
