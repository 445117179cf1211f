import Crown from 'lucide-react-native/icons/crown';
import Database from 'lucide-react-native/icons/database';
import Pencil from 'lucide-react-native/icons/pencil';
import {Fragment, useMemo} from 'react';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import type {ScreenProps} from '../../app/routes';
import type {BrokerLoad, ClusterAnalysis} from '../../domain/cluster/analysisTypes';
import {findDiskStatus, getDiskFraction, hasAnySize} from '../../domain/cluster/diskStatus';
import {listBrokerCaveats} from '../../presentation/cluster/caveats';
import {formatNetworkRate, formatSize} from '../../presentation/cluster/clusterFormatting';
import {describeDiskStatus, describeDiskUsage} from '../../presentation/cluster/diskText';
import {createReplicaBar, createUtilizationBar} from '../../presentation/cluster/growthText';
import type {LimitBar} from '../../presentation/cluster/growthText';
import {formatCount} from '../../presentation/formatting';
import {CaveatList} from '../../records/CaveatList';
import {useWorkspaceQueries} from '../../store/hooks';
import {HeadlineFigures} from '../../ui/charts/HeadlineFigures';
import {IconButton} from '../../ui/controls/Button';
import {useCurrentTime} from '../../ui/hooks/useCurrentTime';
import {Banner} from '../../ui/layout/Banner';
import {Card, Divider} from '../../ui/layout/Card';
import {Header} from '../../ui/layout/Header';
import {RowContent} from '../../ui/layout/ListRow';
import {Screen, ScrollContent} from '../../ui/layout/Screen';
import {AnalysisGate} from './AnalysisGate';
import {LimitBarRow} from './LimitBarRow';
import {MoveGoalCard} from './moves/moveLinks';
import {ReliefSection} from './ReliefSection';
import {TopicUsageSection} from './TopicUsageSection';

function listLoadBars(load: BrokerLoad, analysis: ClusterAnalysis): LimitBar[] {
  const {diskLimit, targetUtilization, maxReplicasPerBroker} = analysis.model.assumptions;
  function createNetworkBar(direction: string, rate: number): LimitBar {
    const hasTraffic = analysis.demand.traffic.inRate > 0;
    const value = hasTraffic
      ? load.networkBytesPerSecond && rate / load.networkBytesPerSecond
      : null;
    const label = hasTraffic ? `${formatNetworkRate(rate)} ${direction}` : `Network ${direction}`;
    return createUtilizationBar(label, {value, limit: targetUtilization}, 'Not checked');
  }

  return [
    createUtilizationBar(
      'Disk',
      {value: hasAnySize(analysis) ? getDiskFraction(load) : null, limit: diskLimit},
      'Not checked',
    ),
    createNetworkBar('in', load.inRate),
    createNetworkBar('out', load.outRate),
    createReplicaBar('Replicas', load.replicaCount, maxReplicasPerBroker),
  ];
}

function BrokerDetails({analysis, load}: {analysis: ClusterAnalysis; load: BrokerLoad}): ReactNode {
  const now = useCurrentTime();
  const status = useMemo(() => findDiskStatus(analysis, [load]), [analysis, load]);
  const usages = useMemo(
    () => load.topics.slice().sort((left, right) => right.usedBytes - left.usedBytes),
    [load],
  );
  const caveats = useMemo(() => listBrokerCaveats(analysis), [analysis]);
  return (
    <ScrollContent>
      {load.broker.isFenced && (
        <Banner
          tone="critical"
          title="This broker is not running"
          message="It is fenced, or the latest broker list lacks it."
        />
      )}
      <Card>
        <HeadlineFigures
          figures={[
            describeDiskStatus(status, analysis, now).figure,
            describeDiskUsage(analysis, [load]),
          ]}
        />
        {listLoadBars(load, analysis).map(bar => (
          <Fragment key={bar.label}>
            <Divider />
            <LimitBarRow {...bar} />
          </Fragment>
        ))}
        <Divider />
        <RowContent
          icon={Crown}
          title={`Leads ${formatCount(Math.round(load.leaderCount), 'partition')}`}
        />
        {load.otherBytes > 0 && (
          <RowContent
            icon={Database}
            title={`${formatSize(load.otherBytes)} belongs to topics that are not in this workspace`}
          />
        )}
        <CaveatList caveats={caveats} />
      </Card>
      <ReliefSection analysis={analysis} status={status} />
      {load.replicaCount > 0 && (
        <MoveGoalCard
          title="Empty this broker"
          description="Before you remove it"
          goal={{removedBrokerIds: [load.broker.id]}}
        />
      )}
      <TopicUsageSection
        title="Topics on this broker"
        usages={usages}
        cluster={analysis.model.cluster}
      />
    </ScrollContent>
  );
}

export function BrokerScreen({route}: ScreenProps<'Broker'>): ReactNode {
  const {brokerId} = route.params;
  const navigation = useAppNavigation();
  const rack = useWorkspaceQueries()
    .getCluster()
    ?.brokers.find(({id}) => id === brokerId)?.rack;
  const header = (
    <Header overline={rack ?? 'No rack'} title={`Broker ${brokerId}`}>
      <IconButton
        icon={Pencil}
        label="Edit broker"
        onPress={() => navigation.navigate('BrokerEditor', {brokerId})}
      />
    </Header>
  );
  return (
    <AnalysisGate header={header}>
      {analysis => {
        const load = analysis.brokers.find(({broker}) => broker.id === brokerId);
        return (
          <Screen header={header}>
            {load && <BrokerDetails analysis={analysis} load={load} />}
          </Screen>
        );
      }}
    </AnalysisGate>
  );
}
