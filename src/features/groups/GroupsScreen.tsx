import type {ReactNode} from 'react';
import type {GroupFinding} from '../../domain/findings/findings';
import {getDrainSeconds} from '../../domain/recovery/drainFormula';
import {formatDuration, formatTableNumber, UNKNOWN_VALUE_TEXT} from '../../presentation/formatting';
import {FindingTableScreen} from '../../records/FindingTableScreen';
import type {ValueColumn} from '../../records/useFindingTable';
import {useWorkspaceQueries} from '../../store/hooks';

function formatDrainCell({recovery: {assignment, isLowerBound}}: GroupFinding): string {
  if (assignment?.kind === 'drains') {
    return `${isLowerBound ? '≥' : ''}${formatDuration(assignment.drainSeconds)}`;
  }
  return assignment === null ? UNKNOWN_VALUE_TEXT : 'Never';
}

const GROUP_COLUMNS: ValueColumn<GroupFinding>[] = [
  {
    id: 'lag',
    header: 'Lag',
    width: 52,
    getValue: ({group}) => group.lag,
    formatCell: ({group}) => formatTableNumber(group.lag),
  },
  {
    id: 'time to drain',
    header: 'Drain',
    width: 88,
    getValue: ({recovery: {assignment}}) => assignment && getDrainSeconds(assignment),
    formatCell: formatDrainCell,
    riskFactor: 'overTarget',
  },
];

export function GroupsScreen(): ReactNode {
  const queries = useWorkspaceQueries();
  return (
    <FindingTableScreen
      entityType="group"
      title="Groups"
      workspaceName={queries.getWorkspace().name}
      emptyMessage="Import kafka-consumer-groups.sh output or a spreadsheet, or add a group by hand."
      findings={queries.listGroupFindings()}
      valueColumns={GROUP_COLUMNS}
    />
  );
}
