import type {ReactNode} from 'react';
import type {GroupFinding} from '../../domain/findings/findings';
import {getDrainSeconds} from '../../domain/recovery/drainFormula';
import {getGroupLag} from '../../domain/workspace/subscriptions';
import {formatTableNumber} from '../../presentation/formatting';
import {formatListFigure} from '../../presentation/recovery/verdictFigure';
import {FindingTableScreen} from '../../records/FindingTableScreen';
import type {ValueColumn} from '../../records/useFindingTable';
import {useWorkspaceQueries} from '../../store/hooks';

/** The column is too narrow for a range, so it shows the end that the verdict uses. */
function formatDrainCell({recovery: {verdict}}: GroupFinding): string {
  const minDrainSeconds = verdict.drain === null ? verdict.minDrainSeconds : null;
  return formatListFigure({...verdict, minDrainSeconds}).replace('At least ', '≥');
}

const GROUP_COLUMNS: ValueColumn<GroupFinding>[] = [
  {
    id: 'lag',
    header: 'Lag',
    width: 52,
    getValue: ({group}) => getGroupLag(group),
    formatCell: ({group}) => formatTableNumber(getGroupLag(group)),
  },
  {
    id: 'time to drain',
    header: 'Drain',
    width: 96,
    getValue: ({recovery: {verdict}}) =>
      verdict.drain === null ? verdict.minDrainSeconds : getDrainSeconds(verdict.drain),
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
