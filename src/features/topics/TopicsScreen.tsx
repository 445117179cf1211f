import type {ReactNode} from 'react';
import {getLowestFactor} from '../../domain/cluster/health';
import type {TopicFinding} from '../../domain/findings/findings';
import {formatTableNumber} from '../../presentation/formatting';
import {FindingTableScreen} from '../../records/FindingTableScreen';
import type {ValueColumn} from '../../records/useFindingTable';
import {useWorkspaceQueries} from '../../store/hooks';

const TOPIC_COLUMNS: ValueColumn<TopicFinding>[] = [
  {
    id: 'partitions',
    header: 'Parts',
    width: 44,
    getValue: ({topic}) => topic.partitions,
    formatCell: ({topic}) => formatTableNumber(topic.partitions),
    riskFactor: 'tooFewPartitions',
  },
  {
    id: 'replication factor',
    header: 'RF',
    width: 44,
    getValue: ({topic}) => getLowestFactor(topic),
    formatCell: ({topic}) => formatTableNumber(getLowestFactor(topic)),
    riskFactor: 'lowReplication',
  },
  {
    id: 'peak MB/s',
    header: 'MB/s',
    width: 52,
    getValue: ({topic}) => topic.peakMBps,
    formatCell: ({topic}) => formatTableNumber(topic.peakMBps),
  },
];

export function TopicsScreen(): ReactNode {
  const queries = useWorkspaceQueries();
  return (
    <FindingTableScreen
      entityType="topic"
      title="Topics"
      workspaceName={queries.getWorkspace().name}
      emptyMessage="Import kafka-topics.sh output or a spreadsheet, or add a topic by hand."
      findings={queries.listTopicFindings()}
      valueColumns={TOPIC_COLUMNS}
    />
  );
}
