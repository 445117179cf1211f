import Cloud from 'lucide-react-native/icons/cloud';
import FileDown from 'lucide-react-native/icons/file-down';
import Settings2 from 'lucide-react-native/icons/settings-2';
import {memo, useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {openTab, useAppNavigation} from '../../app/routes';
import type {ClusterAnalysis} from '../../domain/cluster/analysisTypes';
import {calculateBrokersNeeded, createSizingModel} from '../../domain/cluster/brokerSizing';
import {hasTypedCountsOnly} from '../../domain/cluster/clusterModel';
import {MAX_BROKER_COUNT} from '../../domain/schemas';
import {formatAge} from '../../presentation/dateFormatting';
import {useWorkspaceQueries} from '../../store/hooks';
import {Button, IconButton} from '../../ui/controls/Button';
import {SegmentedControl} from '../../ui/controls/SegmentedControl';
import {useCurrentTime} from '../../ui/hooks/useCurrentTime';
import {EmptyState} from '../../ui/layout/EmptyState';
import {Header} from '../../ui/layout/Header';
import {Screen} from '../../ui/layout/Screen';
import {SPACING} from '../../ui/theme';
import {AnalysisGate} from './AnalysisGate';
import {FailuresView} from './failures/FailuresView';
import {GrowthActions} from './growth/GrowthActions';
import {GrowthView} from './growth/GrowthView';
import {MovePartitionsButton} from './moves/moveLinks';
import {NoBrokersScreen} from './NoBrokersScreen';
import {NowView} from './now/NowView';

type ClusterView = 'now' | 'growth' | 'failures';

const VIEW_OPTIONS = [
  {value: 'now', label: 'Now'},
  {value: 'growth', label: 'Growth'},
  {value: 'failures', label: 'Failures'},
] as const;

function UnmemoizedClusterHeader({measuredAtMs = null}: {measuredAtMs?: number | null}): ReactNode {
  const navigation = useAppNavigation();
  const workspaceName = useWorkspaceQueries().getWorkspace().name;
  const now = useCurrentTime();
  // The age comes first, because a long workspace name is truncated.
  const overline =
    measuredAtMs === null
      ? workspaceName
      : `Measured ${formatAge(new Date(measuredAtMs), now)} · ${workspaceName}`;
  return (
    <Header overline={overline} title="Cluster">
      <IconButton
        icon={Settings2}
        label="Cluster settings"
        onPress={() => navigation.navigate('ClusterSettings')}
      />
      <IconButton
        icon={FileDown}
        label="Import"
        onPress={() =>
          navigation.navigate('Import', {isIncident: false, need: 'brokers', returnsToCaller: true})
        }
      />
    </Header>
  );
}

const ClusterHeader = memo(UnmemoizedClusterHeader);

function UnmemoizedClusterViews({analysis}: {analysis: ClusterAnalysis}): ReactNode {
  const [view, setView] = useState<ClusterView>('now');
  const [changedGrowthPercent, setGrowthPercent] = useState<number>();
  const growthPercent = changedGrowthPercent ?? Math.ceil(analysis.model.assumptions.growthPercent);
  const sizing = useMemo(() => createSizingModel(analysis), [analysis]);
  const neededCount = calculateBrokersNeeded(sizing, growthPercent).brokerCount;
  // A smaller cluster is only proposed by hand, because the model has no CPU limit.
  const canPropose =
    view === 'growth' && neededCount > sizing.brokerCount && neededCount <= MAX_BROKER_COUNT;
  const canMove = view === 'now' && !hasTypedCountsOnly(analysis.model.cluster);
  const viewSelector = useMemo(
    () => (
      <View style={styles.selector}>
        <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      </View>
    ),
    [view],
  );

  return (
    <Screen
      header={<ClusterHeader measuredAtMs={analysis.measuredAtMs} />}
      footer={
        canMove ? (
          <MovePartitionsButton cluster={analysis.model.cluster} />
        ) : (
          canPropose && <GrowthActions brokerCount={neededCount} />
        )
      }
    >
      {viewSelector}
      {view === 'now' && <NowView analysis={analysis} onShowGrowth={() => setView('growth')} />}
      {view === 'growth' && (
        <GrowthView
          analysis={analysis}
          sizing={sizing}
          growthPercent={growthPercent}
          onChangeGrowth={setGrowthPercent}
        />
      )}
      {view === 'failures' && <FailuresView analysis={analysis} />}
    </Screen>
  );
}

const ClusterViews = memo(UnmemoizedClusterViews);

function ManagedClusterState(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={Cloud}
      title="Confluent Cloud runs the brokers"
      message="It places the replicas and provides the disks, so there are no brokers to plan. Partitions and retention are planned on each topic."
    >
      <Button label="Open Topics" onPress={() => openTab(navigation, {screen: 'Topics'})} />
      <Button
        label="Change platform"
        variant="secondary"
        onPress={() => navigation.navigate('ClusterSettings')}
      />
    </EmptyState>
  );
}

export function ClusterScreen(): ReactNode {
  const header = <ClusterHeader />;
  return (
    <AnalysisGate header={header}>
      {analysis => {
        if (analysis.model.cluster.platform === 'confluentCloud') {
          return (
            <Screen header={header}>
              <ManagedClusterState />
            </Screen>
          );
        }
        return analysis.brokers.length === 0 ? (
          <NoBrokersScreen header={header} />
        ) : (
          <ClusterViews analysis={analysis} />
        );
      }}
    </AnalysisGate>
  );
}

const styles = StyleSheet.create({
  selector: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
});
