import Server from 'lucide-react-native/icons/server';
import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../app/routes';
import type {ChangeState} from '../../domain/decisions/changeStatus';
import {CLUSTER_ID} from '../../domain/schemas';
import {listGrowthCaveats} from '../../presentation/cluster/caveats';
import {listBrokerCountRows} from '../../presentation/cluster/clusterComparison';
import {createChangeRow} from '../../presentation/comparison/comparisonRows';
import {CaveatList} from '../../records/CaveatList';
import type {WorkspaceQueries} from '../../store/types';
import {useClusterAnalysis} from '../../store/useClusterAnalysis';
import {LinkButton} from '../../ui/controls/Button';
import {Icon} from '../../ui/controls/Icon';
import {Text} from '../../ui/controls/Text';
import {Card} from '../../ui/layout/Card';
import {Row} from '../../ui/layout/flex';
import {SPACING} from '../../ui/theme';
import {ChangeStatusList} from './ChangeStatusList';
import {ComparisonTable} from './ComparisonTable';

const CLUSTER_SUBJECT = {entityType: 'cluster', id: CLUSTER_ID, name: 'the cluster'} as const;

/** The changes to the cluster itself. `states` is not empty. */
export function ClusterComparisonCard({
  states,
  queries,
}: {
  states: ChangeState[];
  queries: WorkspaceQueries;
}): ReactNode {
  const navigation = useAppNavigation();
  const analysisState = useClusterAnalysis();
  const proposedCount = queries.getCluster()?.proposedBrokerCount ?? null;
  const analysis =
    analysisState.status === 'loaded' && proposedCount !== null ? analysisState.analysis : null;
  const rows = useMemo(
    () =>
      states
        .map(({change}) => createChangeRow(change))
        .concat(analysis && proposedCount ? listBrokerCountRows(analysis, proposedCount) : []),
    [states, analysis, proposedCount],
  );
  return (
    <Card>
      <Row gap="sm" style={styles.title}>
        <Icon icon={Server} size={16} />
        <Text role="heading" variant="bodyStrong" isFlexible isCompact>
          Cluster
        </Text>
        <LinkButton
          label="Open"
          accessibilityLabel="Open Cluster"
          onPress={() => navigation.navigate('Cluster')}
        />
      </Row>
      <ComparisonTable rows={rows} />
      {analysis && <CaveatList caveats={listGrowthCaveats(analysis)} />}
      <ChangeStatusList finding={CLUSTER_SUBJECT} states={states} lookup={queries} />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: {paddingHorizontal: SPACING.md},
});
