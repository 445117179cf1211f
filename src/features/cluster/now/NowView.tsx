import {useMemo} from 'react';
import type {ReactNode} from 'react';
import type {ClusterAnalysis} from '../../../domain/cluster/analysisTypes';
import {hasTypedCountsOnly} from '../../../domain/cluster/clusterModel';
import {findDiskStatus, hasAnySize} from '../../../domain/cluster/diskStatus';
import {isOutage} from '../../../domain/cluster/health';
import {describeDiskStatus, describeDiskUsage} from '../../../presentation/cluster/diskText';
import {HeadlineFigures} from '../../../ui/charts/HeadlineFigures';
import {useCurrentTime} from '../../../ui/hooks/useCurrentTime';
import {Card} from '../../../ui/layout/Card';
import {ScrollContent} from '../../../ui/layout/Screen';
import {RackRepairCard} from '../moves/moveLinks';
import {ReliefSection} from '../ReliefSection';
import {TopicUsageSection} from '../TopicUsageSection';
import {BrokerChartView} from './BrokerChartView';
import {DiskSizeQuestion} from './DiskSizeQuestion';
import {HealthBanners} from './HealthBanners';
import {MissingDataSection} from './MissingDataSection';

type NowViewProps = {analysis: ClusterAnalysis; onShowGrowth: () => void};

export function NowView({analysis, onShowGrowth}: NowViewProps): ReactNode {
  const now = useCurrentTime();
  const status = useMemo(() => findDiskStatus(analysis), [analysis]);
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
        <BrokerChartView analysis={analysis} />
      </Card>
      <HealthBanners problems={healthProblems.filter(problem => !isOutage(problem))} />
      <RackRepairCard analysis={analysis} />
      <ReliefSection analysis={analysis} status={status} onShowGrowth={onShowGrowth} />
      {!asksDiskSize && <MissingDataSection analysis={analysis} />}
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
