import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../../app/routes';
import type {WorkspaceStackParamList} from '../../../app/routes';
import type {ClusterAnalysis} from '../../../domain/cluster/analysisTypes';
import {hasTypedCountsOnly} from '../../../domain/cluster/clusterModel';
import type {Cluster} from '../../../domain/schemas';
import {useWorkspaceQueries} from '../../../store/hooks';
import {Button} from '../../../ui/controls/Button';
import {Card} from '../../../ui/layout/Card';
import {ListRow} from '../../../ui/layout/ListRow';

type MoveGoalCardProps = NonNullable<WorkspaceStackParamList['MovePartitions']> & {
  title: string;
  description: string;
};

/** Opens Move partitions on a goal. A cluster with only a typed broker count has no placement. */
export function MoveGoalCard({title, description, ...params}: MoveGoalCardProps): ReactNode {
  const navigation = useAppNavigation();
  const cluster = useWorkspaceQueries().getCluster();
  if (cluster === undefined || hasTypedCountsOnly(cluster)) {
    return null;
  }
  return (
    <Card>
      <ListRow
        icon={ArrowLeftRight}
        title={title}
        description={description}
        onPress={() => navigation.navigate('MovePartitions', params)}
      />
    </Card>
  );
}

export function RackRepairCard({analysis}: {analysis: ClusterAnalysis}): ReactNode {
  return (
    analysis.healthProblems.some(({measure}) => measure === 'sharedRackCount') && (
      <MoveGoalCard
        title="Repair rack spread"
        description="Move the replicas that share a rack"
        goal={{diskGoal: 'relieve'}}
      />
    )
  );
}

export function MovePartitionsButton({cluster}: {cluster: Cluster}): ReactNode {
  const navigation = useAppNavigation();
  const label = cluster.proposedReassignment === null ? 'Move partitions' : 'Open the saved plan';
  return <Button label={label} onPress={() => navigation.navigate('MovePartitions')} />;
}
