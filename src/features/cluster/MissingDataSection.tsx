import Activity from 'lucide-react-native/icons/activity';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import Network from 'lucide-react-native/icons/network';
import Timer from 'lucide-react-native/icons/timer';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../../app/routes';
import type {ClusterAnalysis} from '../../../domain/cluster/analysisTypes';
import {listRacks} from '../../../domain/cluster/brokers';
import {hasTypedCountsOnly} from '../../../domain/cluster/clusterModel';
import {hasAnySize} from '../../../domain/cluster/diskStatus';
import type {IconComponent} from '../../../ui/controls/Icon';
import {Card} from '../../../ui/layout/Card';
import {ListRow} from '../../../ui/layout/ListRow';
import {Section} from '../../../ui/layout/Section';
import {CollectionScriptSheet} from '../CollectionScriptSheet';

type NextStep = {
  icon: IconComponent;
  title: string;
  description: string;
  isNeeded: boolean;
  onPress: () => void;
};

/** Offers the step that closes the first gap in the cluster's data. */
export function MissingDataSection({analysis}: {analysis: ClusterAnalysis}): ReactNode {
  const navigation = useAppNavigation();
  const [isScriptOpen, setIsScriptOpen] = useState(false);
  const {cluster, topics} = analysis.model;
  const isListed = !hasTypedCountsOnly(cluster);
  const steps: NextStep[] = [
    {
      icon: Layers,
      title: 'Add topics',
      description: 'Their rates and retention size the cluster',
      isNeeded: topics.length === 0,
      onPress: () => navigation.navigate('TopicEditor'),
    },
    {
      icon: HardDrive,
      title: 'Measure the disks',
      description: 'Log directories give the size of each replica',
      isNeeded: isListed && analysis.measuredAtMs === null,
      onPress: () => setIsScriptOpen(true),
    },
    {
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
      icon: Activity,
      title: 'Import traffic',
      description: 'Metrics, or sizes a day later, give the date when a disk fills',
      isNeeded: analysis.coverage.noForecastCount > 0 || !hasAnySize(analysis),
      onPress: () =>
        navigation.navigate('Import', {isIncident: false, need: 'traffic', returnsToCaller: true}),
    },
    {
      icon: Network,
      title: 'Enter the network limit',
      description: 'Checks the peak with a broker or rack down',
      isNeeded: analysis.brokers.some(load => load.networkBytesPerSecond === null),
      onPress: () => navigation.navigate('ClusterSettings'),
    },
    // Last, because a cluster without racks can never complete it.
    {
      icon: MapPin,
      title: 'Import the racks',
      description: 'A broker list shows what losing a zone stops',
      isNeeded: isListed && listRacks(cluster.brokers).length === 0,
      onPress: () => setIsScriptOpen(true),
    },
  ];
  const nextStep = steps.find(step => step.isNeeded);
  return (
    nextStep && (
      <Section title="Next step">
        <Card>
          <ListRow
            icon={nextStep.icon}
            title={nextStep.title}
            description={nextStep.description}
            onPress={nextStep.onPress}
          />
        </Card>
        {isScriptOpen && <CollectionScriptSheet onClose={() => setIsScriptOpen(false)} />}
      </Section>
    )
  );
}
