import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import type {ClusterAnalysis} from '../../../domain/cluster/analysisTypes';
import {hasTypedCountsOnly} from '../../../domain/cluster/clusterModel';
import {findDiskStatus, hasAnySize} from '../../../domain/cluster/diskStatus';
import type {BrokerMetric} from '../../../presentation/cluster/brokerBars';
import {isOutage} from '../../../domain/cluster/health';
import {describeDiskStatus, describeDiskUsage} from '../../../presentation/cluster/diskText';
import {HeadlineFigures} from '../../../ui/charts/HeadlineFigures';
import {useCurrentTime} from '../../../ui/hooks/useCurrentTime';
import {Card} from '../../../ui/layout/Card';
import {ScrollContent} from '../../../ui/layout/Screen';
import {MissingDataSection} from '../MissingDataSection';
import {RackRepairCard} from '../moves/moveLinks';
import {ReliefSection} from '../ReliefSection';
import {TopicUsageSection} from '../TopicUsageSection';
import {BrokerChartView} from './BrokerChartView';
import {DiskSizeQuestion} from './DiskSizeQuestion';
import {HealthBanners} from './HealthBanners';

type NowViewProps = {analysis: ClusterAnalysis; onShowGrowth: () => void};

export function NowView({analysis, onShowGrowth}: NowViewProps): ReactNode {
  const now = useCurrentTime();
  const status = useMemo(() => findDiskStatus(analysis), [analysis]);
  const [selectedMetric, setMetric] = useState<BrokerMetric>();
  const metric = selectedMetric ?? (hasAnySize(analysis) ? 'disk' : 'replicas');
  const {healthProblems, brokers} = analysis;
  const awaitsSizes = analysis.measuredAtMs === null && !hasTypedCountsOnly(analysis.model.cluster);
  const asksDiskSize = status.kind === 'noDiskSize' && !awaitsSizes;
  return (
    <ScrollContent>
      <HealthBanners problems={healthProblems.filter(isOutage)} />
      {asksDiskSize && <DiskSizeQuestion />}
      <Card>
        <HeadlineFigures
          figures={[
            describeDiskStatus(status, analysis, now).figure,
            describeDiskUsage(analysis, brokers),
          ]}
        />
        <BrokerChartView analysis={analysis} metric={metric} onChangeMetric={setMetric} />
      </Card>
      <HealthBanners problems={healthProblems.filter(problem => !isOutage(problem))} />
      <RackRepairCard analysis={analysis} />
      <ReliefSection analysis={analysis} status={status} onShowGrowth={onShowGrowth} />
      {metric === 'network' ? (
        <MissingDataSection analysis={analysis} features={['network']} />
      ) : (
        !asksDiskSize && (
          <MissingDataSection
            analysis={analysis}
            features={['disk', 'network', 'racks']}
            maxStepCount={1}
          />
        )
      )}
      {hasAnySize(analysis) && (
        <TopicUsageSection
          title="Largest topics"
          usages={analysis.topics}
          cluster={analysis.model.cluster}
        />
      )}
    </ScrollContent>
  );
}
