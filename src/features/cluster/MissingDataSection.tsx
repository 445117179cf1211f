import Activity from 'lucide-react-native/icons/activity';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import Network from 'lucide-react-native/icons/network';
import Timer from 'lucide-react-native/icons/timer';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import type {ClusterAnalysis} from '../../domain/cluster/analysisTypes';
import {listRacks} from '../../domain/cluster/brokers';
import {hasTypedCountsOnly} from '../../domain/cluster/clusterModel';
import {hasAnySize} from '../../domain/cluster/diskStatus';
import type {IconComponent} from '../../ui/controls/Icon';
import {CardList} from '../../ui/layout/Card';
import {ListRow} from '../../ui/layout/ListRow';
import {Section} from '../../ui/layout/Section';
import {CollectionScriptSheet} from './CollectionScriptSheet';

type ClusterFeature = 'disk' | 'network' | 'racks';

type NextStep = {
  feature: ClusterFeature;
  icon: IconComponent;
  title: string;
  description: string;
  isNeeded: boolean;
  onPress: () => void;
};

type MissingDataSectionProps = {
  analysis: ClusterAnalysis;
  /** The features that the view shows, in the order of their steps. */
  features: readonly ClusterFeature[];
  maxStepCount?: number;
};

/** Offers, for each of `features`, the step that closes the first gap in its data. */
export function MissingDataSection({
  analysis,
  features,
  maxStepCount,
}: MissingDataSectionProps): ReactNode {
  const navigation = useAppNavigation();
  const [isScriptOpen, setIsScriptOpen] = useState(false);
  const {cluster, topics} = analysis.model;
  const isListed = !hasTypedCountsOnly(cluster);
  const importTraffic = (): void =>
    navigation.navigate('Import', {isIncident: false, need: 'traffic', returnsToCaller: true});
  const steps: NextStep[] = [
    {
      feature: 'disk',
      icon: Layers,
      title: 'Add topics',
      description: 'Their rates and retention size the cluster',
      isNeeded: topics.length === 0,
      onPress: () => navigation.navigate('TopicEditor'),
    },
    {
      feature: 'disk',
      icon: HardDrive,
      title: 'Measure the disks',
      description: 'Log directories give the size of each replica',
      isNeeded: isListed && analysis.measuredAtMs === null,
      onPress: () => setIsScriptOpen(true),
    },
    {
      feature: 'disk',
      icon: Timer,
      title: 'Enter the default retention',
      description: 'With the peak rate, it gives the size of each topic',
      isNeeded:
        !hasAnySize(analysis) &&
        cluster.defaultRetentionHours === null &&
        topics.some(topic => topic.peakMBps !== null && topic.retentionHours === null),
      onPress: () => navigation.navigate('ClusterSettings'),
    },
    {
      feature: 'disk',
      icon: Activity,
      title: 'Import traffic',
      description: 'Metrics, or sizes a day later, give the date when a disk fills',
      isNeeded: analysis.coverage.noForecastCount > 0 || !hasAnySize(analysis),
      onPress: importTraffic,
    },
    {
      feature: 'network',
      icon: Network,
      title: 'Enter the network limit',
      description: 'Checks the peak with a broker or rack down',
      isNeeded: analysis.brokers.some(load => load.networkBytesPerSecond === null),
      onPress: () => navigation.navigate('ClusterSettings'),
    },
    {
      feature: 'network',
      icon: Activity,
      title: 'Import traffic',
      description: 'Peak rates give the load on each broker’s network',
      isNeeded: analysis.coverage.noPeakCount > 0,
      onPress: importTraffic,
    },
    {
      feature: 'racks',
      icon: MapPin,
      title: 'Import the racks',
      description: 'A broker list shows what losing a zone stops',
      isNeeded: isListed && listRacks(cluster.brokers).length === 0,
      onPress: () => setIsScriptOpen(true),
    },
  ];
  const nextSteps = features
    .flatMap(feature => steps.find(step => step.feature === feature && step.isNeeded) ?? [])
    .slice(0, maxStepCount);
  return (
    nextSteps.length > 0 && (
      <Section title={nextSteps.length === 1 ? 'Next step' : 'Next steps'}>
        <CardList>
          {nextSteps.map(({feature, icon, title, description, onPress}) => (
            <ListRow
              key={feature}
              icon={icon}
              title={title}
              description={description}
              onPress={onPress}
            />
          ))}
        </CardList>
        {isScriptOpen && <CollectionScriptSheet onClose={() => setIsScriptOpen(false)} />}
      </Section>
    )
  );
}
